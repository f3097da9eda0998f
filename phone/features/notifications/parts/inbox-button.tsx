import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/index.ts';

export function InboxButton({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t } = useTranslation('notifications');
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('openWithUnread', { total: unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
