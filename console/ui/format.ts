import { formatRupees } from '@app/core/money.ts';
import type { LoanRequest } from '@app/core/offers/matching.ts';
import { formatDay } from '@app/core/text/format.ts';

const TIME_FORMAT = new Intl.DateTimeFormat('en-IN', {
  timeStyle: 'medium',
  hourCycle: 'h23',
  timeZone: 'Asia/Kolkata',
});

/** Passes null through, so that FactList leaves the fact out. */
export function formatDate(dayOrTimestamp: string | null): string | null {
  return dayOrTimestamp && formatDay(dayOrTimestamp, 'en');
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${TIME_FORMAT.format(new Date(timestamp))}`;
}

/** Turns `under-review` into `Under review`. */
export function formatCode(code: string): string {
  return code.charAt(0).toUpperCase() + code.slice(1).replaceAll('-', ' ');
}

export function formatCount(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

export function formatLoan({ amount, tenureMonths }: LoanRequest): string {
  return `${formatRupees(amount)} over ${tenureMonths} months`;
}
