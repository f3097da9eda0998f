import { freeBuffer } from '@app/server/free-buffer.ts';
import { expect, test } from 'vitest';

test('frees a whole buffer', () => {
  const bytes = Buffer.alloc(100);
  freeBuffer(bytes);
  expect(bytes.buffer.detached).toBe(true);
});

test('keeps a buffer when given a view of part of it', () => {
  const bytes = Buffer.alloc(100);
  freeBuffer(bytes.subarray(1));
  expect(bytes).toHaveLength(100);
});
