import { randomUUID } from 'node:crypto';
import type { DisputeDetails, DisputeInput } from '@app/core/api/disputes.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { listDisputeReasons } from '@app/core/credit/monitoring/dispute-reasons.ts';
import { findReportItem, type ItemReference } from '@app/core/credit/monitoring/find-item.ts';
import type { ReportItem } from '@app/core/credit/monitoring/items.ts';
import { getNow, type Context } from '../../context.ts';
import { findLatestSnapshotWithIdentity } from '../report/service.ts';
import type { OpenDispute } from './queries.ts';
import { deleteDisputes, deleteProofs, lockOpenDispute } from './store.ts';

/** An identity item has no id of its own, and its value must not be stored in the clear. */
export function getItemId({ keyring }: Context, item: ItemReference): string {
  return 'id' in item ? item.id : keyring.hash(`report-${item.kind}`, item.value);
}

function narrowToDisputedMonths(
  item: ReportItem,
  { reason, lateMonths }: DisputeInput,
): ReportItem {
  if (item.kind !== 'account' || reason !== 'paid-on-time' || !lateMonths) return item;
  return { ...item, lateMonths: item.lateMonths.filter((month) => lateMonths.includes(month)) };
}

/** The caller's transaction holds the borrower's lock. */
export async function raiseDispute(
  context: Context,
  userId: string,
  input: DisputeInput,
): Promise<OpenDispute> {
  const snapshot = await findLatestSnapshotWithIdentity(context, userId);
  const reportedItem = snapshot && findReportItem(snapshot, input.item);
  if (!reportedItem) throw new ApiError('item-not-on-report');
  const item = narrowToDisputedMonths(reportedItem, input);
  if (!listDisputeReasons(item).includes(input.reason)) {
    throw new ApiError('invalid-request', {}, { reason: 'dispute-reason-required' });
  }

  const id = randomUUID();
  const details: DisputeDetails = {
    item,
    note: input.note ?? null,
    controlNumber: snapshot.report.controlNumber,
    reportPulledOn: snapshot.pulledOn,
  };
  const dispute = await context.db
    .insertInto('disputes')
    .values({
      id,
      userId,
      itemId: getItemId(context, item),
      reason: input.reason,
      detailsEncrypted: context.keyring.encrypt(
        'disputes.detailsEncrypted',
        id,
        JSON.stringify(details),
      ),
      raisedAt: getNow(context),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'itemId', 'reason'])
    .executeTakeFirstOrThrow(() => new ApiError('dispute-already-open'));
  return { ...dispute, item };
}

/** Call it in a transaction. A dispute that never reached the bureau leaves no record. */
export async function cancelDispute(
  context: Context,
  userId: string,
  disputeId: string,
): Promise<void> {
  const { status } = await lockOpenDispute(context, userId, disputeId);
  if (status !== 'raised') throw new ApiError('dispute-already-filed');
  await deleteProofs(context, { disputeId });
  await deleteDisputes(context, (eb) => eb('id', '=', disputeId));
}
