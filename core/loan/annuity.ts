// Unrounded annuity formulas. Callers round only the values that they display or store.

export interface LoanTerms {
  /** Principal in rupees. */
  amount: number;
  /** Nominal annual interest rate on the reducing balance, in percent. */
  ratePa: number;
  tenureMonths: number;
}

/** Converts between a monthly fraction and an annual percentage: 12 months × 100. */
const ANNUAL_PERCENT_FACTOR = 1200;

/** Step at which the secant method stops, in percentage points. An APR is displayed to 0.01. */
const RATE_TOLERANCE = 1e-8;
/** A usual rate takes five steps. Float error can keep a rate near zero from settling. */
const MAX_STEP_COUNT = 20;

export function toMonthlyRate(ratePa: number): number {
  return ratePa / ANNUAL_PERCENT_FACTOR;
}

/** Returns the present value of ₹1 paid at the end of each of `tenureMonths` months. */
export function computeAnnuityFactor(ratePa: number, tenureMonths: number): number {
  const growthFactor = 1 + toMonthlyRate(ratePa);
  if (growthFactor === 1) return tenureMonths;
  // Dividing by growthFactor − 1, not the monthly rate, cancels the float error of a tiny rate.
  return (1 - growthFactor ** -tenureMonths) / (growthFactor - 1);
}

export function computeExactEmi({ amount, ratePa, tenureMonths }: LoanTerms): number {
  return amount / computeAnnuityFactor(ratePa, tenureMonths);
}

/**
 * Returns the annual percentage rate at which `tenureMonths` instalments of `emi` are worth
 * `presentValue`. They must sum to at least `presentValue`.
 */
export function solveRatePa(presentValue: number, emi: number, tenureMonths: number): number {
  if (presentValue <= 0) {
    throw new RangeError(`presentValue must be positive, received ${presentValue}`);
  }
  // The rate on the reducing balance lies between the flat rate and twice the flat rate.
  const flatRatePa = (emi / presentValue - 1 / tenureMonths) * ANNUAL_PERCENT_FACTOR;
  const computeEmiError = (ratePa: number): number =>
    presentValue / computeAnnuityFactor(ratePa, tenureMonths) - emi;
  let ratePa = 2 * flatRatePa;
  let step = flatRatePa;
  let previousError = computeEmiError(flatRatePa);
  for (let count = 0; count < MAX_STEP_COUNT && Math.abs(step) > RATE_TOLERANCE; count += 1) {
    const error = computeEmiError(ratePa);
    if (error === previousError) break;
    const secantRatePa = ratePa - (error * step) / (error - previousError);
    step = Math.min(Math.max(secantRatePa, flatRatePa), 2 * flatRatePa) - ratePa;
    ratePa += step;
    previousError = error;
  }
  return ratePa;
}
