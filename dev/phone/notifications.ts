import type { LocalNotifications, NotificationPermission } from '@app/phone/ports.ts';

function toPermission(permission: typeof Notification.permission): NotificationPermission {
  return permission === 'default' ? 'undetermined' : permission;
}

/** The browser's notifications stand in for the phone's. */
export function createBrowserNotifications(): LocalNotifications {
  const shownNotifications: Notification[] = [];
  const pressListeners = new Set<(path: string) => void>();
  return {
    getPermission: () => Promise.resolve(toPermission(Notification.permission)),
    requestPermission: async () => toPermission(await Notification.requestPermission()),
    show({ id, title, body, path }) {
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => pressListeners.forEach((listener) => listener(path));
      shownNotifications.push(notification);
      return Promise.resolve();
    },
    dismissAll() {
      for (const notification of shownNotifications.splice(0)) notification.close();
      return Promise.resolve();
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
