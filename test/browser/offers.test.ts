import { profileApi } from '@app/core/api/profile.ts';
import { DAY_MS, getStartOfDay } from '@app/core/calendar.ts';
import { searchOffers } from '@app/dev/borrowers/steps/offers.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import type { Page } from 'playwright';
import { beforeEach, describe, expect, test } from 'vitest';
import { restartApp, setUpBrowser, waitForText } from '../support/browser.ts';
import { TEST_START_TIME } from '../support/environment.ts';
import { createReadyBorrower } from '../support/offer-borrower.ts';

const environment = setUpBrowser();

beforeEach(() => {
  environment.clock.setTime(TEST_START_TIME);
  environment.lenders.resetBehaviour();
});

/** The search is for ₹2,00,000 over 36 months. */
async function createBorrowerWithSearch(options?: Parameters<typeof createReadyBorrower>[1]) {
  const borrower = await createReadyBorrower(environment, options);
  await searchOffers(borrower);
  return borrower;
}

async function openSearchResults(options?: Parameters<typeof createReadyBorrower>[1]) {
  return environment.openApp({
    borrower: await createBorrowerWithSearch(options),
    path: '/offers',
  });
}

/** The first word of each card's lender, from the top. */
async function listLenders(page: Page) {
  const names = await page.getByTestId('offer').getByRole('heading').allInnerTexts();
  return names.map((name) => name.split(' ')[0]);
}

test('acceptance check 6: with no documents, Offers prompts for PAN and address uploads', async () => {
  const page = await environment.openApp({ borrower: await registerBorrower(environment) });
  await page.getByRole('button', { name: 'Offers' }).click();
  await waitForText(page, 'PAN card is needed');
  await waitForText(page, 'Address proof is needed');
  await page.getByRole('button', { name: 'Upload documents' }).click();
  await page.waitForURL('/documents');
});

test('acceptance check 8: an offer at 40% APR does not appear in the list', async () => {
  environment.lenders.getLender('teal-river').setBehaviour({ isQuotingExcessiveApr: true });
  const borrower = await createReadyBorrower(environment);
  const page = await environment.openApp({ borrower, path: '/offers' });
  await page.getByRole('button', { name: 'See offers' }).click();
  await waitForText(page, 'Its terms broke our limits');
  expect((await listLenders(page)).sort()).toEqual([
    'Banyan',
    'Kite',
    'Lantern',
    'Marigold',
    'Monsoon',
  ]);
});

test('a card shows the true cost, and says when a lower rate has a higher total cost', async () => {
  const page = await openSearchResults({ score: 718 });
  const cardText = await page.getByTestId('offer').filter({ hasText: 'Marigold' }).innerText();
  const expectedTexts = [
    '₹6,738',
    '15.97%',
    '₹50,822',
    '₹2,00,000 over 36 months',
    '12.99% a year',
    'fee 3.5% + GST',
    'You receive ₹1,91,740, usually 4 hours after approval',
    'Late payment ₹350 + 2% a month',
    'valid until 19 Jan',
    'lender quotes 15.5% APR',
    'Lower rate, but fees make it ₹4,128 dearer',
  ];
  expect(expectedTexts.filter((text) => !cardText.includes(text))).toEqual([]);
});

test('sorting by EMI reorders the offers', async () => {
  const page = await openSearchResults({ score: 718 });
  await expect
    .poll(() => listLenders(page))
    .toEqual(['Teal', 'Marigold', 'Monsoon', 'Kite', 'Lantern']);
  await page.getByRole('radio', { name: 'EMI' }).click();
  await expect
    .poll(() => listLenders(page))
    .toEqual(['Marigold', 'Teal', 'Kite', 'Monsoon', 'Lantern']);
});

test('changing the amount asks again', async () => {
  const page = await openSearchResults();
  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('textbox', { name: 'Loan amount' }).fill('30,000');
  await page.getByRole('button', { name: 'See offers' }).click();
  await page.getByRole('heading', { name: '₹30,000 over 36 months' }).waitFor();
  await waitForText(page, 'Lends ₹50,000 or more');
});

