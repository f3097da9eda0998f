// What operations can see of, and do about, a lender's event that was kept.
import { ApiError } from '@app/core/api/errors.ts';
import type { DisbursalEvent, LenderEvent } from '@app/core/api/lender-protocol.ts';
import type { OpenedLenderEvent } from '@app/core/api/staff-records.ts';
import { isAgreedDisbursal } from '@app/core/applications/disbursal.ts';
import { roundRupees } from '@app/core/money.ts';
import type { NotNull } from 'kysely';
import { getNow, type Context } from '../../context.ts';
import { runOnParentApplication, type RowVersion } from './staff-lock.ts';
import type { EventResult } from './status-events.ts';
import { notifyBorrower, type LockedApplication } from './store.ts';
import { applyLenderEvent } from './webhooks.ts';

/** An event without a problem has no payload, and is `not-found`. */
export async function getKeptLenderEvent(
  { db }: Context,
  eventId: string,
): Promise<Omit<OpenedLenderEvent, 'borrower'> & { userId: string }> {
  const { terms, price, ...event } = await db
    .selectFrom('lender_events as event')
    .innerJoin('applications as application', 'application.id', 'event.applicationId')
    .innerJoin('offers', 'offers.id', 'application.offerId')
    .innerJoin('lenders', 'lenders.id', 'application.lenderId')
    .select(['event.id', 'problem', 'payload', 'receivedAt', 'closedAt', 'event.version'])
    .select(['application.userId', 'application.reference', 'application.status'])
    .select(['disbursedAmount', 'offers.terms', 'offers.price', 'lenders.name as lenderName'])
    .where('event.id', '=', eventId)
    .where('problem', 'is not', null)
    .$narrowType<{ problem: NotNull; payload: NotNull }>()
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
  const { amount, tenureMonths, ratePa } = terms;
  return { ...event, amount, tenureMonths, ratePa, netDisbursed: price.netDisbursed };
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
