import { staffQueuesApi } from '@app/core/api/staff-queues.ts';
import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import { describe, expect, test } from 'vitest';
import { createDeliveredApplication } from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { setUpAdmin } from '../../support/staff.ts';

const environment = setUpEnvironment();
const admin = setUpAdmin(environment);

const WRONG_AMOUNT = 19_000;

/** Reports each amount as disbursed, and returns the request that acts on the last kept event. */
async function reportDisbursals({ id, borrower, lender }, amounts) {
  for (const disbursedAmount of amounts) {
    await lender.sendEvent({ applicationId: id, status: 'disbursed', disbursedAmount });
    environment.clock.advanceDays(1);
  }
  const query = { borrowerId: borrower.userId };
  const event = (await admin.call(staffQueuesApi.listLenderEvents, { query })).items.at(-1);
  return { params: { recordId: event.id }, body: { expectedVersion: 1 } };
}

describe('a disbursal of an amount that was not agreed', () => {
  test('is shown to staff beside the agreed net amount', async () => {
    const application = await createDeliveredApplication(environment);
    const { params } = await reportDisbursals(application, [WRONG_AMOUNT]);
    expect(await admin.call(staffRecordsApi.openLenderEvent, { params })).toMatchObject({
      netDisbursed: application.offer.netDisbursed,
      disbursedAmount: WRONG_AMOUNT,
    });
  });

  test('gives the borrower both amounts on closing', async () => {
    const application = await createDeliveredApplication(environment);
    const request = await reportDisbursals(application, [WRONG_AMOUNT]);
    await admin.call(staffRecordsApi.closeLenderEvent, request);
    expect((await application.listNotifications()).at(-1)).toMatchObject({
      name: 'disbursal-reviewed',
      params: { disbursedAmount: WRONG_AMOUNT, netDisbursed: application.offer.netDisbursed },
    });
  });
});

describe("a retry of the lender's corrected disbursal", () => {
  async function createCorrectedApplication() {
    const application = await createDeliveredApplication(environment);
    const request = await reportDisbursals(application, [
      WRONG_AMOUNT,
      application.offer.netDisbursed,
    ]);
    const { disbursal: firstDisbursal } = await application.fetchApplication();
    await admin.call(staffRecordsApi.retryLenderEvent, request);
    return { ...application, firstDisbursal };
  }

  test('replaces the amount and keeps the dates', async () => {
    const { offer, firstDisbursal, fetchApplication } = await createCorrectedApplication();
    expect((await fetchApplication()).disbursal).toEqual({
      ...firstDisbursal,
      disbursedAmount: offer.netDisbursed,
    });
  });

  test('notifies the borrower', async () => {
    const { offer, listNotifications } = await createCorrectedApplication();
    expect((await listNotifications()).at(-1)).toMatchObject({
      name: 'disbursal-corrected',
      params: { disbursedAmount: offer.netDisbursed },
    });
  });
});
