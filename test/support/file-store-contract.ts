import { randomBytes, randomUUID } from 'node:crypto';
import type { FileStore } from '@app/server/ports.ts';
import { expect, test } from 'vitest';

/** The tests that every FileStore must pass. */
export function testFileStoreContract(getFileStore: () => FileStore) {
  async function putBytes(bytes: Buffer) {
    const key = randomUUID();
    await getFileStore().put(key, bytes);
    return key;
  }

  test.each([1, 6_000_000])('returns the %i bytes that were put', async (sizeBytes) => {
    const bytes = randomBytes(sizeBytes);
    const stored = await getFileStore().get(await putBytes(bytes));
    expect(stored?.equals(bytes)).toBe(true);
  });

  test('a second put replaces the first', async () => {
    const key = await putBytes(Buffer.from('first'));
    await getFileStore().put(key, Buffer.from('second'));
    expect(String(await getFileStore().get(key))).toBe('second');
  });

  test('a deleted key reads as null', async () => {
    const key = await putBytes(Buffer.from('content'));
    await getFileStore().delete(key);
    expect(await getFileStore().get(key)).toBeNull();
  });

  test('deleting an unknown key succeeds and keeps the others', async () => {
    const key = await putBytes(Buffer.from('kept'));
    await getFileStore().delete(randomUUID());
    expect(String(await getFileStore().get(key))).toBe('kept');
  });
}
