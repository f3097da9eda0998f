import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { expect, test } from 'vitest';
import { setUpBrowser, waitForText } from '../../support/browser.ts';
import { getTextbox } from '../../support/onboarding-steps.ts';
import { expectResult, fillFields, pressButton, expectTexts } from './page-actions.ts';

const environment = setUpBrowser();

const openCalculator = (query = '') => environment.openApp({ path: `/emi-calculator${query}` });

async function openCalculatorTab() {
  return environment.openApp({
    borrower: await registerBorrower(environment),
    path: '/calculator',
  });
}

test('acceptance check 3: ₹1,00,000 for 12 months at 12% with no fee shows EMI ₹8,885 and interest ₹6,619', async () => {
  const page = await openCalculatorTab();

  await fillFields(page, {
    'Loan amount': '₹1,00,000',
    'Tenure (months)': '12',
    'Yearly interest rate': '12%',
    'Processing fee': '0',
  });

  await expectResult(page).toBe(
    'Monthly EMI ₹8,885 You receive ₹1,00,000 Total interest ₹6,619 Fees and charges ₹0 Total repayment ₹1,06,619 APR 12%',
  );
});

test('acceptance check 4: a tenure of 61 months shows an inline error and no result', async () => {
  const page = await openCalculatorTab();

  await fillFields(page, { 'Tenure (months)': '61' });

  await waitForText(page, 'Enter 6 to 60 months.');
  await expectResult(page).toBe('Correct the marked entry to see the result.');
});

test('calculates before sign-in while the API is unreachable', async () => {
  environment.gateway.mode = 'down';
  const page = await openCalculator();

  await fillFields(page, {
    'Loan amount': '5 lakh',
    'Tenure (months)': '5 years',
    'Yearly interest rate': '१०',
  });

  await expectResult(page).toContain('Monthly EMI ₹10,624');
});

test('the GST switch removes the tax from the charges', async () => {
  const page = await openCalculator();
  await expectResult(page).toContain('Fees and charges ₹2,360');

  await page.getByRole('switch', { name: '18% GST on the fee' }).click();

  await expectResult(page).toContain('Fees and charges ₹2,000');
});

test('other charges reduce the amount received', async () => {
  const page = await openCalculator();

  await pressButton(page, 'Add insurance or other charges');
  await fillFields(page, { 'Insurance and other charges': '640' });

  await expectResult(page).toContain('You receive ₹97,000');
});

test('dragging a slider updates its field and the result', async () => {
  const page = await openCalculator();
  const slider = page.getByRole('slider', { name: 'Loan amount slider' });

  await slider.dragTo(slider, { targetPosition: { x: 1, y: 24 }, steps: 5 });

  await expectResult(page).toContain('Monthly EMI ₹444');
  expect(await getTextbox(page, 'Loan amount').inputValue()).toBe('5,000');
});

test('a field keeps its position while the result is hidden', async () => {
  const page = await openCalculator();
  await expectResult(page).toContain('₹8,885');
  const initialBox = await getTextbox(page, 'Loan amount').boundingBox();

  await fillFields(page, { 'Loan amount': '5' });

  await expectResult(page).not.toContain('₹');
  expect(await getTextbox(page, 'Loan amount').boundingBox()).toEqual(initialBox);
});

test('an invalid route parameter shows its problem in the field', async () => {
  const page = await openCalculator('?amount=900000');

  await expectTexts(page, 'alert').toEqual(['Enter ₹5,000 to ₹5,00,000.']);
});
