import { isActiveStatus, type ApplicationStatus } from './status.ts';

/** The statuses of an application that ends in a loan, in order. */
export const SUCCESS_PATH: readonly ApplicationStatus[] = [
  'submitted',
  'under-review',
  'approved',
  'disbursed',
];

interface HistoryEntry {
  status: ApplicationStatus;
  recordedAt: string;
}

export interface TimelineEntry {
  status: ApplicationStatus;
  recordedAt: string | null;
  state: 'done' | 'current' | 'upcoming' | 'stopped';
}

/** Returns the history, followed for an active application by the steps still to come. */
export function buildTimeline(
  current: ApplicationStatus,
  history: HistoryEntry[],
): TimelineEntry[] {
  const isActive = isActiveStatus(current);
  const pastEntries = history.map((entry): TimelineEntry => {
    if (!SUCCESS_PATH.includes(entry.status)) return { ...entry, state: 'stopped' };
    return { ...entry, state: isActive && entry.status === current ? 'current' : 'done' };
  });
  const upcomingStatuses = isActive ? SUCCESS_PATH.slice(SUCCESS_PATH.indexOf(current) + 1) : [];
  return [
    ...pastEntries,
    ...upcomingStatuses.map((status): TimelineEntry => ({
      status,
      recordedAt: null,
      state: 'upcoming',
    })),
  ];
}
