import { ApiError } from '@app/core/api/errors.ts';
import {
  jsonTextSchema,
  lenderEventSchema,
  type EventOutcome,
  type LenderEvent,
} from '@app/core/api/lender-protocol.ts';
import { z } from 'zod';
import { getNow, type Context } from '../../context.ts';
import { createValidationError } from '../../http/errors.ts';
import type { SignedWebhook } from '../../ports/lender-gateway.ts';
import { getLenderConnection } from '../lenders/service.ts';
import { addLenderMessage } from './messages.ts';
import { markDelivered, scheduleDelivery } from './outbox.ts';
import { applyStatusEvent, type EventResult } from './status-events.ts';
import { runOnApplication, type LockedApplication } from './store.ts';

const MAX_WEBHOOK_ID_LENGTH = 200;

const webhookSchema = z.object({
  webhookId: z.string().max(MAX_WEBHOOK_ID_LENGTH),
  body: jsonTextSchema.pipe(lenderEventSchema),
});

export function applyLenderEvent(
  context: Context,
  application: LockedApplication,
  event: LenderEvent,
): Promise<EventResult> {
  return event.status === undefined
    ? addLenderMessage(context, application, event.message)
    : applyStatusEvent(context, application, event);
}

export async function receiveWebhook(
  context: Context,
  lenderId: string,
  webhook: SignedWebhook,
): Promise<EventOutcome> {
  const connection = await getLenderConnection(context, lenderId);
  if (!connection || !context.ports.lenderGateway.verifyWebhook(connection, webhook)) {
    throw new ApiError('unauthenticated');
  }
  const parsed = webhookSchema.safeParse({
    webhookId: webhook.headers['webhook-id'],
    body: new TextDecoder().decode(webhook.body),
  });
  if (!parsed.success) throw createValidationError(parsed.error);
  const { webhookId, body: event } = parsed.data;

  const key = { id: event.applicationId, lenderId };
  return runOnApplication(context, key, async (context, application) => {
    const applicationId = application.id;
    const storedEvent = await context.db
      .insertInto('lender_events')
      .values({ applicationId, webhookId, receivedAt: getNow(context) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!storedEvent) return 'duplicate';
    // Any event shows that the application arrived, even if its acknowledgement was lost.
    if (application.deliveredAt === null) {
      await markDelivered(context, { applicationId, kind: 'application' });
      await scheduleDelivery(context, applicationId);
    }
    const { outcome, problem } = await applyLenderEvent(context, application, event);
    if (problem) {
      await context.db
        .updateTable('lender_events')
        .set({ problem, payload: JSON.stringify(event) })
        .where('id', '=', storedEvent.id)
        .execute();
    }
    return outcome;
  });
}
