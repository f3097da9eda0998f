import { describe, expect, test } from 'vitest';
import { setUpBrowser, waitForText } from '../../support/browser.ts';
import { getTextbox } from '../../support/onboarding-steps.ts';
import { expectResult, expectTexts, fillFields, pressButton } from './page-actions.ts';

const environment = setUpBrowser();

const RBI_LOAN_FIELDS = {
  'Loan amount': '20000',
  'Tenure (months)': '24',
  'Yearly interest rate': '15',
};

async function openTool(title, calculatorFields = {}) {
  const page = await environment.openApp({ path: '/emi-calculator' });
  await fillFields(page, calculatorFields);
  await pressButton(page, title);
  await page.getByRole('heading', { name: title }).waitFor();
  return page;
}

const selectOption = (page, name) => page.getByRole('radio', { name }).click();

describe('prepayment', () => {
  test("a single payment shortens a loan beyond the calculator's limits", async () => {
    const page = await openTool('Pay extra');

    await fillFields(page, {
      'Loan amount': '30 lakh',
      'Tenure (months)': '240',
      'Yearly interest rate': '8.5',
      'Extra payment': '3 lakh',
      'Starting with EMI number': '13',
    });

    await expectResult(page).toContain('Loan ends after 192 months');
  });

  test('a monthly payment lowers the EMI', async () => {
    const page = await openTool('Pay extra');

    await fillFields(page, {
      'Loan amount': '9000',
      'Tenure (months)': '3',
      'Yearly interest rate': '0',
      'Extra payment': '1000',
      'Starting with EMI number': '1',
    });
    await selectOption(page, 'Every month');
    await selectOption(page, 'Lower the EMI');

    await expectResult(page).toContain('Next EMI ₹2,500 Last EMI ₹1,500');
  });

  test('a change of tenure revalidates the EMI number', async () => {
    const page = await openTool('Pay extra');

    await fillFields(page, { 'Tenure (months)': '2' });
    await expectTexts(page, 'alert').toEqual([
      'Choose an EMI from the first to the one before the last.',
    ]);

    await fillFields(page, { 'Tenure (months)': '24' });
    await expectTexts(page, 'alert').toEqual([]);
  });
});

describe('foreclosure', () => {
  test("shows the net saving and payoff of the calculator's loan", async () => {
    const page = await openTool('Close the loan early', RBI_LOAN_FIELDS);

    await fillFields(page, { 'Close after EMI number': '12', 'Foreclosure charge': '4' });

    await expectResult(page).toContain('You save ₹386');
    await expectResult(page).toContain(
      'Interest saved ₹893 Lender’s charge −₹430 GST on the charge −₹77',
    );
    await expectResult(page).toContain('You pay to close ₹11,251');
  });

  test('shows a loss when the charge exceeds the interest saved', async () => {
    const page = await openTool('Close the loan early', RBI_LOAN_FIELDS);

    await fillFields(page, { 'Close after EMI number': '23', 'Foreclosure charge': '4' });

    await expectResult(page).toContain('You would lose ₹33');
  });
});

describe('affordability', () => {
  test('the affordable amount opens in the calculator with the same EMI', async () => {
    const page = await openTool('How much can I borrow?');

    await fillFields(page, { 'EMI you can pay each month': '10k' });
    await pressButton(page, 'See ₹1,12,550 in the calculator');

    await expectResult(page).toContain('Monthly EMI ₹10,000');
  });

  test('states the maximum loan when the amount exceeds it', async () => {
    const page = await openTool('How much can I borrow?');

    await fillFields(page, { 'EMI you can pay each month': '50000' });

    await expectResult(page).toContain('Loans here go up to ₹5,00,000');
  });
});

describe('quote check', () => {
  test('converts a flat rate to an APR', async () => {
    const page = await openTool('Check a quote');

    await fillFields(page, { 'Flat rate for a year': '10', 'Tenure (months)': '36' });

    await expectResult(page).toContain('True APR 17.92%');
  });

  test('warns about instalments with an APR above the offer limit', async () => {
    const page = await openTool('Check a quote');

    await selectOption(page, 'Only the EMI');
    await fillFields(page, {
      'Amount in hand': '4000',
      'Monthly EMI': '6000',
      'Tenure (months)': '1',
    });

    await expectResult(page).toMatch(/True APR 600%.*This is very costly/);
  });

  test('rejects instalments that do not repay the amount', async () => {
    const page = await openTool('Check a quote');

    await selectOption(page, 'Only the EMI');
    await fillFields(page, { 'Amount in hand': '1 lakh' });

    await waitForText(page, 'These EMIs add up to less than you receive.');
    await expectResult(page).not.toContain('APR');
  });

  test('switching the kind of quote keeps the typed values', async () => {
    const page = await openTool('Check a quote');
    await fillFields(page, { 'Flat rate for a year': '9.5' });

    await selectOption(page, 'Only the EMI');
    await selectOption(page, 'A flat rate');

    expect(await getTextbox(page, 'Flat rate for a year').inputValue()).toBe('9.5');
  });
});

test('the worked example shows each computed figure', async () => {
  const page = await openTool('A worked example');

  for (const figure of ['₹8,885', '₹8,884.88', '₹1,06,619', '₹6,619', '₹97,640', '16.56%']) {
    await waitForText(page, figure);
  }
});
