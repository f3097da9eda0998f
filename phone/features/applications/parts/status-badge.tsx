import type { ApplicationStatus } from '@app/core/applications/status.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../../ui/index.ts';

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  submitted: 'neutral',
  'under-review': 'neutral',
  approved: 'good',
  disbursed: 'good',
  rejected: 'bad',
  withdrawn: 'neutral',
  expired: 'warning',
};

export function StatusBadge({ status }: { status: ApplicationStatus }): ReactNode {
  const { t } = useTranslation('applications');
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
