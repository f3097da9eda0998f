// The bureau-independent form of a credit report. `null` means not reported, never zero.
import { z } from 'zod';
import { daySchema, idSchema, monthSchema } from '../api/fields.ts';

const paymentMonthSchema = z.object({
  month: monthSchema,
  /** Days past due, or the bureau's code: STD, SMA, SUB, DBT, LSS, XXX (unreported) or another. */
  status: z.union([z.number(), z.string()]),
});
export type PaymentMonth = z.infer<typeof paymentMonthSchema>;

export const reportAccountSchema = z.object({
  /** The same in every snapshot that holds this account. */
  id: idSchema,
  lender: z.string(),
  last4: z.string().nullable(),
  /** CIBIL's two-digit account type. An unknown code is kept. */
  typeCode: z.string().nullable(),
  ownership: z.enum(['individual', 'authorised-user', 'guarantor', 'joint']).nullable(),
  status: z.enum(['active', 'closed', 'written-off', 'settled', 'restructured']),
  /** CIBIL's two-digit facility status, which can say more than `status`. An unknown code is kept. */
  facilityCode: z.string().nullish(),
  suit: z.enum(['suit-filed', 'wilful-default', 'suit-and-wilful-default']).nullable(),
  balance: z.number().nullable(),
  /** Revolving credit only. */
  creditLimit: z.number().nullable(),
  /** The sanctioned amount of a loan, or the peak balance of a card. */
  highCredit: z.number().nullable(),
  overdueAmount: z.number().nullable(),
  writtenOffAmount: z.number().nullable(),
  settlementAmount: z.number().nullable(),
  /** Converted to a month from the reported frequency. */
  monthlyEmi: z.number().nullable(),
  isEmiEstimated: z.boolean(),
  ratePa: z.number().nullable(),
  tenureMonths: z.number().nullable(),
  lastPaymentAmount: z.number().nullable(),
  lastPaymentOn: daySchema.nullable(),
  /** Days past due in the newest reported month. */
  dpd: z.number().nullable(),
  openedOn: daySchema.nullable(),
  reportedOn: daySchema.nullable(),
  closedOn: daySchema.nullable(),
  /** Up to 36 months, newest first. */
  history: z.array(paymentMonthSchema),
});
export type ReportAccount = z.infer<typeof reportAccountSchema>;

export const reportEnquirySchema = z.object({
  /** The same in every snapshot that holds this enquiry. */
  id: idSchema,
  lender: z.string(),
  date: daySchema.nullable(),
  purposeCode: z.string().nullable(),
  amount: z.number().nullable(),
  controlNumber: z.string().nullable(),
});
export type ReportEnquiry = z.infer<typeof reportEnquirySchema>;

/** The part of a report that identifies a person. It is stored encrypted. */
export const reportIdentitySchema = z.object({
  name: z.string().nullable(),
  birthDate: daySchema.nullable(),
  addresses: z.array(z.string()),
  phones: z.array(z.string()),
  emails: z.array(z.string()),
});
export type ReportIdentity = z.infer<typeof reportIdentitySchema>;

export const creditReportSchema = z.object({
  /** 300 to 900. */
  score: z.number().nullable(),
  noScoreReason: z.enum(['no-history', 'short-history']).nullable(),
  /** The bureau's reference for this report, which a dispute must quote. */
  controlNumber: z.string().nullable(),
  accounts: z.array(reportAccountSchema),
  enquiries: z.array(reportEnquirySchema),
});
export type CreditReport = z.infer<typeof creditReportSchema>;

export type ReportItems = Pick<CreditReport, 'accounts' | 'enquiries'>;

export type BureauAccount = Omit<ReportAccount, 'id'>;
export type BureauEnquiry = Omit<ReportEnquiry, 'id'>;

/** An open account of the borrower's own, with nothing overdue and nothing else reported. */
export const BLANK_ACCOUNT: BureauAccount = {
  lender: '',
  last4: null,
  typeCode: null,
  ownership: 'individual',
  status: 'active',
  suit: null,
  balance: null,
  creditLimit: null,
  highCredit: null,
  overdueAmount: 0,
  writtenOffAmount: null,
  settlementAmount: null,
  monthlyEmi: null,
  isEmiEstimated: false,
  ratePa: null,
  tenureMonths: null,
  lastPaymentAmount: null,
  lastPaymentOn: null,
  dpd: null,
  openedOn: null,
  reportedOn: null,
  closedOn: null,
  history: [],
};

/** A report as the bureau delivers it, before `assignReportIds`. */
export interface BureauReport extends Omit<CreditReport, keyof ReportItems> {
  accounts: BureauAccount[];
  enquiries: BureauEnquiry[];
}
