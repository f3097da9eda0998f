import type { OffersOverview } from '@app/core/api/offers.ts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Heading, Note, QueryScreen } from '../../ui/index.ts';
import { GateNotice } from './parts/gate-notice.tsx';
import { RequestForm } from './parts/request-form.tsx';
import { SearchResults } from './parts/search-results.tsx';
import { useOfflineExpiry } from './parts/use-offline-expiry.ts';
import { useOffersQuery } from './queries.ts';

const FIRST_REQUEST = { amount: 100_000, tenureMonths: 24 };

function OffersContent({ gate, search }: OffersOverview): ReactNode {
  const { t } = useTranslation('offers');
  if (gate) return <GateNotice gate={gate} />;
  if (search) return <SearchResults search={search} />;
  return (
    <>
      <Card gap="md">
        <Heading>{t('request.title')}</Heading>
        <RequestForm request={FIRST_REQUEST} />
      </Card>
      <Note icon={ShieldCheck} message={t('anonymous')} />
    </>
  );
}

export function OffersScreen(): ReactNode {
  const { t } = useTranslation('offers');
  const query = useOffersQuery();
  const applyExpiry = useOfflineExpiry(query.dataUpdatedAt);
  const search = query.data?.search ?? null;
  // A new key remounts the scroll view, so that new results are shown from their top.
  const resultsKey = [search?.amount, search?.tenureMonths, search?.offers[0]?.id].join();
  return (
    <QueryScreen key={resultsKey} title={t('title')} query={query}>
      {({ gate }) => (
        <OffersContent
          gate={gate}
          search={search && { ...search, offers: search.offers.map(applyExpiry) }}
        />
      )}
    </QueryScreen>
  );
}
