import { computeAge, type Day } from './calendar.ts';

export const ADULT_AGE = 18;

export const ELIGIBILITY_LIMITS = { minAge: 21, maxAge: 58, minMonthlyIncome: 15_000 } as const;

export const ELIGIBILITY_GAPS = [
  'below-minimum-age',
  'above-maximum-age',
  'income-too-low',
  'not-resident',
  'no-bank-account',
] as const;
export type EligibilityGap = (typeof ELIGIBILITY_GAPS)[number];

export interface EligibilityFacts {
  birthDate: Day;
  monthlyIncome: number;
  isResident: boolean;
  hasBankAccount: boolean;
}

/** An undefined fact yields no gap, so that a half-filled form can be checked. */
export function findEligibilityGaps(
  facts: Partial<EligibilityFacts>,
  today: Day,
): EligibilityGap[] {
  const { minAge, maxAge, minMonthlyIncome } = ELIGIBILITY_LIMITS;
  const gaps: EligibilityGap[] = [];
  if (facts.birthDate !== undefined) {
    const age = computeAge(facts.birthDate, today);
    if (age < minAge) gaps.push('below-minimum-age');
    if (age > maxAge) gaps.push('above-maximum-age');
  }
  if (facts.monthlyIncome !== undefined && facts.monthlyIncome < minMonthlyIncome) {
    gaps.push('income-too-low');
  }
  if (facts.isResident === false) gaps.push('not-resident');
  if (facts.hasBankAccount === false) gaps.push('no-bank-account');
  return gaps;
}

/** The fourth letter of a PAN is its holder type, and P is a person. */
export function isPersonalPan(pan: string): boolean {
  return pan[3] === 'P';
}
