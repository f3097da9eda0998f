import { z } from 'zod';
import { panField } from './api/fields.ts';
import { profileInputSchema, type ProfileInput } from './api/profile.ts';
import { computeAge, type Day } from './calendar.ts';
import { ADULT_AGE, findEligibilityGaps, type EligibilityGap } from './eligibility.ts';

export type ProfileFormValues = z.input<typeof profileInputSchema>;

const { birthDate: birthDateField, monthlyIncome: monthlyIncomeField } = profileInputSchema.shape;

/** Left blank, it keeps the stored PAN. */
const replacementPanField = z
  .string()
  .transform((text) => text.trim() || undefined)
  .pipe(panField.optional());

function createAdultBirthDateField(today: Day): typeof birthDateField {
  return birthDateField
    .refine((birthDate) => birthDate <= today, 'birth-date-in-future')
    .refine((birthDate) => computeAge(birthDate, today) >= ADULT_AGE, 'under-age');
}

/** Adds the rules that the server checks with its own clock and the stored profile. */
export function createProfileFormSchema(
  today: Day,
  hasStoredPan: boolean,
): z.ZodType<ProfileInput, ProfileFormValues> {
  return profileInputSchema.extend({
    birthDate: createAdultBirthDateField(today),
    pan: hasStoredPan ? replacementPanField : panField,
  });
}

/** Returns the gaps among the answers that are valid so far. */
export function findFormEligibilityGaps(
  values: Partial<ProfileFormValues>,
  today: Day,
): EligibilityGap[] {
  const facts = {
    birthDate: createAdultBirthDateField(today).safeParse(values.birthDate).data,
    monthlyIncome: monthlyIncomeField.safeParse(values.monthlyIncome).data,
    isResident: values.isResident,
    hasBankAccount: values.hasBankAccount,
  };
  return findEligibilityGaps(facts, today);
}
