// Each action returns the borrower's id, so that the caller can rebuild their plan.
import type { Dispute, Filing } from '@app/core/api/disputes.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { toDay, type Day } from '@app/core/calendar.ts';
import { computeDisputeClock } from '@app/core/credit/monitoring/dispute-clock.ts';
import { getToday, runInTransaction, type Context } from '../../context.ts';
import { sendNotification } from '../notifications/service.ts';
import { lockBorrower } from '../profile/service.ts';
import { assertTimelineDay, saveFiling } from './filing.ts';
import { getDispute, getDisputeOwnerId } from './queries.ts';
import { updateDispute } from './store.ts';

interface DisputeVersion {
  disputeId: string;
  expectedVersion: number;
}

/** `closedOn` is the day of the bureau's answer, on which the clock stops. */
interface Closure {
  closedOn: Day;
}

function changeOpenDispute(
  context: Context,
  { disputeId, expectedVersion }: DisputeVersion,
  change: (context: Context, userId: string, dispute: Dispute) => Promise<void>,
): Promise<string> {
  return runInTransaction(context, async (context) => {
    const userId = await getDisputeOwnerId(context, disputeId);
    await lockBorrower(context, userId);
    const dispute = await getDispute(context, userId, disputeId);
    if (dispute.version !== expectedVersion) throw new ApiError('edit-conflict');
    if (dispute.closedOn !== null) throw new ApiError('dispute-closed');
    await change(context, userId, dispute);
    return userId;
  });
}

export function recordStaffFiling(
  context: Context,
  action: DisputeVersion & Filing,
): Promise<string> {
  return changeOpenDispute(context, action, async (context, userId, dispute) => {
    await saveFiling(context, dispute, action, 'staff');
    const { deadlineOn } = computeDisputeClock(action.receivedOn, getToday(context));
    await sendNotification(context, userId, {
      template: 'disputes:notifications.filed',
      params: { receivedOn: action.receivedOn, deadlineOn },
      subject: { kind: 'dispute', id: dispute.id },
    });
  });
}

export function resolveDispute(
  context: Context,
  action: DisputeVersion & Closure,
): Promise<string> {
  const { closedOn } = action;
  return changeOpenDispute(context, action, async (context, userId, { id, receivedOn }) => {
    if (receivedOn === null) throw new ApiError('dispute-not-filed');
    assertTimelineDay(context, { field: 'closedOn', day: closedOn, previousStepOn: receivedOn });
    await updateDispute(context, id, { status: 'resolved', closedOn, closedBy: 'staff' });
    await sendNotification(context, userId, {
      template: 'disputes:notifications.resolved',
      subject: { kind: 'dispute', id },
    });
  });
}

/** Also rejects a dispute that cannot be filed at all. */
export function rejectDispute(
  context: Context,
  action: DisputeVersion & Closure & { rejectReason: string },
): Promise<string> {
  const { closedOn, rejectReason } = action;
  return changeOpenDispute(
    context,
    action,
    async (context, userId, { id, receivedOn, raisedAt }) => {
      const previousStepOn = receivedOn ?? toDay(raisedAt);
      assertTimelineDay(context, { field: 'closedOn', day: closedOn, previousStepOn });
      if (rejectReason.trim() === '')
        throw new ApiError('invalid-request', {}, { rejectReason: 'required' });
      await updateDispute(context, id, {
        status: 'rejected',
        closedOn,
        closedBy: 'staff',
        rejectReason,
      });
      await sendNotification(context, userId, {
        template: 'disputes:notifications.rejected',
        params: { reason: rejectReason },
        subject: { kind: 'dispute', id },
      });
    },
  );
}
