import type { Endpoint } from '@app/core/api/endpoint.ts';
import type { QueueItem, QueueName, staffQueuesApi } from '@app/core/api/staff-queues.ts';
import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import type { z } from 'zod';
import { useApiQuery } from '../../api/queries.ts';
import { DataTable, type Columns } from '../../ui/data-table.tsx';
import { formatDate } from '../../ui/format.ts';
import { Card, Page, TextLink } from '../../ui/page.tsx';
import { PagingButtons, usePaging } from '../../ui/paging.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { DeadlineBadge } from '../../ui/status-badge.tsx';
import { BorrowerFilter, useFilteredBorrowerId } from './borrower-search.tsx';
import { QUEUE_TEXT } from './queues.ts';

interface QueueEndpoint<Item> extends Omit<Endpoint, 'params' | 'body'> {
  query: typeof staffQueuesApi.listDocuments.query;
  response: z.ZodType<{ items: Item[]; nextCursor: string | null }>;
}

interface QueuePageProps<Item> {
  name: QueueName;
  endpoint: QueueEndpoint<Item>;
  columns: Columns<NoInfer<Item>>;
  renderActions: (item: NoInfer<Item>) => ReactNode;
}

const SHARED_COLUMNS: Columns<QueueItem> = {
  Borrower: ({ borrower }) => (
    <TextLink to={`/borrowers/${borrower.id}`}>
      {borrower.maskedName},&nbsp;{borrower.maskedMobile ?? 'No number'}
    </TextLink>
  ),
  Since: ({ queuedOn }) => (
    <Text size="sm" miw="max-content">
      {formatDate(queuedOn)}
    </Text>
  ),
  Deadline: ({ daysLeft }) => <DeadlineBadge daysLeft={daysLeft} />,
};

export function OpenButton({ to }: { to: string }): ReactNode {
  return (
    <Button component={Link} to={to} variant="light" size="xs">
      Open
    </Button>
  );
}

export function QueuePage<Item extends QueueItem>({
  name,
  endpoint,
  columns,
  renderActions,
}: QueuePageProps<Item>): ReactNode {
  const borrowerId = useFilteredBorrowerId();
  const paging = usePaging(borrowerId ?? '');
  const pageQuery = useApiQuery(endpoint, { query: { borrowerId, cursor: paging.cursor } });
  return (
    <Page {...QUEUE_TEXT[name]}>
      <Card>
        <BorrowerFilter />
        <QueryContent query={pageQuery}>
          {({ items, nextCursor }) => (
            <>
              <DataTable
                rows={items}
                columns={{ ...columns, ...SHARED_COLUMNS, Action: renderActions }}
                emptyText="Nothing is waiting here."
              />
              <PagingButtons paging={paging} nextCursor={nextCursor} />
            </>
          )}
        </QueryContent>
      </Card>
      <Text size="sm" c="dimmed">
        Oldest first. Opening a record is logged, and the borrower sees that staff looked.
      </Text>
    </Page>
  );
}
