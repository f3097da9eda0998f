import { applicationsApi } from '@app/core/api/applications.ts';
import { profileApi } from '@app/core/api/profile.ts';
import { reportApi } from '@app/core/api/report.ts';
import { getTrackerState } from '@app/core/applications/tracker-state.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import { applyForLoan, sendMessage } from '@app/dev/borrowers/steps/applications.ts';
import { uploadDocument, uploadDocuments } from '@app/dev/borrowers/steps/documents.ts';
import { SAMPLE_BUREAU_DETAILS } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { withdrawConsent } from '@app/server/features/consents/service.ts';
import { sql } from 'kysely';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import {
  createApplication,
  createDeliveredApplication,
  exhaustDeliveryAttempts,
  LENDER_NAME,
} from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';

const environment = setUpEnvironment();
afterEach(() => environment.lenders.resetBehaviour());

function getSubmission(applicationId) {
  const { requests } = environment.lenders.getRecipient(applicationId);
  return requests.find(({ data }) => data.applicationId === applicationId).data;
}

test('the lender receives the fields that the consent lists and no others', async () => {
  const { id, borrower } = await createDeliveredApplication(environment);
  const { hasBankAccount, isResident, ...sharedProfile } = borrower.profile;
  expect(getSubmission(id).applicant).toEqual({
    ...sharedProfile,
    mobile: borrower.mobile,
    isIdentityVerified: true,
  });
});

test('the lender is told when the bureau could not verify the identity', async () => {
  environment.bureau.behaviour.failureCode = 'NO_HIT';
  onTestFinished(() => environment.bureau.reset());
  const borrower = await registerBorrower(environment);
  await uploadDocuments(borrower);
  await borrower.call(reportApi.startScoreCheck, { body: { details: SAMPLE_BUREAU_DETAILS } });
  await borrower.call(reportApi.confirmNoRecord);
  const { id } = await applyForLoan(borrower, { amount: 50_000 });
  await environment.drainJobs();
  expect(getSubmission(id).applicant.isIdentityVerified).toBe(false);
});

test('the lender receives a document as it was at Apply', async () => {
  const borrower = await createReadyBorrower(environment);
  const original = await createSamplePdf('Original');
  await uploadDocument(borrower, 'address', original);
  const { id } = await applyForLoan(borrower);
  await uploadDocument(borrower, 'address', await createSamplePdf('Replacement'));
  await environment.runDueWork();
  expect(getSubmission(id).documents.filter(({ kind }) => kind === 'address')).toEqual([
    { kind: 'address', contentType: 'application/pdf', contentBase64: original.toString('base64') },
  ]);
});

test('the lender receives the profile as it was at Apply', async () => {
  const { id, borrower } = await createApplication(environment);
  await borrower.call(profileApi.saveProfile, {
    body: { ...borrower.profile, monthlyIncome: 20_000 },
  });
  await environment.drainJobs();
  expect(getSubmission(id).applicant.monthlyIncome).toBe(borrower.profile.monthlyIncome);
});

test('the copy of the profile is deleted once the lender has it', async () => {
  const { id } = await createDeliveredApplication(environment);
  const query = environment.context.db.selectFrom('applications').select('applicantEncrypted');
  expect(await query.where('id', '=', id).execute()).toEqual([{ applicantEncrypted: null }]);
});

test('the tracker says that a lender which is down has not received the application', async () => {
  const { lender, fetchApplication } = await createApplication(environment);
  lender.setBehaviour({ availability: 'down' });
  await environment.drainJobs();
  expect(getTrackerState(await fetchApplication())).toBe('delivery-retrying');
});

test('items queued during an outage arrive once each, in order', async () => {
  const { id, borrower, lender, listLenderRequests } = await createApplication(environment);
  lender.setBehaviour({ availability: 'down' });
  for (const text of ['first', 'second']) {
    await sendMessage(borrower, id, text);
    await environment.drainJobs();
  }
  lender.setBehaviour({ availability: 'up' });
  await sendMessage(borrower, id, 'third');
  await Promise.all([environment.drainJobs(), environment.drainJobs()]);
  await environment.drainJobs();
  expect(listLenderRequests().map(({ type, data }) => data.text ?? type)).toEqual([
    'application.submitted',
    'first',
    'second',
    'third',
  ]);
});

