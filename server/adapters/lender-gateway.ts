import {
  DELIVERY_TIMEOUT_MS,
  deliveryReplySchema,
  jsonTextSchema,
  QUOTE_TIMEOUT_MS,
  quoteReplySchema,
  type LenderRequest,
} from '@app/core/api/lender-protocol.ts';
import { z } from 'zod';
import type { LenderConnection, LenderFailure, LenderGateway } from '../ports/lender-gateway.ts';
import { encodeRequestBody } from './lender-gateway/request-body.ts';
import { createSignedHeaders, verifySignature } from './lender-gateway/signatures.ts';
import { createFailure, createTransport, type PostResult } from './lender-gateway/transport.ts';

const MAX_REPORTED_ISSUES = 5;

function parseReply<Reply>(
  result: PostResult,
  schema: z.ZodType<Reply>,
): { outcome: 'parsed'; reply: Reply } | LenderFailure {
  if (result.outcome === 'failed') return result;
  if (result.statusCode !== 200) return createFailure('error-status', `HTTP ${result.statusCode}`);
  const parsed = jsonTextSchema.pipe(schema).safeParse(result.text);
  if (parsed.success) return { outcome: 'parsed', reply: parsed.data };
  const problems = parsed.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => `${z.core.toDotPath(path) || 'body'}: ${message}`);
  return createFailure('invalid-reply', problems.join('; '));
}

export function createLenderGateway(): LenderGateway {
  const transport = createTransport();

  async function postSignedRequest(
    { endpointUrl, secrets }: LenderConnection,
    requestId: string,
    request: LenderRequest,
  ): Promise<PostResult> {
    const body = await encodeRequestBody(request);
    return transport.post(endpointUrl, {
      headers: createSignedHeaders(secrets, requestId, body),
      body,
      timeoutMs: request.type === 'quote.requested' ? QUOTE_TIMEOUT_MS : DELIVERY_TIMEOUT_MS,
    });
  }

  return {
    async requestQuote(connection, { reference, tierCode, amount, tenureMonths }) {
      const posted = await postSignedRequest(connection, reference, {
        type: 'quote.requested',
        data: { reference, tierCode, amount, tenureMonths },
      });
      const result = parseReply(posted, quoteReplySchema);
      if (result.outcome === 'failed') return result;
      const { terms } = result.reply;
      return terms ? { outcome: 'quoted', terms } : { outcome: 'declined' };
    },

    async deliverRequest(connection, requestId, request) {
      const posted = await postSignedRequest(connection, requestId, request);
      const result = parseReply(posted, deliveryReplySchema);
      if (result.outcome === 'failed') return result;
      return result.reply.received === requestId
        ? { outcome: 'delivered' }
        : createFailure('invalid-reply', 'received: must equal the webhook-id of the request');
    },

    verifyWebhook: ({ secrets }, webhook) => verifySignature(secrets, webhook),
  };
}
