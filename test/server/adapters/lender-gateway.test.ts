import { randomUUID } from 'node:crypto';
import { MAX_LENDER_BODY_BYTES } from '@app/core/api/lender-protocol.ts';
import { SAMPLE_LENDERS } from '@app/dev/stand-ins/lenders/sample-lenders.ts';
import { buildSampleTerms } from '@app/dev/stand-ins/lenders/sample-terms.ts';
import { serveOnLoopback } from '@app/dev/stand-ins/loopback.ts';
import { createLenderGateway } from '@app/server/adapters/lender-gateway.ts';
import { generateLenderSecret } from '@app/server/features/lenders/service.ts';
import { Webhook } from 'standardwebhooks';
import { describe, expect, onTestFinished, test } from 'vitest';

const gateway = createLenderGateway();
const quoteRequest = {
  reference: randomUUID(),
  tierCode: 'PRIME',
  amount: 100_000,
  tenureMonths: 12,
};
const terms = buildSampleTerms(SAMPLE_LENDERS[0], quoteRequest, '2027-01-12');

async function serveLender(handleRequest, secrets = [generateLenderSecret()]) {
  const listener = await serveOnLoopback(handleRequest);
  onTestFinished(() => listener.stop());
  return { endpointUrl: listener.url, secrets };
}

async function requestQuoteFrom(handleRequest) {
  return gateway.requestQuote(await serveLender(handleRequest), quoteRequest);
}

describe('requestQuote', () => {
  test('returns the terms of a valid reply', async () => {
    const result = await requestQuoteFrom(() => Response.json({ terms }));
    expect(result).toEqual({ outcome: 'quoted', terms });
  });

  test('reads null terms as a decline', async () => {
    const result = await requestQuoteFrom(() => Response.json({ terms: null }));
    expect(result).toEqual({ outcome: 'declined' });
  });

  test('sends the four quote fields and drops any other', async () => {
    let body;
    const connection = await serveLender(async (request) => {
      body = await request.json();
      return Response.json({ terms });
    });
    await gateway.requestQuote(connection, { ...quoteRequest, score: 780 });
    expect(body).toEqual({ type: 'quote.requested', data: quoteRequest });
  });

  test('signs as the Standard Webhooks library does, under each secret of a rotation', async () => {
    let headers, body;
    const secrets = [generateLenderSecret(), generateLenderSecret()];
    const connection = await serveLender(async (request) => {
      headers = Object.fromEntries(request.headers);
      body = await request.text();
      return Response.json({ terms });
    }, secrets);
    await gateway.requestQuote(connection, quoteRequest);
    const signedAt = new Date(headers['webhook-timestamp'] * 1000);
    const expectedSignatures = secrets.map((secret) =>
      new Webhook(secret).sign(headers['webhook-id'], signedAt, body),
    );
    expect(headers['webhook-signature'].split(' ')).toEqual(expectedSignatures);
  });

  test('names the field that a reply gets wrong', async () => {
    const result = await requestQuoteFrom(() =>
      Response.json({ terms: { ...terms, ratePa: '12' } }),
    );
    expect(result).toMatchObject({
      failure: 'invalid-reply',
      detail: expect.stringMatching(/^terms\.ratePa: /),
    });
  });

  test('refuses a reply that is not JSON without quoting it', async () => {
    const result = await requestQuoteFrom(() => new Response('<h1>ABCPV1234K</h1>'));
    expect(result).toMatchObject({ failure: 'invalid-reply', detail: 'body: must be valid JSON' });
  });

  test('refuses a reply above the size limit', async () => {
    const padding = ' '.repeat(MAX_LENDER_BODY_BYTES);
    const result = await requestQuoteFrom(() => Response.json({ terms, padding }));
    expect(result).toMatchObject({
      failure: 'invalid-reply',
      detail: 'reply exceeds 1048576 bytes',
    });
  });

  test('times out on a reply that starts and never ends', async () => {
    const body = new ReadableStream({
      start: (controller) => controller.enqueue(Buffer.from('{')),
    });
    expect(await requestQuoteFrom(() => new Response(body))).toMatchObject({ failure: 'timeout' });
  });

  test('follows no redirect', async () => {
    const target = await serveLender(() => Response.json({ terms }));
    const result = await requestQuoteFrom(() => Response.redirect(target.endpointUrl, 307));
    expect(result).toMatchObject({ failure: 'error-status', detail: 'HTTP 307' });
  });

  test('reports a reset connection as unreachable', async () => {
    const result = await requestQuoteFrom((_request, { incoming }) => {
      incoming.socket.destroy();
      return new Response();
    });
    expect(result).toMatchObject({ failure: 'unreachable' });
  });

  test('reuses connections', async () => {
    const sockets = new Set();
    const connection = await serveLender((_request, { incoming }) => {
      sockets.add(incoming.socket);
      return Response.json({ terms });
    });
    for (let index = 0; index < 10; index++) await gateway.requestQuote(connection, quoteRequest);
    expect(sockets.size).toBeLessThanOrEqual(2);
  });
});

describe('deliverRequest', () => {
  const withdrawal = {
    type: 'application.withdrawn',
    data: { applicationId: randomUUID(), reason: 'withdrawn' },
  };

  test('succeeds when the reply echoes the request id', async () => {
    const connection = await serveLender(() => Response.json({ received: 'request-1' }));
    const result = await gateway.deliverRequest(connection, 'request-1', withdrawal);
    expect(result).toEqual({ outcome: 'delivered' });
  });

  test.each(['आशा वर्मा', '"contentBase64":"', '\\"contentBase64'])(
    'sends the exact JSON of an application with documents from %s',
    async (fullName) => {
      const documents = [1000, 0, 1001].map((byteCount) => ({
        kind: 'pan',
        contentBase64: Buffer.alloc(byteCount, byteCount % 256).toString('base64'),
      }));
      const submission = {
        type: 'application.submitted',
        data: { applicant: { fullName }, documents },
      };
      let body;
      const connection = await serveLender(async (request) => {
        body = await request.text();
        return Response.json({ received: 'request-1' });
      });
      await gateway.deliverRequest(connection, 'request-1', submission);
      expect(body).toBe(JSON.stringify(submission));
    },
  );

  test('fails on a 200 that acknowledges another request', async () => {
    const connection = await serveLender(() => Response.json({ received: 'request-2' }));
    const result = await gateway.deliverRequest(connection, 'request-1', withdrawal);
    expect(result).toMatchObject({ failure: 'invalid-reply' });
  });
});
