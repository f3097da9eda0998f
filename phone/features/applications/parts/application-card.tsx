import type { ApplicationSummary } from '@app/core/api/applications.ts';
import { isActiveStatus } from '@app/core/applications/status.ts';
import { SUCCESS_PATH } from '@app/core/applications/timeline.ts';
import { router } from 'expo-router';
import CircleArrowRight from 'lucide-react-native/icons/circle-arrow-right';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Note, ProgressBar, Row, Stack, Text } from '../../../ui/index.ts';
import { StatusBadge } from './status-badge.tsx';

/** An application on Home and in the list. It opens the tracker. */
export function ApplicationCard({ application }: { application: ApplicationSummary }): ReactNode {
  const { t } = useTranslation('applications');
  const { id, lenderName, amount, status, isDelivered, nextStep, unreadCount } = application;

  return (
    <Card hasChevron={false} onPress={() => router.navigate(`/applications/${id}`)}>
      <Stack gap="none">
        <Row gap="sm" align="flex-start" justify="space-between">
          <Text isBold>{lenderName}</Text>
          <StatusBadge status={status} />
        </Row>
        <Caption>{t('card.applied', { amount, day: application.submittedAt })}</Caption>
      </Stack>
      {isActiveStatus(status) && (
        <ProgressBar
          label={t('card.progress')}
          fraction={(SUCCESS_PATH.indexOf(status) + 1) / SUCCESS_PATH.length}
          segmentCount={SUCCESS_PATH.length}
        />
      )}
      {status === 'submitted' && !isDelivered && (
        <Note icon={Clock} tone="warning" message={t('card.undelivered')} />
      )}
      {nextStep && (
        <Note icon={CircleArrowRight} message={t(`tracker.nextStep.${nextStep.kind}.title`)} />
      )}
      {unreadCount > 0 && (
        <Note icon={MessageSquare} message={t('unread', { count: unreadCount })} />
      )}
    </Card>
  );
}
