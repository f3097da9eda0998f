import { homeApi, type Home } from '@app/core/api/home.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useSession } from '../../api/use-session.ts';

const APPLICATION_POLL_INTERVAL_MS = 10_000;

/** Polls while an application is active, and keeps the session's account current. */
export function useHomeQuery(): UseQueryResult<Home> {
  const { updateAccount } = useSession();
  const query = useApiQuery(homeApi.getHome, undefined, {
    persist: true,
    refetchInterval: ({ state }) =>
      state.data?.applications.length ? APPLICATION_POLL_INTERVAL_MS : false,
  });

  // The account in a cached reply can be older than the session's.
  const fetchedAccount =
    query.isSuccess && query.isFetchedAfterMount ? query.data.account : undefined;
  useEffect(() => {
    if (fetchedAccount) void updateAccount(fetchedAccount);
  }, [fetchedAccount, updateAccount]);

  return query;
}
