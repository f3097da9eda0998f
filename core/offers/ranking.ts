import type { OfferPrice } from './pricing.ts';

export const OFFER_SORT_KEYS = ['allInApr', 'emi', 'totalCost'] as const;
export type OfferSortKey = (typeof OFFER_SORT_KEYS)[number];

interface RankableOffer {
  lender: { name: string };
  terms: { ratePa: number };
  price: Pick<OfferPrice, OfferSortKey>;
}

/** Lowest first. Ties go to the all-in APR, then the total cost, then the lender's name. */
export function rankOffers<Offer extends RankableOffer>(
  offers: readonly Offer[],
  sortKey: OfferSortKey,
): Offer[] {
  return [...offers].sort(
    (first, second) =>
      first.price[sortKey] - second.price[sortKey] ||
      first.price.allInApr - second.price.allInApr ||
      first.price.totalCost - second.price.totalCost ||
      first.lender.name.localeCompare(second.lender.name, 'en'),
  );
}

/**
 * Returns how much more `offer` costs than the cheapest of `offers` that has a higher rate, or
 * null if none is cheaper. All must be for the same amount and tenure.
 */
export function findLowerRateExtraCost(
  offer: RankableOffer,
  offers: readonly RankableOffer[],
): number | null {
  const higherRateCosts = offers
    .filter(({ terms }) => terms.ratePa > offer.terms.ratePa)
    .map(({ price }) => price.totalCost);
  const extraCost = offer.price.totalCost - Math.min(...higherRateCosts);
  return extraCost > 0 ? extraCost : null;
}
