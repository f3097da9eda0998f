import { checkCorrection } from '@app/core/credit/monitoring/correction.ts';
import type { Context } from '../../context.ts';
import { sendNotification } from '../notifications/service.ts';
import type { SnapshotEvent } from '../report/service.ts';
import { decryptDetails } from './queries.ts';
import { updateDispute } from './store.ts';

/**
 * Tells the borrower what a new snapshot shows of each disputed item, whenever that changes. An
 * open dispute whose item is corrected is resolved: nobody else reports on a self-filed dispute.
 */
export async function checkDisputedItems(
  context: Context,
  { userId, profile, current }: SnapshotEvent,
): Promise<void> {
  const latestDisputes = await context.db
    .selectFrom('disputes')
    .distinctOn(['itemId', 'reason'])
    .select(['id', 'reason', 'status', 'closedOn', 'correction', 'detailsEncrypted'])
    .where('userId', '=', userId)
    .where('isReportDeleted', 'is', false)
    .orderBy('itemId')
    .orderBy('reason')
    .orderBy('closedOn', (order) => order.desc().nullsFirst())
    .execute();

  for (const dispute of latestDisputes) {
    const { id, reason } = dispute;
    const { item } = decryptDetails(context, dispute);
    const correction = checkCorrection({ reason, item }, current, profile);
    const isAwaited = dispute.status === 'resolved' || dispute.correction !== null;
    if (correction === dispute.correction || !(isAwaited || correction === 'corrected')) continue;

    await updateDispute(context, id, {
      correction,
      correctionCheckedOn: current.pulledOn,
      ...(dispute.closedOn === null && {
        status: 'resolved',
        closedOn: current.pulledOn,
        closedBy: 'report',
      }),
    });
    await sendNotification(context, userId, {
      template: `disputes:notifications.${correction}`,
      params: { pulledOn: current.pulledOn },
      subject: { kind: 'dispute', id },
    });
  }
}
