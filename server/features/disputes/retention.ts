import { addDays } from '@app/core/calendar.ts';
import { OMBUDSMAN_WINDOW_DAYS } from '@app/core/complaints.ts';
import { getToday, type Context } from '../../context.ts';
import { runInBatches } from '../../jobs/batches.ts';
import { deleteDisputes } from './store.ts';

/** For when the borrower's reports are deleted. An open dispute keeps its clock and its proof. */
export async function deleteClosedDisputes(context: Context, userId: string): Promise<void> {
  await deleteDisputes(context, (eb) => eb('userId', '=', userId).and('closedOn', 'is not', null));
  await context.db
    .updateTable('disputes')
    .set({ isReportDeleted: true })
    .where('userId', '=', userId)
    .execute();
}

/** Deletes each dispute that outlived its report, once it is too late for the ombudsman. */
export function deleteExpiredDisputes(context: Context): Promise<void> {
  const cutoffDay = addDays(getToday(context), -OMBUDSMAN_WINDOW_DAYS);
  return runInBatches(context, (context, batchSize) => {
    const expiredIds = context.db
      .selectFrom('disputes')
      .select('id')
      .where((eb) => eb('closedOn', '<', cutoffDay).and(eb.ref('isReportDeleted')))
      .limit(batchSize);
    return deleteDisputes(context, (eb) => eb('id', 'in', expiredIds));
  });
}
