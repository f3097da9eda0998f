import { recordHeartbeat, unlockAbandonedJobs } from '@app/server/jobs/heartbeat.ts';
import { defineJobType, enqueueJob, implementJob } from '@app/server/jobs/job.ts';
import { createQueuePgPool, createWorkerOptions } from '@app/server/jobs/worker-options.ts';
import { startWorker } from '@app/server/jobs/worker.ts';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();
const recordLabelJob = defineJobType({
  name: 'record-label',
  payloadSchema: z.object({ label: z.string() }),
  maxAttempts: 1,
});
const POLL_OPTIONS = { timeout: 30_000 };

beforeEach(async () => {
  await sql`delete from graphile_worker._private_jobs`.execute(environment.context.db);
});

function startRecordingWorker() {
  const labels = [];
  const job = implementJob(recordLabelJob, async (_context, { label }) => {
    labels.push(label);
  });
  const worker = startWorker(environment.context, [job]);
  onTestFinished(() => worker.stop());
  return labels;
}

async function countBlockedSessions(db) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}

async function listLockHolders() {
  const query = sql`select locked_by from graphile_worker.jobs order by id`;
  return (await query.execute(environment.context.db)).rows.map((job) => job.locked_by);
}

/** Leaves each job as a pool does that took it a minute ago. */
async function lockJobs(poolId) {
  await sql`update graphile_worker._private_jobs set locked_by = ${poolId}, locked_at = now() - interval '1 minute', attempts = 1`.execute(
    environment.context.db,
  );
}

async function enqueueLockedJob(poolId) {
  await enqueueJob(environment.context, recordLabelJob, { label: 'interrupted' });
  await lockJobs(poolId);
}

test('a worker with both pools runs jobs when DATABASE_POOL_SIZE is 1', async () => {
  const { context, logLines } = environment;
  const runJob = vi.fn();
  const jobs = [
    implementJob(recordLabelJob, runJob),
    implementJob({ ...recordLabelJob, name: 'deliver' }, vi.fn(), { poolName: 'deliveries' }),
  ];
  const worker = startWorker(
    { ...context, settings: { ...context.settings, DATABASE_POOL_SIZE: 1 } },
    jobs,
  );
  onTestFinished(() => worker.stop());
  await expect.poll(() => logLines.join(), POLL_OPTIONS).toContain('worker pool started');
  await enqueueJob(context, recordLabelJob, { label: '' });
  await expect.poll(() => runJob, POLL_OPTIONS).toHaveBeenCalledOnce();
});

test("a dead pool's job resumes, even from its last attempt", async () => {
  await enqueueLockedJob('dead-pool');
  const labels = startRecordingWorker();
  await expect.poll(() => labels, POLL_OPTIONS).toEqual(['interrupted']);
});

test('a job with no attempt left runs without waiting for its backoff', async () => {
  await enqueueJob(environment.context, recordLabelJob, { label: 'exhausted' });
  await sql`update graphile_worker._private_jobs set attempts = max_attempts, run_at = now() + interval '6 hours'`.execute(
    environment.context.db,
  );
  const labels = startRecordingWorker();
  await expect.poll(() => labels, POLL_OPTIONS).toEqual(['exhausted']);
});

test("a dead pool's job keeps its key, queue and remaining attempts", async () => {
  const { context } = environment;
  const options = { jobKey: 'key', queueName: 'queue' };
  await enqueueJob(context, { ...recordLabelJob, maxAttempts: 4 }, { label: '' }, options);
  await lockJobs('dead-pool');
  await unlockAbandonedJobs(context.db);
  const { rows } = await sql`
    select key, queue_name, max_attempts - attempts as remaining, locked_by from graphile_worker.jobs
  `.execute(context.db);
  expect(rows).toEqual([{ key: 'key', queue_name: 'queue', remaining: 3, locked_by: null }]);
});

test("two pools that find a dead pool's job at once requeue it once", async () => {
  const { db } = environment.context;
  await enqueueLockedJob('dead-pool');
  const blocker = await db.startTransaction().execute();
  await sql`select from graphile_worker._private_jobs for update`.execute(blocker);

  const unlocking = Promise.all([unlockAbandonedJobs(db), unlockAbandonedJobs(db)]);
  await expect.poll(() => countBlockedSessions(db), POLL_OPTIONS).toBe(2);
  await blocker.commit().execute();
  await unlocking;

  expect(await listLockHolders()).toEqual([null]);
});

test('a named queue moves on after a pool that was taken for dead completes its job', async () => {
  const { context } = environment;
  const runs = [];
  const job = implementJob(recordLabelJob, (_context, { label }) => {
    const { promise, resolve } = Promise.withResolvers();
    runs.push({ label, finish: resolve });
    return label === 'next' ? Promise.resolve() : promise;
  });
  const pgPool = createQueuePgPool(context);
  onTestFinished(() => pgPool.end());
  const runPool = () => runOnce({ ...createWorkerOptions(context, pgPool, [job]), concurrency: 1 });
  await enqueueJob(context, recordLabelJob, { label: 'slow' }, { queueName: 'queue' });
  const stalledPool = runPool();
  await expect.poll(() => runs, POLL_OPTIONS).toHaveLength(1);
  await sql`update graphile_worker._private_jobs set locked_at = now() - interval '1 minute'`.execute(
    context.db,
  );
  await unlockAbandonedJobs(context.db);
  const resumingPool = runPool();
  await expect.poll(() => runs, POLL_OPTIONS).toHaveLength(2);

  runs[0].finish();
  await stalledPool;
  runs[1].finish();
  await resumingPool;
  await enqueueJob(context, recordLabelJob, { label: 'next' }, { queueName: 'queue' });
  await runPool();

  expect(runs.map(({ label }) => label)).toEqual(['slow', 'slow', 'next']);
});

test('a job is added even if a worker takes the one with its key at that instant', async () => {
  const { context } = environment;
  const enqueueKeyedJob = () =>
    enqueueJob(context, recordLabelJob, { label: '' }, { jobKey: 'key' });
  await enqueueKeyedJob();
  const workerTransaction = await context.db.startTransaction().execute();
  await sql`update graphile_worker._private_jobs set locked_by = 'pool', locked_at = now()`.execute(
    workerTransaction,
  );

  const enqueueing = enqueueKeyedJob();
  await expect.poll(() => countBlockedSessions(context.db), POLL_OPTIONS).toBe(1);
  await workerTransaction.commit().execute();
  await enqueueing;

  expect(await listLockHolders()).toEqual(['pool', null]);
});

test('a live pool keeps its long-running job', async () => {
  const { db } = environment.context;
  await enqueueLockedJob('live-pool');
  await recordHeartbeat(db, 'live-pool');
  await unlockAbandonedJobs(db);
  expect(await listLockHolders()).toEqual(['live-pool']);
});

test('an interrupted job keeps its position ahead of the backlog', async () => {
  const { context } = environment;
  await enqueueLockedJob('dead-pool');
  await enqueueJob(context, recordLabelJob, { label: 'backlog' });
  await unlockAbandonedJobs(context.db);
  const { rows } =
    await sql`select payload from graphile_worker._private_jobs order by run_at`.execute(
      context.db,
    );
  expect(rows.map(({ payload }) => payload.label)).toEqual(['interrupted', 'backlog']);
});
