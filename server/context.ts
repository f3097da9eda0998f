import { toDay, type Day } from '@app/core/calendar.ts';
import type { Logger } from 'pino';
import type { Database } from './db/database.ts';
import type { Keyring } from './db/keyring.ts';
import type { RateLimiter } from './db/rate-limiter.ts';
import type { Metrics } from './metrics.ts';
import type { Ports } from './ports.ts';
import type { Settings } from './settings.ts';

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

/** Joins the caller's transaction if there is one. `work` must not call a port that does I/O. */
export function runInTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  return context.db.transaction().execute((db) => work({ ...context, db }));
}

/** Business time as an ISO timestamp. */
export function getNow(context: Context): string {
  return context.ports.clock.now().toISOString();
}

export function getToday(context: Context): Day {
  return toDay(context.ports.clock.now());
}
