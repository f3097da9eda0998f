import type { Day } from '../../calendar.ts';
import { isClosedAccount } from '../obligations.ts';
import type { ReportAccount, ReportIdentity } from '../report.ts';
import { groupDuplicates, listDuplicateIds } from './duplicates.ts';
import type { Finding } from './findings.ts';
import { toAccountItem, type AccountItem, type BorrowerIdentity } from './items.ts';
import { isSameName } from './names.ts';

export interface AccountError extends Finding {
  cause: 'duplicate-account' | 'closed-with-balance' | 'late-before-opening';
  item: AccountItem;
}

/** Of entries that describe one account, the first is the original and the others are the error. */
export function findAccountErrors(accounts: ReportAccount[], pulledOn: Day): AccountError[] {
  const duplicateGroups = groupDuplicates(accounts);
  const errors: AccountError[] = [];
  for (const account of accounts) {
    const [originalId = account.id] = duplicateGroups.get(account.id) ?? [];
    if (originalId !== account.id) {
      const duplicateIds = listDuplicateIds(duplicateGroups, account.id);
      errors.push({ cause: 'duplicate-account', item: toAccountItem(account, { duplicateIds }) });
      continue;
    }
    if (isClosedAccount(account) && (account.balance ?? 0) > 0) {
      errors.push({ cause: 'closed-with-balance', item: toAccountItem(account) });
    }
    if ((account.dpd ?? 0) > 0 && account.openedOn !== null && account.openedOn > pulledOn) {
      errors.push({ cause: 'late-before-opening', item: toAccountItem(account) });
    }
  }
  return errors;
}

export function findIdentityErrors(
  { name, birthDate }: ReportIdentity,
  borrower: BorrowerIdentity,
): Finding[] {
  const errors: Finding[] = [];
  if (name !== null && !isSameName(name, borrower.fullName)) {
    errors.push({ cause: 'name-mismatch', item: { kind: 'name', value: name } });
  }
  if (birthDate !== null && birthDate !== borrower.birthDate) {
    errors.push({ cause: 'birth-date-mismatch', item: { kind: 'birth-date', value: birthDate } });
  }
  return errors;
}
