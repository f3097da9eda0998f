import { privacyApi, type Deletion } from '@app/core/api/privacy.ts';
import { formatDay } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/use-api-mutation.ts';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useLanguage } from '../../api/use-language.ts';
import { useSession } from '../../api/use-session.ts';
import {
  Banner,
  Button,
  Card,
  DownloadButton,
  ErrorBanner,
  Figure,
  QueryContent,
  Screen,
  Text,
  ValueRow,
} from '../../ui/index.ts';
import { SignOutButton } from '../sign-in/parts/sign-out-button.tsx';
import { ExportCard } from './parts/export-card.tsx';
import { RemainingRecordsCard } from './parts/remaining-records-card.tsx';

function ReceiptCard({ request }: { request: NonNullable<Deletion['request']> }): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'receipt' });
  const { language } = useLanguage();
  return (
    <Card>
      <ValueRow label={t('reference')} value={String(request.referenceNumber)} />
      <ValueRow label={t('requestedOn')} value={formatDay(request.requestedAt, language)} />
      <DownloadButton
        label={t('save')}
        endpoint={privacyApi.downloadDeletionReceipt}
        input={{ query: { language } }}
      />
    </Card>
  );
}

/** Cancelling is idempotent and returns the account, so it also leaves a request that is gone. */
function CancelDeletionButton({ label }: { label: string }): ReactNode {
  const cancellation = useApiMutation(privacyApi.cancelDeletion, {
    onSuccess: useSession().updateAccount,
  });
  return (
    <>
      <ErrorBanner error={cancellation.error} />
      <Button
        label={label}
        requiresNetwork
        isBusy={cancellation.isPending}
        onPress={cancellation.mutate}
      />
    </>
  );
}

export function DeletionPendingScreen(): ReactNode {
  const { t } = useTranslation(['privacy', 'common']);
  const { language } = useLanguage();
  const purgeOn = useSession().account?.purgeOn;
  const query = useApiQuery(privacyApi.getDeletion);

  if (query.data?.request === null) {
    return (
      <Screen kind="root" title={t('title')}>
        <Banner tone="good" message={t('deletion.cancelledElsewhere')} />
        <CancelDeletionButton label={t('common:continue')} />
      </Screen>
    );
  }
  return (
    <Screen kind="root" title={t('deletion.pendingTitle')} onRefresh={query.refetch}>
      <Card gap="md">
        {purgeOn && <Figure label={t('deletion.purgeOn')} value={formatDay(purgeOn, language)} />}
        <Text>{t('deletion.stopped')}</Text>
        <CancelDeletionButton label={t('deletion.cancel')} />
      </Card>
      <QueryContent query={query}>
        {(deletion) => (
          <>
            {deletion.request && <ReceiptCard request={deletion.request} />}
            <RemainingRecordsCard deletion={deletion} />
            <ExportCard />
          </>
        )}
      </QueryContent>
      <SignOutButton />
    </Screen>
  );
}
