import { signInApi } from '@app/core/api/sign-in.ts';
import { generateMobile, registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import type { Page } from 'playwright';
import { beforeEach, describe, expect, test } from 'vitest';
import { restartApp, setUpBrowser, waitForText } from '../support/browser.ts';
import {
  enterCode,
  fillProfileForm,
  getButton,
  getTextbox,
  submitWelcomeForm,
} from '../support/onboarding-steps.ts';

const environment = setUpBrowser();

beforeEach(() => environment.resetRateLimits());

async function openCodeScreen(mobile: string) {
  const page = await environment.openApp();
  await submitWelcomeForm(page, mobile);
  return page;
}

function enterLatestCode(page: Page, mobile: string) {
  return enterCode(page, () => environment.inbox.getLatestCode(mobile));
}

/** Each `offset` gives a different code. */
function enterIncorrectCode(page: Page, mobile: string, offset: number) {
  return enterCode(page, () =>
    String((Number(environment.inbox.getLatestCode(mobile)) + offset) % 1e6).padStart(6, '0'),
  );
}

function countMessages(mobile: string) {
  return environment.inbox.messages.filter(({ recipient }) => recipient === mobile).length;
}

test('acceptance check 1: a first sign-in lands on Profile setup, with no score or offers', async () => {
  const mobile = generateMobile();
  const page = await openCodeScreen(mobile);

  await enterLatestCode(page, mobile);

  await waitForText(page, 'Profile setup');
  await fillProfileForm(page);
  await getButton(page, 'Save and continue').click();
  await getButton(page, 'Check score').waitFor();
  await getButton(page, 'Offers').click();
  await waitForText(page, 'Upload your documents to see offers');
  expect(await environment.context.db.selectFrom('offers').select('id').execute()).toEqual([]);
});

describe('Welcome', () => {
  test('sends no code until both consents are ticked', async () => {
    const mobile = generateMobile();
    const page = await environment.openApp();
    await getTextbox(page, 'Mobile number').fill(mobile);

    await getButton(page, 'Send code').click();

    await expect.poll(() => page.getByText('Tick this box if you agree').count()).toBe(2);
    expect(countMessages(mobile)).toBe(0);
  });

  test('opens the notice of a consent', async () => {
    const page = await environment.openApp();

    await getButton(page, 'Read the notice: Getting your credit report').click();

    expect(await page.getByRole('dialog').innerText()).toContain('Withdraw this consent');
  });

  test('accepts a number with a leading zero and Devanagari digits', async () => {
    const page = await openCodeScreen('०९८७६५-४३२१०');

    await waitForText(page, '+91 98765 43210');
  });

  test('keeps the chosen language after a restart', async () => {
    const page = await environment.openApp();
    await getButton(page, 'हिंदी').click();

    await restartApp(page);

    await waitForText(page, 'कोड भेजें');
  });

  test("makes the chosen language that of a returning borrower's mail", async () => {
    const borrower = await registerBorrower(environment);
    await borrower.call(signInApi.updatePreferences, { body: { language: 'hi' } });
    await environment.resetRateLimits();
    const page = await environment.openApp({ language: 'hi' });
    await getButton(page, 'English').click();

    await submitWelcomeForm(page, borrower.mobile);
    await enterLatestCode(page, borrower.mobile);

    await expect.poll(() => borrower.call(signInApi.getAccount)).toMatchObject({ language: 'en' });
  });

  test('shows "Sign-in unavailable" while the API is down, and keeps the form', async () => {
    const mobile = generateMobile();
    environment.gateway.mode = 'down';
    const page = await openCodeScreen(mobile);
    await waitForText(page, 'Sign-in unavailable');

    environment.gateway.mode = 'normal';
    await getButton(page, 'Send code').click();

    await expect.poll(() => countMessages(mobile)).toBe(1);
  });
});

describe('the code screen', () => {
  test('counts the tries left, then asks for a new code', async () => {
    const mobile = generateMobile();
    const page = await openCodeScreen(mobile);

    await enterIncorrectCode(page, mobile, 1);
    await waitForText(page, 'Tries left: 2');
    await enterIncorrectCode(page, mobile, 2);
    await waitForText(page, 'Tries left: 1');
    await enterIncorrectCode(page, mobile, 3);
    await waitForText(page, 'no tries left. Ask for a new code');
  });

  test('sends a new code only after the countdown', async () => {
    const mobile = generateMobile();
    const page = await openCodeScreen(mobile);
    expect(await page.getByRole('button', { name: /^New code in \d+ s/ }).isDisabled()).toBe(true);
    await environment.resetRateLimits();
    await page.clock.setSystemTime(Date.now() + 61_000);

    await getButton(page, 'Send a new code').click();
    await waitForText(page, 'New code sent');
    await enterLatestCode(page, mobile);

    await waitForText(page, 'Profile setup');
  });

  test('reuses the sent code after going back with the same number', async () => {
    const mobile = generateMobile();
    const page = await openCodeScreen(mobile);
    await getButton(page, 'Back').click();

    await getButton(page, 'Send code').click();
    await enterLatestCode(page, mobile);

    await waitForText(page, 'Profile setup');
    expect(countMessages(mobile)).toBe(1);
  });

  test('redirects a deep link to Welcome', async () => {
    const page = await environment.openApp({ path: '/code' });

    await page.waitForURL('/welcome');
  });

  test('takes a returning borrower to Home', async () => {
    const { mobile } = await registerBorrower(environment);
    await environment.resetRateLimits();
    const page = await openCodeScreen(mobile);

    await enterLatestCode(page, mobile);

    await page.getByRole('heading', { name: 'Your credit', exact: true }).waitFor();
  });
});

describe('a number idle for over 90 days', () => {
  async function openPanCheck() {
    const { mobile, profile } = await registerBorrower(environment);
    await environment.resetRateLimits();
    environment.clock.advanceDays(91);
    const page = await openCodeScreen(mobile);
    await enterLatestCode(page, mobile);
    return { page, pan: profile.pan };
  }

  test('opens the account with its PAN', async () => {
    const { page, pan } = await openPanCheck();

    await getTextbox(page, 'PAN').fill(pan.toLowerCase());
    await getButton(page, 'Continue').click();

    await page.getByRole('heading', { name: 'Your credit', exact: true }).waitFor();
  });

  test('refuses another PAN', async () => {
    const { page } = await openPanCheck();

    await getTextbox(page, 'PAN').fill('AAAPA0000A');
    await getButton(page, 'Continue').click();

    await waitForText(page, 'That is not the PAN on this account');
  });

  test('can start a fresh account', async () => {
    const { page } = await openPanCheck();

    await getButton(page, 'Start a fresh account').click();
    await getButton(page, 'Start fresh').click();

    expect(await getTextbox(page, 'Full name').inputValue()).toBe('');
  });
});
