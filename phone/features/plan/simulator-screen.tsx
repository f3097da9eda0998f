import type { ReportSnapshot } from '@app/core/api/report.ts';
import {
  createEmptyInput,
  createScenarioSchema,
  listScenarioOptions,
  type ScenarioInput,
} from '@app/core/credit/model/scenario-form.ts';
import { simulateScenario, type Scenario } from '@app/core/credit/model/simulator.ts';
import { router } from 'expo-router';
import Sprout from 'lucide-react-native/icons/sprout';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  EmptyState,
  QueryScreen,
  Text,
  useLiveForm,
  useParsedValues,
  type LiveForm,
} from '../../ui/index.ts';
import { useReportQuery } from '../report/queries.ts';
import { CheckScorePrompt } from '../report/parts/check-score-prompt.tsx';
import { ScenarioControls } from './parts/scenario-controls.tsx';
import { ScenarioResult } from './parts/scenario-result.tsx';

interface SimulatorProps {
  query: ReturnType<typeof useReportQuery>;
  snapshot: ReportSnapshot;
  score: number;
}

interface LiveEstimateProps extends Omit<SimulatorProps, 'query'> {
  form: LiveForm<ScenarioInput, Scenario>;
}

/** It alone watches the whole form, so that a keystroke does not render every control. */
function LiveEstimate({ form, snapshot, score }: LiveEstimateProps): ReactNode {
  const scenario = useParsedValues(form);
  const points = scenario && simulateScenario(snapshot.report, score, scenario, snapshot.pulledOn);
  return <ScenarioResult score={score} points={points} />;
}

function Simulator({ query, snapshot, score }: SimulatorProps): ReactNode {
  const { t } = useTranslation(['simulator', 'plan']);
  const options = useMemo(() => listScenarioOptions(snapshot.report.accounts), [snapshot]);
  const schema = useMemo(() => createScenarioSchema(options), [options]);
  const form = useLiveForm({ schema, defaultValues: createEmptyInput(options) });
  return (
    <QueryScreen
      title={t('title')}
      query={query}
      headerAction={
        <Button variant="link" label={t('result.reset')} onPress={() => form.reset()} />
      }
      renderFooter={() => <LiveEstimate form={form} snapshot={snapshot} score={score} />}
    >
      {() => (
        <>
          <Text color="muted">{t('intro')}</Text>
          <ScenarioControls control={form.control} options={options} />
          <Caption>{t('plan:disclaimer')}</Caption>
        </>
      )}
    </QueryScreen>
  );
}

function NoScoreState(): ReactNode {
  const { t } = useTranslation('simulator', { keyPrefix: 'noScore' });
  return (
    <EmptyState icon={Sprout} title={t('title')} message={t('message')}>
      <Button label={t('action')} onPress={() => router.navigate('/plan')} />
    </EmptyState>
  );
}

export function SimulatorScreen(): ReactNode {
  const { t } = useTranslation('simulator');
  const query = useReportQuery();
  const snapshot = query.data?.snapshot;
  if (snapshot && snapshot.report.score !== null) {
    // The key resets the form when a new report brings other accounts.
    return (
      <Simulator
        key={snapshot.id}
        query={query}
        snapshot={snapshot}
        score={snapshot.report.score}
      />
    );
  }
  return (
    <QueryScreen title={t('title')} query={query}>
      {() => (snapshot ? <NoScoreState /> : <CheckScorePrompt />)}
    </QueryScreen>
  );
}
