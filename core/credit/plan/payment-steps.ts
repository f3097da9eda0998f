// Steps that resolve a debt.
import { getArrears, hasArrears } from '../model/account-changes.ts';
import {
  computeBillSharePaid,
  computeCardUse,
  FULL_BILL_SHARE,
  getDebt,
  getLimit,
  listOpenCards,
  TARGET_CARD_USE,
} from '../model/cards.ts';
import { getWrittenOffDues } from '../model/defaults.ts';
import { getCurrentDpd } from '../model/lateness.ts';
import { toWholePercent } from '../model/numbers.ts';
import { computeScenarioRisk, type Scenario } from '../model/simulator.ts';
import { isLiableFor, isOwnAccount } from '../obligations.ts';
import type { ReportAccount } from '../report.ts';
import type { PlanFacts } from './plan-facts.ts';
import type { StepDraft } from './step.ts';

/** A smaller card payment is not worth a step. */
export const MIN_CARD_PAYMENT = 500;

type PaymentDraft = StepDraft & { scenario: Scenario };

/** The borrower appears to pay only part of each bill. */
export function isCarryingBalance(card: ReportAccount): boolean {
  return getDebt(card) >= MIN_CARD_PAYMENT && computeBillSharePaid([card]) < FULL_BILL_SHARE;
}

/** The target of a card with no reported limit is 0. */
export function computeDebtAboveTarget(card: ReportAccount): number {
  return Math.ceil(getDebt(card) - Math.round(getLimit(card) * TARGET_CARD_USE));
}

function draftArrearsStep(account: ReportAccount): PaymentDraft {
  const draft = { account, scenario: { clearedAccountIds: [account.id] } };
  const amount = Math.ceil(getArrears(account));
  if (!isOwnAccount(account)) return { ...draft, kind: 'contact-guaranteed-borrower' };
  if (getWrittenOffDues(account) > 0) return { ...draft, kind: 'repay-written-off', amount };
  const params = { dpd: account.dpd ?? 0 };
  return amount > 0
    ? { ...draft, kind: 'clear-overdue', amount, params }
    : { ...draft, kind: 'ask-overdue-amount', params };
}

function draftCardStep(card: ReportAccount): PaymentDraft[] {
  // The overdue part has a step of its own.
  const arrears = Math.ceil(getArrears(card));
  const amount = computeDebtAboveTarget(card) - arrears;
  if (amount < MIN_CARD_PAYMENT) return [];
  const draft = { account: card, amount, scenario: { cardPayments: { [card.id]: amount } } };
  const use = computeCardUse([card]);
  if (use === null) return isCarryingBalance(card) ? [{ ...draft, kind: 'pay-off-card' }] : [];
  const params = {
    context: arrears > 0 ? 'overdue' : '',
    limit: getLimit(card),
    usePercent: toWholePercent(use),
    targetPercent: toWholePercent(TARGET_CARD_USE),
  };
  return [{ ...draft, kind: 'pay-down-card', params }];
}

function draftSettledStep(account: ReportAccount): PaymentDraft {
  return { kind: 'close-settled', account, scenario: { closedAccountIds: [account.id] } };
}

/** Only the lender or a court can end a suit, so the step has no amount and no estimate. */
export function draftSuitSteps({ uncontestedAccounts }: PlanFacts): StepDraft[] {
  return uncontestedAccounts
    .filter((account) => isLiableFor(account) && account.suit !== null)
    .map((account) => ({ kind: 'ask-about-suit', account }));
}

/** Within each kind, the most overdue account or the most used card comes first. */
export function draftPaymentSteps(facts: PlanFacts): StepDraft[] {
  const { report, pulledOn, uncontestedAccounts: accounts } = facts;
  const drafts = [
    ...accounts
      .filter((account) => isLiableFor(account) && hasArrears(account))
      .sort((first, second) => getCurrentDpd(second) - getCurrentDpd(first))
      .map(draftArrearsStep),
    ...listOpenCards(accounts)
      .sort((first, second) => (computeCardUse([second]) ?? 0) - (computeCardUse([first]) ?? 0))
      .flatMap(draftCardStep),
    ...accounts
      .filter((account) => isOwnAccount(account) && account.status === 'settled')
      .map(draftSettledStep),
  ];
  return drafts.map(({ scenario, ...draft }) => ({
    ...draft,
    computeRiskAfter: () => computeScenarioRisk(report, scenario, pulledOn),
  }));
}
