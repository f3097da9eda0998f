import { runInTransaction, type Context } from '../../context.ts';
import { deleteMonitoringData } from '../alerts/service.ts';
import { claimExpiredRetention } from '../consents/service.ts';
import { deleteReportNotifications, sendNotification } from '../notifications/service.ts';
import { deleteOfferSearch } from '../offers/service.ts';
import { deletePlan } from '../plan/service.ts';
import { deleteBureauData, findLatestSnapshot } from '../report/service.ts';

/** Returns false when no borrower's retention has ended. */
async function deleteNextBorrowerReports(context: Context): Promise<boolean> {
  const userId = await claimExpiredRetention(context);
  if (userId === null) return false;

  const hadReport = (await findLatestSnapshot(context, userId)) !== null;
  await deleteBureauData(context, userId);
  await deleteMonitoringData(context, userId);
  await deletePlan(context, userId);
  await deleteReportNotifications(context, userId);
  // A search holds the EMIs of the report that it was based on.
  await deleteOfferSearch(context, userId);
  if (hadReport) {
    await sendNotification(context, userId, {
      template: 'privacy:notifications.reportsDeleted',
      subject: { kind: 'privacy' },
    });
  }
  return true;
}

/** Deletes the reports, and all that was derived from them, of borrowers whose retention has ended. */
export async function deleteExpiredReports(context: Context): Promise<void> {
  let wasDeleted: boolean;
  do {
    wasDeleted = await runInTransaction(context, deleteNextBorrowerReports);
  } while (wasDeleted);
}
