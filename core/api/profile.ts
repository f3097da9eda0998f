import { z } from 'zod';
import { ELIGIBILITY_GAPS } from '../eligibility.ts';
import { defineEndpoint } from './endpoint.ts';
import {
  createLineField,
  dateField,
  daySchema,
  panField,
  pincodeField,
  rupeesField,
} from './fields.ts';

export const profileErrors = {
  'profile-required': 409,
  'under-age': 422,
  'identity-locked': 409,
} as const;

const MAX_MONTHLY_INCOME = 100_000_000;
const EARLIEST_BIRTH_DATE = '1900-01-01';

export const employmentTypeSchema = z.enum(['salaried', 'self-employed'], 'required');
export type EmploymentType = z.infer<typeof employmentTypeSchema>;

export const profileInputSchema = z.object({
  fullName: createLineField(100).regex(/\p{L}/u, 'name-format'),
  birthDate: dateField.refine((day) => day >= EARLIEST_BIRTH_DATE, 'date-too-early'),
  /** Omitted when editing to keep the stored PAN, which the server never sends back in full. */
  pan: panField.optional(),
  employmentType: employmentTypeSchema,
  employerName: createLineField(120),
  monthlyIncome: rupeesField.refine((income) => income <= MAX_MONTHLY_INCOME, 'number-too-large'),
  pincode: pincodeField,
  hasBankAccount: z.boolean('required'),
  isResident: z.boolean('required'),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileSchema = z.object({
  fullName: z.string(),
  birthDate: daySchema,
  maskedPan: z.string(),
  employmentType: employmentTypeSchema,
  employerName: z.string(),
  monthlyIncome: z.number(),
  pincode: z.string(),
  hasBankAccount: z.boolean(),
  isResident: z.boolean(),
  /** Once the bureau has verified them, only staff can unlock name, birth date and PAN. */
  isIdentityVerified: z.boolean(),
  eligibilityGaps: z.array(z.enum(ELIGIBILITY_GAPS)),
});
export type Profile = z.infer<typeof profileSchema>;

/** `today` lets the form check eligibility without trusting the phone's clock. */
const profileResponseSchema = z.object({ profile: profileSchema.nullable(), today: daySchema });

export const profileApi = {
  getProfile: defineEndpoint({
    method: 'get',
    path: '/v1/profile',
    summary: 'Get the profile and its eligibility gaps',
    access: 'borrower',
    response: profileResponseSchema,
  }),
  saveProfile: defineEndpoint({
    method: 'put',
    path: '/v1/profile',
    summary: 'Create or replace the profile',
    access: 'borrower',
    body: profileInputSchema,
    response: profileResponseSchema,
  }),
};
