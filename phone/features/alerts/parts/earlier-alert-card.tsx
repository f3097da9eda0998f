import type { Alert } from '@app/core/api/alerts.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Caption, Card, Heading, Row, Stack } from '../../../ui/index.ts';
import { CancelDisputeButton } from '../../disputes/parts/cancel-dispute-button.tsx';
import { DisputeBadge } from '../../disputes/parts/dispute-badge.tsx';
import { ItemName } from '../../disputes/parts/item-details.tsx';
import { openDispute } from '../../disputes/parts/navigation.ts';
import { useAlertAnswer } from './use-alert-answer.ts';

function OutcomeBadge({ alert: { isCleared, dispute, status } }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alerts');
  if (isCleared) return <Badge tone="good" label={t('statuses.cleared')} />;
  if (dispute) return <DisputeBadge status={dispute.status} />;
  return <Badge label={t(status === 'confirmed' ? 'statuses.confirmed' : 'statuses.dismissed')} />;
}

function UndoButton({ alert: { id, isCleared, dispute } }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { sendAnswer, pendingStatus } = useAlertAnswer(id);
  if (isCleared || dispute?.status === 'with-bureau') return null;
  if (dispute?.status === 'raised')
    return <CancelDisputeButton disputeId={dispute.id} label={t('undo')} />;
  return (
    <Button
      requiresNetwork
      variant="link"
      label={t('undo')}
      isBusy={pendingStatus !== undefined}
      onPress={() => sendAnswer('open')}
    />
  );
}

/** An alert that was answered, or whose cause has left the report. */
export function EarlierAlertCard({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation(['alerts', 'disputes']);
  const { cause, dispute } = alert;
  return (
    <Card testID={`alert-${cause}`}>
      <Stack gap="none">
        <Heading level={3} variant="body" color="muted">
          {t(`causes.${cause}.title`)}
        </Heading>
        <Caption>{t('foundOn', { day: alert.createdAt })}</Caption>
      </Stack>
      <ItemName item={alert.item} />
      <Row canWrap gap="xs" justify="space-between">
        <Stack>
          <OutcomeBadge alert={alert} />
        </Stack>
        <Row canWrap>
          {dispute && (
            <Button
              variant="link"
              label={t('disputes:view')}
              onPress={() => openDispute(dispute.id)}
            />
          )}
          <UndoButton alert={alert} />
        </Row>
      </Row>
    </Card>
  );
}
