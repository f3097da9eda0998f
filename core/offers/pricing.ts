import { z } from 'zod';
import { computeGst } from '../loan/charges.ts';
import { quoteLoan } from '../loan/quote.ts';
import { roundPercent } from '../money.ts';
import type { OfferTerms, UpfrontCharge } from './terms.ts';

/** Above this many points over the quoted APR, the all-in APR is shown beside it. */
const APR_GAP_TOLERANCE = 0.1;

/** Our own computation from a lender's terms, in whole rupees. */
export const offerPriceSchema = z.object({
  emi: z.number(),
  totalInterest: z.number(),
  totalRepayment: z.number(),
  /** Before GST. */
  processingFee: z.number(),
  feePct: z.number(),
  /** Insurance and every other upfront charge, before GST. */
  otherCharges: z.number(),
  gst: z.number(),
  netDisbursed: z.number(),
  /** Interest plus all upfront charges. */
  totalCost: z.number(),
  allInApr: z.number(),
  quotedApr: z.number().nullable(),
});
export type OfferPrice = z.infer<typeof offerPriceSchema>;

export function sumChargeAmounts(charges: readonly UpfrontCharge[]): number {
  return charges.reduce((sum, { amount }) => sum + amount, 0);
}

export function sumGst(charges: readonly UpfrontCharge[]): number {
  return charges
    .filter(({ isGstExtra }) => isGstExtra)
    .reduce((sum, { amount }) => sum + computeGst(amount), 0);
}

export function sumUpfrontCharges(charges: readonly UpfrontCharge[]): number {
  return sumChargeAmounts(charges) + sumGst(charges);
}

/** @throws RangeError when the charges are not less than the amount. */
export function priceOffer(terms: OfferTerms): OfferPrice {
  const { charges } = terms;
  const { apr, ...quote } = quoteLoan({ ...terms, upfrontCharges: sumUpfrontCharges(charges) });
  const processingFee = sumChargeAmounts(charges.filter(({ kind }) => kind === 'processing'));
  return {
    ...quote,
    processingFee,
    feePct: roundPercent((processingFee / terms.amount) * 100),
    otherCharges: sumChargeAmounts(charges) - processingFee,
    gst: sumGst(charges),
    allInApr: apr,
    quotedApr: terms.quotedApr,
  };
}

type Aprs = Pick<OfferPrice, 'allInApr' | 'quotedApr'>;

export interface DisplayedAprs {
  apr: number;
  /** Set when `apr` is the all-in figure and the lender quoted noticeably less. */
  lowerQuotedApr: number | null;
}

export function selectDisplayedAprs({ allInApr, quotedApr }: Aprs): DisplayedAprs {
  if (quotedApr !== null && roundPercent(allInApr - quotedApr) > APR_GAP_TOLERANCE) {
    return { apr: allInApr, lowerQuotedApr: quotedApr };
  }
  return { apr: quotedApr ?? allInApr, lowerQuotedApr: null };
}
