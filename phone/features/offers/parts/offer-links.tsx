import type { Offer } from '@app/core/api/offers.ts';
import { createScenario } from '@app/core/loan/scenario.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, ListCard } from '../../../ui/index.ts';
import { useCalculatorOpener } from '../../calculator/parts/route-params.ts';

export function OfferLinks({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation(['offers', 'kfs']);
  const openCalculator = useCalculatorOpener();

  function openOfferInCalculator(): void {
    const { lender, terms, price } = offer;
    const scenario = createScenario(terms, price.processingFee, terms.amount - price.netDisbursed);
    openCalculator(scenario, lender.name);
  }

  return (
    <ListCard>
      <ActionRow
        label={t('kfs:title')}
        onPress={() => router.navigate(`/offers/${offer.id}/kfs`)}
      />
      <ActionRow
        label={t('agreement.title')}
        onPress={() => router.navigate(`/offers/${offer.id}/agreement`)}
      />
      <ActionRow label={t('detail.calculator')} onPress={openOfferInCalculator} />
    </ListCard>
  );
}