test('with no offers, the reasons are shown and lead to the plan', async () => {
  const page = await openSearchResults({ score: 480 });
  await waitForText(page, 'No offer from 6 lenders');
  await waitForText(page, 'Needs a score of 550');
  await page.getByRole('button', { name: 'See your plan' }).click();
  await page.waitForURL('/plan');
});

test('one tap tries the smaller amount that matches', async () => {
  const page = await openSearchResults({ score: 580 });
  await page.getByRole('button', { name: 'Try ₹50,000 over 36 months' }).click();
  await expect.poll(() => listLenders(page)).toEqual(['Lantern']);
});

test('new results are shown from their top', async () => {
  const borrower = await createReadyBorrower(environment);
  await searchOffers(borrower, { amount: 400_000 });
  const page = await environment.openApp({ borrower, path: '/offers' });
  await page.getByRole('button', { name: 'Try ₹3,00,000 over 36 months' }).click();
  const heading = page.getByRole('heading', { name: '₹3,00,000 over 36 months' });
  await expect.poll(async () => (await heading.boundingBox())?.y).toBeGreaterThan(0);
});

test('when no lender answers, the screen says that the cause is ours', async () => {
  for (const lender of environment.lenders.all) lender.setBehaviour({ availability: 'down' });
  await waitForText(await openSearchResults(), 'The cause is on our side');
});

test('EMIs above half of income draw a warning', async () => {
  const page = await openSearchResults({
    accounts: [buildLoan('2027-01-12', { monthlyEmi: 40_000 })],
  });
  await waitForText(page, 'All your EMIs would take 55% of your income, more than half');
});

test('expired offers say so and can be asked for again', async () => {
  const borrower = await createBorrowerWithSearch();
  environment.clock.setTime(getStartOfDay('2027-01-20'));
  const page = await environment.openApp({ borrower, path: '/offers' });
  const expiredBadges = page.getByText('Expired', { exact: true });
  await expect.poll(() => expiredBadges.count()).toBe(6);
  await page.getByRole('button', { name: 'Ask again' }).click();
  await waitForText(page, 'valid until 27 Jan');
  expect(await expiredBadges.count()).toBe(0);
});

describe('offline, on a phone whose date is years ahead', () => {
  const FETCHED_AT_MS = Date.parse('2040-06-01T12:00:00+05:30');

  /** The offers have 7 days left when they are fetched. */
  async function reopenOffline(elapsedDays: number) {
    const page = await environment.openApp({ borrower: await createBorrowerWithSearch() });
    await page.clock.setSystemTime(FETCHED_AT_MS);
    await page.getByRole('button', { name: 'Offers' }).click();
    await waitForText(page, 'valid until 19 Jan');
    environment.gateway.mode = 'down';
    await page.clock.setSystemTime(FETCHED_AT_MS + elapsedDays * DAY_MS);
    await restartApp(page, '/offers');
    await waitForText(page, 'You are offline');
    return page;
  }

  test('a saved offer is still open on its last day', async () => {
    const page = await reopenOffline(7);
    expect(await page.getByRole('button', { name: 'Key facts and apply' }).count()).toBe(6);
  });

  test('a saved offer is expired after its last day, in the list and on its screen', async () => {
    const page = await reopenOffline(8);
    expect(await page.getByText('Expired', { exact: true }).count()).toBe(6);
    await page.getByRole('button', { name: 'Key facts' }).first().click();
    await waitForText(page, 'This offer ended on 19 Jan 2027');
  });
});

test('a changed profile voids the listed offers', async () => {
  const borrower = await createBorrowerWithSearch();
  await borrower.call(profileApi.saveProfile, { body: { ...borrower.profile, pincode: '110001' } });
  const page = await environment.openApp({ borrower, path: '/offers' });
  await waitForText(page, 'Your profile has changed');
  expect(await page.getByText('No longer valid').count()).toBe(6);
});

test('a page explains the ranking', async () => {
  const page = await openSearchResults();
  await page.getByRole('button', { name: 'How we rank offers' }).click();
  await waitForText(
    page,
    'Any offer with an APR above 36%, or a rate outside 10.99% to 24% a year.',
  );
});
