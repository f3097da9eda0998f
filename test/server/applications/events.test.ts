import { offersApi } from '@app/core/api/offers.ts';
import {
  applyForLoan,
  applyForOffer,
  withdrawApplication,
} from '@app/dev/borrowers/steps/applications.ts';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDeliveredApplication, LENDER_ID } from '../../support/applications.ts';
import { setUpEnvironment, TEST_START_TIME } from '../../support/environment.ts';

const environment = setUpEnvironment();

async function listProblems(applicationId) {
  const events = await environment.context.db
    .selectFrom('lender_events')
    .select('problem')
    .where('applicationId', '=', applicationId)
    .where('problem', 'is not', null)
    .execute();
  return events.map(({ problem }) => problem);
}

describe('approval', () => {
  test('while submitted applies the review too, with one notification', async () => {
    const { id, lender, fetchApplication, listNotifications } =
      await createDeliveredApplication(environment);
    await lender.approveApplication(id);
    const { history } = await fetchApplication();
    expect(history.map(({ status }) => status)).toEqual(['submitted', 'under-review', 'approved']);
    expect(await listNotifications()).toMatchObject([{ name: 'approved' }]);
  });

  test('with a disbursedAmount means approved and not disbursed', async () => {
    const { id, lender, fetchApplication } = await createDeliveredApplication(environment);
    await lender.sendEvent({ applicationId: id, status: 'approved', disbursedAmount: 200_000 });
    expect(await fetchApplication()).toMatchObject({ status: 'approved', disbursal: null });
  });

  test('of other terms is kept for operations and not applied', async () => {
    const { id, lender, fetchApplication } = await createDeliveredApplication(environment);
    const terms = { amount: 200_000, tenureMonths: 36, ratePa: 14 };
    expect(await lender.sendEvent({ applicationId: id, status: 'approved', terms })).toBe(
      'contradictory',
    );
    expect(await fetchApplication()).toMatchObject({ status: 'submitted' });
    expect(await listProblems(id)).toEqual(['terms-differ']);
  });

  test('after a withdrawal is kept for operations and not applied', async () => {
    const { id, borrower, lender, fetchApplication } =
      await createDeliveredApplication(environment);
    await withdrawApplication(borrower, id);
    expect(await lender.approveApplication(id)).toBe('contradictory');
    expect(await fetchApplication()).toMatchObject({ status: 'withdrawn' });
    expect(await listProblems(id)).toEqual(['illegal-move']);
  });
});

describe('a next step', () => {
  const createStep = (kind) => ({ kind, url: `https://apply.teal-river.example/${kind}` });

  test('is replaced by a later one, and not by one that arrives late', async () => {
    const { id, lender, fetchApplication, listNotifications } =
      await createDeliveredApplication(environment);
    for (const [sequence, kind] of [
      [1, 'kyc'],
      [3, 'e-sign'],
      [2, 'mandate'],
    ]) {
      await lender.sendEvent({
        applicationId: id,
        status: 'approved',
        sequence,
        nextStep: createStep(kind),
      });
    }
    expect(await fetchApplication()).toMatchObject({ nextStep: createStep('e-sign') });
    expect(await listNotifications()).toMatchObject([{ name: 'approved' }, { name: 'next-step' }]);
  });

  test('is cleared by null', async () => {
    const { id, lender, fetchApplication } = await createDeliveredApplication(environment);
    await lender.approveApplication(id, 'kyc');
    await lender.sendEvent({ applicationId: id, status: 'approved', sequence: 9, nextStep: null });
    expect(await fetchApplication()).toMatchObject({ nextStep: null });
  });

  test('is cleared by the next status', async () => {
    const { id, lender, fetchApplication } = await createDeliveredApplication(environment);
    await lender.approveApplication(id, 'kyc');
    await lender.disburseLoan(id);
    expect(await fetchApplication()).toMatchObject({ nextStep: null });
  });

  test('on another site is dropped while its status applies', async () => {
    const { id, lender, fetchApplication } = await createDeliveredApplication(environment);
    const nextStep = { kind: 'kyc', url: 'https://other.example/kyc' };
    await lender.sendEvent({ applicationId: id, status: 'approved', nextStep });
    expect(await fetchApplication()).toMatchObject({ status: 'approved', nextStep: null });
    expect(await listProblems(id)).toEqual(['foreign-link']);
  });
});

