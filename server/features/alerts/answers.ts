// An alert's answer, the "mine" mark and the dispute of one item always agree. Each exported
// function runs in the caller's transaction.
import type { Alert } from '@app/core/api/alerts.ts';
import type { DisputeInput } from '@app/core/api/disputes.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { isDisputeOpen } from '@app/core/credit/monitoring/dispute-clock.ts';
import {
  CAUSE_RULES,
  listCoveredCauses,
  OWNERSHIP_CAUSES,
  type AlertStatus,
} from '@app/core/credit/monitoring/findings.ts';
import type { Context } from '../../context.ts';
import {
  cancelDispute,
  getItemId,
  listOpenDisputes,
  raiseDispute,
  type OpenDispute,
} from '../disputes/service.ts';
import { lockBorrower } from '../profile/service.ts';
import { findLatestSnapshot } from '../report/service.ts';
import { getAlert } from './queries.ts';

async function findOpenDispute(
  context: Context,
  userId: string,
  itemId: string,
): Promise<OpenDispute | undefined> {
  const openDisputes = await listOpenDisputes(context, userId);
  return openDisputes.find((dispute) => dispute.itemId === itemId);
}

async function saveMark(
  context: Context,
  userId: string,
  itemId: string,
  isMine: boolean,
): Promise<void> {
  if (!isMine) {
    await context.db
      .deleteFrom('own_report_items')
      .where((eb) => eb.and({ userId, itemId }))
      .execute();
    return;
  }
  const openDispute = await findOpenDispute(context, userId, itemId);
  if (openDispute?.reason === 'not-mine') throw new ApiError('item-disputed-as-not-mine');
  await context.db
    .insertInto('own_report_items')
    .values({ userId, itemId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Marking also answers the item's new-account or new-enquiry alert, and unmarking reopens it. */
export async function markItem(
  context: Context,
  userId: string,
  itemId: string,
  isMine: boolean,
): Promise<void> {
  await lockBorrower(context, userId);
  const snapshot = await findLatestSnapshot(context, userId);
  const items = snapshot ? [...snapshot.report.accounts, ...snapshot.report.enquiries] : [];
  if (!items.some(({ id }) => id === itemId)) throw new ApiError('not-found');
  await saveMark(context, userId, itemId, isMine);
  await context.db
    .updateTable('alerts')
    .set({ status: isMine ? 'confirmed' : 'open', disputeId: null })
    .where((eb) => eb.and({ userId, itemId }))
    .where('cause', 'in', OWNERSHIP_CAUSES)
    .where('status', isMine ? '<>' : '=', 'confirmed')
    .execute();
}

/** Raises a dispute, which answers the item's alerts that it covers. Returns the dispute's id. */
export async function disputeItem(
  context: Context,
  userId: string,
  input: DisputeInput,
): Promise<string> {
  await lockBorrower(context, userId);
  const { id, itemId, reason } = await raiseDispute(context, userId, input);
  if (reason === 'not-mine') await saveMark(context, userId, itemId, false);
  await context.db
    .updateTable('alerts')
    .set({ status: 'disputed', disputeId: id })
    .where((eb) => eb.and({ userId, itemId, isCleared: false }))
    .where((eb) => eb('cause', '=', eb.fn.any(eb.val(listCoveredCauses(reason)))))
    // An earlier run of late payments that the borrower confirmed stays confirmed.
    .where((eb) => eb('occurrence', '=', '').or('status', '=', 'open'))
    .execute();
  return id;
}

/** Cancels an unfiled dispute and reopens the alerts that it answered. */
export async function cancelItemDispute(
  context: Context,
  userId: string,
  disputeId: string,
): Promise<void> {
  await lockBorrower(context, userId);
  await context.db
    .updateTable('alerts')
    .set({ status: 'open', disputeId: null })
    .where((eb) => eb.and({ userId, disputeId }))
    .execute();
  await cancelDispute(context, userId, disputeId);
}

function toDisputeInput({ cause, item }: Alert): DisputeInput {
  const lateMonths = item.kind === 'account' ? item.lateMonths : undefined;
  return { item, reason: CAUSE_RULES[cause].disputeReason, lateMonths };
}

export async function answerAlert(
  context: Context,
  userId: string,
  alertId: string,
  status: AlertStatus,
): Promise<Alert> {
  await lockBorrower(context, userId);
  const alert = await getAlert(context, userId, alertId);
  if (alert.status === status) return alert;

  if (alert.dispute && isDisputeOpen(alert.dispute)) {
    await cancelItemDispute(context, userId, alert.dispute.id);
  }
  if (OWNERSHIP_CAUSES.includes(alert.cause)) {
    await saveMark(context, userId, getItemId(context, alert.item), status === 'confirmed');
  }
  const disputeId =
    status === 'disputed' ? await disputeItem(context, userId, toDisputeInput(alert)) : null;
  await context.db
    .updateTable('alerts')
    .set({ status, disputeId })
    .where('id', '=', alertId)
    .execute();
  return getAlert(context, userId, alertId);
}
