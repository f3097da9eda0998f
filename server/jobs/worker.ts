import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  parseCronItems,
  run,
  type ParsedCronItem,
  type Runner,
  type WorkerEvents,
} from 'graphile-worker';
import pTimeout from 'p-timeout';
import type { Context } from '../context.ts';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, unlockAbandonedJobs } from './heartbeat.ts';
import type { Job } from './job.ts';
import { createQueuePgPool, createWorkerOptions } from './worker-options.ts';

const SWEEP_SCHEDULE = '*/5 * * * *';
const RESTART_DELAY_MS = 1000;

/** Longer than a delivery's timeout, which bounds the slowest call that a job makes. */
const DRAIN_TIMEOUT_MS = 35_000;

/** After any of these the pool may hold a lock on a job that none of its workers is running. */
const LOST_JOB_EVENTS = ['worker:getJob:error', 'worker:fatalError', 'pool:fatalError'] as const;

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

async function drainRunners(runners: Runner[]): Promise<void> {
  // `stop` rejects if the runner has stopped by itself.
  const drained = Promise.allSettled(runners.flatMap((runner) => [runner.stop(), runner.promise]));
  await pTimeout(drained, { milliseconds: DRAIN_TIMEOUT_MS });
}

/** Resolves when `stopSignal` aborts or a pool fails. Disposing of `resources` drains the pools. */
async function runWorkerPools(
  context: Context,
  jobs: Job[],
  resources: AsyncDisposableStack,
  stopSignal: AbortSignal,
): Promise<void> {
  const { db, logger } = context;
  const poolFailure = new AbortController();
  const signal = AbortSignal.any([stopSignal, poolFailure.signal]);
  const events: WorkerEvents = new EventEmitter();
  const poolIds: string[] = [];
  events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
  for (const event of LOST_JOB_EVENTS) events.on(event, () => poolFailure.abort());

  const pgPool = createQueuePgPool(context);
  resources.defer(() => pgPool.end());
  const runners: Runner[] = [];
  resources.defer(() => drainRunners(runners));
  for (const [poolName, poolJobs] of Map.groupBy(jobs, (job) => job.poolName)) {
    const runner = await run({
      ...createWorkerOptions(context, pgPool, poolJobs, poolName),
      events,
      parsedCronItems: scheduleSweeps(poolJobs),
    });
    runners.push(runner);
    void Promise.allSettled([runner.promise]).then(() => poolFailure.abort());
  }
  for (const poolId of poolIds) logger.info({ poolId }, 'worker pool started');

  while (!signal.aborted) {
    await Promise.all(poolIds.map((poolId) => recordHeartbeat(db, poolId)))
      .then(() => unlockAbandonedJobs(db))
      .catch((error: unknown) => logger.warn({ err: error }, 'heartbeat failed'));
    await sleepUnlessAborted(HEARTBEAT_INTERVAL_MS, signal);
  }
}

/** Runs jobs until stopped. If one pool fails, all are replaced; locks expire with heartbeats. */
export function startWorker(context: Context, jobs: Job[]): { stop(): Promise<void> } {
  const stopRequest = new AbortController();
  const logFailure = (error: unknown): void =>
    context.logger.warn({ err: error }, 'worker pool failed');

  async function superviseWorkerPools(): Promise<void> {
    let drains: Promise<unknown> = Promise.resolve();
    while (!stopRequest.signal.aborted) {
      const resources = new AsyncDisposableStack();
      await runWorkerPools(context, jobs, resources, stopRequest.signal).catch(logFailure);
      // The replacement does not wait for the jobs that the old pools are still running.
      const drain = resources.disposeAsync().catch(logFailure);
      drains = drains.then(() => drain);
      await sleepUnlessAborted(RESTART_DELAY_MS, stopRequest.signal);
    }
    await drains;
  }

  const supervision = superviseWorkerPools();
  return {
    stop() {
      stopRequest.abort();
      return supervision;
    },
  };
}
