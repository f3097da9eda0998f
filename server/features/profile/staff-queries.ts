import { ApiError } from '@app/core/api/errors.ts';
import type { OpenedBorrower } from '@app/core/api/staff-borrowers.ts';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';

const MAX_LISTED_RECORDS = 200;

export function getOpenedBorrower({ db }: Context, userId: string): Promise<OpenedBorrower> {
  const profile = db
    .selectFrom('profiles')
    .select(['fullName', 'birthDate', 'maskedPan', 'isIdentityVerified', 'version'])
    .where('userId', '=', userId);
  const applications = db
    .selectFrom('applications')
    .innerJoin('lenders', 'lenders.id', 'lenderId')
    .select(['applications.id', 'reference', 'name as lenderName', 'amount', 'tenureMonths'])
    .select(['status', 'submittedAt', 'updatedAt'])
    .select((eb) => eb('deliveredAt', 'is not', null).$castTo<boolean>().as('isDelivered'))
    .where('userId', '=', userId)
    .orderBy('submittedAt', 'desc');
  const documents = db
    .selectFrom('documents')
    .select(['id', 'kind', 'status', 'uploadedAt'])
    .where((eb) => eb.and({ userId, isCurrent: true }))
    .orderBy('kind');
  const disputes = db
    .selectFrom('disputes')
    .select(['id', 'reason', 'status', 'raisedAt'])
    .where('userId', '=', userId)
    .orderBy('raisedAt', 'desc');
  const complaints = db
    .selectFrom('complaints')
    .select(['id', 'referenceNumber', 'filedOn', 'repliedOn'])
    .where('userId', '=', userId)
    .orderBy('referenceNumber', 'desc');
  return db
    .selectFrom('users')
    .select(['mobile', 'email', 'language', 'purgeOn'])
    .select([
      jsonObjectFrom(profile).as('profile'),
      jsonArrayFrom(documents).as('documents'),
      jsonArrayFrom(applications.limit(MAX_LISTED_RECORDS)).as('applications'),
      jsonArrayFrom(disputes.limit(MAX_LISTED_RECORDS)).as('disputes'),
      jsonArrayFrom(complaints.limit(MAX_LISTED_RECORDS)).as('complaints'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
}

export async function requireVerifiedProfile(
  { db }: Context,
  userId: string,
  expectedVersion: number,
): Promise<void> {
  await db
    .selectFrom('profiles')
    .select('userId')
    .where((eb) => eb.and({ userId, version: expectedVersion, isIdentityVerified: true }))
    .executeTakeFirstOrThrow(() => new ApiError('edit-conflict'));
}
