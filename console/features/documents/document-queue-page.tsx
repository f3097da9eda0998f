import { staffQueuesApi } from '@app/core/api/staff-queues.ts';
import type { ReactNode } from 'react';
import { DOCUMENT_NAMES } from '../../ui/labels.ts';
import { OpenButton, QueuePage } from '../queues/queue-page.tsx';

export function DocumentQueuePage(): ReactNode {
  return (
    <QueuePage
      name="documents"
      endpoint={staffQueuesApi.listDocuments}
      columns={{ Document: ({ kind }) => DOCUMENT_NAMES[kind] }}
      renderActions={({ id }) => <OpenButton to={`/documents/${id}`} />}
    />
  );
}
