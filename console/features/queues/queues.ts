import {
  MAX_QUEUE_COUNT,
  staffQueuesApi,
  type Overview,
  type QueueName,
} from '@app/core/api/staff-queues.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/queries.ts';

const OVERVIEW_REFETCH_INTERVAL_MS = 60_000;

export const QUEUE_TEXT: Record<QueueName, { title: string; description: string }> = {
  documents: { title: 'Documents', description: 'Uploads to check against the profile.' },
  'disputes-to-file': {
    title: 'Disputes to file',
    description: "The bureau's clock starts only once it has the dispute.",
  },
  'disputes-with-bureau': {
    title: 'Disputes with bureau',
    description: "Filed, and waiting for the bureau's answer.",
  },
  complaints: {
    title: 'Complaints',
    description: 'Past the deadline, the borrower can go to the ombudsman.',
  },
  deliveries: {
    title: 'Undelivered',
    description: 'Applications, withdrawals and messages that have not reached the lender.',
  },
  'lender-events': {
    title: 'Lender events',
    description: 'Updates from lenders that contradict our records.',
  },
};

export function formatQueueCount(count: number): string {
  return count >= MAX_QUEUE_COUNT ? `${MAX_QUEUE_COUNT}+` : String(count);
}

export function useOverviewQuery(): UseQueryResult<Overview> {
  return useApiQuery(staffQueuesApi.getOverview, undefined, {
    refetchInterval: OVERVIEW_REFETCH_INTERVAL_MS,
  });
}

/** The input of an endpoint that changes `record`, tied to the version that is on screen. */
export function buildChangeInput<Body extends object>(
  record: { id: string; version: number },
  body: Body,
): { params: { recordId: string }; body: Body & { expectedVersion: number } } {
  return { params: { recordId: record.id }, body: { ...body, expectedVersion: record.version } };
}
