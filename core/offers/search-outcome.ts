import type { Decline, OfferSearch } from '../api/offers.ts';

/** What a borrower must be told before they read a search. */
export type SearchOutcome = 'offers' | 'void' | 'expired' | 'no-lenders' | 'no-answer' | 'no-match';

function hasUnansweredRequest(declines: readonly Decline[]): boolean {
  return declines.some(({ reasons }) => reasons.some(({ code }) => code === 'no-answer'));
}

/** Only a matching lender is called, so with `no-answer` the cause is ours, not the borrower's. */
export function getSearchOutcome({
  offers,
  declines,
  isProfileCurrent,
}: Pick<OfferSearch, 'offers' | 'declines' | 'isProfileCurrent'>): SearchOutcome {
  if (!isProfileCurrent) return 'void';
  if (offers.some(({ status }) => status === 'expired')) return 'expired';
  if (offers.length > 0) return 'offers';
  if (declines.length === 0) return 'no-lenders';
  return hasUnansweredRequest(declines) ? 'no-answer' : 'no-match';
}
