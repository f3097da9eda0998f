import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedListScreen } from '../../ui/index.ts';
import { ApplicationCard } from './parts/application-card.tsx';
import { useApplicationListQuery } from './queries.ts';

export function ApplicationListScreen(): ReactNode {
  const { t } = useTranslation('applications');
  const query = useApplicationListQuery();

  return (
    <PagedListScreen
      title={t('list.title')}
      query={query}
      getItems={(applications) => applications}
      getKey={({ id }) => id}
      renderItem={(application) => <ApplicationCard application={application} />}
      emptyState={
        <EmptyState
          icon={ClipboardList}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        >
          <Button label={t('list.seeOffers')} onPress={() => router.navigate('/offers')} />
        </EmptyState>
      }
    />
  );
}
