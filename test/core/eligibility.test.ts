import { findEligibilityGaps, isPersonalPan } from '@app/core/eligibility.ts';
import { expect, test } from 'vitest';

const TODAY = '2027-01-08';
const ELIGIBLE_FACTS = {
  birthDate: '1994-03-05',
  monthlyIncome: 15_000,
  isResident: true,
  hasBankAccount: true,
};

test.each([
  [{}, []],
  [{ birthDate: '2006-01-08' }, []],
  [{ birthDate: '2006-01-09' }, ['below-minimum-age']],
  [{ birthDate: '1968-01-09' }, []],
  [{ birthDate: '1968-01-08' }, ['above-maximum-age']],
  [{ monthlyIncome: 14_999 }, ['income-too-low']],
  [{ monthlyIncome: 0 }, ['income-too-low']],
  [{ isResident: false, hasBankAccount: false }, ['not-resident', 'no-bank-account']],
])('an eligible profile changed by %j has the gaps %j', (overrides, expected) => {
  expect(findEligibilityGaps({ ...ELIGIBLE_FACTS, ...overrides }, TODAY)).toEqual(expected);
});

test('undefined facts yield no gaps', () => {
  expect(findEligibilityGaps({}, TODAY)).toEqual([]);
});

test.each([
  ['ABCPD1234E', true],
  ['ABCCD1234E', false],
])('isPersonalPan(%s) is %s', (pan, expected) => {
  expect(isPersonalPan(pan)).toBe(expected);
});
