import type { QueueName } from '@app/core/api/staff-queues.ts';
import { staffRecordsApi, type OpenedDispute } from '@app/core/api/staff-records.ts';
import { isDisputeOpen } from '@app/core/credit/monitoring/dispute-clock.ts';
import { listItemFacts } from '@app/core/credit/monitoring/item-facts.ts';
import { formatRupees } from '@app/core/money.ts';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { FactList } from '../../ui/fact-list.tsx';
import { formatCode, formatDate } from '../../ui/format.ts';
import { DISPUTE_REASON_NAMES } from '../../ui/labels.ts';
import { Card } from '../../ui/page.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { RecordLayout, RecordPage, useRecordInput } from '../queues/record-page.tsx';
import { DisputeActions } from './dispute-actions.tsx';
import { DisputeFiles } from './dispute-files.tsx';

function getQueueName(dispute: OpenedDispute | undefined): QueueName {
  return dispute?.receivedOn ? 'disputes-with-bureau' : 'disputes-to-file';
}

/** Staff learn the day of the bureau's answer only for a dispute that they file or close. */
function formatCompensation({ clock, filedBy, closedBy }: OpenedDispute): string | null {
  if (!clock?.compensation) return null;
  const amount = formatRupees(clock.compensation);
  const isExact = closedBy === null ? filedBy === 'staff' : closedBy === 'staff';
  return isExact ? amount : `Up to ${amount}`;
}

function ProgressCard({ dispute }: { dispute: OpenedDispute }): ReactNode {
  const { clock, filedBy, correction } = dispute;
  return (
    <Card title="Progress" actions={<StatusBadge status={dispute.status} />}>
      <FactList
        facts={{
          Raised: formatDate(dispute.raisedAt),
          'Bureau received it': formatDate(dispute.receivedOn),
          'Filed by': filedBy && formatCode(filedBy),
          "Bureau's dispute ID": dispute.bureauReference,
          Deadline: clock && formatDate(clock.deadlineOn),
          'Compensation due': formatCompensation(dispute),
          Closed: formatDate(dispute.closedOn),
          'Rejected because': dispute.rejectReason,
          'In later reports': correction && formatCode(correction),
        }}
      />
      {isDisputeOpen(dispute) && (
        <DisputeActions dispute={dispute} queueName={getQueueName(dispute)} />
      )}
    </Card>
  );
}

function DisputedItemCard({ dispute }: { dispute: OpenedDispute }): ReactNode {
  const itemFacts = listItemFacts(dispute.item, 'en').map(
    ({ label, value }) => [label, value] as const,
  );
  return (
    <Card title={`“${DISPUTE_REASON_NAMES[dispute.reason]}”`}>
      <FactList
        facts={{
          "Borrower's note": dispute.note,
          ...Object.fromEntries(itemFacts),
          'Report control number': dispute.controlNumber,
          'Report date': formatDate(dispute.reportPulledOn),
        }}
      />
    </Card>
  );
}

export function DisputePage(): ReactNode {
  const disputeQuery = useApiQuery(staffRecordsApi.openDispute, useRecordInput());
  return (
    <RecordPage title="Dispute" queueName={getQueueName(disputeQuery.data)}>
      <QueryContent query={disputeQuery}>
        {(dispute) => (
          <RecordLayout borrower={dispute.borrower} sideCard={<ProgressCard dispute={dispute} />}>
            <DisputedItemCard dispute={dispute} />
            <DisputeFiles dispute={dispute} />
          </RecordLayout>
        )}
      </QueryContent>
    </RecordPage>
  );
}
