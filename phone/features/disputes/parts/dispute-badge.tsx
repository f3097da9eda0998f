import type { DisputeStatus } from '@app/core/credit/monitoring/dispute-clock.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../../ui/index.ts';

const TONE_BY_STATUS: Record<DisputeStatus, Tone> = {
  raised: 'neutral',
  'with-bureau': 'action',
  resolved: 'good',
  rejected: 'bad',
};

export function DisputeBadge({ status }: { status: DisputeStatus }): ReactNode {
  const { t } = useTranslation('disputes');
  const label = t('statusOfDispute', { status: t(`statuses.${status}`) });
  return <Badge tone={TONE_BY_STATUS[status]} label={label} />;
}
