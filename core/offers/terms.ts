// The terms that a lender returns for a quote or a counter-offer: every fact of the Key Facts
// Statement that is not in the catalogue. Money is in whole rupees.
import { z } from 'zod';
import { createLineField, createParagraphField, daySchema } from '../api/fields.ts';
import type { Language } from '../text/define-text.ts';

const MAX_AGREEMENT_LENGTH = 100_000;

// These bounds only keep the arithmetic finite. limits.ts decides which terms may be shown.
const rupeesSchema = z.int().min(0).max(100_000_000);
const percentSchema = z.number().min(0).max(1000);

const translatedLineSchema = z.object({
  en: createLineField(200),
  hi: createLineField(200).optional(),
});
export type TranslatedText = z.infer<typeof translatedLineSchema>;

/** A lender is not told the borrower's language, so it sends each text in all that it has. */
export function selectTranslation(text: TranslatedText, language: Language): string {
  return text[language] ?? text.en;
}

export const CHARGE_KINDS = ['processing', 'insurance', 'valuation', 'other'] as const;

/** A charge that is deducted from the amount at disbursal. */
export const upfrontChargeSchema = z.object({
  kind: z.enum(CHARGE_KINDS),
  /** Names a charge of kind `other`. */
  label: translatedLineSchema.nullable().default(null),
  payee: z.enum(['lender', 'third-party']),
  amount: rupeesSchema,
  /** False for a charge that is exempt from GST or already includes it. */
  isGstExtra: z.boolean(),
  /** A recurring fee is refused, because the EMI and the ranking would not show it. */
  recurrence: z.literal('one-time').default('one-time'),
});
export type UpfrontCharge = z.infer<typeof upfrontChargeSchema>;

const contingentChargesSchema = z.object({
  /** For each late instalment: a flat amount, plus a monthly percentage of what is overdue. */
  latePayment: z.object({ amount: rupeesSchema, monthlyPct: percentSchema }),
  otherPenalties: translatedLineSchema.nullable().default(null),
  /** Of the outstanding principal. */
  foreclosurePct: percentSchema,
  /** For switching between a fixed and a floating rate. Null where that is not offered. */
  switchingAmount: rupeesSchema.nullable().default(null),
  other: translatedLineSchema.nullable().default(null),
});

const floatingRateSchema = z.object({
  benchmark: createLineField(60),
  benchmarkRatePa: percentSchema,
  resetMonths: z.int().min(1).max(60),
});

/** Under co-lending, `ratePa` is the blended rate. */
const coLendingSchema = z.object({
  partnerName: createLineField(100),
  partnerSharePct: z.number().gt(0).lt(100),
});

export const offerTermsSchema = z.object({
  proposalNumber: createLineField(64),
  amount: rupeesSchema.min(1),
  tenureMonths: z.int().min(1).max(600),
  ratePa: percentSchema,
  /** Null for a fixed rate. */
  floatingRate: floatingRateSchema.nullable().default(null),
  charges: z.array(upfrontChargeSchema).max(10),
  quotedApr: percentSchema.nullable().default(null),
  /** Counted from the day of sanction. */
  firstInstalmentAfterDays: z.int().min(1).max(90),
  contingentCharges: contingentChargesSchema,
  /** The numbers of the agreement's clauses on recovery agents and on grievances. */
  recoveryAgentClause: createLineField(40),
  grievanceClause: createLineField(40),
  /** Whether the loan may be transferred to another lender or securitised. */
  isTransferable: z.boolean(),
  coLending: coLendingSchema.nullable().default(null),
  /** The service provider that acts as recovery agent, if any. */
  recoveryAgentName: createLineField(200).nullable().default(null),
  /** The last day, in India, on which the borrower can apply. */
  validUntil: daySchema,
});
export type OfferTerms = z.infer<typeof offerTermsSchema>;

export const lenderTermsSchema = offerTermsSchema.extend({
  agreementHtml: z.object({
    en: createParagraphField(MAX_AGREEMENT_LENGTH),
    hi: createParagraphField(MAX_AGREEMENT_LENGTH).optional(),
  }),
});
export type LenderTerms = z.infer<typeof lenderTermsSchema>;
