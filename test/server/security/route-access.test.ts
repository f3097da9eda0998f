import { createSignedHeaders } from '@app/server/adapters/lender-gateway/signatures.ts';
import { CSRF_HEADER } from '@app/core/api/staff.ts';
import { randomUUID } from 'node:crypto';
import { createApiClient } from '@app/dev/borrowers/api-client.ts';
import { requestDeletion } from '@app/dev/borrowers/steps/privacy.ts';
import { registerBorrower, signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { ROUTES } from '@app/server/route-table.ts';
import { createDecoder, createSigner } from 'fast-jwt';
import { beforeAll, describe, expect, test } from 'vitest';
import { LENDER_ID } from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { setUpAdmin, signInNewMember } from '../../support/staff.ts';

const environment = setUpEnvironment();
const admin = setUpAdmin(environment);

const REQUEST_BODY = { language: 'en' };
const ENDPOINTS = ROUTES.map(({ endpoint }) => ({
  ...endpoint,
  name: `${endpoint.method.toUpperCase()} ${endpoint.path}`,
}));

const headersByCredential = {};

const listEndpoints = (...accessKinds) =>
  ENDPOINTS.filter(({ access }) => accessKinds.includes(access));
const toBearer = (token) => ({ authorization: `Bearer ${token}` });

function resignToken(
  accessToken,
  { lifetimeSeconds = 60, key = environment.context.settings.TOKEN_SECRET },
) {
  const claims = {
    ...createDecoder()(accessToken),
    exp: Math.floor(Date.now() / 1000) + lifetimeSeconds,
  };
  return toBearer(createSigner({ key })(claims));
}

function signAsLender(signedAt) {
  const secret = environment.lenders.getLender(LENDER_ID).getSecret();
  return createSignedHeaders([secret], randomUUID(), JSON.stringify(REQUEST_BODY), signedAt);
}

async function createExpiredStaffSession() {
  const staff = await signInNewMember(environment, admin, 'admin');
  await environment.context.db
    .updateTable('staff_sessions')
    .set({ expiresAt: new Date(Date.now() - 1000).toISOString() })
    .where('staffId', '=', staff.member.id)
    .execute();
  return staff;
}

beforeAll(async () => {
  const borrower = await registerBorrower(environment);
  const departingBorrower = await registerBorrower(environment);
  environment.clock.advanceDays(91);
  await environment.resetRateLimits();
  await requestDeletion(environment, departingBorrower);
  const [cookieName, staffToken] = admin.headers.cookie.split('=');

  Object.assign(headersByCredential, {
    'no credential': {},
    'an access token': borrower.headers,
    'a re-signed access token': resignToken(borrower.accessToken, {}),
    'an expired access token': resignToken(borrower.accessToken, { lifetimeSeconds: -1 }),
    'an access token under another key': resignToken(borrower.accessToken, { key: 'k'.repeat(32) }),
    'a refresh token': toBearer(borrower.refreshToken),
    'an access token as a staff cookie': {
      ...admin.headers,
      cookie: `${cookieName}=${borrower.accessToken}`,
    },
    'a session that owes the PAN check': (await signIn(environment, borrower.mobile)).headers,
    'a session whose account awaits deletion': departingBorrower.headers,
    'an admin session': admin.headers,
    'an admin session as a bearer token': toBearer(staffToken),
    [`an admin session without ${CSRF_HEADER}`]: { cookie: admin.headers.cookie },
    'an expired admin session': (await createExpiredStaffSession()).headers,
    'a reviewer session': (await signInNewMember(environment, admin, 'reviewer')).headers,
    'a lender signature': signAsLender(new Date()),
    'an expired lender signature': signAsLender(new Date(Date.now() - 6 * 60_000)),
  });
});

/** Returns the error code, or `ok`. The caller is checked first, so the input need not be valid. */
function sendRequest(endpoint, credential) {
  const headers = headersByCredential[credential];
  expect(headers, `headers for ${credential}`).toBeDefined();
  const body = endpoint.method === 'get' ? undefined : REQUEST_BODY;
  return createApiClient(environment.apiUrl, headers)
    .call(endpoint, { params: { lenderId: LENDER_ID }, query: REQUEST_BODY, body })
    .then(
      () => 'ok',
      (error) => error.code,
    );
}

/** Returns the names of the endpoints that answer with anything but `errorCode`. */
async function listUnrefused(endpoints, credential, errorCode) {
  expect(endpoints).not.toEqual([]);
  const names = [];
  for (const endpoint of endpoints) {
    if ((await sendRequest(endpoint, credential)) !== errorCode) names.push(endpoint.name);
  }
  return names;
}

test('only these routes are public', () => {
  expect(
    listEndpoints('public')
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    'GET /v1/partners',
    'GET /v1/privacy/notice',
    'POST /v1/sign-in',
    'POST /v1/sign-in/codes',
    'POST /v1/sign-in/refresh',
    'POST /v1/staff/session',
    'POST /v1/staff/sign-in',
  ]);
});

