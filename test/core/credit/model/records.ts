// Builders and arbitraries for credit reports.
import { randomUUID } from 'node:crypto';
import { addMonths, toMonth } from '@app/core/calendar.ts';
import type { CreditReport, ReportAccount, ReportEnquiry } from '@app/core/credit/report.ts';
import { buildCard, buildEnquiry, buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import * as fc from 'fast-check';

export const TODAY = '2027-01-12';
export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 500 };

const getDayMonthsAgo = (monthCount: number) => addMonths(TODAY, -monthCount);

export function createCard(options: Parameters<typeof buildCard>[1] = {}): ReportAccount {
  return { ...buildCard(TODAY, options), id: randomUUID() };
}

export function createLoan(options: Parameters<typeof buildLoan>[1] = {}): ReportAccount {
  return { ...buildLoan(TODAY, options), id: randomUUID() };
}

/** Options for an account that is two instalments behind. */
export const OVERDUE = { overdueAmount: 9000, statusByMonth: { '2026-12': 60, '2026-11': 30 } };

export function createEnquiry(monthsAgo: number, purposeCode = '05'): ReportEnquiry {
  return { ...buildEnquiry(getDayMonthsAgo(monthsAgo), { purposeCode }), id: randomUUID() };
}

export function createReport(
  accounts: ReportAccount[],
  overrides: Partial<CreditReport> = {},
): CreditReport {
  return {
    score: 718,
    noScoreReason: null,
    controlNumber: null,
    accounts,
    enquiries: [],
    ...overrides,
  };
}

const amountArbitrary = fc.option(fc.integer({ min: 0, max: 200_000 }));
const dayArbitrary = fc.option(fc.integer({ min: -1, max: 100 }).map(getDayMonthsAgo));
const dpdArbitrary = fc.constantFrom(0, 0, 0, 0, 0, 5, 30, 60, 90, 400);

const accountArbitrary = fc
  .record({
    typeCode: fc.constantFrom('10', '10', '10', '05', '02', null),
    ownership: fc.constantFrom(
      'individual',
      'individual',
      'joint',
      'guarantor',
      'authorised-user',
      null,
    ),
    status: fc.constantFrom(
      'active',
      'active',
      'active',
      'active',
      'closed',
      'written-off',
      'settled',
      'restructured',
    ),
    balance: fc.option(fc.integer({ min: -5000, max: 200_000 })),
    creditLimit: amountArbitrary,
    highCredit: amountArbitrary,
    overdueAmount: fc.oneof(fc.constant(0), amountArbitrary),
    writtenOffAmount: amountArbitrary,
    lastPaymentAmount: amountArbitrary,
    dpd: fc.option(dpdArbitrary),
    openedOn: dayArbitrary,
    history: fc
      .array(fc.oneof(dpdArbitrary, fc.constantFrom('STD', 'XXX', 'XXX', 'SUB')), { maxLength: 8 })
      .map((statuses) =>
        statuses.map((status, index) => ({ month: toMonth(getDayMonthsAgo(index)), status })),
      ),
  })
  .map(createCard);

export const reportArbitrary = fc
  .record({
    score: fc.integer({ min: 300, max: 900 }),
    accounts: fc.array(accountArbitrary, { minLength: 1, maxLength: 5 }),
    enquiries: fc.array(
      fc.nat(14).map((monthsAgo) => createEnquiry(monthsAgo)),
      { maxLength: 5 },
    ),
  })
  .map((fields) => ({ ...createReport([]), ...fields }));
