import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormChoiceChips, FormTextField, INPUT_PRESETS } from '../../../ui/index.ts';
import type { FieldGroupProps } from './field-group-props.ts';

export function ResidenceFields({ control, renderGaps }: FieldGroupProps): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const options = [
    { value: true, label: t('common:yes') },
    { value: false, label: t('common:no') },
  ];
  return (
    <Card gap="lg">
      <FormTextField
        control={control}
        name="pincode"
        label={t('pincode')}
        {...INPUT_PRESETS.pincode}
      />
      <FormChoiceChips
        control={control}
        name="isResident"
        label={t('isResident')}
        options={options}
      />
      {renderGaps('not-resident')}
      <FormChoiceChips
        control={control}
        name="hasBankAccount"
        label={t('hasBankAccount')}
        options={options}
      />
      {renderGaps('no-bank-account')}
    </Card>
  );
}
