// Local notifications only: the app registers no push token.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotifications } from '../ports.ts';

const CHANNEL_ID = 'updates';

// Without a handler, a notification is dropped while the app is open.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Android 13 shows its permission prompt only once a channel exists. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const notifications: LocalNotifications = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission(channelName) {
    await saveChannel(channelName);
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  async show({ id, title, body, path }, channelName) {
    await saveChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  subscribeToPresses(listener) {
    function reportPress(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }

    reportPress(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportPress);
    return () => subscription.remove();
  },
};