test('every route is of a kind that this file tests', () => {
  const accessKinds = new Set(ENDPOINTS.map(({ access }) => access));
  expect(accessKinds).toEqual(
    new Set(['public', 'borrower', 'restricted-borrower', 'reviewer', 'admin', 'lender']),
  );
});

test.each([
  ['a re-signed access token', 'GET /v1/home', 'ok'],
  ['an admin session', 'GET /v1/staff/members', 'ok'],
  ['a reviewer session', 'GET /v1/staff/overview', 'ok'],
  ['a lender signature', 'POST /v1/lenders/{lenderId}/events', 'invalid-request'],
])('control: %s passes the check of %s', async (credential, name, expectedOutcome) => {
  const endpoint = ENDPOINTS.find((candidate) => candidate.name === name);
  expect(await sendRequest(endpoint, credential)).toBe(expectedOutcome);
});

describe('every borrower route', () => {
  const endpoints = listEndpoints('borrower', 'restricted-borrower');

  test.each([
    'no credential',
    'an expired access token',
    'an access token under another key',
    'a refresh token',
    'an admin session',
    'an admin session as a bearer token',
    'a lender signature',
  ])('refuses %s', async (credential) => {
    expect(await listUnrefused(endpoints, credential, 'unauthenticated')).toEqual([]);
  });

  const SESSION_ROUTES = [
    'GET /v1/account',
    'POST /v1/sign-in/pan-check',
    'POST /v1/sign-in/fresh-account',
    'POST /v1/sign-out',
  ];
  const dataEndpoints = endpoints.filter(({ name }) => !SESSION_ROUTES.includes(name));

  test('with data refuses a session that owes the PAN check', async () => {
    const credential = 'a session that owes the PAN check';
    expect(await listUnrefused(dataEndpoints, credential, 'pan-check-required')).toEqual([]);
  });

  test('with data is closed by a deletion request, except the export and the request itself', async () => {
    const openRoutes = [
      'POST /v1/privacy/export',
      'GET /v1/privacy/deletion',
      'DELETE /v1/privacy/deletion',
      'GET /v1/privacy/deletion/receipt',
    ];
    const closedEndpoints = dataEndpoints.filter(({ name }) => !openRoutes.includes(name));
    const credential = 'a session whose account awaits deletion';
    expect(await listUnrefused(closedEndpoints, credential, 'deletion-pending')).toEqual([]);
  });
});

test.each([
  'no credential',
  'an expired admin session',
  'an access token',
  'an access token as a staff cookie',
  'an admin session as a bearer token',
  'a lender signature',
])('every staff route refuses %s', async (credential) => {
  expect(
    await listUnrefused(listEndpoints('reviewer', 'admin'), credential, 'unauthenticated'),
  ).toEqual([]);
});

test('every staff route refuses a session cookie without the CSRF header', async () => {
  const credential = `an admin session without ${CSRF_HEADER}`;
  expect(await listUnrefused(listEndpoints('reviewer', 'admin'), credential, 'forbidden')).toEqual(
    [],
  );
});

test('every admin route refuses a reviewer', async () => {
  expect(await listUnrefused(listEndpoints('admin'), 'a reviewer session', 'forbidden')).toEqual(
    [],
  );
});

test.each(['no credential', 'an expired lender signature', 'an access token', 'an admin session'])(
  'every lender route refuses %s',
  async (credential) => {
    expect(await listUnrefused(listEndpoints('lender'), credential, 'unauthenticated')).toEqual([]);
  },
);
