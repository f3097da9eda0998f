import type { Dispute } from '@app/core/api/disputes.ts';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, EmptyState, ListScreen, Text } from '../../ui/index.ts';
import { ItemName } from './parts/item-details.tsx';
import { openDispute } from './parts/navigation.ts';
import { useStatusMessages } from './parts/use-status-messages.ts';
import { useDisputesQuery } from './queries.ts';

function DisputeCard({ dispute }: { dispute: Dispute }): ReactNode {
  const { t } = useTranslation('disputes');
  const statusMessages = useStatusMessages(dispute);
  return (
    <Card onPress={() => openDispute(dispute.id)}>
      <ItemName item={dispute.item} />
      <Text>{t(`reasons.${dispute.reason}`)}</Text>
      {statusMessages.map(({ tone, title }) => (
        <Badge key={title} tone={tone} label={title} />
      ))}
    </Card>
  );
}

export function DisputesScreen(): ReactNode {
  const { t } = useTranslation('disputes');
  const query = useDisputesQuery();
  return (
    <ListScreen
      title={t('title')}
      query={query}
      getItems={({ disputes }) => disputes}
      getKey={({ id }) => id}
      renderItem={(dispute) => <DisputeCard dispute={dispute} />}
      emptyState={
        <EmptyState icon={Scale} title={t('empty.title')} message={t('empty.message')}>
          <Button label={t('empty.action')} onPress={() => router.navigate('/report')} />
        </EmptyState>
      }
    />
  );
}
