import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListScreen } from '../../ui/index.ts';
import { ApplicationCard } from './parts/application-card.tsx';
import { useApplicationListQuery } from './queries.ts';

export function ApplicationListScreen(): ReactNode {
  const { t } = useTranslation('applications');
  const query = useApplicationListQuery();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <ListScreen
      title={t('list.title')}
      query={query}
      getItems={(applications) => applications}
      getKey={({ id }) => id}
      renderItem={(application) => <ApplicationCard application={application} />}
      onEndReached={loadNextPage}
      emptyState={
        <EmptyState
          icon={ClipboardList}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        >
          <Button label={t('list.seeOffers')} onPress={() => router.push('/offers')} />
        </EmptyState>
      }
    />
  );
}
