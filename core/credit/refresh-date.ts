import { addMonths, joinDay, splitDay, type Day } from '../calendar.ts';

/** The last day that every month has. */
const LATEST_REFRESH_DAY_OF_MONTH = 28;

export function getNextRefreshDay(pulledOn: Day): Day {
  const next = splitDay(addMonths(pulledOn, 1));
  return joinDay({ ...next, dayOfMonth: Math.min(next.dayOfMonth, LATEST_REFRESH_DAY_OF_MONTH) });
}
