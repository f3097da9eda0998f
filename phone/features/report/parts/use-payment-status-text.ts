import type { PaymentMonth } from '@app/core/credit/report.ts';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives one month's status in plain words, such as "27 days late". */
export function usePaymentStatusText(): (status: PaymentMonth['status']) => string {
  const { t } = useTranslation('report');
  return (status) => {
    if (status === 0) return t('history.outcomes.on-time');
    if (typeof status === 'number') return t('history.daysLate', { count: status });
    return t(`history.codes.${status}`, {
      defaultValue: t('history.unknownCode', { code: status }),
    });
  };
}
