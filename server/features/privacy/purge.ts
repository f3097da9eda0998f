import { getToday, runInTransaction, type Context } from '../../context.ts';
import { removeJobs } from '../../jobs/job.ts';
import { deleteUnusedFiles } from '../documents/service.ts';
import { deleteAccount } from '../sign-in/service.ts';

/** Finding a borrower's jobs and counters scans both tables, so a batch shares each scan. */
const BATCH_SIZE = 100;

/** Returns the ids that the key of one of these borrowers' jobs can name. */
async function listJobRecordIds({ db }: Context, userIds: string[]): Promise<string[]> {
  const recordIds = [...userIds];
  for (const table of ['applications', 'notifications'] as const) {
    const rows = await db.selectFrom(table).select('id').where('userId', 'in', userIds).execute();
    for (const { id } of rows) recordIds.push(String(id));
  }
  return recordIds;
}

/** Returns the purged accounts' rate-limit subjects, or null when no account is due. */
async function purgeNextBatch(context: Context): Promise<string[] | null> {
  const today = getToday(context);
  const users = await context.db
    .selectFrom('users')
    .select('id')
    .where('purgeOn', '<=', today)
    .orderBy('purgeOn')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
  const userIds = users.map(({ id }) => id);
  if (userIds.length === 0) return null;

  await removeJobs(context, await listJobRecordIds(context, userIds));
  const contacts: string[] = [];
  for (const userId of userIds) contacts.push(...(await deleteAccount(context, userId)));
  await context.db
    .updateTable('deletion_requests')
    .set({ purgedOn: today })
    .where('userId', 'in', userIds)
    .execute();
  return [...userIds, ...contacts];
}

export async function purgeDueAccounts(context: Context): Promise<void> {
  for (;;) {
    const rateLimitSubjects = await runInTransaction(context, purgeNextBatch);
    if (rateLimitSubjects === null) break;
    await context.rateLimiter.deleteCounters(rateLimitSubjects);
  }
  await deleteUnusedFiles(context);
}
