import type { Application } from '@app/core/api/applications.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, useErrorToast, useOpenState } from '../../../ui/index.ts';
import { useWithdrawApplicationMutation } from '../queries.ts';

export function WithdrawButton({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation('applications', { keyPrefix: 'tracker.withdraw' });
  const { id: applicationId, lenderName } = application;
  const dialog = useOpenState();
  const withdrawApplication = useWithdrawApplicationMutation();
  const showError = useErrorToast();

  // A toast, because a decision that arrived first unmounts this button and its dialog.
  function confirmWithdrawal(): void {
    void withdrawApplication
      .mutateAsync({ params: { applicationId } })
      .catch(showError)
      .finally(dialog.close);
  }

  return (
    <>
      <Button requiresNetwork variant="danger" label={t('action')} onPress={dialog.open} />
      <ConfirmDialog
        isDestructive
        isOpen={dialog.isOpen}
        title={t('title')}
        message={t('message', { lenderName })}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        isBusy={withdrawApplication.isPending}
        onConfirm={confirmWithdrawal}
        onClose={dialog.close}
      />
    </>
  );
}
