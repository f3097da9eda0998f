import type { Day } from '../calendar.ts';

/** `void`: the profile has changed since the offer. `unavailable`: its lender is paused. */
export const OFFER_STATUSES = ['open', 'applied', 'expired', 'void', 'unavailable'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export interface OfferState {
  validUntil: Day;
  isApplied: boolean;
  isProfileCurrent: boolean;
  isLenderActive: boolean;
}

/** Only an `open` offer can be applied for. */
export function getOfferStatus(state: OfferState, today: Day): OfferStatus {
  if (state.isApplied) return 'applied';
  if (today > state.validUntil) return 'expired';
  if (!state.isProfileCurrent) return 'void';
  return state.isLenderActive ? 'open' : 'unavailable';
}
