import type { ReportIdentity } from '../report.ts';
import { isSameAddress, isSamePhone } from './contacts.ts';
import { groupDuplicates, listDuplicateIds } from './duplicates.ts';
import {
  toAccountItem,
  toEnquiryItem,
  type IdentityItem,
  type MonitoredSnapshot,
  type ReportItem,
} from './items.ts';

export type ItemReference = { kind: 'account' | 'enquiry'; id: string } | IdentityItem;

/** Prefers `value` itself, since a similar entry can be the borrower's real one. */
function findContact(
  value: string,
  contacts: string[],
  isSame: (first: string, second: string) => boolean,
): string | null {
  if (contacts.includes(value)) return value;
  return contacts.find((contact) => isSame(contact, value)) ?? null;
}

function findIdentityValue({ kind, value }: IdentityItem, identity: ReportIdentity): string | null {
  switch (kind) {
    case 'name':
      return identity.name;
    case 'birth-date':
      return identity.birthDate;
    case 'address':
      return findContact(value, identity.addresses, isSameAddress);
    case 'phone':
      return findContact(value, identity.phones, isSamePhone);
  }
}

/** Returns the item as the snapshot reports it, or null if the snapshot lacks it. */
export function findReportItem(
  { report, identity }: Pick<MonitoredSnapshot, 'report' | 'identity'>,
  reference: ItemReference,
): ReportItem | null {
  switch (reference.kind) {
    case 'account': {
      const account = report.accounts.find(({ id }) => id === reference.id);
      const duplicateIds = listDuplicateIds(groupDuplicates(report.accounts), reference.id);
      return account ? toAccountItem(account, { duplicateIds }) : null;
    }
    case 'enquiry': {
      const enquiry = report.enquiries.find(({ id }) => id === reference.id);
      return enquiry ? toEnquiryItem(enquiry) : null;
    }
    default: {
      const value = findIdentityValue(reference, identity);
      return value === null ? null : { kind: reference.kind, value };
    }
  }
}
