import { findAlternatives } from '@app/core/offers/alternatives.ts';
import type { LendingRules, Tier } from '@app/core/offers/catalogue.ts';
import { matchLender, type BorrowerFacts } from '@app/core/offers/matching.ts';
import { SAMPLE_LENDERS } from '@app/dev/stand-ins/lenders/sample-lenders.ts';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const FACTS: BorrowerFacts = {
  score: 720,
  monthlyIncome: 50_000,
  employmentType: 'salaried',
  pincode: '560001',
  worstRecentDpd: 30,
  existingEmis: 11_115,
};
/** Its EMI at 12% is ₹8,885, which takes FACTS to exactly 40% of income. */
const REQUEST = { amount: 100_000, tenureMonths: 12 };

function buildTier(overrides: Partial<Tier> = {}): Tier {
  return {
    code: 'A',
    score: { min: 700, max: 800 },
    ratePa: 12,
    feePct: 1,
    rules: {},
    ...overrides,
  };
}

function buildLender(rules: LendingRules = {}, tiers = [buildTier()]) {
  return { name: 'Test Bank', rules, tiers };
}

describe('matchLender', () => {
  const BOUNDS = [
    ['minMonthlyIncome', 50_000, 50_001, 'income-too-low'],
    ['maxRecentDpd', 30, 29, 'recent-lateness'],
    ['maxExistingEmiPct', 22.23, 22.22, 'existing-emis'],
    ['maxTotalEmiPct', 40, 39.99, 'total-emis'],
    ['minAmount', 100_000, 100_001, 'amount-too-low'],
    ['maxAmount', 100_000, 99_999, 'amount-too-high'],
    ['minTenureMonths', 12, 13, 'tenure-too-short'],
    ['maxTenureMonths', 12, 11, 'tenure-too-long'],
  ] as const;

  test.for(BOUNDS)('admits a borrower exactly on %s', ([rule, limit]) => {
    expect(matchLender(buildLender({ [rule]: limit }), FACTS, REQUEST).isMatch).toBe(true);
  });

  test.for(BOUNDS)('names %s and its limit when it is just missed', ([rule, , limit, code]) => {
    expect(matchLender(buildLender({ [rule]: limit }), FACTS, REQUEST)).toEqual({
      isMatch: false,
      reasons: [{ code, limit }],
    });
  });

  test('lists every rule that is not met', () => {
    const lender = buildLender({
      employmentTypes: ['self-employed'],
      pincodePrefixes: ['11', '600'],
      maxRecentDpd: 0,
    });
    expect(matchLender(lender, FACTS, REQUEST)).toMatchObject({
      reasons: [{ code: 'employment-type' }, { code: 'pincode' }, { code: 'recent-lateness' }],
    });
  });

  test.each([700, 800])('admits the score %i on the edge of a band', (score) => {
    expect(matchLender(buildLender(), { ...FACTS, score }, REQUEST).isMatch).toBe(true);
  });

  test.each([
    [699, { code: 'score-too-low', limit: 700 }],
    [801, { code: 'score-too-high' }],
    [null, { code: 'needs-history', limit: 700 }],
  ])('explains the score %s outside every band', (score, reason) => {
    expect(matchLender(buildLender(), { ...FACTS, score }, REQUEST)).toEqual({
      isMatch: false,
      reasons: [reason],
    });
  });

  test('adds the rules that a better score would still miss', () => {
    const lender = buildLender({ minMonthlyIncome: 60_000 });
    expect(matchLender(lender, { ...FACTS, score: 650 }, REQUEST)).toMatchObject({
      reasons: [{ code: 'score-too-low' }, { code: 'income-too-low' }],
    });
  });

  test('gives a borrower with no history the tier for that', () => {
    const lender = buildLender({}, [buildTier(), buildTier({ code: 'NEW', score: 'no-history' })]);
    expect(matchLender(lender, { ...FACTS, score: null }, REQUEST)).toMatchObject({
      tier: { code: 'NEW' },
    });
  });

  test('picks the tier with the lowest APR, not the lowest rate', () => {
    const lender = buildLender({}, [
      buildTier({ code: 'TEASER', ratePa: 11, feePct: 5 }),
      buildTier(),
    ]);
    expect(matchLender(lender, FACTS, REQUEST)).toMatchObject({ tier: { code: 'A' } });
  });

  test('falls back to a dearer tier when the cheaper one refuses', () => {
    const tiers = [
      buildTier({ rules: { minMonthlyIncome: 90_000 } }),
      buildTier({ code: 'B', ratePa: 15 }),
    ];
    expect(matchLender(buildLender({}, tiers), FACTS, REQUEST)).toMatchObject({
      tier: { code: 'B' },
    });
  });

  test("lets a tier's rule replace the lender's", () => {
    const lender = buildLender({ maxAmount: 50_000 }, [
      buildTier({ rules: { maxAmount: 100_000 } }),
    ]);
    expect(matchLender(lender, FACTS, REQUEST).isMatch).toBe(true);
  });
});

describe('findAlternatives', () => {
  function listAlternatives(rules: LendingRules) {
    return findAlternatives([buildLender(rules)], FACTS, REQUEST).map(
      ({ amount, tenureMonths }) => [amount, tenureMonths],
    );
  }

  test("offers the lender's largest amount", () => {
    expect(listAlternatives({ maxAmount: 75_000 })).toEqual([[75_000, 12]]);
  });

  test('offers both a smaller amount and a longer tenure when the EMI is too high', () => {
    expect(listAlternatives({ maxTotalEmiPct: 32 })).toEqual([
      [54_000, 12],
      [100_000, 24],
    ]);
  });

  test('changes both when neither suffices alone', () => {
    expect(listAlternatives({ maxAmount: 75_000, minTenureMonths: 18 })).toEqual([[75_000, 18]]);
  });

  test.each<LendingRules>([
    {},
    { maxAmount: 75_000, minMonthlyIncome: 90_000 },
    { maxTotalEmiPct: 10 },
  ])('offers nothing under the rules %j', (rules) => {
    expect(listAlternatives(rules)).toEqual([]);
  });

  test('every alternative gains a lender, with no larger amount and no shorter tenure', async () => {
    const factsArbitrary = fc.record({
      score: fc.option(fc.integer({ min: 500, max: 900 })),
      monthlyIncome: fc.integer({ min: 15_000, max: 90_000 }),
      existingEmis: fc.integer({ min: 0, max: 30_000 }),
    });
    const requestArbitrary = fc.record({
      amount: fc.integer({ min: 5000, max: 500_000 }),
      tenureMonths: fc.integer({ min: 6, max: 60 }),
    });
    const property = fc.property(factsArbitrary, requestArbitrary, (facts, request) =>
      findAlternatives(SAMPLE_LENDERS, { ...FACTS, ...facts }, request).every(
        ({ amount, tenureMonths, lenderNames }) =>
          lenderNames.length > 0 &&
          amount >= 5000 &&
          amount <= request.amount &&
          tenureMonths >= request.tenureMonths &&
          tenureMonths <= 60,
      ),
    );
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
