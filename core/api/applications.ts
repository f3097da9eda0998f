import { z } from 'zod';
import { APPLICATION_STATUSES } from '../applications/status.ts';
import { lenderDetailsSchema } from '../offers/catalogue.ts';
import { offerTermsSchema } from '../offers/terms.ts';
import { documentKindSchema } from './documents.ts';
import { defineEndpoint, emptyResponseSchema } from './endpoint.ts';
import { createParagraphField, daySchema, idSchema, timestampSchema } from './fields.ts';
import { MAX_MESSAGE_LENGTH, nextStepSchema } from './lender-protocol.ts';

export const applicationsErrors = {
  'application-already-active': 409,
  'application-not-withdrawable': 409,
  'application-needs-mobile': 409,
  'messaging-closed': 409,
  'message-limit-reached': 409,
} as const;

export const APPLICATION_PAGE_SIZE = 50;

/** For each sender in one thread. */
export const MAX_MESSAGE_COUNT = 200;

const applicationStatusSchema = z.enum(APPLICATION_STATUSES);

export const deliveryKindSchema = z.enum(['application', 'withdrawal', 'expiry', 'message']);
export type DeliveryKind = z.infer<typeof deliveryKindSchema>;

/** `failed` has used up its automatic retries, and waits for the borrower or for operations. */
export const deliveryStatusSchema = z.enum(['pending', 'delivered', 'failed', 'cancelled']);
export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;

/** Why a lender's event is kept for operations. */
export const eventProblemSchema = z.enum([
  'illegal-move',
  'terms-differ',
  'amount-differs',
  'foreign-link',
  'counter-offer-refused',
  'message-limit-reached',
]);
export type EventProblem = z.infer<typeof eventProblemSchema>;

const deliverySchema = z.object({
  status: deliveryStatusSchema,
  failureCount: z.number(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const applicationSummarySchema = z.object({
  id: idSchema,
  reference: z.string(),
  lenderName: z.string(),
  amount: z.number(),
  tenureMonths: z.number(),
  status: applicationStatusSchema,
  isDelivered: z.boolean(),
  nextStep: nextStepSchema.nullable(),
  unreadCount: z.number(),
  submittedAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type ApplicationSummary = z.infer<typeof applicationSummarySchema>;

/** The active applications, newest first. */
export const homeApplicationsSchema = z.array(applicationSummarySchema);

const offerFiguresSchema = offerTermsSchema.extend({
  id: idSchema,
  emi: z.number(),
  apr: z.number(),
  totalCost: z.number(),
  netDisbursed: z.number(),
});
export type OfferFigures = z.infer<typeof offerFiguresSchema>;

const disbursalSchema = z.object({
  disbursedAmount: z.number(),
  disbursedOn: daySchema,
  firstDueOn: daySchema,
  /** The last day of the cooling-off period. */
  coolingOffEndsOn: daySchema,
  /** 0 on the last day, and negative after it. */
  coolingOffDaysLeft: z.number(),
});
export type Disbursal = z.infer<typeof disbursalSchema>;

const applicationSchema = applicationSummarySchema.extend({
  lenderId: z.string(),
  lender: lenderDetailsSchema,
  offer: offerFiguresSchema,
  history: z.array(z.object({ status: applicationStatusSchema, recordedAt: timestampSchema })),
  delivery: deliverySchema,
  withdrawalDelivery: deliverySchema.nullable(),
  /** The day on which an active application expires unless the lender updates it. */
  expiresOn: daySchema.nullable(),
  rejectionReason: z.string().nullable(),
  counterOffer: offerFiguresSchema
    .extend({ isApplied: z.boolean(), isExpired: z.boolean() })
    .nullable(),
  disbursal: disbursalSchema.nullable(),
});
export type Application = z.infer<typeof applicationSchema>;

const messageSchema = z.object({
  /** Increases with each message. */
  id: z.number(),
  sender: z.enum(['borrower', 'lender']),
  body: z.string(),
  isRead: z.boolean(),
  sentAt: timestampSchema,
  /** Null for a lender's message. */
  delivery: deliverySchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

const threadSchema = z.object({
  lenderName: z.string(),
  /** False once the consent to share with this lender has ended. */
  isOpen: z.boolean(),
  messages: z.array(messageSchema),
});
export type Thread = z.infer<typeof threadSchema>;

export const messageInputSchema = z.object({
  /** A retry with the same value adds no second message. */
  requestId: idSchema,
  body: createParagraphField(MAX_MESSAGE_LENGTH),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

const applicationPreviewSchema = z.object({
  lenderName: z.string(),
  documentKinds: z.array(documentKindSchema),
  isIdentityVerified: z.boolean(),
  /** The application made on this offer, or else the active one with the same lender. */
  existingApplication: z.object({ id: idSchema }).nullable(),
});
export type ApplicationPreview = z.infer<typeof applicationPreviewSchema>;

export const applicationInputSchema = z.object({
  offerId: idSchema,
  consent: z.boolean('sharing-consent-required').refine(Boolean, 'sharing-consent-required'),
});

const applicationParams = z.object({ applicationId: idSchema });

export const applicationsApi = {
  previewApplication: defineEndpoint({
    method: 'get',
    path: '/v1/offers/{offerId}/application-preview',
    summary: 'Get what applying for an offer would share',
    access: 'borrower',
    params: z.object({ offerId: idSchema }),
    response: applicationPreviewSchema,
  }),
  submitApplication: defineEndpoint({
    method: 'post',
    path: '/v1/applications',
    summary: 'Apply for an offer. Repeating the request returns the same application',
    access: 'borrower',
    body: applicationInputSchema,
    response: applicationSchema,
  }),
  listApplications: defineEndpoint({
    method: 'get',
    path: '/v1/applications',
    summary: 'List a page of applications, newest first',
    access: 'borrower',
    query: z.object({ pageIndex: z.coerce.number<number>().int().min(0).max(1000).default(0) }),
    response: z.object({ applications: z.array(applicationSummarySchema), hasMore: z.boolean() }),
  }),
  getApplication: defineEndpoint({
    method: 'get',
    path: '/v1/applications/{applicationId}',
    summary: 'Get an application with its history',
    access: 'borrower',
    params: applicationParams,
    response: applicationSchema,
  }),
  withdrawApplication: defineEndpoint({
    method: 'post',
    path: '/v1/applications/{applicationId}/withdraw',
    summary: 'Withdraw an application that the lender has not decided',
    access: 'borrower',
    params: applicationParams,
    response: applicationSchema,
  }),
  retryDeliveries: defineEndpoint({
    method: 'post',
    path: '/v1/applications/{applicationId}/retry',
    summary: 'Send again all that failed to reach the lender',
    access: 'borrower',
    params: applicationParams,
    response: emptyResponseSchema,
  }),
  getThread: defineEndpoint({
    method: 'get',
    path: '/v1/applications/{applicationId}/messages',
    summary: "Get an application's messages, oldest first",
    access: 'borrower',
    params: applicationParams,
    response: threadSchema,
  }),
  sendMessage: defineEndpoint({
    method: 'post',
    path: '/v1/applications/{applicationId}/messages',
    summary: 'Send a message to the lender',
    access: 'borrower',
    params: applicationParams,
    body: messageInputSchema,
    response: threadSchema,
  }),
  markMessagesRead: defineEndpoint({
    method: 'post',
    path: '/v1/applications/{applicationId}/messages/read',
    summary: 'Mark the messages up to and including an id as read',
    access: 'borrower',
    params: applicationParams,
    body: z.object({ toId: z.int().positive() }),
    response: emptyResponseSchema,
  }),
};
