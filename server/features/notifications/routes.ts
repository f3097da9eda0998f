import { notificationsApi } from '@app/core/api/notifications.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { listNotifications, markNotificationsRead } from './service.ts';

export const notificationsRoutes: Route[] = [
  implementEndpoint(notificationsApi.listNotifications, (context, { userId, query }) =>
    listNotifications(context, userId, query.beforeId),
  ),
  implementEndpoint(notificationsApi.markNotificationsRead, async (context, { userId, body }) => {
    await markNotificationsRead(context, userId, body);
    return {};
  }),
];
