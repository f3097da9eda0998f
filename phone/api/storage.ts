import { createStore, type StoreApi } from 'zustand';
import type { Database, KeyValueStorage } from '../ports.ts';

type TableName = 'stored_values' | 'query_cache';

/** `secure_delete` overwrites deleted rows, so a sign-out leaves nothing in free pages. */
export function createTables(database: Database): Promise<void> {
  return database.execAsync(`
    pragma secure_delete = on;
    create table if not exists stored_values (key text primary key, value text not null);
    create table if not exists query_cache (key text primary key, value text not null);
  `);
}

export function createTableStorage(database: Database, table: TableName): KeyValueStorage {
  return {
    async getItem(key) {
      const sql = `select value from ${table} where key = ?`;
      const [row] = await database.getAllAsync<{ value: string }>(sql, [key]);
      return row?.value ?? null;
    },
    async setItem(key, value) {
      await database.runAsync(`replace into ${table} (key, value) values (?, ?)`, [key, value]);
    },
    async removeItem(key) {
      await database.runAsync(`delete from ${table} where key = ?`, [key]);
    },
  };
}

/** Small JSON values, all held in memory so that a screen reads them synchronously. */
export interface StoredValues {
  store: StoreApi<Record<string, unknown>>;
  setValue: (key: string, value: unknown) => Promise<void>;
  deleteAllExcept: (retainedKey: string) => Promise<void>;
}

export async function loadStoredValues(database: Database): Promise<StoredValues> {
  const storage = createTableStorage(database, 'stored_values');
  const rows = await database.getAllAsync<{ key: string; value: string }>(
    'select key, value from stored_values',
    [],
  );
  const store = createStore<Record<string, unknown>>(() =>
    Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  );
  return {
    store,
    async setValue(key, value) {
      await storage.setItem(key, JSON.stringify(value));
      store.setState({ [key]: value });
    },
    async deleteAllExcept(retainedKey) {
      await database.runAsync('delete from stored_values where key <> ?', [retainedKey]);
      store.setState((values) => ({ [retainedKey]: values[retainedKey] }), true);
    },
  };
}
