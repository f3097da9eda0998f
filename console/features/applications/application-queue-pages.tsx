import type { DeliveryKind } from '@app/core/api/applications.ts';
import { staffQueuesApi, type DeliveryItem } from '@app/core/api/staff-queues.ts';
import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client.ts';
import { ConfirmButton } from '../../ui/action-button.tsx';
import { formatCode, formatCount } from '../../ui/format.ts';
import { OpenButton, QueuePage } from '../queues/queue-page.tsx';
import { buildChangeInput } from '../queues/queues.ts';
import { EVENT_PROBLEM_NAMES } from './event-problems.ts';

const CLOSURE_CONSEQUENCES: Record<DeliveryKind, string> = {
  application: 'The application is withdrawn, and the borrower is told that it could not be sent.',
  withdrawal:
    'The lender is not told of the withdrawal, so tell them another way. The borrower is notified.',
  expiry: 'The lender is not told that the application expired, so tell them another way.',
  message: 'The message is not sent, and the borrower is told.',
};

function TwoLineCell({ text, detail }: { text: ReactNode; detail: string }): ReactNode {
  return (
    <>
      {text}
      <Text size="xs" c="dimmed">
        {detail}
      </Text>
    </>
  );
}

function DeliveryActions({ delivery }: { delivery: DeliveryItem }): ReactNode {
  const input = buildChangeInput(delivery, {});
  return (
    <Group gap="xs" wrap="nowrap" miw="max-content">
      <ConfirmButton
        label="Retry"
        variant="light"
        size="xs"
        consequence={`It is sent to ${delivery.lenderName} again now. If that fails, it returns to this queue.`}
        successMessage="Sending again."
        onConfirm={() => callApi(staffRecordsApi.retryDelivery, input)}
      />
      <ConfirmButton
        label="Stop sending"
        color="red"
        size="xs"
        consequence={CLOSURE_CONSEQUENCES[delivery.kind]}
        successMessage="Sending stopped."
        onConfirm={() => callApi(staffRecordsApi.closeDelivery, input)}
      />
    </Group>
  );
}

export function DeliveryQueuePage(): ReactNode {
  return (
    <QueuePage
      name="deliveries"
      endpoint={staffQueuesApi.listDeliveries}
      columns={{
        Item: ({ kind, reference, lenderName }) => (
          <TwoLineCell text={`${formatCode(kind)} · ${reference}`} detail={lenderName} />
        ),
        'Last failure': ({ lastFailure, failureCount, status }) => (
          <TwoLineCell
            text={formatCode(lastFailure ?? '')}
            detail={`${formatCount(failureCount, 'attempt')}, ${status === 'failed' ? 'now stopped' : 'still trying'}`}
          />
        ),
      }}
      renderActions={(delivery) => <DeliveryActions delivery={delivery} />}
    />
  );
}

export function LenderEventQueuePage(): ReactNode {
  return (
    <QueuePage
      name="lender-events"
      endpoint={staffQueuesApi.listLenderEvents}
      columns={{
        Problem: ({ problem }) => EVENT_PROBLEM_NAMES[problem],
        Application: ({ reference, lenderName }) => (
          <TwoLineCell text={reference} detail={lenderName} />
        ),
      }}
      renderActions={({ id }) => <OpenButton to={`/lender-events/${id}`} />}
    />
  );
}
