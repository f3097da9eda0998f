import type { Context } from '@app/server/context.ts';
import { JOBS } from '@app/server/job-table.ts';
import { createQueuePgPool, createWorkerOptions } from '@app/server/jobs/worker-options.ts';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';

async function hasDueJob({ db }: Context): Promise<boolean> {
  const { rows } = await sql`
    select from graphile_worker.jobs
    where run_at <= now() and locked_at is null and attempts < max_attempts limit 1
  `.execute(db);
  return rows.length > 0;
}

/** Runs each waiting job once, delayed jobs and retries included, and the jobs that they queue. */
export async function drainJobs(context: Context): Promise<void> {
  await sql`select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs), run_at => now()
  )`.execute(context.db);
  const pgPool = createQueuePgPool(context);
  try {
    // runOnce can exit while a named queue is still locked by the job that has just finished.
    do {
      await runOnce({ ...createWorkerOptions(context, pgPool, JOBS), concurrency: 1 });
    } while (await hasDueJob(context));
  } finally {
    await pgPool.end();
  }
}

/** Runs all that is due by the clock, without waiting for the worker's schedule. */
export async function runDueWork(context: Context): Promise<void> {
  for (const sweep of JOBS.filter((job) => job.isSweep)) {
    await sweep.run(context, undefined, { isLastAttempt: true });
  }
  await drainJobs(context);
}
