import { alertsApi } from '@app/core/api/alerts.ts';
import { homeApi, type Home } from '@app/core/api/home.ts';
import { planApi } from '@app/core/api/plan.ts';
import { reportApi } from '@app/core/api/report.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useOfflinePrefetch } from '../../api/use-offline-prefetch.ts';
import { useSession } from '../../api/use-session.ts';

const APPLICATION_POLL_INTERVAL_MS = 10_000;

const REPORT_ENDPOINTS = [
  reportApi.getReport,
  planApi.getPlan,
  alertsApi.listAlerts,
  alertsApi.getItemStates,
];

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

  useOfflinePrefetch(REPORT_ENDPOINTS, query.data?.score.latest?.pulledOn);
  return query;
}
