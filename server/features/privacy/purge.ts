import { getToday, runInTransaction, type Context } from '../../context.ts';
import { removeJobs } from '../../jobs/job.ts';
import { deleteUnusedFiles } from '../documents/service.ts';
import { deleteAccount } from '../sign-in/service.ts';

/** Returns the ids that the key of one of this borrower's jobs can name. */
async function listJobRecordIds({ db }: Context, userId: string): Promise<string[]> {
  const recordIds = [userId];
  for (const table of ['applications', 'notifications'] as const) {
    const rows = await db.selectFrom(table).select('id').where('userId', '=', userId).execute();
    for (const { id } of rows) recordIds.push(String(id));
  }
  return recordIds;
}

/** Returns the purged account's rate-limit subjects, or null when no account is due. */
async function purgeNextAccount(context: Context): Promise<string[] | null> {
  const today = getToday(context);
  const user = await context.db
    .selectFrom('users')
    .select('id')
    .where('purgeOn', '<=', today)
    .orderBy('purgeOn')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!user) return null;

  await removeJobs(context, await listJobRecordIds(context, user.id));
  const contacts = await deleteAccount(context, user.id);
  await context.db
    .updateTable('deletion_requests')
    .set({ purgedOn: today })
    .where('userId', '=', user.id)
    .execute();
  return [user.id, ...contacts];
}

export async function purgeDueAccounts(context: Context): Promise<void> {
  for (;;) {
    const rateLimitSubjects = await runInTransaction(context, purgeNextAccount);
    if (rateLimitSubjects === null) break;
    await context.rateLimiter.deleteCounters(rateLimitSubjects);
  }
  await deleteUnusedFiles(context);
}
