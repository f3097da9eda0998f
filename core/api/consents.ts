import { z } from 'zod';
import { APPLICATION_STATUSES } from '../applications/status.ts';
import { daySchema, timestampSchema } from './fields.ts';

export const consentsErrors = {
  'bureau-consent-required': 409,
  'data-use-consent-required': 409,
} as const;

/** Change it whenever the privacy notice or the wording of a consent changes. */
export const NOTICE_VERSION = '2027-01';

/** How long before a bureau consent lapses the borrower is asked to renew it. */
export const RENEWAL_WINDOW_DAYS = 14;

/** `lender-sharing` is given once per application; the other two stand for the whole account. */
const consentPurposeSchema = z.enum(['bureau', 'data-use', 'lender-sharing']);
export type ConsentPurpose = z.infer<typeof consentPurposeSchema>;

export const consentSchema = z.object({
  purpose: consentPurposeSchema,
  applicationId: z.string().nullable(),
  application: z.object({ reference: z.string(), status: z.enum(APPLICATION_STATUSES) }).nullable(),
  recipientName: z.string().nullable(),
  status: z.enum(['granted', 'withdrawn', 'lapsed']),
  noticeVersion: z.string(),
  recordedAt: timestampSchema,
  /** The first day on which a bureau consent no longer stands. */
  lapsesOn: daySchema.nullable(),
});
export type Consent = z.infer<typeof consentSchema>;

const disclosedFieldSchema = z.enum([
  'name',
  'mobile',
  'email',
  'birth-date',
  'gender',
  'pan',
  'address',
  'pincode',
  'employment',
  'income',
  'score',
  'documents',
  'messages',
  'report',
  'dispute',
  'complaint',
  'applications',
]);
export type DisclosedField = z.infer<typeof disclosedFieldSchema>;

export const disclosureSchema = z.object({
  recipientKind: z.enum(['bureau', 'lender', 'staff']),
  recipientName: z.string(),
  fields: z.array(disclosedFieldSchema),
  recordedAt: timestampSchema,
});
export type Disclosure = z.infer<typeof disclosureSchema>;
