import { LOAN_LIMITS, PLANNER_LIMITS } from '@app/core/loan/limits.ts';
import * as fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 2_000 };

/** The largest distance between a value and its rounding to an integer, plus float error. */
export const ROUNDING_ERROR = 0.5001;

function createPercentArbitrary({ min, max }) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

export const termsArbitrary = fc.record({
  amount: fc.integer(LOAN_LIMITS.amount),
  ratePa: createPercentArbitrary(LOAN_LIMITS.ratePa),
  tenureMonths: fc.integer(LOAN_LIMITS.tenureMonths),
});

export const plannerTermsArbitrary = fc.record({
  amount: fc.integer(PLANNER_LIMITS.amount),
  ratePa: createPercentArbitrary(PLANNER_LIMITS.ratePa),
  tenureMonths: fc.integer(PLANNER_LIMITS.months),
});

export const feePctArbitrary = createPercentArbitrary(LOAN_LIMITS.feePct);
