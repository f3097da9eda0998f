import type { Dispute, Filing } from '@app/core/api/disputes.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { toDay, type Day } from '@app/core/calendar.ts';
import { getToday, type Context } from '../../context.ts';
import { lockOpenDispute, updateDispute } from './store.ts';

interface TimelineDay {
  field: 'receivedOn' | 'closedOn';
  day: Day;
  previousStepOn: Day;
}

export function assertTimelineDay(
  context: Context,
  { field, day, previousStepOn }: TimelineDay,
): void {
  if (day > getToday(context)) {
    throw new ApiError('invalid-request', {}, { [field]: 'dispute-day-in-future' });
  }
  if (day < previousStepOn) {
    throw new ApiError('invalid-request', {}, { [field]: 'dispute-day-too-early' });
  }
}

/** Starts the clock, or corrects its start. */
export async function saveFiling(
  context: Context,
  dispute: Dispute,
  { receivedOn, bureauReference }: Filing,
  filedBy: 'borrower' | 'staff',
): Promise<void> {
  const previousStepOn = toDay(dispute.raisedAt);
  assertTimelineDay(context, { field: 'receivedOn', day: receivedOn, previousStepOn });
  await updateDispute(context, dispute.id, {
    status: 'with-bureau',
    receivedOn,
    filedBy,
    bureauReference: bureauReference ?? null,
    ...(receivedOn !== dispute.receivedOn && { isOverdueNotified: false }),
  });
}

/**
 * Records, in the caller's transaction, that the borrower filed the dispute. A null `filing`
 * returns it to our staff's queue.
 */
export async function setOwnFiling(
  context: Context,
  userId: string,
  disputeId: string,
  filing: Filing | null,
): Promise<void> {
  const dispute = await lockOpenDispute(context, userId, disputeId);
  if (dispute.filedBy === 'staff') throw new ApiError('dispute-already-filed');
  if (filing) return saveFiling(context, dispute, filing, 'borrower');
  return updateDispute(context, disputeId, {
    status: 'raised',
    receivedOn: null,
    filedBy: null,
    bureauReference: null,
  });
}
