import { computeExactEmi, type LoanTerms } from '../loan/annuity.ts';
import { roundRupees } from '../money.ts';
import { isCard } from './codes.ts';
import { isOpenAccount } from './obligations.ts';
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

/** Overdrafts and the Kisan card, whose `highCredit` is a limit that may never have been drawn. */
const CREDIT_LINE_TYPE_CODES = new Set<string | null>(['12', '36', '38', '71']);

function keepPositive(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

/** Estimates the EMI of a running loan that reports none. Returns null for any other account. */
export function estimateMonthlyEmi(account: Omit<BureauAccount, 'lender'>): number | null {
  const { typeCode, balance, highCredit } = account;
  const isRunning = isOpenAccount(account) && (balance === null || balance > 0);
  const amount = CREDIT_LINE_TYPE_CODES.has(typeCode)
    ? (balance ?? keepPositive(highCredit))
    : (keepPositive(highCredit) ?? balance);
  if (isCard(account) || !isRunning || amount === null) return null;
  const assumedTerms = TERMS_BY_TYPE_CODE.get(typeCode) ?? DEFAULT_TERMS;
  const emi = computeExactEmi({
    amount,
    ratePa: keepPositive(account.ratePa) ?? assumedTerms.ratePa,
    tenureMonths: keepPositive(account.tenureMonths) ?? assumedTerms.tenureMonths,
  });
  return roundRupees(Math.min(emi, balance ?? emi));
}