test('a new message does not bring forward the retry of an earlier item', async () => {
  const { id, borrower, lender } = await createApplication(environment);
  lender.setBehaviour({ availability: 'down' });
  await environment.drainJobs();
  const runAtQuery = sql`select run_at from graphile_worker.jobs where key like ${`%${id}`}`;
  const {
    rows: [retryJob],
  } = await runAtQuery.execute(environment.context.db);
  await sendMessage(borrower, id, 'Hello');
  expect((await runAtQuery.execute(environment.context.db)).rows).toEqual([retryJob]);
});

test('every attempt carries the same webhook-id', async () => {
  const { id, lender } = await createApplication(environment);
  lender.setBehaviour({ availability: 'down' });
  await environment.drainJobs();
  await environment.drainJobs();
  const webhookIds = lender.rawRequests
    .filter((request) => request.includes(id))
    .map((request) => /webhook-id\n(.+)/.exec(request)[1]);
  expect(webhookIds).toEqual([webhookIds[0], webhookIds[0]]);
});

test('retries log one disclosure', async () => {
  const { borrower, lender } = await createApplication(environment);
  lender.setBehaviour({ availability: 'down' });
  await environment.drainJobs();
  await environment.drainJobs();
  const disclosures = await environment.context.db
    .selectFrom('disclosures')
    .select(['recipientName', 'fields'])
    .where((eb) => eb.and({ userId: borrower.userId, recipientKind: 'lender' }))
    .execute();
  expect(disclosures).toEqual([
    { recipientName: LENDER_NAME, fields: expect.arrayContaining(['pan', 'documents']) },
  ]);
});

test('an attempt after the consent has ended sends nothing and withdraws the application', async () => {
  const { borrower, fetchApplication, listLenderRequests } = await createApplication(environment);
  await withdrawConsent(environment.context, borrower.userId, { purpose: 'data-use' });
  await environment.drainJobs();
  expect(listLenderRequests()).toEqual([]);
  expect(getTrackerState(await fetchApplication())).toBe('withdrawn-unsent');
});

test('the borrower is told once when the attempts run out', async () => {
  const { lender, fetchApplication, listNotifications } = await createApplication(environment);
  lender.setBehaviour({ availability: 'down' });
  await exhaustDeliveryAttempts(environment);
  await environment.drainJobs();
  expect(getTrackerState(await fetchApplication())).toBe('delivery-failed');
  expect(await listNotifications()).toMatchObject([{ name: 'application-failed' }]);
});

test('a message waits behind a failed application until the borrower sends it again', async () => {
  const { id, borrower, lender, listLenderRequests } = await createApplication(environment);
  lender.setBehaviour({ availability: 'down' });
  await exhaustDeliveryAttempts(environment);
  lender.setBehaviour({ availability: 'up' });
  await sendMessage(borrower, id, 'Any news?');
  await environment.drainJobs();
  expect(listLenderRequests()).toEqual([]);

  await borrower.call(applicationsApi.retryDeliveries, { params: { applicationId: id } });
  await environment.drainJobs();
  expect(listLenderRequests()).toMatchObject([
    { type: 'application.submitted' },
    { type: 'message.sent' },
  ]);
});

test('an event from the lender ends the retries of an unacknowledged application', async () => {
  const { id, lender, fetchApplication, listLenderRequests } = await createApplication(environment);
  lender.setBehaviour({ availability: 'down' });
  await environment.drainJobs();
  await lender.sendEvent({ applicationId: id, status: 'under-review' });
  lender.setBehaviour({ availability: 'up' });
  await environment.drainJobs();
  expect(await fetchApplication()).toMatchObject({ isDelivered: true });
  expect(listLenderRequests()).toEqual([]);
});
