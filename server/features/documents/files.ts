import { randomBytes, randomUUID } from 'node:crypto';
import type { FileDownload } from '@app/core/api/endpoint.ts';
import { ApiError } from '@app/core/api/errors.ts';
import type { Context } from '../../context.ts';
import { decryptBytes, encryptBytes } from '../../db/keyring.ts';
import { freeBuffer } from '../../free-buffer.ts';
import { sanitizeUpload, type FileContent } from './sanitize-upload.ts';

const UNCLAIMED_FILE_LIFETIME_MS = 3_600_000;
const DELETION_BATCH_SIZE = 100;

export interface StoredFile extends Pick<FileContent, 'contentType'> {
  id: string;
  sizeBytes: number;
}

/**
 * Validates, encrypts and stores an upload, outside any transaction. The file is swept unless
 * `retainFile` commits, so a crash in between leaves no orphan in the file store.
 */
export async function storeFile(
  { db, keyring, ports }: Context,
  userId: string,
  upload: Buffer,
): Promise<StoredFile> {
  const { contentType, bytes } = await sanitizeUpload(upload);
  const file = { id: randomUUID(), contentType, sizeBytes: bytes.length };
  const key = randomBytes(32);
  await db
    .insertInto('files')
    .values({
      ...file,
      userId,
      keyEncrypted: keyring.encrypt('files.keyEncrypted', file.id, key),
      deleteAt: new Date(Date.now() + UNCLAIMED_FILE_LIFETIME_MS).toISOString(),
    })
    .execute();
  const encrypted = encryptBytes(key, file.id, bytes);
  await ports.fileStore.put(file.id, encrypted);
  freeBuffer(encrypted);
  return file;
}

/** Call it in the transaction that saves the reference to the file. */
export async function retainFile({ db }: Context, fileId: string): Promise<void> {
  await db.updateTable('files').set({ deleteAt: null }).where('id', '=', fileId).execute();
}

/** Call it in the transaction that removes the references. The next sweep deletes the files. */
export async function releaseFiles({ db }: Context, fileIds: string[]): Promise<void> {
  if (fileIds.length === 0) return;
  await db
    .updateTable('files')
    .set({ deleteAt: new Date().toISOString() })
    .where('id', 'in', fileIds)
    .execute();
}

/** Reads from the file store, so call it outside any transaction. */
export async function readFile(
  { db, keyring, ports }: Context,
  fileId: string,
): Promise<FileContent> {
  const { contentType, keyEncrypted } = await db
    .selectFrom('files')
    .select(['contentType', 'keyEncrypted'])
    .where('id', '=', fileId)
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
  const encrypted = await ports.fileStore.get(fileId);
  if (encrypted === null) throw new Error(`File store has no object with key ${fileId}`);
  const key = keyring.decrypt('files.keyEncrypted', fileId, keyEncrypted);
  return { contentType, bytes: decryptBytes(key, fileId, encrypted) };
}

/** Names the file `baseName`, with the extension of its content type. */
export async function readNamedFile(
  context: Context,
  fileId: string,
  baseName: string,
): Promise<FileDownload> {
  const file = await readFile(context, fileId);
  const [, extension] = file.contentType.split('/');
  return { ...file, fileName: `${baseName}.${extension}` };
}

export async function listRetainedFileIds({ db }: Pick<Context, 'db'>): Promise<string[]> {
  const files = await db
    .selectFrom('files')
    .select('id')
    .where('deleteAt', 'is', null)
    .where('userId', 'is not', null)
    .execute();
  return files.map(({ id }) => id);
}

/** Deletes the files that were released, never retained, or whose user has been purged. */
export async function deleteUnusedFiles({ db, ports }: Context): Promise<void> {
  let files: { id: string }[];
  do {
    files = await db
      .selectFrom('files')
      .select('id')
      .where((eb) => eb('deleteAt', '<=', new Date().toISOString()).or('userId', 'is', null))
      .limit(DELETION_BATCH_SIZE)
      .execute();
    for (const { id } of files) {
      await ports.fileStore.delete(id);
      await db.deleteFrom('files').where('id', '=', id).execute();
    }
  } while (files.length === DELETION_BATCH_SIZE);
}
