import { computeCardUse, listOpenCards } from './model/cards.ts';
import { getAmountOwed } from './model/defaults.ts';
import { sumBy, toWholePercent } from './model/numbers.ts';
import { isOpenAccount, isOwnAccount } from './obligations.ts';
import type { ReportAccount } from './report.ts';

export interface AccountsSummary {
  totalOwed: number;
  totalOverdue: number;
  /** A whole percentage, or null when no open card reports a limit. */
  cardUsePercent: number | null;
}

/** A written-off debt is still owed. A guaranteed loan and an add-on card are someone else's. */
export function summarizeAccounts(accounts: ReportAccount[]): AccountsSummary {
  const debts = accounts.filter(
    (account) =>
      isOwnAccount(account) && (isOpenAccount(account) || account.status === 'written-off'),
  );
  const cardUse = computeCardUse(listOpenCards(accounts));
  return {
    totalOwed: sumBy(debts, getAmountOwed),
    totalOverdue: sumBy(debts, ({ overdueAmount }) => Math.max(overdueAmount ?? 0, 0)),
    cardUsePercent: cardUse === null ? null : toWholePercent(cardUse),
  };
}
