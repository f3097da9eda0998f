// graphile-worker leaves a killed worker's jobs locked for four hours. Heartbeats shorten that.
// They use the database's own time, so that clock skew between hosts cannot matter.
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';

export const HEARTBEAT_INTERVAL_MS = 5000;

const staleBefore = sql`now() - interval '30 seconds'`;

export async function recordHeartbeat(db: Database, poolId: string): Promise<void> {
  await sql`
    insert into worker_heartbeats values (${poolId}, now())
    on conflict ("poolId") do update set "seenAt" = now()
  `.execute(db);
}

async function unlockDeadPools(db: Database): Promise<void> {
  await sql`delete from worker_heartbeats where "seenAt" < ${staleBefore}`.execute(db);
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${staleBefore} and locked_by not in (select "poolId" from worker_heartbeats)
    having count(*) > 0
  `.execute(db);
}

/**
 * A job that was interrupted in its last attempt, or replaced by key while it ran, has no attempt
 * left. It would stay in the queue for good, with the six-hour backoff of a last attempt if it failed.
 */
async function restoreLastAttempts(db: Database): Promise<void> {
  await sql`
    select graphile_worker.reschedule_jobs(
      array[id], run_at => least(run_at, now()), attempts => max_attempts - 1
    )
    from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
  `.execute(db);
}

/**
 * A pool that was taken for dead can still complete, and so delete, a job that another pool has
 * resumed. The second pool then never releases the job's queue. No public function unlocks one queue.
 */
async function unlockIdleQueues(db: Database): Promise<void> {
  await sql`
    update graphile_worker._private_job_queues queue set locked_at = null, locked_by = null
    where locked_at < ${staleBefore} and not exists (
      select from graphile_worker.jobs job
      where job.queue_name = queue.queue_name and job.locked_at is not null
    )
  `.execute(db);
}

/** Each step is complete in itself, so the next call makes up for one that was interrupted. */
export async function unlockAbandonedJobs(db: Database): Promise<void> {
  await unlockDeadPools(db);
  await restoreLastAttempts(db);
  await unlockIdleQueues(db);
}
