import { recordHeartbeat, unlockAbandonedJobs } from '@app/server/jobs/heartbeat.ts';
import { defineJobType, enqueueJob, implementJob } from '@app/server/jobs/job.ts';
import { startWorker } from '@app/server/jobs/worker.ts';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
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

/** Leaves the queue as a pool does that took the job a minute ago. */
async function enqueueLockedJob(poolId) {
  await enqueueJob(environment.context, recordLabelJob, { label: 'interrupted' });
  await sql`update graphile_worker._private_jobs set locked_by = ${poolId}, locked_at = now() - interval '1 minute', attempts = 1`.execute(
    environment.context.db,
  );
}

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

test('a named queue is unlocked when the job that held it is gone', async () => {
  const { context } = environment;
  await enqueueJob(context, recordLabelJob, { label: 'blocked' }, { queueName: 'orphaned' });
  await sql`update graphile_worker._private_job_queues set locked_by = 'live-pool', locked_at = now() - interval '1 minute'`.execute(
    context.db,
  );
  await recordHeartbeat(context.db, 'live-pool');
  const labels = startRecordingWorker();
  await expect.poll(() => labels, POLL_OPTIONS).toEqual(['blocked']);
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

  const { rows } = await sql`select locked_by from graphile_worker.jobs order by id`.execute(
    context.db,
  );
  expect(rows).toEqual([{ locked_by: 'pool' }, { locked_by: null }]);
});

test('a live pool keeps its long-running job', async () => {
  const { db } = environment.context;
  await enqueueLockedJob('live-pool');
  await recordHeartbeat(db, 'live-pool');
  await unlockAbandonedJobs(db);
  expect((await sql`select locked_by from graphile_worker.jobs`.execute(db)).rows).toEqual([
    { locked_by: 'live-pool' },
  ]);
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