describe('rejection', () => {
  test("keeps the lender's reason as text", async () => {
    const { id, lender, fetchApplication } = await createDeliveredApplication(environment);
    await lender.rejectApplication(id, { reason: '<b>Income</b>\u0000 is too low' });
    expect(await fetchApplication()).toMatchObject({
      status: 'rejected',
      rejectionReason: '<b>Income</b> is too low',
    });
  });

  test('with a counter-offer makes a new offer that takes a new application', async () => {
    const { id, offer, borrower, lender, fetchApplication } =
      await createDeliveredApplication(environment);
    await lender.rejectApplication(id, { counterOffer: { amount: 120_000 } });
    const offerId = (await fetchApplication()).counterOffer.id;
    expect(await borrower.call(offersApi.getOffer, { params: { offerId } })).toMatchObject({
      originalOfferId: offer.id,
    });
    expect(await applyForOffer(borrower, offerId)).toMatchObject({
      status: 'submitted',
      amount: 120_000,
    });
  });

  test('does not report a counter-offer as expired once it has been applied for', async () => {
    const { id, borrower, lender, fetchApplication } =
      await createDeliveredApplication(environment);
    await lender.rejectApplication(id, { counterOffer: { amount: 120_000 } });
    await applyForOffer(borrower, (await fetchApplication()).counterOffer.id);
    environment.clock.advanceDays(8);
    onTestFinished(() => environment.clock.setTime(TEST_START_TIME));
    expect((await fetchApplication()).counterOffer).toMatchObject({
      isApplied: true,
      isExpired: false,
    });
  });

  test('applies without a counter-offer that breaks a limit', async () => {
    const { id, lender, fetchApplication } = await createDeliveredApplication(environment);
    await lender.rejectApplication(id, { counterOffer: { tenureMonths: 72 } });
    expect(await fetchApplication()).toMatchObject({ status: 'rejected', counterOffer: null });
    expect(await listProblems(id)).toEqual(['counter-offer-refused']);
  });
});

describe('disbursal', () => {
  test('gives the amount, the first due day and the cooling-off deadline', async () => {
    const { id, lender, fetchApplication } = await createDeliveredApplication(environment);
    await lender.disburseLoan(id);
    expect((await fetchApplication()).disbursal).toEqual({
      disbursedAmount: 197_640,
      disbursedOn: '2027-01-12',
      firstDueOn: '2027-02-11',
      coolingOffEndsOn: '2027-01-15',
      coolingOffDaysLeft: 3,
    });
  });

  test('overrides a withdrawal, even beside a newer application, and gives the deadline', async () => {
    const { id, borrower, lender, fetchApplication, listNotifications } =
      await createDeliveredApplication(environment);
    await withdrawApplication(borrower, id);
    await applyForLoan(borrower, { lenderId: LENDER_ID });
    await lender.disburseLoan(id);
    expect(await fetchApplication()).toMatchObject({ status: 'disbursed' });
    expect(await listNotifications()).toMatchObject([
      { name: 'disbursed-after-close', params: { coolingOffEndsOn: '2027-01-15' } },
    ]);
  });

  test('of less than agreed applies and is kept for operations', async () => {
    const { id, lender, fetchApplication } = await createDeliveredApplication(environment);
    await lender.sendEvent({ applicationId: id, status: 'disbursed', disbursedAmount: 190_000 });
    expect(await fetchApplication()).toMatchObject({ disbursal: { disbursedAmount: 190_000 } });
    expect(await listProblems(id)).toEqual(['amount-differs']);
  });

  test('of a second amount contradicts the first', async () => {
    const { id, lender, fetchApplication } = await createDeliveredApplication(environment);
    await lender.disburseLoan(id);
    const event = { applicationId: id, status: 'disbursed', disbursedAmount: 200_000 };
    expect(await lender.sendEvent(event)).toBe('contradictory');
    expect(await fetchApplication()).toMatchObject({ disbursal: { disbursedAmount: 197_640 } });
  });
});
