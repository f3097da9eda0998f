import { privacyApi } from '@app/core/api/privacy.ts';
import { profileApi } from '@app/core/api/profile.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import { applyForLoan } from '@app/dev/borrowers/steps/applications.ts';
import { requestDeletion } from '@app/dev/borrowers/steps/privacy.ts';
import { registerBorrower, signIn, verifyEmail } from '@app/dev/borrowers/steps/sign-in.ts';
import { findConsentProofs } from '@app/server/features/privacy/consent-proofs.ts';
import { purgeDueAccounts } from '@app/server/features/privacy/purge.ts';
import { queueDueRefreshes } from '@app/server/features/report/refresh-queue.ts';
import { describe, expect, test, vi } from 'vitest';
import {
  createApplication,
  createDeliveredApplication,
  LENDER_NAME,
} from '../../support/applications.ts';
import { findCopies, readAllColumns } from '../../support/data-search.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { resetBeforeEach, startMonitoring } from '../../support/monitoring.ts';
import { downloadExport, listPrivacyNotifications, readPdfText } from '../../support/privacy.ts';

const environment = setUpEnvironment();
resetBeforeEach(environment);

async function signInAgain({ mobile }) {
  await environment.resetRateLimits();
  return signIn(environment, mobile);
}

async function createBorrowerPendingDeletion() {
  const borrower = await registerBorrower(environment);
  await requestDeletion(environment, borrower);
  return borrower;
}

function runSweepsAfter(dayCount) {
  environment.clock.advanceDays(dayCount);
  return environment.runDueWork();
}

describe('confirming a deletion', () => {
  test('restricts the account and dates the purge 7 days on', async () => {
    const account = await requestDeletion(environment, await registerBorrower(environment));
    expect(account).toMatchObject({ restriction: 'deletion-pending', purgeOn: '2027-01-19' });
  });

  test('with an incorrect code changes nothing', async () => {
    const borrower = await registerBorrower(environment);
    const { requestId } = await borrower.call(privacyApi.requestDeletionCode);
    const code =
      environment.inbox.getLatestCode(borrower.mobile) === '000000' ? '111111' : '000000';

    await expect(
      borrower.call(privacyApi.requestDeletion, { body: { requestId, code } }),
    ).rejects.toMatchObject({ code: 'code-incorrect' });
    expect(await borrower.call(signInApi.getAccount)).toMatchObject({ purgeOn: null });
  });

  test('with a sign-in code is refused', async () => {
    const { call, mobile } = await registerBorrower(environment);
    await environment.resetRateLimits();
    const { requestId } = await call(signInApi.requestSignInCode, {
      body: { mobile, language: 'en' },
    });
    const body = { requestId, code: environment.inbox.getLatestCode(mobile) };

    await expect(call(privacyApi.requestDeletion, { body })).rejects.toMatchObject({
      code: 'code-expired',
    });
  });

  test('needs a number once the old one has passed to a new owner', async () => {
    const borrower = await registerBorrower(environment);
    environment.clock.advanceDays(91);
    const newOwner = await signInAgain(borrower);
    await newOwner.call(signInApi.startFreshAccount, { body: { language: 'en' } });

    await expect(borrower.call(privacyApi.requestDeletionCode)).rejects.toMatchObject({
      code: 'deletion-needs-mobile',
    });
  });
});

