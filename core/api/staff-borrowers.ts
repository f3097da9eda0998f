import { z } from 'zod';
import { applicationSummarySchema } from './applications.ts';
import { complaintSchema } from './complaints.ts';
import { disputeSchema } from './disputes.ts';
import { documentSchema } from './documents.ts';
import { defineEndpoint, emptyResponseSchema } from './endpoint.ts';
import { createLineField, daySchema, idSchema, languageSchema } from './fields.ts';
import { profileSchema } from './profile.ts';
import { maskedBorrowerSchema } from './staff-queues.ts';
import { versionedEditSchema } from './staff.ts';

export const borrowerSearchSchema = z.object({ searchTerm: createLineField(64) });

const openedBorrowerSchema = z.object({
  mobile: z.string().nullable(),
  email: z.string().nullable(),
  language: languageSchema,
  purgeOn: daySchema.nullable(),
  profile: profileSchema
    .pick({ fullName: true, birthDate: true, maskedPan: true, isIdentityVerified: true })
    .extend({ version: z.number() })
    .nullable(),
  applications: z.array(
    applicationSummarySchema.pick({
      id: true,
      reference: true,
      lenderName: true,
      amount: true,
      tenureMonths: true,
      status: true,
      submittedAt: true,
      updatedAt: true,
      isDelivered: true,
    }),
  ),
  documents: z.array(documentSchema.pick({ id: true, kind: true, status: true, uploadedAt: true })),
  disputes: z.array(disputeSchema.pick({ id: true, reason: true, status: true, raisedAt: true })),
  complaints: z.array(
    complaintSchema.pick({ id: true, referenceNumber: true, filedOn: true, repliedOn: true }),
  ),
});
export type OpenedBorrower = z.infer<typeof openedBorrowerSchema>;

const BORROWER_ENDPOINT = {
  access: 'reviewer',
  params: z.object({ borrowerId: idSchema }),
} as const;

export const staffBorrowersApi = {
  findBorrower: defineEndpoint({
    // A POST keeps the search term out of proxy logs and the browser's history.
    method: 'post',
    path: '/v1/staff/borrower-search',
    summary:
      'Find a borrower by mobile number, or by the reference of an application, complaint or dispute',
    access: 'reviewer',
    body: borrowerSearchSchema,
    response: z.object({ borrowerId: idSchema.nullable() }),
  }),
  getMaskedBorrower: defineEndpoint({
    ...BORROWER_ENDPOINT,
    method: 'get',
    path: '/v1/staff/borrowers/{borrowerId}',
    summary: "Get a borrower's masked name and number",
    response: maskedBorrowerSchema,
  }),
  openBorrower: defineEndpoint({
    ...BORROWER_ENDPOINT,
    method: 'post',
    path: '/v1/staff/borrowers/{borrowerId}/opening',
    summary: "Open a borrower's details and list their records",
    response: openedBorrowerSchema,
  }),
  unlockIdentity: defineEndpoint({
    ...BORROWER_ENDPOINT,
    method: 'post',
    path: '/v1/staff/borrowers/{borrowerId}/identity-unlock',
    summary: 'Let a borrower correct a verified name, birth date or PAN',
    body: versionedEditSchema,
    response: emptyResponseSchema,
  }),
};
