// The entries of a report that an alert or a dispute can refer to, as they were reported.
import { z } from 'zod';
import { idSchema, monthSchema } from '../../api/fields.ts';
import type { Day, Month } from '../../calendar.ts';
import { getDaysPastDue } from '../codes.ts';
import {
  reportAccountSchema,
  reportEnquirySchema,
  type CreditReport,
  type ReportAccount,
  type ReportEnquiry,
  type ReportIdentity,
} from '../report.ts';

export interface MonitoredSnapshot {
  pulledOn: Day;
  report: CreditReport;
  identity: ReportIdentity;
}

/** What the borrower told us, which the report's identity is compared with. */
export interface BorrowerIdentity {
  fullName: string;
  birthDate: Day;
}

const accountItemSchema = reportAccountSchema
  .pick({
    id: true,
    lender: true,
    last4: true,
    typeCode: true,
    status: true,
    balance: true,
    overdueAmount: true,
    openedOn: true,
    closedOn: true,
  })
  .extend({
    kind: z.literal('account'),
    /** Newest first. */
    lateMonths: z.array(monthSchema),
    /** Other entries of the report that describe the same account. See `listDuplicateIds`. */
    duplicateIds: z.array(idSchema),
  });
export type AccountItem = z.infer<typeof accountItemSchema>;

const enquiryItemSchema = reportEnquirySchema.extend({ kind: z.literal('enquiry') });
export type EnquiryItem = z.infer<typeof enquiryItemSchema>;

export const identityItemSchema = z.object({
  kind: z.enum(['name', 'birth-date', 'address', 'phone']),
  value: z.string(),
});
export type IdentityItem = z.infer<typeof identityItemSchema>;

export const reportItemSchema = z.union([accountItemSchema, enquiryItemSchema, identityItemSchema]);
export type ReportItem = z.infer<typeof reportItemSchema>;

export function listPastDueMonths({ history }: Pick<ReportAccount, 'history'>): Month[] {
  return history.filter((entry) => (getDaysPastDue(entry) ?? 0) > 0).map(({ month }) => month);
}

export function toAccountItem(
  account: ReportAccount,
  overrides: Partial<Pick<AccountItem, 'lateMonths' | 'duplicateIds'>> = {},
): AccountItem {
  return accountItemSchema.parse({
    ...account,
    kind: 'account',
    lateMonths: listPastDueMonths(account),
    duplicateIds: [],
    ...overrides,
  });
}

export function toEnquiryItem(enquiry: ReportEnquiry): EnquiryItem {
  return enquiryItemSchema.parse({ ...enquiry, kind: 'enquiry' });
}

export function getLateMonths(item: ReportItem): Month[] {
  return item.kind === 'account' ? item.lateMonths : [];
}
