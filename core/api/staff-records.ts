// Opening and deciding the records in the queues. An opening is a POST, because it writes to the
// audit log and to the borrower's list of disclosures.
import { z } from 'zod';
import { applicationSummarySchema, eventProblemSchema } from './applications.ts';
import { complaintReplySchema, complaintSchema } from './complaints.ts';
import { disputeSchema, filingSchema } from './disputes.ts';
import { documentSchema } from './documents.ts';
import { defineEndpoint, emptyResponseSchema, fileDownloadSchema } from './endpoint.ts';
import {
  createParagraphField,
  dateField,
  daySchema,
  idSchema,
  languageSchema,
  timestampSchema,
} from './fields.ts';
import { profileSchema } from './profile.ts';
import { versionedEditSchema } from './staff.ts';

const rejectReasonField = createParagraphField(500);

export const documentRejectionSchema = z.object({ reason: rejectReasonField });
export const disputeResolutionSchema = z.object({ closedOn: dateField });
export const disputeRejectionSchema = disputeResolutionSchema.extend({
  rejectReason: rejectReasonField,
});
export const complaintReplyFormSchema = complaintReplySchema.pick({ reply: true });

const borrowerContactSchema = z.object({
  id: idSchema,
  fullName: z.string().nullable(),
  mobile: z.string().nullable(),
  /** The language in which to write a reason or reply. */
  language: languageSchema,
});
export type BorrowerContact = z.infer<typeof borrowerContactSchema>;

const openedRecordShape = { borrower: borrowerContactSchema, version: z.number() };

const openedDocumentSchema = documentSchema.omit({ contentType: true, sizeBytes: true }).extend({
  ...openedRecordShape,
  isCurrent: z.boolean(),
  /** What the document must agree with. */
  profile: profileSchema
    .pick({ birthDate: true, maskedPan: true, pincode: true, employerName: true })
    .nullable(),
});
export type OpenedDocument = z.infer<typeof openedDocumentSchema>;

const openedDisputeSchema = disputeSchema.extend({ ...openedRecordShape, today: daySchema });
export type OpenedDispute = z.infer<typeof openedDisputeSchema>;

const openedComplaintSchema = complaintSchema.extend(openedRecordShape);
export type OpenedComplaint = z.infer<typeof openedComplaintSchema>;

const openedLenderEventSchema = applicationSummarySchema
  .pick({ reference: true, lenderName: true, amount: true, tenureMonths: true, status: true })
  .extend({
    ...openedRecordShape,
    id: idSchema,
    ratePa: z.number(),
    netDisbursed: z.number(),
    disbursedAmount: z.number().nullable(),
    problem: eventProblemSchema,
    /** The event as the lender sent it. */
    payload: z.record(z.string(), z.unknown()),
    receivedAt: timestampSchema,
    closedAt: timestampSchema.nullable(),
  });
export type OpenedLenderEvent = z.infer<typeof openedLenderEventSchema>;

const RECORD_ENDPOINT = {
  method: 'post',
  access: 'reviewer',
  params: z.object({ recordId: idSchema }),
} as const;
const CHANGE_ENDPOINT = {
  ...RECORD_ENDPOINT,
  body: versionedEditSchema,
  response: emptyResponseSchema,
};

export const staffRecordsApi = {
  openDocument: defineEndpoint({
    ...RECORD_ENDPOINT,
    path: '/v1/staff/documents/{recordId}/opening',
    summary: 'Open a document with the details that it must agree with',
    response: openedDocumentSchema,
  }),
  viewDocumentFile: defineEndpoint({
    ...RECORD_ENDPOINT,
    path: '/v1/staff/documents/{recordId}/file',
    summary: "View a document's file",
    response: fileDownloadSchema,
  }),
  verifyDocument: defineEndpoint({
    ...CHANGE_ENDPOINT,
    path: '/v1/staff/documents/{recordId}/verification',
    summary: 'Mark a document as verified',
  }),
  rejectDocument: defineEndpoint({
    ...CHANGE_ENDPOINT,
    path: '/v1/staff/documents/{recordId}/rejection',
    summary: 'Reject a document with a reason',
    body: versionedEditSchema.extend(documentRejectionSchema.shape),
  }),
  openDispute: defineEndpoint({
    ...RECORD_ENDPOINT,
    path: '/v1/staff/disputes/{recordId}/opening',
    summary: 'Open a dispute',
    response: openedDisputeSchema,
  }),
  viewDisputeProof: defineEndpoint({
    ...RECORD_ENDPOINT,
    path: '/v1/staff/disputes/{recordId}/proofs/{proofId}',
    summary: "View a dispute's proof",
    params: RECORD_ENDPOINT.params.extend({ proofId: idSchema }),
    response: fileDownloadSchema,
  }),
  viewDisputeLetter: defineEndpoint({
    ...RECORD_ENDPOINT,
    path: '/v1/staff/disputes/{recordId}/letter',
    summary: "View a dispute's letter to the bureau",
    response: fileDownloadSchema,
  }),
  recordDisputeFiling: defineEndpoint({
    ...CHANGE_ENDPOINT,
    path: '/v1/staff/disputes/{recordId}/filing',
    summary: 'Record the day on which the bureau received a dispute',
    body: versionedEditSchema.extend(filingSchema.shape),
  }),
  resolveDispute: defineEndpoint({
    ...CHANGE_ENDPOINT,
    path: '/v1/staff/disputes/{recordId}/resolution',
    summary: 'Record that the bureau resolved a dispute',
    body: versionedEditSchema.extend(disputeResolutionSchema.shape),
  }),
  rejectDispute: defineEndpoint({
    ...CHANGE_ENDPOINT,
    path: '/v1/staff/disputes/{recordId}/rejection',
    summary: 'Reject a dispute with a reason',
    body: versionedEditSchema.extend(disputeRejectionSchema.shape),
  }),
  openComplaint: defineEndpoint({
    ...RECORD_ENDPOINT,
    path: '/v1/staff/complaints/{recordId}/opening',
    summary: 'Open a complaint',
    response: openedComplaintSchema,
  }),
  replyToComplaint: defineEndpoint({
    ...CHANGE_ENDPOINT,
    path: '/v1/staff/complaints/{recordId}/reply',
    summary: 'Send the final reply to a complaint',
    body: versionedEditSchema.extend(complaintReplyFormSchema.shape),
  }),
  retryDelivery: defineEndpoint({
    ...CHANGE_ENDPOINT,
    path: '/v1/staff/deliveries/{recordId}/retry',
    summary: 'Send an undelivered item to its lender again',
  }),
  closeDelivery: defineEndpoint({
    ...CHANGE_ENDPOINT,
    path: '/v1/staff/deliveries/{recordId}/closure',
    summary: 'Cancel an undelivered item. An undelivered application is withdrawn',
  }),
  openLenderEvent: defineEndpoint({
    ...RECORD_ENDPOINT,
    path: '/v1/staff/lender-events/{recordId}/opening',
    summary: "Open a lender's event with its application",
    response: openedLenderEventSchema,
  }),
  retryLenderEvent: defineEndpoint({
    ...CHANGE_ENDPOINT,
    path: '/v1/staff/lender-events/{recordId}/retry',
    summary: "Apply a lender's event again, and close it if no problem remains",
    response: z.object({ problem: eventProblemSchema.nullable() }),
  }),
  closeLenderEvent: defineEndpoint({
    ...CHANGE_ENDPOINT,
    path: '/v1/staff/lender-events/{recordId}/closure',
    summary: "Close a lender's event and leave its application unchanged",
  }),
};
