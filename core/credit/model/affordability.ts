import { z } from 'zod';
import { computeAffordableAmount } from '../../loan/affordability.ts';
import { LOAN_LIMITS } from '../../loan/limits.ts';
import { computeMonthlyObligation, isOwnAccount, sumMonthlyObligations } from '../obligations.ts';
import type { ReportAccount } from '../report.ts';
import { hasArrears } from './account-changes.ts';
import { toWholePercent } from './numbers.ts';

/** Lenders often allow half of income or more. This leaves room for a bad month. */
export const SAFE_EMI_PERCENT = 40;

/** A mid-range rate and tenure, used to express an EMI as a loan. */
export const REFERENCE_TERMS = { ratePa: 18, tenureMonths: 36 } as const;

const LOAN_ROUNDING = 1000;

export const affordabilitySchema = z.object({
  monthlyIncome: z.number(),
  monthlyEmis: z.number(),
  /** A lender reported no EMI for a loan that `monthlyEmis` includes. */
  hasEstimatedEmi: z.boolean(),
  /** Null when the income is 0. */
  emiPercent: z.number().nullable(),
  isInArrears: z.boolean(),
  /** 0 while the borrower is in arrears, whatever their income. */
  affordableEmi: z.number(),
  /** 0 when the smallest loan on offer is out of reach. */
  affordableLoan: z.number(),
});
export type Affordability = z.infer<typeof affordabilitySchema>;

export function computeSafeEmis(monthlyIncome: number): number {
  return Math.floor((monthlyIncome * SAFE_EMI_PERCENT) / 100);
}

function computeAffordableLoan(emi: number): number {
  const amount = computeAffordableAmount({ emi, ...REFERENCE_TERMS });
  if (amount < LOAN_LIMITS.amount.min) return 0;
  return Math.min(LOAN_LIMITS.amount.max, Math.floor(amount / LOAN_ROUNDING) * LOAN_ROUNDING);
}

export function assessAffordability(
  accounts: ReportAccount[],
  monthlyIncome: number,
): Affordability {
  const monthlyEmis = sumMonthlyObligations(accounts);
  const isInArrears = accounts.filter(isOwnAccount).some(hasArrears);
  const affordableEmi = isInArrears ? 0 : Math.max(0, computeSafeEmis(monthlyIncome) - monthlyEmis);
  return {
    monthlyIncome,
    monthlyEmis,
    hasEstimatedEmi: accounts.some(
      (account) => account.isEmiEstimated && computeMonthlyObligation(account) > 0,
    ),
    emiPercent: monthlyIncome > 0 ? toWholePercent(monthlyEmis / monthlyIncome) : null,
    isInArrears,
    affordableEmi,
    affordableLoan: computeAffordableLoan(affordableEmi),
  };
}
