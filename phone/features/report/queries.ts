import type { EndpointResponse } from '@app/core/api/endpoint.ts';
import { reportApi, type ScoreCheck } from '@app/core/api/report.ts';
import { useIsMutating, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation.ts';
import { getQueryKey, useApiQuery } from '../../api/use-api-query.ts';

const POLL_INTERVAL_MS = 2000;

type ScoreCheckEndpoint = (typeof reportApi)[
  'startScoreCheck' | 'respondToChallenge' | 'confirmNoRecord'];

export function useReportQuery(): UseQueryResult<EndpointResponse<typeof reportApi.getReport>> {
  return useApiQuery(reportApi.getReport, undefined, { persist: true });
}

export function useReportChangesQuery(): UseQueryResult<
  EndpointResponse<typeof reportApi.getReportChanges>
> {
  return useApiQuery(reportApi.getReportChanges, undefined, { persist: true });
}

export function useScoreCheckQuery(): UseQueryResult<ScoreCheck> {
  const isMutating = useIsMutating() > 0;
  return useApiQuery(reportApi.getScoreCheck, undefined, {
    // A refetch during a step would report `in-progress` and unmount the form that awaits it.
    enabled: !isMutating,
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'in-progress' && POLL_INTERVAL_MS,
  });
}

/** Each step of a score check replies with the next state, which replaces the cached one. */
export function useScoreCheckMutation<Definition extends ScoreCheckEndpoint>(
  endpoint: Definition,
): ApiMutation<Definition> {
  const queryClient = useQueryClient();
  return useApiMutation(endpoint, {
    onSuccess: (check: ScoreCheck) =>
      queryClient.setQueryData(getQueryKey(reportApi.getScoreCheck), check),
  });
}
