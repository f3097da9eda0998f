import type { Endpoint, EndpointResponse } from '@app/core/api/endpoint.ts';
import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { ApiInput } from './client.ts';
import { getQueryKey } from './use-api-query.ts';
import { useApi } from './use-api.ts';

export interface ApiMutationOptions<Definition extends Endpoint> extends Omit<
  UseMutationOptions<EndpointResponse<Definition>, Error, ApiInput<Definition>>,
  'mutationFn'
> {
  /** The endpoints whose queries go stale. By default, all do. */
  invalidates?: Endpoint[];
}

export type ApiMutation<Definition extends Endpoint> = UseMutationResult<
  EndpointResponse<Definition>,
  Error,
  ApiInput<Definition>
>;

export function useApiMutation<Definition extends Endpoint>(
  endpoint: Definition,
  { invalidates, onSettled, ...options }: ApiMutationOptions<Definition> = {},
): ApiMutation<Definition> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: (input) => api.call(endpoint, input),
    // After a failure too: a conflict or a lost reply means that the server's state has changed.
    onSettled(...outcome) {
      const filters = invalidates?.map((stale) => ({ queryKey: getQueryKey(stale) })) ?? [{}];
      for (const filter of filters) void queryClient.invalidateQueries(filter);
      return onSettled?.(...outcome);
    },
  });
}
