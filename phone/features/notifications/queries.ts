import type { EndpointResponse } from '@app/core/api/endpoint.ts';
import { NOTIFICATION_PAGE_SIZE, notificationsApi } from '@app/core/api/notifications.ts';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getQueryKey, PERSISTED_QUERY_OPTIONS } from '../../api/use-api-query.ts';
import { useApi } from '../../api/use-api.ts';

const { listNotifications } = notificationsApi;

export type Inbox = EndpointResponse<typeof listNotifications>;

/** The pages loaded so far, merged into one list. */
export function useInboxQuery(): UseInfiniteQueryResult<Inbox> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...getQueryKey(listNotifications), 'pages'],
    queryFn: ({ pageParam }) => api.call(listNotifications, { query: pageParam }),
    initialPageParam: {},
    getNextPageParam({ notifications }) {
      const lastOfFullPage = notifications[NOTIFICATION_PAGE_SIZE - 1];
      return lastOfFullPage && { beforeId: lastOfFullPage.id };
    },
    select: ({ pages }) => ({
      notifications: pages.flatMap((page) => page.notifications),
      unreadCount: pages[0]?.unreadCount ?? 0,
    }),
    subscribed: useIsFocused(),
    ...PERSISTED_QUERY_OPTIONS,
  });
}
