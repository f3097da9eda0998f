import { idSchema } from '@app/core/api/fields.ts';
import { staffApi, type StaffMember } from '@app/core/api/staff.ts';
import { Group, NativeSelect } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { formatCode, formatDateTime } from '../../ui/format.ts';
import { Card, Page, TextLink } from '../../ui/page.tsx';
import { PagingButtons, usePaging } from '../../ui/paging.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { BorrowerFilter, useFilteredBorrowerId } from '../queues/borrower-search.tsx';

const SHORT_ID_LENGTH = 8;

/** A lender's id is a readable name, so only a UUID is shortened. */
function describeRecord(recordId: string, members: StaffMember[]): string {
  const shortId = idSchema.safeParse(recordId).success
    ? recordId.slice(0, SHORT_ID_LENGTH)
    : recordId;
  return members.find(({ id }) => id === recordId)?.email ?? shortId;
}

export function AuditLogPage(): ReactNode {
  const borrowerId = useFilteredBorrowerId();
  const [staffId, setStaffId] = useState<string>();
  const paging = usePaging([borrowerId, staffId].join());
  const entriesQuery = useApiQuery(staffApi.listAuditEntries, {
    query: { borrowerId, staffId, cursor: paging.cursor },
  });
  const members = useApiQuery(staffApi.listMembers).data?.members ?? [];
  return (
    <Page
      title="Audit log"
      description="Every opening and change, newest first. No entry can be edited or removed."
    >
      <Card>
        <Group justify="space-between" align="flex-start">
          <BorrowerFilter />
          <NativeSelect
            aria-label="Staff member"
            data={[
              { value: '', label: 'All staff' },
              ...members.map(({ id, email }) => ({ value: id, label: email })),
            ]}
            onChange={(event) => setStaffId(event.currentTarget.value || undefined)}
          />
        </Group>
        <QueryContent query={entriesQuery}>
          {({ items, nextCursor }) => (
            <>
              <DataTable
                rows={items}
                emptyText="No entry matches."
                columns={{
                  'Time (IST)': ({ recordedAt }) => formatDateTime(recordedAt),
                  Staff: ({ staffEmail }) => staffEmail,
                  Action: ({ action }) => formatCode(action),
                  Record: ({ recordId }) =>
                    recordId && <span title={recordId}>{describeRecord(recordId, members)}</span>,
                  Borrower: ({ borrowerId: id }) =>
                    id && (
                      <TextLink to={`/borrowers/${id}`}>{id.slice(0, SHORT_ID_LENGTH)}</TextLink>
                    ),
                }}
              />
              <PagingButtons paging={paging} nextCursor={nextCursor} />
            </>
          )}
        </QueryContent>
      </Card>
    </Page>
  );
}
