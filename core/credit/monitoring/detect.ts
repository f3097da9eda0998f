import type { ReportAccount, ReportEnquiry } from '../report.ts';
import {
  findNewAccounts,
  findNewContacts,
  findNewEnquiries,
  findNewLatePayments,
} from './changes.ts';
import type { Finding } from './findings.ts';
import type { BorrowerIdentity, MonitoredSnapshot } from './items.ts';
import type { KnownItems } from './known-items.ts';
import { findAccountErrors, findIdentityErrors, type AccountError } from './report-errors.ts';

export interface DetectionInput {
  snapshot: MonitoredSnapshot;
  borrower: BorrowerIdentity & { mobile: string | null };
  /** The first snapshot, in which nothing counts as a change. */
  isBaseline: boolean;
  knownItems: KnownItems;
  /** The enquiries that no earlier snapshot held. */
  newEnquiries: ReportEnquiry[];
}

/** The bureau's order varies; this one makes the same entry the duplicate in every snapshot. */
function sortByFirstAppearance(accounts: ReportAccount[], knownItems: KnownItems): ReportAccount[] {
  const indexById = new Map(knownItems.accounts.map(([id], index) => [id, index]));
  const getIndex = ({ id }: ReportAccount): number => indexById.get(id) ?? indexById.size;
  return [...accounts].sort((first, second) => getIndex(first) - getIndex(second));
}

/** Returns the snapshot's changes and errors, the most serious first. */
export function detectFindings(input: DetectionInput): Finding[] {
  const { snapshot, borrower, knownItems } = input;
  const accounts = sortByFirstAppearance(snapshot.report.accounts, knownItems);
  const accountErrors = findAccountErrors(accounts, snapshot.pulledOn);
  const errors = [...accountErrors, ...findIdentityErrors(snapshot.identity, borrower)];
  if (input.isBaseline) return errors;

  // A duplicate is not another account, and a late payment before opening is already an error.
  const getErrorIds = (cause: AccountError['cause']): Set<string> =>
    new Set(accountErrors.filter((error) => error.cause === cause).map(({ item }) => item.id));
  const duplicateIds = getErrorIds('duplicate-account');
  const misdatedIds = getErrorIds('late-before-opening');
  const originalAccounts = accounts.filter(({ id }) => !duplicateIds.has(id));
  return [
    ...findNewAccounts(originalAccounts, knownItems),
    ...findNewEnquiries(input.newEnquiries, accounts),
    ...findNewContacts(snapshot.identity, borrower.mobile, knownItems),
    ...findNewLatePayments(
      originalAccounts.filter(({ id }) => !misdatedIds.has(id)),
      knownItems,
    ),
    ...errors,
  ];
}
