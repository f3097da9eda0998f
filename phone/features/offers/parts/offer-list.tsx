import type { OfferSearch } from '@app/core/api/offers.ts';
import { assessEmiShare } from '@app/core/offers/emi-share.ts';
import {
  findLowerRateExtraCost,
  OFFER_SORT_KEYS,
  rankOffers,
  type OfferSortKey,
} from '@app/core/offers/ranking.ts';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note, SegmentedControl } from '../../../ui/index.ts';
import { OfferCard } from './offer-card.tsx';

export function OfferList({ search }: { search: OfferSearch }): ReactNode {
  const { t } = useTranslation('offers');
  const [sortKey, setSortKey] = useState<OfferSortKey>('allInApr');
  const rankedOffers = rankOffers(search.offers, sortKey);
  const [firstOffer] = rankedOffers;
  if (!firstOffer) return null;
  const { sharePct } = assessEmiShare(search, firstOffer.price.emi);
  return (
    <>
      <Note icon={Wallet} message={t('emiShare.withFirstOffer', { sharePct })} />
      <SegmentedControl
        label={t('sort.label')}
        options={OFFER_SORT_KEYS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={sortKey}
        onChange={setSortKey}
      />
      {rankedOffers.map((offer) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          emiShare={assessEmiShare(search, offer.price.emi)}
          lowerRateExtraCost={findLowerRateExtraCost(offer, search.offers)}
        />
      ))}
    </>
  );
}
