// Finds the nearest other request that a lender who did not match would match.
import { z } from 'zod';
import { computeAffordableAmount } from '../loan/affordability.ts';
import { LOAN_LIMITS } from '../loan/limits.ts';
import type { Tier } from './catalogue.ts';
import {
  checkBorrowerRules,
  checkLoanRules,
  getTierRules,
  listTiersForScore,
  matchLender,
  type BorrowerFacts,
  type LenderPolicy,
  type LoanRequest,
} from './matching.ts';

const AMOUNT_STEP = 1000;

export const alternativeSchema = z.object({
  amount: z.number(),
  tenureMonths: z.number(),
  /** The lenders that match this request and did not match the original. */
  lenderNames: z.array(z.string()),
});
export type Alternative = z.infer<typeof alternativeSchema>;

/** For the requested tenure and each longer one, the most that the tier lends up to the request. */
function listTierCandidates(
  policy: LenderPolicy,
  tier: Tier,
  facts: BorrowerFacts,
  request: LoanRequest,
): LoanRequest[] {
  const rules = getTierRules(policy, tier);
  if (checkBorrowerRules(rules, facts).length > 0) return [];
  const { ratePa } = tier;
  const cappedAmount = Math.min(request.amount, rules.maxAmount ?? Infinity);

  function findLargestAmount(tenureMonths: number): number {
    if (rules.maxTotalEmiPct === undefined) return cappedAmount;
    const emi = Math.floor((facts.monthlyIncome * rules.maxTotalEmiPct) / 100) - facts.existingEmis;
    const affordableAmount = computeAffordableAmount({ emi, ratePa, tenureMonths });
    if (affordableAmount >= cappedAmount) return cappedAmount;
    return Math.floor(affordableAmount / AMOUNT_STEP) * AMOUNT_STEP;
  }

  const tenureCount = LOAN_LIMITS.tenureMonths.max - request.tenureMonths + 1;
  return Array.from({ length: tenureCount }, (_value, index) => request.tenureMonths + index)
    .map((tenureMonths) => ({ amount: findLargestAmount(tenureMonths), tenureMonths }))
    .filter(({ amount }) => amount >= LOAN_LIMITS.amount.min)
    .filter((candidate) => checkLoanRules(rules, facts, { ...candidate, ratePa }).length === 0);
}

/** Returns a smaller amount, a longer tenure, or one of each. Both change only if neither suffices. */
export function findAlternatives(
  lenders: readonly (LenderPolicy & { name: string })[],
  facts: BorrowerFacts,
  request: LoanRequest,
): Alternative[] {
  const unmatchedLenders = lenders.filter((lender) => !matchLender(lender, facts, request).isMatch);
  const candidates = unmatchedLenders
    .flatMap((lender) =>
      listTiersForScore(lender, facts.score).flatMap((tier) =>
        listTierCandidates(lender, tier, facts, request),
      ),
    )
    .sort(
      (first, second) => second.amount - first.amount || first.tenureMonths - second.tenureMonths,
    );

  const singleChanges = [
    candidates.find(({ tenureMonths }) => tenureMonths === request.tenureMonths),
    candidates.find(({ amount }) => amount === request.amount),
  ].filter((candidate) => candidate !== undefined);

  return (singleChanges.length > 0 ? singleChanges : candidates.slice(0, 1)).map((candidate) => ({
    ...candidate,
    lenderNames: unmatchedLenders
      .filter((lender) => matchLender(lender, facts, candidate).isMatch)
      .map(({ name }) => name),
  }));
}
