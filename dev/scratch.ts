import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createEmptyDatabase,
  DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from './database.ts';

/** An empty database and state directory for one test file or benchmark. */
export interface ScratchStorage extends AsyncDisposable {
  databaseUrl: string;
  stateDirectory: string;
}

export async function createScratchStorage(): Promise<ScratchStorage> {
  const databaseUrl = replaceDatabaseName(DATABASE_URL, `loan_test_${randomUUID().slice(0, 8)}`);
  await createEmptyDatabase(databaseUrl);
  const stateDirectory = await mkdtemp(join(tmpdir(), 'loan-test-'));
  return {
    databaseUrl,
    stateDirectory,
    async [Symbol.asyncDispose]() {
      await dropDatabase(databaseUrl);
      await rm(stateDirectory, { recursive: true });
    },
  };
}
