import { foreclosureFormSchema, type ForeclosureForm } from '@app/core/loan/planner-forms.ts';
import { planForeclosure, type PrepaymentOutcome } from '@app/core/loan/prepayment.ts';
import { formatRupees } from '@app/core/money.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, FormTextField, useLiveForm, ValueRow } from '../../ui/index.ts';
import { ExistingLoanFields } from './parts/loan-fields.tsx';
import { COUNT_INPUT } from './parts/field-presets.ts';
import { IndicativeNote } from './parts/indicative-note.tsx';
import { LiveResult } from './parts/live-result.tsx';
import { NetSaving, summarizeNetSaving } from './parts/net-saving.tsx';
import { ToolLayout } from './parts/tool-layout.tsx';
import { useScenarioParams } from './parts/route-params.ts';

const DEFAULT_FORECLOSURE = { afterInstalment: '3', chargePct: '3' };

function computeOutcome({
  afterInstalment,
  chargePct,
  ...terms
}: ForeclosureForm): PrepaymentOutcome {
  return planForeclosure(terms, { afterInstalment, chargePct });
}

function ForeclosureResult({ values }: { values: ForeclosureForm }): ReactNode {
  const { t } = useTranslation('calculator');
  const outcome = computeOutcome(values);
  return (
    <>
      <NetSaving terms={values} outcome={outcome} />
      <Divider />
      <ValueRow label={t('foreclosure.balance')} value={formatRupees(outcome.totalPrepaid)} />
      <ValueRow
        isTotal
        term="foreclosure"
        label={t('foreclosure.payoff')}
        value={formatRupees(outcome.totalPrepaid + outcome.charge.total)}
      />
    </>
  );
}

export function ForeclosureScreen(): ReactNode {
  const { t } = useTranslation('calculator');
  const { amount, tenureMonths, ratePa } = useScenarioParams();
  const form = useLiveForm({
    schema: foreclosureFormSchema,
    defaultValues: { amount, tenureMonths, ratePa, ...DEFAULT_FORECLOSURE },
  });
  return (
    <ToolLayout
      title={t('foreclosure.title')}
      form={form}
      getSummary={(values) => summarizeNetSaving(computeOutcome(values), t)}
    >
      <LiveResult form={form} Result={ForeclosureResult} />
      <Card>
        <FormTextField
          control={form.control}
          name="afterInstalment"
          label={t('foreclosure.afterInstalment')}
          {...COUNT_INPUT}
        />
      </Card>
      <ExistingLoanFields chargeLabel={t('foreclosure.chargePct')} />
      <IndicativeNote />
    </ToolLayout>
  );
}
