import { checkCorrection, isInconclusiveAbsence } from '@app/core/credit/monitoring/correction.ts';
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
  { userId, profile, current, previous }: SnapshotEvent,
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
    if (previous && isInconclusiveAbsence({ reason, item }, current.report, previous.report))
      continue;
    const correction = checkCorrection({ reason, item }, current, profile);
    if (correction === dispute.correction) continue;
    const isCorrectionExpected = dispute.status === 'resolved' || dispute.correction !== null;
    if (correction !== 'corrected' && !isCorrectionExpected) continue;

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
