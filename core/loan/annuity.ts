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

/** Width at which bisection stops, in percentage points. An APR is displayed to 0.01. */
const RATE_TOLERANCE = 1e-8;

export function toMonthlyRate(ratePa: number): number {
  return ratePa / ANNUAL_PERCENT_FACTOR;
}

/** Returns the present value of ₹1 paid at the end of each of `tenureMonths` months. */
export function computeAnnuityFactor(ratePa: number, tenureMonths: number): number {
  const monthlyRate = toMonthlyRate(ratePa);
  if (monthlyRate === 0) return tenureMonths;
  // Equals (1 − (1 + r)^−n) / r, without that form's loss of precision for a small r.
  return -Math.expm1(-tenureMonths * Math.log1p(monthlyRate)) / monthlyRate;
}

export function computeExactEmi({ amount, ratePa, tenureMonths }: LoanTerms): number {
  return amount / computeAnnuityFactor(ratePa, tenureMonths);
}

/**
 * Returns the annual percentage rate at which `tenureMonths` instalments of `emi` are worth
 * `presentValue`, or 0 when they sum to less than it.
 */
export function solveRatePa(presentValue: number, emi: number, tenureMonths: number): number {
  if (presentValue <= 0) {
    throw new RangeError(`presentValue must be positive, received ${presentValue}`);
  }
  // Upper bound: at this rate the whole instalment is interest and no principal is repaid.
  let upperBound = (emi / presentValue) * ANNUAL_PERCENT_FACTOR;
  for (let step = upperBound / 2; step > RATE_TOLERANCE; step /= 2) {
    const midpoint = upperBound - step;
    if (emi * computeAnnuityFactor(midpoint, tenureMonths) <= presentValue) upperBound = midpoint;
  }
  return upperBound;
}
