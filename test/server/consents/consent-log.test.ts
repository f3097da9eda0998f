import { randomUUID } from 'node:crypto';
import { signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import {
  grantConsent,
  hasConsent,
  listConsents,
  recordDisclosure,
  withdrawConsent,
} from '@app/server/features/consents/service.ts';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();
const DISCLOSURE = { recipientKind: 'bureau', recipientName: 'CIBIL', fields: ['name', 'pan'] };
let context;
let userId;
beforeEach(async () => {
  ({ context } = environment);
  ({ userId } = await signIn(environment));
});

test('withdrawing one purpose keeps the other', async () => {
  await withdrawConsent(context, userId, { purpose: 'bureau' });
  expect(await listConsents(context, userId)).toMatchObject([
    { purpose: 'bureau', status: 'withdrawn' },
    { purpose: 'data-use', status: 'granted' },
  ]);
});

test('bureau consent lapses after 180 days', async () => {
  environment.clock.advanceDays(179);
  expect(await hasConsent(context, userId, { purpose: 'bureau' })).toBe(true);
  environment.clock.advanceDays(1);
  expect(await hasConsent(context, userId, { purpose: 'bureau' })).toBe(false);
});

test('consent for one application does not cover another', async () => {
  const scope = { purpose: 'lender-sharing', recipientName: 'Sample Bank' };
  await grantConsent(context, userId, { ...scope, applicationId: randomUUID() });
  expect(await hasConsent(context, userId, { ...scope, applicationId: randomUUID() })).toBe(false);
});

test('a retried disclosure is logged once', async () => {
  const disclosure = { ...DISCLOSURE, idempotencyKey: randomUUID() };
  await recordDisclosure(context, userId, disclosure);
  await recordDisclosure(context, userId, disclosure);
  expect(
    await context.db.selectFrom('disclosures').select('id').where('userId', '=', userId).execute(),
  ).toHaveLength(1);
});

describe.each(['consent_events', 'disclosures'])('%s', (table) => {
  beforeEach(() => recordDisclosure(context, userId, DISCLOSURE));

  test('refuses an update', async () => {
    await expect(
      context.db.updateTable(table).set({ recipientName: 'Other' }).execute(),
    ).rejects.toThrow('append-only');
  });

  test('refuses a delete while the account exists', async () => {
    await expect(context.db.deleteFrom(table).execute()).rejects.toThrow('append-only');
  });
});
