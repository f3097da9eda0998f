import { offersApi, type Offer } from '@app/core/api/offers.ts';
import { profileApi } from '@app/core/api/profile.ts';
import { getStartOfDay } from '@app/core/calendar.ts';
import { requestOffer, searchOffers } from '@app/dev/borrowers/steps/offers.ts';
import type { Borrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { claimOffer, createCounterOffer } from '@app/server/features/offers/service.ts';
import { assert, beforeEach, describe, expect, test } from 'vitest';
import { setUpEnvironment, TEST_START_TIME } from '../../support/environment.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';
import { buildTerms } from '../../support/offers.ts';

const environment = setUpEnvironment();
let borrower: Borrower;
/** Valid until 19 January. */
let offer: Offer;

function updateLenders(columns: { isActive?: boolean; coolingOffDays?: number }) {
  return environment.context.db.updateTable('lenders').set(columns).execute();
}

beforeEach(async () => {
  environment.clock.setTime(TEST_START_TIME);
  await updateLenders({ isActive: true });
  // The borrower turns 59, and so becomes ineligible, on 18 January.
  borrower = await createReadyBorrower(environment, { birthDate: '1968-01-18' });
  offer = await requestOffer(borrower);
});

function getOffer(offerId = offer.id) {
  return borrower.call(offersApi.getOffer, { params: { offerId } });
}

function claimOwnOffer(offerId = offer.id) {
  return claimOffer(environment.context, borrower.userId, offerId);
}

async function runSweepsOn(day: string) {
  environment.clock.setTime(getStartOfDay(day));
  await environment.runDueWork();
}

describe('status', () => {
  test.each([
    ['2027-01-12T10:00:00+05:30', 'open', 7],
    ['2027-01-19T23:59:00+05:30', 'open', 0],
    ['2027-01-20T00:00:00+05:30', 'expired', 0],
  ])('at %s is %s with %i days left', async (time, status, daysLeft) => {
    environment.clock.setTime(new Date(time));
    expect(await getOffer()).toMatchObject({ status, daysLeft });
  });

  test('stays open when the profile is saved unchanged', async () => {
    await borrower.call(profileApi.saveProfile, { body: borrower.profile });
    expect((await getOffer()).status).toBe('open');
  });
});

describe('claimOffer', () => {
  test('succeeds once among concurrent claims', async () => {
    const results = await Promise.allSettled([claimOwnOffer(), claimOwnOffer()]);
    const outcomes = results.map((result) =>
      result.status === 'fulfilled' ? result.value.status : result.reason.code,
    );
    expect(outcomes.sort()).toEqual(['applied', 'offer-applied']);
  });

  test('refuses an expired offer', async () => {
    environment.clock.setTime(getStartOfDay('2027-01-20'));
    await expect(claimOwnOffer()).rejects.toThrow('offer-expired');
  });

  test('refuses an offer made on an earlier profile', async () => {
    await borrower.call(profileApi.saveProfile, {
      body: { ...borrower.profile, monthlyIncome: 90_000 },
    });
    await expect(claimOwnOffer()).rejects.toThrow('offer-void');
  });

  test('refuses the offer of a paused lender', async () => {
    await updateLenders({ isActive: false });
    await expect(claimOwnOffer()).rejects.toThrow('offer-unavailable');
  });

  test('checks eligibility on the day of application', async () => {
    environment.clock.setTime(getStartOfDay('2027-01-18'));
    await expect(claimOwnOffer()).rejects.toThrow('not-eligible');
  });

  test("refuses another borrower's offer", async () => {
    const otherOffer = await requestOffer(await createReadyBorrower(environment));
    await expect(claimOwnOffer(otherOffer.id)).rejects.toThrow('not-found');
  });
});

describe('retention', () => {
  test('a new search replaces an offer', async () => {
    await searchOffers(borrower);
    await expect(getOffer()).rejects.toThrow('not-found');
  });

  test('an expired offer is still listed 30 days later', async () => {
    await runSweepsOn('2027-02-18');
    expect((await borrower.call(offersApi.getOffers)).search?.offers[0]).toMatchObject({
      id: offer.id,
      status: 'expired',
    });
  });

  test('then it is swept with its search', async () => {
    await runSweepsOn('2027-02-19');
    await expect(getOffer()).rejects.toThrow('not-found');
    expect((await borrower.call(offersApi.getOffers)).search).toBeNull();
  });

  test('an applied offer outlives a new search, a lender edit and the sweep unchanged', async () => {
    await claimOwnOffer();
    await updateLenders({ coolingOffDays: 30 });
    await searchOffers(borrower);
    await runSweepsOn('2029-01-01');
    expect(await getOffer()).toEqual({ ...offer, status: 'applied', daysLeft: 0 });
  });
});

describe('a counter-offer', () => {
  beforeEach(async () => {
    await claimOwnOffer();
  });

  test('is a new open offer that outlives a new search', async () => {
    const counterOfferId = await createCounterOffer(environment.context, offer.id, buildTerms());
    assert(counterOfferId);
    await searchOffers(borrower);
    expect(await getOffer(counterOfferId)).toMatchObject({
      status: 'open',
      lenderId: offer.lenderId,
      originalOfferId: offer.id,
      price: { allInApr: 16.56 },
    });
  });

  test('is held to the same limits', async () => {
    expect(
      await createCounterOffer(environment.context, offer.id, buildTerms({ ratePa: 25 })),
    ).toBeNull();
  });
});
