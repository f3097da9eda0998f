import { createProfileFormSchema, findFormEligibilityGaps } from '@app/core/profile-form.ts';
import { expect, test } from 'vitest';

const TODAY = '2027-01-12';

const VALID_VALUES = {
  fullName: 'Asha',
  birthDate: '15/04/1992',
  pan: 'ABCPE1234F',
  employmentType: 'salaried',
  employerName: 'Sample Textiles',
  monthlyIncome: '45,000',
  pincode: '560001',
  hasBankAccount: true,
  isResident: true,
};

function getFirstProblem(overrides: Partial<typeof VALID_VALUES>, hasStoredPan = false) {
  const schema = createProfileFormSchema(TODAY, hasStoredPan);
  return schema.safeParse({ ...VALID_VALUES, ...overrides }).error?.issues[0]?.message;
}

test.each([
  ['12/01/2009', undefined],
  ['13/01/2009', 'under-age'],
  ['13/01/2027', 'birth-date-in-future'],
  ['31/02/1990', 'date-does-not-exist'],
])('birth date %s has the problem %s', (birthDate, expectedProblem) => {
  expect(getFirstProblem({ birthDate })).toBe(expectedProblem);
});

test('a new profile requires a PAN', () => {
  expect(getFirstProblem({ pan: ' ' })).toBe('required');
});

test('a blank PAN keeps the stored one', () => {
  const profile = createProfileFormSchema(TODAY, true).parse({ ...VALID_VALUES, pan: ' ' });

  expect(profile.pan).toBeUndefined();
});

test('a replacement PAN is validated', () => {
  expect(getFirstProblem({ pan: 'ABC' }, true)).toBe('pan-format');
});

test('gaps come from the valid answers of a partly filled form', () => {
  const gaps = findFormEligibilityGaps({ birthDate: '15/0', monthlyIncome: '12k' }, TODAY);

  expect(gaps).toEqual(['income-too-low']);
});

test('a minor gets no age gap, because the profile cannot be saved', () => {
  expect(findFormEligibilityGaps({ birthDate: '01/01/2015' }, TODAY)).toEqual([]);
});
