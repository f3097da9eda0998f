import { addMonths, countMonthsBetween, toMonth } from '../calendar.ts';
import { getDaysPastDue, HISTORY_MONTH_COUNT, UNREPORTED_STATUS } from './codes.ts';
import type { PaymentMonth } from './report.ts';

/** From here on a lender treats the account as non-performing. */
const VERY_LATE_DAYS = 90;

export const PAYMENT_OUTCOMES = ['on-time', 'late', 'very-late', 'unreported', 'unknown'] as const;
export type PaymentOutcome = (typeof PAYMENT_OUTCOMES)[number];

export interface PaymentCell extends PaymentMonth {
  outcome: PaymentOutcome;
}

function getOutcome(status: PaymentMonth['status']): PaymentOutcome {
  const daysPastDue = getDaysPastDue({ status });
  if (daysPastDue === null) return status === UNREPORTED_STATUS ? 'unreported' : 'unknown';
  if (daysPastDue === 0) return 'on-time';
  return daysPastDue < VERY_LATE_DAYS ? 'late' : 'very-late';
}

/** Returns up to 36 consecutive months, oldest first. A month that `history` skips is unreported. */
export function buildPaymentGrid(history: PaymentMonth[]): PaymentCell[] {
  const newest = history.at(0);
  const oldest = history.at(-1);
  if (!newest || !oldest) return [];
  const statusByMonth = new Map(history.map(({ month, status }) => [month, status]));
  const monthCount = Math.min(
    countMonthsBetween(oldest.month, newest.month) + 1,
    HISTORY_MONTH_COUNT,
  );
  return Array.from({ length: monthCount }, (_, index) => {
    const month = toMonth(addMonths(`${newest.month}-01`, index + 1 - monthCount));
    const status = statusByMonth.get(month) ?? UNREPORTED_STATUS;
    return { month, status, outcome: getOutcome(status) };
  });
}
