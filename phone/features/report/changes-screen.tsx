import type { ReportComparison } from '@app/core/api/report.ts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, EmptyState, Figure, ListScreen } from '../../ui/index.ts';
import { ChangeCard } from './parts/change-card.tsx';
import { useScoreChangeText } from './parts/score-gauge.tsx';
import { useReportChangesQuery } from './queries.ts';

function ComparisonCard({ comparison }: { comparison: ReportComparison }): ReactNode {
  const { t } = useTranslation('report');
  const getChangeText = useScoreChangeText();
  const { score, previousScore, pulledOn, previousPulledOn } = comparison;
  return (
    <Card gap="none">
      {score !== null && (
        <Figure
          label={t('summary.score')}
          value={
            previousScore === null
              ? String(score)
              : `${score}, ${getChangeText(score - previousScore)}`
          }
        />
      )}
      <Caption>{t('changes.period', { pulledOn, previousPulledOn })}</Caption>
    </Card>
  );
}

export function ChangesScreen(): ReactNode {
  const { t } = useTranslation('report');
  const query = useReportChangesQuery();
  const emptyKey = query.data?.comparison ? 'changes.none' : 'changes.unavailable';
  return (
    <ListScreen
      title={t('changes.title')}
      query={query}
      gap="sm"
      getItems={({ comparison }) => comparison?.changes ?? []}
      getKey={(change) => JSON.stringify(change)}
      renderItem={(change) => <ChangeCard change={change} />}
      renderListHeader={({ comparison }) =>
        comparison && <ComparisonCard comparison={comparison} />
      }
      emptyState={
        <EmptyState
          icon={CalendarClock}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
    />
  );
}