describe('a deletion request at once', () => {
  test('signs the other devices out', async () => {
    const borrower = await registerBorrower(environment);
    const otherDevice = await signInAgain(borrower);
    await requestDeletion(environment, borrower);
    await expect(otherDevice.call(signInApi.getAccount)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('stops a queued refresh', async () => {
    const borrower = await startMonitoring(environment);
    environment.clock.advanceMonths(1);
    await queueDueRefreshes(environment.context);
    await requestDeletion(environment, borrower);
    await environment.drainJobs();
    expect(environment.bureau.countOrders(borrower.profile.pan)).toBe(1);
  });

  test('stops an unsent application', async () => {
    const application = await createApplication(environment);
    await requestDeletion(environment, application.borrower);
    await environment.drainJobs();
    expect(application.listLenderRequests()).toEqual([]);
  });

  test('tells the lender of a delivered application that it is withdrawn', async () => {
    const { id, borrower, lender } = await createDeliveredApplication(environment);
    await requestDeletion(environment, borrower);
    await environment.drainJobs();
    expect(lender.findApplication(id)).toMatchObject({ status: 'withdrawn' });
  });

  test('stops queued mail', async () => {
    const borrower = await registerBorrower(environment);
    await verifyEmail(environment, borrower, 'leaving@borrower.example');
    await downloadExport(borrower);
    await requestDeletion(environment, borrower);
    const { mailAttemptCount } = environment.inbox;

    await environment.drainJobs();

    expect(environment.inbox.mailAttemptCount).toBe(mailAttemptCount);
  });
});

test('the preview says what a request made today would do', async () => {
  const { id, borrower, lender } = await createDeliveredApplication(environment);
  await lender.disburseLoan(id);
  await applyForLoan(borrower, { lenderId: 'banyan' });

  expect(await borrower.call(privacyApi.getDeletion)).toEqual({
    request: null,
    purgeOn: '2027-01-19',
    proofDeletedOn: '2028-01-19',
    lenderNames: [LENDER_NAME],
    withdrawableApplicationCount: 1,
    hasDisbursedLoan: true,
  });
});

describe('the receipt', () => {
  const downloadReceipt = (borrower) =>
    borrower.call(privacyApi.downloadDeletionReceipt, { query: { language: 'en' } });

  test('holds the reference, the dates and the lenders that keep records', async () => {
    const { borrower } = await createDeliveredApplication(environment);
    await requestDeletion(environment, borrower);
    environment.clock.advanceDays(3);
    const { request } = await borrower.call(privacyApi.getDeletion);

    const text = await readPdfText(await downloadReceipt(borrower));

    const expectedTexts = [
      String(request.referenceNumber),
      '12 Jan 2027',
      '19 Jan 2027',
      '19 Jan 2028',
      LENDER_NAME,
    ];
    expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
  });

  test('does not exist without a request', async () => {
    await expect(downloadReceipt(await signIn(environment))).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

describe('until the purge', () => {
  test('signing in on the last day and cancelling keeps the data', async () => {
    const borrower = await createBorrowerPendingDeletion();
    await runSweepsAfter(6);
    const session = await signInAgain(borrower);
    expect(session.account.restriction).toBe('deletion-pending');

    await session.call(privacyApi.cancelDeletion);
    await runSweepsAfter(1);

    expect(await session.call(profileApi.getProfile)).toMatchObject({
      profile: { fullName: borrower.profile.fullName },
    });
  });

  test('cancelling twice notifies once', async () => {
    const borrower = await createBorrowerPendingDeletion();
    await Promise.all([
      borrower.call(privacyApi.cancelDeletion),
      borrower.call(privacyApi.cancelDeletion),
    ]);
    expect(await listPrivacyNotifications(borrower)).toEqual(['deletionCancelled']);
  });

  test('a cancelled deletion can be requested again, with a new date', async () => {
    const borrower = await createBorrowerPendingDeletion();
    await borrower.call(privacyApi.cancelDeletion);
    environment.clock.advanceDays(2);
    await environment.resetRateLimits();
    expect(await requestDeletion(environment, borrower)).toMatchObject({ purgeOn: '2027-01-21' });
  });

  test('the data can still be downloaded', async () => {
    const { tables } = await downloadExport(await createBorrowerPendingDeletion());
    expect(tables.deletion_requests).toHaveLength(1);
  });
});

test('a purge of 101 accounts scans the rate-limit counters twice', async ({ onTestFinished }) => {
  const { db, rateLimiter } = environment.context;
  const now = environment.clock.now().toISOString();
  const user = { language: 'en', mobileVerifiedAt: now, createdAt: now, purgeOn: '2027-01-01' };
  await db.insertInto('users').values(Array(101).fill(user)).execute();
  const deleteCounters = vi.spyOn(rateLimiter, 'deleteCounters');
  onTestFinished(() => deleteCounters.mockRestore());

  await purgeDueAccounts(environment.context);

  expect(deleteCounters.mock.calls.map(([subjects]) => subjects.length)).toEqual([100, 1]);
});

describe('after the purge', () => {
  test('the number signs in to a new, empty account', async () => {
    const borrower = await createBorrowerPendingDeletion();
    await runSweepsAfter(7);
    expect((await signInAgain(borrower)).account).toMatchObject({
      hasProfile: false,
      restriction: null,
    });
  });

  test('the proof lasts 365 days, and then nothing is left', async () => {
    const { mobile, userId } = await createBorrowerPendingDeletion();
    await runSweepsAfter(7);

    await runSweepsAfter(364);
    expect(await findConsentProofs(environment.context, mobile)).toMatchObject([{ userId }]);
    await runSweepsAfter(1);
    expect(findCopies(await readAllColumns(environment), [userId])).toEqual([]);
  });
});
