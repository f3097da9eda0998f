// Measures write-offs, settlements, restructurings and suits.
import { countMonthsBetween, type Day } from '../../calendar.ts';
import { isLiableFor } from '../obligations.ts';
import type { ReportAccount } from '../report.ts';
import { getDebt } from './cards.ts';
import { clampNumber, sumBy } from './numbers.ts';

/** Relative to a write-off that is still unpaid, which is 1. */
const SEVERITY_BY_STATUS = {
  active: 0,
  closed: 0,
  restructured: 0.3,
  'written-off': 0.5,
  settled: 0.6,
};
const SUIT_SEVERITY = 0.5;
const FADE_MONTHS = 84;

/** "Closed after write-off" and "restructured and closed". */
const PAST_STATUS_BY_FACILITY_CODE = new Map<string, ReportAccount['status']>([
  ['13', 'written-off'],
  ['14', 'restructured'],
]);

/** Returns the status by which lenders judge the account, which closing it does not erase. */
export function getScoredStatus({ status, facilityCode }: ReportAccount): ReportAccount['status'] {
  return PAST_STATUS_BY_FACILITY_CODE.get(facilityCode ?? '') ?? status;
}

/** Returns what is still owed on a written-off account, or 0 for any other account. */
export function getWrittenOffDues(account: ReportAccount): number {
  if (account.status !== 'written-off') return 0;
  return Math.max(0, account.balance ?? account.writtenOffAmount ?? 0, account.overdueAmount ?? 0);
}

/** A lender can report a write-off without a balance. */
export function getAmountOwed(account: ReportAccount): number {
  return Math.max(getDebt(account), getWrittenOffDues(account));
}

function computeSeverity(account: ReportAccount, today: Day): number {
  const suitSeverity = account.suit === null ? 0 : SUIT_SEVERITY;
  if (getWrittenOffDues(account) > 0) return 1 + suitSeverity;
  const ageMonths = countMonthsBetween(account.closedOn ?? today, today);
  const weight = clampNumber(1 - ageMonths / FADE_MONTHS, 0, 1);
  return (SEVERITY_BY_STATUS[getScoredStatus(account)] + suitSeverity) * weight;
}

/** An unpaid write-off never fades. Any other mark fades over seven years from its closing. */
export function measureDefaults(accounts: ReportAccount[], today: Day): number {
  return sumBy(accounts.filter(isLiableFor), (account) => computeSeverity(account, today));
}
