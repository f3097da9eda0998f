import { idSchema } from '@app/core/api/fields.ts';
import { addDays } from '@app/core/calendar.ts';
import { sql } from 'kysely';
import { z } from 'zod';
import { getToday, runInTransaction, type Context } from '../../context.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { selectHasConsent } from '../consents/service.ts';

/** The interval between two runs of a sweep. */
const QUEUE_WINDOW_MINUTES = 5;

export const refreshReportJob = defineJobType({
  name: 'refresh-report',
  payloadSchema: z.object({ userId: idSchema }),
  maxAttempts: 4,
});

async function countQueuedRefreshes({ db }: Context): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from graphile_worker.jobs
    where task_identifier = ${refreshReportJob.name} and attempts < max_attempts
  `.execute(db);
  return rows[0]?.count ?? 0;
}

/** Moves each claimed borrower's due day to tomorrow, when a refresh that failed is tried again. */
async function claimDueBorrowers(context: Context, maxCount: number): Promise<string[]> {
  const today = getToday(context);
  const userIdColumn = sql.ref<string>('users.id');
  const rows = await context.db
    .with('due', (db) =>
      db
        .selectFrom('bureau_customers')
        .innerJoin('users', 'users.id', 'bureau_customers.userId')
        .innerJoin('profiles', 'profiles.userId', 'users.id')
        .select('users.id')
        .where('refreshDueOn', '<=', today)
        .where('isIdentityVerified', 'is', true)
        .where('mobile', 'is not', null)
        .where('purgeOn', 'is', null)
        .where(selectHasConsent(context, userIdColumn, { purpose: 'bureau' }))
        .where(selectHasConsent(context, userIdColumn, { purpose: 'data-use' }))
        .orderBy('refreshDueOn')
        .limit(maxCount)
        .forUpdate('bureau_customers')
        .skipLocked(),
    )
    .updateTable('bureau_customers')
    .from('due')
    .set({ refreshDueOn: addDays(today, 1) })
    .whereRef('userId', '=', 'due.id')
    .returning('userId')
    .execute();
  return rows.map(({ userId }) => userId);
}

/**
 * Queues one window of refreshes, evenly spaced, longest overdue first. The queue never holds more
 * than a window, so a backlog after downtime still reaches the bureau at REFRESHES_PER_MINUTE.
 */
export function queueDueRefreshes(context: Context): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { REFRESHES_PER_MINUTE } = context.settings;
    const queuedCount = await countQueuedRefreshes(context);
    const freeCount = Math.max(REFRESHES_PER_MINUTE * QUEUE_WINDOW_MINUTES - queuedCount, 0);
    const userIds = await claimDueBorrowers(context, freeCount);
    const startMs = Date.now();
    for (const [index, userId] of userIds.entries()) {
      const runAt = new Date(startMs + ((queuedCount + index) * 60_000) / REFRESHES_PER_MINUTE);
      await enqueueJob(
        context,
        refreshReportJob,
        { userId },
        { runAt, jobKey: `${refreshReportJob.name}:${userId}` },
      );
    }
  });
}
