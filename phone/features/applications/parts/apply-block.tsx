import { applicationInputSchema, type ApplicationPreview } from '@app/core/api/applications.ts';
import { APPLICATION_FIELDS } from '@app/core/applications/sharing.ts';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api/use-is-online.ts';
import {
  Banner,
  Button,
  Caption,
  Card,
  FormCheckbox,
  Heading,
  Note,
  QueryContent,
  SubmitButton,
  Text,
  useSchemaForm,
} from '../../../ui/index.ts';
import { useApplicationPreviewQuery, useSubmitApplicationMutation } from '../queries.ts';

interface ConsentFormProps {
  offerId: string;
  preview: ApplicationPreview;
}

function ConsentForm({ offerId, preview }: ConsentFormProps): ReactNode {
  const { t } = useTranslation('applications');
  const { lenderName, documentKinds, isIdentityVerified } = preview;
  const submitApplication = useSubmitApplicationMutation();
  const form = useSchemaForm({
    schema: applicationInputSchema,
    defaultValues: { offerId, consent: false },
    async onSubmit(body) {
      const { id } = await submitApplication.mutateAsync({ body });
      router.replace(`/applications/${id}`);
    },
  });
  const fieldNames = APPLICATION_FIELDS.filter((field) => field !== 'documents').map((field) =>
    t(`apply.fields.${field}`),
  );
  const documentNames = documentKinds.map((kind) => t(`apply.documents.${kind}`));

  return (
    <>
      <Card>
        <Heading>{t('apply.title')}</Heading>
        <Text>{t('apply.sharedFields', { list: fieldNames.join(', ') })}</Text>
        <Text>{t('apply.sharedDocuments', { list: documentNames.join(', ') })}</Text>
        <Caption>{t(isIdentityVerified ? 'apply.verified' : 'apply.unverified')}</Caption>
        <Note icon={Search} tone="warning" message={t('apply.enquiry')} />
        <FormCheckbox
          control={form.control}
          name="consent"
          label={t('apply.consent', { lenderName })}
        />
      </Card>
      <SubmitButton form={form} label={t('apply.action')} />
    </>
  );
}

/** The consent for one lender and the Apply button, on Offer detail. */
export function ApplyBlock({ offerId }: { offerId: string }): ReactNode {
  const { t } = useTranslation('applications');
  const query = useApplicationPreviewQuery(offerId);
  const isOnline = useIsOnline();

  if (!isOnline && !query.data) {
    return (
      <>
        <Banner tone="warning" icon={WifiOff} message={t('apply.offline')} />
        <Button requiresNetwork label={t('apply.action')} onPress={() => void query.refetch()} />
      </>
    );
  }
  return (
    <QueryContent query={query}>
      {(preview) => {
        const { existingApplication, lenderName } = preview;
        if (!existingApplication) return <ConsentForm offerId={offerId} preview={preview} />;
        return (
          <>
            <Banner message={t('apply.alreadyApplied', { lenderName })} />
            <Button
              label={t('apply.openApplication')}
              onPress={() => router.navigate(`/applications/${existingApplication.id}`)}
            />
          </>
        );
      }}
    </QueryContent>
  );
}
