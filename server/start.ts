import { createApi } from './api.ts';
import type { Context } from './context.ts';
import { createDatabase, createPool } from './db/database.ts';
import { createKeyring } from './db/keyring.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createRateLimiter } from './db/rate-limiter.ts';
import { loadCatalogue } from './features/lenders/service.ts';
import { startListener } from './http/listen.ts';
import { JOBS } from './job-table.ts';
import { startWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import type { Ports } from './ports.ts';
import type { Settings } from './settings.ts';

/** Longer than the bureau's timeout, which bounds the slowest request. */
const DRAIN_TIMEOUT_MS = 25_000;

export interface RunningServer {
  context: Context;
  /** Undefined when ROLE is `worker`. */
  url: string | undefined;
  stop(): Promise<void>;
}

export async function start(settings: Settings, ports: Ports): Promise<RunningServer> {
  await using resources = new AsyncDisposableStack();
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  resources.defer(() => pool.end());

  const keyring = createKeyring(settings);
  const context: Context = {
    db: createDatabase(pool),
    settings,
    ports,
    keyring,
    rateLimiter: createRateLimiter(pool, keyring),
    logger: createLogger(settings.LOG_LEVEL, ports.logDestination),
  };
  await migrateDatabase(context.db, pool);
  await loadCatalogue(context);

  if (settings.ROLE !== 'api') {
    const worker = await startWorker(context, JOBS);
    resources.defer(() => worker.stop());
  }
  let url: string | undefined;
  if (settings.ROLE !== 'worker') {
    const listener = await startListener(createApi(context).fetch, {
      host: settings.HOST,
      port: settings.PORT,
      drainTimeoutMs: DRAIN_TIMEOUT_MS,
    });
    resources.defer(() => listener.stop());
    url = listener.url;
  }

  const runningResources = resources.move();
  return { context, url, stop: () => runningResources.disposeAsync() };
}
