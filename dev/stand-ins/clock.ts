import { addMonths, countDaysBetween, DAY_MS, toDay, type Day } from '@app/core/calendar.ts';
import type { Clock } from '@app/server/ports.ts';
import { openStateFile } from '../state-file.ts';

/** Runs at real speed from a movable offset. */
export interface MovableClock extends Clock {
  setTime(instant: Date): void;
  advanceDays(dayCount: number): void;
  advanceMonths(monthCount: number): void;
  getToday(): Day;
}

export function createMovableClock(stateDirectory: string): MovableClock {
  const file = openStateFile(stateDirectory, 'clock', () => ({ offsetMs: 0 }));
  const clock: MovableClock = {
    now: () => new Date(Date.now() + file.state.offsetMs),
    getToday: () => toDay(clock.now()),
    setTime(instant) {
      file.state.offsetMs = instant.getTime() - Date.now();
      file.save();
    },
    advanceDays(dayCount) {
      clock.setTime(new Date(clock.now().getTime() + dayCount * DAY_MS));
    },
    advanceMonths(monthCount) {
      const today = clock.getToday();
      clock.advanceDays(countDaysBetween(today, addMonths(today, monthCount)));
    },
  };
  return clock;
}
