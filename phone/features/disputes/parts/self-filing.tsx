import { disputesApi, filingSchema, type Dispute } from '@app/core/api/disputes.ts';
import type { Day } from '@app/core/calendar.ts';
import { CIBIL_URL } from '@app/core/complaints.ts';
import { formatDateInput } from '@app/core/typed-input.ts';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/use-api-mutation.ts';
import {
  ActionRow,
  Button,
  Caption,
  Card,
  ErrorBanner,
  ExternalLinkRow,
  FormDateField,
  FormTextField,
  Heading,
  Sheet,
  Stack,
  SubmitButton,
  useOpenState,
  useSchemaForm,
} from '../../../ui/index.ts';
import { LetterButton } from './letter-button.tsx';

interface SelfFilingProps {
  dispute: Dispute;
  today: Day;
}

function FilingForm({
  dispute,
  today,
  onSaved,
}: SelfFilingProps & { onSaved: () => void }): ReactNode {
  const { t } = useTranslation(['disputes', 'common']);
  const params = { disputeId: dispute.id };
  const recording = useApiMutation(disputesApi.recordOwnFiling, { onSuccess: onSaved });
  const removal = useApiMutation(disputesApi.removeOwnFiling, { onSuccess: onSaved });
  const form = useSchemaForm({
    schema: filingSchema,
    defaultValues: {
      receivedOn: formatDateInput(dispute.receivedOn ?? today),
      bureauReference: dispute.bureauReference ?? '',
    },
    onSubmit: (body) => recording.mutateAsync({ params, body }),
  });

  return (
    <>
      <Caption>{t('selfFiling.receivedOnHint')}</Caption>
      <FormDateField control={form.control} name="receivedOn" label={t('selfFiling.receivedOn')} />
      <FormTextField
        control={form.control}
        name="bureauReference"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('fields.bureauReference')}
        hint={t('selfFiling.referenceHint')}
      />
      <SubmitButton form={form} label={t('common:save')} />
      <ErrorBanner error={removal.error} />
      {dispute.filedBy === 'borrower' && (
        <Button
          requiresNetwork
          variant="link"
          label={t('selfFiling.undo')}
          isBusy={removal.isPending}
          onPress={() => removal.mutate({ params })}
        />
      )}
    </>
  );
}

/** Records the borrower's own filing, or corrects it. */
export function FilingAction({ dispute, today }: SelfFilingProps): ReactNode {
  const { t } = useTranslation('disputes');
  const sheet = useOpenState();
  return (
    <>
      <ActionRow
        label={t(dispute.filedBy ? 'selfFiling.change' : 'selfFiling.record')}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} title={t('selfFiling.sheetTitle')} onClose={sheet.close}>
        <FilingForm dispute={dispute} today={today} onSaved={sheet.close} />
      </Sheet>
    </>
  );
}

export function SelfFilingCard({ dispute, today }: SelfFilingProps): ReactNode {
  const { t } = useTranslation('disputes');
  return (
    <Card>
      <Heading>{t('selfFiling.title')}</Heading>
      <Caption>{t('selfFiling.description')}</Caption>
      <LetterButton disputeId={dispute.id} recipient="bureau" label={t('selfFiling.letter')} />
      <Stack gap="none">
        <ExternalLinkRow icon={ExternalLink} label={t('selfFiling.website')} url={CIBIL_URL} />
        <FilingAction dispute={dispute} today={today} />
      </Stack>
    </Card>
  );
}
