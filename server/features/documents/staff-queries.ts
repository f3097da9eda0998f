import { ApiError } from '@app/core/api/errors.ts';
import type { OpenedDocument } from '@app/core/api/staff-records.ts';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';

export function getDocumentForReview(
  { db }: Context,
  documentId: string,
): Promise<Omit<OpenedDocument, 'borrower'> & { userId: string; fileId: string }> {
  return db
    .selectFrom('documents')
    .select(['id', 'userId', 'fileId', 'kind', 'status', 'rejectReason', 'uploadedAt'])
    .select((eb) => [
      'isCurrent',
      'version',
      jsonObjectFrom(
        eb
          .selectFrom('profiles')
          .select(['birthDate', 'maskedPan', 'pincode', 'employerName'])
          .whereRef('profiles.userId', '=', 'documents.userId'),
      ).as('profile'),
    ])
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
}
