// Which what-ifs a report allows, and how the simulator's inputs become a scenario.
import { z } from 'zod';
import { monthCountField } from '../../api/fields.ts';
import { chargesField as optionalRupeesField } from '../../loan/fields.ts';
import { LOAN_LIMITS } from '../../loan/limits.ts';
import { isLiableFor } from '../obligations.ts';
import type { ReportAccount } from '../report.ts';
import { getArrears, hasArrears } from './account-changes.ts';
import { listOwnOpenAccounts } from './borrowing.ts';
import { getDebt, listOpenCards } from './cards.ts';
import type { Scenario } from './simulator.ts';

export const MAX_WAIT_MONTHS = 24;

export interface ScenarioOptions {
  payableCards: ReportAccount[];
  clearableAccounts: ReportAccount[];
  closableCards: ReportAccount[];
  missableAccounts: ReportAccount[];
}

/** Each record is keyed by account id. A blank number is 0. */
export interface ScenarioInput {
  cardPayments: Record<string, string | number>;
  clearedAccountIds: Record<string, boolean | undefined>;
  closedAccountIds: Record<string, boolean | undefined>;
  missedAccountIds: Record<string, boolean | undefined>;
  newLoanAmount: string | number;
  waitMonths: string;
}

/** The overdue part of the balance has a control of its own. */
export function getMaxCardPayment(card: ReportAccount): number {
  return Math.ceil(getDebt(card) - getArrears(card));
}

export function listScenarioOptions(accounts: ReportAccount[]): ScenarioOptions {
  const cards = listOpenCards(accounts);
  return {
    payableCards: cards.filter((card) => getMaxCardPayment(card) > 0),
    clearableAccounts: accounts.filter((account) => isLiableFor(account) && hasArrears(account)),
    closableCards: cards,
    missableAccounts: listOwnOpenAccounts(accounts),
  };
}

export function createEmptyInput({ payableCards }: ScenarioOptions): ScenarioInput {
  return {
    cardPayments: Object.fromEntries(payableCards.map(({ id }) => [id, '0'])),
    clearedAccountIds: {},
    closedAccountIds: {},
    missedAccountIds: {},
    newLoanAmount: '0',
    waitMonths: '0',
  };
}

const checkedIdsField = z
  .record(z.string(), z.boolean().optional())
  .transform((isCheckedById) => Object.keys(isCheckedById).filter((id) => isCheckedById[id]));

const newLoanField = optionalRupeesField.refine(
  (amount) => amount <= LOAN_LIMITS.amount.max,
  'loan-amount-range',
);

const waitMonthsField = z
  .string()
  .transform((text): string | number => text.trim() || 0)
  .pipe(monthCountField)
  .refine((monthCount) => monthCount <= MAX_WAIT_MONTHS, 'wait-too-long');

export function createScenarioSchema({
  payableCards,
}: ScenarioOptions): z.ZodType<Scenario, ScenarioInput> {
  const paymentFields = payableCards.map((card) => {
    const isWithinBalance = (amount: number): boolean => amount <= getMaxCardPayment(card);
    return [card.id, optionalRupeesField.refine(isWithinBalance, 'payment-above-balance')] as const;
  });
  return z.object({
    cardPayments: z.object(Object.fromEntries(paymentFields)),
    clearedAccountIds: checkedIdsField,
    closedAccountIds: checkedIdsField,
    missedAccountIds: checkedIdsField,
    newLoanAmount: newLoanField,
    waitMonths: waitMonthsField,
  });
}
