import { quoteLoan } from '@app/core/loan/quote.ts';
import { buildDatedSchedule, repaymentSchedule } from '@app/core/loan/schedule.ts';
import * as fc from 'fast-check';
import { ipmt, ppmt } from 'financial';
import { expect, test } from 'vitest';
import {
  plannerTermsArbitrary,
  PROPERTY_OPTIONS,
  ROUNDING_ERROR,
  termsArbitrary,
} from './arbitraries.ts';
import { RBI_LOAN, RBI_SCHEDULE } from './rbi-illustration.ts';

async function assertForAllSchedules(
  assertSchedule,
  arbitrary = fc.oneof(termsArbitrary, plannerTermsArbitrary),
) {
  const property = fc.property(arbitrary, (terms) =>
    assertSchedule(repaymentSchedule(terms), terms),
  );
  await fc.assert(property, PROPERTY_OPTIONS);
}

test("reproduces all 24 rows of RBI's illustration", () => {
  expect(repaymentSchedule(RBI_LOAN)).toMatchObject(RBI_SCHEDULE);
});

test('interest and principal are the rounded values of the financial package', async () => {
  await assertForAllSchedules((rows, { amount, ratePa, tenureMonths }) => {
    const errors = rows.flatMap((row, index) => [
      Math.abs(row.interest - ipmt(ratePa / 1200, index + 1, tenureMonths, -amount)),
      Math.abs(row.principal - ppmt(ratePa / 1200, index + 1, tenureMonths, -amount)),
    ]);
    expect(Math.max(...errors)).toBeLessThan(ROUNDING_ERROR);
  }, termsArbitrary);
});

test('has one row per month, each with the quoted EMI', async () => {
  await assertForAllSchedules((rows, terms) => {
    const { emi } = quoteLoan({ ...terms, upfrontCharges: 0 });
    expect(rows.map((row) => row.instalment)).toEqual(Array(terms.tenureMonths).fill(emi));
  });
});

test('the balance is continuous from the loan amount to exactly 0', async () => {
  await assertForAllSchedules((rows, { amount }) => {
    const openingBalances = rows.map((row) => row.opening);
    const closingBalances = rows.map((row) => row.closing);
    expect([...openingBalances, 0]).toEqual([amount, ...closingBalances]);
  });
});

test('every amount is a non-negative integer', async () => {
  await assertForAllSchedules((rows) => {
    const amounts = rows.flatMap((row) => Object.values(row));
    expect(amounts.filter((amount) => !Number.isInteger(amount) || amount < 0)).toEqual([]);
  });
});

test('principal plus interest is within ₹1 of the instalment', async () => {
  await assertForAllSchedules((rows) => {
    const errors = rows.map((row) => Math.abs(row.principal + row.interest - row.instalment));
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });
});

test('the first interest on ₹6,000 at 11.5%, exactly ₹57.50, rounds up', () => {
  expect(repaymentSchedule({ amount: 6_000, ratePa: 11.5, tenureMonths: 12 })[0].interest).toBe(58);
});

test('every exact half in the first interest rounds up', async () => {
  // amount × ratePa / 1200 is an exact half when amount / 600 and ratePa are both odd.
  const halfRupeeTermsArbitrary = fc.record({
    amount: fc.integer({ min: 4, max: 416 }).map((index) => (2 * index + 1) * 600),
    ratePa: fc.integer({ min: 0, max: 17 }).map((index) => 2 * index + 1),
    tenureMonths: fc.integer({ min: 6, max: 60 }),
  });
  await assertForAllSchedules(([firstRow], { amount, ratePa }) => {
    expect(firstRow.interest).toBe((amount * ratePa + 600) / 1200);
  }, halfRupeeTermsArbitrary);
});

test('due dates count from the first due date', () => {
  const rows = buildDatedSchedule({ amount: 10_000, ratePa: 12, tenureMonths: 4 }, '2027-01-31');
  expect(rows).toMatchObject([
    { instalmentNumber: 1, dueOn: '2027-01-31' },
    { instalmentNumber: 2, dueOn: '2027-02-28' },
    { instalmentNumber: 3, dueOn: '2027-03-31' },
    { instalmentNumber: 4, dueOn: '2027-04-30' },
  ]);
});
