// What a report says that the borrower owes each month, and how late they have been.
import { countMonthsBetween, toMonth, type Day } from '../calendar.ts';
import { roundRupees } from '../money.ts';
import { getDaysPastDue, isCard } from './codes.ts';
import type { PaymentMonth, ReportAccount } from './report.ts';

/** The usual minimum amount due on an Indian card bill, as a share of the balance. */
const MINIMUM_DUE_SHARE = 0.05;

const RECENT_MONTH_COUNT = 12;

type AccountState = Pick<ReportAccount, 'status' | 'closedOn'>;

/** The account still has instalments or bills. */
export function isOpenAccount({ status, closedOn }: AccountState): boolean {
  return status === 'active' || (status === 'restructured' && closedOn === null);
}

/** A restructured account keeps its status when it closes. Settled and written off are not closed. */
export function isClosedAccount({ status, closedOn }: AccountState): boolean {
  return status === 'closed' || (status === 'restructured' && closedOn !== null);
}

/** An add-on card's holder is not liable for it. A guarantor and a joint holder are. */
export function isLiableFor({ ownership }: ReportAccount): boolean {
  return ownership !== 'authorised-user';
}

/** The borrower pays this account themselves, alone or jointly. */
export function isOwnAccount(account: ReportAccount): boolean {
  return isLiableFor(account) && account.ownership !== 'guarantor';
}

/** Without an overdue amount, the newest month decides, unless nothing is owed any more. */
export function isOverdue({ overdueAmount, dpd, balance }: ReportAccount): boolean {
  if (overdueAmount !== null) return overdueAmount > 0;
  return (dpd ?? 0) > 0 && (balance === null || balance > 0);
}

/**
 * A joint account counts in full, because each holder is liable for all of it. A guaranteed loan
 * counts only while it is overdue, when the lender can call on the guarantor. A card, or a loan
 * with no EMI, counts as the minimum due on its balance.
 */
export function computeMonthlyObligation(account: ReportAccount): number {
  const isPayable = isOwnAccount(account) || (isLiableFor(account) && isOverdue(account));
  if (!isPayable || !isOpenAccount(account)) return 0;
  if (account.balance !== null && account.balance <= 0) return 0;
  const minimumDue = roundRupees((account.balance ?? 0) * MINIMUM_DUE_SHARE);
  return isCard(account) ? minimumDue : (account.monthlyEmi ?? minimumDue);
}

/** In whole rupees. */
export function sumMonthlyObligations(accounts: readonly ReportAccount[]): number {
  return roundRupees(accounts.reduce((sum, account) => sum + computeMonthlyObligation(account), 0));
}

/** The account's history, or its one reported `dpd` when the lender sent no history. */
export function listPaymentMonths(account: ReportAccount, today: Day): PaymentMonth[] {
  if (account.history.length > 0 || account.dpd === null) return account.history;
  return [{ month: toMonth(account.reportedOn ?? account.closedOn ?? today), status: account.dpd }];
}

/**
 * Returns the highest days past due in the current month and the `monthCount` before it, or 0.
 * Closed and guaranteed accounts count. Add-on cards and unreported months do not.
 */
export function findWorstRecentDpd(
  accounts: readonly ReportAccount[],
  today: Day,
  monthCount = RECENT_MONTH_COUNT,
): number {
  return accounts
    .filter(isLiableFor)
    .flatMap((account) => listPaymentMonths(account, today))
    .filter(({ month }) => countMonthsBetween(month, today) <= monthCount)
    .reduce((worstDpd, paymentMonth) => Math.max(worstDpd, getDaysPastDue(paymentMonth) ?? 0), 0);
}
