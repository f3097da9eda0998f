// A claim is the borrower's statement that a loan is closed.
import { addDays, type Day } from '../../calendar.ts';
import type { ReportAccount } from '../report.ts';
import { isSameLender, isSimilarLender } from './lender-names.ts';

/** The time that a lender has to report a closure. */
export const REPORTING_GRACE_DAYS = 30;

export const CLAIM_VERDICTS = ['pending', 'ok', 'mismatch'] as const;
export type ClaimVerdict = (typeof CLAIM_VERDICTS)[number];

export const PENDING_REASONS = ['no-report', 'no-matching-account', 'awaiting-lender'] as const;
export type PendingReason = (typeof PENDING_REASONS)[number];

export interface ClaimedAccount {
  /** Null until the claim has matched an account. */
  accountId: string | null;
  lender: string;
  last4: string | null;
}

export interface ClaimResult {
  verdict: ClaimVerdict;
  pendingReason: PendingReason | null;
}

/** Among several matches, prefers the lender's exact name and then an entry that is not closed. */
export function findClaimedAccount(
  { accountId, lender, last4 }: ClaimedAccount,
  accounts: ReportAccount[],
): ReportAccount | null {
  if (accountId !== null) return accounts.find(({ id }) => id === accountId) ?? null;
  const similarAccounts = accounts.filter(
    (account) => account.last4?.toUpperCase() === last4 && isSimilarLender(lender, account.lender),
  );
  const exactAccounts = similarAccounts.filter((account) => isSameLender(lender, account.lender));
  const candidates = exactAccounts.length > 0 ? exactAccounts : similarAccounts;
  return candidates.find(({ status }) => status !== 'closed') ?? candidates[0] ?? null;
}

export function judgeClaim(
  closedOn: Day,
  account: Pick<ReportAccount, 'status' | 'reportedOn'> | null,
  pulledOn: Day,
): ClaimResult {
  if (account === null) return { verdict: 'pending', pendingReason: 'no-matching-account' };
  if (account.status === 'closed') return { verdict: 'ok', pendingReason: null };
  const hasLenderReported = account.reportedOn !== null && account.reportedOn > closedOn;
  const isGraceOver = pulledOn >= addDays(closedOn, REPORTING_GRACE_DAYS);
  return hasLenderReported || isGraceOver
    ? { verdict: 'mismatch', pendingReason: null }
    : { verdict: 'pending', pendingReason: 'awaiting-lender' };
}
