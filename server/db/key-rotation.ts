import { sql } from 'kysely';
import type { Database } from './database.ts';
import type { EncryptedColumn, Keyring } from './keyring.ts';

const BATCH_SIZE = 500;

interface ColumnLocation {
  table: string;
  column: string;
  primaryKey: string;
}

/** Reads the schema, so that a new encrypted column cannot be left out of a rotation. */
async function listEncryptedColumns(db: Database): Promise<ColumnLocation[]> {
  const { rows } = await sql<ColumnLocation>`
    select table_name as "table", columns.column_name as "column", keys.column_name as "primaryKey"
    from information_schema.columns
    join information_schema.table_constraints using (table_schema, table_name)
    join information_schema.key_column_usage keys using (table_schema, table_name, constraint_name)
    where table_schema = current_schema()
      and constraint_type = 'PRIMARY KEY'
      and columns.column_name like '%Encrypted'
    order by 1, 2
  `.execute(db);
  return rows;
}

async function rotateColumn(
  db: Database,
  keyring: Keyring,
  location: ColumnLocation,
): Promise<number> {
  const name = `${location.table}.${location.column}` as EncryptedColumn;
  const table = sql.table(location.table);
  const column = sql.ref(location.column);
  const primaryKey = sql.ref(location.primaryKey);
  const keyVersion = sql`get_byte(${column}, 0) * 256 + get_byte(${column}, 1)`;

  let rotatedCount = 0;
  let isAfterLastBatch = sql`true`;
  for (;;) {
    const { rows } = await sql<{ rowId: string | number; ciphertext: Buffer }>`
      select ${primaryKey} as "rowId", ${column} as ciphertext from ${table}
      where ${isAfterLastBatch} and ${keyVersion} <> ${keyring.currentVersion}
      order by ${primaryKey} limit ${BATCH_SIZE}
    `.execute(db);

    for (const { rowId, ciphertext } of rows) {
      const plaintext = keyring.decrypt(name, String(rowId), ciphertext);
      // Matching the old ciphertext keeps a value that the server wrote in the meantime.
      await sql`
        update ${table} set ${column} = ${keyring.encrypt(name, String(rowId), plaintext)}
        where ${primaryKey} = ${rowId} and ${column} = ${ciphertext}
      `.execute(db);
    }
    rotatedCount += rows.length;
    if (rows.length < BATCH_SIZE) return rotatedCount;
    isAfterLastBatch = sql`${primaryKey} > ${rows.at(-1)?.rowId}`;
  }
}

/** Re-encrypts every value under the current key, and returns the count for each column. */
export async function rotateKeys(db: Database, keyring: Keyring): Promise<Record<string, number>> {
  const countsByColumn: Record<string, number> = {};
  for (const location of await listEncryptedColumns(db)) {
    countsByColumn[`${location.table}.${location.column}`] = await rotateColumn(
      db,
      keyring,
      location,
    );
  }
  return countsByColumn;
}
