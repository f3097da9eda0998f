import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListScreen } from '../../ui/index.ts';
import { ClaimCard } from './parts/claim-card.tsx';
import { useClaimsQuery } from './queries.ts';

export function ClosedLoansScreen(): ReactNode {
  const { t } = useTranslation('closedLoans');
  const query = useClaimsQuery();
  const nextCheckOn = query.data?.nextCheckOn ?? null;
  return (
    <ListScreen
      title={t('title')}
      query={query}
      getItems={({ claims }) => claims}
      getKey={({ id }) => id}
      renderItem={(claim) => <ClaimCard claim={claim} nextCheckOn={nextCheckOn} />}
      emptyState={
        <EmptyState icon={BadgeCheck} title={t('empty.title')} message={t('empty.message')} />
      }
      renderFooter={() => (
        <Button
          requiresNetwork
          icon={Plus}
          label={t('add')}
          onPress={() => router.navigate('/closed-loans/new')}
        />
      )}
    />
  );
}
