import { staffQueuesApi, type QueueItem } from '@app/core/api/staff-queues.ts';
import type { DisputeReason } from '@app/core/credit/monitoring/dispute-reasons.ts';
import type { ReactNode } from 'react';
import type { Columns } from '../../ui/data-table.tsx';
import { DISPUTE_REASON_NAMES } from '../../ui/labels.ts';
import { OpenButton, QueuePage } from '../queues/queue-page.tsx';

const COLUMNS: Columns<{ reason: DisputeReason }> = {
  Reason: ({ reason }) => DISPUTE_REASON_NAMES[reason],
};

function renderOpenButton({ id }: QueueItem): ReactNode {
  return <OpenButton to={`/disputes/${id}`} />;
}

export function DisputesToFilePage(): ReactNode {
  return (
    <QueuePage
      name="disputes-to-file"
      endpoint={staffQueuesApi.listDisputesToFile}
      columns={COLUMNS}
      renderActions={renderOpenButton}
    />
  );
}

export function DisputesWithBureauPage(): ReactNode {
  return (
    <QueuePage
      name="disputes-with-bureau"
      endpoint={staffQueuesApi.listDisputesWithBureau}
      columns={COLUMNS}
      renderActions={renderOpenButton}
    />
  );
}
