import { randomUUID } from 'node:crypto';
import { buildPath } from '@app/core/api/endpoint.ts';
import { lenderProtocolApi, type EventOutcome } from '@app/core/api/lender-protocol.ts';
import { Webhook } from 'standardwebhooks';
import type { StateFile } from '../../state-file.ts';
import type { EventPayload, LenderBehaviour, LenderState } from './state.ts';

const WEBHOOK_TIMEOUT_MS = 15_000;

/** `refused` is a 4xx, which is not retried. `unacknowledged` will be retried. */
export type WebhookOutcome = EventOutcome | 'refused' | 'unacknowledged';

export interface WebhookSender {
  /** Resolves with the outcome of the first attempt. */
  sendEvent(event: EventPayload, webhookId?: string): Promise<WebhookOutcome>;
  retryUnacknowledgedEvents(): Promise<void>;
}

export function buildWebhookUrl(apiUrl: string, lenderId: string): string {
  return apiUrl + buildPath(lenderProtocolApi.receiveLenderEvent, { lenderId });
}

export function createWebhookSender(
  webhookUrl: string,
  file: StateFile<LenderState>,
  behaviour: LenderBehaviour,
): WebhookSender {
  const inFlightIds = new Set<string>();

  async function postEvent(webhookId: string, event: EventPayload): Promise<WebhookOutcome> {
    const body = JSON.stringify(event);
    const signedAt = new Date();
    const response = await fetch(webhookUrl, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'webhook-id': webhookId,
        'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
        'webhook-signature': new Webhook(file.state.secret).sign(webhookId, signedAt, body),
      },
      body,
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    });
    const reply = await response.json();
    if (response.ok) return lenderProtocolApi.receiveLenderEvent.response.parse(reply).outcome;
    return response.status >= 500 || response.status === 429 ? 'unacknowledged' : 'refused';
  }

  async function attemptDelivery(webhookId: string, event: EventPayload): Promise<WebhookOutcome> {
    inFlightIds.add(webhookId);
    const outcome = await postEvent(webhookId, event).catch(() => 'unacknowledged' as const);
    inFlightIds.delete(webhookId);
    if (outcome !== 'unacknowledged') {
      Reflect.deleteProperty(file.state.unacknowledgedEvents, webhookId);
      file.save();
    }
    return outcome;
  }

  return {
    async sendEvent(event, webhookId = randomUUID()) {
      file.state.unacknowledgedEvents[webhookId] = event;
      file.save();
      const outcome = await attemptDelivery(webhookId, event);
      if (behaviour.isRepeating) await attemptDelivery(webhookId, event);
      return outcome;
    },
    async retryUnacknowledgedEvents() {
      const dueEvents = Object.entries(file.state.unacknowledgedEvents).filter(
        ([webhookId]) => !inFlightIds.has(webhookId),
      );
      for (const [webhookId, event] of dueEvents) await attemptDelivery(webhookId, event);
    },
  };
}
