import { staffQueuesApi } from '@app/core/api/staff-queues.ts';
import { commonText } from '@app/core/text/common.ts';
import type { ReactNode } from 'react';
import { OpenButton, QueuePage } from '../queues/queue-page.tsx';

export function ComplaintQueuePage(): ReactNode {
  return (
    <QueuePage
      name="complaints"
      endpoint={staffQueuesApi.listComplaints}
      columns={{
        Number: ({ referenceNumber }) => referenceNumber,
        About: ({ lenderName }) => lenderName ?? commonText.en.appName,
      }}
      renderActions={({ id }) => <OpenButton to={`/complaints/${id}`} />}
    />
  );
}
