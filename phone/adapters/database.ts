import { getRandomBytesAsync } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database } from '../ports.ts';
import { secureStorage } from './secure-storage.ts';

const DATABASE_NAME = 'cache.db';
const KEY_NAME = 'databaseKey';
const KEY_BYTE_COUNT = 32;

async function getOrCreateHexKey(): Promise<string> {
  const storedKey = await secureStorage.getItem(KEY_NAME);
  if (storedKey !== null) return storedKey;
  const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
  const hexKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStorage.setItem(KEY_NAME, hexKey);
  return hexKey;
}

async function openWithKey(hexKey: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // A raw key skips SQLCipher's passphrase derivation, which would delay every start.
  await database.execAsync(`pragma key = "x'${hexKey}'"`);
  // Plain SQLite ignores the key and would store the report unencrypted.
  if ((await database.getFirstAsync('pragma cipher_version')) === null) {
    throw new Error('expo-sqlite was built without the useSQLCipher option');
  }
  return database;
}

/** Replaces a file that the key cannot read, such as one restored from another phone's backup. */
export async function openDatabase(): Promise<Database> {
  const hexKey = await getOrCreateHexKey();
  const database = await openWithKey(hexKey);
  try {
    await database.getFirstAsync('select count(*) from sqlite_master');
    return database;
  } catch {
    await database.closeAsync();
    await deleteDatabaseAsync(DATABASE_NAME);
    return openWithKey(hexKey);
  }
}
