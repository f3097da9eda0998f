import { GST_PCT } from '@app/core/loan/charges.ts';
import type { Scenario, ScenarioInput } from '@app/core/loan/scenario.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  Card,
  FormRupeeField,
  FormSwitchRow,
  type LiveForm,
} from '../../../ui/index.ts';
import { LoanSlider } from './loan-fields.tsx';

export type ScenarioForm = LiveForm<ScenarioInput, Scenario>;

export function ScenarioFields({ form }: { form: ScenarioForm }): ReactNode {
  const { t } = useTranslation('calculator');
  const { control } = form;
  const [hasOtherCharges, setHasOtherCharges] = useState(
    () => form.getValues('otherCharges') !== '0',
  );
  return (
    <Card gap="none">
      <LoanSlider name="amount" />
      <LoanSlider name="tenureMonths" />
      <LoanSlider name="ratePa" />
      <LoanSlider name="feePct" />
      <FormSwitchRow
        control={control}
        name="hasGst"
        label={t('fields.hasGst', { gstPct: GST_PCT })}
      />
      {hasOtherCharges ? (
        <FormRupeeField
          selectTextOnFocus
          control={control}
          name="otherCharges"
          label={t('fields.otherCharges')}
          hint={t('fields.otherChargesHint')}
        />
      ) : (
        <ActionRow
          icon={Plus}
          label={t('fields.addOtherCharges')}
          onPress={() => setHasOtherCharges(true)}
        />
      )}
    </Card>
  );
}
