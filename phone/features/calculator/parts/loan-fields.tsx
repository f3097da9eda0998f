// Fields that several tools share. Each binds to the form of the enclosing ToolLayout.
import type { ScenarioInput } from '@app/core/loan/scenario.ts';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormRupeeField,
  FormSliderField,
  FormTextField,
  Section,
} from '../../../ui/index.ts';
import { COUNT_INPUT, LOAN_SLIDERS, PERCENT_INPUT } from './field-presets.ts';

type SharedFields = ScenarioInput & { chargePct: string };

export function LoanSlider({ name }: { name: keyof typeof LOAN_SLIDERS }): ReactNode {
  const { t } = useTranslation('calculator');
  const { control } = useFormContext<SharedFields>();
  return (
    <FormSliderField
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      {...LOAN_SLIDERS[name]}
    />
  );
}

export function AmountField(): ReactNode {
  const { t } = useTranslation('calculator');
  const { control } = useFormContext<SharedFields>();
  return (
    <FormRupeeField selectTextOnFocus control={control} name="amount" label={t('fields.amount')} />
  );
}

export function TenureField(): ReactNode {
  const { t } = useTranslation('calculator');
  const { control } = useFormContext<SharedFields>();
  return (
    <FormTextField
      control={control}
      name="tenureMonths"
      label={t('fields.tenureMonths')}
      {...COUNT_INPUT}
    />
  );
}

export function ExistingLoanFields({ chargeLabel }: { chargeLabel: string }): ReactNode {
  const { t } = useTranslation('calculator');
  const { control } = useFormContext<SharedFields>();
  return (
    <Section title={t('saving.loanTitle')}>
      <Card gap="md">
        <AmountField />
        <TenureField />
        <FormTextField
          control={control}
          name="ratePa"
          label={t('fields.ratePa')}
          {...PERCENT_INPUT}
        />
        <FormTextField
          control={control}
          name="chargePct"
          label={chargeLabel}
          hint={t('saving.chargeHint')}
          {...PERCENT_INPUT}
        />
      </Card>
    </Section>
  );
}
