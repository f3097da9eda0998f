import { privacyApi, type Deletion } from '@app/core/api/privacy.ts';
import type { CodeAnswer } from '@app/core/api/sign-in.ts';
import { formatDay } from '@app/core/text/format.ts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useApi } from '../../api/use-api.ts';
import { useLanguage } from '../../api/use-language.ts';
import { useSession } from '../../api/use-session.ts';
import {
  Banner,
  Button,
  Caption,
  Card,
  ErrorBanner,
  Figure,
  Heading,
  QueryScreen,
  Screen,
  Text,
} from '../../ui/index.ts';
import { CodeForm } from '../sign-in/parts/code-form.tsx';
import { createSentCode, type SentCode } from '../sign-in/parts/sent-code.ts';
import { EffectRow } from './parts/effect-row.tsx';
import { ExportCard } from './parts/export-card.tsx';
import { RemainingRecordsCard } from './parts/remaining-records-card.tsx';

function DeletionPreview({ deletion }: { deletion: Deletion }): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'deletion' });
  const { language } = useLanguage();
  const { purgeOn, withdrawableApplicationCount: count } = deletion;
  return (
    <>
      <Card>
        <Figure label={t('purgeOn')} value={formatDay(purgeOn, language)} />
        <Text>{t('erasedData')}</Text>
        <Caption>{t('howToCancel', { purgeOn })}</Caption>
      </Card>
      <Card gap="md">
        <Heading>{t('atOnce.title')}</Heading>
        <EffectRow icon={CirclePause} message={t('atOnce.stops')} />
        {count > 0 && <EffectRow icon={Landmark} message={t('atOnce.applications', { count })} />}
        <EffectRow icon={Smartphone} message={t('atOnce.devices')} />
      </Card>
      <RemainingRecordsCard deletion={deletion} />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'deletion' });
  const api = useApi();
  const { account, updateAccount } = useSession();
  const query = useApiQuery(privacyApi.getDeletion);
  const [sentCode, setSentCode] = useState<SentCode>();

  async function sendCode(): Promise<void> {
    const codeRequest = await api.call(privacyApi.requestDeletionCode);
    setSentCode(createSentCode(account?.mobile ?? '', codeRequest));
  }

  async function confirmDeletion(body: CodeAnswer): Promise<void> {
    await updateAccount(await api.call(privacyApi.requestDeletion, { body }));
  }

  const firstSend = useMutation({ mutationFn: sendCode });

  // After a change of number, the code that went to the old one is no longer offered.
  if (sentCode && sentCode.recipient === account?.mobile) {
    return (
      <Screen title={t('title')}>
        <Banner tone="warning" message={t('codeWarning')} />
        <CodeForm
          key={sentCode.requestId}
          sentCode={sentCode}
          submitLabel={t('title')}
          onVerify={confirmDeletion}
          onResend={sendCode}
          onChangeRecipient={
            account.hasProfile ? () => router.navigate('/change-mobile') : undefined
          }
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={t('title')} query={query}>
      {(deletion) => (
        <>
          <DeletionPreview deletion={deletion} />
          <ExportCard />
          <ErrorBanner error={firstSend.error} />
          <Button
            variant="danger"
            label={t('sendCode')}
            requiresNetwork
            isBusy={firstSend.isPending}
            onPress={firstSend.mutate}
          />
        </>
      )}
    </QueryScreen>
  );
}
