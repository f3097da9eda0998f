import {
  startEnvironment,
  type Environment,
  type EnvironmentOptions,
} from '@app/dev/environment.ts';
import { createScratchStorage } from '@app/dev/scratch.ts';
import { findFreePort } from '@app/dev/stand-ins/loopback.ts';
import { afterAll, beforeAll } from 'vitest';

/** Mid-month and mid-morning in India, so that no test depends on the day it runs. */
export const TEST_START_TIME = new Date('2027-01-12T10:00:00+05:30');

export interface TestEnvironment extends Environment {
  /** Each line that the server logged. */
  logLines: string[];
}

type TestOptions = Pick<EnvironmentOptions, 'settings' | 'lenderStepDelayMs' | 'fileStore'>;

/** No worker runs unless `settings.ROLE` is `both`: a test calls `drainJobs` or `runDueWork`. */
export async function startTestEnvironment(options: TestOptions = {}): Promise<TestEnvironment> {
  const storage = await createScratchStorage();
  const logLines: string[] = [];
  const environment = await startEnvironment({
    ...options,
    ...storage,
    apiPort: await findFreePort(),
    settings: {
      ROLE: 'api',
      DATABASE_POOL_SIZE: '5',
      WORKER_CONCURRENCY: '3',
      DELIVERY_CONCURRENCY: '3',
      ...options.settings,
    },
    logDestination: {
      write(line) {
        logLines.push(line);
        if (line.includes('"request failed"')) console.error(line);
      },
    },
  });
  environment.clock.setTime(TEST_START_TIME);
  return {
    ...environment,
    logLines,
    async stop() {
      await environment.stop();
      await storage[Symbol.asyncDispose]();
    },
  };
}

/** Gives a test file its own database, server and stand-ins. The result is filled in `beforeAll`. */
export function setUpEnvironment(options?: TestOptions): TestEnvironment {
  const environment = {} as TestEnvironment;
  beforeAll(async () => {
    Object.assign(environment, await startTestEnvironment(options));
  });
  afterAll(() => environment.stop());
  return environment;
}
