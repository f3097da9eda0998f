import type { Offer } from '@app/core/api/offers.ts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Caption, QueryScreen } from '../../ui/index.ts';
import { ApplyBlock } from '../applications/parts/apply-block.tsx';
import { ClosedOfferNotice } from './parts/closed-offer-notice.tsx';
import { ConditionsCard } from './parts/conditions-card.tsx';
import { CostCard } from './parts/cost-card.tsx';
import { EmiShareBanner } from './parts/emi-share-banner.tsx';
import { OfferLinks } from './parts/offer-links.tsx';
import { useOfflineExpiry } from './parts/use-offline-expiry.ts';
import { useOfferQuery } from './queries.ts';

function OfferContent({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation(['offers', 'common']);
  return (
    <>
      <ClosedOfferNotice offer={offer} />
      {offer.status === 'open' && offer.originalOfferId !== null && (
        <Banner title={t('counterOffer.title')} message={t('counterOffer.body')} />
      )}
      <CostCard offer={offer} />
      {offer.status === 'open' && <EmiShareBanner emi={offer.price.emi} />}
      <ConditionsCard offer={offer} />
      <OfferLinks offer={offer} />
      {offer.status === 'open' && <ApplyBlock offerId={offer.id} />}
      <Caption align="center">{t('common:notALender')}</Caption>
    </>
  );
}

export function OfferScreen(): ReactNode {
  const { t } = useTranslation('offers');
  const { offerId } = useLocalSearchParams<{ offerId: string }>();
  const query = useOfferQuery(offerId);
  const applyExpiry = useOfflineExpiry(query.dataUpdatedAt);
  return (
    <QueryScreen title={query.data?.lender.name ?? t('detail.title')} query={query}>
      {(offer) => <OfferContent offer={applyExpiry(offer)} />}
    </QueryScreen>
  );
}
