import { randomUUID } from 'node:crypto';
import { alertsApi } from '@app/core/api/alerts.ts';
import { applicationsApi } from '@app/core/api/applications.ts';
import { closedLoansApi } from '@app/core/api/closed-loans.ts';
import { complaintsApi } from '@app/core/api/complaints.ts';
import { disputesApi } from '@app/core/api/disputes.ts';
import { documentsApi } from '@app/core/api/documents.ts';
import { notificationsApi } from '@app/core/api/notifications.ts';
import { planApi } from '@app/core/api/plan.ts';
import { privacyApi } from '@app/core/api/privacy.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import { runFullJourney, type FullJourney } from '@app/dev/borrowers/full-journey.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import { generateMobile, registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { ROUTES } from '@app/server/route-table.ts';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { findCopies } from '../../support/data-search.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { listUuids, readBorrowerTables } from '../../support/privacy.ts';
import { setUpAdmin } from '../../support/staff.ts';

const environment = setUpEnvironment();
const admin = setUpAdmin(environment);

const OWNER_NAME = 'Zubeida Ownerwala';
const OWNER_TEXT = 'Written for the owner alone';

let owner: FullJourney;
let stranger: FullJourney;

beforeAll(async () => {
  owner = await runFullJourney(environment, admin, {
    profile: { fullName: OWNER_NAME },
    freeText: OWNER_TEXT,
  });
  stranger = await runFullJourney(environment, admin);
});

const getName = ({ method, path }) => `${method.toUpperCase()} ${path}`;

const ENDPOINTS = ROUTES.map(({ endpoint }) => endpoint).filter(({ access }) =>
  access.endsWith('borrower'),
);

function canNameRecord({ params, query, body }) {
  const schemas = [query, body].map((schema) => schema && z.toJSONSchema(schema, { io: 'input' }));
  return params !== undefined || /"(uuid|ids?|\w+Ids?)"/.test(JSON.stringify(schemas));
}

const RECORD_READS = ENDPOINTS.filter(({ method, params }) => method === 'get' && params);

/** The input beside the path parameters. The owner's requests succeed, so removals come last. */
const RECORD_WRITES = new Map([
  [alertsApi.answerAlert, () => ({ body: { status: 'open' } })],
  [alertsApi.markItem, () => ({ body: { isMine: false } })],
  [planApi.updateStep, () => ({ body: { status: 'todo' } })],
  [
    closedLoansApi.addClaim,
    ({ accountId }) => ({ body: { source: 'report', accountId, closedOn: '2027-01-12' } }),
  ],
  [
    disputesApi.raiseDispute,
    ({ enquiryId }) => ({ body: { item: { kind: 'enquiry', id: enquiryId }, reason: 'not-mine' } }),
  ],
  [disputesApi.uploadProof, async () => ({ bytes: await createSamplePdf('Second proof') })],
  [disputesApi.recordOwnFiling, () => ({ body: { receivedOn: '2027-01-12' } })],
  [applicationsApi.submitApplication, ({ offerId }) => ({ body: { offerId, consent: true } })],
  [applicationsApi.sendMessage, () => ({ body: { requestId: randomUUID(), body: 'Hello' } })],
  [applicationsApi.markMessagesRead, () => ({ body: { toId: 1_000_000 } })],
  [applicationsApi.retryDeliveries, () => ({})],
  [applicationsApi.withdrawApplication, () => ({})],
  [
    privacyApi.setSharingConsent,
    ({ disbursedApplicationId }) => ({
      params: { applicationId: disbursedApplicationId },
      body: { isGranted: false },
    }),
  ],
  [disputesApi.removeOwnFiling, () => ({})],
  [disputesApi.removeProof, () => ({})],
  [disputesApi.cancelDispute, () => ({})],
  [closedLoansApi.removeClaim, () => ({})],
  [signInApi.signOutDevice, () => ({})],
]);

/** For each route that takes a one-time code: the request that sends the code. */
const CODE_SENDERS = new Map([
  [
    signInApi.verifyEmail,
    (borrower) =>
      borrower.call(signInApi.requestEmailCode, { body: { email: 'new@borrower.example' } }),
  ],
  [
    signInApi.changeMobile,
    (borrower) =>
      borrower.call(signInApi.requestMobileChangeCode, {
        body: { mobile: generateMobile(), pan: borrower.profile.pan },
      }),
  ],
  [privacyApi.requestDeletion, (borrower) => borrower.call(privacyApi.requestDeletionCode)],
]);

/** Their parameter is a kind, a lender, or a position in the caller's own list. */
const ENDPOINTS_WITHOUT_RECORD = [
  documentsApi.uploadDocument,
  privacyApi.setAccountConsent,
  complaintsApi.fileComplaint,
  privacyApi.listDisclosures,
  notificationsApi.listNotifications,
  notificationsApi.markNotificationsRead,
];

const readOwnerTables = () => readBorrowerTables(environment, owner.borrower.userId);

test('every borrower route that can name a record is covered here', () => {
  const coveredEndpoints = [
    ...RECORD_READS,
    ...RECORD_WRITES.keys(),
    ...CODE_SENDERS.keys(),
    ...ENDPOINTS_WITHOUT_RECORD,
  ];
  expect(coveredEndpoints.map(getName).sort()).toEqual(
    ENDPOINTS.filter(canNameRecord).map(getName).sort(),
  );
});

async function readAllLists({ borrower }) {
  const endpoints = ENDPOINTS.filter(
    ({ method, params, path }) =>
      method === 'get' && !params && path !== privacyApi.downloadDeletionReceipt.path,
  );
  return Promise.all(
    endpoints.map(async (endpoint) => ({
      location: endpoint.path,
      text: JSON.stringify(await borrower.call(endpoint)),
    })),
  );
}

test("no list or summary holds another borrower's ids, name or text", async () => {
  const ownerValues = [...listUuids(await readOwnerTables()), OWNER_NAME, OWNER_TEXT];

  expect(findCopies(await readAllLists(stranger), ownerValues)).toEqual([]);
  expect(findCopies(await readAllLists(owner), ownerValues).length).toBeGreaterThan(12);
});

test.each([
  ['notifications', notificationsApi.markNotificationsRead],
  ['messages', applicationsApi.markMessagesRead],
])("marking a range of %s as read leaves another borrower's unread", async (_name, endpoint) => {
  const tablesBefore = await readOwnerTables();
  await stranger.borrower.call(endpoint, {
    params: stranger.recordIds,
    body: { fromId: 1, toId: 1_000_000 },
  });
  expect(await readOwnerTables()).toEqual(tablesBefore);
});

test.each([disputesApi.downloadProof, disputesApi.removeProof])(
  "$method of a proof refuses another borrower's proof under the caller's own dispute",
  async (endpoint) => {
    const params = { disputeId: stranger.recordIds.disputeId, proofId: owner.recordIds.proofId };
    await expect(stranger.borrower.call(endpoint, { params })).rejects.toMatchObject({
      code: 'not-found',
    });
  },
);

test("another borrower's consent to share cannot be given", async () => {
  const input = { params: owner.recordIds, body: { isGranted: true } };
  await expect(stranger.borrower.call(privacyApi.setSharingConsent, input)).rejects.toMatchObject({
    code: 'not-found',
  });
  await expect(owner.borrower.call(privacyApi.setSharingConsent, input)).resolves.toBeDefined();
});

test.each(
  [...RECORD_READS, ...RECORD_WRITES.keys()].map((endpoint) => [getName(endpoint), endpoint]),
)('%s works for the owner only', async (_name, endpoint) => {
  const { recordIds } = owner;
  const input = {
    params: { ...recordIds, itemId: recordIds.accountId, recipient: 'bureau' },
    query: { language: 'en' },
    ...(await RECORD_WRITES.get(endpoint)?.(recordIds)),
  };
  const tablesBefore = await readOwnerTables();

  await expect(stranger.borrower.call(endpoint, input)).rejects.toMatchObject({
    code: expect.toBeOneOf(['not-found', 'item-not-on-report']),
  });

  expect(await readOwnerTables()).toEqual(tablesBefore);
  await expect(owner.borrower.call(endpoint, input)).resolves.toBeDefined();
});

test.each([...CODE_SENDERS].map(([endpoint, sendCode]) => [getName(endpoint), endpoint, sendCode]))(
  '%s accepts a code only from the borrower who asked for it',
  async (_name, endpoint, sendCode) => {
    const borrower = await registerBorrower(environment);
    const { requestId } = await sendCode(borrower);
    const { inbox } = environment;
    const body = { requestId, code: inbox.getLatestCode(inbox.messages.at(-1).recipient) };

    await expect(stranger.borrower.call(endpoint, { body })).rejects.toMatchObject({
      code: 'code-expired',
    });
    await expect(borrower.call(endpoint, { body })).resolves.toBeDefined();
  },
);
