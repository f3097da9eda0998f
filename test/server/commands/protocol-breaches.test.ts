// A mock endpoint written from docs/lender-protocol.md, with one step replaced in each case.
import { createHmac } from 'node:crypto';
import { addDays, toDay } from '@app/core/calendar.ts';
import { serveOnLoopback } from '@app/dev/stand-ins/loopback.ts';
import { listProtocolChecks } from '@app/server/commands/check-lender/checks.ts';
import { expect, onTestFinished, test } from 'vitest';
import { buildCharge, buildTerms } from '../../support/offers.ts';

const SIGNING_KEY = Buffer.alloc(32, 'k');

const CONFORMING_STEPS = {
  maxBodyLength: 21 * 1024 * 1024,
  needsSignature: (_type) => true,
  getSignedBody: (body) => body,
  isTimely: (ageSeconds) => Math.abs(ageSeconds) <= 300,
  hasSignature: (signatures, expected) => signatures.includes(expected),
  refuseRequest: () => new Response(null, { status: 401 }),
  isKnownTier: (tierCode) => tierCode === 'protocol-check',
  termOverrides: {},
  acknowledgeDelivery: ({ webhookId }) => Response.json({ received: webhookId }),
};

function isAuthentic(steps, headers, body) {
  const timestamp = headers.get('webhook-timestamp');
  const digest = createHmac('sha256', SIGNING_KEY)
    .update(`${headers.get('webhook-id')}.${timestamp}.${steps.getSignedBody(body)}`)
    .digest('base64');
  const signatures = headers.get('webhook-signature')?.split(' ') ?? [];
  return (
    steps.isTimely(Date.now() / 1000 - timestamp) && steps.hasSignature(signatures, `v1,${digest}`)
  );
}

function quoteTerms(steps, { reference, tierCode }) {
  if (!steps.isKnownTier(tierCode)) return null;
  const validUntil = addDays(toDay(new Date()), 7);
  return buildTerms({ proposalNumber: reference, validUntil, ...steps.termOverrides });
}

function createEndpoint(steps) {
  const storedIds = new Set();
  return async (request) => {
    const body = await request.text();
    if (body.length > steps.maxBodyLength) return new Response(null, { status: 413 });
    const { type, data } = JSON.parse(body);
    if (steps.needsSignature(type) && !isAuthentic(steps, request.headers, body)) {
      return steps.refuseRequest();
    }
    if (type === 'quote.requested') return Response.json({ terms: quoteTerms(steps, data) });
    const webhookId = request.headers.get('webhook-id');
    const isRepeat = storedIds.has(webhookId);
    storedIds.add(webhookId);
    return steps.acknowledgeDelivery({ webhookId, isRepeat });
  };
}

async function findFirstFailedCheck(stepOverrides) {
  const listener = await serveOnLoopback(createEndpoint({ ...CONFORMING_STEPS, ...stepOverrides }));
  onTestFinished(() => listener.stop());
  const secrets = [`whsec_${SIGNING_KEY.toString('base64')}`];
  for (const { name, findProblem } of listProtocolChecks({ endpointUrl: listener.url, secrets })) {
    if ((await findProblem()) !== null) return name;
  }
  return null;
}

test('the conforming endpoint passes every check', async () => {
  expect(await findFirstFailedCheck({})).toBeNull();
});

test.each(['quote.requested', 'application.submitted', 'message.sent', 'application.withdrawn'])(
  'an endpoint fails if it does not verify %s',
  async (unverifiedType) => {
    const needsSignature = (type) => type !== unverifiedType;
    expect(await findFirstFailedCheck({ needsSignature })).toMatch(/^refuses/);
  },
);

test.each([
  [
    'reads only the first signature',
    /two signatures/,
    { hasSignature: (signatures, expected) => signatures[0] === expected },
  ],
  [
    'reads only the last signature',
    /two signatures/,
    { hasSignature: (signatures, expected) => signatures.at(-1) === expected },
  ],
  [
    'accepts a prefix of the signature',
    /empty signature/,
    {
      hasSignature: (signatures, expected) =>
        signatures.some((signature) => expected.startsWith(signature)),
    },
  ],
  [
    'verifies a re-serialised body',
    /exact bytes/,
    { getSignedBody: (body) => JSON.stringify(JSON.parse(body)) },
  ],
  ['accepts a future timestamp', /ahead/, { isTimely: (ageSeconds) => ageSeconds <= 300 }],
  [
    'tolerates 9 minutes',
    /^refuses a timestamp/,
    { isTimely: (ageSeconds) => Math.abs(ageSeconds) <= 540 },
  ],
  [
    'tolerates only 1 minute',
    /^accepts a timestamp/,
    { isTimely: (ageSeconds) => Math.abs(ageSeconds) <= 60 },
  ],
  ['refuses with 500', /^refuses/, { refuseRequest: () => new Response(null, { status: 500 }) }],
  ['quotes for any tier', /unknown tier/, { isKnownTier: () => true }],
  ['quotes another amount', /valid terms/, { termOverrides: { amount: 90_000 } }],
  [
    'quotes a fee above the APR limit',
    /valid terms/,
    { termOverrides: { charges: [buildCharge(12_000)] } },
  ],
  ['omits the agreement', /valid terms/, { termOverrides: { agreementHtml: undefined } }],
  ['replies with over 1 MiB', /valid terms/, { termOverrides: { padding: ' '.repeat(2 ** 20) } }],
  ['reuses a proposal number', /proposal number/, { termOverrides: { proposalNumber: 'PL-1' } }],
  [
    'acknowledges another id',
    /an application and/,
    { acknowledgeDelivery: () => Response.json({ received: 'ok' }) },
  ],
  [
    'acknowledges with 202',
    /an application and/,
    {
      acknowledgeDelivery: ({ webhookId }) =>
        Response.json({ received: webhookId }, { status: 202 }),
    },
  ],
  [
    'refuses a repeated delivery',
    /repeated/,
    {
      acknowledgeDelivery: ({ webhookId, isRepeat }) =>
        Response.json({ received: webhookId }, { status: isRepeat ? 409 : 200 }),
    },
  ],
  ['limits a body to 10 MB', /maximum size/, { maxBodyLength: 10_000_000 }],
])('an endpoint fails if it %s', async (_breach, expectedCheck, stepOverrides) => {
  expect(await findFirstFailedCheck(stepOverrides)).toMatch(expectedCheck);
});
