import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/index.ts';

/** Not a bell, which is the icon of the Alerts tab. */
export function InboxButton({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t } = useTranslation('notifications');
  return (
    <IconButton
      icon={Inbox}
      label={unreadCount > 0 ? t('openWithUnread', { total: unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
