import type { Endpoint } from '@app/core/api/endpoint.ts';
import { useQuery } from '@tanstack/react-query';
import { getQueryKey, PERSISTED_QUERY_OPTIONS } from './use-api-query.ts';
import { useApi } from './use-api.ts';

/** Saves the endpoints' replies on the device, once for each `version` of the data behind them. */
export function useOfflinePrefetch(endpoints: Endpoint[], version: string | undefined): void {
  const api = useApi();
  useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['offline-prefetch', endpoints.map(({ path }) => path), version],
    enabled: version !== undefined,
    staleTime: 'static',
    async queryFn({ client }) {
      await Promise.all(
        endpoints.map((endpoint) =>
          client.fetchQuery({
            ...PERSISTED_QUERY_OPTIONS,
            queryKey: getQueryKey(endpoint),
            queryFn: () => api.call(endpoint),
          }),
        ),
      );
      return version;
    },
  });
}
