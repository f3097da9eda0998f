import { claimInputSchema, closedLoansApi } from '@app/core/api/closed-loans.ts';
import type { ReportAccount } from '@app/core/credit/report.ts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/use-api-mutation.ts';
import {
  DiscardGuard,
  FormChoiceChips,
  FormDateField,
  FormSelect,
  FormTextField,
  QueryScreen,
  SubmitButton,
  useSchemaForm,
} from '../../ui/index.ts';
import { useAccountName } from '../report/parts/use-account-name.ts';
import { useReportQuery } from '../report/queries.ts';

const SOURCES = ['report', 'typed'] as const;

function ClaimForm({ accounts }: { accounts: ReportAccount[] }): ReactNode {
  const { t } = useTranslation('closedLoans');
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const getAccountName = useAccountName();
  const mutation = useApiMutation(closedLoansApi.addClaim);
  const hasAccounts = accounts.length > 0;
  const form = useSchemaForm({
    schema: claimInputSchema,
    defaultValues: {
      source: hasAccounts ? 'report' : 'typed',
      accountId,
      lender: '',
      last4: '',
      closedOn: '',
    },
    async onSubmit(body) {
      await mutation.mutateAsync({ body });
      router.dismissTo('/closed-loans');
    },
  });
  const { control } = form;
  const source = useWatch({ control, name: 'source' });

  return (
    <>
      {hasAccounts && (
        <FormChoiceChips
          control={control}
          name="source"
          label={t('form.source')}
          options={SOURCES.map((value) => ({ value, label: t(`form.sources.${value}`) }))}
        />
      )}
      {source === 'report' ? (
        <FormSelect
          control={control}
          name="accountId"
          label={t('form.account')}
          options={accounts.map((account) => ({
            value: account.id,
            label: [account.lender, getAccountName(account)].join(' · '),
          }))}
        />
      ) : (
        <>
          <FormTextField
            control={control}
            name="lender"
            autoCapitalize="words"
            label={t('form.lender')}
          />
          <FormTextField
            control={control}
            name="last4"
            autoCapitalize="characters"
            autoCorrect={false}
            label={t('form.last4')}
            hint={t('form.last4Hint')}
          />
        </>
      )}
      <FormDateField control={control} name="closedOn" label={t('form.closedOn')} />
      <SubmitButton form={form} label={t('form.submit')} />
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </>
  );
}

export function NewClaimScreen(): ReactNode {
  const { t } = useTranslation('closedLoans');
  const query = useReportQuery();
  return (
    <QueryScreen title={t('add')} query={query}>
      {({ snapshot }) => <ClaimForm accounts={snapshot?.report.accounts ?? []} />}
    </QueryScreen>
  );
}
