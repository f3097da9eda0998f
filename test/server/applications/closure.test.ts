import { addDays } from '@app/core/calendar.ts';
import { getTrackerState } from '@app/core/applications/tracker-state.ts';
import {
  applyForLoan,
  getApplication,
  getThread,
  sendMessage,
  withdrawApplication,
} from '@app/dev/borrowers/steps/applications.ts';
import {
  withdrawAllApplications,
  withdrawSharingConsent,
} from '@app/server/features/applications/service.ts';
import { afterEach, describe, expect, test } from 'vitest';
import { createApplication, createDeliveredApplication } from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();
afterEach(() => environment.lenders.resetBehaviour());

async function advanceDays(dayCount) {
  environment.clock.advanceDays(dayCount);
  await environment.runDueWork();
}

describe('withdrawal', () => {
  test('reaches a lender that has the application', async () => {
    const { id, borrower, lender, fetchApplication } =
      await createDeliveredApplication(environment);
    await lender.reviewApplication(id);
    expect(getTrackerState(await withdrawApplication(borrower, id))).toBe('withdrawal-pending');
    await environment.drainJobs();
    expect(getTrackerState(await fetchApplication())).toBe('withdrawn');
    expect(lender.findApplication(id).status).toBe('withdrawn');
  });

  test('before the first attempt sends the lender nothing at all', async () => {
    const { id, borrower, listLenderRequests } = await createApplication(environment);
    await sendMessage(borrower, id, 'Hello');
    await withdrawApplication(borrower, id);
    await environment.drainJobs();
    expect(listLenderRequests()).toEqual([]);
  });

  test('after a failed attempt sends only the withdrawal', async () => {
    const { id, borrower, lender, listLenderRequests } = await createApplication(environment);
    lender.setBehaviour({ availability: 'down' });
    await environment.drainJobs();
    lender.setBehaviour({ availability: 'up' });
    await withdrawApplication(borrower, id);
    await environment.drainJobs();
    expect(listLenderRequests()).toMatchObject([{ type: 'application.withdrawn' }]);
  });

  test('follows an application that is in flight', async () => {
    const { id, borrower, lender, listLenderRequests } = await createApplication(environment);
    lender.setBehaviour({ delayMs: 300 });
    const draining = environment.drainJobs();
    await expect.poll(listLenderRequests, { timeout: 10_000 }).toHaveLength(1);
    await withdrawApplication(borrower, id);
    await draining;
    await environment.drainJobs();
    expect(listLenderRequests()).toMatchObject([
      { type: 'application.submitted' },
      { type: 'application.withdrawn' },
    ]);
  });

  test('can be repeated', async () => {
    const { id, borrower } = await createDeliveredApplication(environment);
    const first = await withdrawApplication(borrower, id);
    expect(await withdrawApplication(borrower, id)).toEqual(first);
  });

  test('is refused after approval', async () => {
    const { id, borrower, lender } = await createDeliveredApplication(environment);
    await lender.approveApplication(id);
    await expect(withdrawApplication(borrower, id)).rejects.toMatchObject({
      code: 'application-not-withdrawable',
    });
  });
});

describe('the end of consent', () => {
  test('withdraws an undecided application and leaves an approved one', async () => {
    const { id, borrower, lender, fetchApplication } =
      await createDeliveredApplication(environment);
    await lender.approveApplication(id);
    const undecided = await applyForLoan(borrower, { lenderId: 'marigold' });
    await withdrawAllApplications(environment.context, borrower.userId);
    expect(await getApplication(borrower, undecided.id)).toMatchObject({ status: 'withdrawn' });
    expect(await fetchApplication()).toMatchObject({ status: 'approved' });
  });

  test('for an approved application cancels its unsent messages and closes its thread', async () => {
    const { id, borrower, lender } = await createDeliveredApplication(environment);
    await lender.approveApplication(id);
    await sendMessage(borrower, id, 'Hello');
    await withdrawSharingConsent(environment.context, { id, userId: borrower.userId });
    await environment.drainJobs();
    expect(await getThread(borrower, id)).toMatchObject({
      isOpen: false,
      messages: [{ delivery: { status: 'cancelled' } }],
    });
    expect(lender.findApplication(id).messages).toEqual([]);
  });

  test('deleting the user deletes an application with a counter-offer and a queued message', async () => {
    const { id, borrower, lender } = await createDeliveredApplication(environment);
    await lender.rejectApplication(id, { counterOffer: { amount: 100_000 } });
    await sendMessage(borrower, id, 'Hello');
    await environment.context.db.deleteFrom('users').where('id', '=', borrower.userId).execute();
    await environment.drainJobs();
    expect(lender.findApplication(id).messages).toEqual([]);
    expect(await lender.sendReply(id)).toBe('refused');
  });
});

describe('expiry', () => {
  test('comes 30 days after the last update', async () => {
    const { id, lender, fetchApplication } = await createDeliveredApplication(environment);
    await advanceDays(10);
    await lender.reviewApplication(id);
    await advanceDays(29);
    expect(await fetchApplication()).toMatchObject({
      status: 'under-review',
      expiresOn: addDays(environment.clock.getToday(), 1),
    });
    await advanceDays(1);
    expect(await fetchApplication()).toMatchObject({ status: 'expired', expiresOn: null });
  });

  test('tells the borrower and the lender once each', async () => {
    const { listLenderRequests, listNotifications } = await createDeliveredApplication(environment);
    await advanceDays(30);
    await advanceDays(30);
    expect(await listNotifications()).toMatchObject([{ name: 'expired' }]);
    expect(listLenderRequests().slice(1)).toMatchObject([{ data: { reason: 'expired' } }]);
  });

  test.each([
    ['disbursed', ({ id, lender }) => lender.disburseLoan(id)],
    ['rejected', ({ id, lender }) => lender.rejectApplication(id)],
    ['withdrawn', ({ id, borrower }) => withdrawApplication(borrower, id)],
  ])('leaves a %s application as it is', async (status, finishApplication) => {
    const application = await createDeliveredApplication(environment);
    await finishApplication(application);
    await advanceDays(31);
    expect(await application.fetchApplication()).toMatchObject({ status });
  });
});
