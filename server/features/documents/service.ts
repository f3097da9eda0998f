import type { BorrowerDocument, DocumentKind } from '@app/core/api/documents.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { getNow, runInTransaction, type Context } from '../../context.ts';
import { prepareRead, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import { sendNotification } from '../notifications/service.ts';
import { lockBorrower } from '../profile/service.ts';
import { retainFile, storeFile } from './files.ts';

export {
  deleteUnusedFiles,
  listRetainedFileIds,
  readFile,
  readNamedFile,
  releaseFiles,
  retainFile,
  storeFile,
} from './files.ts';
export { holdDocuments, listHeldDocuments, releaseHeldDocuments } from './holds.ts';

export type DocumentReview = { expectedVersion: number } & (
  { status: 'verified' } | { status: 'rejected'; reason: string }
);

const queryDocuments = prepareRead(({ db }, { userId }: BorrowerPlaceholders) =>
  db
    .selectFrom('documents')
    .innerJoin('files', 'files.id', 'documents.fileId')
    .select([
      'documents.id',
      'kind',
      'contentType',
      'sizeBytes',
      'status',
      'rejectReason',
      'uploadedAt',
    ])
    .where('documents.userId', '=', userId)
    .where('isCurrent', '=', true)
    .orderBy('kind'),
);

export function listDocuments(context: Context, userId: string): Promise<BorrowerDocument[]> {
  return queryDocuments(context, { userId });
}

export async function uploadDocument(
  context: Context,
  userId: string,
  kind: DocumentKind,
  bytes: Buffer,
): Promise<BorrowerDocument> {
  const { id: fileId, contentType, sizeBytes } = await storeFile(context, userId, bytes);
  return runInTransaction(context, async (context) => {
    const now = getNow(context);
    await lockBorrower(context, userId);
    await retainFile(context, fileId);
    await context.db
      .updateTable('documents')
      .set({ isCurrent: false })
      .where('userId', '=', userId)
      .where('kind', '=', kind)
      .where('isCurrent', '=', true)
      .execute();
    const document = await context.db
      .insertInto('documents')
      .values({ userId, kind, fileId, uploadedAt: now, lastUsedAt: now })
      .returning(['id', 'kind', 'status', 'rejectReason', 'uploadedAt'])
      .executeTakeFirstOrThrow();
    return { ...document, contentType, sizeBytes };
  });
}

/** For staff. Returns the id of the document's owner. */
export function reviewDocument(
  context: Context,
  documentId: string,
  review: DocumentReview,
): Promise<string> {
  return runInTransaction(context, async (context) => {
    const rejectReason = review.status === 'rejected' ? review.reason : null;
    const { userId, kind } = await context.db
      .updateTable('documents')
      .set({ status: review.status, rejectReason, version: review.expectedVersion + 1 })
      .where('id', '=', documentId)
      .where('version', '=', review.expectedVersion)
      .where('isCurrent', '=', true)
      .returning(['userId', 'kind'])
      .executeTakeFirstOrThrow(() => new ApiError('edit-conflict'));
    await sendNotification(context, userId, {
      template: `documentReview:notifications.${kind}-${review.status}`,
      params: rejectReason === null ? {} : { reason: rejectReason },
      subject: { kind: 'documents' },
    });
    return userId;
  });
}
