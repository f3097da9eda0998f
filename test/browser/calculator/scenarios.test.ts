import { test } from 'vitest';
import { restartApp, setUpBrowser, waitForText } from '../../support/browser.ts';
import { expectResult, expectTexts, fillFields, pressButton } from './page-actions.ts';

const environment = setUpBrowser();

const OFFER_PATH =
  '/emi-calculator?amount=200000&tenureMonths=36&ratePa=13.5&feePct=1&otherCharges=640&lenderName=Teal River Bank';

async function saveWithRate(page, ratePa) {
  await fillFields(page, { 'Yearly interest rate': ratePa });
  await pressButton(page, 'Save to compare');
}

async function openWithSavedRates(rates) {
  const page = await environment.openApp({ path: '/emi-calculator' });
  for (const ratePa of rates) {
    await saveWithRate(page, ratePa);
    await waitForText(page, 'Saved for comparison');
  }
  return page;
}

test('marks the cheapest of three scenarios and states its margin', async () => {
  const page = await openWithSavedRates(['12', '0', '18']);

  await expectTexts(page, 'columnheader').toEqual(['Option 1', 'Option 2 Cheapest', 'Option 3']);
  await waitForText(page, 'Option 2 costs ₹6,619 less than the next cheapest.');
});

test('scenarios survive a cold start', async () => {
  const page = await openWithSavedRates(['12', '18']);

  await restartApp(page, '/emi-calculator');

  await expectTexts(page, 'row').toContain('Yearly interest rate 12% 18%');
});

test('a fourth scenario replaces the selected one', async () => {
  const page = await openWithSavedRates(['12', '15', '18']);

  await saveWithRate(page, '21');
  await page.getByRole('dialog').getByRole('button', { name: 'Option 2' }).click();

  await expectTexts(page, 'row').toContain('Yearly interest rate 12% 21% 18%');
});

test('removing a scenario does not rename the others', async () => {
  const page = await openWithSavedRates(['12', '15', '18']);

  await pressButton(page, 'Remove Option 1');

  await expectTexts(page, 'columnheader').toEqual(['Option 2 Cheapest', 'Option 3']);
});

test('a saved scenario opens in the calculator', async () => {
  const page = await openWithSavedRates(['15.75', '18']);

  await pressButton(page, 'Open Option 1');

  await expectResult(page).toContain('Monthly EMI ₹9,061');
});

test('an offer opens with all its upfront charges', async () => {
  const page = await environment.openApp({ path: OFFER_PATH });

  await expectResult(page).toContain('Monthly EMI ₹6,787 You receive ₹1,97,000');
});

test("only unedited terms are saved under the lender's name", async () => {
  const page = await environment.openApp({ path: OFFER_PATH });
  await pressButton(page, 'Save to compare');
  await waitForText(page, 'Saved for comparison');

  await saveWithRate(page, '11');

  await expectTexts(page, 'columnheader').toEqual(['Teal River Bank', 'Option 2 Cheapest']);
});
