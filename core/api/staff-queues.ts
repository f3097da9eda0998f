// What waits for staff. No reply here holds an unmasked personal detail or a borrower's own words.
import { z } from 'zod';
import { DISPUTE_REASONS } from '../credit/monitoring/dispute-reasons.ts';
import { deliveryKindSchema, deliveryStatusSchema, eventProblemSchema } from './applications.ts';
import { documentKindSchema } from './documents.ts';
import { defineEndpoint } from './endpoint.ts';
import { daySchema, idSchema } from './fields.ts';

/** Counting stops here, so that its cost does not grow with the backlog. */
export const MAX_QUEUE_COUNT = 200;

export const queueNameSchema = z.enum([
  'documents',
  'disputes-to-file',
  'disputes-with-bureau',
  'complaints',
  'deliveries',
  'lender-events',
]);
export type QueueName = z.infer<typeof queueNameSchema>;

export const maskedBorrowerSchema = z.object({
  id: idSchema,
  maskedName: z.string().nullable(),
  maskedMobile: z.string().nullable(),
});
export type MaskedBorrower = z.infer<typeof maskedBorrowerSchema>;

const queueItemSchema = z.object({
  id: idSchema,
  borrower: maskedBorrowerSchema,
  queuedOn: daySchema,
  /** 0 on the last day, and negative once overdue. */
  daysLeft: z.number(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

const queueQuerySchema = z.object({
  /** The `nextCursor` of the previous page. */
  cursor: z
    .string()
    .regex(/^\d{1,16}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
    .optional(),
  borrowerId: idSchema.optional(),
});
export type QueueQuery = z.infer<typeof queueQuerySchema>;

const pageSchema = z.object({ nextCursor: z.string().nullable() });
const disputePageSchema = pageSchema.extend({
  items: z.array(queueItemSchema.extend({ reason: z.enum(DISPUTE_REASONS) })),
});
const applicationItemSchema = queueItemSchema.extend({
  reference: z.string(),
  lenderName: z.string(),
});

const deliveryItemSchema = applicationItemSchema.extend({
  kind: deliveryKindSchema,
  status: deliveryStatusSchema,
  failureCount: z.number(),
  lastFailure: z.string().nullable(),
  version: z.number(),
});
export type DeliveryItem = z.infer<typeof deliveryItemSchema>;

const overviewSchema = z.object({
  today: daySchema,
  activeLenderCount: z.number(),
  queues: z.array(
    z.object({ name: queueNameSchema, waitingCount: z.number(), overdueCount: z.number() }),
  ),
});
export type Overview = z.infer<typeof overviewSchema>;

const QUEUE_ENDPOINT = { method: 'get', access: 'reviewer', query: queueQuerySchema } as const;

export const staffQueuesApi = {
  getOverview: defineEndpoint({
    method: 'get',
    path: '/v1/staff/overview',
    summary: `Count what waits and what is overdue in each queue, up to ${MAX_QUEUE_COUNT}`,
    access: 'reviewer',
    response: overviewSchema,
  }),
  listDocuments: defineEndpoint({
    ...QUEUE_ENDPOINT,
    path: '/v1/staff/queues/documents',
    summary: 'List a page of the documents to review, oldest first',
    response: pageSchema.extend({
      items: z.array(queueItemSchema.extend({ kind: documentKindSchema })),
    }),
  }),
  listDisputesToFile: defineEndpoint({
    ...QUEUE_ENDPOINT,
    path: '/v1/staff/queues/disputes-to-file',
    summary: 'List a page of the disputes that the bureau has yet to receive, oldest first',
    response: disputePageSchema,
  }),
  listDisputesWithBureau: defineEndpoint({
    ...QUEUE_ENDPOINT,
    path: '/v1/staff/queues/disputes-with-bureau',
    summary: "List a page of the disputes that await the bureau's answer, oldest first",
    response: disputePageSchema,
  }),
  listComplaints: defineEndpoint({
    ...QUEUE_ENDPOINT,
    path: '/v1/staff/queues/complaints',
    summary: 'List a page of the unanswered complaints, oldest first',
    response: pageSchema.extend({
      items: z.array(
        queueItemSchema.extend({ referenceNumber: z.number(), lenderName: z.string().nullable() }),
      ),
    }),
  }),
  listDeliveries: defineEndpoint({
    ...QUEUE_ENDPOINT,
    path: '/v1/staff/queues/deliveries',
    summary: 'List a page of what has failed to reach a lender, oldest first',
    response: pageSchema.extend({ items: z.array(deliveryItemSchema) }),
  }),
  listLenderEvents: defineEndpoint({
    ...QUEUE_ENDPOINT,
    path: '/v1/staff/queues/lender-events',
    summary: "List a page of the lenders' events that have a problem, oldest first",
    response: pageSchema.extend({
      items: z.array(applicationItemSchema.extend({ problem: eventProblemSchema })),
    }),
  }),
};
