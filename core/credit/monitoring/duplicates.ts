import { isCard } from '../codes.ts';
import type { BureauAccount, ReportAccount } from '../report.ts';

/** Each entry's alert stores its duplicates' ids, so whole groups would take quadratic space. */
const MAX_DUPLICATE_IDS = 10;

/** A card's `highCredit` is its peak balance, which changes with use. */
export function getSanctionedAmount(account: BureauAccount): number | null {
  return isCard(account) ? null : account.highCredit;
}

/**
 * Two entries that share a key describe one account. Two loans taken from one lender on one day
 * have different numbers, and a sold loan is closed at one lender and active at the other.
 */
function listDuplicateKeys(account: ReportAccount): string[] {
  const { lender, last4, typeCode, openedOn, status, balance } = account;
  const terms = [last4, typeCode, openedOn, getSanctionedAmount(account)].join('|');
  if (last4 === null) {
    // Without a number, only the same unpaid balance tells a copy from a second loan.
    return openedOn !== null && balance ? [`${terms}|${lender}|${balance}`] : [];
  }
  const sameLenderKey = `${terms}|lender:${lender}`;
  return openedOn === null ? [sameLenderKey] : [sameLenderKey, `${terms}|status:${status}`];
}

/** Maps the id of each entry that is listed more than once to its group's ids, in input order. */
export function groupDuplicates(accounts: ReportAccount[]): Map<string, string[]> {
  const groupsByKey = new Map<string, string[]>();
  const groupsById = new Map<string, string[]>();
  for (const account of accounts) {
    const keys = listDuplicateKeys(account);
    const group = keys.map((key) => groupsByKey.get(key)).find(Boolean) ?? [];
    group.push(account.id);
    groupsById.set(account.id, group);
    for (const key of keys) groupsByKey.set(key, group);
  }
  return new Map([...groupsById].filter(([, group]) => group.length > 1));
}

/** Returns the first of the other entries, so a copy always names the original. */
export function listDuplicateIds(groups: Map<string, string[]>, accountId: string): string[] {
  const firstIds = groups.get(accountId)?.slice(0, MAX_DUPLICATE_IDS) ?? [];
  return firstIds.filter((id) => id !== accountId);
}
