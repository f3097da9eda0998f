import { signInApi } from '@app/core/api/sign-in.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { detachMobile } from '@app/server/features/sign-in/mobile-ownership.ts';
import type { Page } from 'playwright';
import { expect, test } from 'vitest';
import { setUpBrowser, waitForText } from '../support/browser.ts';
import { chooseOption, enterCode, getButton, getTextbox } from '../support/onboarding-steps.ts';

const environment = setUpBrowser();

async function openSettings() {
  const borrower = await registerBorrower(environment);
  const page = await environment.openApp({ borrower, path: '/settings' });
  await waitForText(page, borrower.profile.fullName);
  return {
    page,
    pan: borrower.profile.pan,
    fetchAccount: () => borrower.call(signInApi.getAccount),
  };
}

async function verifyEmail(page: Page, email: string) {
  await getButton(page, 'E-mail Not added').click();
  await getTextbox(page, 'E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  await enterCode(page, () => environment.inbox.getLatestCode(email));
}

async function requestMobileChange(page: Page, mobile: string, pan: string) {
  await page.getByRole('button', { name: 'Mobile number' }).click();
  await getTextbox(page, 'New mobile number').fill(mobile);
  await getTextbox(page, 'PAN').fill(pan);
  await getButton(page, 'Send code').click();
}

test('a verified e-mail address appears in Settings', async () => {
  const { page } = await openSettings();

  await verifyEmail(page, 'asha@example.com');

  await getButton(page, 'E-mail asha@example.com').waitFor();
});

test('an e-mail address can be removed', async () => {
  const { page, fetchAccount } = await openSettings();
  await verifyEmail(page, 'removed@example.com');
  await getButton(page, 'E-mail removed@example.com').click();

  await getButton(page, 'Remove').click();
  await getButton(page.getByRole('dialog'), 'Remove').click();

  await expect.poll(fetchAccount).toMatchObject({ email: null });
});

test('the number changes with the PAN and a code sent to the new number', async () => {
  const { page, pan } = await openSettings();

  await requestMobileChange(page, '91234 56789', pan);
  await enterCode(page, () => environment.inbox.getLatestCode('+919123456789'));

  await getButton(page, 'Mobile number +91 91234 56789').waitFor();
});

test('an incorrect PAN stops a change of number and keeps the input', async () => {
  const { page } = await openSettings();

  await requestMobileChange(page, '91234 00000', 'AAAPA0000A');

  await waitForText(page, 'That is not the PAN on this account');
  expect(await getTextbox(page, 'New mobile number').inputValue()).toBe('91234 00000');
});

test('the language changes in the app and on the server', async () => {
  const { page, fetchAccount } = await openSettings();

  await chooseOption(page, 'Language', 'हिंदी');

  await waitForText(page, 'आपके रिकॉर्ड');
  await expect.poll(fetchAccount).toMatchObject({ language: 'hi' });
});

test('an e-mail toggle changes only its own preference', async () => {
  const { page, fetchAccount } = await openSettings();

  await page.getByRole('switch', { name: 'E-mail me credit alerts' }).click();

  await expect
    .poll(fetchAccount)
    .toMatchObject({ emailCreditAlerts: false, emailApplicationUpdates: true });
});

test('a toggle that fails to save reverts with an error', async () => {
  const { page } = await openSettings();
  const toggle = page.getByRole('switch', { name: 'E-mail me credit alerts' });
  await page.route('**/v1/account/preferences', (route) => route.abort());

  await toggle.click();

  await waitForText(page, 'We could not reach our server');
  expect(await toggle.isChecked()).toBe(true);
});

async function signOut(page) {
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Send code').waitFor();
}

test('signing out returns to Welcome and ends the session on the server', async () => {
  const { page, fetchAccount } = await openSettings();

  await signOut(page);

  await expect.poll(() => fetchAccount().catch(({ code }) => code)).toBe('unauthenticated');
});

test('signing out offline ends the session on the server on reconnect', async () => {
  const { page, fetchAccount } = await openSettings();
  environment.gateway.mode = 'down';
  await signOut(page);
  await expect.poll(() => environment.gateway.requests).toContain('GET /health/ready');

  environment.gateway.mode = 'normal';

  await expect
    .poll(() => fetchAccount().catch(({ code }) => code), { interval: 500 })
    .toBe('unauthenticated');
});

test('signing out of an account that has lost its number warns that it is final', async () => {
  const borrower = await registerBorrower(environment);
  await detachMobile(environment.context, borrower.userId);
  const page = await environment.openApp({ borrower });
  await getButton(page, 'Check score').waitFor();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await getButton(page, 'Sign out').click();

  await waitForText(page, 'you can never open or delete it');
});
