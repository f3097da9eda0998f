import type { Endpoint, EndpointInput, EndpointResponse } from '@app/core/api/endpoint.ts';
import { staffApi, type StaffMember } from '@app/core/api/staff.ts';
import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client.ts';

export const queryClient = new QueryClient({
  defaultOptions: {
    // With no garbage-collection delay, personal details leave memory with their page.
    queries: { gcTime: 0, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

/** A POST is never refetched, because each opening is recorded as another look at the borrower. */
export function useApiQuery<Definition extends Endpoint>(
  endpoint: Definition,
  input?: EndpointInput<Definition>,
  options?: { enabled?: boolean; refetchInterval?: number; staleTime?: number },
): UseQueryResult<EndpointResponse<Definition>> {
  return useQuery({
    queryKey: [endpoint.method, endpoint.path, input],
    queryFn: () => callApi(endpoint, input),
    staleTime: endpoint.method === 'get' ? 0 : 'static',
    ...options,
  });
}

export function refetchLists(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['get'] });
}

export function useSessionQuery(): UseQueryResult<StaffMember> {
  return useApiQuery(staffApi.getSession, undefined, { staleTime: Infinity });
}

export function useIsAdmin(): boolean {
  return useSessionQuery().data?.role === 'admin';
}
