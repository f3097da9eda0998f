import { findReportItem } from '@app/core/credit/monitoring/find-item.ts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, QueryScreen } from '../../ui/index.ts';
import { MissingItem } from '../report/parts/missing-item.tsx';
import { useReportQuery } from '../report/queries.ts';
import { DisputeForm } from './parts/dispute-form.tsx';
import { ItemName } from './parts/item-details.tsx';
import { readItemReference, type NewDisputeParams } from './parts/navigation.ts';

export function NewDisputeScreen(): ReactNode {
  const { t } = useTranslation('disputes');
  const reference = readItemReference(useLocalSearchParams<NewDisputeParams>());
  const query = useReportQuery();

  return (
    <QueryScreen title={t('form.title')} query={query}>
      {({ snapshot }) => {
        const item = snapshot && reference && findReportItem(snapshot, reference);
        if (!item) return <MissingItem isFetching={query.isFetching} />;
        return (
          <>
            <Card>
              <ItemName item={item} />
            </Card>
            <DisputeForm item={item} />
          </>
        );
      }}
    </QueryScreen>
  );
}
