import { computeCharge } from '@app/core/loan/charges.ts';
import { quoteLoan } from '@app/core/loan/quote.ts';
import * as fc from 'fast-check';
import { pmt, pv } from 'financial';
import { describe, expect, test } from 'vitest';
import {
  feePctArbitrary,
  PROPERTY_OPTIONS,
  ROUNDING_ERROR,
  termsArbitrary,
} from './arbitraries.ts';
import { RBI_LOAN, RBI_QUOTE } from './rbi-illustration.ts';

const computeOracleEmi = ({ amount, ratePa, tenureMonths }) =>
  pmt(ratePa / 1200, tenureMonths, -amount);

describe('published figures', () => {
  test("reproduces RBI's Key Facts Statement illustration", () => {
    expect(quoteLoan(RBI_LOAN)).toMatchObject(RBI_QUOTE);
  });

  test.each([
    { ratePa: 12, tenureMonths: 12, emi: 8_885 },
    { ratePa: 12, tenureMonths: 36, emi: 3_321 },
    { ratePa: 15.75, tenureMonths: 12, emi: 9_061 },
    { ratePa: 10.99, tenureMonths: 36, emi: 3_273 },
  ])(
    'reproduces the EMI of charteredindia.com at $ratePa percent for $tenureMonths months',
    ({ emi, ...terms }) => {
      expect(quoteLoan({ amount: 100_000, upfrontCharges: 0, ...terms }).emi).toBe(emi);
    },
  );

  test('reproduces the totals of rloansfin.online', () => {
    const quote = quoteLoan({ amount: 500_000, ratePa: 10, tenureMonths: 60, upfrontCharges: 0 });
    expect(quote).toMatchObject({ emi: 10_624, totalInterest: 137_411, totalRepayment: 637_411 });
  });
});

describe('with the financial package as oracle', () => {
  test('EMI and totals are the rounded oracle values', async () => {
    const property = fc.property(termsArbitrary, (terms) => {
      const quote = quoteLoan({ ...terms, upfrontCharges: 0 });
      const expectedEmi = computeOracleEmi(terms);
      const expectedRepayment = expectedEmi * terms.tenureMonths;

      expect(Math.abs(quote.emi - expectedEmi)).toBeLessThan(ROUNDING_ERROR);
      expect(Math.abs(quote.totalRepayment - expectedRepayment)).toBeLessThan(ROUNDING_ERROR);
      expect(quote.totalInterest).toBe(quote.totalRepayment - terms.amount);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the rate that discounts the instalments to netDisbursed is within 0.005 of the APR', async () => {
    const property = fc.property(termsArbitrary, feePctArbitrary, (terms, feePct) => {
      const upfrontCharges = computeCharge(terms.amount, feePct).total;
      const { apr, netDisbursed } = quoteLoan({ ...terms, upfrontCharges });
      const computePresentValue = (ratePa) =>
        pv(ratePa / 1200, terms.tenureMonths, -computeOracleEmi(terms));

      expect(computePresentValue(apr - ROUNDING_ERROR / 100)).toBeGreaterThan(netDisbursed);
      expect(computePresentValue(apr + ROUNDING_ERROR / 100)).toBeLessThan(netDisbursed);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('the APR equals the interest rate when there are no charges', async () => {
  const property = fc.property(termsArbitrary, (terms) => {
    expect(quoteLoan({ ...terms, upfrontCharges: 0 }).apr).toBe(terms.ratePa);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('totalCost is interest plus upfront charges', () => {
  expect(quoteLoan(RBI_LOAN).totalCost).toBe(3_274 + 400);
});

test.each([0, 1e-15, 1e-12, 1e-9, 1e-6])('a rate of %d percent costs nothing', (ratePa) => {
  const quote = quoteLoan({ amount: 500_000, ratePa, tenureMonths: 7, upfrontCharges: 0 });
  expect(quote).toMatchObject({ emi: 71_429, totalInterest: 0, totalRepayment: 500_000, apr: 0 });
});

test('an EMI that ends in exactly half a rupee rounds up', () => {
  expect(quoteLoan({ amount: 5_001, ratePa: 0, tenureMonths: 6, upfrontCharges: 0 }).emi).toBe(834);
});

test('an APR that ends in exactly half a hundredth rounds up', () => {
  expect(quoteLoan({ ...RBI_LOAN, ratePa: 12.125, upfrontCharges: 0 }).apr).toBe(12.13);
});

test('throws when upfrontCharges equals amount', () => {
  expect(() => quoteLoan({ ...RBI_LOAN, upfrontCharges: RBI_LOAN.amount })).toThrow(RangeError);
});
