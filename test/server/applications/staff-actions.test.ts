import { getThread, sendMessage } from '@app/dev/borrowers/steps/applications.ts';
import {
  closeDelivery,
  retryDelivery,
} from '@app/server/features/applications/staff-deliveries.ts';
import {
  closeLenderEvent,
  retryLenderEvent,
} from '@app/server/features/applications/staff-events.ts';
import { describe, expect, test } from 'vitest';
import {
  createApplication,
  createDeliveredApplication,
  exhaustDeliveryAttempts,
  LENDER_ID,
} from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();

function findRow(table, filter) {
  return environment.context.db
    .selectFrom(table)
    .selectAll()
    .select('version as expectedVersion')
    .where((eb) => eb.and(filter))
    .executeTakeFirstOrThrow();
}

describe('an undelivered item', () => {
  async function createFailedApplication() {
    const application = await createApplication(environment);
    application.lender.setBehaviour({ availability: 'down' });
    await exhaustDeliveryAttempts(environment);
    environment.lenders.resetBehaviour();
    const item = await findRow('lender_deliveries', {
      applicationId: application.id,
      status: 'failed',
    });
    return { ...application, item };
  }

  test('is kept with its last failure, and delivered on a retry', async () => {
    const { item, fetchApplication } = await createFailedApplication();
    expect(item.lastFailure).toBe('error-status: HTTP 503');
    await retryDelivery(environment.context, item);
    await environment.drainJobs();
    expect(await fetchApplication()).toMatchObject({ isDelivered: true });
  });

  test('that is an application is withdrawn on closing, and the borrower is told', async () => {
    const { item, fetchApplication, listNotifications } = await createFailedApplication();
    await closeDelivery(environment.context, item);
    expect(await fetchApplication()).toMatchObject({ status: 'withdrawn' });
    expect((await listNotifications()).at(-1)).toMatchObject({ name: 'application-cancelled' });
  });

  test('that is a message is cancelled on closing', async () => {
    const { id, borrower } = await createDeliveredApplication(environment);
    await sendMessage(borrower, id, 'Hello');
    await closeDelivery(
      environment.context,
      await findRow('lender_deliveries', { applicationId: id, kind: 'message' }),
    );
    await environment.drainJobs();
    expect(await getThread(borrower, id)).toMatchObject({
      messages: [{ delivery: { status: 'cancelled' } }],
    });
  });

  test('cannot be closed from a version that another staff member has retried', async () => {
    const { item } = await createFailedApplication();
    await retryDelivery(environment.context, item);
    await expect(closeDelivery(environment.context, item)).rejects.toMatchObject({
      code: 'edit-conflict',
    });
  });
});

describe('a kept event', () => {
  function setWebsiteHost(websiteHost) {
    return environment.context.db
      .updateTable('lenders')
      .set({ websiteHost })
      .where('id', '=', LENDER_ID)
      .execute();
  }

  async function createContradictoryEvent() {
    const application = await createDeliveredApplication(environment);
    await application.lender.rejectApplication(application.id);
    await application.lender.approveApplication(application.id);
    const event = await findRow('lender_events', {
      applicationId: application.id,
      problem: 'illegal-move',
    });
    return { ...application, event };
  }

  test('stays open when a retry finds the same problem', async () => {
    const { event } = await createContradictoryEvent();
    expect(await retryLenderEvent(environment.context, event)).toMatchObject({
      problem: 'illegal-move',
    });
    expect(await findRow('lender_events', { id: event.id })).toMatchObject({ closedAt: null });
  });

  test('sends no notification while a retry changes nothing', async () => {
    const { event, listNotifications } = await createContradictoryEvent();
    await retryLenderEvent(environment.context, event);
    expect(await listNotifications()).toMatchObject([{ name: 'rejected' }]);
  });

  test('notifies the borrower when a retry closes it as stale', async () => {
    const { id, lender, listNotifications } = await createDeliveredApplication(environment);
    const nextStep = { kind: 'kyc', url: 'https://moved.example/kyc' };
    await lender.sendEvent({ applicationId: id, status: 'under-review', nextStep });
    await lender.approveApplication(id);
    await setWebsiteHost('moved.example');
    const event = await findRow('lender_events', { applicationId: id, problem: 'foreign-link' });
    await retryLenderEvent(environment.context, event);
    expect((await listNotifications()).at(-1)).toMatchObject({ name: 'event-reviewed' });
  });

  test('can be closed once, which leaves the application as it is', async () => {
    const { event, fetchApplication } = await createContradictoryEvent();
    await closeLenderEvent(environment.context, event);
    await expect(closeLenderEvent(environment.context, event)).rejects.toMatchObject({
      code: 'edit-conflict',
    });
    expect(await fetchApplication()).toMatchObject({ status: 'rejected' });
  });

  test("applies and closes on a retry after the lender's website is corrected", async () => {
    const { id, lender, fetchApplication } = await createDeliveredApplication(environment);
    const nextStep = { kind: 'kyc', url: 'https://renamed.example/kyc' };
    await lender.sendEvent({ applicationId: id, status: 'approved', nextStep });
    const event = await findRow('lender_events', { applicationId: id, problem: 'foreign-link' });
    await setWebsiteHost('renamed.example');
    await retryLenderEvent(environment.context, event);
    expect(await fetchApplication()).toMatchObject({ nextStep });
    expect(await findRow('lender_events', { id: event.id })).toMatchObject({
      closedAt: expect.any(String),
    });
  });
});
