import { offersApi, type Offer, type OfferSearch } from '@app/core/api/offers.ts';
import type { LoanRequest } from '@app/core/offers/matching.ts';
import type { ApiClient } from '../api-client.ts';

const DEFAULT_REQUEST: LoanRequest = { amount: 200_000, tenureMonths: 36 };

/** The borrower must have passed the gates: a profile, documents and a bureau result. */
export async function searchOffers(
  borrower: ApiClient,
  request: Partial<LoanRequest> = {},
): Promise<OfferSearch> {
  const { search } = await borrower.call(offersApi.searchOffers, {
    body: { ...DEFAULT_REQUEST, ...request },
  });
  if (!search) throw new Error('POST /v1/offers/search returned no search');
  return search;
}

/** Searches, and returns the offer of `lenderId`, or by default the one with the lowest APR. */
export async function requestOffer(
  borrower: ApiClient,
  { lenderId, ...request }: Partial<LoanRequest> & { lenderId?: string } = {},
): Promise<Offer> {
  const { offers, declines } = await searchOffers(borrower, request);
  const offer = offers.find((offer) => lenderId === undefined || offer.lenderId === lenderId);
  if (!offer) {
    throw new Error(
      `No offer from ${lenderId ?? 'any lender'}; declines: ${JSON.stringify(declines)}`,
    );
  }
  return offer;
}
