import { z } from 'zod';
import type { EmploymentType } from '../api/profile.ts';
import { computeExactEmi } from '../loan/annuity.ts';
import { computeCharge } from '../loan/charges.ts';
import { quoteLoan, type LoanQuote } from '../loan/quote.ts';
import { roundRupees } from '../money.ts';
import type { LenderSettings, LendingRules, Tier } from './catalogue.ts';
import { computeEmiSharePct } from './emi-share.ts';
import { hasAnyPrefix } from './pincodes.ts';

export interface BorrowerFacts {
  /** Null with no history, or too little for a score. */
  score: number | null;
  monthlyIncome: number;
  employmentType: EmploymentType;
  pincode: string;
  worstRecentDpd: number;
  existingEmis: number;
}

export interface LoanRequest {
  amount: number;
  tenureMonths: number;
}

export type LenderPolicy = Pick<LenderSettings, 'rules' | 'tiers'>;

export const MISMATCH_CODES = [
  'needs-history',
  'score-too-low',
  'score-too-high',
  'income-too-low',
  'employment-type',
  'pincode',
  'recent-lateness',
  'existing-emis',
  'amount-too-low',
  'amount-too-high',
  'tenure-too-short',
  'tenure-too-long',
  'total-emis',
] as const;

export const mismatchSchema = z.object({
  code: z.enum(MISMATCH_CODES),
  /** The lender's bound, where the rule has one. */
  limit: z.number().optional(),
});
export type Mismatch = z.infer<typeof mismatchSchema>;

export type Match = { isMatch: true; tier: Tier } | { isMatch: false; reasons: Mismatch[] };

function checkMinimum(code: Mismatch['code'], value: number, limit?: number): Mismatch[] {
  return limit !== undefined && value < limit ? [{ code, limit }] : [];
}

function checkMaximum(code: Mismatch['code'], value: number, limit?: number): Mismatch[] {
  return limit !== undefined && value > limit ? [{ code, limit }] : [];
}

function checkCondition(code: Mismatch['code'], isMet = true): Mismatch[] {
  return isMet ? [] : [{ code }];
}

export function getTierRules(policy: LenderPolicy, tier: Tier): LendingRules {
  return { ...policy.rules, ...tier.rules };
}

export function listTiersForScore({ tiers }: LenderPolicy, score: number | null): Tier[] {
  return tiers.filter(({ score: band }) =>
    band === 'no-history'
      ? score === null
      : score !== null && score >= band.min && score <= band.max,
  );
}

/** The rules that no choice of amount or tenure can satisfy. */
export function checkBorrowerRules(rules: LendingRules, facts: BorrowerFacts): Mismatch[] {
  const existingEmiPct = computeEmiSharePct(facts.existingEmis, facts.monthlyIncome);
  const isServed = rules.pincodePrefixes && hasAnyPrefix(facts.pincode, rules.pincodePrefixes);
  return [
    ...checkMinimum('income-too-low', facts.monthlyIncome, rules.minMonthlyIncome),
    ...checkCondition('employment-type', rules.employmentTypes?.includes(facts.employmentType)),
    ...checkCondition('pincode', isServed),
    ...checkMaximum('recent-lateness', facts.worstRecentDpd, rules.maxRecentDpd),
    ...checkMaximum('existing-emis', existingEmiPct, rules.maxExistingEmiPct),
  ];
}

export function checkLoanRules(
  rules: LendingRules,
  facts: BorrowerFacts,
  loan: LoanRequest & Pick<Tier, 'ratePa'>,
): Mismatch[] {
  const totalEmis = facts.existingEmis + roundRupees(computeExactEmi(loan));
  const totalEmiPct = computeEmiSharePct(totalEmis, facts.monthlyIncome);
  return [
    ...checkMinimum('amount-too-low', loan.amount, rules.minAmount),
    ...checkMaximum('amount-too-high', loan.amount, rules.maxAmount),
    ...checkMinimum('tenure-too-short', loan.tenureMonths, rules.minTenureMonths),
    ...checkMaximum('tenure-too-long', loan.tenureMonths, rules.maxTenureMonths),
    ...checkMaximum('total-emis', totalEmiPct, rules.maxTotalEmiPct),
  ];
}

/** Prices a request at the tier's list price, with GST on its fee. */
export function quoteTier({ ratePa, feePct }: Tier, request: LoanRequest): LoanQuote {
  const upfrontCharges = computeCharge(request.amount, feePct).total;
  return quoteLoan({ ...request, ratePa, upfrontCharges });
}

function checkTier(
  policy: LenderPolicy,
  tier: Tier,
  facts: BorrowerFacts,
  request: LoanRequest,
): Mismatch[] {
  const rules = getTierRules(policy, tier);
  return [
    ...checkBorrowerRules(rules, facts),
    ...checkLoanRules(rules, facts, { ...request, ratePa: tier.ratePa }),
  ];
}

/** Adds what else the next band up would refuse, so that a better score is no false promise. */
function explainScoreMismatch(
  policy: LenderPolicy,
  facts: BorrowerFacts,
  request: LoanRequest,
): Mismatch[] {
  const [nextBand] = policy.tiers
    .flatMap((tier) => (tier.score === 'no-history' ? [] : [{ tier, minScore: tier.score.min }]))
    .filter(({ minScore }) => minScore > (facts.score ?? 0))
    .sort((first, second) => first.minScore - second.minScore);
  if (!nextBand) return [{ code: 'score-too-high' }];
  return [
    { code: facts.score === null ? 'needs-history' : 'score-too-low', limit: nextBand.minScore },
    ...checkTier(policy, nextBand.tier, facts, request),
  ];
}

/** Gives the cheapest tier that admits the borrower, or the reasons of the nearest tier. */
export function matchLender(
  policy: LenderPolicy,
  facts: BorrowerFacts,
  request: LoanRequest,
): Match {
  const computeApr = (tier: Tier): number => quoteTier(tier, request).apr;
  const [nearest] = listTiersForScore(policy, facts.score)
    .map((tier) => ({
      tier,
      reasons: checkTier(policy, tier, facts, request),
    }))
    .sort(
      (first, second) =>
        first.reasons.length - second.reasons.length ||
        computeApr(first.tier) - computeApr(second.tier),
    );
  if (!nearest) return { isMatch: false, reasons: explainScoreMismatch(policy, facts, request) };
  const { tier, reasons } = nearest;
  return reasons.length === 0 ? { isMatch: true, tier } : { isMatch: false, reasons };
}
