// What the catalogue holds for a borrower today, and at a higher score.
import { z } from 'zod';
import {
  matchLender,
  quoteTier,
  type BorrowerFacts,
  type LenderPolicy,
  type LoanRequest,
} from '../../offers/matching.ts';
import { REFERENCE_TERMS } from '../model/affordability.ts';
import { clampNumber } from '../model/numbers.ts';

const MIN_EXAMPLE_AMOUNT = 50_000;
const MAX_EXAMPLE_AMOUNT = 200_000;

export const lenderOutlookSchema = z.object({
  loan: z.object({ amount: z.number(), tenureMonths: z.number() }),
  lenderCount: z.number(),
  matchedCount: z.number(),
  /** The lowest score at which the loan costs less, or at which a first lender matches. */
  nextBand: z
    .object({
      score: z.number(),
      matchedCount: z.number(),
      /** Null when no lender matches today, so there is no cost to compare with. */
      saving: z.number().nullable(),
    })
    .nullable(),
});
export type LenderOutlook = z.infer<typeof lenderOutlookSchema>;

/** For a borrower who has not searched for offers. */
export function chooseExampleLoan(affordableLoan: number): LoanRequest {
  return {
    amount: clampNumber(affordableLoan, MIN_EXAMPLE_AMOUNT, MAX_EXAMPLE_AMOUNT),
    tenureMonths: REFERENCE_TERMS.tenureMonths,
  };
}

/** Returns the total cost at each matching lender's list price. */
function listCosts(policies: LenderPolicy[], facts: BorrowerFacts, loan: LoanRequest): number[] {
  return policies.flatMap((policy) => {
    const match = matchLender(policy, facts, loan);
    return match.isMatch ? quoteTier(match.tier, loan).totalCost : [];
  });
}

/** Returns the scores above `score` at which any lender's tier starts, in ascending order. */
function listHigherBandScores(policies: LenderPolicy[], score: number): number[] {
  const minScores = policies
    .flatMap(({ tiers }) => tiers)
    .flatMap((tier) => (tier.score === 'no-history' ? [] : tier.score.min));
  return [...new Set(minScores)].filter((minScore) => minScore > score).sort((a, b) => a - b);
}

function findNextBand(
  policies: LenderPolicy[],
  facts: BorrowerFacts,
  loan: LoanRequest,
  costsToday: number[],
): LenderOutlook['nextBand'] {
  if (facts.score === null) return null;
  for (const score of listHigherBandScores(policies, facts.score)) {
    const costs = listCosts(policies, { ...facts, score }, loan);
    if (costs.length === 0) continue;
    const saving = costsToday.length > 0 ? Math.min(...costsToday) - Math.min(...costs) : null;
    if (saving === null || saving > 0) return { score, matchedCount: costs.length, saving };
  }
  return null;
}

export function assessLenders(
  policies: LenderPolicy[],
  facts: BorrowerFacts,
  loan: LoanRequest,
): LenderOutlook {
  const costs = listCosts(policies, facts, loan);
  return {
    loan,
    lenderCount: policies.length,
    matchedCount: costs.length,
    nextBand: findNextBand(policies, facts, loan, costs),
  };
}
