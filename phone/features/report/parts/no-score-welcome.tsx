import type { CreditReport } from '@app/core/credit/report.ts';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/index.ts';

export function NoScoreWelcome({ reason }: { reason: CreditReport['noScoreReason'] }): ReactNode {
  const { t } = useTranslation('report');
  const textKey = `noScore.${reason ?? 'no-history'}` as const;
  return (
    <EmptyState
      icon={Sprout}
      tone="good"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    />
  );
}
