import { prepaymentFormSchema, type PrepaymentForm } from '@app/core/loan/planner-forms.ts';
import {
  planPrepayment,
  PREPAYMENT_FREQUENCIES,
  PREPAYMENT_REDUCTIONS,
  type PrepaymentOutcome,
} from '@app/core/loan/prepayment.ts';
import { formatRupees } from '@app/core/money.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  FormChoiceChips,
  FormRupeeField,
  FormTextField,
  Stack,
  useLiveForm,
  ValueRow,
} from '../../ui/index.ts';
import { ExistingLoanFields } from './parts/loan-fields.tsx';
import { COUNT_INPUT } from './parts/field-presets.ts';
import { IndicativeNote } from './parts/indicative-note.tsx';
import { LiveResult } from './parts/live-result.tsx';
import { NetSaving, summarizeNetSaving } from './parts/net-saving.tsx';
import { ToolLayout } from './parts/tool-layout.tsx';
import { useScenarioParams } from './parts/route-params.ts';

const DEFAULT_PREPAYMENT = {
  prepaymentAmount: '20,000',
  afterInstalment: '3',
  chargePct: '2',
  frequency: 'once',
  reduction: 'tenure',
} as const;

function computeOutcome(values: PrepaymentForm): PrepaymentOutcome {
  const { amount, ratePa, tenureMonths, prepaymentAmount, ...prepayment } = values;
  return planPrepayment(
    { amount, ratePa, tenureMonths },
    { ...prepayment, amount: prepaymentAmount },
  );
}

function PrepaymentResult({ values }: { values: PrepaymentForm }): ReactNode {
  const { t } = useTranslation('calculator');
  const outcome = computeOutcome(values);
  return (
    <>
      <NetSaving terms={values} outcome={outcome} />
      <Divider />
      <Stack gap="xs">
        <ValueRow
          isTotal={values.reduction === 'tenure'}
          label={t('prepayment.newTenure')}
          value={t('months', { count: outcome.newTenureMonths })}
        />
        <ValueRow
          term="prepayment"
          label={t('prepayment.totalPrepaid')}
          value={formatRupees(outcome.totalPrepaid)}
        />
        <ValueRow
          isTotal={values.reduction === 'emi'}
          label={t('prepayment.nextInstalment')}
          value={formatRupees(outcome.nextInstalment)}
        />
        <ValueRow
          label={t('prepayment.lastInstalment')}
          value={formatRupees(outcome.lastInstalment)}
        />
      </Stack>
    </>
  );
}

export function PrepaymentScreen(): ReactNode {
  const { t } = useTranslation('calculator');
  const { amount, tenureMonths, ratePa } = useScenarioParams();
  const form = useLiveForm({
    schema: prepaymentFormSchema,
    defaultValues: { amount, tenureMonths, ratePa, ...DEFAULT_PREPAYMENT },
  });
  const { control } = form;
  const frequencyOptions = PREPAYMENT_FREQUENCIES.map((value) => ({
    value,
    label: t(`prepayment.frequencies.${value}`),
  }));
  const reductionOptions = PREPAYMENT_REDUCTIONS.map((value) => ({
    value,
    label: t(`prepayment.reductions.${value}`),
  }));

  return (
    <ToolLayout
      title={t('prepayment.title')}
      form={form}
      getSummary={(values) => summarizeNetSaving(computeOutcome(values), t)}
    >
      <LiveResult form={form} Result={PrepaymentResult} />
      <Card gap="md">
        <FormRupeeField
          selectTextOnFocus
          control={control}
          name="prepaymentAmount"
          label={t('prepayment.amount')}
        />
        <FormChoiceChips
          control={control}
          name="frequency"
          label={t('prepayment.frequency')}
          options={frequencyOptions}
        />
        <FormChoiceChips
          control={control}
          name="reduction"
          label={t('prepayment.reduction')}
          options={reductionOptions}
        />
        <FormTextField
          control={control}
          name="afterInstalment"
          label={t('prepayment.afterInstalment')}
          {...COUNT_INPUT}
        />
      </Card>
      <ExistingLoanFields chargeLabel={t('prepayment.chargePct')} />
      <IndicativeNote />
    </ToolLayout>
  );
}
