import type { MonitoringState } from '@app/core/credit/plan/concerns.ts';
import type { ReportAccount } from '@app/core/credit/report.ts';
import { LANGUAGES } from '@app/core/text/define-text.ts';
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
} from '../model/records.ts';
import { createPlan, translateStep } from './plans.ts';

const listKinds = (...args: Parameters<typeof createPlan>) =>
  createPlan(...args).steps.map(({ kind }) => kind);

describe('steps', () => {
  test.each<[string, ReportAccount, string[]]>([
    ['a card within ₹500 of 30%', createCard({ balance: 15_400 }), []],
    ['an overdue add-on card', createCard({ ...OVERDUE, ownership: 'authorised-user' }), []],
    [
      'an overdue guaranteed loan',
      createLoan({ ...OVERDUE, ownership: 'guarantor' }),
      ['contact-guaranteed-borrower'],
    ],
    [
      'an overdue joint loan',
      createLoan({ ...OVERDUE, ownership: 'joint' }),
      ['clear-overdue', 'pay-on-time'],
    ],
    [
      'a late loan with no overdue amount',
      createLoan({ ...OVERDUE, overdueAmount: null }),
      ['ask-overdue-amount', 'pay-on-time'],
    ],
    [
      'a part-paid card with no limit',
      createCard({ creditLimit: null, lastPaymentAmount: 600 }),
      ['pay-off-card', 'pay-full-bills'],
    ],
    [
      'a fully paid card with no limit',
      createCard({ creditLimit: null, lastPaymentAmount: 11_000 }),
      [],
    ],
    ['a loan with a suit and no arrears', createLoan({ suit: 'suit-filed' }), ['ask-about-suit']],
    ['an overpaid card', createCard({ balance: -2500 }), []],
    [
      'a card that was late and is now paid off',
      createCard({ ...OVERDUE, overdueAmount: null, balance: 0 }),
      ['pay-on-time'],
    ],
    ['an EMI above 40% of income', createLoan({ monthlyEmi: 25_000 }), ['avoid-new-emis']],
  ])('for %s', (_, account, expected) => {
    expect(listKinds(createReport([account]))).toEqual(expected);
  });

  test('the two steps of an overdue card add up to the amount above 30% of its limit', () => {
    const { steps } = createPlan(createReport([createCard({ ...OVERDUE, balance: 36_000 })]));
    expect(steps.slice(0, 2)).toMatchObject([
      { kind: 'clear-overdue', amount: 9000 },
      { kind: 'pay-down-card', amount: 12_000 },
    ]);
  });

  test('applications pause until only two enquiries are recent', () => {
    const enquiries = [0, 1, 3, 5].map((monthsAgo) => createEnquiry(monthsAgo));
    expect(createPlan(createReport([createCard()], { enquiries })).steps).toMatchObject([
      { kind: 'pause-applications', params: { enquiryCount: 4, untilMonth: '2027-04' } },
    ]);
  });

  test('a short history is built on the existing account, not a new one', () => {
    const report = createReport([createCard({ openedOn: '2026-11-02' })], { score: null });
    expect(listKinds(report)).toEqual(['build-history', 'apply-sparingly']);
  });

  test('a first card that awaits confirmation does not lead to a second one', () => {
    const card = createCard({ openedOn: '2026-12-02' });
    const alerts = [{ itemId: card.id, cause: 'new-account', status: 'open' } as const];
    expect(listKinds(createReport([card], { score: null }), { alerts })).toEqual([
      'check-account',
      'apply-sparingly',
    ]);
  });

  test('300 overdue loans give ten payment steps, the most overdue first', () => {
    const loans = Array.from({ length: 300 }, (_, index) =>
      createLoan({ ...OVERDUE, dpd: index + 1 }),
    );
    const steps = createPlan(createReport(loans)).steps.filter(({ amount }) => amount !== null);
    expect(steps.map(({ params }) => params.dpd)).toEqual([
      300, 299, 298, 297, 296, 295, 294, 293, 292, 291,
    ]);
  });

  test('an account with no number is named by its lender, verbatim', () => {
    const card = createCard({ balance: 36_000, last4: null, lender: '{{amount}} $t(title)' });
    const titles = createPlan(createReport([card])).steps.map(
      (step) => translateStep(step, 'en').title,
    );
    expect(titles).toEqual(['Pay ₹21,000 off your {{amount}} $t(title) card']);
  });

  test.each(LANGUAGES)('every step has complete text in %s', async (language) => {
    const property = fc.property(reportArbitrary, (report) => {
      for (const step of createPlan(report).steps) {
        for (const text of Object.values(translateStep(step, language))) {
          expect(text).not.toMatch(/^$|^ | $| {2}|\{\{|NaN|null|undefined/);
        }
      }
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('an overdue account in doubt', () => {
  const loan = createLoan({ ...OVERDUE, monthlyEmi: 6000 });
  const report = createReport([createCard({ balance: 10_000 }), loan]);
  const dispute = {
    id: 'dispute',
    itemId: loan.id,
    reason: 'not-mine',
    status: 'raised',
    correction: null,
  } as const;
  const alert = { itemId: loan.id, cause: 'new-account', status: 'open' } as const;

  test.each<[string, Partial<MonitoringState>, string]>([
    ['disputed', { disputes: [dispute] }, 'follow-dispute'],
    [
      'upheld but not yet corrected',
      { disputes: [{ ...dispute, status: 'resolved', correction: 'not-corrected' }] },
      'follow-dispute',
    ],
    ['claimed closed', { claimedAccountIds: [loan.id] }, 'dispute-closure'],
    [
      'claimed closed and disputed',
      { claimedAccountIds: [loan.id], disputes: [dispute] },
      'follow-dispute',
    ],
    [
      'claimed closed after a rejected dispute',
      {
        claimedAccountIds: [loan.id],
        disputes: [{ ...dispute, reason: 'already-closed', status: 'rejected' }],
      },
      'follow-dispute',
    ],
    ['new and unconfirmed', { alerts: [alert] }, 'check-account'],
    ['a duplicate', { alerts: [{ ...alert, cause: 'duplicate-account' }] }, 'dispute-duplicate'],
  ])('gets no payment step while %s', (_, monitoring, expected) => {
    expect(listKinds(report, monitoring)).toEqual([expected]);
  });

  test.each<[string, Partial<MonitoringState>]>([
    ['its dispute is rejected', { disputes: [{ ...dispute, status: 'rejected' }] }],
    [
      'a second dispute corrects what the first did not',
      {
        disputes: [
          { ...dispute, reason: 'paid-on-time', status: 'resolved', correction: 'not-corrected' },
          { ...dispute, reason: 'paid-on-time', status: 'resolved', correction: 'corrected' },
        ],
      },
    ],
    [
      'the borrower confirms it',
      { alerts: [{ ...alert, cause: 'duplicate-account', status: 'confirmed' }] },
    ],
  ])('gets a payment step and no dispute step once %s', (_, monitoring) => {
    expect(listKinds(report, monitoring)).toEqual(['clear-overdue', 'pay-on-time']);
  });

  test('has affordability shown with and without it', () => {
    expect(createPlan(report, { disputes: [dispute] }).assessment).toMatchObject({
      affordability: { monthlyEmis: 6500, affordableEmi: 0 },
      uncontestedAffordability: { monthlyEmis: 500, affordableEmi: 23_500 },
    });
  });

  test('shows no points before the borrower answers, which could reward a false dispute', () => {
    expect(createPlan(report, { alerts: [alert] }).steps[0]?.points).toBeNull();
  });
});
