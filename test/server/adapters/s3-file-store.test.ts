// How the adapter fails. test/s3 runs it against a real store.
import { serveOnLoopback } from '@app/dev/stand-ins/loopback.ts';
import { createS3FileStore } from '@app/server/adapters/s3-file-store.ts';
import { FileStoreUnavailableError } from '@app/server/ports.ts';
import { expect, onTestFinished, test, vi } from 'vitest';

vi.stubEnv('AWS_ACCESS_KEY_ID', 'test');
vi.stubEnv('AWS_SECRET_ACCESS_KEY', 'test');
vi.stubEnv('AWS_PROFILE', undefined);
vi.stubEnv('AWS_EC2_METADATA_DISABLED', 'true');

async function startFaultyStore(handleRequest, timeoutMs) {
  const listener = await serveOnLoopback(handleRequest);
  onTestFinished(() => listener.stop());
  const settings = { S3_BUCKET: 'files', S3_REGION: 'ap-south-1', S3_ENDPOINT: listener.url };
  return createS3FileStore(settings, timeoutMs);
}

const createErrorReply = (status, code) =>
  new Response(`<Error><Code>${code}</Code></Error>`, { status });

test('a store that answers 503 is unavailable', async () => {
  const fileStore = await startFaultyStore(() => createErrorReply(503, 'SlowDown'));
  await expect(fileStore.put('key', Buffer.from('a'))).rejects.toThrow(FileStoreUnavailableError);
});

test.each([
  ['never answers', () => new Promise(() => undefined)],
  [
    'stalls in the middle of an object',
    () => new Response(new ReadableStream({ start: (stream) => stream.enqueue(Buffer.from('a')) })),
  ],
])('a store that %s is unavailable', async (_description, handleRequest) => {
  const fileStore = await startFaultyStore(handleRequest, 500);
  await expect(fileStore.get('key')).rejects.toThrow(FileStoreUnavailableError);
});

test('a refusal keeps its own error, since a retry would not help', async () => {
  const fileStore = await startFaultyStore(() => createErrorReply(403, 'AccessDenied'));
  await expect(fileStore.get('key')).rejects.toMatchObject({ name: 'AccessDenied' });
});
