import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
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
  try {
    await pipeline(
      http.req.raw.body ?? [],
      createCipheriv(SPOOL_CIPHER, key, counter),
      createWriteStream(spoolPath, { mode: 0o600 }),
    );
    return await limitConcurrency(async () =>
      handleBytes(createDecipheriv(SPOOL_CIPHER, key, counter).update(await readFile(spoolPath))),
    );
  } finally {
    await rm(spoolPath, { force: true });
  }
}
