import type { Offer } from '@app/core/api/offers.ts';
import { formatPercent, formatRupees } from '@app/core/money.ts';
import { selectDisplayedAprs } from '@app/core/offers/pricing.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Figure, Stack, ValueRow } from '../../../ui/index.ts';

export function CostCard({ offer: { terms, price } }: { offer: Offer }): ReactNode {
  const { t } = useTranslation('offers');
  const { apr, lowerQuotedApr } = selectDisplayedAprs(price);
  return (
    <Card testID="cost">
      <Figure
        variant="figure"
        label={t('detail.receive')}
        value={formatRupees(price.netDisbursed)}
      />
      <Stack gap="xs">
        <ValueRow label={t('detail.amount')} value={formatRupees(terms.amount)} />
        <ValueRow label={t('detail.fee')} value={formatRupees(-price.processingFee)} />
        {price.otherCharges > 0 && (
          <ValueRow label={t('detail.otherCharges')} value={formatRupees(-price.otherCharges)} />
        )}
        {price.gst > 0 && (
          <ValueRow term="gst" label={t('detail.gst')} value={formatRupees(-price.gst)} />
        )}
      </Stack>
      <Divider />
      <Stack gap="xs">
        <ValueRow
          label={t('detail.emis', { months: terms.tenureMonths })}
          value={formatRupees(price.emi)}
        />
        <ValueRow label={t('detail.totalInterest')} value={formatRupees(price.totalInterest)} />
        <ValueRow isTotal label={t('detail.repay')} value={formatRupees(price.totalRepayment)} />
      </Stack>
      <Divider />
      <Stack gap="xs">
        <ValueRow
          term="totalCost"
          label={t('sort.totalCost')}
          value={formatRupees(price.totalCost)}
        />
        <ValueRow
          label={t('detail.rate')}
          value={t(terms.floatingRate ? 'card.floatingRate' : 'card.fixedRate', {
            ratePa: terms.ratePa,
          })}
        />
        <ValueRow isTotal term="apr" label={t('sort.allInApr')} value={formatPercent(apr)} />
        {lowerQuotedApr !== null && (
          <ValueRow label={t('detail.quotedApr')} value={formatPercent(lowerQuotedApr)} />
        )}
      </Stack>
    </Card>
  );
}
