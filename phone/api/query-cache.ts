import { hasErrorCode } from '@app/core/api/errors.ts';
import { DAY_MS } from '@app/core/calendar.ts';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { noop, QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { Database } from '../ports.ts';
import { ServerUnreachableError } from './errors.ts';
import { createTableStorage } from './storage.ts';

const MAX_REPLY_AGE_MS = 90 * DAY_MS;
const WRITE_THROTTLE_MS = 100;
const MAX_RETRY_COUNT = 3;

export interface QueryCache {
  queryClient: QueryClient;
  /** Empties the cache in memory and on disk. */
  clear: () => Promise<void>;
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.persist === true &&
    Date.now() - state.dataUpdatedAt < MAX_REPLY_AGE_MS &&
    !hasErrorCode(state.error, 'not-found')
  );
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A retry is paused until the API answers again, so an outage costs one attempt.
      queries: {
        retry: (failureCount, error) =>
          error instanceof ServerUnreachableError && failureCount < MAX_RETRY_COUNT,
      },
      // A write fails at once when offline. Queued, it could apply for a loan hours later.
      mutations: { networkMode: 'always', gcTime: 0 },
      dehydrate: { shouldDehydrateQuery: shouldPersistQuery, shouldDehydrateMutation: () => false },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}

export async function restoreQueryCache(database: Database, version: string): Promise<QueryCache> {
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({
    storage: createTableStorage(database, 'query_cache'),
    throttleTime: WRITE_THROTTLE_MS,
  });
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    buster: version,
    maxAge: MAX_REPLY_AGE_MS,
  });
  // The library discards a cache that it cannot read, and the app starts without one.
  await restored.catch(noop);
  return {
    queryClient,
    async clear() {
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
