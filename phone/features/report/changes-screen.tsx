import type { ReportComparison } from '@app/core/api/report.ts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Caption, Card, EmptyState, Figure, ListScreen, Row } from '../../ui/index.ts';
import { ChangeCard } from './parts/change-card.tsx';
import { useScoreChangeText } from './parts/use-score-change-text.ts';
import { useReportChangesQuery } from './queries.ts';

function ScoreChangeBadge({ scoreChange }: { scoreChange: number }): ReactNode {
  const getChangeText = useScoreChangeText();
  const tone = scoreChange > 0 ? 'good' : 'bad';
  return <Badge tone={scoreChange === 0 ? 'neutral' : tone} label={getChangeText(scoreChange)} />;
}

function ComparisonCard({ comparison }: { comparison: ReportComparison }): ReactNode {
  const { t } = useTranslation('report');
  const { score, previousScore, pulledOn, previousPulledOn } = comparison;
  return (
    <Card gap="none">
      {score !== null && (
        <Row justify="space-between">
          <Figure label={t('summary.score')} value={String(score)} variant="figure" />
          {previousScore !== null && <ScoreChangeBadge scoreChange={score - previousScore} />}
        </Row>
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
