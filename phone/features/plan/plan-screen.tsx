import type { PlanDetails } from '@app/core/api/plan.ts';
import { listDebts } from '@app/core/credit/plan/payment-plan.ts';
import { findNextStep } from '@app/core/credit/plan/progress.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Caption, LinkRow, ListCard, Section } from '../../ui/index.ts';
import { useReportQuery } from '../report/queries.ts';
import { NextBandCard } from './parts/next-band-card.tsx';
import { PlanFrame } from './parts/plan-frame.tsx';
import { ScoreHistoryCard } from './parts/score-history-card.tsx';
import { StepList } from './parts/step-list.tsx';

function PlanContent({ plan }: { plan: PlanDetails }): ReactNode {
  const { t } = useTranslation(['plan', 'simulator']);
  const { outlook, steps } = plan;
  const hasScore = outlook !== 'no-score';
  return (
    <>
      <ScoreHistoryCard history={plan.scoreHistory} />
      {(outlook !== 'can-improve' || findNextStep(steps) === null) && (
        <Banner
          tone={hasScore ? 'good' : 'action'}
          title={t(`outlooks.${outlook}.title`)}
          message={t(`outlooks.${outlook}.message`)}
        />
      )}
      <NextBandCard lenders={plan.lenders} />
      <StepList steps={steps} />
      <Section title={t('toolsTitle')}>
        <ListCard>
          {listDebts(steps).length > 0 && (
            <LinkRow
              href="/plan/budget"
              icon={CalendarDays}
              title={t('budget.title')}
              subtitle={t('budget.link')}
            />
          )}
          <LinkRow
            href="/plan/assessment"
            icon={ClipboardCheck}
            title={t('assessment.title')}
            subtitle={t('assessment.link')}
          />
          {hasScore && (
            <LinkRow
              href="/simulator"
              icon={SlidersHorizontal}
              title={t('simulator:title')}
              subtitle={t('simulator:link')}
            />
          )}
        </ListCard>
      </Section>
      {hasScore && <Caption>{t('disclaimer')}</Caption>}
    </>
  );
}

export function PlanScreen(): ReactNode {
  const { t } = useTranslation('plan');
  // Caches the report, so that the simulator linked from here opens offline.
  useReportQuery();
  return <PlanFrame title={t('title')}>{(plan) => <PlanContent plan={plan} />}</PlanFrame>;
}
