import { quoteFlatRate, quoteInstalments } from '@app/core/loan/external-quote.ts';
import { PLANNER_LIMITS } from '@app/core/loan/limits.ts';
import * as fc from 'fast-check';
import { pv, rate } from 'financial';
import { describe, expect, test } from 'vitest';
import { PROPERTY_OPTIONS, ROUNDING_ERROR } from './arbitraries.ts';

describe('flat rate', () => {
  const LOAN = { amount: 100_000, flatRatePa: 12, tenureMonths: 36, upfrontCharges: 0 };

  test('reproduces the example of emi-calc.com', () => {
    expect(quoteFlatRate(LOAN)).toMatchObject({
      totalInterest: 36_000,
      reducingRatePa: 21.2,
      apr: 21.2,
    });
  });

  test('reproduces the example of hashmatic.in', () => {
    const quote = quoteFlatRate({ ...LOAN, amount: 500_000, flatRatePa: 10 });
    expect(quote).toMatchObject({ emi: 18_056, totalInterest: 150_000, reducingRatePa: 17.92 });
  });

  test('upfront charges raise the APR but not the reducing rate', () => {
    const quote = quoteFlatRate({ ...LOAN, upfrontCharges: 3_000 });
    expect(quote.reducingRatePa).toBe(21.2);
    expect(quote.apr).toBeCloseTo(rate(36, 136_000 / 36, -97_000, 0) * 1200, 2);
  });

  test('a flat rate of 0 has an APR of 0', () => {
    expect(quoteFlatRate({ ...LOAN, flatRatePa: 0 })).toMatchObject({ totalCost: 0, apr: 0 });
  });
});

describe('amount received and EMI', () => {
  test('reproduces the example of US Regulation Z, Appendix J', () => {
    expect(quoteInstalments({ netDisbursed: 5_000, emi: 230, tenureMonths: 24 }).apr).toBe(9.69);
  });

  test('solves an APR of several hundred percent', () => {
    const quote = quoteInstalments({ netDisbursed: 4_000, emi: 6_000, tenureMonths: 1 });
    expect(quote).toMatchObject({ apr: 600, totalCost: 2_000 });
  });

  test("the APR is within 0.005 of the oracle's", async () => {
    const loanArbitrary = fc
      .record({
        netDisbursed: fc.integer(PLANNER_LIMITS.amount),
        emi: fc.integer(PLANNER_LIMITS.payment),
        tenureMonths: fc.integer(PLANNER_LIMITS.months),
      })
      .filter(({ netDisbursed, emi, tenureMonths }) => emi * tenureMonths >= netDisbursed)
      // The oracle overflows beyond this bound, an APR of about 6,000%.
      .filter(({ netDisbursed, emi }) => emi <= 5 * netDisbursed);
    const property = fc.property(loanArbitrary, (loan) => {
      const { apr } = quoteInstalments(loan);
      const computePresentValue = (ratePa) => pv(ratePa / 1200, loan.tenureMonths, -loan.emi);
      expect(computePresentValue(apr - ROUNDING_ERROR / 100)).toBeGreaterThan(loan.netDisbursed);
      expect(computePresentValue(apr + ROUNDING_ERROR / 100)).toBeLessThan(loan.netDisbursed);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('solves the highest APR that the input limits allow', () => {
    expect(quoteInstalments({ netDisbursed: 1_000, emi: 10_000_000, tenureMonths: 360 }).apr).toBe(
      12_000_000,
    );
  });

  test('the rounded-down EMI of an interest-free loan has an APR of 0', () => {
    const quote = quoteInstalments({ netDisbursed: 10_000, emi: 833, tenureMonths: 12 });
    expect(quote).toMatchObject({ apr: 0, totalCost: 0 });
  });

  test('throws when the instalments do not repay the amount received', () => {
    expect(() => quoteInstalments({ netDisbursed: 10_000, emi: 832, tenureMonths: 12 })).toThrow(
      RangeError,
    );
  });
});
