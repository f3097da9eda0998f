import type { OpenedBorrower } from '@app/core/api/staff-borrowers.ts';
import type { ReactNode } from 'react';
import { DataTable } from '../../ui/data-table.tsx';
import { formatDate, formatLoan } from '../../ui/format.ts';
import { DISPUTE_REASON_NAMES, DOCUMENT_NAMES } from '../../ui/labels.ts';
import { Card } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { OpenButton } from '../queues/queue-page.tsx';

interface RecordRow {
  id: string;
  name: string;
  path: string;
  status: string;
  createdAt: string;
}

function listRecords({ documents, disputes, complaints }: OpenedBorrower): RecordRow[] {
  return [
    ...documents.map(({ id, kind, status, uploadedAt }) => ({
      id,
      name: DOCUMENT_NAMES[kind],
      path: `/documents/${id}`,
      status,
      createdAt: uploadedAt,
    })),
    ...disputes.map(({ id, reason, status, raisedAt }) => ({
      id,
      name: `Dispute: ${DISPUTE_REASON_NAMES[reason]}`,
      path: `/disputes/${id}`,
      status,
      createdAt: raisedAt,
    })),
    ...complaints.map(({ id, referenceNumber, filedOn, repliedOn }) => ({
      id,
      name: `Complaint ${referenceNumber}`,
      path: `/complaints/${id}`,
      status: repliedOn === null ? 'unanswered' : 'answered',
      createdAt: filedOn,
    })),
  ];
}

export function BorrowerRecords({ borrower }: { borrower: OpenedBorrower }): ReactNode {
  return (
    <>
      <Card title="Applications">
        <DataTable
          rows={borrower.applications}
          columns={{
            Reference: ({ reference }) => reference,
            Lender: ({ lenderName }) => lenderName,
            Loan: formatLoan,
            Status: ({ status }) => <StatusBadge status={status} />,
            'Lender has it': ({ isDelivered }) => (isDelivered ? 'Yes' : 'No'),
            Applied: ({ submittedAt }) => formatDate(submittedAt),
            Updated: ({ updatedAt }) => formatDate(updatedAt),
          }}
        />
      </Card>
      <Card title="Documents, disputes and complaints">
        <DataTable
          rows={listRecords(borrower)}
          columns={{
            Record: ({ name }) => name,
            Status: ({ status }) => <StatusBadge status={status} />,
            Added: ({ createdAt }) => formatDate(createdAt),
            Action: ({ path }) => <OpenButton to={path} />,
          }}
        />
      </Card>
    </>
  );
}
