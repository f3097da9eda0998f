import { queryDatabase } from '@app/dev/database.ts';
import { defineJobType, enqueueJob, implementJob } from '@app/server/jobs/job.ts';
import { startWorker } from '@app/server/jobs/worker.ts';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { POLL_OPTIONS, restoreDatabase, setUpProxiedEnvironment } from './proxied-environment.ts';

const environment = setUpProxiedEnvironment();
const sampleJob = defineJobType({ name: 'sample', payloadSchema: z.object({}), maxAttempts: 1 });

function startSampleWorker(runJob) {
  const worker = startWorker(environment.context, [implementJob(sampleJob, runJob)]);
  onTestFinished(() => worker.stop());
}

function listJobs() {
  return queryDatabase(environment.databaseUrl, 'select locked_by from graphile_worker.jobs');
}

function listBlockedFetches() {
  return queryDatabase(
    environment.databaseUrl,
    `select from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock' and query like '%skip locked%'`,
  );
}

/** Stands in for 30 s passing. A pool that still sends heartbeats keeps its locks. */
function ageLocksAndHeartbeats() {
  return queryDatabase(
    environment.databaseUrl,
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute';
     update worker_heartbeats set "seenAt" = "seenAt" - interval '1 minute'`,
  );
}

test('a job whose completion could not be recorded runs again', async () => {
  const runJob = vi.fn().mockImplementationOnce(() => environment.databaseProxy.setMode('down'));
  await enqueueJob(environment.context, sampleJob, {});
  startSampleWorker(runJob);
  await expect
    .poll(() => environment.logLines.join(), POLL_OPTIONS)
    .toContain('Failed to complete');

  await restoreDatabase(environment);
  await ageLocksAndHeartbeats();
  await expect.poll(listJobs, POLL_OPTIONS).toEqual([]);
  expect(runJob).toHaveBeenCalledTimes(2);
});

test('a job that a live worker locked without learning of it is resumed', async () => {
  const runJob = vi.fn();
  await enqueueJob(environment.context, sampleJob, {});
  startSampleWorker(runJob);
  await expect.poll(listJobs, POLL_OPTIONS).toEqual([]);

  // The table lock holds the worker's next fetch back until its reply is sure to be discarded.
  const client = new pg.Client(environment.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(
    `begin; lock graphile_worker._private_jobs; select graphile_worker.add_job('sample')`,
  );
  await expect.poll(listBlockedFetches, POLL_OPTIONS).toHaveLength(1);
  environment.databaseProxy.setMode('hanging');
  await client.query('commit');
  await expect.poll(listJobs, POLL_OPTIONS).toEqual([{ locked_by: expect.any(String) }]);

  await restoreDatabase(environment);
  await ageLocksAndHeartbeats();
  await expect.poll(() => runJob, POLL_OPTIONS).toHaveBeenCalledTimes(2);
});
