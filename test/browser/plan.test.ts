import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import type { PersonaName } from '@app/dev/stand-ins/bureau/personas.ts';
import { beforeEach, describe, expect, test } from 'vitest';
import { registerPersona } from '../server/plan/personas.ts';
import { restartApp, setUpBrowser, waitForText } from '../support/browser.ts';

const CARD_STEP = 'Pay ₹21,000 off your card ending 4417';

const environment = setUpBrowser();

beforeEach(() => environment.resetRateLimits());

async function openAsPersona(name: PersonaName, path: string, reportCount?: number) {
  return environment.openApp({
    borrower: await registerPersona(environment, name, reportCount),
    path,
  });
}

describe('the plan', () => {
  test('asks for a score check when there is no report', async () => {
    const page = await environment.openApp({
      borrower: await registerBorrower(environment),
      path: '/plan',
    });
    await page.getByRole('button', { name: 'Check score' }).waitFor();
  });

  test('opens from the best next step on Home and shows the saving of the next band', async () => {
    const page = await openAsPersona('stretched', '/');
    await page.getByRole('button', { name: CARD_STEP }).click();
    await waitForText(page, 'If your score reaches 750');
    await waitForText(page, /Your loan could cost ₹[\d,]+ less/);
  });

  test('keeps a step done after a restart', async () => {
    const page = await openAsPersona('stretched', '/plan');
    await page.getByRole('checkbox', { name: CARD_STEP }).click();
    await waitForText(page, 'We will check your next report');
    await restartApp(page, '/plan');
    await page.getByRole('checkbox', { name: CARD_STEP, checked: true }).waitFor();
  });

  test('restores a dismissed step', async () => {
    const page = await openAsPersona('stretched', '/plan');
    await page.getByRole('button', { name: `Skip: ${CARD_STEP}` }).click();
    await page.getByRole('button', { name: `Put back: ${CARD_STEP}` }).click();
    await waitForText(page, 'You use 72% of its ₹50,000 limit');
  });

  test('lays out a monthly budget', async () => {
    const page = await openAsPersona('defaulted', '/plan');
    await page.getByRole('button', { name: 'Monthly payment plan' }).click();
    await page.getByRole('textbox', { name: 'I can spare each month' }).fill('10,000');
    await waitForText(page, /^5 months$/);
    await waitForText(page, /Jan 2027Overdue on loan ending 6612₹8,970.*card ending 1189₹1,030/);
  });

  test('shows the assessment with the borrower’s own figures', async () => {
    const page = await openAsPersona('stretched', '/plan/assessment');
    await waitForText(page, 'You owe ₹58,700 of ₹1,30,000 in limits, which is 45%');
    await waitForText(page, '₹13,937');
  });
});

describe('the score history', () => {
  test('is drawn with each month and score', async () => {
    const page = await openAsPersona('stretched', '/plan', 3);
    const chart = page.getByRole('img', {
      name: 'Score history: Nov 2026 701, Dec 2026 706, Jan 2027 718',
    });
    await expect
      .poll(() => chart.locator('svg text').allTextContents())
      .toEqual(['Nov', 'Dec', 'Jan', '701', '706', '718']);
  });

  test('opens as a list', async () => {
    const page = await openAsPersona('stretched', '/plan', 2);
    await page.getByRole('button', { name: 'Score history' }).click();
    await waitForText(page, 'Jan 2027718Dec 2026706');
  });
});

describe('the simulator', () => {
  test('answers as the slider moves', async () => {
    const page = await openAsPersona('stretched', '/simulator');
    await page.getByRole('slider', { name: 'ending 4417' }).click();
    await waitForText(page, 'Estimated score, from 718 today');
  });

  test('combines a cleared amount with waiting', async () => {
    const page = await openAsPersona('defaulted', '/simulator');
    await page.getByRole('checkbox', { name: 'ending 6612' }).click();
    await waitForText(page, 'Up 45 to 95 points');
    await page.getByRole('textbox', { name: 'Months to wait' }).fill('12');
    await waitForText(page, /Up \d+ to 1\d\d points/);
  });

  test('gives no estimate for a payment above the balance', async () => {
    const page = await openAsPersona('stretched', '/simulator');
    await page.getByRole('textbox', { name: 'ending 4417' }).fill('40000');
    await waitForText(page, 'This is more than there is to pay on this card.');
    await waitForText(page, 'Correct the marked number to see an estimate.');
  });

  test('Reset clears every input and its problem', async () => {
    const page = await openAsPersona('defaulted', '/simulator');
    const checkbox = page.getByRole('checkbox', { name: 'ending 6612' });
    await checkbox.click();
    await page.getByRole('textbox', { name: 'Months to wait' }).fill('99');
    await waitForText(page, 'Enter up to 24 months.');

    await page.getByRole('button', { name: 'Reset' }).click();

    await waitForText(page, 'No change');
    expect(await checkbox.isChecked()).toBe(false);
    expect(await page.getByRole('alert').count()).toBe(0);
  });

  test('works from a cold start with the server down', async () => {
    const page = await openAsPersona('stretched', '/plan');
    await waitForText(page, CARD_STEP);
    environment.gateway.mode = 'down';
    await restartApp(page, '/simulator');
    await page.getByRole('textbox', { name: 'ending 4417' }).fill('21000');
    await waitForText(page, '723 to 738');
  });
});
