// Carriers give a number to a new owner after 90 idle days, so a code alone does not prove that
// its holder owns an account whose number was last verified before that.
import { ApiError } from '@app/core/api/errors.ts';
import { DAY_MS } from '@app/core/calendar.ts';
import { getNow, runInTransaction, type Context } from '../../context.ts';
import { acquireAdvisoryLock } from '../../db/advisory-lock.ts';
import type { RateLimit } from '../../db/rate-limiter.ts';
import { sendNotification } from '../notifications/service.ts';
import { deletePanCheckSessions } from './sessions.ts';

const MOBILE_REASSIGNMENT_MS = 90 * DAY_MS;

const PAN_ATTEMPT_LIMIT: RateLimit = {
  name: 'pan-attempts',
  maxCount: 5,
  windowSeconds: DAY_MS / 1000,
  errorCode: 'pan-attempt-limit',
};

interface MobileHolder {
  userId: string;
  hasProfile: boolean;
  isIdle: boolean;
}

/** Locks the number until the transaction ends, and returns the account that holds it. */
export async function lockMobile(
  { db, ports }: Context,
  mobile: string,
): Promise<MobileHolder | undefined> {
  await acquireAdvisoryLock(db, mobile);
  const user = await db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['id', 'mobileVerifiedAt', 'profiles.version as profileVersion'])
    .where('mobile', '=', mobile)
    .executeTakeFirst();
  if (!user) return undefined;
  const idleMs = ports.clock.now().getTime() - Date.parse(user.mobileVerifiedAt);
  return {
    userId: user.id,
    hasProfile: user.profileVersion !== null,
    isIdle: idleMs > MOBILE_REASSIGNMENT_MS,
  };
}

export async function markMobileVerified(context: Context, userId: string): Promise<void> {
  await context.db
    .updateTable('users')
    .set({ mobileVerifiedAt: getNow(context) })
    .where('id', '=', userId)
    .execute();
}

/** The account's own devices stay signed in, so that its owner can attach another number. */
export async function detachMobile(context: Context, userId: string): Promise<void> {
  await context.db.updateTable('users').set({ mobile: null }).where('id', '=', userId).execute();
  await deletePanCheckSessions(context, userId);
  await sendNotification(context, userId, {
    template: 'profile:notifications.mobileDetached',
    subject: { kind: 'profile' },
  });
}

export async function verifyPan(
  { db, keyring, rateLimiter }: Context,
  userId: string,
  pan: string,
): Promise<void> {
  const { panHash } = await db
    .selectFrom('profiles')
    .select('panHash')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('profile-required'));
  await rateLimiter.consume(PAN_ATTEMPT_LIMIT, userId);
  if (keyring.hash('pan', pan) !== panHash) throw new ApiError('pan-incorrect');
  await rateLimiter.refund(PAN_ATTEMPT_LIMIT, userId);
}

export function changeMobile(context: Context, userId: string, mobile: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const holder = await lockMobile(context, mobile);
    if (holder && holder.userId !== userId) {
      if (!holder.isIdle) throw new ApiError('mobile-in-use');
      await detachMobile(context, holder.userId);
    }
    await deletePanCheckSessions(context, userId);
    await context.db
      .updateTable('users')
      .set({ mobile, mobileVerifiedAt: getNow(context) })
      .where('id', '=', userId)
      .execute();
    await sendNotification(context, userId, {
      template: 'profile:notifications.mobileChanged',
      subject: { kind: 'privacy' },
    });
  });
}
