import type { DeliveryKind } from '@app/core/api/applications.ts';
import type { DisclosedField } from '@app/core/api/consents.ts';
import { APPLICATION_FIELDS } from '@app/core/applications/sharing.ts';
import { runInTransaction, type Context } from '../../context.ts';
import type { DeliveryResult, LenderConnection } from '../../ports/lender-gateway.ts';
import { recordDisclosure, selectHasConsent } from '../consents/service.ts';
import { getLenderConnection } from '../lenders/service.ts';
import { stopSharing } from './closure.ts';
import { buildDeliveryRequest } from './delivery-requests.ts';
import { markDelivered, scheduleDelivery, setDeliveryStatus, type OutboxItem } from './outbox.ts';
import {
  getConsentScope,
  lockApplication,
  notifyBorrower,
  type LockedApplication,
} from './store.ts';

/** The wait after each failure: about 16 hours in all. One more failure marks the item failed. */
export const RETRY_DELAYS_SECONDS = [
  3, 10, 20, 30, 60, 120, 300, 900, 1800, 3600, 7200, 14_400, 28_800,
];

const DISCLOSED_FIELDS: Record<DeliveryKind, DisclosedField[]> = {
  application: [...APPLICATION_FIELDS],
  message: ['messages'],
  withdrawal: [],
  expiry: [],
};

/** A failed application blocks the items behind it. A failed message does not. */
async function findNextItem({ db }: Context, applicationId: string): Promise<OutboxItem | null> {
  const head = await db
    .selectFrom('lender_deliveries')
    .select(['id', 'kind', 'status'])
    .where('applicationId', '=', applicationId)
    .where((eb) =>
      eb('status', '=', 'pending').or(eb.and({ status: 'failed', kind: 'application' })),
    )
    .orderBy('sequence')
    .limit(1)
    .executeTakeFirst();
  return head?.status === 'pending' ? { id: head.id, applicationId, kind: head.kind } : null;
}

async function isSharingAllowed(
  context: Context,
  application: LockedApplication,
): Promise<boolean> {
  const { userId } = application;
  const consentingUser = await context.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('purgeOn', 'is', null)
    .where(selectHasConsent(context, userId, { purpose: 'data-use' }))
    .where(selectHasConsent(context, userId, getConsentScope(application)))
    .executeTakeFirst();
  return consentingUser !== undefined;
}

/** Checks the consent and logs the disclosure. Returns null if the item must not be sent. */
function authorizeAttempt(context: Context, item: OutboxItem): Promise<LenderConnection | null> {
  return runInTransaction(context, async (context) => {
    const application = await lockApplication(context, { id: item.applicationId });
    if (!application) return null;
    const fields = DISCLOSED_FIELDS[item.kind];
    if (fields.length > 0 && !(await isSharingAllowed(context, application))) {
      await stopSharing(context, application);
      return null;
    }
    const { numUpdatedRows } = await context.db
      .updateTable('lender_deliveries')
      .set({ wasAttempted: true })
      .where('id', '=', item.id)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return null;
    if (fields.length > 0) {
      await recordDisclosure(context, application.userId, {
        recipientKind: 'lender',
        recipientName: application.lenderName,
        fields,
        idempotencyKey: item.id,
      });
    }
    return getLenderConnection(context, application.lenderId);
  });
}

async function recordFailure(
  context: Context,
  application: LockedApplication,
  item: OutboxItem,
  lastFailure: string,
): Promise<void> {
  const row = await context.db
    .updateTable('lender_deliveries')
    .set((eb) => ({ failureCount: eb('failureCount', '+', 1), lastFailure }))
    .where('id', '=', item.id)
    .where('status', '=', 'pending')
    .returning('failureCount')
    .executeTakeFirst();
  if (!row) return;
  const delaySeconds = RETRY_DELAYS_SECONDS[row.failureCount - 1];
  if (delaySeconds === undefined) {
    await setDeliveryStatus(context, item, 'failed');
    if (item.kind !== 'expiry') await notifyBorrower(context, application, `${item.kind}-failed`);
  }
  await scheduleDelivery(context, application.id, delaySeconds);
}

function recordResult(context: Context, item: OutboxItem, result: DeliveryResult): Promise<void> {
  return runInTransaction(context, async (context) => {
    const application = await lockApplication(context, { id: item.applicationId });
    if (!application) return;
    if (result.outcome === 'delivered') return markDelivered(context, item);
    const { failure, detail } = result;
    context.logger.warn({ lenderId: application.lenderId, failure }, 'delivery to lender failed');
    await recordFailure(context, application, item, `${failure}: ${detail}`);
  });
}

/** Returns whether the lender acknowledged the item. */
async function attemptDelivery(context: Context, item: OutboxItem): Promise<boolean> {
  const request = await buildDeliveryRequest(context, item);
  if (!request) return false;
  const connection = await authorizeAttempt(context, item);
  if (!connection) return false;
  const result = await context.ports.lenderGateway.deliverRequest(connection, item.id, request);
  await recordResult(context, item, result);
  return result.outcome === 'delivered';
}

/** Sends the application's pending items in order. A failure ends the run and schedules the next. */
export async function deliverPendingItems(context: Context, applicationId: string): Promise<void> {
  let item = await findNextItem(context, applicationId);
  while (item && (await attemptDelivery(context, item))) {
    item = await findNextItem(context, applicationId);
  }
}
