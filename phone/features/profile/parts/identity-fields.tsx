import { isPersonalPan } from '@app/core/eligibility.ts';
import { readPan } from '@app/core/typed-input.ts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Card, FormDateField, FormTextField, INPUT_PRESETS } from '../../../ui/index.ts';
import type { FieldGroupProps } from './field-group-props.ts';

interface IdentityFieldsProps extends FieldGroupProps {
  maskedPan: string | undefined;
}

export function IdentityFields({ control, renderGaps, maskedPan }: IdentityFieldsProps): ReactNode {
  const { t } = useTranslation('profile');
  const panReading = readPan(useWatch({ control, name: 'pan' }) ?? '');
  return (
    <Card gap="lg">
      <FormTextField
        control={control}
        name="fullName"
        label={t('fullName')}
        hint={t('fullNameHint')}
        {...INPUT_PRESETS.name}
      />
      <FormDateField control={control} name="birthDate" label={t('birthDate')} />
      {renderGaps('below-minimum-age', 'above-maximum-age')}
      <FormTextField
        control={control}
        name="pan"
        label={t('pan')}
        hint={maskedPan === undefined ? t('panHint') : t('storedPanHint', { maskedPan })}
        {...INPUT_PRESETS.pan}
      />
      {panReading.ok && !isPersonalPan(panReading.value) && (
        <Banner message={t('nonPersonalPan')} />
      )}
    </Card>
  );
}
