import { z } from 'zod';
import { consentSchema, disclosureSchema } from './consents.ts';
import { defineEndpoint, fileDownloadSchema } from './endpoint.ts';
import { daySchema, idSchema, languageSchema, timestampSchema } from './fields.ts';
import { platformOfficerSchema } from './lenders.ts';
import { accountSchema, codeAnswerSchema, codeRequestSchema } from './sign-in.ts';

export const privacyErrors = {
  'sharing-ended': 409,
  'export-limit': 429,
  'deletion-needs-mobile': 409,
} as const;

export const DISCLOSURE_PAGE_SIZE = 50;

const privacyNoticeSchema = z.object({
  version: z.string(),
  grievanceOfficer: platformOfficerSchema,
  dayCounts: z.object({
    bureauConsent: z.number(),
    reportRetention: z.number(),
    documentRetention: z.number(),
    deletionDelay: z.number(),
    proofRetention: z.number(),
  }),
});
export type PrivacyNotice = z.infer<typeof privacyNoticeSchema>;

const consentOverviewSchema = z.object({
  /** The account's two consents, then those for lenders: the standing ones first, newest first. */
  consents: z.array(consentSchema),
  /** The bureau consent stands, and lapses within RENEWAL_WINDOW_DAYS. */
  isRenewalDue: z.boolean(),
  /** Set from the end of the bureau consent until the reports are deleted. */
  reportsDeletedOn: daySchema.nullable(),
});
export type ConsentOverview = z.infer<typeof consentOverviewSchema>;

const deletionSchema = z.object({
  /** Without a request, the other fields say what a request made today would do. */
  request: z.object({ referenceNumber: z.number(), requestedAt: timestampSchema }).nullable(),
  purgeOn: daySchema,
  proofDeletedOn: daySchema,
  /** The lenders that were sent personal data, and so keep records of their own. */
  lenderNames: z.array(z.string()),
  withdrawableApplicationCount: z.number(),
  hasDisbursedLoan: z.boolean(),
});
export type Deletion = z.infer<typeof deletionSchema>;

const consentChoiceSchema = z.object({ isGranted: z.boolean() });

export const privacyApi = {
  getPrivacyNotice: defineEndpoint({
    method: 'get',
    path: '/v1/privacy/notice',
    summary: 'Get the version, retention periods and contact of the privacy notice',
    access: 'public',
    response: privacyNoticeSchema,
  }),
  listConsents: defineEndpoint({
    method: 'get',
    path: '/v1/privacy/consents',
    summary: 'List the latest state of each consent',
    access: 'borrower',
    response: consentOverviewSchema,
  }),
  setAccountConsent: defineEndpoint({
    method: 'put',
    path: '/v1/privacy/consents/{purpose}',
    summary: 'Give, renew or withdraw a consent that covers the whole account',
    access: 'borrower',
    params: z.object({ purpose: z.enum(['bureau', 'data-use']) }),
    body: consentChoiceSchema,
    response: consentOverviewSchema,
  }),
  setSharingConsent: defineEndpoint({
    method: 'put',
    path: '/v1/privacy/sharing-consents/{applicationId}',
    summary: 'Withdraw or give again the consent to share with the lender of an application',
    access: 'borrower',
    params: z.object({ applicationId: idSchema }),
    body: consentChoiceSchema,
    response: consentOverviewSchema,
  }),
  listDisclosures: defineEndpoint({
    method: 'get',
    path: '/v1/privacy/disclosures',
    summary: 'List a page of the disclosures to the bureau, lenders and staff, newest first',
    access: 'borrower',
    query: z.object({ beforeId: z.coerce.number<number>().int().positive().optional() }),
    response: z.object({ disclosures: z.array(disclosureSchema.extend({ id: z.number() })) }),
  }),
  exportData: defineEndpoint({
    method: 'post',
    path: '/v1/privacy/export',
    summary: 'Download a ZIP archive of all that is held about the borrower',
    access: 'restricted-borrower',
    body: z.object({ language: languageSchema }),
    response: fileDownloadSchema,
  }),
  getDeletion: defineEndpoint({
    method: 'get',
    path: '/v1/privacy/deletion',
    summary: 'Get the standing deletion request, or what a new one would do',
    access: 'restricted-borrower',
    response: deletionSchema,
  }),
  requestDeletionCode: defineEndpoint({
    method: 'post',
    path: '/v1/privacy/deletion/codes',
    summary: 'Send the code that confirms a deletion to the number of the account',
    access: 'borrower',
    response: codeRequestSchema,
  }),
  requestDeletion: defineEndpoint({
    method: 'post',
    path: '/v1/privacy/deletion',
    summary: 'Stop pulls, sharing and mail, sign other devices out and schedule the purge',
    access: 'borrower',
    body: codeAnswerSchema,
    response: accountSchema,
  }),
  cancelDeletion: defineEndpoint({
    method: 'delete',
    path: '/v1/privacy/deletion',
    summary: 'Cancel the deletion request, if there is one',
    access: 'restricted-borrower',
    response: accountSchema,
  }),
  downloadDeletionReceipt: defineEndpoint({
    method: 'get',
    path: '/v1/privacy/deletion/receipt',
    summary: 'Download the receipt of the deletion request as a PDF',
    access: 'restricted-borrower',
    query: z.object({ language: languageSchema }),
    response: fileDownloadSchema,
  }),
};
