import { addDays, type Day } from '@app/core/calendar.ts';
import { computeCharge } from '@app/core/loan/charges.ts';
import { quoteLoan } from '@app/core/loan/quote.ts';
import type { LoanRequest } from '@app/core/offers/matching.ts';
import { sumChargeAmounts, sumUpfrontCharges } from '@app/core/offers/pricing.ts';
import {
  upfrontChargeSchema,
  type LenderTerms,
  type UpfrontCharge,
} from '@app/core/offers/terms.ts';
import { buildSampleAgreement } from './sample-agreement.ts';
import type { SampleLender } from './sample-lenders.ts';

const VALIDITY_DAYS = 7;

export interface SampleQuoteRequest extends LoanRequest {
  reference: string;
  tierCode: string;
}

/** What sets a lender's quotes apart, beyond its catalogue prices. */
interface QuoteTraits extends Partial<Pick<LenderTerms, 'floatingRate' | 'coLending'>> {
  insurancePct?: number;
  omitsGstFromApr?: boolean;
}

const TRAITS_BY_LENDER_ID: Record<string, QuoteTraits> = {
  marigold: { omitsGstFromApr: true },
  kite: { insurancePct: 1, coLending: { partnerName: 'Banyan Sample Bank', partnerSharePct: 80 } },
  monsoon: {
    floatingRate: { benchmark: 'Sample repo rate', benchmarkRatePa: 5.5, resetMonths: 3 },
  },
};

function listCharges(amount: number, feePct: number, insurancePct = 0): UpfrontCharge[] {
  return [
    { kind: 'processing', payee: 'lender', amount: computeCharge(amount, feePct).fee },
    { kind: 'insurance', payee: 'third-party', amount: computeCharge(amount, insurancePct).fee },
  ]
    .filter((charge) => charge.amount > 0)
    .map((charge) => upfrontChargeSchema.parse({ ...charge, isGstExtra: true }));
}

/** Returns null for a tier code that the lender does not have. */
export function buildSampleTerms(
  lender: SampleLender,
  { reference, tierCode, amount, tenureMonths }: SampleQuoteRequest,
  today: Day,
): LenderTerms | null {
  const tier = lender.tiers.find(({ code }) => code === tierCode);
  if (!tier) return null;
  const traits = TRAITS_BY_LENDER_ID[lender.id] ?? {};
  const isBank = lender.type === 'bank';
  const loan = { amount, tenureMonths, ratePa: tier.ratePa };
  const charges = listCharges(amount, tier.feePct, traits.insurancePct);
  const sumQuotedCharges = traits.omitsGstFromApr ? sumChargeAmounts : sumUpfrontCharges;
  const fixedRateForeclosurePct = isBank ? 2 : 4;
  const terms = {
    ...loan,
    proposalNumber: `${lender.id}-${reference.slice(0, 8)}`.toUpperCase(),
    floatingRate: traits.floatingRate ?? null,
    charges,
    quotedApr: quoteLoan({ ...loan, upfrontCharges: sumQuotedCharges(charges) }).apr,
    firstInstalmentAfterDays: 30,
    contingentCharges: {
      latePayment: isBank ? { amount: 500, monthlyPct: 0 } : { amount: 350, monthlyPct: 2 },
      otherPenalties: { en: '₹400 for each bounced payment', hi: 'हर बाउंस हुए भुगतान पर ₹400' },
      foreclosurePct: traits.floatingRate ? 0 : fixedRateForeclosurePct,
      switchingAmount: traits.floatingRate ? 1000 : null,
      other: null,
    },
    recoveryAgentClause: '5',
    grievanceClause: '6',
    isTransferable: !isBank,
    coLending: traits.coLending ?? null,
    recoveryAgentName: isBank ? null : 'Sample Recovery Services',
    validUntil: addDays(today, VALIDITY_DAYS),
  };
  return { ...terms, agreementHtml: buildSampleAgreement(lender, terms) };
}
