import type { ReportSnapshot } from '@app/core/api/report.ts';
import type { Day } from '@app/core/calendar.ts';
import { isOpenAccount } from '@app/core/credit/obligations.ts';
import type { ReportAccount, ReportEnquiry, ReportIdentity } from '@app/core/credit/report.ts';

export const REPORT_TABS = ['accounts', 'enquiries', 'details'] as const;
export type ReportTab = (typeof REPORT_TABS)[number];

const ACCOUNT_GROUPS = ['open', 'defaulted', 'closed'] as const;
type AccountGroup = (typeof ACCOUNT_GROUPS)[number];

export type ReportRow = { key: string } & (
  | { kind: 'heading'; group: AccountGroup | 'enquiries'; count: number }
  | { kind: 'account'; account: ReportAccount }
  | { kind: 'enquiry'; enquiry: ReportEnquiry }
  | { kind: 'identity'; identity: ReportIdentity }
);

function sortNewestFirst<Item>(items: Item[], getDay: (item: Item) => Day | null): Item[] {
  return [...items].sort((first, second) =>
    (getDay(second) ?? '').localeCompare(getDay(first) ?? ''),
  );
}

function getAccountGroup(account: ReportAccount): AccountGroup {
  if (isOpenAccount(account)) return 'open';
  return account.status === 'written-off' || account.status === 'settled' ? 'defaulted' : 'closed';
}

function listAccountRows(accounts: ReportAccount[]): ReportRow[] {
  const sortedAccounts = sortNewestFirst(accounts, ({ openedOn }) => openedOn);
  return ACCOUNT_GROUPS.flatMap((group): ReportRow[] => {
    const rows = sortedAccounts
      .filter((account) => getAccountGroup(account) === group)
      .map((account): ReportRow => ({ key: account.id, kind: 'account', account }));
    return rows.length === 0
      ? []
      : [{ key: group, kind: 'heading', group, count: rows.length }, ...rows];
  });
}

function listEnquiryRows(enquiries: ReportEnquiry[]): ReportRow[] {
  if (enquiries.length === 0) return [];
  return [
    { key: 'enquiries', kind: 'heading', group: 'enquiries', count: enquiries.length },
    ...sortNewestFirst(enquiries, ({ date }) => date).map((enquiry): ReportRow => ({
      key: enquiry.id,
      kind: 'enquiry',
      enquiry,
    })),
  ];
}

/** Flattens one tab into the rows of a virtualised list. */
export function listReportRows({ report, identity }: ReportSnapshot, tab: ReportTab): ReportRow[] {
  if (tab === 'accounts') return listAccountRows(report.accounts);
  if (tab === 'enquiries') return listEnquiryRows(report.enquiries);
  return [{ key: 'identity', kind: 'identity', identity }];
}
