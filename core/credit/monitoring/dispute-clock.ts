import { addDays, countDaysBetween, type Day } from '../../calendar.ts';
import { OMBUDSMAN_WINDOW_DAYS } from '../../complaints.ts';
import type { Correction } from './correction.ts';

export const DISPUTE_STATUSES = ['raised', 'with-bureau', 'resolved', 'rejected'] as const;
export type DisputeStatus = (typeof DISPUTE_STATUSES)[number];

export function isDisputeOpen({ status }: { status: DisputeStatus }): boolean {
  return status === 'raised' || status === 'with-bureau';
}

export const RESOLUTION_DAYS = 30;
export const COMPENSATION_PER_DAY = 100;

export interface DisputeClock {
  /** The last day on which the bureau can answer without owing compensation. */
  deadlineOn: Day;
  daysLeft: number;
  daysOverdue: number;
  compensation: number;
}

/** `stoppedOn` is the day the dispute closed, or today while it is open. */
export function computeDisputeClock(receivedOn: Day, stoppedOn: Day): DisputeClock {
  const deadlineOn = addDays(receivedOn, RESOLUTION_DAYS);
  const daysOverdue = Math.max(0, countDaysBetween(deadlineOn, stoppedOn));
  return {
    deadlineOn,
    daysLeft: Math.max(0, countDaysBetween(stoppedOn, deadlineOn)),
    daysOverdue,
    compensation: daysOverdue * COMPENSATION_PER_DAY,
  };
}

interface DisputeProgress {
  receivedOn: Day | null;
  closedOn: Day | null;
  status: DisputeStatus;
  correction: Correction | null;
}

/** Returns the last day to go to the ombudsman, or null while there is no ground to. */
export function findOmbudsmanDeadline(
  { receivedOn, closedOn, status, correction }: DisputeProgress,
  today: Day,
): Day | null {
  if (receivedOn === null) return null;
  const { deadlineOn, daysOverdue } = computeDisputeClock(receivedOn, closedOn ?? today);
  const isUnsatisfactory = status === 'rejected' || correction === 'not-corrected';
  if (daysOverdue === 0 && !isUnsatisfactory) return null;
  return addDays(closedOn ?? deadlineOn, OMBUDSMAN_WINDOW_DAYS);
}
