import { ApiError } from '@app/core/api/errors.ts';
import type { Account, Preferences } from '@app/core/api/sign-in.ts';
import type { Context } from '../../context.ts';
import { prepareRead } from '../../db/batched-read.ts';
import type { Placeholders } from '../../db/prepared-query.ts';
import type { BorrowerCaller } from '../../http/route.ts';

export const ACCOUNT_COLUMNS = [
  'users.id',
  'mobile',
  'email',
  'language',
  'emailCreditAlerts',
  'emailApplicationUpdates',
  'purgeOn',
] as const;

export function getRestriction(
  session: { needsPanCheck: boolean } & Pick<Account, 'purgeOn'>,
): Account['restriction'] {
  if (session.needsPanCheck) return 'pan-check-required';
  return session.purgeOn === null ? null : 'deletion-pending';
}

const queryAccount = prepareRead(({ db }, { id: sessionId }: Placeholders<{ id: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select([...ACCOUNT_COLUMNS, 'needsPanCheck'])
    .select((eb) => eb('profiles.userId', 'is not', null).$castTo<boolean>().as('hasProfile'))
    .where('sessions.id', '=', sessionId),
);

export async function getAccount(
  context: Context,
  { sessionId }: Pick<BorrowerCaller, 'sessionId'>,
): Promise<Account> {
  const [row] = await queryAccount(context, { id: sessionId });
  if (!row) throw new ApiError('unauthenticated');
  const { needsPanCheck, ...account } = row;
  const restriction = getRestriction({ needsPanCheck, purgeOn: account.purgeOn });
  // Until the PAN check passes, the caller may be the number's new owner.
  return needsPanCheck
    ? { ...account, restriction, email: null, purgeOn: null }
    : { ...account, restriction };
}

export async function updateAccount(
  { db }: Context,
  userId: string,
  changes: Partial<Preferences & Pick<Account, 'email' | 'purgeOn'>>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await db.updateTable('users').set(changes).where('id', '=', userId).execute();
}

/** Deletes the user and all that cascades from it. Returns the number and e-mail address it had. */
export async function deleteAccount({ db }: Context, userId: string): Promise<string[]> {
  const { mobile, email } = await db
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning(['mobile', 'email'])
    .executeTakeFirstOrThrow();
  const contacts = [mobile, email].filter((contact) => contact !== null);
  // A sign-in code has no userId, so no cascade reaches it.
  await db
    .deleteFrom('one_time_codes')
    .where('userId', 'is', null)
    .where('recipient', '=', mobile)
    .execute();
  return contacts;
}
