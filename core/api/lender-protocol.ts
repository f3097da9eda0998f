// The wire shapes of docs/lender-protocol.md.
import { z } from 'zod';
import { lenderIdSchema, tierCodeSchema } from '../offers/catalogue.ts';
import { lenderTermsSchema, offerTermsSchema } from '../offers/terms.ts';
import { documentKindSchema } from './documents.ts';
import { defineEndpoint } from './endpoint.ts';
import { createParagraphField, daySchema, idSchema, timestampSchema } from './fields.ts';
import { employmentTypeSchema } from './profile.ts';

export const QUOTE_TIMEOUT_MS = 3000;
export const DELIVERY_TIMEOUT_MS = 30_000;

/** Bounds a reply and a webhook alike. Either can hold an agreement in two languages. */
export const MAX_LENDER_BODY_BYTES = 1024 * 1024;
export const MAX_MESSAGE_LENGTH = 2000;
const MAX_REASON_LENGTH = 1000;

/** A lender's test endpoint quotes for this tier when `npm run lender:check` asks. */
export const PROTOCOL_CHECK_TIER_CODE = 'protocol-check';

/** A signed body is read as text, because its signature covers the exact bytes. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'must be valid JSON' });
    return z.NEVER;
  }
});

const quoteRequestSchema = z.object({
  /** Random, and used for one request to one lender. */
  reference: idSchema,
  tierCode: tierCodeSchema,
  amount: z.int(),
  tenureMonths: z.int(),
});
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

/** Null terms decline the request. */
export const quoteReplySchema = z.object({ terms: lenderTermsSchema.nullable() });

const agreedTermsSchema = offerTermsSchema.pick({ amount: true, tenureMonths: true, ratePa: true });
export type AgreedTerms = z.infer<typeof agreedTermsSchema>;

export const applicantSchema = z.object({
  fullName: z.string(),
  mobile: z.string(),
  birthDate: daySchema,
  pan: z.string(),
  pincode: z.string(),
  employmentType: employmentTypeSchema,
  employerName: z.string(),
  monthlyIncome: z.int(),
  /** False when the bureau had no record against which to challenge the borrower. */
  isIdentityVerified: z.boolean(),
});
export type Applicant = z.infer<typeof applicantSchema>;

const applicationSubmissionSchema = z.object({
  applicationId: idSchema,
  reference: z.string(),
  offer: agreedTermsSchema.extend({
    quoteReference: idSchema,
    tierCode: tierCodeSchema,
    proposalNumber: z.string(),
  }),
  applicant: applicantSchema,
  consent: z.object({ grantedAt: timestampSchema, noticeVersion: z.string() }),
  documents: z.array(
    z.object({
      kind: documentKindSchema,
      contentType: z.string(),
      contentBase64: z.string(),
    }),
  ),
});
export type ApplicationSubmission = z.infer<typeof applicationSubmissionSchema>;

const withdrawalSchema = z.object({
  applicationId: idSchema,
  reason: z.enum(['withdrawn', 'expired']),
});

const borrowerMessageSchema = z.object({
  applicationId: idSchema,
  text: z.string(),
  sentAt: timestampSchema,
});

/** The type is in the signed body, so that a request cannot be replayed as another or as a webhook. */
export const lenderRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('quote.requested'), data: quoteRequestSchema }),
  z.object({ type: z.literal('application.submitted'), data: applicationSubmissionSchema }),
  z.object({ type: z.literal('application.withdrawn'), data: withdrawalSchema }),
  z.object({ type: z.literal('message.sent'), data: borrowerMessageSchema }),
]);
export type LenderRequest = z.infer<typeof lenderRequestSchema>;
export type DeliveryRequest = Exclude<LenderRequest, { type: 'quote.requested' }>;

/** Echoing the `webhook-id` shows that the lender's code, and not a proxy, answered 200. */
export const deliveryReplySchema = z.object({ received: z.string() });

export const nextStepSchema = z.object({
  kind: z.enum(['kyc', 'mandate', 'e-sign']),
  url: z.url({ normalize: true }).max(2000),
});
export type NextStep = z.infer<typeof nextStepSchema>;

const eventSchema = z.object({ applicationId: idSchema });

const progressEventSchema = eventSchema.extend({
  status: z.enum(['under-review', 'approved']),
  nextStep: nextStepSchema.nullish(),
  /** Orders the events that change the next step and leave the status as it is. */
  sequence: z.int32().min(0).default(0),
  terms: agreedTermsSchema.nullish(),
  counterOffer: z.null('is allowed only with the status "rejected"').optional(),
});

const rejectionEventSchema = eventSchema.extend({
  status: z.literal('rejected'),
  reason: createParagraphField(MAX_REASON_LENGTH).nullish(),
  counterOffer: lenderTermsSchema.nullish(),
});

const disbursalEventSchema = eventSchema.extend({
  status: z.literal('disbursed'),
  disbursedAmount: z.number().min(1).max(100_000_000),
  disbursedOn: daySchema.nullish(),
  firstDueOn: daySchema.nullish(),
});

const messageEventSchema = eventSchema.extend({
  status: z.undefined().optional(),
  message: createParagraphField(MAX_MESSAGE_LENGTH),
});

export const lenderEventSchema = z.discriminatedUnion('status', [
  progressEventSchema,
  rejectionEventSchema,
  disbursalEventSchema,
  messageEventSchema,
]);
export type LenderEvent = z.infer<typeof lenderEventSchema>;
export type ProgressEvent = z.infer<typeof progressEventSchema>;
export type RejectionEvent = z.infer<typeof rejectionEventSchema>;
export type DisbursalEvent = z.infer<typeof disbursalEventSchema>;
export type StatusEvent = ProgressEvent | RejectionEvent | DisbursalEvent;

const eventOutcomeSchema = z.enum(['applied', 'stale', 'contradictory', 'duplicate']);
export type EventOutcome = z.infer<typeof eventOutcomeSchema>;

export const lenderProtocolApi = {
  receiveLenderEvent: defineEndpoint({
    method: 'post',
    path: '/v1/lenders/{lenderId}/events',
    summary: "Receive a lender's signed status change or message",
    access: 'lender',
    params: z.object({ lenderId: lenderIdSchema }),
    rawBody: { maxBytes: MAX_LENDER_BODY_BYTES },
    response: z.object({ outcome: eventOutcomeSchema }),
  }),
};
