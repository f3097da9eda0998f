import { toDay, type Day } from '@app/core/calendar.ts';
import pRetry from 'p-retry';
import type { Logger } from 'pino';
import type { Database } from './db/database.ts';
import { isDeadlockError } from './db/errors.ts';
import type { Keyring } from './db/keyring.ts';
import type { RateLimiter } from './db/rate-limiter.ts';
import type { Metrics } from './metrics.ts';
import type { Ports } from './ports.ts';
import type { Settings } from './settings.ts';

const MAX_DEADLOCK_RETRIES = 2;

/** The first argument of every service function, route handler and job. */
export interface Context {
  /** The pool, or the open transaction inside `runInTransaction`. */
  db: Database;
  settings: Settings;
  ports: Ports;
  keyring: Keyring;
  rateLimiter: RateLimiter;
  logger: Logger;
  metrics: Metrics;
}

/**
 * Joins the caller's transaction if there is one. `work` must not call a port that does I/O, and
 * runs again if PostgreSQL rolls it back to resolve a deadlock.
 */
export function runInTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  return pRetry(() => context.db.transaction().execute((db) => work({ ...context, db })), {
    retries: MAX_DEADLOCK_RETRIES,
    minTimeout: 0,
    shouldRetry: ({ error }) => isDeadlockError(error),
  });
}

/** Business time as an ISO timestamp. */
export function getNow(context: Context): string {
  return context.ports.clock.now().toISOString();
}

export function getToday(context: Context): Day {
  return toDay(context.ports.clock.now());
}
