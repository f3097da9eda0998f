import { assessAffordability } from '@app/core/credit/model/affordability.ts';
import { assessRecord } from '@app/core/credit/model/assessment.ts';
import type { ReportAccount } from '@app/core/credit/report.ts';
import { describe, expect, test } from 'vitest';
import { createCard, createLoan, createReport, OVERDUE, TODAY } from './records.ts';

describe('assessRecord', () => {
  const partlyReportedLoan = createLoan({
    openedOn: '2026-09-05',
    statusByMonth: { '2026-10': 'XXX' },
  });
  test.each<[string, string, ReportAccount[], object]>([
    ['payment-history', 'good', [partlyReportedLoan], { reportedCount: 3 }],
    [
      'payment-history',
      'poor',
      [createLoan(OVERDUE)],
      { lateCount: 2, reportedCount: 22, worstDpd: 60 },
    ],
    ['payment-history', 'unrated', [], {}],
    [
      'card-use',
      'fair',
      [createCard({ balance: 36_000 }), createCard({ balance: 0 })],
      { balance: 36_000, limit: 100_000, usePercent: 36, highestPercent: 72 },
    ],
    ['card-use', 'unrated', [createCard({ creditLimit: null })], {}],
    [
      'card-bills',
      'poor',
      [createCard({ lastPaymentAmount: 600 })],
      { paid: 600, balance: 12_000 },
    ],
    ['card-bills', 'unrated', [createCard({ lastPaymentAmount: null })], {}],
    [
      'defaults',
      'poor',
      [createLoan({ status: 'written-off' })],
      { writtenOffCount: 1, settledCount: 0, restructuredCount: 0, suitCount: 0 },
    ],
    [
      'defaults',
      'poor',
      ['13', '14'].map((facilityCode) =>
        createLoan({ status: 'closed', closedOn: '2026-11-05', balance: 0, facilityCode }),
      ),
      { writtenOffCount: 1, settledCount: 0, restructuredCount: 1, suitCount: 0 },
    ],
    ['age', 'good', [createCard()], { years: 4 }],
    [
      'mix',
      'fair',
      [createCard(), createLoan(), createLoan()],
      { cardCount: 1, unsecuredCount: 2, otherCount: 0 },
    ],
  ])('grades %s as %s, with the figures', (name, grade, accounts, figures) => {
    const { factors } = assessRecord(createReport(accounts), TODAY);
    expect(factors).toContainEqual({ name, grade, figures, finding: expect.any(String) });
  });
});

describe('assessAffordability', () => {
  test('allows no new EMI while an amount is overdue', () => {
    expect(assessAffordability([createLoan(OVERDUE)], 200_000)).toMatchObject({
      affordableEmi: 0,
      affordableLoan: 0,
    });
  });

  test.each([
    [50_000, { emiPercent: 20, affordableEmi: 10_000, affordableLoan: 276_000 }],
    [500_000, { emiPercent: 2, affordableEmi: 190_000, affordableLoan: 500_000 }],
    [25_250, { emiPercent: 40, affordableEmi: 100, affordableLoan: 0 }],
    [0, { emiPercent: null, affordableEmi: 0, affordableLoan: 0 }],
  ])('with EMIs of ₹10,000 and an income of %i', (income, expected) => {
    expect(assessAffordability([createLoan({ monthlyEmi: 10_000 })], income)).toMatchObject(
      expected,
    );
  });
});
