// An active application holds the documents as they were at Apply, even if they are replaced.
import { findMissingDocumentKinds, type DocumentKind } from '@app/core/api/documents.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { getNow, type Context } from '../../context.ts';

export interface HeldDocument {
  kind: DocumentKind;
  fileId: string;
}

/** Holds each current document that is not rejected. Call it in a transaction. */
export async function holdDocuments(
  context: Context,
  userId: string,
  applicationId: string,
): Promise<void> {
  // A review and the retention sweep take no borrower lock, so this update serialises with them.
  const documents = await context.db
    .updateTable('documents')
    .set({ lastUsedAt: getNow(context) })
    .where('userId', '=', userId)
    .where('isCurrent', '=', true)
    .where('status', '!=', 'rejected')
    .returning(['id', 'kind', 'status'])
    .execute();
  if (findMissingDocumentKinds(documents).length > 0) throw new ApiError('documents-required');
  await context.db
    .insertInto('document_holds')
    .values(documents.map(({ id }) => ({ applicationId, documentId: id })))
    .execute();
}

export function listHeldDocuments({ db }: Context, applicationId: string): Promise<HeldDocument[]> {
  return db
    .selectFrom('document_holds')
    .innerJoin('documents', 'documents.id', 'document_holds.documentId')
    .select(['kind', 'fileId'])
    .where('applicationId', '=', applicationId)
    .orderBy('kind')
    .execute();
}

/** Call it when the application stops being active. It restarts the documents' retention period. */
export async function releaseHeldDocuments(context: Context, applicationId: string): Promise<void> {
  await context.db
    .with('released', (db) =>
      db
        .deleteFrom('document_holds')
        .where('applicationId', '=', applicationId)
        .returning('documentId'),
    )
    .updateTable('documents')
    .set({ lastUsedAt: getNow(context) })
    .where('id', 'in', (eb) => eb.selectFrom('released').select('documentId'))
    .execute();
}
