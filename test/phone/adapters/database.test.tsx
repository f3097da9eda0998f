import { openDatabase } from '@app/phone/adapters/database.ts';
import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const STORED_KEY = 'ab'.repeat(32);

function mockDevice({ storedKey = STORED_KEY, hasCipher = true, isReadable = true } = {}) {
  const statements = [];
  SecureStore.getItemAsync.mockResolvedValue(storedKey);
  openDatabaseAsync.mockResolvedValue({
    execAsync: async (sql) => statements.push(sql),
    closeAsync: async () => undefined,
    async getFirstAsync(sql) {
      statements.push(sql);
      if (sql.includes('cipher_version')) return hasCipher ? { cipher_version: '4' } : null;
      if (!isReadable) throw new Error('file is not a database');
      return {};
    },
  });
  return statements;
}

test('the first statement applies the stored key', async () => {
  const statements = mockDevice();
  await openDatabase();
  expect(statements[0]).toBe(`pragma key = "x'${STORED_KEY}'"`);
  expect(deleteDatabaseAsync).not.toHaveBeenCalled();
});

test('a first launch stores a 256-bit key that stays on this device', async () => {
  mockDevice({ storedKey: null });
  await openDatabase();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'databaseKey',
    expect.stringMatching(/^[0-9a-f]{64}$/),
    {
      keychainAccessible: 'this-device-only',
    },
  );
});

test('a file that the key cannot read is replaced', async () => {
  mockDevice({ isReadable: false });
  await openDatabase();
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('cache.db');
  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
});

test('a build without SQLCipher opens no database', async () => {
  mockDevice({ hasCipher: false });
  await expect(openDatabase()).rejects.toThrow('useSQLCipher');
});
