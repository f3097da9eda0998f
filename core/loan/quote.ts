import { roundPercent, roundRupees } from '../money.ts';
import { computeExactEmi, solveRatePa, type LoanTerms } from './annuity.ts';

export interface Loan extends LoanTerms {
  /** Fee, GST, insurance and every other charge deducted at disbursal, in rupees. */
  upfrontCharges: number;
}

/** Amounts are whole rupees. */
export interface LoanQuote {
  emi: number;
  totalInterest: number;
  totalRepayment: number;
  /** Interest plus all upfront charges. */
  totalCost: number;
  netDisbursed: number;
  /** All-in annual percentage rate on `netDisbursed`, to two decimal places. */
  apr: number;
}

/**
 * Derives totals and APR from the unrounded EMI, as RBI's Key Facts Statement does.
 * @throws RangeError when `upfrontCharges` is not less than `amount`.
 */
export function quoteLoan(loan: Loan): LoanQuote {
  return quoteCashFlows(loan, computeExactEmi(loan));
}

/** Quotes a loan from its unrounded EMI, however the lender derived it. */
export function quoteCashFlows(loan: Omit<Loan, 'ratePa'>, exactEmi: number): LoanQuote {
  const { amount, tenureMonths, upfrontCharges } = loan;
  const totalRepayment = exactEmi * tenureMonths;
  const netDisbursed = amount - upfrontCharges;
  return {
    emi: roundRupees(exactEmi),
    totalInterest: roundRupees(totalRepayment - amount),
    totalRepayment: roundRupees(totalRepayment),
    totalCost: roundRupees(totalRepayment - netDisbursed),
    netDisbursed: roundRupees(netDisbursed),
    apr: roundPercent(solveRatePa(netDisbursed, exactEmi, tenureMonths)),
  };
}
