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

export async function unlockAbandonedJobs(db: Database): Promise<void> {
  await sql`delete from worker_heartbeats where "seenAt" < ${staleBefore}`.execute(db);
  const { rows: deadPools } = await sql<{ poolId: string }>`
    select distinct locked_by as "poolId" from graphile_worker.jobs
    where locked_at < ${staleBefore} and locked_by not in (select "poolId" from worker_heartbeats)
  `.execute(db);
  if (deadPools.length === 0) return;

  await sql`select graphile_worker.force_unlock_workers(${deadPools.map(({ poolId }) => poolId)})`.execute(
    db,
  );
  // A job that was interrupted in its last attempt has no attempt left, and would never run again.
  await sql`
    select graphile_worker.reschedule_jobs(array[id], attempts => max_attempts - 1)
    from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
  `.execute(db);
}
