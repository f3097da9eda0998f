import { computeAffordableAmount } from '@app/core/loan/affordability.ts';
import * as fc from 'fast-check';
import { pmt } from 'financial';
import { expect, test } from 'vitest';
import { PROPERTY_OPTIONS, termsArbitrary } from './arbitraries.ts';

const FLOAT_ERROR = 1e-6;

test('returns the largest amount whose EMI is within the budget', async () => {
  const emiArbitrary = fc.integer({ min: 100, max: 100_000 });
  const property = fc.property(termsArbitrary, emiArbitrary, ({ ratePa, tenureMonths }, emi) => {
    const amount = computeAffordableAmount({ emi, ratePa, tenureMonths });
    expect(pmt(ratePa / 1200, tenureMonths, -amount)).toBeLessThan(emi + FLOAT_ERROR);
    expect(pmt(ratePa / 1200, tenureMonths, -(amount + 1))).toBeGreaterThan(emi);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('returns the sum of the instalments at a rate of 0', () => {
  expect(computeAffordableAmount({ emi: 5_000, ratePa: 0, tenureMonths: 12 })).toBe(60_000);
});
