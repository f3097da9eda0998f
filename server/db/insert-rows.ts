import type { InsertObject } from 'kysely';
import type { Database } from './database.ts';
import type { Tables } from './tables/index.ts';

/**
 * Call it in a transaction. One statement takes at most 65,535 parameters, and blocks the event
 * loop while it is encoded.
 */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: InsertObject<Tables, Table>[],
  rowsPerStatement: number,
): Promise<void> {
  for (let index = 0; index < rows.length; index += rowsPerStatement) {
    const batch = rows.slice(index, index + rowsPerStatement);
    await db.insertInto(table).values(batch).execute();
  }
}
