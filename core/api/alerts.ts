import { z } from 'zod';
import { CLAIM_VERDICTS } from '../credit/monitoring/claims.ts';
import { ALERT_CAUSES, ALERT_KINDS, ALERT_STATUSES } from '../credit/monitoring/findings.ts';
import { reportItemSchema } from '../credit/monitoring/items.ts';
import { TIPS } from '../credit/monitoring/tips.ts';
import { disputeSchema } from './disputes.ts';
import { defineEndpoint, emptyResponseSchema } from './endpoint.ts';
import { daySchema, idSchema, timestampSchema } from './fields.ts';

export const alertsErrors = {
  'item-disputed-as-not-mine': 409,
  'denial-blocked-by-dispute': 409,
} as const;

/** In addition to those that need an answer, which are all listed. */
export const MAX_LISTED_ALERTS = 200;

const alertSchema = z.object({
  id: idSchema,
  kind: z.enum(ALERT_KINDS),
  cause: z.enum(ALERT_CAUSES),
  /** As it was reported when the alert was raised. */
  item: reportItemSchema,
  status: z.enum(ALERT_STATUSES),
  /** The latest report no longer shows the cause, so the alert needs no answer. */
  isCleared: z.boolean(),
  /** The borrower's own application that probably explains a new enquiry or account. */
  applicationId: idSchema.nullable(),
  /** The day on which the borrower says that the account closed. */
  claimedClosedOn: daySchema.nullable(),
  dispute: disputeSchema.pick({ id: true, status: true }).nullable(),
  createdAt: timestampSchema,
});
export type Alert = z.infer<typeof alertSchema>;

export function needsAnswer({ status, isCleared }: Pick<Alert, 'status' | 'isCleared'>): boolean {
  return status === 'open' && !isCleared;
}

export const alertSummarySchema = z.object({
  openCount: z.number(),
  newest: z
    .object({ id: idSchema, cause: z.enum(ALERT_CAUSES), occurredOn: daySchema.nullable() })
    .nullable(),
});
export type AlertSummary = z.infer<typeof alertSummarySchema>;

const alertListSchema = z.object({
  alerts: z.array(alertSchema),
  openCount: z.number(),
  /** The most relevant to these alerts first. */
  tips: z.array(z.enum(TIPS)),
  latestReport: z.object({ pulledOn: daySchema, isBaseline: z.boolean() }).nullable(),
});
export type AlertList = z.infer<typeof alertListSchema>;

const itemStatesSchema = z.object({
  ownItemIds: z.array(z.string()),
  openDisputes: z.array(
    disputeSchema.pick({ id: true, status: true, reason: true }).extend({ itemId: z.string() }),
  ),
  claims: z.array(z.object({ accountId: idSchema.nullable(), verdict: z.enum(CLAIM_VERDICTS) })),
});
export type ItemStates = z.infer<typeof itemStatesSchema>;

export const alertsApi = {
  listAlerts: defineEndpoint({
    method: 'get',
    path: '/v1/alerts',
    summary: 'List the alerts, those that need an answer first, with identity-protection tips',
    access: 'borrower',
    response: alertListSchema,
  }),
  answerAlert: defineEndpoint({
    method: 'put',
    path: '/v1/alerts/{alertId}/status',
    summary: 'Answer an alert: `disputed` raises a dispute, and `open` undoes any answer',
    access: 'borrower',
    params: z.object({ alertId: idSchema }),
    body: z.object({ status: z.enum(ALERT_STATUSES) }),
    response: alertSchema,
  }),
  getItemStates: defineEndpoint({
    method: 'get',
    path: '/v1/report-items',
    summary: 'Get which items of the report are marked as own, disputed or claimed as closed',
    access: 'borrower',
    response: itemStatesSchema,
  }),
  markItem: defineEndpoint({
    method: 'put',
    path: '/v1/report-items/{itemId}',
    summary: "Mark an account or enquiry as the borrower's own, or remove the mark",
    access: 'borrower',
    params: z.object({ itemId: idSchema }),
    body: z.object({ isMine: z.boolean() }),
    response: emptyResponseSchema,
  }),
};
