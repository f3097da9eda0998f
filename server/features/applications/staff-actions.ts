// What operations can do about an undelivered item or a lender's event that was kept.
import { ApiError } from '@app/core/api/errors.ts';
import type { DisbursalEvent, LenderEvent } from '@app/core/api/lender-protocol.ts';
import { isAgreedDisbursal } from '@app/core/applications/disbursal.ts';
import { roundRupees } from '@app/core/money.ts';
import { getNow, type Context } from '../../context.ts';
import { stopSharing } from './closure.ts';
import type { OutboxItem } from './delivery-requests.ts';
import {
  requeueDeliveries,
  scheduleDelivery,
  setDeliveryStatus,
  UNDELIVERED_STATUSES,
} from './outbox.ts';
import type { EventResult } from './status-events.ts';
import { notifyBorrower, runOnApplication, type LockedApplication } from './store.ts';
import { applyLenderEvent } from './webhooks.ts';

/** A row as the staff member last read it. */
interface RowVersion {
  id: string;
  expectedVersion: number;
}

/** Runs `work` under the lock of the application that the row belongs to. */
async function runOnParentApplication<Result>(
  context: Context,
  table: 'lender_deliveries' | 'lender_events',
  rowId: string,
  work: (context: Context, application: LockedApplication) => Promise<Result>,
): Promise<Result> {
  const key = await context.db
    .selectFrom(table)
    .select('applicationId as id')
    .where('id', '=', rowId)
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
  return runOnApplication(context, key, work);
}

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

/** Increments the event's version and returns its payload. */
async function claimOpenEvent({ db }: Context, target: RowVersion): Promise<LenderEvent> {
  const { payload } = await db
    .updateTable('lender_events')
    .set({ version: target.expectedVersion + 1 })
    .where('id', '=', target.id)
    .where('version', '=', target.expectedVersion)
    .where('payload', 'is not', null)
    .where('closedAt', 'is', null)
    .returning('payload')
    .$narrowType<{ payload: LenderEvent }>()
    .executeTakeFirstOrThrow(() => new ApiError('edit-conflict'));
  return payload;
}

async function markEventClosed(context: Context, eventId: string): Promise<void> {
  await context.db
    .updateTable('lender_events')
    .set({ closedAt: getNow(context) })
    .where('id', '=', eventId)
    .execute();
}

/** Only staff can replace a disbursed amount, because webhooks arrive in any order. */
async function correctDisbursedAmount(
  context: Context,
  application: LockedApplication,
  event: DisbursalEvent,
): Promise<LockedApplication> {
  const disbursedAmount = roundRupees(event.disbursedAmount);
  if (application.status !== 'disbursed' || application.disbursedAmount === disbursedAmount) {
    return application;
  }
  await context.db
    .updateTable('applications')
    .set({ disbursedAmount, updatedAt: getNow(context) })
    .where('id', '=', application.id)
    .execute();
  await notifyBorrower(context, application, 'disbursal-corrected', { disbursedAmount });
  return { ...application, disbursedAmount };
}

/**
 * Applies the event again, as after correcting the lender's website. If no problem remains, closes
 * it and notifies the borrower, even when a later event has made it stale.
 */
export function retryLenderEvent(
  context: Context,
  target: RowVersion,
): Promise<EventResult & { userId: string }> {
  return runOnParentApplication(
    context,
    'lender_events',
    target.id,
    async (context, application) => {
      const event = await claimOpenEvent(context, target);
      const currentApplication =
        event.status === 'disbursed'
          ? await correctDisbursedAmount(context, application, event)
          : application;
      const result = await applyLenderEvent(context, currentApplication, event);
      if (!result.problem) {
        await markEventClosed(context, target.id);
        const isUnchanged =
          result.outcome === 'stale' &&
          currentApplication.disbursedAmount === application.disbursedAmount;
        if (isUnchanged) await notifyOfReview(context, application);
      }
      return { ...result, userId: application.userId };
    },
  );
}

function notifyOfReview(context: Context, application: LockedApplication): Promise<void> {
  const { amount, disbursedAmount } = application;
  const { netDisbursed } = application.price;
  if (disbursedAmount === null || isAgreedDisbursal(disbursedAmount, { amount, netDisbursed })) {
    return notifyBorrower(context, application, 'event-reviewed');
  }
  return notifyBorrower(context, application, 'disbursal-reviewed', {
    disbursedAmount,
    netDisbursed,
  });
}

/** Leaves the application as it is. Returns the borrower's id. */
export function closeLenderEvent(context: Context, target: RowVersion): Promise<string> {
  return runOnParentApplication(
    context,
    'lender_events',
    target.id,
    async (context, application) => {
      await claimOpenEvent(context, target);
      await markEventClosed(context, target.id);
      await notifyOfReview(context, application);
      return application.userId;
    },
  );
}
