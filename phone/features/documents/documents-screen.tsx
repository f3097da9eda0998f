import { DOCUMENT_KINDS, documentsApi, findMissingDocumentKinds } from '@app/core/api/documents.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query.ts';
import { Button, QueryScreen } from '../../ui/index.ts';
import { useProfileQuery } from '../profile/queries.ts';
import { DocumentSlot } from './parts/document-slot.tsx';
import { DocumentsSummary } from './parts/documents-summary.tsx';

export function DocumentsScreen(): ReactNode {
  const { t } = useTranslation('documents');
  // The list holds each document's status and size, never its content.
  const query = useApiQuery(documentsApi.listDocuments, undefined, { persist: true });
  const profile = useProfileQuery().data?.profile;
  const isEligible = profile?.eligibilityGaps.length === 0;
  const missingKinds = findMissingDocumentKinds(query.data?.documents ?? []);

  return (
    <QueryScreen
      title={t('title')}
      query={query}
      renderFooter={() =>
        isEligible &&
        missingKinds.length === 0 && (
          <Button label={t('seeOffers')} onPress={() => router.dismissTo('/offers')} />
        )
      }
    >
      {({ documents }) => (
        <>
          <DocumentsSummary missingCount={missingKinds.length} />
          {DOCUMENT_KINDS.map((kind) => (
            <DocumentSlot
              key={kind}
              kind={kind}
              isNext={kind === missingKinds[0]}
              document={documents.find((document) => document.kind === kind)}
              employmentType={profile?.employmentType ?? 'salaried'}
            />
          ))}
        </>
      )}
    </QueryScreen>
  );
}
