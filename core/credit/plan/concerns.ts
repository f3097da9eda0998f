// A concern is a reason to doubt an account: a dispute, a closed-loan claim, a report error or an
// unanswered new-account alert. An account with a concern never gets a payment step.
import type { Correction } from '../monitoring/correction.ts';
import type { DisputeStatus } from '../monitoring/dispute-clock.ts';
import type { DisputeReason } from '../monitoring/dispute-reasons.ts';
import type { AlertCause, AlertStatus } from '../monitoring/findings.ts';
import type { StepKind } from './step.ts';

interface AlertState {
  itemId: string;
  cause: AlertCause;
  status: AlertStatus;
}

interface DisputeState {
  id: string;
  itemId: string;
  reason: DisputeReason;
  status: DisputeStatus;
  correction: Correction | null;
}

export interface MonitoringState {
  /** Those whose cause the report still shows, and that no own application explains. */
  alerts: AlertState[];
  /** Oldest first. */
  disputes: DisputeState[];
  /** Accounts that the borrower says are closed and the report does not. */
  claimedAccountIds: string[];
}

export interface Concern {
  kind: StepKind;
  /** Null while it is unknown whether anything is wrong. */
  reason: DisputeReason | null;
  dispute?: DisputeState;
}

/** Dismissing one of these alerts does not correct the error, so its concern remains. */
const CONCERN_BY_ERROR: Partial<Record<AlertCause, Concern>> = {
  'duplicate-account': { kind: 'dispute-duplicate', reason: 'duplicate' },
  'closed-with-balance': { kind: 'dispute-balance', reason: 'wrong-balance' },
  'late-before-opening': { kind: 'dispute-dates', reason: 'wrong-dates' },
};

/** A dispute is pending while it is open, and when upheld until a report shows a change. */
function isDisputePending({ status, correction }: DisputeState): boolean {
  return status !== 'rejected' && (correction === null || correction === 'not-corrected');
}

/** Reports check only the newest dispute of an item and reason, so an older one's result is stale. */
function listCurrentDisputes(disputes: DisputeState[]): DisputeState[] {
  const getKey = ({ itemId, reason }: DisputeState): string => `${itemId}:${reason}`;
  const newestByKey = new Map(disputes.map((dispute) => [getKey(dispute), dispute]));
  return disputes.filter((dispute) => newestByKey.get(getKey(dispute)) === dispute);
}

/** Returns one concern per item id. A dispute replaces a claim, and a claim replaces an alert. */
export function findConcerns(state: MonitoringState): Map<string, Concern> {
  const concerns = new Map<string, Concern>();
  for (const { itemId, cause, status } of state.alerts) {
    const errorConcern = CONCERN_BY_ERROR[cause];
    if (errorConcern && (status === 'open' || status === 'dismissed')) {
      concerns.set(itemId, errorConcern);
    } else if (cause === 'new-account' && status === 'open' && !concerns.has(itemId)) {
      concerns.set(itemId, { kind: 'check-account', reason: null });
    }
  }
  for (const accountId of state.claimedAccountIds) {
    concerns.set(accountId, { kind: 'dispute-closure', reason: 'already-closed' });
  }
  for (const dispute of listCurrentDisputes(state.disputes)) {
    const { itemId, reason } = dispute;
    // A claim that outlives its rejected dispute leads to that dispute, not to a second one.
    const isClaimed = reason === 'already-closed' && concerns.get(itemId)?.reason === reason;
    if (isDisputePending(dispute) || isClaimed) {
      concerns.set(itemId, { kind: 'follow-dispute', reason, dispute });
    }
  }
  return concerns;
}
