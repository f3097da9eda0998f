import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { addStatementNames } from './named-statements.ts';
import type { Tables } from './tables/index.ts';

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;

/** Lets the server's own timeout, which keeps the connection usable, come first. */
const REPLY_GRACE_MS = 2000;

/** By default pg reads a date in the process's time zone, and bigint and numeric as strings. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(DATE, String);
  typeParsers.setTypeParser(INT8, Number);
  typeParsers.setTypeParser(NUMERIC, Number);
  typeParsers.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return typeParsers;
}

function createConfiguredPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    ...config,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: '-c timezone=UTC',
    types: createTypeParsers(),
  });
  // Without listeners a cut connection ends the process. Its query still rejects, and the pool
  // replaces the connection.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

export function createPool(
  databaseUrl: string,
  size: number,
  timeoutMs = STATEMENT_TIMEOUT_MS,
): pg.Pool {
  return createConfiguredPool({
    connectionString: databaseUrl,
    max: size,
    statement_timeout: timeoutMs,
    // Frees the row locks of a process that froze or lost its network.
    idle_in_transaction_session_timeout: timeoutMs,
    query_timeout: timeoutMs + REPLY_GRACE_MS,
    // Only in this mode does pg close a connection whose query timed out. Otherwise it would return
    // to the pool, blocked or inside a transaction.
    pipeline: true,
  });
}

/** One connection without a statement timeout, for migrations and for scans of whole tables. */
export function createMaintenancePool(databaseUrl: string): pg.Pool {
  return createConfiguredPool({ connectionString: databaseUrl, max: 1 });
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: addStatementNames(pool) }) });
}
