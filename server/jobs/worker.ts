import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run, type ParsedCronItem, type WorkerEvents } from 'graphile-worker';
import type { Context } from '../context.ts';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, unlockAbandonedJobs } from './heartbeat.ts';
import type { Job } from './job.ts';
import { createWorkerOptions } from './worker-options.ts';

const SWEEP_SCHEDULE = '*/5 * * * *';
const RESTART_DELAY_MS = 1000;

function scheduleSweeps(jobs: Job[]): ParsedCronItem[] {
  const sweeps = jobs.filter((job) => job.isSweep);
  return parseCronItems(
    sweeps.map(({ name }) => ({
      task: name,
      match: SWEEP_SCHEDULE,
      options: { jobKey: name, maxAttempts: 1 },
    })),
  );
}

function sleepUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  return sleep(durationMs, undefined, { signal }).catch(() => undefined);
}

/** Resolves when `stopSignal` aborts or the runner ends, as it does on a cut connection. */
async function runWorkerPool(
  context: Context,
  jobs: Job[],
  stopSignal: AbortSignal,
): Promise<void> {
  const runnerEnd = new AbortController();
  const signal = AbortSignal.any([stopSignal, runnerEnd.signal]);
  const events: WorkerEvents = new EventEmitter();
  let poolId = '';
  events.on('pool:create', ({ workerPool }) => (poolId = workerPool.id));
  events.on('worker:fatalError', () => runnerEnd.abort());

  await using runner = await run({
    ...createWorkerOptions(context, jobs),
    events,
    parsedCronItems: scheduleSweeps(jobs),
  });
  void Promise.allSettled([runner.promise]).then(() => runnerEnd.abort());
  while (!signal.aborted) {
    await recordHeartbeat(context.db, poolId)
      .then(() => unlockAbandonedJobs(context.db))
      .catch((error: unknown) => context.logger.warn({ err: error }, 'heartbeat failed'));
    await sleepUnlessAborted(HEARTBEAT_INTERVAL_MS, signal);
  }
}

/** Runs jobs until stopped. A pool that fails is replaced, and its locks expire with its heartbeat. */
export function startWorker(context: Context, jobs: Job[]): { stop(): Promise<void> } {
  const stopRequest = new AbortController();

  async function superviseWorkerPool(): Promise<void> {
    while (!stopRequest.signal.aborted) {
      await runWorkerPool(context, jobs, stopRequest.signal).catch((error: unknown) =>
        context.logger.error({ err: error }, 'worker pool failed'),
      );
      await sleepUnlessAborted(RESTART_DELAY_MS, stopRequest.signal);
    }
  }

  const supervision = superviseWorkerPool();
  return {
    stop() {
      stopRequest.abort();
      return supervision;
    },
  };
}
