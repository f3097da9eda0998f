import { z } from 'zod';
import { MAX_SCORE, MIN_SCORE } from '../credit/score-bands.ts';
import { loanAmountField, tenureMonthsField } from '../loan/fields.ts';
import { lenderDetailsSchema } from '../offers/catalogue.ts';
import { defineEndpoint } from './endpoint.ts';
import { pincodeField, rupeesField } from './fields.ts';
import { employmentTypeSchema } from './profile.ts';

export const lendersErrors = { 'lender-exists': 409 } as const;

/** Our own grievance officer. */
export const platformOfficerSchema = z.object({
  name: z.string(),
  phone: z.string(),
  email: z.string(),
});

export const partnerSchema = lenderDetailsSchema.extend({ id: z.string(), isActive: z.boolean() });
export type Partner = z.infer<typeof partnerSchema>;

/** A made-up borrower and request, with which staff try the catalogue's rules. */
export const trialProfileSchema = z.object({
  score: z.int().min(MIN_SCORE).max(MAX_SCORE).nullable(),
  monthlyIncome: rupeesField,
  employmentType: employmentTypeSchema,
  pincode: pincodeField,
  worstRecentDpd: z.int().min(0).max(999),
  existingEmis: rupeesField,
  amount: loanAmountField,
  tenureMonths: tenureMonthsField,
});
export type TrialProfile = z.infer<typeof trialProfileSchema>;

export const lendersApi = {
  listPartners: defineEndpoint({
    method: 'get',
    path: '/v1/partners',
    summary: 'List our grievance officer, and each partner lender with theirs',
    access: 'public',
    response: z.object({
      grievanceOfficer: platformOfficerSchema,
      /** Includes paused lenders, whose loans and complaints continue. */
      lenders: z.array(partnerSchema),
    }),
  }),
};
