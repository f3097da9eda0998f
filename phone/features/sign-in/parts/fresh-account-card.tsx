import { signInApi } from '@app/core/api/sign-in.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/use-api-mutation.ts';
import { useLanguage } from '../../../api/use-language.ts';
import { useSession } from '../../../api/use-session.ts';
import { Button, Card, ConfirmDialog, Heading, Text, useOpenState } from '../../../ui/index.ts';

export function FreshAccountCard(): ReactNode {
  const { t } = useTranslation('signIn');
  const { language } = useLanguage();
  const session = useSession();
  const dialog = useOpenState();
  const startFreshAccount = useApiMutation(signInApi.startFreshAccount, {
    onSuccess: session.start,
  });

  return (
    <Card>
      <Heading>{t('panCheck.freshHeading')}</Heading>
      <Text color="muted">{t('panCheck.freshReason')}</Text>
      <Button
        variant="secondary"
        label={t('panCheck.startFresh')}
        requiresNetwork
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('panCheck.freshTitle')}
        message={t('panCheck.freshWarning')}
        confirmLabel={t('panCheck.freshConfirm')}
        isDestructive
        isBusy={startFreshAccount.isPending}
        error={startFreshAccount.error}
        onConfirm={() => startFreshAccount.mutate({ body: { language } })}
        onClose={dialog.close}
      />
    </Card>
  );
}
