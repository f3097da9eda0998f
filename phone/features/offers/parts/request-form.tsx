import { loanRequestSchema } from '@app/core/api/offers.ts';
import { groupDigits } from '@app/core/money.ts';
import type { LoanRequest } from '@app/core/offers/matching.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, FormSliderField, Stack, SubmitButton, useSchemaForm } from '../../../ui/index.ts';
import { LOAN_SLIDERS } from '../../calculator/parts/field-presets.ts';
import { useSearchMutation } from '../queries.ts';

interface RequestFormProps {
  request: LoanRequest;
  onSearched?: () => void;
}

export function RequestForm({ request, onSearched }: RequestFormProps): ReactNode {
  const { t } = useTranslation('offers');
  const search = useSearchMutation();
  const form = useSchemaForm({
    schema: loanRequestSchema,
    defaultValues: {
      amount: groupDigits(request.amount),
      tenureMonths: String(request.tenureMonths),
    },
    async onSubmit(body) {
      await search.mutateAsync({ body });
      onSearched?.();
    },
  });
  return (
    <Stack>
      <FormSliderField
        control={form.control}
        name="amount"
        label={t('request.amount')}
        {...LOAN_SLIDERS.amount}
      />
      <FormSliderField
        control={form.control}
        name="tenureMonths"
        label={t('request.tenure')}
        {...LOAN_SLIDERS.tenureMonths}
      />
      <SubmitButton form={form} label={t('request.submit')} />
      <Caption align="center">{t('request.noEnquiry')}</Caption>
    </Stack>
  );
}
