import { notificationsApi, type Notification } from '@app/core/api/notifications.ts';
import { router } from 'expo-router';
import InboxIcon from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/use-api-mutation.ts';
import { Button, EmptyState, PagedListScreen, Row, Text, useErrorToast } from '../../ui/index.ts';
import { NotificationCard } from './parts/notification-card.tsx';
import { getSubjectPath } from './parts/subject-link.ts';
import { useInboxQuery, type Inbox } from './queries.ts';

function UnreadSummary({ notifications: [newest], unreadCount }: Inbox): ReactNode {
  const { t } = useTranslation('notifications');
  const markAllRead = useApiMutation(notificationsApi.markNotificationsRead, {
    onError: useErrorToast(),
  });
  if (!newest || unreadCount === 0) return null;
  return (
    <Row justify="space-between" canWrap>
      <Text isBold>{t('unreadCount', { total: unreadCount })}</Text>
      <Button
        variant="link"
        label={t('markAllRead')}
        isBusy={markAllRead.isPending}
        requiresNetwork
        onPress={() => markAllRead.mutate({ body: { fromId: 1, toId: newest.id } })}
      />
    </Row>
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const query = useInboxQuery();
  const markRead = useApiMutation(notificationsApi.markNotificationsRead);

  function openNotification({ id, isRead, subject }: Notification): void {
    if (!isRead) markRead.mutate({ body: { fromId: id, toId: id } });
    router.navigate(getSubjectPath(subject));
  }

  return (
    <PagedListScreen
      title={t('title')}
      query={query}
      gap="sm"
      getItems={({ notifications }) => notifications}
      getKey={({ id }) => String(id)}
      renderItem={(notification) => (
        <NotificationCard
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      renderListHeader={(inbox) => <UnreadSummary {...inbox} />}
      emptyState={
        <EmptyState icon={InboxIcon} title={t('empty.title')} message={t('empty.message')} />
      }
    />
  );
}
