import { randomBytes } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { registerCrashCleanup } from './crash-cleanup.ts';
import {
  createEmptyDatabase,
  DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from './database.ts';

const CLEANUP_SCRIPT = join(import.meta.dirname, 'scratch-cleanup.ts');

interface ScratchLocation {
  databaseUrl: string;
  stateDirectory: string;
}

/** An empty database and state directory for one test file, benchmark or drill. */
export interface ScratchStorage extends ScratchLocation, AsyncDisposable {}

function getScratchLocation(scratchId: string): ScratchLocation {
  return {
    databaseUrl: replaceDatabaseName(DATABASE_URL, `loan_test_${scratchId}`),
    stateDirectory: join(tmpdir(), `loan-test-${scratchId}`),
  };
}

export async function deleteScratchStorage(scratchId: string): Promise<void> {
  const { databaseUrl, stateDirectory } = getScratchLocation(scratchId);
  await dropDatabase(databaseUrl);
  await rm(stateDirectory, { recursive: true });
}

/** The storage is deleted on disposal, or else when this process ends. */
export async function createScratchStorage(): Promise<ScratchStorage> {
  const scratchId = randomBytes(6).toString('hex');
  const location = getScratchLocation(scratchId);
  await createEmptyDatabase(location.databaseUrl);
  const crashCleanup = registerCrashCleanup([process.execPath, CLEANUP_SCRIPT, scratchId]);
  await mkdir(location.stateDirectory, { mode: 0o700 });
  return {
    ...location,
    async [Symbol.asyncDispose]() {
      await deleteScratchStorage(scratchId);
      crashCleanup[Symbol.dispose]();
    },
  };
}
