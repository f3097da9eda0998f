import { planForeclosure, planPrepayment } from '@app/core/loan/prepayment.ts';
import { repaymentSchedule } from '@app/core/loan/schedule.ts';
import * as fc from 'fast-check';
import { fv, nper, pmt } from 'financial';
import { describe, expect, test } from 'vitest';
import { PROPERTY_OPTIONS, ROUNDING_ERROR, termsArbitrary } from './arbitraries.ts';
import { RBI_LOAN, RBI_SCHEDULE } from './rbi-illustration.ts';

const PREPAYMENT = {
  amount: 5_000,
  afterInstalment: 12,
  chargePct: 0,
  frequency: 'once',
  reduction: 'tenure',
};

/** A loan, a partial prepayment, and the oracle's EMI and balance just after that prepayment. */
const caseArbitrary = fc
  .tuple(termsArbitrary, fc.nat(), fc.integer({ min: 1, max: 90 }))
  .map(([terms, instalmentSeed, balancePct]) => {
    const afterInstalment = 1 + (instalmentSeed % (terms.tenureMonths - 1));
    const monthlyRate = terms.ratePa / 1200;
    const emi = pmt(monthlyRate, terms.tenureMonths, -terms.amount);
    const balanceBefore = fv(monthlyRate, afterInstalment, emi, -terms.amount);
    const amount = Math.ceil((balanceBefore * balancePct) / 100);
    const prepayment = { ...PREPAYMENT, amount, afterInstalment };
    return { terms, prepayment, monthlyRate, emi, balance: balanceBefore - amount };
  })
  // financial's nper has the wrong sign at a zero rate.
  .filter(({ monthlyRate }) => monthlyRate > 0);

async function assertForAllCases(assertCase) {
  await fc.assert(fc.property(caseArbitrary, assertCase), PROPERTY_OPTIONS);
}

describe('prepayment', () => {
  test('reproduces the example of emi.me', () => {
    const terms = { amount: 3_000_000, ratePa: 8.5, tenureMonths: 240 };
    const outcome = planPrepayment(terms, { ...PREPAYMENT, amount: 300_000, afterInstalment: 13 });
    expect(outcome).toMatchObject({ originalInterest: 3_248_327, newTenureMonths: 192 });
  });

  test("a single prepayment reduces the tenure to the oracle's period count", async () => {
    await assertForAllCases(({ terms, prepayment, monthlyRate, emi, balance }) => {
      const remainingMonths =
        planPrepayment(terms, prepayment).newTenureMonths - prepayment.afterInstalment;
      expect(fv(monthlyRate, remainingMonths - 1, emi, -balance)).toBeGreaterThanOrEqual(0.5);
      expect(fv(monthlyRate, remainingMonths, emi, -balance)).toBeLessThan(0.5);
    });
  });

  test("a single prepayment reduces the EMI to the oracle's payment", async () => {
    await assertForAllCases(({ terms, prepayment, monthlyRate, balance }) => {
      const outcome = planPrepayment(terms, { ...prepayment, reduction: 'emi' });
      const expectedEmi = pmt(
        monthlyRate,
        terms.tenureMonths - prepayment.afterInstalment,
        -balance,
      );
      expect(Math.abs(outcome.nextInstalment - expectedEmi)).toBeLessThan(ROUNDING_ERROR);
      expect(outcome.newTenureMonths).toBe(terms.tenureMonths);
    });
  });

  test('newInterest is the sum of all payments minus the principal', async () => {
    await assertForAllCases(({ terms, prepayment, monthlyRate, emi, balance }) => {
      const { newInterest } = planPrepayment(terms, { ...prepayment, reduction: 'emi' });
      const remainingMonths = terms.tenureMonths - prepayment.afterInstalment;
      const totalPaid =
        emi * prepayment.afterInstalment +
        prepayment.amount +
        pmt(monthlyRate, remainingMonths, -balance) * remainingMonths;
      expect(Math.abs(newInterest - (totalPaid - terms.amount))).toBeLessThan(ROUNDING_ERROR);
    });
  });

  test('a monthly prepayment shortens the tenure as a larger EMI would', async () => {
    await assertForAllCases(({ terms, prepayment, monthlyRate, emi, balance }) => {
      const { newTenureMonths } = planPrepayment(terms, { ...prepayment, frequency: 'monthly' });
      const expectedMonths =
        prepayment.afterInstalment + nper(monthlyRate, emi + prepayment.amount, -balance);
      expect(Math.abs(newTenureMonths - expectedMonths)).toBeLessThan(1);
    });
  });

  test('a monthly prepayment can reduce the EMI every month', () => {
    const terms = { amount: 9_000, ratePa: 0, tenureMonths: 3 };
    const outcome = planPrepayment(terms, {
      ...PREPAYMENT,
      amount: 1_000,
      afterInstalment: 1,
      frequency: 'monthly',
      reduction: 'emi',
    });
    expect(outcome).toMatchObject({
      nextInstalment: 2_500,
      lastInstalment: 1_500,
      totalPrepaid: 2_000,
    });
  });

  test.each(['once', 'monthly'])(
    'paid %s, reducing the tenure saves at least as much as reducing the EMI',
    async (frequency) => {
      await assertForAllCases(({ terms, prepayment }) => {
        const computeSaving = (reduction) =>
          planPrepayment(terms, { ...prepayment, frequency, reduction }).interestSaved;
        expect(computeSaving('emi')).toBeGreaterThanOrEqual(0);
        expect(computeSaving('tenure')).toBeGreaterThanOrEqual(computeSaving('emi'));
      });
    },
  );

  test('netSaving is the interest saved minus the charge and its GST', () => {
    const outcome = planPrepayment(RBI_LOAN, { ...PREPAYMENT, chargePct: 4 });
    expect(outcome.charge).toEqual({ fee: 200, gst: 36, total: 236 });
    expect(outcome.netSaving).toBe(outcome.interestSaved - 236);
  });

  test('a prepayment above the balance is capped and closes the loan', () => {
    const outcome = planPrepayment(RBI_LOAN, { ...PREPAYMENT, amount: 50_000 });
    expect(outcome).toMatchObject({
      totalPrepaid: RBI_SCHEDULE[12].opening,
      newTenureMonths: 12,
      nextInstalment: 0,
    });
  });

  test("prepaying the schedule's rounded balance leaves no further instalment", async () => {
    await assertForAllCases(({ terms, prepayment }) => {
      const amount = repaymentSchedule(terms)[prepayment.afterInstalment].opening;
      expect(planPrepayment(terms, { ...prepayment, amount }).newTenureMonths).toBe(
        prepayment.afterInstalment,
      );
    });
  });
});

describe('foreclosure', () => {
  test("repays the schedule's outstanding balance", async () => {
    await assertForAllCases(({ terms, prepayment: { afterInstalment } }) => {
      const outcome = planForeclosure(terms, { afterInstalment, chargePct: 0 });
      expect(outcome.totalPrepaid).toBe(repaymentSchedule(terms)[afterInstalment].opening);
    });
  });

  test('saves the interest of the remaining instalments, minus the charge and its GST', () => {
    expect(planForeclosure(RBI_LOAN, { afterInstalment: 12, chargePct: 4 })).toMatchObject({
      totalPrepaid: 10_744,
      interestSaved: 893,
      charge: { fee: 430, gst: 77, total: 507 },
      netSaving: 386,
    });
  });

  test('netSaving is negative when the charge exceeds the remaining interest', () => {
    expect(planForeclosure(RBI_LOAN, { afterInstalment: 23, chargePct: 4 }).netSaving).toBe(
      12 - 45,
    );
  });
});
