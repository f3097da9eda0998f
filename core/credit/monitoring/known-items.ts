import type { Month } from '../../calendar.ts';
import { isSameAddress, isSamePhone } from './contacts.ts';
import { listPastDueMonths, type MonitoredSnapshot } from './items.ts';

/** What any earlier report held, so an entry that skips a month is not new on return. */
export interface KnownItems {
  /** In the order in which the accounts first appeared. */
  accounts: [id: string, lateMonths: Month[]][];
  addresses: string[];
  phones: string[];
}

export const NO_KNOWN_ITEMS: KnownItems = { accounts: [], addresses: [], phones: [] };

/** Returns one spelling of each of `values` that matches none of `knownValues`. */
export function listUnknownValues(
  values: string[],
  knownValues: string[],
  isSame: (first: string, second: string) => boolean,
): string[] {
  const unknownValues: string[] = [];
  for (const value of values) {
    // Nearly every value repeats exactly, and `isSame` parses both of its arguments.
    if (knownValues.includes(value)) continue;
    const isMatch = (other: string): boolean => isSame(value, other);
    if (!knownValues.some(isMatch) && !unknownValues.some(isMatch)) unknownValues.push(value);
  }
  return unknownValues;
}

export function extendKnownItems(
  { accounts, addresses, phones }: KnownItems,
  { report, identity }: MonitoredSnapshot,
): KnownItems {
  const lateMonthsById = new Map(accounts);
  for (const account of report.accounts) {
    const knownMonths = lateMonthsById.get(account.id) ?? [];
    lateMonthsById.set(account.id, [...new Set([...knownMonths, ...listPastDueMonths(account)])]);
  }
  return {
    accounts: [...lateMonthsById],
    addresses: [...addresses, ...listUnknownValues(identity.addresses, addresses, isSameAddress)],
    phones: [...phones, ...listUnknownValues(identity.phones, phones, isSamePhone)],
  };
}
