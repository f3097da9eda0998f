import { assessEmiShare } from '@app/core/offers/emi-share.ts';
import { findBrokenLimit } from '@app/core/offers/limits.ts';
import { priceOffer, selectDisplayedAprs } from '@app/core/offers/pricing.ts';
import { findLowerRateExtraCost, rankOffers } from '@app/core/offers/ranking.ts';
import { describe, expect, test } from 'vitest';
import { buildCharge, buildTerms } from '../../support/offers.ts';

describe('priceOffer', () => {
  test('reproduces the worked example', () => {
    expect(priceOffer(buildTerms())).toEqual({
      emi: 8885,
      totalInterest: 6619,
      totalRepayment: 106_619,
      processingFee: 2000,
      feePct: 2,
      otherCharges: 0,
      gst: 360,
      netDisbursed: 97_640,
      totalCost: 8979,
      allInApr: 16.56,
      quotedApr: null,
    });
  });

  test('deducts third-party charges, and adds GST only where it is extra', () => {
    const charges = [
      buildCharge(1000, { kind: 'insurance', payee: 'third-party' }),
      buildCharge(200, { kind: 'other', isGstExtra: false }),
    ];
    expect(priceOffer(buildTerms({ charges }))).toMatchObject({
      otherCharges: 1200,
      gst: 180,
      netDisbursed: 98_620,
      totalCost: 7999,
    });
  });
});

test.each([
  [null, { apr: 16.56, lowerQuotedApr: null }],
  [16.46, { apr: 16.46, lowerQuotedApr: null }],
  [16.45, { apr: 16.56, lowerQuotedApr: 16.45 }],
  [18.1, { apr: 18.1, lowerQuotedApr: null }],
])('a quoted APR of %s beside an all-in 16.56 is shown as %j', (quotedApr, expected) => {
  expect(selectDisplayedAprs({ allInApr: 16.56, quotedApr })).toEqual(expected);
});

describe('findBrokenLimit', () => {
  test.each([
    { amount: 5000, charges: [] },
    { amount: 500_000 },
    { tenureMonths: 6 },
    { tenureMonths: 60 },
    { ratePa: 10.99 },
    { ratePa: 24 },
    { quotedApr: 36 },
    { firstInstalmentAfterDays: 28 },
    { validUntil: '2027-01-15' },
  ])('accepts %j', (overrides) => {
    expect(findBrokenLimit(buildTerms(overrides), '2027-01-12')).toBeNull();
  });

  test.each([
    ['amount', { amount: 4999 }],
    ['amount', { amount: 500_001 }],
    ['tenure', { tenureMonths: 5 }],
    ['tenure', { tenureMonths: 61 }],
    ['rate', { ratePa: 10.98 }],
    ['rate', { ratePa: 24.01 }],
    ['quoted-apr', { quotedApr: 36.01 }],
    ['all-in-apr', { quotedApr: 20, charges: [buildCharge(12_000)] }],
    ['all-in-apr', { charges: [buildCharge(100_000)] }],
    ['first-instalment', { firstInstalmentAfterDays: 27 }],
    ['validity', { validUntil: '2027-01-14' }],
  ])('reports %s (case %#)', (limit, overrides) => {
    expect(findBrokenLimit(buildTerms(overrides), '2027-01-12')).toBe(limit);
  });

  test('does not count a weekend toward the three working days', () => {
    const friday = '2027-01-15';
    expect(findBrokenLimit(buildTerms({ validUntil: '2027-01-19' }), friday)).toBe('validity');
  });
});

describe('ranking', () => {
  function buildOffer(name: string, ratePa: number, fee: number) {
    const terms = buildTerms({
      amount: 200_000,
      tenureMonths: 36,
      ratePa,
      charges: [buildCharge(fee)],
      quotedApr: ratePa,
    });
    return { lender: { name }, terms, price: priceOffer(terms) };
  }
  const lowFee = buildOffer('Low Fee', 13.5, 2000);
  const lowRate = buildOffer('Low Rate', 12.99, 7000);
  const highRate = buildOffer('High Rate', 20, 0);
  const offers = [highRate, lowRate, lowFee];

  test.each([
    ['allInApr', [lowFee, lowRate, highRate]],
    ['totalCost', [lowFee, lowRate, highRate]],
    ['emi', [lowRate, lowFee, highRate]],
  ] as const)('sorts by %s', (sortKey, expected) => {
    expect(rankOffers(offers, sortKey)).toEqual(expected);
  });

  test('orders equal offers by name', () => {
    const equalOffer = buildOffer('Another', 13.5, 2000);
    expect(rankOffers([lowFee, equalOffer], 'allInApr')).toEqual([equalOffer, lowFee]);
  });

  test('flags only the lower rate that is the dearer loan', () => {
    expect(offers.map((offer) => findLowerRateExtraCost(offer, offers))).toEqual([
      null,
      4128,
      null,
    ]);
  });
});

test.each([
  [5000, { totalEmis: 25_000, sharePct: 50, isAboveHalf: false }],
  [5001, { totalEmis: 25_001, sharePct: 51, isAboveHalf: true }],
])('the EMI share warns only above half of income (new EMI %i)', (emi, expected) => {
  expect(assessEmiShare({ monthlyIncome: 50_000, existingEmis: 20_000 }, emi)).toEqual(expected);
});
