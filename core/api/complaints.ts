import { z } from 'zod';
import { COMPLAINT_STATUSES } from '../complaints.ts';
import { lenderIdSchema } from '../offers/catalogue.ts';
import { defineEndpoint } from './endpoint.ts';
import { createParagraphField, daySchema, idSchema } from './fields.ts';

export const complaintsErrors = { 'too-many-complaints': 409 } as const;

const MAX_COMPLAINT_LENGTH = 2000;
export const MAX_UNANSWERED_COMPLAINTS = 20;
export const COMPLAINT_LIST_SIZE = 100;

export const complaintInputSchema = z.object({
  /** Null for a complaint about us. */
  lenderId: lenderIdSchema.nullable(),
  description: createParagraphField(MAX_COMPLAINT_LENGTH),
});
export type ComplaintInput = z.infer<typeof complaintInputSchema>;

export const complaintReplySchema = z.object({
  expectedVersion: z.int32().positive(),
  reply: createParagraphField(4000),
});
export type ComplaintReply = z.infer<typeof complaintReplySchema>;

export const complaintSchema = z.object({
  id: idSchema,
  /** Short enough to read out on the phone. */
  referenceNumber: z.number(),
  lenderId: z.string().nullable(),
  lenderName: z.string().nullable(),
  description: z.string(),
  filedOn: daySchema,
  reply: z.string().nullable(),
  repliedOn: daySchema.nullable(),
  status: z.enum(COMPLAINT_STATUSES),
  dueOn: daySchema,
  daysLeft: z.number(),
  ombudsman: z.object({ lastDay: daySchema, isExpired: z.boolean() }).nullable(),
});
export type Complaint = z.infer<typeof complaintSchema>;

export const complaintsApi = {
  listComplaints: defineEndpoint({
    method: 'get',
    path: '/v1/complaints',
    summary: `List the latest ${COMPLAINT_LIST_SIZE} complaints, newest first`,
    access: 'borrower',
    response: z.object({ complaints: z.array(complaintSchema) }),
  }),
  fileComplaint: defineEndpoint({
    method: 'post',
    path: '/v1/complaints',
    summary: 'File a complaint. Repeating one that is unanswered returns the first',
    access: 'borrower',
    body: complaintInputSchema,
    response: complaintSchema,
  }),
  getComplaint: defineEndpoint({
    method: 'get',
    path: '/v1/complaints/{complaintId}',
    summary: 'Get a complaint with its deadline and reply',
    access: 'borrower',
    params: z.object({ complaintId: idSchema }),
    response: complaintSchema,
  }),
};
