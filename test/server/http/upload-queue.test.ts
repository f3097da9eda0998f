import type { HttpEnvironment } from '@app/server/http/route.ts';
import { MAX_WAITING_UPLOADS, receiveUpload } from '@app/server/http/upload.ts';
import { Hono } from 'hono';
import { expect, test } from 'vitest';

test('refuses only the upload that finds the queue full', async () => {
  const storage = Promise.withResolvers<string>();
  const app = new Hono<HttpEnvironment>()
    .put('/', async (http) => http.text(await receiveUpload(http, () => storage.promise)))
    .onError((error, http) => http.text(error.message));
  const acceptedCount = 1 + MAX_WAITING_UPLOADS;

  const replies = Array.from({ length: acceptedCount + 1 }, async () =>
    (await app.request('/', { method: 'PUT', body: 'file' })).text(),
  );

  expect(await Promise.race(replies)).toContain('service-unavailable');
  storage.resolve('stored');
  const storedReplies = (await Promise.all(replies)).filter((reply) => reply === 'stored');
  expect(storedReplies).toHaveLength(acceptedCount);
});
