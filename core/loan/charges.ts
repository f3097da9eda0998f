import { roundRupees } from '../money.ts';

export const GST_PCT = 18;

/** Whole rupees, because a charge is an amount that the borrower is billed. */
export interface Charge {
  fee: number;
  gst: number;
  total: number;
}

export function computeGst(fee: number): number {
  return roundRupees((fee * GST_PCT) / 100);
}

/** Computes a processing, prepayment or foreclosure fee of `feePct` percent of `baseAmount`. */
export function computeCharge(baseAmount: number, feePct: number, hasGst = true): Charge {
  const fee = roundRupees((baseAmount * feePct) / 100);
  const gst = hasGst ? computeGst(fee) : 0;
  return { fee, gst, total: fee + gst };
}
