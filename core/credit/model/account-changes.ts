// How a lender would report an account after each thing that its borrower can do.
import { addMonths, toMonth, type Day } from '../../calendar.ts';
import { getDaysPastDue } from '../codes.ts';
import { computeMonthlyObligation, isOpenAccount } from '../obligations.ts';
import { BLANK_ACCOUNT, type ReportAccount } from '../report.ts';
import { getLastPayment, hasReportedPayment } from './cards.ts';
import { getAmountOwed, getWrittenOffDues } from './defaults.ts';
import { getCurrentDpd } from './lateness.ts';
import { findMax } from './numbers.ts';

const DAYS_PER_INSTALMENT = 30;
const PERSONAL_LOAN_TYPE_CODE = '05';

/** Returns what is past due: all the dues of a write-off, or an open account's overdue amount. */
export function getArrears(account: ReportAccount): number {
  if (!isOpenAccount(account)) return getWrittenOffDues(account);
  return Math.max(0, account.overdueAmount ?? 0);
}

export function hasArrears(account: ReportAccount): boolean {
  return getArrears(account) > 0 || getCurrentDpd(account) > 0;
}

/** Lowers the balance and leaves any arrears as they are. */
export function payBalance(account: ReportAccount, amount: number): ReportAccount {
  if (amount <= 0) return account;
  return {
    ...account,
    balance: Math.max(0, getAmountOwed(account) - amount),
    lastPaymentAmount: hasReportedPayment(account) ? getLastPayment(account) + amount : null,
  };
}

/** The oldest instalments are paid first, so days past due fall in proportion. */
export function payArrears(account: ReportAccount, amount: number): ReportAccount {
  const arrears = getArrears(account);
  if (amount <= 0 || arrears === 0) return account;
  const overdueAmount = Math.max(0, arrears - amount);
  const dpd = Math.ceil((account.dpd ?? 0) * (overdueAmount / arrears));
  return { ...payBalance(account, arrears - overdueAmount), overdueAmount, dpd };
}

/** Also clears an account that is reported late with no overdue amount. */
export function clearArrears(account: ReportAccount): ReportAccount {
  return { ...payArrears(account, getArrears(account)), overdueAmount: 0, dpd: 0 };
}

/** A lender closes an account only once it is paid in full. */
export function closeAccount(account: ReportAccount, today: Day): ReportAccount {
  return { ...account, status: 'closed', closedOn: today, balance: 0, overdueAmount: 0, dpd: 0 };
}

export function missPayment(account: ReportAccount, today: Day): ReportAccount {
  const month = toMonth(today);
  const dpd = getCurrentDpd(account) + DAYS_PER_INSTALMENT;
  const reportedDpd = findMax(account.history, (entry) =>
    entry.month === month ? (getDaysPastDue(entry) ?? 0) : 0,
  );
  return {
    ...account,
    dpd,
    overdueAmount: getArrears(account) + Math.max(1, computeMonthlyObligation(account)),
    history: [
      { month, status: Math.max(dpd, reportedDpd) },
      ...account.history.filter((entry) => entry.month !== month),
    ],
  };
}

/** Each new instalment is paid when due. Arrears that remain keep the account as late as it is. */
export function appendMonths(account: ReportAccount, today: Day, count: number): ReportAccount {
  if (!isOpenAccount(account)) return account;
  const newMonths = Array.from({ length: count }, (_, index) => ({
    month: toMonth(addMonths(today, count - index)),
    status: getCurrentDpd(account),
  }));
  return { ...account, history: [...newMonths, ...account.history] };
}

export function createPersonalLoan(id: string, amount: number, today: Day): ReportAccount {
  return {
    ...BLANK_ACCOUNT,
    id,
    typeCode: PERSONAL_LOAN_TYPE_CODE,
    balance: amount,
    highCredit: amount,
    openedOn: today,
    reportedOn: today,
  };
}
