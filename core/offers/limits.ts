import { addDays, type Day } from '../calendar.ts';
import { isInRange, LOAN_LIMITS, OFFER_LIMITS } from '../loan/limits.ts';
import { priceOffer, sumUpfrontCharges } from './pricing.ts';
import type { OfferTerms } from './terms.ts';

/** RBI's minimum validity of a Key Facts Statement. */
const MIN_VALID_WORKING_DAYS = 3;

/** The first instalment carries a month's interest, so an earlier one would understate the APR. */
const MIN_DAYS_TO_FIRST_INSTALMENT = 28;

const WEEKEND_DAYS = [0, 6];

export type BrokenLimit =
  'amount' | 'tenure' | 'rate' | 'quoted-apr' | 'all-in-apr' | 'first-instalment' | 'validity';

/** Counts Monday to Friday. Public holidays differ by state and are left to the lender. */
function addWorkingDays(day: Day, workingDayCount: number): Day {
  let result = day;
  let remainingCount = workingDayCount;
  while (remainingCount > 0) {
    result = addDays(result, 1);
    if (!WEEKEND_DAYS.includes(new Date(result).getUTCDay())) remainingCount -= 1;
  }
  return result;
}

/** Returns the first limit that the terms break, or null if they may be shown. */
export function findBrokenLimit(terms: OfferTerms, issuedOn: Day): BrokenLimit | null {
  if (!isInRange(terms.amount, LOAN_LIMITS.amount)) return 'amount';
  if (!isInRange(terms.tenureMonths, LOAN_LIMITS.tenureMonths)) return 'tenure';
  if (!isInRange(terms.ratePa, OFFER_LIMITS.ratePa)) return 'rate';
  if (!isInRange(terms.quotedApr ?? 0, OFFER_LIMITS.apr)) return 'quoted-apr';
  if (sumUpfrontCharges(terms.charges) >= terms.amount) return 'all-in-apr';
  if (!isInRange(priceOffer(terms).allInApr, OFFER_LIMITS.apr)) return 'all-in-apr';
  if (terms.firstInstalmentAfterDays < MIN_DAYS_TO_FIRST_INSTALMENT) return 'first-instalment';
  if (terms.validUntil < addWorkingDays(issuedOn, MIN_VALID_WORKING_DAYS)) return 'validity';
  return null;
}
