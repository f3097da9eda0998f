import { z } from 'zod';
import { HISTORY_MONTH_COUNT } from '../credit/codes.ts';
import { CORRECTIONS } from '../credit/monitoring/correction.ts';
import { DISPUTE_STATUSES } from '../credit/monitoring/dispute-clock.ts';
import { DISPUTE_REASONS } from '../credit/monitoring/dispute-reasons.ts';
import { identityItemSchema, reportItemSchema } from '../credit/monitoring/items.ts';
import { documentSchema, MAX_UPLOAD_BYTES } from './documents.ts';
import { defineEndpoint, emptyResponseSchema, fileDownloadSchema } from './endpoint.ts';
import {
  createLineField,
  createParagraphField,
  dateField,
  daySchema,
  idSchema,
  languageSchema,
  monthSchema,
  sanitizeText,
  timestampSchema,
} from './fields.ts';

export const disputesErrors = {
  'item-not-on-report': 404,
  'dispute-already-open': 409,
  'dispute-already-filed': 409,
  'dispute-not-filed': 409,
  'dispute-closed': 409,
  'too-many-proofs': 409,
} as const;

/** In addition to the open ones, which are all listed. */
export const MAX_LISTED_DISPUTES = 200;
export const MAX_PROOF_COUNT = 3;
export const MAX_NOTE_LENGTH = 1000;

/** A form sends an untouched text field as blank, which counts as absent. */
function allowBlank(field: z.ZodString): z.ZodOptional<z.ZodType<string | undefined, string>> {
  return z
    .string()
    .transform((text) => sanitizeText(text) || undefined)
    .pipe(field.optional())
    .optional();
}

