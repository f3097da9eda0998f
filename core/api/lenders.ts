import { z } from 'zod';
import { lenderDetailsSchema } from '../offers/catalogue.ts';
import { defineEndpoint } from './endpoint.ts';

export const lendersErrors = { 'lender-exists': 409 } as const;

/** Our own grievance officer. */
export const platformOfficerSchema = z.object({
  name: z.string(),
  phone: z.string(),
  email: z.string(),
});

const partnerSchema = lenderDetailsSchema.extend({ id: z.string(), isActive: z.boolean() });
export type Partner = z.infer<typeof partnerSchema>;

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
