import { Logger, type RunnerOptions, type Task } from 'graphile-worker';
import type { Context } from '../context.ts';
import type { Job, PoolName } from './job.ts';

const CONCURRENCY_SETTINGS = {
  general: 'WORKER_CONCURRENCY',
  deliveries: 'DELIVERY_CONCURRENCY',
} as const;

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
  jobs: Job[],
  poolName: PoolName = 'general',
): RunnerOptions {
  return {
    connectionString: context.settings.DATABASE_URL,
    concurrency: context.settings[CONCURRENCY_SETTINGS[poolName]],
    maxPoolSize: context.settings.DATABASE_POOL_SIZE,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    logger: new Logger(() => (level, message, meta) => {
      const isQueueError = level === 'error' && !meta?.failure;
      context.logger[isQueueError ? 'error' : 'debug'](message);
    }),
  };
}
