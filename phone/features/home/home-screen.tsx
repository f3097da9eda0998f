import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, QueryScreen } from '../../ui/index.ts';
import { AlertSummaryCard } from '../alerts/parts/alert-summary-card.tsx';
import { ApplicationCard } from '../applications/parts/application-card.tsx';
import { InboxButton } from '../notifications/parts/inbox-button.tsx';
import { NextStepCard } from '../plan/parts/next-step-card.tsx';
import { EligibilityGapList } from '../profile/parts/eligibility-gaps.tsx';
import { ScoreCard } from '../report/parts/score-card.tsx';
import { MissingMobileBanner } from './parts/missing-mobile-banner.tsx';
import { Shortcuts } from './parts/shortcuts.tsx';
import { useHomeQuery } from './queries.ts';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const query = useHomeQuery();
  return (
    <QueryScreen
      kind="tab"
      title={t('title')}
      query={query}
      headerAction={<InboxButton unreadCount={query.data?.unreadCount ?? 0} />}
    >
      {({ account, score, alerts, plan, applications, eligibilityGaps }) => (
        <>
          {account.mobile === null && <MissingMobileBanner />}
          <ScoreCard summary={score} />
          <Shortcuts isEligible={eligibilityGaps.length === 0} />
          <EligibilityGapList title={t('offersClosed')} gaps={eligibilityGaps}>
            <Button
              variant="link"
              label={t('reviewProfile')}
              onPress={() => router.navigate('/profile')}
            />
          </EligibilityGapList>
          <AlertSummaryCard summary={alerts} />
          {applications.map((application) => (
            <ApplicationCard key={application.id} application={application} />
          ))}
          {plan && <NextStepCard summary={plan} />}
          {score.latest && alerts.openCount === 0 && (
            <Banner tone="good" message={t('noOpenAlerts')} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
