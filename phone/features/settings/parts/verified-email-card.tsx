import { signInApi } from '@app/core/api/sign-in.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/use-api-mutation.ts';
import { useSession } from '../../../api/use-session.ts';
import {
  Badge,
  Button,
  Card,
  ConfirmDialog,
  Row,
  showToast,
  Text,
  useOpenState,
} from '../../../ui/index.ts';

export function VerifiedEmailCard({ email }: { email: string }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { updateAccount } = useSession();
  const dialog = useOpenState();
  const removeEmail = useApiMutation(signInApi.removeEmail, {
    async onSuccess(account) {
      await updateAccount(account);
      showToast(t('email.removed'));
    },
  });

  return (
    <Card gap="none">
      <Text variant="heading">{email}</Text>
      <Row justify="space-between">
        <Badge tone="good" icon={Check} label={t('email.verified')} />
        <Button variant="link" label={t('common:remove')} requiresNetwork onPress={dialog.open} />
      </Row>
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('email.removeTitle')}
        message={t('email.removeMessage')}
        confirmLabel={t('common:remove')}
        isDestructive
        isBusy={removeEmail.isPending}
        error={removeEmail.error}
        onConfirm={removeEmail.mutate}
        onClose={dialog.close}
      />
    </Card>
  );
}
