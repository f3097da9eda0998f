import { z } from 'zod';
import { ELIGIBILITY_GAPS } from '../eligibility.ts';
import { loanAmountField, tenureMonthsField } from '../loan/fields.ts';
import { alternativeSchema } from '../offers/alternatives.ts';
import { lenderDetailsSchema } from '../offers/catalogue.ts';
import { MISMATCH_CODES, mismatchSchema } from '../offers/matching.ts';
import { offerPriceSchema } from '../offers/pricing.ts';
import { offerTermsSchema } from '../offers/terms.ts';
import { documentKindSchema } from './documents.ts';
import { defineEndpoint, fileDownloadSchema } from './endpoint.ts';
import { daySchema, idSchema, languageSchema } from './fields.ts';
import { platformOfficerSchema } from './lenders.ts';

export const offersErrors = {
  'not-eligible': 409,
  'documents-required': 409,
  'bureau-result-required': 409,
  'offer-applied': 409,
  'offer-expired': 409,
  'offer-void': 409,
  'offer-unavailable': 409,
} as const;

export const loanRequestSchema = z.object({
  amount: loanAmountField,
  tenureMonths: tenureMonthsField,
});

/** The first step that stands between the borrower and offers. */
const offerGateSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('profile') }),
  z.object({ kind: z.literal('consent') }),
  z.object({ kind: z.literal('eligibility'), gaps: z.array(z.enum(ELIGIBILITY_GAPS)) }),
  z.object({ kind: z.literal('documents'), missingKinds: z.array(documentKindSchema) }),
  z.object({ kind: z.literal('bureau-result'), isOutdated: z.boolean() }),
]);
export type OfferGate = z.infer<typeof offerGateSchema>;

/**
 * Only an `open` offer can be applied for. `void`: the profile has changed since the offer.
 * `unavailable`: its lender is paused.
 */
const offerStatusSchema = z.enum(['open', 'applied', 'expired', 'void', 'unavailable']);
export type OfferStatus = z.infer<typeof offerStatusSchema>;

const offerSchema = z.object({
  id: idSchema,
  lenderId: z.string(),
  lender: lenderDetailsSchema,
  platformOfficer: platformOfficerSchema,
  terms: offerTermsSchema,
  price: offerPriceSchema,
  issuedOn: daySchema,
  status: offerStatusSchema,
  /** Until `terms.validUntil`: 0 on that day and after it. */
  daysLeft: z.number(),
  /** Set on a counter-offer. */
  originalOfferId: idSchema.nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

const declineSchema = z.object({
  lenderId: z.string(),
  lenderName: z.string(),
  reasons: z.array(
    mismatchSchema.extend({
      code: z.enum([...MISMATCH_CODES, 'no-answer', 'declined', 'outside-limits']),
    }),
  ),
});
export type Decline = z.infer<typeof declineSchema>;
export type DeclineReason = Decline['reasons'][number];

const offerSearchSchema = z.object({
  amount: z.number(),
  tenureMonths: z.number(),
  monthlyIncome: z.number(),
  existingEmis: z.number(),
  searchedOn: daySchema,
  isProfileCurrent: z.boolean(),
  /** By all-in APR, lowest first. */
  offers: z.array(offerSchema),
  declines: z.array(declineSchema),
  alternatives: z.array(alternativeSchema),
});
export type OfferSearch = z.infer<typeof offerSearchSchema>;

const offersOverviewSchema = z.object({
  gate: offerGateSchema.nullable(),
  search: offerSearchSchema.nullable(),
});
export type OffersOverview = z.infer<typeof offersOverviewSchema>;

const offerParamsSchema = z.object({ offerId: idSchema });
const languageQuerySchema = z.object({ language: languageSchema });

export const offersApi = {
  getOffers: defineEndpoint({
    method: 'get',
    path: '/v1/offers',
    summary: 'Get the latest search with its offers, and the first gate that is not passed',
    access: 'borrower',
    response: offersOverviewSchema,
  }),
  searchOffers: defineEndpoint({
    method: 'post',
    path: '/v1/offers/search',
    summary: 'Ask every matching lender for terms, and replace the latest search',
    access: 'borrower',
    body: loanRequestSchema,
    response: offersOverviewSchema,
  }),
  getOffer: defineEndpoint({
    method: 'get',
    path: '/v1/offers/{offerId}',
    summary: 'Get an offer with all its key facts',
    access: 'borrower',
    params: offerParamsSchema,
    response: offerSchema,
  }),
  downloadKfs: defineEndpoint({
    method: 'get',
    path: '/v1/offers/{offerId}/kfs/file',
    summary: 'Download the Key Facts Statement as a PDF',
    access: 'borrower',
    params: offerParamsSchema,
    query: languageQuerySchema,
    response: fileDownloadSchema,
  }),
  getAgreement: defineEndpoint({
    method: 'get',
    path: '/v1/offers/{offerId}/agreement',
    summary: "Get the lender's agreement as an HTML document with no script, link or resource",
    access: 'borrower',
    params: offerParamsSchema,
    query: languageQuerySchema,
    response: z.object({ html: z.string(), language: languageSchema }),
  }),
  downloadAgreement: defineEndpoint({
    method: 'get',
    path: '/v1/offers/{offerId}/agreement/file',
    summary: "Download the lender's agreement as an HTML file",
    access: 'borrower',
    params: offerParamsSchema,
    query: languageQuerySchema,
    response: fileDownloadSchema,
  }),
};
