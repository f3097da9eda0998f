import {
  computeCheapestMargin,
  findLowestIndexes,
  haveSameAmountAndTenure,
  MAX_SAVED_SCENARIOS,
  quoteScenario,
} from '@app/core/loan/scenario.ts';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Note, Section } from '../../../ui/index.ts';
import { useSavedScenarios } from '../use-saved-scenarios.ts';
import { ComparisonTable } from './comparison-table.tsx';

export function ScenarioComparison(): ReactNode {
  const { t } = useTranslation('calculator');
  const { savedScenarios, removeScenario } = useSavedScenarios();
  if (savedScenarios.length === 0) return null;

  const scenarios = savedScenarios.map(({ scenario }) => scenario);
  const quotes = scenarios.map(quoteScenario);
  const cheapestIndexes = findLowestIndexes(quotes, 'totalCost');
  const cheapest = savedScenarios.find((_, index) => cheapestIndexes.includes(index));
  const margin = computeCheapestMargin(quotes);

  return (
    <Section
      title={t('scenarios.title')}
      description={t('scenarios.hint', { maxCount: MAX_SAVED_SCENARIOS })}
    >
      {cheapest && margin > 0 && (
        <Banner
          tone="good"
          message={t('scenarios.saving', { name: cheapest.name, amount: margin })}
        />
      )}
      <Card>
        <ComparisonTable savedScenarios={savedScenarios} onRemove={removeScenario} />
      </Card>
      {!haveSameAmountAndTenure(scenarios) && (
        <Note icon={Info} message={t('scenarios.differentTerms')} />
      )}
    </Section>
  );
}
