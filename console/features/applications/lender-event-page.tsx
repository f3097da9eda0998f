import { staffRecordsApi, type OpenedLenderEvent } from '@app/core/api/staff-records.ts';
import { formatPercent, formatRupees } from '@app/core/money.ts';
import { Code, Group } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client.ts';
import { useApiQuery } from '../../api/queries.ts';
import { ConfirmButton } from '../../ui/action-button.tsx';
import { FactList, TYPED_TEXT_STYLE } from '../../ui/fact-list.tsx';
import { formatDate, formatDateTime, formatLoan } from '../../ui/format.ts';
import { Card } from '../../ui/page.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { buildChangeInput } from '../queues/queues.ts';
import { RecordLayout, RecordPage, useRecordInput } from '../queues/record-page.tsx';
import { EVENT_PROBLEM_NAMES } from './event-problems.ts';

async function retryEvent(event: OpenedLenderEvent): Promise<void> {
  const { problem } = await callApi(staffRecordsApi.retryLenderEvent, buildChangeInput(event, {}));
  notifications.show(
    problem === null
      ? { message: 'The problem is gone, so the event is closed.' }
      : {
          color: 'yellow',
          title: 'The event stays in the queue',
          message: EVENT_PROBLEM_NAMES[problem],
        },
  );
}

function ApplicationCard({ event }: { event: OpenedLenderEvent }): ReactNode {
  return (
    <Card title="Our record" actions={<StatusBadge status={event.status} />}>
      <FactList
        facts={{
          Application: event.reference,
          Lender: event.lenderName,
          'Agreed loan': formatLoan(event),
          'Agreed rate': `${formatPercent(event.ratePa)} a year`,
          'Agreed payout': formatRupees(event.netDisbursed),
          'Payout on record':
            event.disbursedAmount === null ? null : formatRupees(event.disbursedAmount),
          'Event closed': formatDate(event.closedAt),
        }}
      />
      {event.closedAt === null && (
        <Group gap="xs">
          <ConfirmButton
            label="Retry event"
            variant="filled"
            consequence="The event is applied again, which helps once its cause is fixed. A payout in it replaces the amount on record. The borrower is told if the application changes or the event closes."
            nextPath="/lender-events"
            onConfirm={() => retryEvent(event)}
          />
          <ConfirmButton
            label="Close event"
            consequence="The event leaves the queue, and the borrower is told that the application stays as it is. Settle the difference with the lender first."
            successMessage="Event closed."
            nextPath="/lender-events"
            onConfirm={() => callApi(staffRecordsApi.closeLenderEvent, buildChangeInput(event, {}))}
          />
        </Group>
      )}
    </Card>
  );
}

export function LenderEventPage(): ReactNode {
  const eventQuery = useApiQuery(staffRecordsApi.openLenderEvent, useRecordInput());
  return (
    <RecordPage title="Lender event" queueName="lender-events">
      <QueryContent query={eventQuery}>
        {(event) => (
          <RecordLayout borrower={event.borrower} sideCard={<ApplicationCard event={event} />}>
            <Card
              title={EVENT_PROBLEM_NAMES[event.problem]}
              description={`The lender sent this on ${formatDateTime(event.receivedAt)}.`}
            >
              <Code block style={TYPED_TEXT_STYLE}>
                {JSON.stringify(event.payload, null, 2)}
              </Code>
            </Card>
          </RecordLayout>
        )}
      </QueryContent>
    </RecordPage>
  );
}
