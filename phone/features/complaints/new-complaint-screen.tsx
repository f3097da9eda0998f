import { complaintInputSchema } from '@app/core/api/complaints.ts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  DiscardGuard,
  FormSelect,
  FormTextField,
  QueryScreen,
  SubmitButton,
  useSchemaForm,
} from '../../ui/index.ts';
import { useFileComplaintMutation, usePartnersQuery } from './queries.ts';

/** An option's value cannot be null. No lender id has capitals. */
const PLATFORM_OPTION = 'PLATFORM';

const formSchema = complaintInputSchema.extend({
  lenderId: z
    .string('required')
    .transform((option) => (option === PLATFORM_OPTION ? null : option)),
});

export function NewComplaintScreen(): ReactNode {
  const { t } = useTranslation(['complaints', 'common']);
  const { lenderId } = useLocalSearchParams<{ lenderId?: string }>();
  const fileComplaint = useFileComplaintMutation();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { lenderId, description: '' },
    async onSubmit(body) {
      const complaint = await fileComplaint.mutateAsync({ body });
      router.replace(`/complaints/${complaint.id}`);
    },
  });
  return (
    <QueryScreen
      title={t('form.title')}
      query={usePartnersQuery()}
      renderFooter={() => <SubmitButton form={form} label={t('form.submit')} />}
    >
      {({ lenders }) => (
        <>
          <FormSelect
            control={form.control}
            name="lenderId"
            label={t('form.subject')}
            options={[
              { value: PLATFORM_OPTION, label: t('common:appName') },
              ...lenders.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
          <FormTextField
            control={form.control}
            name="description"
            label={t('form.description')}
            hint={t('form.descriptionHint')}
            multiline
          />
          <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
        </>
      )}
    </QueryScreen>
  );
}
