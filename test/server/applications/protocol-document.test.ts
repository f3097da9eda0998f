// Keeps the examples of docs/lender-protocol.md true. A block's info string names its shape.
import { readFileSync } from 'node:fs';
import {
  deliveryReplySchema,
  lenderEventSchema,
  lenderRequestSchema,
  quoteReplySchema,
} from '@app/core/api/lender-protocol.ts';
import { createSignedHeaders } from '@app/server/adapters/lender-gateway/signatures.ts';
import { expect, test } from 'vitest';

const markdown = readFileSync('docs/lender-protocol.md', 'utf8');

test.each([
  ['request', 4, lenderRequestSchema],
  ['quote-reply', 1, quoteReplySchema],
  ['delivery-reply', 1, deliveryReplySchema],
  ['event', 4, lenderEventSchema],
])('each %s example is valid and has no unknown field', (shape, expectedCount, schema) => {
  const blocks = markdown.matchAll(new RegExp('```json ' + shape + '\\n(.*?)```', 'gs'));
  const examples = [...blocks].map(([, json]) => JSON.parse(json));
  expect(examples).toHaveLength(expectedCount);
  expect(examples.map((example) => schema.parse(example))).toMatchObject(examples);
});

test('the worked signature is the one that the gateway computes', () => {
  const readValue = (name) => new RegExp(`^${name}: +(.+)$`, 'm').exec(markdown)[1];
  const signedAt = new Date(readValue('webhook-timestamp') * 1000);
  const headers = createSignedHeaders(
    [readValue('secret')],
    readValue('webhook-id'),
    readValue('body'),
    signedAt,
  );
  expect(headers['webhook-signature']).toBe(readValue('webhook-signature'));
});
