import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@app/core/calendar.ts';
import {
  addLender,
  editLender,
  getLenderConnection,
  listLenderSettings,
  matchTrialProfile,
  rotateLenderSecret,
  setLenderActive,
} from '@app/server/features/lenders/service.ts';
import { afterEach, expect, test, vi } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { buildCatalogueEntry } from '../../support/offers.ts';

const environment = setUpEnvironment();
afterEach(() => vi.useRealTimers());

function buildSettings() {
  const { id, secret, isActive, ...settings } = buildCatalogueEntry();
  return settings;
}

async function createLender(lenderId: string = randomUUID()) {
  const secret = await addLender(environment.context, {
    ...buildSettings(),
    id: lenderId,
    isActive: false,
  });
  return { lenderId, expectedVersion: 1, secret };
}

async function listSecrets(lenderId: string) {
  return (await getLenderConnection(environment.context, lenderId))?.secrets;
}

test('a new lender signs with the secret that staff were shown', async () => {
  const { lenderId, secret } = await createLender();
  expect(await listSecrets(lenderId)).toEqual([secret]);
});

test('refuses an id that is taken', async () => {
  await expect(createLender('kite')).rejects.toThrow('lender-exists');
});

test('an edit is stored under the next version', async () => {
  const lender = await createLender();
  await editLender(environment.context, lender, { ...buildSettings(), coolingOffDays: 14 });
  expect(await listLenderSettings(environment.context)).toContainEqual({
    ...buildSettings(),
    id: lender.lenderId,
    isActive: false,
    coolingOffDays: 14,
    version: 2,
  });
});

test('refuses an edit of an older version', async () => {
  const lender = await createLender();
  await editLender(environment.context, lender, buildSettings());
  await expect(setLenderActive(environment.context, lender, true)).rejects.toThrow('edit-conflict');
});

test('refuses an edit of an unknown lender', async () => {
  const target = { lenderId: 'unknown', expectedVersion: 1 };
  await expect(setLenderActive(environment.context, target, true)).rejects.toThrow('not-found');
});

test('both secrets are valid after a rotation, the new one first', async () => {
  const lender = await createLender();
  const newSecret = await rotateLenderSecret(environment.context, lender);
  expect(await listSecrets(lender.lenderId)).toEqual([newSecret, lender.secret]);
});

test('the previous secret expires after three days of real time', async () => {
  const lender = await createLender();
  const newSecret = await rotateLenderSecret(environment.context, lender);
  vi.setSystemTime(Date.now() + 3 * DAY_MS);
  expect(await listSecrets(lender.lenderId)).toEqual([newSecret]);
});

test('a compromised secret expires at once, even on a host whose clock is behind', async () => {
  const lender = await createLender();
  const newSecret = await rotateLenderSecret(environment.context, lender, { isCompromised: true });
  vi.setSystemTime(Date.now() - 5000);
  expect(await listSecrets(lender.lenderId)).toEqual([newSecret]);
});

test("a made-up profile gives each lender's tier or reasons", async () => {
  const results = await matchTrialProfile(environment.context, {
    score: 718,
    monthlyIncome: 60_000,
    employmentType: 'salaried',
    pincode: '110001',
    worstRecentDpd: 0,
    existingEmis: 0,
    amount: 200_000,
    tenureMonths: 36,
  });
  expect(Object.fromEntries(results.map(({ id, match }) => [id, match]))).toMatchObject({
    'teal-river': { tier: { code: 'B' } },
    banyan: { reasons: [{ code: 'score-too-low', limit: 750 }] },
    monsoon: { reasons: [{ code: 'pincode' }] },
  });
});

test("listing the lenders again does not parse a lender's rules again", async () => {
  const [first] = await listLenderSettings(environment.context);
  const [second] = await listLenderSettings(environment.context);
  expect(second.rules).toBe(first.rules);
});
