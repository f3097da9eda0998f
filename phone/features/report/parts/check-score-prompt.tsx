import type { ScoreSummary } from '@app/core/api/report.ts';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../ui/index.ts';

/** The empty state of anything that needs a report. */
export function CheckScorePrompt({
  requiredAction,
}: Partial<Pick<ScoreSummary, 'requiredAction'>>): ReactNode {
  const { t } = useTranslation('report');
  const textKey = requiredAction ? (`requiredActions.${requiredAction}` as const) : 'prompt';
  return (
    <EmptyState icon={Gauge} title={t('prompt.title')} message={t(`${textKey}.message`)}>
      <Button
        label={t(`${textKey}.action`)}
        requiresNetwork
        onPress={() => router.navigate('/check-score')}
      />
    </EmptyState>
  );
}
