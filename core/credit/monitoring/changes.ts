import type { Month } from '../../calendar.ts';
import { getDaysPastDue, isCard, isReviewEnquiry } from '../codes.ts';
import type { ReportAccount, ReportEnquiry, ReportIdentity } from '../report.ts';
import { isSameAddress, isSamePhone } from './contacts.ts';
import type { Finding } from './findings.ts';
import { toAccountItem, toEnquiryItem } from './items.ts';
import { listUnknownValues, type KnownItems } from './known-items.ts';

/** Splits the late months at each on-time month. An unreported month does not end a run. */
function listLateRuns({ history }: ReportAccount): Month[][] {
  const runs: Month[][] = [[]];
  for (const entry of history) {
    const daysPastDue = getDaysPastDue(entry);
    if (daysPastDue === null) continue;
    if (daysPastDue > 0) runs.at(-1)?.push(entry.month);
    else runs.push([]);
  }
  return runs;
}

/** A payment that stays unpaid is one finding, however many months report it. */
export function findNewLatePayments(accounts: ReportAccount[], knownItems: KnownItems): Finding[] {
  const lateMonthsById = new Map(knownItems.accounts);
  return accounts.flatMap((account): Finding[] => {
    const knownMonths = lateMonthsById.get(account.id);
    if (!knownMonths) return [];
    const lateMonths = listLateRuns(account)
      .filter((run) => !run.some((month) => knownMonths.includes(month)))
      .flat();
    if (lateMonths.length === 0) return [];
    const item = toAccountItem(account, { lateMonths });
    return [{ cause: 'newly-late', item, occurrence: lateMonths.at(-1) }];
  });
}

/** A reissued card keeps the lender and the opening date of the closed card that it replaces. */
function getCardKey(account: ReportAccount): string | null {
  return isCard(account) && account.openedOn ? `${account.lender}|${account.openedOn}` : null;
}

export function findNewAccounts(accounts: ReportAccount[], knownItems: KnownItems): Finding[] {
  const knownIds = new Set(knownItems.accounts.map(([id]) => id));
  const knownCardKeys = new Set(accounts.filter(({ id }) => knownIds.has(id)).map(getCardKey));
  const closedCardKeys = new Set(
    accounts.filter(({ status }) => status === 'closed').map(getCardKey),
  );
  const isReissuedCard = (account: ReportAccount): boolean => {
    const key = getCardKey(account);
    return key !== null && knownCardKeys.has(key) && closedCardKeys.has(key);
  };
  return accounts
    .filter((account) => !knownIds.has(account.id) && !isReissuedCard(account))
    .map((account) => ({ cause: 'new-account', item: toAccountItem(account) }));
}

/** A review is routine only when it comes from a lender that has an account on the report. */
export function findNewEnquiries(
  newEnquiries: ReportEnquiry[],
  accounts: ReportAccount[],
): Finding[] {
  const ownLenders = new Set(accounts.map(({ lender }) => lender));
  return newEnquiries
    .filter((enquiry) => !(isReviewEnquiry(enquiry) && ownLenders.has(enquiry.lender)))
    .map((enquiry) => ({ cause: 'new-enquiry', item: toEnquiryItem(enquiry) }));
}

/** The number that the borrower signs in with is known to be theirs. */
export function findNewContacts(
  { addresses, phones }: ReportIdentity,
  mobile: string | null,
  knownItems: KnownItems,
): Finding[] {
  const ownPhones = mobile === null ? knownItems.phones : [mobile, ...knownItems.phones];
  return [
    ...listUnknownValues(addresses, knownItems.addresses, isSameAddress).map((value): Finding => ({
      cause: 'new-address',
      item: { kind: 'address', value },
    })),
    ...listUnknownValues(phones, ownPhones, isSamePhone).map((value): Finding => ({
      cause: 'new-phone',
      item: { kind: 'phone', value },
    })),
  ];
}
