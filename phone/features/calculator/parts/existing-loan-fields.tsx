import type { ForeclosureFormInput } from '@app/core/loan/planner-forms.ts';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormRupeeField, FormTextField, Section } from '../../../ui/index.ts';
import { COUNT_INPUT, PERCENT_INPUT } from './field-presets.ts';

/** The fields that the prepayment and foreclosure forms share. Requires a `FormProvider`. */
export function ExistingLoanFields({ chargeLabel }: { chargeLabel: string }): ReactNode {
  const { t } = useTranslation('calculator');
  const { control } = useFormContext<ForeclosureFormInput>();
  return (
    <Section title={t('saving.loanTitle')}>
      <Card gap="md">
        <FormRupeeField
          selectTextOnFocus
          control={control}
          name="amount"
          label={t('fields.amount')}
        />
        <FormTextField
          control={control}
          name="tenureMonths"
          label={t('fields.tenureMonths')}
          {...COUNT_INPUT}
        />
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
