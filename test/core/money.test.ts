import {
  floorRupees,
  formatPercent,
  formatRupees,
  formatRupeesWithPaise,
  groupDigits,
  roundPercent,
  roundRupees,
} from '@app/core/money.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  [57.5, 58],
  [57.49999999999999, 58],
  [57.4999, 57],
  [-1e-10, 0],
])('roundRupees(%d) is %d', (amount, expected) => {
  expect(roundRupees(amount)).toBe(expected);
});

test.each([
  [57.9999, 57],
  [57.99999999999999, 58],
])('floorRupees(%d) is %d', (amount, expected) => {
  expect(floorRupees(amount)).toBe(expected);
});

test.each([
  [1.005, 1.01],
  [16.5649, 16.56],
])('roundPercent(%d) is %d', (percent, expected) => {
  expect(roundPercent(percent)).toBe(expected);
});

test("groupDigits matches Intl's en-IN grouping", async () => {
  const property = fc.property(fc.oneof(fc.nat(1_000_000), fc.maxSafeNat()), (value) => {
    expect(groupDigits(value)).toBe(value.toLocaleString('en-IN'));
  });
  await fc.assert(property, { seed: 2027, numRuns: 1_000 });
});

test.each([
  [0, '₹0'],
  [999.5, '₹1,000'],
  [123_456, '₹1,23,456'],
  [-2_360, '−₹2,360'],
  [-0.2, '₹0'],
])('formatRupees(%d) is %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

test.each([
  [12, '12%'],
  [13.5, '13.5%'],
  [16.556, '16.56%'],
])('formatPercent(%d) is %s', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

test.each([
  [8_884.878, '₹8,884.88'],
  [999.999, '₹1,000.00'],
])('formatRupeesWithPaise(%d) is %s', (amount, expected) => {
  expect(formatRupeesWithPaise(amount)).toBe(expected);
});
