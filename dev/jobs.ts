import type { Context } from '@app/server/context.ts';
import { JOBS } from '@app/server/job-table.ts';
import { createWorkerOptions } from '@app/server/jobs/worker-options.ts';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';

/** Runs each waiting job once, delayed jobs and retries included, and the jobs that they queue. */
export async function drainJobs(context: Context): Promise<void> {
  await sql`select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs), run_at => now()
  )`.execute(context.db);
  await runOnce({ ...createWorkerOptions(context, JOBS), concurrency: 1 });
}

/** Runs all that is due by the clock, without waiting for the worker's schedule. */
export async function runDueWork(context: Context): Promise<void> {
  for (const sweep of JOBS.filter((job) => job.isSweep)) {
    await sweep.run(context, undefined, { isLastAttempt: true });
  }
  await drainJobs(context);
}
