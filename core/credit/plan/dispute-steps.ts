// Steps that correct the report. None suggests disputing an entry merely because it is harmful.
import { closeAccount } from '../model/account-changes.ts';
import { getDebt } from '../model/cards.ts';
import { computeRisk } from '../model/scorecard.ts';
import type { AlertCause } from '../monitoring/findings.ts';
import type { ReportAccount } from '../report.ts';
import type { Concern } from './concerns.ts';
import type { PlanFacts } from './plan-facts.ts';
import type { StepDraft, StepKind } from './step.ts';

/** Returns what replaces `account` if the concern is upheld. An unknown value stays as it is. */
function correctAccount(
  account: ReportAccount,
  { reason }: Concern,
  { pulledOn }: PlanFacts,
): ReportAccount[] {
  switch (reason) {
    case 'not-mine':
    case 'duplicate':
      return [];
    case 'already-closed':
      return [closeAccount(account, pulledOn)];
    default:
      return [account];
  }
}

function draftConcernStep(account: ReportAccount, concern: Concern, facts: PlanFacts): StepDraft {
  const { report, pulledOn } = facts;
  return {
    kind: concern.kind,
    account,
    disputeId: concern.dispute?.id,
    params: { balance: getDebt(account), context: concern.dispute?.status ?? '' },
    computeRiskAfter() {
      const accounts = report.accounts.flatMap((other) =>
        other === account ? correctAccount(account, concern, facts) : other,
      );
      return computeRisk({ ...report, accounts }, pulledOn);
    },
  };
}

function draftCountedStep(kind: StepKind, count: number): StepDraft[] {
  return count > 0 ? [{ kind, params: { count } }] : [];
}

function countOpenAlerts({ monitoring }: PlanFacts, causes: AlertCause[]): number {
  return monitoring.alerts.filter(
    ({ cause, status }) => status === 'open' && causes.includes(cause),
  ).length;
}

/** Counts the disputes about enquiries and personal details. */
function countOtherDisputes({ report, concerns }: PlanFacts): number {
  const accountIds = new Set(report.accounts.map(({ id }) => id));
  return [...concerns].filter(([itemId, { dispute }]) => dispute && !accountIds.has(itemId)).length;
}

export function draftDisputeSteps(facts: PlanFacts): StepDraft[] {
  const changeCount = countOpenAlerts(facts, ['new-enquiry', 'new-address', 'new-phone']);
  const mismatchCount = countOpenAlerts(facts, ['name-mismatch', 'birth-date-mismatch']);
  return [
    ...facts.report.accounts.flatMap((account) => {
      const concern = facts.concerns.get(account.id);
      return concern ? draftConcernStep(account, concern, facts) : [];
    }),
    ...draftCountedStep('review-alerts', changeCount),
    ...draftCountedStep('check-identity', mismatchCount),
    ...draftCountedStep('follow-other-disputes', countOtherDisputes(facts)),
  ];
}
