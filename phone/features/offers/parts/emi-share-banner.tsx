import { assessEmiShare } from '@app/core/offers/emi-share.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Caption } from '../../../ui/index.ts';
import { useOffersQuery } from '../queries.ts';

/** Uses the income and the existing EMIs of the latest search. */
export function EmiShareBanner({ emi }: { emi: number }): ReactNode {
  const { t } = useTranslation('offers');
  const search = useOffersQuery().data?.search;
  if (!search) return null;
  const { monthlyIncome, existingEmis } = search;
  const { totalEmis, sharePct, isAboveHalf } = assessEmiShare(search, emi);
  return (
    <Banner
      tone={isAboveHalf ? 'warning' : 'neutral'}
      title={t('emiShare.title', { sharePct })}
      message={t('emiShare.body', { monthlyIncome, totalEmis })}
    >
      {existingEmis > 0 && (
        <Caption color="text">{t('emiShare.existing', { existingEmis })}</Caption>
      )}
      {isAboveHalf && (
        <Caption color="text" isBold>
          {t('emiShare.warning')}
        </Caption>
      )}
    </Banner>
  );
}
