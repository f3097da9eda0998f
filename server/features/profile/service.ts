import { ApiError } from '@app/core/api/errors.ts';
import type { Profile, ProfileInput } from '@app/core/api/profile.ts';
import { computeAge } from '@app/core/calendar.ts';
import { ADULT_AGE, findEligibilityGaps } from '@app/core/eligibility.ts';
import { getNow, getToday, runInTransaction, type Context } from '../../context.ts';
import { acquireAdvisoryLock } from '../../db/advisory-lock.ts';
import { prepareRead, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import { prepareQuery } from '../../db/prepared-query.ts';
import { sendNotification } from '../notifications/service.ts';

const PROFILE_COLUMNS = [
  'fullName',
  'birthDate',
  'maskedPan',
  'employmentType',
  'employerName',
  'monthlyIncome',
  'pincode',
  'hasBankAccount',
  'isResident',
  'isIdentityVerified',
] as const;

const IDENTITY_FIELDS = ['fullName', 'birthDate', 'pan'] as const;

/** Holds the PAN in the clear, so it goes only to the bureau and to the chosen lender. */
export interface FullProfile extends Profile {
  pan: string;
  version: number;
  identityVersion: number;
}

const lockUserRow = prepareQuery(({ db }, { userId }: BorrowerPlaceholders) =>
  db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate(),
);

/** Serialises the transactions that change one borrower's records. Take it before other locks. */
export async function lockBorrower(context: Context, userId: string): Promise<void> {
  await lockUserRow(context, { userId });
}

const queryProfile = prepareRead(({ db }, { userId }: BorrowerPlaceholders) =>
  db.selectFrom('profiles').select(PROFILE_COLUMNS).where('userId', '=', userId),
);

export async function findProfile(context: Context, userId: string): Promise<Profile | null> {
  const [row] = await queryProfile(context, { userId });
  return row ? { ...row, eligibilityGaps: findEligibilityGaps(row, getToday(context)) } : null;
}

async function findFullProfile(context: Context, userId: string): Promise<FullProfile | null> {
  const row = await context.db
    .selectFrom('profiles')
    .select([...PROFILE_COLUMNS, 'panEncrypted', 'version', 'identityVersion'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) return null;
  const { panEncrypted, ...profile } = row;
  return {
    ...profile,
    pan: context.keyring.decrypt('profiles.panEncrypted', userId, panEncrypted).toString(),
    eligibilityGaps: findEligibilityGaps(profile, getToday(context)),
  };
}

export async function requireFullProfile(context: Context, userId: string): Promise<FullProfile> {
  const profile = await findFullProfile(context, userId);
  if (!profile) throw new ApiError('profile-required');
  return profile;
}

/** Returns whether anything changed. An unchanged profile keeps its version, and so its offers. */
export function saveProfile(
  context: Context,
  userId: string,
  input: ProfileInput,
): Promise<boolean> {
  return runInTransaction(context, async (context) => {
    if (computeAge(input.birthDate, getToday(context)) < ADULT_AGE) throw new ApiError('under-age');
    await lockBorrower(context, userId);
    const stored = await findFullProfile(context, userId);
    const { pan = stored?.pan, ...details } = input;
    if (pan === undefined) throw new ApiError('invalid-request', {}, { pan: 'required' });

    const submitted = { ...details, pan };
    const isFieldChanged = (field: keyof ProfileInput): boolean =>
      submitted[field] !== stored?.[field];
    if (!(Object.keys(submitted) as (keyof ProfileInput)[]).some(isFieldChanged)) return false;
    const isIdentityChanged = IDENTITY_FIELDS.some(isFieldChanged);
    if (isIdentityChanged && stored?.isIdentityVerified) throw new ApiError('identity-locked');

    const row = {
      ...details,
      panEncrypted: context.keyring.encrypt('profiles.panEncrypted', userId, pan),
      panHash: context.keyring.hash('pan', pan),
      maskedPan: pan.slice(-4).padStart(pan.length, '•'),
      version: (stored?.version ?? 0) + 1,
      identityVersion: (stored?.identityVersion ?? 0) + (isIdentityChanged ? 1 : 0),
      updatedAt: getNow(context),
    };
    await context.db
      .insertInto('profiles')
      .values({ userId, ...row })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
      .execute();
    return true;
  });
}

/** Voids the verification, and with it the bureau key, and tells the borrower why. */
async function revokeVerification(
  context: Context,
  userId: string,
  reason: 'panMoved' | 'identityUnlocked',
): Promise<void> {
  const { numUpdatedRows } = await context.db
    .updateTable('profiles')
    .set((eb) => ({
      isIdentityVerified: false,
      version: eb('version', '+', 1),
      identityVersion: eb('identityVersion', '+', 1),
    }))
    .where('userId', '=', userId)
    .where('isIdentityVerified', 'is', true)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;
  await sendNotification(context, userId, {
    template: `profile:notifications.${reason}`,
    subject: { kind: 'profile' },
  });
}

/**
 * Gives the PAN to this account after the bureau's challenge, taking it from any other. Returns
 * false, and changes nothing, if the identity was edited after `identityVersion`.
 */
export function markIdentityVerified(
  context: Context,
  userId: string,
  identityVersion: number,
): Promise<boolean> {
  return runInTransaction(context, async (context) => {
    const { db } = context;
    await lockBorrower(context, userId);
    const profile = await db
      .selectFrom('profiles')
      .select(['panHash', 'isIdentityVerified'])
      .where('userId', '=', userId)
      .where('identityVersion', '=', identityVersion)
      .executeTakeFirst();
    if (!profile) return false;
    if (profile.isIdentityVerified) return true;

    await acquireAdvisoryLock(db, profile.panHash);
    const previousOwner = await db
      .selectFrom('profiles')
      .select('userId')
      .where('panHash', '=', profile.panHash)
      .where((eb) => eb.ref('isIdentityVerified'))
      .executeTakeFirst();
    if (previousOwner) await revokeVerification(context, previousOwner.userId, 'panMoved');
    await db
      .updateTable('profiles')
      .set({ isIdentityVerified: true })
      .where('userId', '=', userId)
      .execute();
    return true;
  });
}

/** For staff: lets the borrower correct a verified name, birth date or PAN. */
export function unlockIdentity(context: Context, userId: string): Promise<void> {
  return runInTransaction(context, (context) =>
    revokeVerification(context, userId, 'identityUnlocked'),
  );
}
