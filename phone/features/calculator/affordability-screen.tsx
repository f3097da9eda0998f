import { computeAffordableAmount, type EmiBudget } from '@app/core/loan/affordability.ts';
import { LOAN_LIMITS } from '@app/core/loan/limits.ts';
import { affordabilityFormSchema } from '@app/core/loan/planner-forms.ts';
import { quoteLoan } from '@app/core/loan/quote.ts';
import { formatRupees } from '@app/core/money.ts';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  Card,
  Figure,
  FormRupeeField,
  Note,
  useLiveForm,
  ValueRow,
} from '../../ui/index.ts';
import { IndicativeNote } from './parts/indicative-note.tsx';
import { LiveResult } from './parts/live-result.tsx';
import { LoanSlider } from './parts/loan-fields.tsx';
import { ToolLayout } from './parts/tool-layout.tsx';
import { useCalculatorOpener, useScenarioParams } from './parts/route-params.ts';

const DEFAULT_EMI = '5,000';

function AmountNote({ amount }: { amount: number }): ReactNode {
  const { t } = useTranslation('calculator');
  const { min, max } = LOAN_LIMITS.amount;
  if (amount < min)
    return <Note icon={Info} tone="warning" message={t('affordability.belowRange', { min })} />;
  if (amount > max)
    return <Note icon={Info} tone="warning" message={t('affordability.aboveRange', { max })} />;
  return <Note icon={Info} message={t('affordability.inRange')} />;
}

function AffordabilityResult({ values }: { values: EmiBudget }): ReactNode {
  const { t } = useTranslation('calculator');
  const { feePct, hasGst } = useScenarioParams();
  const openCalculator = useCalculatorOpener();
  const { ratePa, tenureMonths } = values;
  const amount = computeAffordableAmount(values);
  const { totalInterest } = quoteLoan({ amount, ratePa, tenureMonths, upfrontCharges: 0 });
  const clampedAmount = Math.min(Math.max(amount, LOAN_LIMITS.amount.min), LOAN_LIMITS.amount.max);
  const scenario = { amount: clampedAmount, ratePa, tenureMonths, feePct, hasGst, otherCharges: 0 };
  return (
    <>
      <Figure variant="figure" label={t('affordability.amount')} value={formatRupees(amount)} />
      <ValueRow label={t('results.totalInterest')} value={formatRupees(totalInterest)} />
      <AmountNote amount={amount} />
      <ActionRow
        label={t('affordability.open', { amount: clampedAmount })}
        onPress={() => openCalculator(scenario)}
      />
    </>
  );
}

export function AffordabilityScreen(): ReactNode {
  const { t } = useTranslation('calculator');
  const { tenureMonths, ratePa } = useScenarioParams();
  const form = useLiveForm({
    schema: affordabilityFormSchema,
    defaultValues: { emi: DEFAULT_EMI, tenureMonths, ratePa },
  });
  const { control } = form;
  return (
    <ToolLayout
      title={t('affordability.title')}
      form={form}
      getSummary={(budget) =>
        `${t('affordability.amount')} ${formatRupees(computeAffordableAmount(budget))}`
      }
    >
      <LiveResult form={form} Result={AffordabilityResult} />
      <Card gap="md">
        <FormRupeeField
          selectTextOnFocus
          control={control}
          name="emi"
          label={t('affordability.emi')}
        />
        <LoanSlider name="tenureMonths" />
        <LoanSlider name="ratePa" />
      </Card>
      <IndicativeNote />
    </ToolLayout>
  );
}
