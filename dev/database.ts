import { userInfo } from 'node:os';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${userInfo().username}@127.0.0.1:5432/loan_aggregator_dev`;

const UNKNOWN_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function createEmptyDatabase(databaseUrl: string): Promise<void> {
  const statement = `create database ${getQuotedName(databaseUrl)} encoding 'UTF8' template template0`;
  return executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    await createEmptyDatabase(databaseUrl);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `drop database if exists ${getQuotedName(databaseUrl)} with (force)`;
  return executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}
