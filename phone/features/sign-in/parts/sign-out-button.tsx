import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../api/use-session.ts';
import { Button, ConfirmDialog, useOpenState, type ButtonProps } from '../../../ui/index.ts';

export function SignOutButton({ variant = 'link' }: Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation('signIn');
  const dialog = useOpenState();
  const session = useSession();
  const signOut = useMutation({ mutationFn: session.signOut });
  const hasNoMobile = session.account?.mobile === null;
  return (
    <>
      <Button variant={variant} label={t('signOut.action')} onPress={dialog.open} />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('signOut.title')}
        message={t(hasNoMobile ? 'signOut.noMobileWarning' : 'signOut.message')}
        confirmLabel={t('signOut.action')}
        isDestructive={hasNoMobile}
        isBusy={signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
        onClose={dialog.close}
      />
    </>
  );
}
