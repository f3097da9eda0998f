import type { ScoreHistoryEntry } from '@app/core/api/report.ts';
import { formatMonth } from '@app/core/text/format.ts';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Caption, Card, Collapsible, Figure, SPACING, ValueRow } from '../../../ui/index.ts';
import { ScoreChart } from './score-chart.tsx';

/** As many as fit with their labels on a narrow phone. The list has every month. */
const CHART_MONTH_COUNT = 6;

/** `history` is oldest first. */
export function ScoreHistoryCard({ history }: { history: ScoreHistoryEntry[] }): ReactNode {
  const { t } = useTranslation('plan');
  const { language } = useLanguage();
  const chartEntries = useMemo(() => history.slice(-CHART_MONTH_COUNT), [history]);
  const latest = chartEntries.findLast(({ score }) => score !== null);
  if (!latest) return null;

  if (history.length === 1) {
    return (
      <Card gap="none">
        <Figure
          variant="figure"
          label={t('history.latest', { day: latest.pulledOn })}
          value={String(latest.score)}
        />
        <Caption>{t('history.firstMonth')}</Caption>
      </Card>
    );
  }

  const rows = history.map(({ month, score }) => ({
    label: formatMonth(month, language),
    value: String(score ?? t('history.noScore')),
  }));
  const entries = rows.slice(-CHART_MONTH_COUNT).map(({ label, value }) => `${label} ${value}`);
  return (
    <Card gap="none" style={{ paddingBottom: SPACING.xs }}>
      <ScoreChart
        entries={chartEntries}
        label={t('history.chartLabel', { entries: entries.join(', ') })}
      />
      <Collapsible title={t('history.title')}>
        {[...rows].reverse().map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </Collapsible>
    </Card>
  );
}
