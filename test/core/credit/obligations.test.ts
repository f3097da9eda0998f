import { findWorstRecentDpd, sumMonthlyObligations } from '@app/core/credit/obligations.ts';
import { describe, expect, test } from 'vitest';
import { createCard, createLoan, OVERDUE, TODAY } from './model/records.ts';

describe('sumMonthlyObligations', () => {
  const loan = { monthlyEmi: 4000, balance: 100_000 };
  test.each([
    ['a loan as its EMI', createLoan(loan), 4000],
    ['a joint loan in full', createLoan({ ...loan, ownership: 'joint' }), 4000],
    ['an open restructured loan as its EMI', createLoan({ ...loan, status: 'restructured' }), 4000],
    ['a loan with no EMI as 5% of its balance', createLoan({ ...loan, monthlyEmi: null }), 5000],
    ['a closed loan as 0', createLoan({ ...loan, status: 'closed' }), 0],
    ['a repaid loan that is still active as 0', createLoan({ ...loan, balance: 0 }), 0],
    ['an up-to-date guaranteed loan as 0', createLoan({ ...loan, ownership: 'guarantor' }), 0],
    [
      'an overdue guaranteed loan in full',
      createLoan({ ...loan, ...OVERDUE, ownership: 'guarantor' }),
      4000,
    ],
    ['a card as 5% of its balance', createCard({ balance: 36_000 }), 1800],
    ['an overpaid card as 0', createCard({ balance: -500 }), 0],
    ['an overdue add-on card as 0', createCard({ ...OVERDUE, ownership: 'authorised-user' }), 0],
  ])('counts %s', (_, account, expected) => {
    expect(sumMonthlyObligations([account])).toBe(expected);
  });
});

describe('findWorstRecentDpd', () => {
  test.each([
    ['12 months ago', { statusByMonth: { '2026-01': 45, '2026-10': 10 } }, 45],
    ['13 months ago', { statusByMonth: { '2025-12': 45 } }, 0],
    ['given as an asset class', { statusByMonth: { '2026-10': 'SUB' } }, 91],
    ['with no monthly history', { history: [], dpd: 30 }, 30],
    ['on an add-on card', { ...OVERDUE, ownership: 'authorised-user' as const }, 0],
  ])('handles lateness %s', (_, options, expected) => {
    expect(findWorstRecentDpd([createCard(options)], TODAY)).toBe(expected);
  });
});
