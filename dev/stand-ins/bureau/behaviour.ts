import type { ChallengeKind } from './challenges.ts';

/** `slow`, `hanging` and `malformed` process the request first, so only its reply is affected. */
export const BUREAU_MODES = ['normal', 'slow', 'down', 'hanging', 'malformed'] as const;

export type FailureCode =
  | 'NO_HIT'
  | 'THIN_FILE'
  | 'CUSTOMER_NOT_FOUND'
  | 'CUSTOMER_LOCKED'
  | 'MULTIPLE_HITS'
  | 'SSN_EXISTS'
  | 'NAME_MISMATCH'
  | 'AUTHENTICATION_REQUIRED'
  | 'EXCEED_ATTEMPTS_ALLOWED'
  | 'NO_QUESTIONS_REMAINING'
  | 'ASSET_EXPIRED'
  | 'ASSET_NOT_FOUND'
  | 'SUBSEQUENT_ORDER_NOT_ALLOWED'
  | 'FAILURE'
  | 'FATAL';

export interface BureauBehaviour {
  mode: (typeof BUREAU_MODES)[number];
  /** The delay of each reply in `slow` mode. */
  delayMs: number;
  /** Every order is refused with this code. */
  failureCode: FailureCode | null;
  /** The first question of a challenge. With null, orders succeed without one. */
  challengeKind: ChallengeKind | null;
  challengesOnRefresh: boolean;
  /** For a PAN that has no persona. */
  generatedAccountCount: number;
}

export const DEFAULT_BEHAVIOUR: BureauBehaviour = {
  mode: 'normal',
  delayMs: 5000,
  failureCode: null,
  challengeKind: 'code',
  challengesOnRefresh: false,
  generatedAccountCount: 4,
};
