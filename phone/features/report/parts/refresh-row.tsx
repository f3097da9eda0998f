import { reportApi, type ScoreCheck, type ScoreSummary } from '@app/core/api/report.ts';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, ErrorBanner, Row, showToast, Stack, Term } from '../../../ui/index.ts';
import { useScoreCheckMutation } from '../queries.ts';
import { FailureActions } from './failure-actions.tsx';

interface RefreshRowProps {
  latest: NonNullable<ScoreSummary['latest']>;
  isOverdue: boolean;
  /** No refresh happens until the borrower has done something else. */
  isPaused: boolean;
}

export function RefreshRow({ latest, isOverdue, isPaused }: RefreshRowProps): ReactNode {
  const { t } = useTranslation('report');
  const refresh = useScoreCheckMutation(reportApi.startScoreCheck);
  const { pulledOn, nextRefreshOn, hasBureauRecord } = latest;

  function showOutcome(check: ScoreCheck): void {
    if (check.status !== 'completed') router.navigate('/check-score');
    else if (check.isCached) showToast(t('refresh.cached', { nextRefreshOn: check.nextRefreshOn }));
    else showToast(t('refresh.done'));
  }

  function getDatesText(): string {
    if (isPaused) return t('refresh.paused', { pulledOn });
    if (isOverdue) return t('refresh.overdue', { pulledOn });
    // Without a bureau record there is no verified identity, and so no automatic refresh.
    return t(hasBureauRecord ? 'refresh.scheduled' : 'refresh.manual', { pulledOn, nextRefreshOn });
  }

  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Stack gap="none" flex={1} align="flex-start">
          <Term name="cibil" variant="caption" />
          <Caption>{getDatesText()}</Caption>
        </Stack>
        {!isPaused && (
          <Button
            variant="link"
            icon={RefreshCw}
            label={t('refresh.action')}
            requiresNetwork
            isBusy={refresh.isPending}
            onPress={() => refresh.mutate({ body: {} }, { onSuccess: showOutcome })}
          />
        )}
      </Row>
      <ErrorBanner error={refresh.error} />
      <FailureActions error={refresh.error} />
    </Stack>
  );
}
