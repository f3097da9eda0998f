import type { ScoreSummary } from '@app/core/api/report.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card } from '../../../ui/index.ts';
import { CheckScorePrompt } from './check-score-prompt.tsx';
import { NoScoreWelcome } from './no-score-welcome.tsx';
import { RefreshRow } from './refresh-row.tsx';
import { ScoreGauge } from './score-gauge.tsx';

/** The first card on Home. */
export function ScoreCard({ summary }: { summary: ScoreSummary }): ReactNode {
  const { t } = useTranslation('report');
  const { latest, requiredAction, isRefreshOverdue } = summary;

  if (!latest) {
    return (
      <Card style={{ paddingVertical: 0 }}>
        <CheckScorePrompt requiredAction={requiredAction} />
      </Card>
    );
  }
  return (
    <Card>
      {latest.score === null ? (
        <NoScoreWelcome reason={latest.noScoreReason} />
      ) : (
        <ScoreGauge score={latest.score} scoreChange={latest.scoreChange} />
      )}
      <RefreshRow latest={latest} isOverdue={isRefreshOverdue} isPaused={requiredAction !== null} />
      {requiredAction && (
        <Banner tone="warning" message={t(`requiredActions.${requiredAction}.message`)}>
          <Button
            variant="link"
            label={t(`requiredActions.${requiredAction}.action`)}
            onPress={() => router.navigate('/check-score')}
          />
        </Banner>
      )}
    </Card>
  );
}
