import {
  createCipheriv,
  createDecipheriv,
  randomBytes,
  randomUUID,
  type Cipheriv,
  type Decipheriv,
} from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ApiError } from '@app/core/api/errors.ts';
import pLimit from 'p-limit';
import { freeBuffer } from '../free-buffer.ts';
import type { HttpContext } from './route.ts';

const SPOOL_CIPHER = 'aes-256-ctr';

/** Shared by the whole process, because checking and storing one upload takes up to 100 MB. */
const runOneAtATime = pLimit(1);

/** Behind a longer queue of large files, the app would time out before its upload was stored. */
export const MAX_WAITING_UPLOADS = 200;

/** Frees `input`. */
function applyCipher(cipher: Cipheriv | Decipheriv, input: Uint8Array): Buffer {
  const output = cipher.update(input);
  freeBuffer(input);
  return output;
}

/**
 * Spools the request body to a temporary file under a one-off key, so that a slow connection holds
 * no memory and delays no other upload, then passes its bytes to `handleBytes`. They are freed
 * once it resolves.
 */
export async function receiveUpload<Result>(
  http: HttpContext,
  handleBytes: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  const spoolPath = join(tmpdir(), `upload-${randomUUID()}`);
  await using spoolFile = await open(spoolPath, 'wx+', 0o600);
  // An unlinked file lasts as long as its descriptor, so even a killed process leaves none behind.
  await rm(spoolPath);

  const key = randomBytes(32);
  const counter = randomBytes(16);
  const cipher = createCipheriv(SPOOL_CIPHER, key, counter);
  const body: ReadableStream<Uint8Array> | null = http.req.raw.body;
  for await (const chunk of body ?? []) {
    const encrypted = applyCipher(cipher, chunk);
    await spoolFile.appendFile(encrypted);
    freeBuffer(encrypted);
  }

  if (runOneAtATime.pendingCount >= MAX_WAITING_UPLOADS) throw new ApiError('service-unavailable');
  return await runOneAtATime(async () => {
    const { size } = await spoolFile.stat();
    const { buffer } = await spoolFile.read(Buffer.alloc(size), { position: 0 });
    const bytes = applyCipher(createDecipheriv(SPOOL_CIPHER, key, counter), buffer);
    const result = await handleBytes(bytes);
    freeBuffer(bytes);
    return result;
  });
}
