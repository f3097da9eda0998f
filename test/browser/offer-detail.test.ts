import { readFile } from 'node:fs/promises';
import type { Offer } from '@app/core/api/offers.ts';
import { getStartOfDay } from '@app/core/calendar.ts';
import { requestOffer } from '@app/dev/borrowers/steps/offers.ts';
import type { Borrower } from '@app/dev/borrowers/steps/sign-in.ts';
import type { Page } from 'playwright';
import { beforeEach, expect, test } from 'vitest';
import { restartApp, setUpBrowser, waitForText, type OpenAppOptions } from '../support/browser.ts';
import { TEST_START_TIME } from '../support/environment.ts';
import { createReadyBorrower } from '../support/offer-borrower.ts';

const environment = setUpBrowser();
let borrower: Borrower;
let offer: Offer;

beforeEach(async () => {
  environment.clock.setTime(TEST_START_TIME);
  borrower = await createReadyBorrower(environment, { score: 718 });
  offer = await requestOffer(borrower, { lenderId: 'teal-river' });
});

function openOffer(options?: OpenAppOptions) {
  return environment.openApp({ borrower, path: `/offers/${offer.id}`, ...options });
}

async function saveFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('leads with what the borrower receives, and says that we are not a lender', async () => {
  const page = await openOffer();
  expect(await page.getByTestId('cost').innerText()).toMatch(/^You receive\s+₹1,97,640/);
  await waitForText(page, 'We are not a lender');
});

test('the Key Facts Statement has both parts, the computation and the schedule', async () => {
  const page = await openOffer();
  await page.getByRole('button', { name: 'Key Facts Statement' }).click();
  await expect
    .poll(() => page.getByRole('heading', { level: 2 }).allInnerTexts())
    .toEqual([
      'Part 1: Interest rate, fees and charges',
      'Part 2: Other information',
      'How the APR is computed',
      'Repayment schedule',
    ]);
  expect(await page.getByRole('row').count()).toBe(1 + 36);
});

test("the Key Facts Statement is saved as a PDF in the borrower's language", async () => {
  const page = await openOffer({ language: 'hi' });
  await page.getByRole('button', { name: 'मुख्य तथ्य विवरण' }).click();
  expect(await saveFile(page, 'PDF सेव करें')).toMatch(/^%PDF-.*\/Lang \(hi\)/s);
});

test('the agreement is shown and can be saved', async () => {
  const page = await openOffer();
  await page.getByRole('button', { name: 'Loan agreement' }).click();
  await page.frameLocator('iframe').getByText('5. Recovery agents').waitFor();
  expect(await saveFile(page, 'Save a copy')).toContain(offer.terms.proposalNumber);
});

test('the calculator opens with the same APR', async () => {
  const page = await openOffer();
  await page.getByRole('button', { name: 'Open in calculator' }).click();
  await page.getByTestId('cost').waitFor({ state: 'hidden' });
  await waitForText(page, '14.33%');
});

test('an expired offer has no Apply button, and asking again leads to fresh offers', async () => {
  environment.clock.setTime(getStartOfDay('2027-01-20'));
  const page = await openOffer();
  await waitForText(page, 'This offer ended on 19 Jan 2027');
  expect(await page.getByRole('button', { name: 'Apply' }).count()).toBe(0);
  await page.getByRole('button', { name: 'Ask again' }).click();
  await waitForText(page, 'valid until 27 Jan');
});

test('an offer and its key facts open offline from the saved list', async () => {
  const page = await openOffer({ path: '/offers' });
  await waitForText(page, 'Teal River Sample Bank');
  environment.gateway.mode = 'down';
  await restartApp(page, '/offers');
  await page.getByRole('button', { name: 'Key facts and apply: Teal River' }).click();
  await page.getByRole('button', { name: 'Key Facts Statement' }).click();
  await waitForText(page, offer.terms.proposalNumber);
  await waitForText(page, 'You are offline');
});
