import { offersApi } from '@app/core/api/offers.ts';
import { getStartOfDay } from '@app/core/calendar.ts';
import type { ApiClient } from '@app/dev/borrowers/api-client.ts';
import { uploadDocument, uploadDocuments } from '@app/dev/borrowers/steps/documents.ts';
import { searchOffers } from '@app/dev/borrowers/steps/offers.ts';
import { registerBorrower, signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { reviewDocument } from '@app/server/features/documents/service.ts';
import { beforeEach, expect, test } from 'vitest';
import { setUpEnvironment, TEST_START_TIME } from '../../support/environment.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';

const environment = setUpEnvironment();
beforeEach(() => environment.clock.setTime(TEST_START_TIME));

async function getGate(borrower: ApiClient) {
  return (await borrower.call(offersApi.getOffers)).gate;
}

test('a profile is the first gate', async () => {
  const session = await signIn(environment);
  expect(await getGate(session)).toEqual({ kind: 'profile' });
  await expect(searchOffers(session)).rejects.toThrow('profile-required');
});

test('eligibility comes before documents', async () => {
  const borrower = await registerBorrower(environment, { monthlyIncome: 14_999 });
  expect(await getGate(borrower)).toEqual({ kind: 'eligibility', gaps: ['income-too-low'] });
  await expect(searchOffers(borrower)).rejects.toThrow('not-eligible');
});

test('documents come before the bureau result', async () => {
  const borrower = await registerBorrower(environment);
  expect(await getGate(borrower)).toEqual({ kind: 'documents', missingKinds: ['pan', 'address'] });
  await expect(searchOffers(borrower)).rejects.toThrow('documents-required');
});

test('a bureau result is the last gate', async () => {
  const borrower = await registerBorrower(environment);
  await uploadDocuments(borrower);
  expect(await getGate(borrower)).toEqual({ kind: 'bureau-result', isOutdated: false });
  await expect(searchOffers(borrower)).rejects.toThrow('bureau-result-required');
});

test('a rejected document does not count, nor does the one that it replaced', async () => {
  const borrower = await createReadyBorrower(environment);
  const { id } = await uploadDocument(borrower, 'address');
  await reviewDocument(environment.context, id, {
    expectedVersion: 1,
    status: 'rejected',
    reason: 'Blurred',
  });
  expect(await getGate(borrower)).toEqual({ kind: 'documents', missingKinds: ['address'] });
});

test.each([
  ['2027-02-28', null],
  ['2027-03-01', { kind: 'bureau-result', isOutdated: true }],
])("on %s January's result leaves the gate %j", async (day, expectedGate) => {
  const borrower = await createReadyBorrower(environment);
  environment.clock.setTime(getStartOfDay(day));
  expect(await getGate(borrower)).toEqual(expectedGate);
});
