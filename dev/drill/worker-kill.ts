import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '@app/server/db/database.ts';
import { sql } from 'kysely';
import { waitUntil } from '../wait-until.ts';
import type { ClusterNode } from './cluster.ts';

const JOB_WAIT_TIMEOUT_MS = 60_000;

/** Lets PostgreSQL finish the statements that a worker sent just before it was suspended. */
const STATEMENT_GRACE_MS = 100;

/** A job is resumed under a new id, with the same name and `run_at`. */
export interface HeldJob {
  name: string;
  runAt: string;
  poolId: string;
}

async function listHeldJobs(db: Database, worker: ClusterNode): Promise<HeldJob[]> {
  const poolIds = (await worker.readLog()).match(/(?<="poolId":")[^"]+/g) ?? [];
  const { rows } = await sql<HeldJob>`
    select task_identifier as name, run_at::text as "runAt", locked_by as "poolId"
    from graphile_worker.jobs where locked_by = any(${poolIds})
  `.execute(db);
  return rows;
}

/** Suspends the worker first, so that it cannot finish its jobs between the look and the kill. */
async function killIfHoldingJobs(db: Database, worker: ClusterNode): Promise<HeldJob[]> {
  if ((await listHeldJobs(db, worker)).length === 0) return [];
  worker.sendSignal('SIGSTOP');
  await sleep(STATEMENT_GRACE_MS);
  const heldJobs = await listHeldJobs(db, worker);
  if (heldJobs.length > 0) await worker.killProcess();
  else worker.sendSignal('SIGCONT');
  return heldJobs;
}

/** Kills the first of `workers` found holding jobs. Returns null if none takes a job in time. */
export async function killBusyWorker(
  db: Database,
  workers: ClusterNode[],
): Promise<{ worker: ClusterNode; heldJobs: HeldJob[] } | null> {
  const timeout = AbortSignal.timeout(JOB_WAIT_TIMEOUT_MS);
  while (!timeout.aborted) {
    for (const worker of workers) {
      const heldJobs = await killIfHoldingJobs(db, worker);
      if (heldJobs.length > 0) return { worker, heldJobs };
    }
    await sleep(50);
  }
  return null;
}

/** Returns the time until another pool takes or finishes the job, or Infinity at the deadline. */
export async function measureResumption(
  db: Database,
  { name, runAt, poolId }: HeldJob,
  signal: AbortSignal,
): Promise<number> {
  const killedAtMs = performance.now();
  const hasResumed = await waitUntil(
    async () => {
      // A resumed attempt that has already failed has moved `run_at`.
      const { rows } = await sql`
        select from graphile_worker.jobs
        where task_identifier = ${name} and run_at = ${runAt}
          and (locked_by = ${poolId} or locked_by is null)
      `.execute(db);
      return rows.length === 0;
    },
    { intervalMs: 250, signal },
  );
  return hasResumed ? performance.now() - killedAtMs : Infinity;
}
