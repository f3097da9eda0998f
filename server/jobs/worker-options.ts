import { Logger, type RunnerOptions, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context.ts';
import { createPool } from '../db/database.ts';
import type { Job, PoolName } from './job.ts';

const CONCURRENCY_SETTINGS = {
  general: 'WORKER_CONCURRENCY',
  deliveries: 'DELIVERY_CONCURRENCY',
} as const;

/** Unbatched, a failure to record a job's result is an unhandled rejection that ends the process. */
const BATCHED_RESULTS_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** The connection pool that graphile-worker would create has no timeouts. */
export function createQueuePgPool({ settings }: Context): pg.Pool {
  // Each worker pool holds one connection to listen for new jobs.
  const listenerCount = Object.keys(CONCURRENCY_SETTINGS).length;
  return createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE + listenerCount);
}

function createTask(context: Context, job: Job): Task {
  return async (payload, { job: { id, attempts, max_attempts: maxAttempts } }) => {
    const isLastAttempt = attempts >= maxAttempts;
    try {
      await job.run(context, payload, { isLastAttempt });
      context.metrics.jobRuns.inc({ job: job.name, outcome: 'success' });
    } catch (error) {
      context.metrics.jobRuns.inc({ job: job.name, outcome: isLastAttempt ? 'failure' : 'retry' });
      const details = { err: error, job: job.name, jobId: id, attempts };
      // Returning removes the job, which would otherwise stay in the queue for good.
      if (isLastAttempt) return context.logger.error(details, 'job failed permanently');
      context.logger.warn(details, 'job failed and will be retried');
      // graphile-worker stores the message in the queue, and the original may quote personal data.
      throw new Error(`Job failed; see the log entry with jobId ${id}`);
    }
  };
}

export function createWorkerOptions(
  context: Context,
  pgPool: pg.Pool,
  jobs: Job[],
  poolName: PoolName = 'general',
): RunnerOptions {
  return {
    pgPool,
    preset: BATCHED_RESULTS_PRESET,
    concurrency: context.settings[CONCURRENCY_SETTINGS[poolName]],
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    logger: new Logger(() => (level, message, meta) => {
      const isQueueError = level === 'error' && !meta?.failure;
      context.logger[isQueueError ? 'error' : 'debug'](message);
    }),
  };
}
