// graphile-worker leaves a killed worker's jobs locked for four hours. Heartbeats shorten that.
// They use the database's own time, so that clock skew between hosts cannot matter.
import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from '../db/database.ts';

export const HEARTBEAT_INTERVAL_MS = 5000;

const SERIALIZATION_FAILURE_CODE = '40001';

const staleBefore = sql`now() - interval '30 seconds'`;

interface AbandonedJob {
  id: number;
  name: string;
  queueName: string | null;
  poolId: string;
}

export async function recordHeartbeat(db: Database, poolId: string): Promise<void> {
  await sql`
    insert into worker_heartbeats values (${poolId}, now())
    on conflict ("poolId") do update set "seenAt" = now()
  `.execute(db);
}

async function listAbandonedJobs(db: Database): Promise<AbandonedJob[]> {
  const { rows } = await sql<AbandonedJob>`
    select id, task_identifier as name, queue_name as "queueName", locked_by as "poolId"
    from graphile_worker.jobs
    where locked_at < ${staleBefore} and locked_by not in (select "poolId" from worker_heartbeats)
  `.execute(db);
  return rows;
}

/**
 * A pool that was taken for dead can still complete its job, which deletes the job by id. Had another
 * pool resumed it under that id, its named queue would stay locked for four hours.
 */
async function requeueUnderNewId(db: Database, job: AbandonedJob): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(${[job.poolId]})`.execute(db);
  await sql`
    select graphile_worker.add_job(
      ${job.name},
      payload => payload,
      queue_name => ${job.queueName},
      run_at => run_at,
      max_attempts => greatest(max_attempts - attempts, 1),
      job_key => key,
      priority => priority
    )
    from graphile_worker.complete_jobs(${[job.id]})
  `.execute(db);
}

/** Repeatable read keeps force_unlock_workers from unlocking a job that was taken after the listing. */
async function requeueAbandonedJobs(db: Database): Promise<void> {
  try {
    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (transaction) => {
        for (const job of await listAbandonedJobs(transaction)) {
          await requeueUnderNewId(transaction, job);
        }
      });
  } catch (error) {
    // A conflict usually means that another pool requeued the jobs first.
    const isConflict =
      error instanceof pg.DatabaseError && error.code === SERIALIZATION_FAILURE_CODE;
    if (!isConflict) throw error;
  }
}

/**
 * A job that was replaced by key while it ran has no attempt left. If it then failed, it would stay
 * in the queue for good, with the six-hour backoff of a last attempt.
 */
async function restoreLastAttempts(db: Database): Promise<void> {
  await sql`
    select graphile_worker.reschedule_jobs(
      array[id], run_at => least(run_at, now()), attempts => max_attempts - 1
    )
    from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
  `.execute(db);
}

/** Each step is complete in itself, so the next call makes up for one that was interrupted. */
export async function unlockAbandonedJobs(db: Database): Promise<void> {
  await sql`delete from worker_heartbeats where "seenAt" < ${staleBefore}`.execute(db);
  await requeueAbandonedJobs(db);
  await restoreLastAttempts(db);
}
