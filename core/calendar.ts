/** A calendar day in India, as `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

/** A calendar month in India, as `YYYY-MM`. */
export type Month = string;

export const DAY_MS = 86_400_000;

/** A fixed offset: India has no daylight saving, and Hermes may lack `Asia/Kolkata`. */
const INDIA_OFFSET_MS = 5.5 * 3_600_000;

interface DayParts {
  year: number;
  month: number;
  dayOfMonth: number;
}

const ZERO_CHAR_CODE = '0'.charCodeAt(0);

/** Allocates no substring, because scoring one report reads hundreds of months. */
function parseDigits(text: string, startIndex: number, endIndex: number): number {
  let value = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    value = value * 10 + text.charCodeAt(index) - ZERO_CHAR_CODE;
  }
  return value;
}

export function splitDay(day: Day): DayParts {
  return {
    year: parseDigits(day, 0, 4),
    month: parseDigits(day, 5, 7),
    dayOfMonth: parseDigits(day, 8, 10),
  };
}

/** Counts the months since January of year 0. */
function toMonthIndex(month: Day | Month): number {
  return parseDigits(month, 0, 4) * 12 + parseDigits(month, 5, 7) - 1;
}

export function joinDay({ year, month, dayOfMonth }: DayParts): Day {
  const padDigits = (value: number, length: number): string => String(value).padStart(length, '0');
  return `${padDigits(year, 4)}-${padDigits(month, 2)}-${padDigits(dayOfMonth, 2)}`;
}

export function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Returns the day in India on which `instant` (a Date or an ISO timestamp) falls. */
export function toDay(instant: Date | string): Day {
  return new Date(new Date(instant).getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 10);
}

export function toMonth(day: Day): Month {
  return day.slice(0, 7);
}

/** Returns the instant of midnight in India at which `day` starts. */
export function getStartOfDay(day: Day): Date {
  return new Date(Date.parse(day) - INDIA_OFFSET_MS);
}

export function addDays(day: Day, dayCount: number): Day {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(day: Day, monthCount: number): Day {
  const monthIndex = toMonthIndex(day) + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  const dayOfMonth = Math.min(splitDay(day).dayOfMonth, countDaysInMonth(year, month));
  return joinDay({ year, month, dayOfMonth });
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Counts calendar months and ignores the day of the month. */
export function countMonthsBetween(from: Day | Month, to: Day | Month): number {
  return toMonthIndex(to) - toMonthIndex(from);
}

/** Someone born on 29 February turns a year older on 1 March in other years. */
export function computeAge(birthDate: Day, today: Day): number {
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return splitDay(today).year - splitDay(birthDate).year - (hasHadBirthday ? 0 : 1);
}
