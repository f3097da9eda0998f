import { addDays } from '@app/core/calendar.ts';
import { OMBUDSMAN_WINDOW_DAYS } from '@app/core/complaints.ts';
import { getToday, type Context } from '../../context.ts';

/** For when the borrower's reports are deleted. An open dispute keeps its clock and its proof. */
export async function deleteClosedDisputes({ db }: Context, userId: string): Promise<void> {
  await db
    .deleteFrom('disputes')
    .where('userId', '=', userId)
    .where('closedOn', 'is not', null)
    .execute();
  await db
    .updateTable('disputes')
    .set({ isReportDeleted: true })
    .where('userId', '=', userId)
    .execute();
}

/** Deletes each dispute that outlived its report, once it is too late for the ombudsman. */
export async function deleteExpiredDisputes(context: Context): Promise<void> {
  await context.db
    .deleteFrom('disputes')
    .where((eb) => eb.ref('isReportDeleted'))
    .where('closedOn', '<', addDays(getToday(context), -OMBUDSMAN_WINDOW_DAYS))
    .execute();
}
