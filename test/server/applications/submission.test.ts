import { applicationsApi } from '@app/core/api/applications.ts';
import { offersApi } from '@app/core/api/offers.ts';
import { profileApi } from '@app/core/api/profile.ts';
import { addDays, addMonths } from '@app/core/calendar.ts';
import {
  applyForLoan,
  applyForOffer,
  getApplication,
  withdrawApplication,
} from '@app/dev/borrowers/steps/applications.ts';
import { requestOffer } from '@app/dev/borrowers/steps/offers.ts';
import { listConsents } from '@app/server/features/consents/service.ts';
import { expect, test } from 'vitest';
import { createApplication, LENDER_ID, LENDER_NAME } from '../../support/applications.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';

const environment = setUpEnvironment();

async function createOffer(profileOverrides) {
  const borrower = await createReadyBorrower(environment, profileOverrides);
  const { id: offerId } = await requestOffer(borrower, { lenderId: LENDER_ID });
  return { borrower, offerId };
}

async function listApplicationIds(borrower) {
  const { applications } = await borrower.call(applicationsApi.listApplications);
  return applications.map(({ id }) => id);
}

test('a new application is submitted, on the terms of its offer, and not yet delivered', async () => {
  const { borrower, offerId } = await createOffer();
  expect(await applyForOffer(borrower, offerId)).toMatchObject({
    status: 'submitted',
    reference: expect.stringMatching(/^[2-9B-Z]{5}-[2-9B-Z]{5}$/),
    lenderName: LENDER_NAME,
    offer: { amount: 200_000, tenureMonths: 36, ratePa: 12.25, emi: 6667, netDisbursed: 197_640 },
    isDelivered: false,
    history: [{ status: 'submitted' }],
  });
});

test('applying records a consent for that lender', async () => {
  const { id, borrower } = await createApplication(environment);
  expect(await listConsents(environment.context, borrower.userId)).toContainEqual(
    expect.objectContaining({ applicationId: id, recipientName: LENDER_NAME, status: 'granted' }),
  );
});

test.each([false, undefined, 'true'])(
  'refuses an application whose consent is %j',
  async (consent) => {
    const { borrower, offerId } = await createOffer();
    await expect(
      borrower.call(applicationsApi.submitApplication, { body: { offerId, consent } }),
    ).rejects.toMatchObject({ fields: { consent: 'sharing-consent-required' } });
  },
);

test('concurrent requests for one offer make one application', async () => {
  const { borrower, offerId } = await createOffer();
  const replies = await Promise.all(
    Array.from({ length: 4 }, () => applyForOffer(borrower, offerId)),
  );
  expect(await listApplicationIds(borrower)).toEqual([...new Set(replies.map(({ id }) => id))]);
  expect(await listApplicationIds(borrower)).toHaveLength(1);
});

test('a second active application with a lender is refused and leaves its offer open', async () => {
  const { borrower } = await createApplication(environment);
  const { id: offerId } = await requestOffer(borrower, { lenderId: LENDER_ID, amount: 100_000 });
  await expect(applyForOffer(borrower, offerId)).rejects.toMatchObject({
    code: 'application-already-active',
    params: { lenderName: LENDER_NAME },
  });
  expect(await borrower.call(offersApi.getOffer, { params: { offerId } })).toMatchObject({
    status: 'open',
  });
});

test('another lender takes an application meanwhile, and the list is newest first', async () => {
  const { id, borrower } = await createApplication(environment);
  const second = await applyForLoan(borrower, { lenderId: 'marigold' });
  expect(await listApplicationIds(borrower)).toEqual([second.id, id]);
});

test('the same lender takes a new application after a withdrawal', async () => {
  const { id, borrower } = await createApplication(environment);
  await withdrawApplication(borrower, id);
  expect(await applyForLoan(borrower, { lenderId: LENDER_ID })).toMatchObject({
    status: 'submitted',
  });
});

test('refuses an expired offer', async () => {
  const { borrower, offerId } = await createOffer();
  environment.clock.advanceDays(8);
  await expect(applyForOffer(borrower, offerId)).rejects.toMatchObject({ code: 'offer-expired' });
});

test('refuses an offer made on an earlier profile', async () => {
  const { borrower, offerId } = await createOffer();
  await borrower.call(profileApi.saveProfile, {
    body: { ...borrower.profile, monthlyIncome: 30_000 },
  });
  await expect(applyForOffer(borrower, offerId)).rejects.toMatchObject({ code: 'offer-void' });
});

test('refuses a borrower who has turned 59 since the offer', async () => {
  const birthDate = addMonths(addDays(environment.clock.getToday(), 1), -59 * 12);
  const { borrower, offerId } = await createOffer({ birthDate });
  environment.clock.advanceDays(1);
  await expect(applyForOffer(borrower, offerId)).rejects.toMatchObject({ code: 'not-eligible' });
});

test('the preview lists the documents that would be sent', async () => {
  const { borrower, offerId } = await createOffer();
  expect(await borrower.call(applicationsApi.previewApplication, { params: { offerId } })).toEqual({
    lenderName: LENDER_NAME,
    documentKinds: ['pan', 'address'],
    isIdentityVerified: true,
    existingApplication: null,
  });
});

test('the preview of a second offer names the active application with its lender', async () => {
  const { id, borrower } = await createApplication(environment);
  const { id: offerId } = await requestOffer(borrower, { lenderId: LENDER_ID });
  const preview = await borrower.call(applicationsApi.previewApplication, { params: { offerId } });
  expect(preview.existingApplication).toEqual({ id });
});

test("another borrower's offer and application are not found", async () => {
  const { id, offer } = await createApplication(environment);
  const otherBorrower = await createReadyBorrower(environment);
  const notFound = { code: 'not-found' };
  await expect(applyForOffer(otherBorrower, offer.id)).rejects.toMatchObject(notFound);
  await expect(getApplication(otherBorrower, id)).rejects.toMatchObject(notFound);
  await expect(withdrawApplication(otherBorrower, id)).rejects.toMatchObject(notFound);
});
