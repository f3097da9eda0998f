import type { Offer } from '@app/core/api/offers.ts';
import { describeForeclosure, describeLatePayment } from '@app/core/offers/kfs.ts';
import { formatDay } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { ListCard } from '../../../ui/index.ts';
import { FactRow } from './fact-row.tsx';
import { usePayoutPeriod } from './use-payout-period.ts';

export function ConditionsCard({ offer: { lender, terms } }: { offer: Offer }): ReactNode {
  const { t } = useTranslation('offers');
  const { t: translateKfs } = useTranslation('kfs');
  const { language } = useLanguage();
  const period = usePayoutPeriod(lender);
  return (
    <ListCard>
      <FactRow label={t('detail.payout')} value={t('detail.afterApproval', { period })} />
      <FactRow
        term="coolingOff"
        label={t('detail.coolingOff')}
        value={translateKfs('days', { count: lender.coolingOffDays })}
      />
      <FactRow label={t('detail.latePayment')} value={describeLatePayment(terms, translateKfs)} />
      <FactRow
        term="foreclosure"
        label={t('detail.foreclosure')}
        value={describeForeclosure(terms, translateKfs)}
      />
      <FactRow label={t('detail.validUntil')} value={formatDay(terms.validUntil, language)} />
    </ListCard>
  );
}
