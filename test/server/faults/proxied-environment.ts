import { startEnvironment, type Environment } from '@app/dev/environment.ts';
import { createScratchStorage } from '@app/dev/scratch.ts';
import { startDatabaseProxy, type DatabaseProxy } from '@app/dev/stand-ins/database-proxy.ts';
import { findFreePort } from '@app/dev/stand-ins/loopback.ts';
import { sql } from 'kysely';
import { afterEach, beforeAll, expect } from 'vitest';

export const POLL_OPTIONS = { timeout: 30_000 };

interface ProxiedEnvironment extends Environment {
  databaseProxy: DatabaseProxy;
  /** Bypasses the proxy. */
  databaseUrl: string;
  logLines: string[];
}

/** A server without a worker, whose database is behind a proxy. The result is filled in `beforeAll`. */
export function setUpProxiedEnvironment() {
  const environment = {} as ProxiedEnvironment;
  beforeAll(async () => {
    await using resources = new AsyncDisposableStack();
    const { databaseUrl, stateDirectory } = resources.use(await createScratchStorage());
    const databaseProxy = resources.use(await startDatabaseProxy(databaseUrl));
    const logLines: string[] = [];
    const startedEnvironment = await startEnvironment({
      databaseUrl: databaseProxy.databaseUrl,
      stateDirectory,
      apiPort: await findFreePort(),
      settings: { ROLE: 'api', DATABASE_POOL_SIZE: '3', WORKER_CONCURRENCY: '1' },
      logDestination: { write: (line) => logLines.push(line) },
    });
    resources.defer(() => startedEnvironment.stop());
    Object.assign(environment, startedEnvironment, { databaseProxy, databaseUrl, logLines });
    const runningResources = resources.move();
    return () => runningResources.disposeAsync();
  });
  afterEach(() => restoreDatabase(environment));
  return environment;
}

/** Resolves once the server's pool has noticed the connections that were cut. */
export async function restoreDatabase({ databaseProxy, context }: ProxiedEnvironment) {
  databaseProxy.setMode('normal');
  await expect.poll(() => sql`select`.execute(context.db), POLL_OPTIONS).toBeDefined();
}
