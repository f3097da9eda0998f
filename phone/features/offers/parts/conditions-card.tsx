import type { Offer } from '@app/core/api/offers.ts';
import { describeForeclosure, describeLatePayment } from '@app/core/offers/kfs.ts';
import { formatDay } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Card, ValueRow } from '../../../ui/index.ts';
import { usePayoutPeriod } from './use-payout-period.ts';

export function ConditionsCard({ offer: { lender, terms } }: { offer: Offer }): ReactNode {
  const { t } = useTranslation('offers');
  const { t: translateKfs } = useTranslation('kfs');
  const { language } = useLanguage();
  const period = usePayoutPeriod(lender);
  return (
    <Card gap="md">
      <ValueRow label={t('detail.payout')} value={t('detail.afterApproval', { period })} />
      <ValueRow
        term="coolingOff"
        label={t('detail.coolingOff')}
        value={translateKfs('days', { count: lender.coolingOffDays })}
      />
      <ValueRow label={t('detail.latePayment')} value={describeLatePayment(terms, translateKfs)} />
      <ValueRow
        term="foreclosure"
        label={t('detail.foreclosure')}
        value={describeForeclosure(terms, translateKfs)}
      />
      <ValueRow label={t('detail.validUntil')} value={formatDay(terms.validUntil, language)} />
    </Card>
  );
}
