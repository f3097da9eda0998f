import { alertsApi } from '@app/core/api/alerts.ts';
import type { AlertStatus } from '@app/core/credit/monitoring/findings.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/use-api-mutation.ts';
import { showToast, useErrorToast } from '../../../ui/index.ts';
import { openDispute } from '../../disputes/parts/navigation.ts';

interface AlertAnswer {
  sendAnswer: (status: AlertStatus) => void;
  /** The answer that is being saved. */
  pendingStatus: AlertStatus | undefined;
}

export function useAlertAnswer(alertId: string): AlertAnswer {
  const { t } = useTranslation(['alerts', 'common']);
  const mutation = useApiMutation(alertsApi.answerAlert, {
    onError: useErrorToast(),
    onSuccess({ status, dispute }) {
      if (dispute) return openDispute(dispute.id);
      const undoAction = { label: t('common:undo'), onPress: (): void => sendAnswer('open') };
      if (status === 'confirmed' || status === 'dismissed')
        showToast(t(`answered.${status}`), undoAction);
    },
  });

  function sendAnswer(status: AlertStatus): void {
    mutation.mutate({ params: { alertId }, body: { status } });
  }

  return {
    sendAnswer,
    pendingStatus: mutation.isPending ? mutation.variables.body.status : undefined,
  };
}
