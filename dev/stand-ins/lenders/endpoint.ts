import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  lenderRequestSchema,
  type DeliveryRequest,
  type LenderRequest,
  type QuoteRequest,
} from '@app/core/api/lender-protocol.ts';
import type { LenderTerms } from '@app/core/offers/terms.ts';
import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import type { StateFile } from '../../state-file.ts';
import type { LenderBehaviour, LenderState } from './state.ts';

export interface RequestLog {
  /** The request line, headers and body of every request, refused ones included. */
  rawRequests: string[];
  /** Each request whose signature was valid, repeats included. */
  requests: LenderRequest[];
}

interface EndpointOptions {
  file: StateFile<LenderState>;
  behaviour: LenderBehaviour;
  log: RequestLog;
  quoteTerms: (request: QuoteRequest) => LenderTerms | null;
}

function formatRawRequest({ method, url, rawHeaders }: IncomingMessage, body: string): string {
  return [`${method} ${url}`, ...rawHeaders, body].join('\n');
}

function applyDelivery(state: LenderState, { type, data }: DeliveryRequest): void {
  const { applicationId } = data;
  const application = state.applications[applicationId];
  switch (type) {
    case 'application.submitted':
      state.applications[applicationId] = {
        applicationId,
        reference: data.reference,
        offer: data.offer,
        applicantName: data.applicant.fullName,
        status: state.withdrawals[applicationId] ?? 'submitted',
        messages: [],
        isReplyDue: false,
        replyCount: 0,
        submissionCount: (application?.submissionCount ?? 0) + 1,
        eventCount: 0,
        changedAtMs: Date.now(),
      };
      break;
    case 'application.withdrawn':
      state.withdrawals[applicationId] = data.reason;
      if (application && application.status !== 'disbursed') application.status = data.reason;
      break;
    case 'message.sent':
      if (!application) break;
      application.messages.push(data.text);
      application.isReplyDue = true;
  }
}

/** The lender's side of docs/lender-protocol.md. */
export function createEndpoint(options: EndpointOptions): Hono<{ Bindings: HttpBindings }> {
  const { file, behaviour, log, quoteTerms } = options;

  function handleRequest(requestId: string, request: LenderRequest): object {
    log.requests.push(request);
    if (request.type === 'quote.requested') return { terms: quoteTerms(request.data) };
    if (!file.state.handledRequestIds[requestId]) {
      applyDelivery(file.state, request);
      file.state.handledRequestIds[requestId] = true;
      file.save();
    }
    return { received: requestId };
  }

  const app = new Hono<{ Bindings: HttpBindings }>();
  app.onError((error, http) =>
    http.json({ error: error.message }, error instanceof WebhookVerificationError ? 401 : 400),
  );
  app.all('*', async (http) => {
    const body = await http.req.text();
    log.rawRequests.push(formatRawRequest(http.env.incoming, body));
    if (behaviour.availability === 'down') return http.json({ error: 'unavailable' }, 503);

    const delay = sleep(behaviour.delayMs, undefined, { ref: false });
    const payload = new Webhook(file.state.secret).verify(body, http.req.header());
    const requestId = http.req.header('webhook-id') ?? '';
    const reply = handleRequest(requestId, lenderRequestSchema.parse(payload));
    await (behaviour.availability === 'hanging' ? once(http.env.outgoing, 'close') : delay);
    return http.json(reply);
  });
  return app;
}
