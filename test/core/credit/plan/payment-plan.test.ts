import { computeScenarioRisk } from '@app/core/credit/model/simulator.ts';
import {
  buildPaymentPlan,
  listDebts,
  PAYMENT_PLAN_MONTHS,
  sumDebts,
  toScenario,
  type Debt,
} from '@app/core/credit/plan/payment-plan.ts';
import type { CreditReport } from '@app/core/credit/report.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createCard,
  createLoan,
  createReport,
  OVERDUE,
  PROPERTY_OPTIONS,
  reportArbitrary,
  TODAY,
} from '../model/records.ts';
import { createPlan } from './plans.ts';

const budgetArbitrary = fc.integer({ min: 100, max: 30_000 });
const sampleReport = createReport([createCard({ balance: 21_000 }), createLoan(OVERDUE)]);

function planPayments(
  report: CreditReport,
  monthlyBudget: number,
  steps = createPlan(report).steps,
) {
  return buildPaymentPlan({ report, pulledOn: TODAY, today: TODAY, steps, monthlyBudget });
}

/** The baseline: each month gives every unpaid debt the same share, and repeats with what is left. */
function splitEqually(debts: Debt[], monthlyBudget: number): Debt[] {
  const payments = debts.map((debt) => ({ ...debt, owed: debt.amount, amount: 0 }));
  const listUnpaid = () => payments.filter(({ amount, owed }) => amount < owed);
  for (let monthIndex = 0; monthIndex < PAYMENT_PLAN_MONTHS; monthIndex++) {
    let unspent = monthlyBudget;
    for (
      let unpaid = listUnpaid();
      unpaid.length > 0 && unspent >= unpaid.length;
      unpaid = listUnpaid()
    ) {
      const share = Math.floor(unspent / unpaid.length);
      for (const payment of unpaid) {
        const amount = Math.min(share, payment.owed - payment.amount);
        payment.amount += amount;
        unspent -= amount;
      }
    }
  }
  return payments;
}

test('pays the arrears first and then the card', () => {
  const rows = planPayments(sampleReport, 6000).months.flatMap(({ month, payments }) =>
    payments.map(({ account, amount, completesStep }) => [
      month,
      account.last4,
      amount,
      completesStep,
    ]),
  );
  expect(rows).toEqual([
    ['2027-01', '0932', 6000, false],
    ['2027-02', '0932', 3000, true],
    ['2027-02', '4417', 3000, false],
    ['2027-03', '4417', 3000, true],
  ]);
});

test('reports what a small budget leaves unpaid after a year', () => {
  expect(planPayments(sampleReport, 1000)).toMatchObject({
    remainingDebt: 3000,
    hasArrearsAfterFirstMonth: true,
  });
});

test.each(['done', 'dismissed'] as const)('plans nothing for %s steps', (status) => {
  const steps = createPlan(sampleReport).steps.map((step) => ({ ...step, status }));
  expect(planPayments(sampleReport, 6000, steps).months).toEqual([]);
});

test('never spends more than the budget in a month', async () => {
  const property = fc.property(reportArbitrary, budgetArbitrary, (report, budget) =>
    planPayments(report, budget).months.every(({ payments }) => sumDebts(payments) <= budget),
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('never pays more than a step needs', async () => {
  const property = fc.property(reportArbitrary, budgetArbitrary, (report, budget) => {
    const payments = planPayments(report, budget).months.flatMap((month) => month.payments);
    return listDebts(createPlan(report).steps).every(
      (debt) => sumDebts(payments.filter(({ stepId }) => stepId === debt.stepId)) <= debt.amount,
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('never ends with more risk than an equal split', async () => {
  const property = fc.property(reportArbitrary, budgetArbitrary, (report, budget) => {
    const computeFinalRisk = (payments: Debt[]) =>
      computeScenarioRisk(report, toScenario(payments), TODAY);
    const payments = planPayments(report, budget).months.flatMap((month) => month.payments);
    const equalPayments = splitEqually(listDebts(createPlan(report).steps), budget);
    expect(computeFinalRisk(payments)).toBeLessThanOrEqual(computeFinalRisk(equalPayments) + 1e-7);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
