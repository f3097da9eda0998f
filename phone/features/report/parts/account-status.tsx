import { UNREPORTED_STATUS } from '@app/core/credit/codes.ts';
import { isOpenAccount } from '@app/core/credit/obligations.ts';
import type { ReportAccount } from '@app/core/credit/report.ts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../../ui/index.ts';
import { usePaymentStatusText } from './use-payment-status-text.ts';

const STATUS_TONES: Record<ReportAccount['status'], Tone> = {
  active: 'action',
  closed: 'neutral',
  restructured: 'warning',
  settled: 'warning',
  'written-off': 'bad',
};

/** The status and the days past due, as badges for a wrapping row. */
export function AccountStatus({ account }: { account: ReportAccount }): ReactNode {
  const { t } = useTranslation('report');
  const getStatusText = usePaymentStatusText();
  const { status, dpd, history } = account;
  // For an asset class `dpd` is only a lower bound, so the class is named instead.
  const paymentStatus = history.find((entry) => entry.status !== UNREPORTED_STATUS)?.status;
  return (
    <>
      <Badge tone={STATUS_TONES[status]} label={t(`accountStatuses.${status}`)} />
      {dpd === 0 && isOpenAccount(account) && <Badge label={t('history.outcomes.on-time')} />}
      {dpd !== null && dpd > 0 && (
        <Badge tone="bad" icon={TriangleAlert} label={getStatusText(paymentStatus ?? dpd)} />
      )}
    </>
  );
}
