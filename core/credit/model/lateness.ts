// Measures payment history: how late, how often and how recently.
import { countMonthsBetween, type Day } from '../../calendar.ts';
import { getDaysPastDue, HISTORY_MONTH_COUNT } from '../codes.ts';
import { isLiableFor, isOpenAccount, isOverdue, listPaymentMonths } from '../obligations.ts';
import type { ReportAccount } from '../report.ts';
import { clampNumber, findMax, sumBy } from './numbers.ts';

/** The training data covers six months. How lateness fades after them is a judgement. */
const FULL_WEIGHT_MONTHS = 6;
const MONTHLY_DECAY = 0.85;
const MAX_COUNTED_DPD = 180;

/** The weight of each overdue account other than the one with the highest days past due. */
const FURTHER_ACCOUNT_WEIGHT = 0.25;

export interface ReportedMonth {
  ageMonths: number;
  dpd: number;
}

/** Omits add-on cards, and unreported months, which are neither late nor on time. */
export function listReportedMonths(
  accounts: ReportAccount[],
  today: Day,
  minDpd = 0,
): ReportedMonth[] {
  const months: ReportedMonth[] = [];
  for (const account of accounts.filter(isLiableFor)) {
    for (const paymentMonth of listPaymentMonths(account, today)) {
      const dpd = getDaysPastDue(paymentMonth);
      if (dpd === null || dpd < minDpd) continue;
      const ageMonths = Math.max(0, countMonthsBetween(paymentMonth.month, today));
      if (ageMonths <= HISTORY_MONTH_COUNT) months.push({ ageMonths, dpd });
    }
  }
  return months;
}

export function listLateMonths(accounts: ReportAccount[], today: Day): ReportedMonth[] {
  return listReportedMonths(accounts, today, 1);
}

/** Returns 0 unless the account is open and overdue, and then at least 1. */
export function getCurrentDpd(account: ReportAccount): number {
  return isOpenAccount(account) && isOverdue(account) ? Math.max(1, account.dpd ?? 0) : 0;
}

export function measureCurrentLateness(accounts: ReportAccount[]): number {
  const liableAccounts = accounts.filter(isLiableFor);
  const worstDpd = findMax(liableAccounts, getCurrentDpd);
  return worstDpd + FURTHER_ACCOUNT_WEIGHT * (sumBy(liableAccounts, getCurrentDpd) - worstDpd);
}

/** The highest days past due, fading to 0 between six months and three years of age. */
export function measureWorstLateness(months: ReportedMonth[]): number {
  return findMax(months, ({ ageMonths, dpd }) => {
    const weight = (HISTORY_MONTH_COUNT - ageMonths) / (HISTORY_MONTH_COUNT - FULL_WEIGHT_MONTHS);
    return Math.min(dpd, MAX_COUNTED_DPD) * clampNumber(weight, 0, 1);
  });
}

/** Counts late months by recency. Last month counts in full, because lenders report in arrears. */
export function measureLateMonths(lateMonths: ReportedMonth[]): number {
  return sumBy(lateMonths, ({ ageMonths }) => MONTHLY_DECAY ** Math.max(0, ageMonths - 1));
}
