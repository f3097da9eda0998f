import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables/index.ts';

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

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

export function createPool(databaseUrl: string, size: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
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

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
