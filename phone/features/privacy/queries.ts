import type { EndpointResponse } from '@app/core/api/endpoint.ts';
import type { Consent } from '@app/core/api/consents.ts';
import { DISCLOSURE_PAGE_SIZE, privacyApi, type ConsentOverview } from '@app/core/api/privacy.ts';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getQueryKey, PERSISTED_QUERY_OPTIONS } from '../../api/use-api-query.ts';
import { useApi } from '../../api/use-api.ts';

const { listConsents, listDisclosures, setAccountConsent, setSharingConsent } = privacyApi;

type Disclosures = EndpointResponse<typeof listDisclosures>['disclosures'];

/** The pages loaded so far, merged into one list. */
export function useDisclosuresQuery(): UseInfiniteQueryResult<Disclosures> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...getQueryKey(listDisclosures), 'pages'],
    queryFn: ({ pageParam }) => api.call(listDisclosures, { query: pageParam }),
    initialPageParam: {},
    getNextPageParam({ disclosures }) {
      const lastOfFullPage = disclosures[DISCLOSURE_PAGE_SIZE - 1];
      return lastOfFullPage && { beforeId: lastOfFullPage.id };
    },
    select: ({ pages }) => pages.flatMap((page) => page.disclosures),
    subscribed: useIsFocused(),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** The mutation's variable is `isGranted`. */
export function useConsentMutation({
  purpose,
  applicationId,
}: Consent): UseMutationResult<ConsentOverview, Error, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn(isGranted) {
      const body = { isGranted };
      return purpose === 'lender-sharing'
        ? api.call(setSharingConsent, { params: { applicationId: applicationId ?? '' }, body })
        : api.call(setAccountConsent, { params: { purpose }, body });
    },
    onSuccess: (overview) => queryClient.setQueryData(getQueryKey(listConsents), overview),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
