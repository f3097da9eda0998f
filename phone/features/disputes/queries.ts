import { disputesApi } from '@app/core/api/disputes.ts';
import type { EndpointResponse } from '@app/core/api/endpoint.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query.ts';

export function useDisputesQuery(): UseQueryResult<
  EndpointResponse<typeof disputesApi.listDisputes>
> {
  return useApiQuery(disputesApi.listDisputes, undefined, { persist: true });
}

export function useDisputeQuery(
  disputeId: string,
): UseQueryResult<EndpointResponse<typeof disputesApi.getDispute>> {
  return useApiQuery(disputesApi.getDispute, { params: { disputeId } }, { persist: true });
}
