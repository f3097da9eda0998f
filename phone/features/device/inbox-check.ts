import { notificationsApi, type Notification } from '@app/core/api/notifications.ts';
import type { i18n as I18n } from 'i18next';
import { getServices } from '../../api/services.ts';
import type { LocalNotification, Ports } from '../../ports.ts';
import { getSubjectPath } from '../notifications/parts/subject-link.ts';
import { selectEntryRoute } from './entry-route.ts';

const LAST_SEEN_ID_KEY = 'lastSeenNotificationId';
const MAX_NOTIFICATIONS_PER_CHECK = 5;

/** Leaves out the inbox entry's body, whose amounts and lenders would show on the lock screen. */
function toLocalNotification(
  i18n: I18n,
  { id, template, subject }: Notification,
): LocalNotification {
  return {
    id: String(id),
    title: i18n.t(`${template}.title`, {
      defaultValue: i18n.t('unknown.title', { ns: 'notifications' }),
    }),
    body: i18n.t('phoneNotifications.body', { ns: 'device' }),
    path: getSubjectPath(subject),
  };
}

/** When the inbox has new entries, refreshes the open screen and notifies of the unread ones. */
export async function checkInbox(ports: Ports): Promise<void> {
  const { api, i18n, queryClient, session, storedValues } = await getServices(ports);
  if (selectEntryRoute(session.getAccount()) !== '(signed-in)') return;

  const inbox = await api.call(notificationsApi.listNotifications, { query: {} });
  const lastSeenId = Number(storedValues.store.getState()[LAST_SEEN_ID_KEY] ?? 0);
  const newEntries = inbox.notifications.filter(({ id, isRead }) => id > lastSeenId && !isRead);
  const [newestEntry] = newEntries;
  if (newestEntry === undefined) return;

  await storedValues.setValue(LAST_SEEN_ID_KEY, newestEntry.id);
  void queryClient.invalidateQueries();
  if ((await ports.notifications.getPermission()) !== 'granted') return;
  const channelName = i18n.t('phoneNotifications.channel', { ns: 'device' });
  for (const entry of newEntries.slice(0, MAX_NOTIFICATIONS_PER_CHECK).reverse()) {
    await ports.notifications.show(toLocalNotification(i18n, entry), channelName);
  }
}

/** Spends no mobile data when it could not show the result. */
export async function checkInboxInBackground(ports: Ports): Promise<void> {
  if ((await ports.notifications.getPermission()) === 'granted') await checkInbox(ports);
}
