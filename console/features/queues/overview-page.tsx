import type { Overview } from '@app/core/api/staff-queues.ts';
import { Alert, Badge, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useIsAdmin } from '../../api/queries.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { formatDate } from '../../ui/format.ts';
import { Card, Page, TextLink } from '../../ui/page.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { BorrowerSearch } from './borrower-search.tsx';
import { formatQueueCount, QUEUE_TEXT, useOverviewQuery } from './queues.ts';

function describeOverdueTotal(queues: Overview['queues']): string {
  const total = queues.reduce((sum, { overdueCount }) => sum + overdueCount, 0);
  if (total === 0) return 'Nothing is overdue';
  return total === 1 ? '1 item is overdue' : `${formatQueueCount(total)} items are overdue`;
}

function QueueSummary({ today, queues }: Overview): ReactNode {
  return (
    <Card
      title={describeOverdueTotal(queues)}
      actions={<Text c="dimmed">{formatDate(today)}</Text>}
    >
      <DataTable
        rows={queues.map((queue) => ({ ...queue, ...QUEUE_TEXT[queue.name], id: queue.name }))}
        columns={{
          Queue: ({ name, title }) => <TextLink to={`/${name}`}>{title}</TextLink>,
          Overdue: ({ overdueCount }) =>
            overdueCount > 0 ? (
              <Badge color="red">{formatQueueCount(overdueCount)} overdue</Badge>
            ) : (
              'None'
            ),
          Waiting: ({ waitingCount }) => formatQueueCount(waitingCount),
          About: ({ description }) => (
            <Text size="sm" c="dimmed">
              {description}
            </Text>
          ),
        }}
      />
    </Card>
  );
}

export function OverviewPage(): ReactNode {
  const overviewQuery = useOverviewQuery();
  const isAdmin = useIsAdmin();
  const navigate = useNavigate();
  return (
    <Page title="Overview">
      {overviewQuery.data?.activeLenderCount === 0 && (
        <Alert color="yellow" title="No lender is active">
          Borrowers get no offers.{' '}
          {isAdmin ? (
            <TextLink to="/lenders">Add or activate a lender</TextLink>
          ) : (
            'Ask an admin to add or activate one.'
          )}
        </Alert>
      )}
      <QueryContent query={overviewQuery}>
        {(overview) => <QueueSummary {...overview} />}
      </QueryContent>
      <Card
        title="Find a borrower or application"
        description="By mobile number, application reference, complaint number or the bureau's dispute ID."
      >
        <BorrowerSearch onFound={(borrowerId) => void navigate(`/borrowers/${borrowerId}`)} />
      </Card>
    </Page>
  );
}
