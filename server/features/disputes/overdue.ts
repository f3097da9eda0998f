import { addDays } from '@app/core/calendar.ts';
import {
  COMPENSATION_PER_DAY,
  RESOLUTION_DAYS,
} from '@app/core/credit/monitoring/dispute-clock.ts';
import { getToday, type Context } from '../../context.ts';
import { runInBatches } from '../../jobs/batches.ts';
import { sendNotification } from '../notifications/service.ts';

async function notifyBatch(context: Context, batchSize: number): Promise<number> {
  const overdueIds = context.db
    .selectFrom('disputes')
    .select('id')
    .where('closedOn', 'is', null)
    .where((eb) => eb.not(eb.ref('isOverdueNotified')))
    .where('receivedOn', '<', addDays(getToday(context), -RESOLUTION_DAYS))
    .limit(batchSize)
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
export function notifyOverdueDisputes(context: Context): Promise<void> {
  return runInBatches(context, notifyBatch);
}
