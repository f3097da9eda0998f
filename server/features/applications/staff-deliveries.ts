// What operations can do about an undelivered item.
import { ApiError } from '@app/core/api/errors.ts';
import type { Context } from '../../context.ts';
import { stopSharing } from './closure.ts';
import {
  requeueDeliveries,
  scheduleDelivery,
  setDeliveryStatus,
  UNDELIVERED_STATUSES,
  type OutboxItem,
} from './outbox.ts';
import { runOnParentApplication, type RowVersion } from './staff-lock.ts';
import { notifyBorrower, type LockedApplication } from './store.ts';

/** Returns the borrower's id. */
function runOnUndeliveredItem(
  context: Context,
  target: RowVersion,
  work: (context: Context, application: LockedApplication, item: OutboxItem) => Promise<void>,
): Promise<string> {
  return runOnParentApplication(
    context,
    'lender_deliveries',
    target.id,
    async (context, application) => {
      const item = await context.db
        .selectFrom('lender_deliveries')
        .select(['id', 'applicationId', 'kind'])
        .where('id', '=', target.id)
        .where('version', '=', target.expectedVersion)
        .where('status', 'in', UNDELIVERED_STATUSES)
        .executeTakeFirstOrThrow(() => new ApiError('edit-conflict'));
      await work(context, application, item);
      return application.userId;
    },
  );
}

/** Returns the borrower's id. */
export function retryDelivery(context: Context, target: RowVersion): Promise<string> {
  return runOnUndeliveredItem(context, target, async (context, application, item) => {
    await requeueDeliveries(context, item);
    if (item.kind !== 'expiry') await notifyBorrower(context, application, 'delivery-retried');
  });
}

/** Gives up on the item. An undelivered application is withdrawn. Returns the borrower's id. */
export function closeDelivery(context: Context, target: RowVersion): Promise<string> {
  return runOnUndeliveredItem(context, target, async (context, application, item) => {
    if (item.kind === 'application') {
      await stopSharing(context, application);
    } else {
      await setDeliveryStatus(context, item, 'cancelled');
      await scheduleDelivery(context, application.id);
    }
    if (item.kind !== 'expiry') {
      await notifyBorrower(context, application, `${item.kind}-cancelled`);
    }
  });
}
