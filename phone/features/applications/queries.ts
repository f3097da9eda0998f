import {
  applicationsApi,
  type Application,
  type ApplicationPreview,
  type ApplicationSummary,
  type Thread,
} from '@app/core/api/applications.ts';
import { isActiveStatus } from '@app/core/applications/status.ts';
import {
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation.ts';
import { getQueryKey, PERSISTED_QUERY_OPTIONS, useApiQuery } from '../../api/use-api-query.ts';
import { useApi } from '../../api/use-api.ts';

const { getApplication, getThread, listApplications, sendMessage } = applicationsApi;
const { markMessagesRead, retryDeliveries, submitApplication, withdrawApplication } =
  applicationsApi;

const ACTIVE_POLL_INTERVAL_MS = 3000;

/** A finished application can still get a message. */
const IDLE_POLL_INTERVAL_MS = 15_000;

function getPollInterval(application: Application | undefined): number {
  const isChanging =
    application &&
    (isActiveStatus(application.status) || application.withdrawalDelivery?.status === 'pending');
  return isChanging ? ACTIVE_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
}

export function useApplicationQuery(applicationId: string): UseQueryResult<Application> {
  return useApiQuery(
    getApplication,
    { params: { applicationId } },
    { persist: true, refetchInterval: ({ state }) => getPollInterval(state.data) },
  );
}

export function useApplicationListQuery(): UseInfiniteQueryResult<ApplicationSummary[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...getQueryKey(listApplications), 'pages'],
    queryFn: ({ pageParam }) => api.call(listApplications, { query: { pageIndex: pageParam } }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.hasMore ? pages.length : undefined),
    select: ({ pages }) => pages.flatMap((page) => page.applications),
    subscribed: useIsFocused(),
  });
}

export function useApplicationPreviewQuery(offerId: string): UseQueryResult<ApplicationPreview> {
  return useApiQuery(applicationsApi.previewApplication, { params: { offerId } });
}

export function useThreadQuery(applicationId: string): UseQueryResult<Thread> {
  return useApiQuery(
    getThread,
    { params: { applicationId } },
    { persist: true, refetchInterval: ACTIVE_POLL_INTERVAL_MS },
  );
}

function useCacheApplication(): (application: Application) => void {
  const queryClient = useQueryClient();
  return (application) => {
    const queryKey = getQueryKey(getApplication, { params: { applicationId: application.id } });
    queryClient.setQueryData(queryKey, application);
  };
}

export function useSubmitApplicationMutation(): ApiMutation<typeof submitApplication> {
  return useApiMutation(submitApplication, { onSuccess: useCacheApplication() });
}

export function useWithdrawApplicationMutation(): ApiMutation<typeof withdrawApplication> {
  return useApiMutation(withdrawApplication, { onSuccess: useCacheApplication() });
}

export function useRetryDeliveriesMutation(): ApiMutation<typeof retryDeliveries> {
  return useApiMutation(retryDeliveries, { invalidates: [getApplication, getThread] });
}

export function useSendMessageMutation(): ApiMutation<typeof sendMessage> {
  const queryClient = useQueryClient();
  return useApiMutation(sendMessage, {
    invalidates: [getThread],
    onSuccess(thread, { params }) {
      queryClient.setQueryData(getQueryKey(getThread, { params }), thread);
    },
  });
}

export function useMarkMessagesReadMutation(): ApiMutation<typeof markMessagesRead> {
  return useApiMutation(markMessagesRead);
}
