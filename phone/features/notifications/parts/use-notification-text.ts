import type { Notification } from '@app/core/api/notifications.ts';
import { useTranslation } from 'react-i18next';

interface NotificationText {
  title: string;
  body: string;
}

/** A template from a newer server that this version lacks gets a general text. */
export function useNotificationText(): (notification: Notification) => NotificationText {
  const { t, i18n } = useTranslation('notifications');
  return ({ template, params }) => ({
    title: i18n.t(`${template}.title`, { defaultValue: t('unknown.title') }),
    body: i18n.t(`${template}.body`, { ...params, defaultValue: t('unknown.body') }),
  });
}
