import { createDatabase, createPool } from '../db/database.ts';
import type { FileStore } from '../ports.ts';

/** A pool of its own keeps large transfers from occupying the connections that serve requests. */
const POOL_SIZE = 3;

export function createPostgresFileStore(databaseUrl: string): FileStore {
  const pool = createPool(databaseUrl, POOL_SIZE);
  const db = createDatabase(pool);
  return {
    async put(key, content) {
      const bytes = Buffer.from(content.buffer, content.byteOffset, content.byteLength);
      await db
        .insertInto('file_contents')
        .values({ key, bytes })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet((eb) => ({ bytes: eb.ref('excluded.bytes') })),
        )
        .execute();
    },
    async get(key) {
      const row = await db
        .selectFrom('file_contents')
        .select('bytes')
        .where('key', '=', key)
        .executeTakeFirst();
      return row?.bytes ?? null;
    },
    async delete(key) {
      await db.deleteFrom('file_contents').where('key', '=', key).execute();
    },
    close: () => pool.end(),
  };
}
