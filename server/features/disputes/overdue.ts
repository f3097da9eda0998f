import { addDays } from '@app/core/calendar.ts';
import {
  COMPENSATION_PER_DAY,
  RESOLUTION_DAYS,
} from '@app/core/credit/monitoring/dispute-clock.ts';
import { getToday, runInTransaction, type Context } from '../../context.ts';
import { sendNotification } from '../notifications/service.ts';

const BATCH_SIZE = 100;

async function notifyBatch(context: Context): Promise<number> {
  const overdueIds = context.db
    .selectFrom('disputes')
    .select('id')
    .where('closedOn', 'is', null)
    .where((eb) => eb.not(eb.ref('isOverdueNotified')))
    .where('receivedOn', '<', addDays(getToday(context), -RESOLUTION_DAYS))
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  const disputes = await context.db
    .updateTable('disputes')
    .set({ isOverdueNotified: true })
    .where('id', 'in', overdueIds)
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of disputes) {
    await sendNotification(context, userId, {
      template: 'disputes:notifications.overdue',
      params: { dailyAmount: COMPENSATION_PER_DAY },
      subject: { kind: 'dispute', id },
    });
  }
  return disputes.length;
}

/** Tells each borrower once that the bureau has missed its deadline. */
export async function notifyOverdueDisputes(context: Context): Promise<void> {
  let notifiedCount: number;
  do {
    notifiedCount = await runInTransaction(context, notifyBatch);
  } while (notifiedCount >= BATCH_SIZE);
}
