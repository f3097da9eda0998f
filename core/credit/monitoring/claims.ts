// A claim is the borrower's statement that a loan is closed.
import { addDays, type Day } from '../../calendar.ts';
import { isClosedAccount } from '../obligations.ts';
import type { ReportAccount } from '../report.ts';
import type { Finding } from './findings.ts';
import { toAccountItem } from './items.ts';
import { isSameLender, isSimilarLender } from './lender-names.ts';

/** The time that a lender has to report a closure. */
const REPORTING_GRACE_DAYS = 30;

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

export interface CheckedClaim extends ClaimedAccount {
  typeCode: string | null;
  closedOn: Day;
  verdict: ClaimVerdict;
  pendingReason: PendingReason | null;
  reportedStatus: ReportAccount['status'] | null;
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
  return candidates.find((account) => !isClosedAccount(account)) ?? candidates[0] ?? null;
}

export function getGraceEndDay(closedOn: Day): Day {
  return addDays(closedOn, REPORTING_GRACE_DAYS);
}

function judgeClosure(closedOn: Day, account: ReportAccount, pulledOn: Day): ClaimVerdict {
  if (isClosedAccount(account)) return 'ok';
  const hasLenderReported = account.reportedOn !== null && account.reportedOn > closedOn;
  const isGraceOver = pulledOn >= getGraceEndDay(closedOn);
  return hasLenderReported || isGraceOver ? 'mismatch' : 'pending';
}

export function checkClaim(
  claim: CheckedClaim,
  accounts: ReportAccount[],
  pulledOn: Day,
): CheckedClaim {
  const account = findClaimedAccount(claim, accounts);
  if (account === null) {
    // A closed account leaves the report in time, which does not undo its verification.
    if (claim.verdict === 'ok') return claim;
    return {
      ...claim,
      verdict: 'pending',
      pendingReason: 'no-matching-account',
      reportedStatus: null,
    };
  }
  const verdict = judgeClosure(claim.closedOn, account, pulledOn);
  return {
    accountId: account.id,
    lender: account.lender,
    last4: account.last4,
    typeCode: account.typeCode,
    closedOn: claim.closedOn,
    verdict,
    pendingReason: verdict === 'pending' ? 'awaiting-lender' : null,
    reportedStatus: account.status,
  };
}

export function findClosureMismatches(
  claims: CheckedClaim[],
  accounts: ReportAccount[],
): Finding[] {
  const mismatchedIds = new Set(
    claims.filter(({ verdict }) => verdict === 'mismatch').map(({ accountId }) => accountId),
  );
  return accounts
    .filter(({ id }) => mismatchedIds.has(id))
    .map((account) => ({ cause: 'closure-mismatch', item: toAccountItem(account) }));
}