export const disputeFormSchema = z
  .object({
    reason: z.enum(DISPUTE_REASONS, 'dispute-reason-required'),
    /** With `paid-on-time`: the months to dispute. The default is every late month. */
    lateMonths: z.array(monthSchema).max(HISTORY_MONTH_COUNT).optional(),
    note: allowBlank(createParagraphField(MAX_NOTE_LENGTH)),
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== undefined, {
    path: ['note'],
    error: 'dispute-note-required',
  })
  .refine(({ reason, lateMonths }) => reason !== 'paid-on-time' || lateMonths?.length !== 0, {
    path: ['lateMonths'],
    error: 'late-month-required',
  });

const disputeInputSchema = disputeFormSchema.safeExtend({
  item: z.union([
    z.object({ kind: z.enum(['account', 'enquiry']), id: idSchema }),
    identityItemSchema.extend({ value: createLineField(1000) }),
  ]),
});
export type DisputeInput = z.infer<typeof disputeInputSchema>;

export const filingSchema = z.object({
  receivedOn: dateField,
  /** The dispute id that the bureau issued. */
  bureauReference: allowBlank(createLineField(60)),
});
export type Filing = z.infer<typeof filingSchema>;

/** What was disputed, fixed when the dispute is raised. It is stored encrypted. */
const disputeDetailsSchema = z.object({
  item: reportItemSchema,
  note: z.string().nullable(),
  controlNumber: z.string().nullable(),
  reportPulledOn: daySchema,
});
export type DisputeDetails = z.infer<typeof disputeDetailsSchema>;

export const disputeSchema = disputeDetailsSchema.extend({
  id: idSchema,
  reason: z.enum(DISPUTE_REASONS),
  status: z.enum(DISPUTE_STATUSES),
  raisedAt: timestampSchema,
  receivedOn: daySchema.nullable(),
  filedBy: z.enum(['borrower', 'staff']).nullable(),
  bureauReference: z.string().nullable(),
  closedOn: daySchema.nullable(),
  /** `report`: a pull showed the correction, which the bureau made on `closedOn` at the latest. */
  closedBy: z.enum(['staff', 'report']).nullable(),
  rejectReason: z.string().nullable(),
  correction: z.enum(CORRECTIONS).nullable(),
  correctionCheckedOn: daySchema.nullable(),
  /** Null until the bureau has received the dispute. */
  clock: z
    .object({
      deadlineOn: daySchema,
      daysLeft: z.number(),
      daysOverdue: z.number(),
      compensation: z.number(),
    })
    .nullable(),
  /** Null while there is no ground to go to the ombudsman. */
  ombudsman: z.object({ deadlineOn: daySchema, isExpired: z.boolean() }).nullable(),
  proofs: z.array(
    documentSchema.pick({ id: true, contentType: true, sizeBytes: true, uploadedAt: true }),
  ),
  version: z.number(),
});
export type Dispute = z.infer<typeof disputeSchema>;

const letterRecipientSchema = z.enum(['bureau', 'lender']);
export type LetterRecipient = z.infer<typeof letterRecipientSchema>;

const disputeParams = z.object({ disputeId: idSchema });
const proofParams = disputeParams.extend({ proofId: idSchema });

export const disputesApi = {
  listDisputes: defineEndpoint({
    method: 'get',
    path: '/v1/disputes',
    summary: 'List the disputes, open ones first',
    access: 'borrower',
    response: z.object({ disputes: z.array(disputeSchema) }),
  }),
  raiseDispute: defineEndpoint({
    method: 'post',
    path: '/v1/disputes',
    summary: 'Dispute an item of the latest report',
    access: 'borrower',
    body: disputeInputSchema,
    response: disputeSchema,
  }),
  getDispute: defineEndpoint({
    method: 'get',
    path: '/v1/disputes/{disputeId}',
    summary: 'Get a dispute with its clock',
    access: 'borrower',
    params: disputeParams,
    response: z.object({ dispute: disputeSchema, today: daySchema }),
  }),
  cancelDispute: defineEndpoint({
    method: 'delete',
    path: '/v1/disputes/{disputeId}',
    summary: 'Cancel a dispute that has not reached the bureau',
    access: 'borrower',
    params: disputeParams,
    response: emptyResponseSchema,
  }),
  recordOwnFiling: defineEndpoint({
    method: 'put',
    path: '/v1/disputes/{disputeId}/filing',
    summary: 'Record the day on which the bureau received a dispute that the borrower filed',
    access: 'borrower',
    params: disputeParams,
    body: filingSchema,
    response: emptyResponseSchema,
  }),
  removeOwnFiling: defineEndpoint({
    method: 'delete',
    path: '/v1/disputes/{disputeId}/filing',
    summary: 'Undo a filing that the borrower recorded by mistake',
    access: 'borrower',
    params: disputeParams,
    response: emptyResponseSchema,
  }),
  downloadDisputeLetter: defineEndpoint({
    method: 'get',
    path: '/v1/disputes/{disputeId}/letters/{recipient}',
    summary: 'Download the letter to the bureau or, for fraud, to the lender as a PDF',
    access: 'borrower',
    params: disputeParams.extend({ recipient: letterRecipientSchema }),
    query: z.object({ language: languageSchema.default('en') }),
    response: fileDownloadSchema,
  }),
  uploadProof: defineEndpoint({
    method: 'post',
    path: '/v1/disputes/{disputeId}/proofs',
    summary: 'Attach a PDF, JPG or PNG to an open dispute',
    access: 'borrower',
    params: disputeParams,
    rawBody: { maxBytes: MAX_UPLOAD_BYTES },
    response: emptyResponseSchema,
  }),
  downloadProof: defineEndpoint({
    method: 'get',
    path: '/v1/disputes/{disputeId}/proofs/{proofId}',
    summary: 'Download a proof',
    access: 'borrower',
    params: proofParams,
    response: fileDownloadSchema,
  }),
  removeProof: defineEndpoint({
    method: 'delete',
    path: '/v1/disputes/{disputeId}/proofs/{proofId}',
    summary: 'Remove a proof',
    access: 'borrower',
    params: proofParams,
    response: emptyResponseSchema,
  }),
};
