import type { Offer } from '@app/core/api/offers.ts';
import { formatPercent, formatRupees } from '@app/core/money.ts';
import { describeForeclosure, describeLatePayment } from '@app/core/offers/kfs.ts';
import { selectDisplayedAprs } from '@app/core/offers/pricing.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Heading, QueryContent, Text, ValueRow } from '../../../ui/index.ts';
import { useOfferQuery } from '../queries.ts';

interface CounterOfferChangesProps {
  offer: Offer;
  originalOfferId: string;
}

export function CounterOfferChanges({
  offer,
  originalOfferId,
}: CounterOfferChangesProps): ReactNode {
  const { t } = useTranslation('offers');
  const { t: translateKfs } = useTranslation('kfs');
  const originalQuery = useOfferQuery(originalOfferId);
  const comparedTerms: [label: string, formatValue: (offer: Offer) => string][] = [
    [t('detail.amount'), ({ terms }) => formatRupees(terms.amount)],
    [t('detail.receive'), ({ price }) => formatRupees(price.netDisbursed)],
    [
      t('counterOffer.tenure'),
      ({ terms }) => translateKfs('termValue', { months: terms.tenureMonths }),
    ],
    [t('detail.rate'), ({ terms }) => formatPercent(terms.ratePa)],
    [t('sort.allInApr'), ({ price }) => formatPercent(selectDisplayedAprs(price).apr)],
    [t('sort.emi'), ({ price }) => formatRupees(price.emi)],
    [t('sort.totalCost'), ({ price }) => formatRupees(price.totalCost)],
    [t('detail.latePayment'), ({ terms }) => describeLatePayment(terms, translateKfs)],
    [t('detail.foreclosure'), ({ terms }) => describeForeclosure(terms, translateKfs)],
  ];
  return (
    <Card tone="warning" gap="xs">
      <Heading>{t('counterOffer.title')}</Heading>
      <Text>{t('counterOffer.body')}</Text>
      <QueryContent query={originalQuery}>
        {(original) =>
          comparedTerms
            .map(([label, formatValue]) => ({
              label,
              before: formatValue(original),
              after: formatValue(offer),
            }))
            .filter(({ before, after }) => before !== after)
            .map(({ label, ...change }) => (
              <ValueRow key={label} label={label} value={t('counterOffer.change', change)} />
            ))
        }
      </QueryContent>
      <Caption>{t('counterOffer.readKfs')}</Caption>
    </Card>
  );
}
