import type { Endpoint, EndpointResponse } from '@app/core/api/endpoint.ts';
import {
  useQuery,
  type DataTag,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ApiInput } from './client.ts';
import { useApi } from './use-api.ts';

/** Writes a query to the device, for one that cannot go through `useApiQuery`. */
export const PERSISTED_QUERY_OPTIONS = { meta: { persist: true }, gcTime: Infinity };

export interface ApiQueryOptions<Reply, Data = Reply> extends Omit<
  UseQueryOptions<Reply, Error, Data>,
  'queryKey' | 'queryFn'
> {
  /** Keeps the reply on the device for offline use. Never for a full PAN or a document. */
  persist?: boolean;
}

/** Without `input`, the key is a filter that matches every query of the endpoint. */
export function getQueryKey<Definition extends Endpoint>(
  endpoint: Definition,
  input?: ApiInput<Definition>,
): DataTag<QueryKey, EndpointResponse<Definition>> {
  const queryKey: QueryKey = [endpoint.method, endpoint.path, input ?? {}];
  return queryKey as DataTag<QueryKey, EndpointResponse<Definition>>;
}

/** Refetches when its screen regains focus, and polls only while the screen has it. */
export function useApiQuery<Definition extends Endpoint, Data = EndpointResponse<Definition>>(
  endpoint: Definition,
  input?: ApiInput<Definition>,
  { persist, ...options }: ApiQueryOptions<EndpointResponse<Definition>, Data> = {},
): UseQueryResult<Data> {
  const api = useApi();
  const isScreenFocused = useIsFocused();
  return useQuery<EndpointResponse<Definition>, Error, Data>({
    queryKey: getQueryKey(endpoint, input),
    queryFn: () => api.call(endpoint, input),
    subscribed: isScreenFocused,
    ...(persist && PERSISTED_QUERY_OPTIONS),
    ...options,
  });
}
