import type { ApplicationPreview } from '@app/core/api/applications.ts';
import { DOCUMENT_KINDS } from '@app/core/api/documents.ts';
import { ACTIVE_STATUSES } from '@app/core/applications/status.ts';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import { prepareRead, requireRow, type RecordPlaceholders } from '../../db/batched-read.ts';

const queryPreview = prepareRead(({ db }, { id: offerId, userId }: RecordPlaceholders) => {
  const documentsQuery = db
    .selectFrom('documents')
    .select('kind')
    .where('userId', '=', userId)
    .where('isCurrent', '=', true)
    .where('status', '!=', 'rejected');
  return db
    .selectFrom('offers')
    .innerJoin('profiles', 'profiles.userId', 'offers.userId')
    .select((eb) => [
      'lender',
      'isIdentityVerified',
      jsonArrayFrom(documentsQuery).as('documents'),
      jsonObjectFrom(
        eb
          .selectFrom('applications')
          .select('applications.id')
          .where('applications.userId', '=', userId)
          .whereRef('applications.lenderId', '=', 'offers.lenderId')
          .where((eb) => eb('offerId', '=', offerId).or('status', 'in', ACTIVE_STATUSES))
          .orderBy((eb) => eb('offerId', '=', offerId), 'desc')
          .limit(1),
      ).as('existingApplication'),
    ])
    .where('offers.id', '=', offerId)
    .where('offers.userId', '=', userId);
});

export async function previewApplication(
  context: Context,
  userId: string,
  offerId: string,
): Promise<ApplicationPreview> {
  const { lender, documents, ...preview } = requireRow(
    await queryPreview(context, { id: offerId, userId }),
  );
  return {
    ...preview,
    lenderName: lender.name,
    documentKinds: DOCUMENT_KINDS.filter((kind) =>
      documents.some((document) => document.kind === kind),
    ),
  };
}
