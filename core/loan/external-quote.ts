// Converts a quote that states no APR into the figures by which offers are compared.
import { roundPercent } from '../money.ts';
import { solveRatePa, toMonthlyRate } from './annuity.ts';
import { quoteCashFlows, type LoanQuote } from './quote.ts';

export interface FlatRateLoan {
  amount: number;
  /** Annual percentage charged on the original principal for the whole tenure. */
  flatRatePa: number;
  tenureMonths: number;
  upfrontCharges: number;
}

export interface FlatRateQuote extends LoanQuote {
  /** The rate on the reducing balance that yields the same EMI. */
  reducingRatePa: number;
}

export interface InstalmentLoan {
  netDisbursed: number;
  emi: number;
  tenureMonths: number;
}

export function quoteFlatRate(loan: FlatRateLoan): FlatRateQuote {
  const { amount, flatRatePa, tenureMonths } = loan;
  const exactEmi = amount / tenureMonths + amount * toMonthlyRate(flatRatePa);
  return {
    ...quoteCashFlows(loan, exactEmi),
    reducingRatePa: roundPercent(solveRatePa(amount, exactEmi, tenureMonths)),
  };
}

/** Accepts the rounded-down EMI of an interest-free loan, such as 12 × ₹833 for ₹10,000. */
export function repaysPrincipal({ netDisbursed, emi, tenureMonths }: InstalmentLoan): boolean {
  return emi >= Math.floor(netDisbursed / tenureMonths);
}

/** @throws RangeError when the instalments do not repay `netDisbursed`. */
export function quoteInstalments(loan: InstalmentLoan): LoanQuote {
  const { netDisbursed, emi, tenureMonths } = loan;
  if (!repaysPrincipal(loan)) {
    throw new RangeError(
      `emi ${emi} × tenureMonths ${tenureMonths} is less than netDisbursed ${netDisbursed}`,
    );
  }
  const exactEmi = Math.max(emi, netDisbursed / tenureMonths);
  return quoteCashFlows({ amount: netDisbursed, tenureMonths, upfrontCharges: 0 }, exactEmi);
}
