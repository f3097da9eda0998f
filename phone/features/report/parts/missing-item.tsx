import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Skeleton } from '../../../ui/index.ts';

/** While the report `isFetching`, the item may be missing only from a cached older copy. */
export function MissingItem({ isFetching }: { isFetching: boolean }): ReactNode {
  const { t } = useTranslation('report');
  if (isFetching) return <Skeleton />;
  return (
    <EmptyState icon={SearchX} title={t('missing.title')} message={t('missing.message')}>
      <Button
        variant="secondary"
        label={t('missing.action')}
        onPress={() => router.dismissTo('/report')}
      />
    </EmptyState>
  );
}
