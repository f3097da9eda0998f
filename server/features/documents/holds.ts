// An active application holds the documents as they were at Apply, even if they are replaced.
import type { DocumentKind } from '@app/core/api/documents.ts';
import { getNow, type Context } from '../../context.ts';

export interface HeldDocument {
  kind: DocumentKind;
  fileId: string;
}

/** Holds each current document that is not rejected. */
export async function holdDocuments(
  { db }: Context,
  userId: string,
  applicationId: string,
): Promise<void> {
  const documentsQuery = db
    .selectFrom('documents')
    .select((eb) => [eb.cast<string>(eb.val(applicationId), 'uuid').as('applicationId'), 'id'])
    .where('userId', '=', userId)
    .where('isCurrent', '=', true)
    .where('status', '!=', 'rejected')
    .forShare();
  await db
    .insertInto('document_holds')
    .columns(['applicationId', 'documentId'])
    .expression(documentsQuery)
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
