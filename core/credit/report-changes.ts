import { z } from 'zod';
import { monthSchema } from '../api/fields.ts';
import { getDaysPastDue } from './codes.ts';
import { isSameAddress, isSamePhone } from './monitoring/contacts.ts';
import { listPastDueMonths } from './monitoring/items.ts';
import {
  reportAccountSchema,
  reportEnquirySchema,
  type CreditReport,
  type ReportAccount,
  type ReportIdentity,
} from './report.ts';

const AMOUNT_FIELDS = ['overdueAmount', 'creditLimit', 'balance'] as const;
export const CONTACT_FIELDS = ['addresses', 'phones', 'emails'] as const;
type ContactField = (typeof CONTACT_FIELDS)[number];

const CONTACT_COMPARATORS: Record<ContactField, (first: string, second: string) => boolean> = {
  addresses: isSameAddress,
  phones: isSamePhone,
  emails: (first, second) => first.toLowerCase() === second.toLowerCase(),
};

/** Enough of an account to name it and to link to it. */
export const accountReferenceSchema = reportAccountSchema.pick({
  id: true,
  lender: true,
  last4: true,
  typeCode: true,
});
export type AccountReference = z.infer<typeof accountReferenceSchema>;

const accountChangeSchema = z.object({ account: accountReferenceSchema });

export const reportChangeSchema = z.discriminatedUnion('kind', [
  accountChangeSchema.extend({ kind: z.literal('account'), isAdded: z.boolean() }),
  accountChangeSchema.extend({
    kind: z.literal('status'),
    from: reportAccountSchema.shape.status,
    to: reportAccountSchema.shape.status,
  }),
  accountChangeSchema.extend({ kind: z.literal('suit'), to: reportAccountSchema.shape.suit }),
  accountChangeSchema.extend({
    kind: z.literal('late-payment'),
    isAdded: z.boolean(),
    month: monthSchema,
  }),
  accountChangeSchema.extend({
    kind: z.literal('amount'),
    field: z.enum(AMOUNT_FIELDS),
    from: z.number(),
    to: z.number(),
  }),
  z.object({ kind: z.literal('enquiry'), isAdded: z.boolean(), enquiry: reportEnquirySchema }),
  z.object({
    kind: z.literal('contact'),
    isAdded: z.boolean(),
    field: z.enum(CONTACT_FIELDS),
    value: z.string(),
  }),
]);
export type ReportChange = z.infer<typeof reportChangeSchema>;

interface ReportWithIdentity {
  report: CreditReport;
  identity: ReportIdentity;
}

/** Returns the items that only one of the lists holds, additions first. */
function diffLists<Item>(
  previous: Item[],
  current: Item[],
  getKey: (item: Item) => string,
): { item: Item; isAdded: boolean }[] {
  const subtractItems = (items: Item[], others: Item[]): Item[] => {
    const otherKeys = new Set(others.map(getKey));
    return items.filter((item) => !otherKeys.has(getKey(item)));
  };
  return [
    ...subtractItems(current, previous).map((item) => ({ item, isAdded: true })),
    ...subtractItems(previous, current).map((item) => ({ item, isAdded: false })),
  ];
}

export function toAccountReference({
  id,
  lender,
  last4,
  typeCode,
}: ReportAccount): AccountReference {
  return { id, lender, last4, typeCode };
}

function listContactChanges(
  field: ContactField,
  previous: string[],
  current: string[],
): ReportChange[] {
  const listUnmatched = (values: string[], others: string[], isAdded: boolean): ReportChange[] =>
    values
      .filter((value) => !others.some((other) => CONTACT_COMPARATORS[field](value, other)))
      .map((value) => ({ kind: 'contact', field, value, isAdded }));
  return [...listUnmatched(current, previous, true), ...listUnmatched(previous, current, false)];
}

function listLatePaymentChanges(previous: ReportAccount, current: ReportAccount): ReportChange[] {
  const previousLateMonths = new Set(listPastDueMonths(previous));
  const account = toAccountReference(current);
  return current.history.flatMap((entry): ReportChange[] => {
    const daysPastDue = getDaysPastDue(entry);
    if (daysPastDue === null) return [];
    const isLate = daysPastDue > 0;
    if (isLate === previousLateMonths.has(entry.month)) return [];
    return [{ kind: 'late-payment', account, isAdded: isLate, month: entry.month }];
  });
}

function listAccountChanges(previous: ReportAccount, current: ReportAccount): ReportChange[] {
  const account = toAccountReference(current);
  const changes = listLatePaymentChanges(previous, current);
  if (previous.status !== current.status) {
    changes.push({ kind: 'status', account, from: previous.status, to: current.status });
  }
  if (previous.suit !== current.suit) changes.push({ kind: 'suit', account, to: current.suit });
  for (const field of AMOUNT_FIELDS) {
    // Many lenders omit the overdue amount until there is one.
    const from = field === 'overdueAmount' ? (previous[field] ?? 0) : previous[field];
    const to = current[field];
    if (from !== null && to !== null && from !== to) {
      changes.push({ kind: 'amount', account, field, from, to });
    }
  }
  return changes;
}

function isRoutine(change: ReportChange): boolean {
  return change.kind === 'amount' && change.field === 'balance';
}

/**
 * Lists routine changes last. A renamed lender, a reissued card, a reordered list and an on-time
 * month are not changes.
 */
export function listReportChanges(
  previous: ReportWithIdentity,
  current: ReportWithIdentity,
): ReportChange[] {
  const getId = ({ id }: { id: string }): string => id;
  const previousAccountsById = new Map(previous.report.accounts.map((item) => [item.id, item]));
  const changes: ReportChange[] = [
    ...diffLists<ReportAccount>(previous.report.accounts, current.report.accounts, getId).map(
      ({ item, isAdded }): ReportChange => ({
        kind: 'account',
        account: toAccountReference(item),
        isAdded,
      }),
    ),
    ...diffLists(previous.report.enquiries, current.report.enquiries, getId).map(
      ({ item, isAdded }): ReportChange => ({ kind: 'enquiry', enquiry: item, isAdded }),
    ),
    ...current.report.accounts.flatMap((account) => {
      const previousAccount = previousAccountsById.get(account.id);
      return previousAccount ? listAccountChanges(previousAccount, account) : [];
    }),
    ...CONTACT_FIELDS.flatMap((field) =>
      listContactChanges(field, previous.identity[field], current.identity[field]),
    ),
  ];
  return changes.sort((first, second) => Number(isRoutine(first)) - Number(isRoutine(second)));
}
