import type { Application } from '@app/core/api/applications.ts';
import { getTrackerState } from '@app/core/applications/tracker-state.ts';
import { router } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Card, Heading, Row, Stack, Text } from '../../../ui/index.ts';
import { RetryButton } from './retry-button.tsx';
import { StatusBadge } from './status-badge.tsx';

/** Says where an application that has not been disbursed stands, and what happens next. */
export function StatusCard({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation('applications');
  const { id, status, amount, tenureMonths, expiresOn, rejectionReason } = application;
  const state = getTrackerState(application);
  if (state === 'disbursed') return null;

  return (
    <Card>
      <Row canWrap gap="sm" justify="space-between">
        <Text isBold>{t('loan', { amount, tenureMonths })}</Text>
        <StatusBadge status={status} />
      </Row>
      <Stack gap="xs" aria-live="polite">
        <Heading variant="title">{t(`tracker.states.${state}.title`)}</Heading>
        <Text color="muted">{t(`tracker.states.${state}.detail`)}</Text>
        {rejectionReason !== null && <Text selectable>{rejectionReason}</Text>}
      </Stack>
      {expiresOn && application.isDelivered && (
        <Caption>{t('tracker.expiry', { day: expiresOn })}</Caption>
      )}
      {(state === 'delivery-failed' || state === 'withdrawal-failed') && (
        <RetryButton applicationId={id} />
      )}
      {status === 'rejected' && (
        <Row>
          <Button
            variant="link"
            icon={TrendingUp}
            label={t('tracker.openPlan')}
            onPress={() => router.navigate('/plan')}
          />
        </Row>
      )}
    </Card>
  );
}
