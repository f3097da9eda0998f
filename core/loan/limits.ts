/** Both bounds are inclusive. */
export interface Range {
  min: number;
  max: number;
}

/** Input limits of the calculator. `amount` and `tenureMonths` also apply to offers. */
export const LOAN_LIMITS = {
  amount: { min: 5_000, max: 500_000 },
  tenureMonths: { min: 6, max: 60 },
  ratePa: { min: 0, max: 36 },
  feePct: { min: 0, max: 10 },
} as const satisfies Record<string, Range>;

/** An offer outside these limits is discarded. */
export const OFFER_LIMITS = {
  ratePa: { min: 10.99, max: 24 },
  apr: { min: 0, max: 36 },
} as const satisfies Record<string, Range>;

/** Wider than LOAN_LIMITS, because the planner's tools also analyse loans taken elsewhere. */
export const PLANNER_LIMITS = {
  amount: { min: 1_000, max: 10_000_000 },
  payment: { min: 100, max: 10_000_000 },
  months: { min: 1, max: 360 },
  ratePa: { min: 0, max: 60 },
} as const satisfies Record<string, Range>;

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}
