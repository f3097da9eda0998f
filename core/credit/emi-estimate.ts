import { computeExactEmi, type LoanTerms } from '../loan/annuity.ts';
import { roundRupees } from '../money.ts';
import { isCard } from './codes.ts';
import type { BureauAccount } from './report.ts';

type AssumedTerms = Omit<LoanTerms, 'amount'>;

const DEFAULT_TERMS: AssumedTerms = { ratePa: 14, tenureMonths: 36 };
const VEHICLE_TERMS: AssumedTerms = { ratePa: 10, tenureMonths: 60 };
const HOUSING_TERMS: AssumedTerms = { ratePa: 9, tenureMonths: 240 };
const LONG_TERMS: AssumedTerms = { ratePa: 11, tenureMonths: 120 };

/** Assumptions, used only where the lender reported no rate or no tenure. */
const TERMS_BY_TYPE_CODE = new Map<string | null, AssumedTerms>([
  ['01', VEHICLE_TERMS],
  ['02', HOUSING_TERMS],
  ['03', LONG_TERMS],
  ['08', LONG_TERMS],
  ['17', VEHICLE_TERMS],
  ['32', VEHICLE_TERMS],
  ['44', HOUSING_TERMS],
]);

function keepPositive(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

/** Estimates the EMI of a running loan that reports none. Returns null for any other account. */
export function estimateMonthlyEmi(account: Omit<BureauAccount, 'lender'>): number | null {
  const isRunning =
    ['active', 'restructured'].includes(account.status) &&
    account.closedOn === null &&
    (account.balance === null || account.balance > 0);
  const amount = keepPositive(account.highCredit) ?? account.balance;
  if (isCard(account) || !isRunning || amount === null) return null;
  const assumedTerms = TERMS_BY_TYPE_CODE.get(account.typeCode) ?? DEFAULT_TERMS;
  return roundRupees(
    computeExactEmi({
      amount,
      ratePa: keepPositive(account.ratePa) ?? assumedTerms.ratePa,
      tenureMonths: keepPositive(account.tenureMonths) ?? assumedTerms.tenureMonths,
    }),
  );
}
