import { staffLendersApi } from '@app/core/api/staff-lenders.ts';
import { searchOffers } from '@app/dev/borrowers/steps/offers.ts';
import { SAMPLE_LENDERS } from '@app/dev/stand-ins/lenders/sample-lenders.ts';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';
import { listAuditActions, setUpAdmin, signInNewMember } from '../../support/staff.ts';

const environment = setUpEnvironment();
const admin = setUpAdmin(environment);

const { id: _id, isActive: _isActive, ...sampleSettings } = SAMPLE_LENDERS[0];

function buildSettings() {
  return { ...sampleSettings, endpoint: environment.lenders.getLender('banyan').endpointUrl };
}

function addLender(staff, id, overrides = {}) {
  return staff.call(staffLendersApi.addLender, {
    body: { ...buildSettings(), id, isActive: false, ...overrides },
  });
}

test('adding a lender returns its secret and webhook address', async () => {
  expect(await addLender(admin, 'neem')).toEqual({
    secret: expect.stringMatching(/^whsec_/),
    webhookUrl: `${environment.apiUrl}/v1/lenders/neem/events`,
  });
});

test('a tier priced outside our limits is refused, by its field', async () => {
  const tiers = [{ ...sampleSettings.tiers[0], ratePa: 40 }];
  await expect(addLender(admin, 'costly', { tiers })).rejects.toMatchObject({
    fields: { 'tiers.0.ratePa': expect.any(String) },
  });
});

test('each change to a lender is in the audit log', async () => {
  const editor = await signInNewMember(environment, admin, 'admin');
  const params = { lenderId: 'peepal' };
  await addLender(editor, params.lenderId);
  await editor.call(staffLendersApi.editLender, {
    params,
    body: { expectedVersion: 1, settings: buildSettings() },
  });
  await editor.call(staffLendersApi.setLenderActive, {
    params,
    body: { expectedVersion: 2, isActive: true },
  });
  await editor.call(staffLendersApi.setLenderActive, {
    params,
    body: { expectedVersion: 3, isActive: false },
  });
  await editor.call(staffLendersApi.rotateLenderSecret, {
    params,
    body: { expectedVersion: 4, isCompromised: false },
  });
  expect(await listAuditActions(admin, { staffId: editor.member.id })).toEqual([
    'signed-in',
    'lender-added',
    'lender-edited',
    'lender-activated',
    'lender-paused',
    'lender-secret-rotated',
  ]);
});

test("a lender's failed quote is in its statistics", async () => {
  environment.lenders.getLender('kite').setBehaviour({ availability: 'down' });
  await searchOffers(await createReadyBorrower(environment));
  expect(
    await admin.call(staffLendersApi.listQuoteStats, { params: { lenderId: 'kite' } }),
  ).toMatchObject({
    days: [{ day: '2027-01-12', requestCount: 1, failureCount: 1, lastProblem: 'error-status' }],
  });
});

test('a lender can be saved with as many PIN codes as its rules allow', async () => {
  const pincodePrefixes = Array.from({ length: 20_000 }, (_value, index) => `${110_000 + index}`);
  const rules = { pincodePrefixes };
  await addLender(admin, 'nationwide', { rules });
  await admin.call(staffLendersApi.editLender, {
    params: { lenderId: 'nationwide' },
    body: { expectedVersion: 1, settings: { ...buildSettings(), rules } },
  });
  const { lenders } = await admin.call(staffLendersApi.listLenders);
  expect(lenders.find(({ id }) => id === 'nationwide').rules).toEqual(rules);
});

test.each([
  ['keeps the secret that the lender still uses', false, true],
  ['for a leak ends every earlier secret', true, false],
])('a second rotation %s', async (_name, isCompromised, expectsOffer) => {
  const params = { lenderId: isCompromised ? 'marigold' : 'teal-river' };
  await admin.call(staffLendersApi.rotateLenderSecret, {
    params,
    body: { expectedVersion: 1, isCompromised: false },
  });
  await admin.call(staffLendersApi.rotateLenderSecret, {
    params,
    body: { expectedVersion: 2, isCompromised },
  });
  const { offers } = await searchOffers(await createReadyBorrower(environment));
  expect(offers.some(({ lenderId }) => lenderId === params.lenderId)).toBe(expectsOffer);
});
