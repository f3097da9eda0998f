import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { createDatabase, createMaintenancePool } from './database.ts';
import { MIGRATIONS } from './migrations/index.ts';

function getMigrations(): Promise<Record<string, Migration>> {
  const entries = Object.entries(MIGRATIONS).map(([name, statements]): [string, Migration] => [
    name,
    {
      up: async (db) => {
        await sql.raw(statements).execute(db);
      },
    },
  ]);
  return Promise.resolve(Object.fromEntries(entries));
}

/** Both migrators take a database lock, so processes that start together migrate once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await using resources = new AsyncDisposableStack();
  const pool = createMaintenancePool(databaseUrl);
  resources.defer(() => pool.end());
  const db = createDatabase(pool);

  await runMigrations({ pgPool: pool });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
