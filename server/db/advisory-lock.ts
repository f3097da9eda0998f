import { sql } from 'kysely';
import type { Database } from './database.ts';

/** Locks a value that may have no row yet, until the transaction ends. */
export async function acquireAdvisoryLock(db: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}
