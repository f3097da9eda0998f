import { randomUUID } from 'node:crypto';
import { MAX_LENDER_BODY_BYTES } from '@app/core/api/lender-protocol.ts';
import { createSignedHeaders } from '@app/server/adapters/lender-gateway/signatures.ts';
import { generateLenderSecret, rotateLenderSecret } from '@app/server/features/lenders/service.ts';
import request from 'supertest';
import { beforeAll, describe, expect, test } from 'vitest';
import { createDeliveredApplication, LENDER_ID } from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();
const MINUTE_MS = 60_000;

const getSecret = (lenderId) => environment.lenders.getLender(lenderId).getSecret();

function postWebhook(applicationId, options = {}) {
  const {
    lenderId = LENDER_ID,
    secret = getSecret(LENDER_ID),
    webhookId = randomUUID(),
    skewMs = 0,
    body = JSON.stringify({ applicationId, status: 'approved', ...options.fields }),
    signedBody = body,
    headers = createSignedHeaders([secret], webhookId, signedBody, new Date(Date.now() + skewMs)),
  } = options;
  return request(environment.apiUrl).post(`/v1/lenders/${lenderId}/events`).set(headers).send(body);
}

describe('a refused webhook changes nothing', () => {
  let application;
  beforeAll(async () => {
    application = await createDeliveredApplication(environment);
  });

  test.each([
    ['no signature', 401, () => ({ headers: { 'content-type': 'application/json' } })],
    ['a forged signature', 401, () => ({ secret: generateLenderSecret() })],
    ['a body changed after signing', 401, () => ({ signedBody: '{}' })],
    ['a timestamp 6 minutes old', 401, () => ({ skewMs: -6 * MINUTE_MS })],
    ['a timestamp 6 minutes ahead', 401, () => ({ skewMs: 6 * MINUTE_MS })],
    ['an unknown lender', 401, () => ({ lenderId: 'unknown' })],
    ["another lender's secret", 401, () => ({ secret: getSecret('kite') })],
    [
      "another lender's valid signature",
      404,
      () => ({ lenderId: 'kite', secret: getSecret('kite') }),
    ],
    ['an unknown application', 404, () => ({ fields: { applicationId: randomUUID() } })],
    ['malformed JSON', 400, () => ({ body: '{"status":' })],
    ['a status that only we can set', 400, () => ({ fields: { status: 'withdrawn' } })],
    ['a disbursal without an amount', 400, () => ({ fields: { status: 'disbursed' } })],
    [
      'a counter-offer on an approval',
      400,
      () => ({ fields: { counterOffer: { amount: 50_000 } } }),
    ],
    ['an overlong webhook-id', 400, () => ({ webhookId: 'a'.repeat(201) })],
    [
      'one of our own requests sent back',
      400,
      () => ({ body: JSON.stringify(application.listLenderRequests()[0]) }),
    ],
    ['an oversized body', 413, () => ({ fields: { padding: 'a'.repeat(MAX_LENDER_BODY_BYTES) } })],
  ])('%s gets %i', async (_name, expectedStatus, createOptions) => {
    await postWebhook(application.id, createOptions()).expect(expectedStatus);
    expect(await application.fetchApplication()).toMatchObject({ status: 'submitted' });
  });
});

test('the signature covers the bytes as sent, white space included', async () => {
  const { id } = await createDeliveredApplication(environment);
  const body = JSON.stringify({ message: 'नमस्ते', applicationId: id }, null, 4);
  await postWebhook(id, { body }).expect(200, { outcome: 'applied' });
});

test('a replayed webhook is acknowledged as a duplicate', async () => {
  const { id } = await createDeliveredApplication(environment);
  await postWebhook(id, { webhookId: 'event-1' }).expect(200, { outcome: 'applied' });
  await postWebhook(id, { webhookId: 'event-1' }).expect(200, { outcome: 'duplicate' });
});

describe('after a secret rotation', () => {
  async function rotateSecret(lenderId, options) {
    return rotateLenderSecret(environment.context, { lenderId, expectedVersion: 1 }, options);
  }

  test('both secrets authenticate', async () => {
    const secrets = [getSecret('banyan'), await rotateSecret('banyan')];
    for (const secret of secrets) {
      await postWebhook(randomUUID(), { lenderId: 'banyan', secret }).expect(404);
    }
  });

  test('a compromised secret is refused at once', async () => {
    await rotateSecret('lantern', { isCompromised: true });
    await postWebhook(randomUUID(), { lenderId: 'lantern', secret: getSecret('lantern') }).expect(
      401,
    );
  });
});
