import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { applyForLoan } from '@app/dev/borrowers/steps/applications.ts';
import { generateMobile, signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { loadSmsSender, SMS_TIMEOUT_MS } from '@app/server/adapters/sms-sender-module.ts';
import { QUEUES_PER_LENDER } from '@app/server/features/applications/outbox.ts';
import { JOBS } from '@app/server/job-table.ts';
import { defineJobType, enqueueJob, implementJob } from '@app/server/jobs/job.ts';
import { startWorker } from '@app/server/jobs/worker.ts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createApplication, LENDER_ID } from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';
import { POLL_OPTIONS } from './proxied-environment.ts';

const environment = setUpEnvironment({ settings: { WORKER_CONCURRENCY: '1' } });
const sampleJob = defineJobType({ name: 'sample', payloadSchema: z.object({}), maxAttempts: 1 });

/** Unlike the stand-in's hanging mode, this holds a slot without a timeout and ends with the test. */
function startWorkerWithHangingLender(deliveryConcurrency, extraJobs = []) {
  const { context, lenders } = environment;
  const hangStart = Promise.withResolvers();
  const testEnd = Promise.withResolvers();
  const lenderGateway = {
    ...lenders.gateway,
    async deliverRequest(connection, requestId, request) {
      if (connection.endpointUrl === lenders.getLender(LENDER_ID).endpointUrl) {
        hangStart.resolve();
        await testEnd.promise;
      }
      return lenders.gateway.deliverRequest(connection, requestId, request);
    },
  };
  const settings = { ...context.settings, DELIVERY_CONCURRENCY: deliveryConcurrency };
  const ports = { ...context.ports, lenderGateway };
  const worker = startWorker({ ...context, settings, ports }, [...JOBS, ...extraJobs]);
  onTestFinished(() => {
    testEnd.resolve();
    return worker.stop();
  });
  return { hangStarted: hangStart.promise };
}

test('a hanging lender leaves a delivery slot for the others', async () => {
  const { lenders } = environment;
  const slotCount = QUEUES_PER_LENDER + 1;
  for (let count = 0; count < slotCount; count++) await createApplication(environment);
  const { id } = await applyForLoan(await createReadyBorrower(environment), { lenderId: 'kite' });

  startWorkerWithHangingLender(slotCount);

  await expect
    .poll(() => lenders.getLender('kite').findApplication(id), POLL_OPTIONS)
    .toBeDefined();
  expect(lenders.getLender(LENDER_ID).listApplications()).toEqual([]);
});

test('other jobs run while every delivery slot hangs', async () => {
  await createApplication(environment);
  const runJob = vi.fn();
  await startWorkerWithHangingLender(1, [implementJob(sampleJob, runJob)]).hangStarted;

  await enqueueJob(environment.context, sampleJob, {});

  await expect.poll(() => runJob, POLL_OPTIONS).toHaveBeenCalled();
});

test('attempts during an SMS outage do not use up the hourly limit of codes', async () => {
  const mobile = generateMobile();
  environment.inbox.smsMode = 'down';
  for (let attempt = 0; attempt < 6; attempt++) {
    await expect(signIn(environment, mobile)).rejects.toThrow('code-not-sent');
  }
  environment.inbox.smsMode = 'normal';
  await expect(signIn(environment, mobile)).resolves.toHaveProperty('accessToken');
});

test('an SMS module that never answers times out', async () => {
  const modulePath = join(environment.stateDirectory, 'hanging-sms.mjs');
  await writeFile(modulePath, 'export const send = () => new Promise(() => {});');
  const smsSender = await loadSmsSender({ SMS_SENDER_MODULE: modulePath });

  vi.useFakeTimers();
  const sending = smsSender.send({ mobile: '+917000000000', templateId: 'code', variables: {} });
  vi.advanceTimersByTime(SMS_TIMEOUT_MS).useRealTimers();
  await expect(sending).rejects.toMatchObject({ name: 'TimeoutError' });
});
