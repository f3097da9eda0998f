import { quoteScenario, scenarioSchema, type Scenario } from '@app/core/loan/scenario.ts';
import { formatPercent, formatRupees } from '@app/core/money.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Figure, Note, useLiveForm, ValueRow, type FrameProps } from '../../ui/index.ts';
import { IndicativeNote } from './parts/indicative-note.tsx';
import { LiveResult } from './parts/live-result.tsx';
import { RepaymentBreakdown } from './parts/repayment-breakdown.tsx';
import { SaveScenarioButton } from './parts/save-scenario-button.tsx';
import { ScenarioComparison } from './parts/scenario-comparison.tsx';
import { ScenarioFields } from './parts/scenario-fields.tsx';
import { ToolLayout } from './parts/tool-layout.tsx';
import { ToolLinks } from './parts/tool-links.tsx';
import { openPlannerTool, useScenarioParams } from './parts/route-params.ts';

function ScenarioResult({ values }: { values: Scenario }): ReactNode {
  const { t } = useTranslation('calculator');
  const quote = quoteScenario(values);
  return (
    <>
      <Figure
        variant="figure"
        term="emi"
        label={t('results.emi')}
        value={formatRupees(quote.emi)}
      />
      <RepaymentBreakdown quote={quote} />
      <ValueRow isTotal term="apr" label={t('results.apr')} value={formatPercent(quote.apr)} />
    </>
  );
}

export function CalculatorScreen({ kind }: Pick<FrameProps, 'kind'>): ReactNode {
  const { t } = useTranslation('calculator');
  const { lenderName, ...defaultValues } = useScenarioParams();
  const form = useLiveForm({
    schema: scenarioSchema,
    defaultValues,
  });
  // The schedule needs a valid loan. handleSubmit focuses the first invalid field otherwise.
  const openSchedule = form.handleSubmit((scenario) =>
    openPlannerTool('/planner/schedule', scenario),
  );

  return (
    <ToolLayout
      title={t('title')}
      kind={kind}
      form={form}
      getSummary={(scenario) => t('summary', { ...quoteScenario(scenario) })}
    >
      {lenderName !== undefined && (
        <Note icon={Landmark} message={t('fromOffer', { lenderName })} />
      )}
      <LiveResult form={form} Result={ScenarioResult} />
      <ScenarioFields form={form} />
      <SaveScenarioButton form={form} />
      <Button
        variant="secondary"
        icon={CalendarDays}
        label={t('schedule.title')}
        onPress={() => void openSchedule()}
      />
      <IndicativeNote />
      <ScenarioComparison />
      <ToolLinks form={form} />
    </ToolLayout>
  );
}

export function CalculatorTabScreen(): ReactNode {
  return <CalculatorScreen kind="tab" />;
}
