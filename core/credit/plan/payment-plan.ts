// Spreads a monthly budget over the plan's open payment steps.
import { rupeesField } from '../../api/fields.ts';
import { addMonths, toMonth, type Day, type Month } from '../../calendar.ts';
import { estimateScoreChange, toPoints, type PointRange } from '../model/estimate.ts';
import { sumBy } from '../model/numbers.ts';
import { computeRisk } from '../model/scorecard.ts';
import { computeScenarioRisk, type Scenario } from '../model/simulator.ts';
import type { AccountReference } from '../report-changes.ts';
import type { CreditReport } from '../report.ts';
import type { PlanStep } from './step.ts';

export const PAYMENT_PLAN_MONTHS = 12;
const MIN_MONTHLY_BUDGET = 100;

export const monthlyBudgetField = rupeesField.refine(
  (budget) => budget >= MIN_MONTHLY_BUDGET,
  'budget-too-small',
);

/** A debt, or a payment toward one. */
export interface Debt {
  stepId: string;
  account: AccountReference;
  isArrears: boolean;
  amount: number;
}

export interface Payment extends Debt {
  completesStep: boolean;
}

export interface PaymentPlanInput {
  report: CreditReport;
  pulledOn: Day;
  steps: PlanStep[];
  /** In whole rupees, on top of the regular EMIs and bills. */
  monthlyBudget: number;
  today: Day;
}

export interface PaymentPlan {
  months: { month: Month; payments: Payment[] }[];
  /** What the steps still need after the last month. */
  remainingDebt: number;
  hasArrearsAfterFirstMonth: boolean;
  /** The gain from all the payments. Null when there is no score. */
  points: PointRange | null;
}

/** Returns the rupees that each debt gets from one month's budget. */
type Allocator = (debts: Debt[], budget: number) => Map<Debt, number>;

function allocateInOrder(debts: Debt[], budget: number): Map<Debt, number> {
  const amounts = new Map<Debt, number>();
  let unspent = budget;
  for (const debt of debts) {
    const amount = Math.min(debt.amount, unspent);
    amounts.set(debt, amount);
    unspent -= amount;
  }
  return amounts;
}

/** A share that a small debt does not need goes to the larger ones. */
function allocateEqually(debts: Debt[], budget: number): Map<Debt, number> {
  const amounts = new Map<Debt, number>();
  let unspent = budget;
  for (const debt of [...debts].sort((first, second) => first.amount - second.amount)) {
    const amount = Math.min(debt.amount, Math.floor(unspent / (debts.length - amounts.size)));
    amounts.set(debt, amount);
    unspent -= amount;
  }
  return amounts;
}

/** Returns each month's payments. */
function schedulePayments(debts: Debt[], budget: number, allocate: Allocator): Payment[][] {
  const schedule: Payment[][] = [];
  let unpaidDebts = debts;
  while (budget > 0 && unpaidDebts.length > 0 && schedule.length < PAYMENT_PLAN_MONTHS) {
    const amounts = allocate(unpaidDebts, budget);
    const getAmount = (debt: Debt): number => amounts.get(debt) ?? 0;
    const payments = unpaidDebts.map((debt) => ({
      ...debt,
      amount: getAmount(debt),
      completesStep: getAmount(debt) === debt.amount,
    }));
    schedule.push(payments.filter(({ amount }) => amount > 0));
    unpaidDebts = unpaidDebts
      .map((debt) => ({ ...debt, amount: debt.amount - getAmount(debt) }))
      .filter(({ amount }) => amount > 0);
  }
  return schedule;
}

export function listDebts(steps: PlanStep[]): Debt[] {
  return steps.flatMap(({ id, kind, account, amount, status }) => {
    if (status !== 'todo' || account === null || amount === null) return [];
    const isArrears = kind === 'clear-overdue' || kind === 'repay-written-off';
    return { stepId: id, account, isArrears, amount };
  });
}

export function sumDebts(debts: Debt[]): number {
  return sumBy(debts, ({ amount }) => amount);
}

export function toScenario(payments: Debt[]): Scenario {
  const arrearsPayments: Record<string, number> = {};
  const cardPayments: Record<string, number> = {};
  for (const { account, isArrears, amount } of payments) {
    const totals = isArrears ? arrearsPayments : cardPayments;
    totals[account.id] = (totals[account.id] ?? 0) + amount;
  }
  return { arrearsPayments, cardPayments };
}

/**
 * Follows the order of the steps, which puts arrears first. If the model rates the outcome below
 * an equal split, it orders the debts by gain per rupee, and failing that it splits equally.
 */
export function buildPaymentPlan(input: PaymentPlanInput): PaymentPlan {
  const { report, pulledOn, monthlyBudget, today } = input;
  const risk = computeRisk(report, pulledOn);
  const computeGain = (payments: Debt[]): number =>
    risk - computeScenarioRisk(report, toScenario(payments), pulledOn);

  const debts = listDebts(input.steps);
  const debtsByGainPerRupee = debts
    .map((debt) => ({ debt, gainPerRupee: computeGain([debt]) / debt.amount }))
    .sort((first, second) => second.gainPerRupee - first.gainPerRupee)
    .map(({ debt }) => debt);
  const equalSchedule = schedulePayments(debts, monthlyBudget, allocateEqually);
  const equalGain = computeGain(equalSchedule.flat());
  const schedule =
    [debts, debtsByGainPerRupee]
      .map((orderedDebts) => schedulePayments(orderedDebts, monthlyBudget, allocateInOrder))
      .find((candidate) => toPoints(computeGain(candidate.flat()) - equalGain) >= 0) ??
    equalSchedule;

  const payments = schedule.flat();
  const sumArrears = (items: Debt[]): number => sumDebts(items.filter((item) => item.isArrears));
  return {
    months: schedule.map((payments, index) => ({
      month: toMonth(addMonths(today, index)),
      payments,
    })),
    remainingDebt: sumDebts(debts) - sumDebts(payments),
    hasArrearsAfterFirstMonth: sumArrears(debts) > sumArrears(schedule[0] ?? []),
    points: report.score === null ? null : estimateScoreChange(report.score, computeGain(payments)),
  };
}
