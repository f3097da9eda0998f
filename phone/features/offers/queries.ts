import { offersApi, type Offer, type OffersOverview } from '@app/core/api/offers.ts';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation.ts';
import { getQueryKey, useApiQuery } from '../../api/use-api-query.ts';

const OVERVIEW_KEY = getQueryKey(offersApi.getOffers);

export function useOffersQuery(): UseQueryResult<OffersOverview> {
  return useApiQuery(offersApi.getOffers, undefined, { persist: true });
}

/** Starts from the persisted list, so that a listed offer opens at once, and offline. */
export function useOfferQuery(offerId: string): UseQueryResult<Offer> {
  const queryClient = useQueryClient();
  return useApiQuery(
    offersApi.getOffer,
    { params: { offerId } },
    {
      initialData: () =>
        queryClient.getQueryData(OVERVIEW_KEY)?.search?.offers.find(({ id }) => id === offerId),
      initialDataUpdatedAt: () => queryClient.getQueryState(OVERVIEW_KEY)?.dataUpdatedAt,
    },
  );
}

export function useSearchMutation(): ApiMutation<typeof offersApi.searchOffers> {
  const queryClient = useQueryClient();
  return useApiMutation(offersApi.searchOffers, {
    onSuccess: (overview) => queryClient.setQueryData(OVERVIEW_KEY, overview),
  });
}
