import { quoteFlatRate, quoteInstalments } from '@app/core/loan/external-quote.ts';
import { flatRateFormSchema, instalmentsFormSchema } from '@app/core/loan/planner-forms.ts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormRupeeField,
  FormTextField,
  SegmentedControl,
  useLiveForm,
} from '../../ui/index.ts';
import { PERCENT_INPUT } from './parts/field-presets.ts';
import { IndicativeNote } from './parts/indicative-note.tsx';
import { LiveResult } from './parts/live-result.tsx';
import { AmountField, TenureField } from './parts/loan-fields.tsx';
import { FlatRateResult, InstalmentsResult } from './parts/quote-check-results.tsx';
import { ToolLayout } from './parts/tool-layout.tsx';
import { useScenarioParams } from './parts/route-params.ts';

const QUOTE_KINDS = ['flatRate', 'instalments'] as const;
type QuoteKind = (typeof QUOTE_KINDS)[number];

const DEFAULT_INSTALMENTS = { netDisbursed: '50,000', emi: '4,800', tenureMonths: '12' };

export function QuoteCheckScreen(): ReactNode {
  const { t } = useTranslation('calculator');
  const { amount, tenureMonths, ratePa } = useScenarioParams();
  const [kind, setKind] = useState<QuoteKind>('flatRate');
  // Both forms stay mounted, so that switching the kind keeps what was typed.
  const flatRateForm = useLiveForm({
    schema: flatRateFormSchema,
    defaultValues: { amount, tenureMonths, flatRatePa: ratePa, upfrontCharges: '0' },
  });
  const instalmentsForm = useLiveForm({
    schema: instalmentsFormSchema,
    defaultValues: DEFAULT_INSTALMENTS,
  });

  const kindOptions = QUOTE_KINDS.map((value) => ({
    value,
    label: t(`quoteCheck.kinds.${value}`),
  }));
  const kindControl = (
    <SegmentedControl
      label={t('quoteCheck.kind')}
      options={kindOptions}
      value={kind}
      onChange={setKind}
    />
  );

  if (kind === 'flatRate') {
    const { control } = flatRateForm;
    return (
      <ToolLayout
        key={kind}
        title={t('quoteCheck.title')}
        form={flatRateForm}
        getSummary={(loan) => t('summary', { ...quoteFlatRate(loan) })}
      >
        {kindControl}
        <LiveResult form={flatRateForm} Result={FlatRateResult} />
        <Card gap="md">
          <FormTextField
            control={control}
            name="flatRatePa"
            label={t('quoteCheck.flatRatePa')}
            hint={t('quoteCheck.flatRateHint')}
            {...PERCENT_INPUT}
          />
          <AmountField />
          <TenureField />
          <FormRupeeField
            selectTextOnFocus
            control={control}
            name="upfrontCharges"
            label={t('quoteCheck.upfrontCharges')}
          />
        </Card>
        <IndicativeNote />
      </ToolLayout>
    );
  }

  const { control } = instalmentsForm;
  return (
    <ToolLayout
      key={kind}
      title={t('quoteCheck.title')}
      form={instalmentsForm}
      getSummary={(loan) => t('summary', { ...quoteInstalments(loan) })}
    >
      {kindControl}
      <LiveResult form={instalmentsForm} Result={InstalmentsResult} />
      <Card gap="md">
        <FormRupeeField
          selectTextOnFocus
          control={control}
          name="netDisbursed"
          label={t('quoteCheck.netDisbursed')}
          hint={t('quoteCheck.netDisbursedHint')}
        />
        <FormRupeeField selectTextOnFocus control={control} name="emi" label={t('results.emi')} />
        <TenureField />
      </Card>
      <IndicativeNote />
    </ToolLayout>
  );
}
