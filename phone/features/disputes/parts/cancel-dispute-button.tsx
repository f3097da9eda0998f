import { disputesApi } from '@app/core/api/disputes.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/use-api-mutation.ts';
import { Button, ConfirmDialog, showToast, useOpenState } from '../../../ui/index.ts';

interface CancelDisputeButtonProps {
  disputeId: string;
  label: string;
  onCancelled?: () => void;
}

export function CancelDisputeButton({
  disputeId,
  label,
  onCancelled,
}: CancelDisputeButtonProps): ReactNode {
  const { t } = useTranslation('disputes');
  const dialog = useOpenState();
  const mutation = useApiMutation(disputesApi.cancelDispute, {
    onSuccess() {
      dialog.close();
      showToast(t('cancel.done'));
      onCancelled?.();
    },
  });

  return (
    <>
      <Button requiresNetwork variant="link" label={label} onPress={dialog.open} />
      <ConfirmDialog
        isDestructive
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.action')}
        cancelLabel={t('cancel.keep')}
        isBusy={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate({ params: { disputeId } })}
      />
    </>
  );
}
