import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import type { HttpContext } from './route.ts';

const MAX_UPLOADS_IN_MEMORY = 2;
const SPOOL_CIPHER = 'aes-256-ctr';

/** Shared by the whole process, because it bounds the process's memory. */
const limitConcurrency = pLimit(MAX_UPLOADS_IN_MEMORY);

/**
 * Spools the request body to a temporary file under a one-off key, so that a slow connection holds
 * neither memory nor a concurrency slot, then passes its bytes to `handleBytes`.
 */
export async function receiveUpload<Result>(
  http: HttpContext,
  handleBytes: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  const spoolPath = join(tmpdir(), `upload-${randomUUID()}`);
  const key = randomBytes(32);
  const counter = randomBytes(16);
  await using spoolFile = await open(spoolPath, 'wx+', 0o600);
  // An unlinked file lasts as long as its descriptor, so even a killed process leaves none behind.
  await rm(spoolPath);
  await pipeline(
    http.req.raw.body ?? [],
    createCipheriv(SPOOL_CIPHER, key, counter),
    (chunks: AsyncIterable<Buffer>) => writeFile(spoolFile, chunks),
  );
  return await limitConcurrency(async () => {
    const { size } = await spoolFile.stat();
    const { buffer } = await spoolFile.read(Buffer.alloc(size), { position: 0 });
    return handleBytes(createDecipheriv(SPOOL_CIPHER, key, counter).update(buffer));
  });
}
