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

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}
