import { disputeFormSchema, disputesApi } from '@app/core/api/disputes.ts';
import type { Month } from '@app/core/calendar.ts';
import { listDisputeReasons } from '@app/core/credit/monitoring/dispute-reasons.ts';
import type { ReportItem } from '@app/core/credit/monitoring/items.ts';
import { formatMonth } from '@app/core/text/format.ts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/use-api-mutation.ts';
import { useProblemText } from '../../../api/use-error-text.ts';
import { useLanguage } from '../../../api/use-language.ts';
import {
  Caption,
  Checkbox,
  DiscardGuard,
  FieldMessage,
  FormRadioGroup,
  FormTextField,
  Stack,
  SubmitButton,
  Text,
  useSchemaForm,
} from '../../../ui/index.ts';

interface MonthChecklistProps {
  months: Month[];
  checkedMonths: Month[];
  onChange: (checkedMonths: Month[]) => void;
  problem: string | undefined;
}

function MonthChecklist({
  months,
  checkedMonths,
  onChange,
  problem,
}: MonthChecklistProps): ReactNode {
  const { t } = useTranslation('disputes');
  const { language } = useLanguage();
  const getProblemText = useProblemText();
  return (
    <Stack gap="none" role="group" aria-label={t('form.lateMonths')}>
      <Text isBold>{t('form.lateMonths')}</Text>
      {months.map((month) => (
        <Checkbox
          key={month}
          label={formatMonth(month, language)}
          value={checkedMonths.includes(month)}
          onChange={(isChecked) =>
            onChange(
              isChecked
                ? [...checkedMonths, month]
                : checkedMonths.filter((other) => other !== month),
            )
          }
        />
      ))}
      <FieldMessage error={problem && getProblemText(problem)} />
    </Stack>
  );
}

export function DisputeForm({ item }: { item: ReportItem }): ReactNode {
  const { t } = useTranslation('disputes');
  const params = useLocalSearchParams<{ reason?: string }>();
  const reasons = listDisputeReasons(item);
  const defaultReason = reasons.find((reason) => reason === params.reason || reasons.length === 1);
  const mutation = useApiMutation(disputesApi.raiseDispute);
  const form = useSchemaForm({
    schema: disputeFormSchema,
    defaultValues: { reason: defaultReason, lateMonths: [], note: '' },
    async onSubmit(values) {
      const dispute = await mutation.mutateAsync({ body: { ...values, item } });
      router.replace(`/disputes/${dispute.id}`);
    },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <>
      <FormRadioGroup
        control={form.control}
        name="reason"
        label={t('form.reason')}
        options={reasons.map((value) => ({ value, label: t(`reasons.${value}`) }))}
      />
      {reason === 'paid-on-time' && item.kind === 'account' && (
        <Controller
          control={form.control}
          name="lateMonths"
          render={({ field, fieldState }) => (
            <MonthChecklist
              months={item.lateMonths}
              checkedMonths={field.value ?? []}
              onChange={field.onChange}
              problem={fieldState.error?.message}
            />
          )}
        />
      )}
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t('form.note')}
        hint={t(reason === 'other' ? 'form.requiredNoteHint' : 'form.noteHint')}
      />
      <Caption>{t('form.next')}</Caption>
      <SubmitButton form={form} label={t('form.submit')} />
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </>
  );
}
