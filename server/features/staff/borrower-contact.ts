import type { DisclosedField } from '@app/core/api/consents.ts';
import { ApiError } from '@app/core/api/errors.ts';
import type { BorrowerContact } from '@app/core/api/staff-records.ts';
import type { Context } from '../../context.ts';

/** What showing a BorrowerContact discloses. */
export const CONTACT_FIELDS: DisclosedField[] = ['name', 'mobile'];

export function getBorrowerContact({ db }: Context, userId: string): Promise<BorrowerContact> {
  return db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['id', 'fullName', 'mobile', 'language'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
}
