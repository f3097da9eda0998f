import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, useErrorToast } from '../../../ui/index.ts';
import { useRetryDeliveriesMutation } from '../queries.ts';

/** Queues again every item of the application that failed to reach the lender. */
export function RetryButton({ applicationId }: { applicationId: string }): ReactNode {
  const { t } = useTranslation('applications');
  const retryDeliveries = useRetryDeliveriesMutation();
  const onError = useErrorToast();
  return (
    <Row>
      <Button
        requiresNetwork
        variant="link"
        icon={RotateCw}
        label={t('tracker.sendAgain')}
        isBusy={retryDeliveries.isPending}
        onPress={() => retryDeliveries.mutate({ params: { applicationId } }, { onError })}
      />
    </Row>
  );
}
