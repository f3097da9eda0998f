import { employmentTypeSchema } from '@app/core/api/profile.ts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormChoiceChips, FormRupeeField, FormTextField } from '../../../ui/index.ts';
import type { FieldGroupProps } from './field-group-props.ts';

export function WorkFields({ control, renderGaps }: FieldGroupProps): ReactNode {
  const { t } = useTranslation('profile');
  const employmentType = useWatch({ control, name: 'employmentType' }) ?? 'salaried';
  const options = employmentTypeSchema.options.map((value) => ({
    value,
    label: t(`employmentTypes.${value}`),
  }));
  return (
    <Card gap="lg">
      <FormChoiceChips
        control={control}
        name="employmentType"
        label={t('employmentType')}
        options={options}
      />
      <FormTextField
        control={control}
        name="employerName"
        label={t(`employerName.${employmentType}`)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormRupeeField
        control={control}
        name="monthlyIncome"
        label={t('monthlyIncome')}
        hint={t(`monthlyIncomeHint.${employmentType}`)}
      />
      {renderGaps('income-too-low')}
    </Card>
  );
}
