import { reportApi, type BureauDetails, type ScoreCheck } from '@app/core/api/report.ts';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorBanner, navigateBack, QueryScreen, Skeleton } from '../../ui/index.ts';
import { ChallengeForm } from './parts/challenge-form.tsx';
import { DetailsForm } from './parts/details-form.tsx';
import { FailureActions } from './parts/failure-actions.tsx';
import { NoRecordStep } from './parts/no-record-step.tsx';
import { useScoreCheckMutation, useScoreCheckQuery } from './queries.ts';

export function CheckScoreScreen(): ReactNode {
  const { t } = useTranslation('report');
  const query = useScoreCheckQuery();
  const startMutation = useScoreCheckMutation(reportApi.startScoreCheck);
  const challengeMutation = useScoreCheckMutation(reportApi.respondToChallenge);

  // A cached `completed` may be last month's.
  const isCompleted =
    query.isFetchedAfterMount && query.isSuccess && query.data.status === 'completed';
  useEffect(() => {
    if (isCompleted) navigateBack();
  }, [isCompleted]);

  function startCheck(details: BureauDetails, renewsConsent: boolean): Promise<ScoreCheck> {
    challengeMutation.reset();
    return startMutation.mutateAsync({
      body: { details, bureauConsent: renewsConsent || undefined },
    });
  }

  function renderStep(check: ScoreCheck): ReactNode {
    switch (check.status) {
      case 'not-started':
        // The key resets the form if consent lapses, so that its box is never ticked in advance.
        return (
          <DetailsForm
            key={String(check.hasConsent)}
            check={check}
            onSubmit={(details) => startCheck(details, !check.hasConsent)}
          />
        );
      case 'in-progress':
        return (
          <EmptyState
            icon={Hourglass}
            title={t('check.waitingTitle')}
            message={t('check.waitingMessage')}
          />
        );
      case 'challenge':
        return (
          <ChallengeForm
            key={check.questions[0]?.text}
            questions={check.questions}
            mutation={challengeMutation}
          />
        );
      case 'no-record':
        return <NoRecordStep remainingAttemptCount={check.remainingAttemptCount} />;
      case 'completed':
        return <Skeleton />;
    }
  }

  return (
    <QueryScreen title={t('check.title')} query={query}>
      {(check) => (
        <>
          <ErrorBanner error={challengeMutation.error} />
          <FailureActions error={challengeMutation.error} />
          {renderStep(check)}
        </>
      )}
    </QueryScreen>
  );
}
