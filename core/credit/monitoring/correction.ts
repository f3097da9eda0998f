import { isClosedAccount } from '../obligations.ts';
import type { CreditReport, ReportAccount, ReportIdentity } from '../report.ts';
import { isSameAddress, isSamePhone } from './contacts.ts';
import type { DisputedItem, DisputeReason } from './dispute-reasons.ts';
import { groupDuplicates } from './duplicates.ts';
import {
  listPastDueMonths,
  type AccountItem,
  type BorrowerIdentity,
  type IdentityItem,
  type MonitoredSnapshot,
} from './items.ts';
import { isSameName } from './names.ts';

/** `unclear`: the item is still reported, and only the borrower knows its right value. */
export const CORRECTIONS = ['corrected', 'not-corrected', 'unclear'] as const;
export type Correction = (typeof CORRECTIONS)[number];

const toCorrection = (isCorrected: boolean): Correction =>
  isCorrected ? 'corrected' : 'not-corrected';

function compareFields(
  item: AccountItem,
  account: ReportAccount,
  fields: (keyof AccountItem & keyof ReportAccount)[],
): Correction {
  return fields.every((field) => item[field] === account[field]) ? 'not-corrected' : 'unclear';
}

function checkAccount(
  reason: DisputeReason,
  item: AccountItem,
  accounts: ReportAccount[],
): Correction {
  const account = accounts.find(({ id }) => id === item.id);
  if (!account) return 'corrected';
  switch (reason) {
    case 'not-mine':
      return 'not-corrected';
    case 'already-closed':
      return toCorrection(isClosedAccount(account));
    case 'paid-on-time':
      return toCorrection(
        !listPastDueMonths(account).some((month) => item.lateMonths.includes(month)),
      );
    case 'duplicate':
      // The bureau may remove either entry, and only a detected duplicate names the other.
      if (item.duplicateIds.length === 0) return 'unclear';
      return toCorrection(
        !accounts.some(({ id }) => item.duplicateIds.includes(id)) &&
          !groupDuplicates(accounts).has(item.id),
      );
    case 'wrong-balance': {
      const wasClosedWithBalance = isClosedAccount(item) && (item.balance ?? 0) > 0;
      if (wasClosedWithBalance) return toCorrection((account.balance ?? 0) <= 0);
      return compareFields(item, account, ['balance', 'overdueAmount']);
    }
    case 'wrong-dates':
      return compareFields(item, account, ['openedOn', 'closedOn']);
    default:
      return 'unclear';
  }
}

function isIdentityCorrected(
  { kind, value }: IdentityItem,
  identity: ReportIdentity,
  borrower: BorrowerIdentity,
): boolean {
  const { name, birthDate } = identity;
  switch (kind) {
    // A disputed value can already match the profile, as a misspelled name does.
    case 'name':
      return name !== null && name !== value && isSameName(name, borrower.fullName);
    case 'birth-date':
      return birthDate !== value && birthDate === borrower.birthDate;
    case 'address':
      return !identity.addresses.some((address) => isSameAddress(address, value));
    case 'phone':
      return !identity.phones.some((phone) => isSamePhone(phone, value));
  }
}

/**
 * Lenders sometimes skip a month, so an account's first absence proves nothing, unless the dispute
 * asks for its removal.
 */
export function isInconclusiveAbsence(
  { reason, item }: DisputedItem,
  report: CreditReport,
  previousReport: CreditReport,
): boolean {
  if (item.kind !== 'account' || reason === 'not-mine' || reason === 'duplicate') return false;
  const hasAccount = ({ accounts }: CreditReport): boolean =>
    accounts.some(({ id }) => id === item.id);
  return hasAccount(previousReport) && !hasAccount(report);
}

/** Judges whether a later `snapshot` still shows what was wrong with `item`. */
export function checkCorrection(
  { reason, item }: DisputedItem,
  { report, identity }: MonitoredSnapshot,
  borrower: BorrowerIdentity,
): Correction {
  switch (item.kind) {
    case 'account':
      return checkAccount(reason, item, report.accounts);
    case 'enquiry':
      if (!report.enquiries.some(({ id }) => id === item.id)) return 'corrected';
      return reason === 'not-mine' ? 'not-corrected' : 'unclear';
    default:
      return toCorrection(isIdentityCorrected(item, identity, borrower));
  }
}
