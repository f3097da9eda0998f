import { userInfo } from 'node:os';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

const UNKNOWN_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

export async function createEmptyDatabase(databaseUrl: string): Promise<void> {
  const statement = `create database ${getQuotedName(databaseUrl)} encoding 'UTF8' template template0`;
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    await createEmptyDatabase(databaseUrl);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `drop database if exists ${getQuotedName(databaseUrl)} with (force)`;
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}
