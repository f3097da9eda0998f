// Measures the age and mix of a borrower's own accounts, and their applications for more.
import { countMonthsBetween, type Day } from '../../calendar.ts';
import { isReviewEnquiry } from '../codes.ts';
import { isOpenAccount, isOwnAccount } from '../obligations.ts';
import type { ReportAccount, ReportEnquiry } from '../report.ts';
import { clampNumber, findMax, sumBy } from './numbers.ts';

/** Personal, consumer, professional, on-card, microfinance, peer-to-peer and business loans. */
const UNSECURED_TYPE_CODES = new Set(['05', '06', '09', '37', '40', '41', '43', '45', '61', '69']);

/** An account or enquiry is recent until this many calendar months have passed. */
export const RECENT_MONTHS = 6;
const ENQUIRY_FADE_MONTHS = 12;

function isRecent(day: Day | null, today: Day): boolean {
  return day !== null && countMonthsBetween(day, today) < RECENT_MONTHS;
}

/** An account with no opening date is as old as its oldest reported month. */
export function measureHistoryMonths(accounts: ReportAccount[], today: Day): number {
  return findMax(accounts.filter(isOwnAccount), ({ openedOn, history }) =>
    countMonthsBetween(openedOn ?? history.at(-1)?.month ?? today, today),
  );
}

export function countNewAccounts(accounts: ReportAccount[], today: Day): number {
  return accounts.filter((account) => isOwnAccount(account) && isRecent(account.openedOn, today))
    .length;
}

export function listOwnOpenAccounts(accounts: ReportAccount[]): ReportAccount[] {
  return accounts.filter((account) => isOwnAccount(account) && isOpenAccount(account));
}

export function countUnsecuredLoans(accounts: ReportAccount[]): number {
  return listOwnOpenAccounts(accounts).filter(({ typeCode }) =>
    UNSECURED_TYPE_CODES.has(typeCode ?? ''),
  ).length;
}

/** Omits a lender's review of its own customer, and an enquiry with no date. */
function listApplicationDays(enquiries: ReportEnquiry[]): Day[] {
  return enquiries.flatMap((enquiry) => (isReviewEnquiry(enquiry) ? [] : (enquiry.date ?? [])));
}

/** Newest first. */
export function listRecentApplicationDays(enquiries: ReportEnquiry[], today: Day): Day[] {
  return listApplicationDays(enquiries)
    .filter((day) => isRecent(day, today))
    .sort()
    .reverse();
}

/** Counts applications, each fading to 0 over a year. */
export function measureEnquiries(enquiries: ReportEnquiry[], today: Day): number {
  return sumBy(listApplicationDays(enquiries), (day) =>
    clampNumber(1 - countMonthsBetween(day, today) / ENQUIRY_FADE_MONTHS, 0, 1),
  );
}
