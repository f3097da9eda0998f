import { once } from 'node:events';
import { watch } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { documentsApi, MAX_UPLOAD_BYTES } from '@app/core/api/documents.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { POLL_OPTIONS } from './proxied-environment.ts';

const environment = setUpEnvironment();

/** Sends all but the last byte of the body, and resolves once the server is waiting for that one. */
async function startPartialRequest(path, contentType, contentLength) {
  const borrower = await registerBorrower(environment);
  const partialRequest = request(`${environment.apiUrl}${path}`, {
    method: 'PUT',
    headers: { ...borrower.headers, 'content-type': contentType, 'content-length': contentLength },
  }).on('error', () => undefined);
  onTestFinished(() => partialRequest.destroy());
  await new Promise((resolve) =>
    partialRequest.write(Buffer.alloc(contentLength - 1, ' '), resolve),
  );
  await borrower.call(documentsApi.listDocuments);
  return partialRequest;
}

test.each([
  ['/v1/documents/pan', 'application/pdf', MAX_UPLOAD_BYTES],
  ['/v1/profile', 'application/json', 100],
])('a request to %s that the client aborts is logged as a 400', async (...requestArguments) => {
  const partialRequest = await startPartialRequest(...requestArguments);
  environment.logLines.length = 0;
  partialRequest.destroy();
  await expect
    .poll(() => environment.logLines.map((line) => JSON.parse(line)), POLL_OPTIONS)
    .toMatchObject([{ msg: 'request', status: 400 }]);
});

test('an upload in progress has no file that a killed process would leave behind', async () => {
  const temporaryDirectory = join(environment.stateDirectory, 'temporary');
  await mkdir(temporaryDirectory);
  vi.stubEnv('TMPDIR', temporaryDirectory);
  const watcher = watch(temporaryDirectory);
  onTestFinished(() => {
    watcher.close();
    vi.unstubAllEnvs();
  });
  const spoolFileCreation = once(watcher, 'change');

  await startPartialRequest('/v1/documents/pan', 'application/pdf', MAX_UPLOAD_BYTES);
  await spoolFileCreation;
  await expect.poll(() => readdir(temporaryDirectory), POLL_OPTIONS).toEqual([]);
});
