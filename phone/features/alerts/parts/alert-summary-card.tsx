import type { AlertSummary } from '@app/core/api/alerts.ts';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Icon, Row, Stack, Text } from '../../../ui/index.ts';

/** For Home. Renders nothing while no alert needs an answer. */
export function AlertSummaryCard({ summary }: { summary: AlertSummary }): ReactNode {
  const { t } = useTranslation('alerts');
  if (summary.newest === null) return null;
  const { cause, occurredOn } = summary.newest;
  const datedKey = cause === 'new-enquiry' ? 'enquiryOn' : 'accountOpenedOn';

  return (
    <Card tone="warning" onPress={() => router.navigate('/alerts')}>
      <Row>
        <Icon icon={TriangleAlert} color="warning" />
        <Stack gap="none" flex={1}>
          <Text isBold>{t('openCount', { count: summary.openCount })}</Text>
          <Caption>
            {occurredOn === null ? t(`causes.${cause}.title`) : t(datedKey, { day: occurredOn })}
          </Caption>
        </Stack>
      </Row>
    </Card>
  );
}
