import type { Dispute } from '@app/core/api/disputes.ts';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  Card,
  EmptyState,
  getToneColor,
  Heading,
  ListScreen,
} from '../../ui/index.ts';
import { DisputeBadge } from './parts/dispute-badge.tsx';
import { ItemName } from './parts/item-details.tsx';
import { openDispute } from './parts/navigation.ts';
import { useStanding } from './parts/use-standing.ts';
import { useDisputesQuery } from './queries.ts';

function DisputeCard({ dispute }: { dispute: Dispute }): ReactNode {
  const { t } = useTranslation('disputes');
  const statements = useStanding(dispute);
  return (
    <Card gap="xs" onPress={() => openDispute(dispute.id)}>
      <DisputeBadge status={dispute.status} />
      <Heading>{t(`reasons.${dispute.reason}`)}</Heading>
      <ItemName item={dispute.item} />
      {statements.map(({ tone, title }) => (
        <Caption key={title} isBold color={getToneColor(tone)}>
          {title}
        </Caption>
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
          <Button
            variant="secondary"
            label={t('empty.action')}
            onPress={() => router.push('/report')}
          />
        </EmptyState>
      }
    />
  );
}
