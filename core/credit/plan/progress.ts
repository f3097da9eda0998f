// Carries the borrower's marks from one plan to the next, and checks them against each new report.
import type { Day } from '../../calendar.ts';
import { hasArrears } from '../model/account-changes.ts';
import { listOwnOpenAccounts } from '../model/borrowing.ts';
import { findAccountErrors } from '../monitoring/report-errors.ts';
import { isClosedAccount, isOpenAccount } from '../obligations.ts';
import type { CreditReport, ReportAccount } from '../report.ts';
import { computeDebtAboveTarget, MIN_CARD_PAYMENT } from './payment-steps.ts';
import type { PlanStep, StepKind, StepStatus } from './step.ts';

interface Evidence {
  /** The step's account, unless the new report lacks it. */
  account: ReportAccount | undefined;
  accounts: ReportAccount[];
  erroneousAccountIds: Set<string>;
}

/** A balance that falls to 0 through a settlement or a write-off was not repaid. */
function isInGoodStanding(account: ReportAccount): boolean {
  return (isOpenAccount(account) || isClosedAccount(account)) && !hasArrears(account);
}

const isUpToDate = ({ account }: Evidence): boolean => !!account && isInGoodStanding(account);
const isClosed = ({ account }: Evidence): boolean => !!account && isClosedAccount(account);
const isCardPaidDown = ({ account }: Evidence): boolean =>
  !!account && isInGoodStanding(account) && computeDebtAboveTarget(account) < MIN_CARD_PAYMENT;
const isErrorCorrected = ({ account, erroneousAccountIds }: Evidence): boolean =>
  !account || !erroneousAccountIds.has(account.id);

const CHECK_BY_KIND: Partial<Record<StepKind, (evidence: Evidence) => boolean>> = {
  'clear-overdue': isUpToDate,
  'ask-overdue-amount': isUpToDate,
  'contact-guaranteed-borrower': isUpToDate,
  'ask-about-suit': ({ account }) => account?.suit === null,
  'repay-written-off': ({ account }) =>
    !!account && account.status !== 'settled' && !hasArrears(account),
  'close-settled': isClosed,
  'pay-down-card': isCardPaidDown,
  'pay-off-card': isCardPaidDown,
  'dispute-closure': isClosed,
  'dispute-duplicate': isErrorCorrected,
  'dispute-balance': isErrorCorrected,
  'dispute-dates': isErrorCorrected,
  'start-history': ({ accounts }) => listOwnOpenAccounts(accounts).length > 0,
};

/** A step that a report has confirmed is final. */
export function setStepStatus(step: PlanStep, status: StepStatus): PlanStep {
  if (status === step.status || step.verification === 'confirmed') return step;
  const isVerifiable = status === 'done' && step.kind in CHECK_BY_KIND;
  return { ...step, status, verification: isVerifiable ? 'awaiting-report' : null };
}

/**
 * Checks the previous plan's steps against a new report. It confirms a step whether or not the
 * borrower marked it, and drops those that the report before it confirmed.
 */
export function verifySteps(
  steps: PlanStep[],
  { accounts }: CreditReport,
  pulledOn: Day,
): PlanStep[] {
  const accountsById = new Map(accounts.map((account) => [account.id, account]));
  const errors = findAccountErrors(accounts, pulledOn);
  // The bureau's order decides which entry of a pair is flagged, so both count as erroneous.
  const erroneousAccountIds = new Set(
    errors.flatMap(({ item }) => [item.id, ...item.duplicateIds]),
  );
  return steps
    .filter(({ verification }) => verification !== 'confirmed')
    .map((step) => {
      const isShown = CHECK_BY_KIND[step.kind];
      if (!isShown || step.status === 'dismissed') return step;
      const account = step.account ? accountsById.get(step.account.id) : undefined;
      if (isShown({ account, accounts, erroneousAccountIds })) {
        return { ...step, status: 'done', verification: 'confirmed' };
      }
      return step.status === 'done' ? { ...step, verification: 'not-shown-yet' } : step;
    });
}

/** Gives `steps` the marks of `previousSteps`, and appends the confirmed ones among those. */
export function carryOverProgress(steps: PlanStep[], previousSteps: PlanStep[]): PlanStep[] {
  const previousById = new Map(previousSteps.map((step) => [step.id, step]));
  const stepIds = new Set(steps.map(({ id }) => id));
  return [
    ...steps.map((step) => {
      const previous = previousById.get(step.id);
      if (!previous || previous.verification === 'confirmed') return step;
      return { ...step, status: previous.status, verification: previous.verification };
    }),
    ...previousSteps.filter(
      ({ id, verification }) => verification === 'confirmed' && !stepIds.has(id),
    ),
  ];
}

export function findNextStep(steps: PlanStep[]): PlanStep | null {
  return steps.find(({ status }) => status === 'todo') ?? null;
}
