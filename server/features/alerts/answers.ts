// An alert's answer, the "mine" mark and the dispute of one item always agree. Each exported
// function runs in the caller's transaction.
import type { Alert } from '@app/core/api/alerts.ts';
import type { DisputeInput } from '@app/core/api/disputes.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { isDisputeOpen } from '@app/core/credit/monitoring/dispute-clock.ts';
import {
  CAUSE_RULES,
  isCoveredByDispute,
  OWNERSHIP_CAUSES,
  type AlertStatus,
} from '@app/core/credit/monitoring/findings.ts';
import { getLateMonths } from '@app/core/credit/monitoring/items.ts';
import type { Context } from '../../context.ts';
import {
  cancelDispute,
  getDispute,
  getItemId,
  listOpenDisputes,
  raiseDispute,
} from '../disputes/service.ts';
import { lockBorrower } from '../profile/service.ts';
import { findLatestSnapshot } from '../report/service.ts';
import { decryptItem, getAlert, ITEM_BASE64 } from './queries.ts';

async function saveAnswer(
  { db }: Context,
  alertId: string,
  status: AlertStatus,
  disputeId: string | null,
): Promise<void> {
  await db.updateTable('alerts').set({ status, disputeId }).where('id', '=', alertId).execute();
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
  const openDisputes = await listOpenDisputes(context, userId);
  if (openDisputes.some((dispute) => dispute.itemId === itemId && dispute.reason === 'not-mine')) {
    throw new ApiError('item-disputed-as-not-mine');
  }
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
  const dispute = await raiseDispute(context, userId, input);
  if (dispute.reason === 'not-mine') await saveMark(context, userId, dispute.itemId, false);
  const itemAlerts = await context.db
    .selectFrom('alerts')
    .select(['id', 'cause', ITEM_BASE64])
    .where((eb) => eb.and({ userId, itemId: dispute.itemId, isCleared: false }))
    .execute();
  for (const alert of itemAlerts) {
    if (isCoveredByDispute({ cause: alert.cause, item: decryptItem(context, alert) }, dispute)) {
      await saveAnswer(context, alert.id, 'disputed', dispute.id);
    }
  }
  return dispute.id;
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

/** A denial covers every other reason, so it replaces the item's dispute if nothing is lost. */
async function cancelDisputeForDenial(
  context: Context,
  userId: string,
  itemId: string,
): Promise<void> {
  const openDisputes = await listOpenDisputes(context, userId);
  const disputeId = openDisputes.find((dispute) => dispute.itemId === itemId)?.id;
  if (disputeId === undefined) return;
  const { status, note, proofs } = await getDispute(context, userId, disputeId);
  if (status !== 'raised' || note !== null || proofs.length > 0) {
    throw new ApiError('denial-blocked-by-dispute');
  }
  await cancelItemDispute(context, userId, disputeId);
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

  const { cause, item, dispute } = alert;
  if (dispute && isDisputeOpen(dispute)) await cancelItemDispute(context, userId, dispute.id);
  if (OWNERSHIP_CAUSES.includes(cause)) {
    const itemId = getItemId(context, item);
    await saveMark(context, userId, itemId, status === 'confirmed');
    if (status === 'disputed') await cancelDisputeForDenial(context, userId, itemId);
  }
  const input = { item, reason: CAUSE_RULES[cause].disputeReason, lateMonths: getLateMonths(item) };
  const disputeId = status === 'disputed' ? await disputeItem(context, userId, input) : null;
  await saveAnswer(context, alertId, status, disputeId);
  return getAlert(context, userId, alertId);
}
