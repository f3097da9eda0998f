import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import getPort from 'get-port';
import {
  createDatabaseIfMissing,
  DATABASE_URL,
  queryDatabase,
  replaceDatabaseName,
} from './database.ts';
import { REPOSITORY_DIRECTORY } from './paths.ts';
import { openStateFile } from './state-file.ts';

const LOCAL_DIRECTORY = join(REPOSITORY_DIRECTORY, '.local');

/** Its message is one sentence with the fix, printed without a stack trace. */
export class PreflightError extends Error {}

export async function requireFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1024 || port > 65_535) {
    throw new PreflightError(`Set ${variableName} to a port number from 1024 to 65535.`);
  }
  if ((await getPort({ port })) !== port) {
    throw new PreflightError(
      `Port ${port} is in use: stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
  return port;
}

/** The default name is unique to this checkout, because the keys to its contents are too. */
function resolveDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const generateName = (): string => `loan_aggregator_${randomBytes(3).toString('hex')}`;
  return replaceDatabaseName(
    DATABASE_URL,
    openStateFile(LOCAL_DIRECTORY, 'database-name', generateName).state,
  );
}

/** Creates the database if needed, and finds the directory with its keys and stand-in state. */
export async function prepareDatabase(): Promise<{ databaseUrl: string; stateDirectory: string }> {
  const databaseUrl = resolveDatabaseUrl();
  if (!/^postgres(ql)?:$/.test(URL.parse(databaseUrl)?.protocol ?? '')) {
    throw new PreflightError(
      'Set DATABASE_URL in the form postgres://user:password@host:5432/name.',
    );
  }
  const { host, pathname } = new URL(databaseUrl);
  await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new PreflightError(
      `Cannot use PostgreSQL at ${host} (${error.message || error.code}): start it, or set DATABASE_URL to a server where you can create databases.`,
    );
  });

  // The oid changes when a database is dropped and created again, which discards the old state.
  const [database] = await queryDatabase<{ oid: number; isMigrated: boolean }>(
    databaseUrl,
    `select oid, to_regclass('consent_events') is not null as "isMigrated"
     from pg_database where datname = current_database()`,
  );
  const stateDirectory = join(LOCAL_DIRECTORY, `${pathname.slice(1)}-${database?.oid}`);
  if (database?.isMigrated && !existsSync(stateDirectory)) {
    throw new PreflightError(
      `The database ${pathname.slice(1)} is encrypted with keys that this checkout lacks: drop it, or name a new one in DATABASE_URL.`,
    );
  }
  return { databaseUrl, stateDirectory };
}
