import { CSRF_HEADER, staffApi } from '@app/core/api/staff.ts';
import { createApiClient } from '@app/dev/borrowers/api-client.ts';
import { signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { authorizeStaff, finishStaffSignIn, signInStaff } from '@app/dev/borrowers/steps/staff.ts';
import { FIRST_ADMIN_EMAIL } from '@app/dev/settings.ts';
import { serveOnLoopback } from '@app/dev/stand-ins/loopback.ts';
import { createOidcIdentityProvider } from '@app/server/adapters/oidc-identity-provider.ts';
import request from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();

test('FIRST_ADMIN_EMAIL signs in as an admin, in any letter case', async () => {
  const admin = await signInStaff(environment, FIRST_ADMIN_EMAIL.toUpperCase());
  expect(await admin.call(staffApi.getSession)).toMatchObject({
    email: FIRST_ADMIN_EMAIL,
    role: 'admin',
  });
});

test('an address that no admin added is refused', async () => {
  await expect(signInStaff(environment, 'stranger@saaf-credit.example')).rejects.toThrow(
    'not-staff',
  );
});

test("a member's address is refused unless the provider has verified it", async () => {
  const email = 'unverified@saaf-credit.example';
  const admin = await signInStaff(environment);
  await admin.call(staffApi.addMember, { body: { email, role: 'reviewer' } });
  await expect(signInStaff(environment, email)).rejects.toThrow('staff-email-unverified');
});

test.each([
  ['state', 0],
  ['nonce', 1],
  ['PKCE verifier', 2],
])('a callback is refused when the %s differs', async (_name, partIndex) => {
  const authorization = await authorizeStaff(environment);
  const cookieParts = authorization.signInCookie.split('.');
  cookieParts[partIndex] += 'x';
  await expect(
    finishStaffSignIn(environment, { ...authorization, signInCookie: cookieParts.join('.') }),
  ).rejects.toThrow('staff-sign-in-failed');
});

test('a callback is refused in a browser that did not start the sign-in', async () => {
  const authorization = await authorizeStaff(environment);
  await expect(
    finishStaffSignIn(environment, { ...authorization, signInCookie: '' }),
  ).rejects.toThrow('staff-sign-in-failed');
});

test('a callback works once', async () => {
  const authorization = await authorizeStaff(environment);
  await finishStaffSignIn(environment, authorization);
  await expect(finishStaffSignIn(environment, authorization)).rejects.toThrow(
    'staff-sign-in-failed',
  );
});

test('a provider that is down is reported as unavailable', async () => {
  const { ports } = environment.context;
  const { identityProvider } = ports;
  const failingProvider = await serveOnLoopback(() => new Response(null, { status: 503 }));
  onTestFinished(() => {
    ports.identityProvider = identityProvider;
    return failingProvider.stop();
  });
  ports.identityProvider = createOidcIdentityProvider({
    ...environment.identityProvider.settings,
    OIDC_ISSUER_URL: failingProvider.url,
  });
  await expect(signInStaff(environment)).rejects.toThrow('identity-provider-unavailable');
});

test('a staff cookie is HttpOnly and SameSite=Strict', async () => {
  const { headers } = await request(environment.apiUrl).post(staffApi.startSignIn.path);
  expect(headers['set-cookie']).toEqual([expect.stringMatching(/; HttpOnly; SameSite=Strict$/)]);
});

test('a session cookie without the CSRF header is refused', async () => {
  const { headers } = await signInStaff(environment);
  const client = createApiClient(environment.apiUrl, { cookie: headers.cookie });
  await expect(client.call(staffApi.signOut)).rejects.toThrow('forbidden');
});

test("a borrower's token opens no staff session", async () => {
  const { headers, accessToken } = await signIn(environment);
  const client = createApiClient(environment.apiUrl, {
    ...headers,
    cookie: `staff_session=${accessToken}`,
    [CSRF_HEADER]: '1',
  });
  await expect(client.call(staffApi.getSession)).rejects.toThrow('unauthenticated');
});

test('signing out ends the session on the server', async () => {
  const admin = await signInStaff(environment);
  await admin.call(staffApi.signOut);
  await expect(admin.call(staffApi.getSession)).rejects.toThrow('unauthenticated');
});

test('an expired session is refused', async () => {
  const admin = await signInStaff(environment);
  await environment.context.db
    .updateTable('staff_sessions')
    .set({ expiresAt: new Date().toISOString() })
    .execute();
  await expect(admin.call(staffApi.getSession)).rejects.toThrow('unauthenticated');
});
