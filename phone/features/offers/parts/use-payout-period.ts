import type { LenderDetails } from '@app/core/offers/catalogue.ts';
import { useTranslation } from 'react-i18next';

const HOURS_PER_DAY = 24;

/** Such as "4 hours" or "2 days". Part of a day counts as a whole one. */
export function usePayoutPeriod({ payoutHours }: LenderDetails): string {
  const { t } = useTranslation(['offers', 'kfs']);
  return payoutHours < HOURS_PER_DAY
    ? t('hours', { count: payoutHours })
    : t('kfs:days', { count: Math.ceil(payoutHours / HOURS_PER_DAY) });
}
