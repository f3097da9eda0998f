import type { EndpointResponse } from '@app/core/api/endpoint.ts';
import { planApi } from '@app/core/api/plan.ts';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation.ts';
import { getQueryKey, useApiQuery } from '../../api/use-api-query.ts';

export function usePlanQuery(): UseQueryResult<EndpointResponse<typeof planApi.getPlan>> {
  return useApiQuery(planApi.getPlan, {}, { persist: true });
}

export function useUpdateStepMutation(): ApiMutation<typeof planApi.updateStep> {
  const queryClient = useQueryClient();
  return useApiMutation(planApi.updateStep, {
    onSuccess({ steps }) {
      queryClient.setQueryData(getQueryKey(planApi.getPlan), (reply) =>
        reply?.plan ? { plan: { ...reply.plan, steps } } : reply,
      );
    },
  });
}
