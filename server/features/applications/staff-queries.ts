import { ApiError } from '@app/core/api/errors.ts';
import type { OpenedLenderEvent } from '@app/core/api/staff-records.ts';
import type { NotNull } from 'kysely';
import type { Context } from '../../context.ts';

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
