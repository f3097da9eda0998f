import { readFileSync } from 'node:fs';
import pRetry from 'p-retry';
import { createApi } from './api.ts';
import type { Context } from './context.ts';
import { createDatabase, createPool } from './db/database.ts';
import { isUnavailableError } from './db/errors.ts';
import { createKeyring } from './db/keyring.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createRateLimiter } from './db/rate-limiter.ts';
import { loadCatalogue } from './features/lenders/service.ts';
import { createMetricsApp } from './http/health.ts';
import { startListener, type ListenOptions } from './http/listen.ts';
import { JOBS } from './job-table.ts';
import { startWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { createMetrics } from './metrics.ts';
import type { Ports } from './ports.ts';
import type { Settings } from './settings.ts';

/** Longer than the bureau's timeout, which bounds the slowest request. */
const DRAIN_TIMEOUT_MS = 25_000;
const DATABASE_WAIT_MS = 30_000;

export interface RunningServer {
  context: Context;
  /** Undefined when ROLE is `worker`. */
  url: string | undefined;
  metricsUrl: string;
  stop(): Promise<void>;
}

function readTlsFiles({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings): ListenOptions['tls'] {
  if (TLS_CERT_FILE === undefined || TLS_KEY_FILE === undefined) return undefined;
  return { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
}

/** Waits for a database that is starting or failing over. */
function prepareDatabase(context: Context): Promise<void> {
  return pRetry(
    async () => {
      await migrateDatabase(context.settings.DATABASE_URL);
      await loadCatalogue(context);
    },
    {
      retries: Infinity,
      factor: 1,
      maxRetryTime: DATABASE_WAIT_MS,
      shouldRetry: ({ error }) => isUnavailableError(error),
      onFailedAttempt: ({ error }) => context.logger.warn({ err: error }, 'database not ready'),
    },
  );
}

export async function start(settings: Settings, ports: Ports): Promise<RunningServer> {
  await using resources = new AsyncDisposableStack();
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  resources.defer(() => pool.end());

  const db = createDatabase(pool);
  const keyring = createKeyring(settings);
  const context: Context = {
    db,
    settings,
    ports,
    keyring,
    rateLimiter: createRateLimiter(pool, keyring),
    logger: createLogger(settings.LOG_LEVEL, ports.logDestination),
    metrics: createMetrics(db),
  };
  await prepareDatabase(context);

  if (settings.ROLE !== 'api') {
    const worker = startWorker(context, JOBS);
    resources.defer(() => worker.stop());
  }
  let url: string | undefined;
  if (settings.ROLE !== 'worker') {
    const listener = await startListener(createApi(context).fetch, {
      host: settings.HOST,
      port: settings.PORT,
      drainTimeoutMs: DRAIN_TIMEOUT_MS,
      tls: readTlsFiles(settings),
    });
    resources.defer(() => listener.stop());
    url = listener.url;
  }
  const metricsListener = await startListener(createMetricsApp(context).fetch, {
    host: settings.METRICS_HOST,
    port: settings.METRICS_PORT,
    drainTimeoutMs: 0,
  });
  resources.defer(() => metricsListener.stop());
  const metricsUrl = metricsListener.url;
  context.logger.info({ role: settings.ROLE, url, metricsUrl }, 'started');

  const runningResources = resources.move();
  return { context, url, metricsUrl, stop: () => runningResources.disposeAsync() };
}
