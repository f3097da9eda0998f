import { clearArrears } from '@app/core/credit/model/account-changes.ts';
import { estimateScoreChange, toPoints } from '@app/core/credit/model/estimate.ts';
import { computeRisk } from '@app/core/credit/model/scorecard.ts';
import { computeScenarioRisk, type Scenario } from '@app/core/credit/model/simulator.ts';
import type { CreditReport, ReportAccount } from '@app/core/credit/report.ts';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createCard,
  createEnquiry,
  createLoan,
  createReport,
  OVERDUE,
  PROPERTY_OPTIONS,
  reportArbitrary,
  TODAY,
} from './records.ts';

const computeAccountsRisk = (...accounts: ReportAccount[]) =>
  computeRisk(createReport(accounts), TODAY);

function computeGain(report: CreditReport, scenario: Scenario) {
  return toPoints(computeRisk(report, TODAY) - computeScenarioRisk(report, scenario, TODAY));
}

type ScenarioFactory = (accountId: string, amount: number) => Scenario;

function assertForAnyAccount(
  createScenario: ScenarioFactory,
  isExpectedGain: (gain: number) => boolean,
) {
  const property = fc.property(reportArbitrary, fc.nat(250_000), (report, amount) =>
    report.accounts.every(({ id }) =>
      isExpectedGain(computeGain(report, createScenario(id, amount))),
    ),
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

describe('monotonicity', () => {
  test.each<[string, ScenarioFactory]>([
    ['paying down a balance', (id, amount) => ({ cardPayments: { [id]: amount } })],
    ['paying part of the arrears', (id, amount) => ({ arrearsPayments: { [id]: amount } })],
    ['clearing the arrears', (id) => ({ clearedAccountIds: [id] })],
  ])('%s never lowers the estimate', async (_, createScenario) => {
    await assertForAnyAccount(createScenario, (gain) => gain >= 0);
  });

  test.each<[string, ScenarioFactory]>([
    ['a missed payment', (id) => ({ missedAccountIds: [id] })],
    ['a new loan', (_, amount) => ({ newLoanAmount: amount })],
  ])('%s never raises the estimate', async (_, createScenario) => {
    await assertForAnyAccount(createScenario, (gain) => gain <= 0);
  });

  test('one more on-time month never lowers the estimate', async () => {
    const property = fc.property(reportArbitrary, fc.nat(40), (report, waitMonths) => {
      const upToDate = { ...report, accounts: report.accounts.map(clearArrears) };
      return (
        computeGain(upToDate, { waitMonths: waitMonths + 1 }) >=
        computeGain(upToDate, { waitMonths })
      );
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a new enquiry never raises the estimate', async () => {
    const property = fc.property(reportArbitrary, (report) => {
      const enquiries = [...report.enquiries, createEnquiry(0)];
      return computeRisk({ ...report, enquiries }, TODAY) >= computeRisk(report, TODAY);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('an empty scenario changes nothing', async () => {
    await assertForAnyAccount(
      () => ({}),
      (gain) => gain === 0,
    );
  });
});

describe('risk', () => {
  const computeLatenessRisk = (statusByMonth: Record<string, number>) =>
    computeAccountsRisk(createLoan({ statusByMonth }));

  test.each([
    ['longer', { '2026-03': 90 }],
    ['more frequent', { '2026-03': 30, '2026-01': 30 }],
    ['more recent', { '2026-10': 30 }],
  ])('is higher when lateness is %s', (_, statusByMonth) => {
    expect(computeLatenessRisk(statusByMonth)).toBeGreaterThan(
      computeLatenessRisk({ '2026-03': 30 }),
    );
  });

  test('ignores an add-on card', () => {
    const addOnCard = createCard({ ...OVERDUE, balance: 50_000, ownership: 'authorised-user' });
    expect(computeAccountsRisk(createLoan(), addOnCard)).toBe(computeAccountsRisk(createLoan()));
  });

  test.each(['joint', 'guarantor'] as const)(
    'counts lateness in full with ownership %s',
    (ownership) => {
      expect(computeAccountsRisk(createCard(), createLoan({ ...OVERDUE, ownership }))).toBe(
        computeAccountsRisk(createCard(), createLoan(OVERDUE)),
      );
    },
  );

  test('does not take the peak balance of a card as its limit', () => {
    const card = createCard({ creditLimit: null, highCredit: 40_000, balance: 40_000 });
    expect(computeAccountsRisk(card)).toBe(computeAccountsRisk({ ...card, balance: 0 }));
  });

  test('ignores a lender’s review of its own customer', () => {
    const report = createReport([], { enquiries: [createEnquiry(0, '90')] });
    expect(computeRisk(report, TODAY)).toBe(computeAccountsRisk());
  });
});

describe('estimateScoreChange', () => {
  test('gives an ordered range that keeps the score within 300 to 900', async () => {
    const riskArbitrary = fc.double({ min: -12, max: 12, noNaN: true });
    const property = fc.property(
      fc.integer({ min: 300, max: 900 }),
      riskArbitrary,
      (score, riskReduction) => {
        const { min, max } = estimateScoreChange(score, riskReduction);
        return min <= max && score + min >= 300 && score + max <= 900;
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    [600, Math.LN2, { min: 20, max: 50 }],
    [880, Math.LN2, { min: 10, max: 20 }],
    [900, Math.LN2, { min: 0, max: 0 }],
    [600, -Math.LN2, { min: -50, max: -20 }],
  ])('from a score of %i, a risk reduction of %f is %o', (score, riskReduction, expected) => {
    expect(estimateScoreChange(score, riskReduction)).toEqual(expected);
  });
});
