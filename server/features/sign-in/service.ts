import { ApiError } from '@app/core/api/errors.ts';
import type { SignedIn } from '@app/core/api/sign-in.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { getNow, runInTransaction, type Context } from '../../context.ts';
import type { BorrowerCaller } from '../../http/route.ts';
import { grantConsent } from '../consents/service.ts';
import { getAccount } from './accounts.ts';
import { detachMobile, lockMobile, markMobileVerified, verifyPan } from './mobile-ownership.ts';
import { createSession, deleteExcessSessions, deletePanCheckSessions } from './sessions.ts';

export { ACCOUNT_COLUMNS, deleteAccount, getAccount, updateAccount } from './accounts.ts';
export { sendOneTimeCode, verifyOneTimeCode } from './one-time-codes.ts';
export { deleteOtherSessions } from './sessions.ts';

interface VerifiedSignIn {
  mobile: string;
  language: Language;
  deviceName: string;
}

async function createUser(context: Context, { mobile, language }: VerifiedSignIn): Promise<string> {
  const now = getNow(context);
  const { id } = await context.db
    .insertInto('users')
    .values({ mobile, language, mobileVerifiedAt: now, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** The consents ticked at sign-in count only once the caller is known to own the account. */
async function confirmOwnership(context: Context, userId: string): Promise<void> {
  await markMobileVerified(context, userId);
  await grantConsent(context, userId, { purpose: 'data-use' });
  await grantConsent(context, userId, { purpose: 'bureau' });
  await deleteExcessSessions(context, userId);
}

/** Opens a session for a number whose code has been verified. */
export function signIn(context: Context, verified: VerifiedSignIn): Promise<SignedIn> {
  return runInTransaction(context, async (context) => {
    let holder = await lockMobile(context, verified.mobile);
    if (holder?.isIdle && !holder.hasProfile) {
      // There is no PAN to ask for, and the previous owner may still have a device signed in.
      await detachMobile(context, holder.userId);
      holder = undefined;
    }
    const userId = holder?.userId ?? (await createUser(context, verified));
    const needsPanCheck = holder?.isIdle ?? false;
    const { sessionId, tokens } = await createSession(context, {
      userId,
      deviceName: verified.deviceName,
      needsPanCheck,
    });
    if (!needsPanCheck) await confirmOwnership(context, userId);
    return { ...tokens, account: await getAccount(context, { sessionId }) };
  });
}

function getPendingPanCheck(
  { db }: Context,
  sessionId: string,
): Promise<Omit<VerifiedSignIn, 'language'>> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['mobile', 'deviceName'])
    .where('sessions.id', '=', sessionId)
    .where('needsPanCheck', 'is', true)
    .where('mobile', 'is not', null)
    .$narrowType<{ mobile: string }>()
    .forUpdate('sessions')
    .executeTakeFirstOrThrow(() => new ApiError('pan-check-not-required'));
}

export async function passPanCheck(
  context: Context,
  { userId, sessionId }: BorrowerCaller,
  pan: string,
): Promise<void> {
  await verifyPan(context, userId, pan);
  await runInTransaction(context, async (context) => {
    const { numUpdatedRows } = await context.db
      .updateTable('sessions')
      .set({ needsPanCheck: false })
      .where('id', '=', sessionId)
      .where('needsPanCheck', 'is', true)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    // Another pending session could otherwise still detach the number that was just confirmed.
    await deletePanCheckSessions(context, userId);
    await confirmOwnership(context, userId);
  });
}

export function startFreshAccount(
  context: Context,
  { userId, sessionId }: BorrowerCaller,
  language: Language,
): Promise<SignedIn> {
  return runInTransaction(context, async (context) => {
    const pendingSignIn = await getPendingPanCheck(context, sessionId);
    await lockMobile(context, pendingSignIn.mobile);
    await detachMobile(context, userId);
    return signIn(context, { ...pendingSignIn, language });
  });
}
