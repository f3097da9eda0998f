import { addMonths, type Day } from '../../calendar.ts';
import { listPaymentMonths } from '../obligations.ts';
import type { ReportAccount } from '../report.ts';
import {
  appendMonths,
  clearArrears,
  closeAccount,
  createPersonalLoan,
  missPayment,
  payArrears,
  payBalance,
} from './account-changes.ts';
import { estimateScoreChange, type PointRange } from './estimate.ts';
import { computeRisk, type CreditRecord } from './scorecard.ts';

const NEW_LOAN_ID = 'simulated-loan';

/** What a borrower does today, and how long they then wait. Any parts can be combined. */
export interface Scenario {
  clearedAccountIds?: string[];
  /** Rupees by account id, paid toward arrears. */
  arrearsPayments?: Record<string, number>;
  /** Rupees by account id, paid toward the rest of a card's balance. */
  cardPayments?: Record<string, number>;
  closedAccountIds?: string[];
  /** With `waitMonths`, the missed payment is made up in the first month. */
  missedAccountIds?: string[];
  newLoanAmount?: number;
  waitMonths?: number;
}

function applyToAccount(original: ReportAccount, scenario: Scenario, today: Day): ReportAccount {
  const { id } = original;
  // The history is fixed first, so that a payment never erases lateness already reported.
  let account = { ...original, history: listPaymentMonths(original, today) };
  if (scenario.clearedAccountIds?.includes(id)) account = clearArrears(account);
  account = payArrears(account, scenario.arrearsPayments?.[id] ?? 0);
  account = payBalance(account, scenario.cardPayments?.[id] ?? 0);
  if (scenario.closedAccountIds?.includes(id)) return closeAccount(account, today);

  const accountToday = scenario.missedAccountIds?.includes(id)
    ? missPayment(account, today)
    : account;
  if (!scenario.waitMonths) return accountToday;
  return appendMonths({ ...account, history: accountToday.history }, today, scenario.waitMonths);
}

function addLoan(record: CreditRecord, amount: number, today: Day): CreditRecord {
  const loan = createPersonalLoan(NEW_LOAN_ID, amount, today);
  const enquiry = {
    id: loan.id,
    lender: loan.lender,
    date: today,
    purposeCode: loan.typeCode,
    amount,
    controlNumber: null,
  };
  return { accounts: [...record.accounts, loan], enquiries: [...record.enquiries, enquiry] };
}

/** Returns the record as it would stand at the end of the scenario. */
function applyScenario(record: CreditRecord, scenario: Scenario, today: Day): CreditRecord {
  const { accounts, enquiries } = scenario.newLoanAmount
    ? addLoan(record, scenario.newLoanAmount, today)
    : record;
  return {
    accounts: accounts.map((account) => applyToAccount(account, scenario, today)),
    enquiries,
  };
}

export function computeScenarioRisk(record: CreditRecord, scenario: Scenario, today: Day): number {
  const endDay = addMonths(today, scenario.waitMonths ?? 0);
  return computeRisk(applyScenario(record, scenario, today), endDay);
}

/** Estimates how far the scenario would move `score`, the bureau's score for `record`. */
export function simulateScenario(
  record: CreditRecord,
  score: number,
  scenario: Scenario,
  today: Day,
): PointRange {
  const riskReduction = computeRisk(record, today) - computeScenarioRisk(record, scenario, today);
  return estimateScoreChange(score, riskReduction);
}
