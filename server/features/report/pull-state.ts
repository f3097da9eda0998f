import { ApiError, type ErrorCode } from '@app/core/api/errors.ts';
import type { BureauDetails, ScoreCheck } from '@app/core/api/report.ts';
import { toMonth, type Day, type Month } from '@app/core/calendar.ts';
import { getNextRefreshDay } from '@app/core/credit/refresh-date.ts';
import type { Selectable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { getToday, type Context } from '../../context.ts';
import { prepareRead, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import type { Tables } from '../../db/tables/index.ts';
import type { BureauChallenge, BureauCustomer } from '../../ports/bureau-client.ts';
import { selectHasConsent } from '../consents/service.ts';
import type { FullProfile } from '../profile/service.ts';
import { selectCurrentMonth, selectSnapshots } from './snapshot-queries.ts';

export const MAX_ORDER_ATTEMPTS = 3;

export type Order = Omit<
  Selectable<Tables['bureau_orders']>,
  'userId' | 'month' | 'challengeEncrypted'
>;

/** All that decides the next step of a borrower's pull in the current month. */
export interface PullState {
  userId: string;
  month: Month;
  profile: Pick<
    FullProfile,
    'fullName' | 'birthDate' | 'pan' | 'pincode' | 'identityVersion' | 'isIdentityVerified'
  >;
  mobile: string | null;
  purgeOn: Day | null;
  hasBureauConsent: boolean;
  hasDataUseConsent: boolean;
  details: BureauDetails | null;
  /** May belong to an earlier `identityVersion`. */
  order: Order | null;
  challenge: BureauChallenge | null;
  latestSnapshot: {
    id: string;
    pulledOn: Day;
    identityVersion: number;
    hasBureauRecord: boolean;
  } | null;
}

const queryPullState = prepareRead((context, { userId }: BorrowerPlaceholders) => {
  const { db } = context;
  const orderQuery = db
    .selectFrom('bureau_orders')
    .where('userId', '=', userId)
    .where('month', '=', selectCurrentMonth(context));
  const latestSnapshotQuery = selectSnapshots(context, userId)
    .select(['id', 'pulledOn', 'identityVersion', 'hasBureauRecord'])
    .limit(1);
  return db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .leftJoin('bureau_customers', 'bureau_customers.userId', 'profiles.userId')
    .select([
      'fullName',
      'birthDate',
      'panEncrypted',
      'pincode',
      'identityVersion',
      'isIdentityVerified',
    ])
    .select(['mobile', 'purgeOn', 'detailsEncrypted'])
    .select([
      selectHasConsent(context, userId, { purpose: 'bureau' }).as('hasBureauConsent'),
      selectHasConsent(context, userId, { purpose: 'data-use' }).as('hasDataUseConsent'),
      jsonObjectFrom(
        orderQuery.select(['id', 'identityVersion', 'attemptCount', 'status', 'leaseExpiresAt']),
      ).as('order'),
      orderQuery.select('challengeEncrypted').as('challengeEncrypted'),
      jsonObjectFrom(latestSnapshotQuery).as('latestSnapshot'),
    ])
    .where('profiles.userId', '=', userId);
});

/** Returns null for a borrower who has no profile or no longer exists. */
export async function findPullState(context: Context, userId: string): Promise<PullState | null> {
  const { keyring } = context;
  const month = toMonth(getToday(context));
  const [row] = await queryPullState(context, { userId });
  if (!row) return null;

  const { fullName, birthDate, pincode, identityVersion, isIdentityVerified, ...rest } = row;
  const { panEncrypted, detailsEncrypted, challengeEncrypted, ...state } = rest;
  const pan = keyring.decrypt('profiles.panEncrypted', userId, panEncrypted).toString();
  const details =
    detailsEncrypted &&
    keyring.decrypt('bureau_customers.detailsEncrypted', userId, detailsEncrypted);
  const challenge =
    state.order &&
    challengeEncrypted &&
    keyring.decrypt('bureau_orders.challengeEncrypted', state.order.id, challengeEncrypted);
  return {
    ...state,
    userId,
    month,
    profile: { fullName, birthDate, pan, pincode, identityVersion, isIdentityVerified },
    details: details && (JSON.parse(details.toString()) as BureauDetails),
    challenge: challenge && (JSON.parse(challenge.toString()) as BureauChallenge),
  };
}

export async function requirePullState(context: Context, userId: string): Promise<PullState> {
  const state = await findPullState(context, userId);
  if (!state) throw new ApiError('profile-required');
  return state;
}

/** Returns why the bureau must not be called for this borrower, or null if it may be. */
export function findPullRefusal(state: PullState): ErrorCode | null {
  if (!state.hasBureauConsent) return 'bureau-consent-required';
  if (!state.hasDataUseConsent) return 'data-use-consent-required';
  return state.mobile === null || state.purgeOn !== null ? 'bureau-pulls-paused' : null;
}

/** Returns what the bureau is told about the borrower, or throws why it must be told nothing. */
export function requireCustomer(state: PullState): BureauCustomer {
  const { details, mobile } = state;
  const refusal = findPullRefusal(state);
  if (refusal || !details || !mobile) throw new ApiError(refusal ?? 'bureau-details-required');
  const { fullName, birthDate, pan, pincode } = state.profile;
  return { ...details, fullName, birthDate, pan, pincode, mobile };
}

/** Returns this month's order unless an edit of name, birth date or PAN has voided it. */
export function getValidOrder({ order, profile }: PullState): Order | null {
  return order?.identityVersion === profile.identityVersion ? order : null;
}

export function toCompletedCheck(
  { id, pulledOn }: { id: string; pulledOn: Day },
  isCached: boolean,
): ScoreCheck {
  return {
    status: 'completed',
    snapshotId: id,
    pulledOn,
    nextRefreshOn: getNextRefreshDay(pulledOn),
    isCached,
  };
}

/** Returns the completed check if this month's report has been pulled for the present identity. */
export function findCachedCheck({ latestSnapshot, month, profile }: PullState): ScoreCheck | null {
  if (latestSnapshot?.identityVersion !== profile.identityVersion) return null;
  return toMonth(latestSnapshot.pulledOn) === month ? toCompletedCheck(latestSnapshot, true) : null;
}

export function toScoreCheck(state: PullState): ScoreCheck {
  const { details, hasBureauConsent: hasConsent, challenge } = state;
  if (!hasConsent) return { status: 'not-started', details, hasConsent };
  const cachedCheck = findCachedCheck(state);
  if (cachedCheck) return cachedCheck;
  const leaseExpiresAt = state.order?.leaseExpiresAt;
  if (leaseExpiresAt && Date.parse(leaseExpiresAt) > Date.now()) return { status: 'in-progress' };

  const order = getValidOrder(state);
  if (order && challenge) {
    return { status: 'challenge', questions: challenge.questions, wasAnswerRejected: false };
  }
  if (order?.status === 'no-record') {
    return { status: 'no-record', remainingAttemptCount: MAX_ORDER_ATTEMPTS - order.attemptCount };
  }
  return { status: 'not-started', details, hasConsent };
}
