import { signInApi } from '@app/core/api/sign-in.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { expect, test } from 'vitest';
import { restartApp, setUpBrowser, waitForText } from '../support/browser.ts';
import {
  enterCode,
  getButton,
  getTextbox,
  submitWelcomeForm,
} from '../support/onboarding-steps.ts';
import { getGauge } from '../support/report-steps.ts';

const environment = setUpBrowser();

async function openSignedIn(path = '/') {
  const borrower = await registerBorrower(environment);
  return { borrower, page: await environment.openApp({ borrower, path }) };
}

test('a deep link opens after sign-in, and Back leads to Home', async () => {
  const { mobile } = await registerBorrower(environment);
  await environment.resetRateLimits();
  const page = await environment.openApp({ path: '/documents' });
  await submitWelcomeForm(page, mobile);
  await enterCode(page, () => environment.inbox.getLatestCode(mobile));
  await waitForText(page, 'Address proof');
  await getButton(page, 'Back').click();
  await getButton(page, 'Check score').waitFor();
});

test('an unknown link explains itself and leads back to the app', async () => {
  const { page } = await openSignedIn('/no-such-screen');
  await waitForText(page, 'Page not found');
  await getButton(page, 'Back to the app').click();
  await getButton(page, 'Check score').waitFor();
});

test('a tab refetches when it regains focus', async () => {
  const { borrower, page } = await openSignedIn();
  await getButton(page, 'Check score').waitFor();
  await page.getByRole('tab', { name: 'Calculator' }).click();
  environment.bureau.setReport(borrower.profile.pan, { score: 712, accounts: [], enquiries: [] });
  await checkScore(environment, borrower);
  await page.getByRole('tab', { name: 'Home' }).click();
  await getGauge(page, 712).waitFor();
});

test('a session that ends elsewhere returns to Welcome, even from an edited form', async () => {
  const { borrower, page } = await openSignedIn('/profile');
  await getTextbox(page, 'PIN code').fill('110001');
  await borrower.call(signInApi.signOut);
  await getButton(page, 'Save').click();
  await getButton(page, 'Send code').waitFor();
});

test('a language chosen offline reaches the server on reconnect', async () => {
  const { borrower, page } = await openSignedIn('/settings');
  await waitForText(page, 'Asha Verma');
  environment.gateway.mode = 'down';
  await page.getByRole('radio', { name: 'हिंदी' }).click();
  await expect.poll(() => environment.gateway.requests).toContain('GET /health/ready');
  environment.gateway.mode = 'normal';
  await expect
    .poll(() => borrower.call(signInApi.getAccount), { interval: 500 })
    .toMatchObject({ language: 'hi' });
});

test('a borrower who cannot unlock the app can sign out', async () => {
  const { page } = await openSignedIn('/settings');
  // The browser's confirm dialog stands in for the prompt, and Playwright dismisses later ones.
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await restartApp(page);
  await waitForText(page, 'Saaf Credit is locked');
  await getButton(page, 'Sign out instead').click();
  await getButton(page, 'Send code').waitFor();
});

test('a screen that crashes on a reply recovers with fresh data', async () => {
  const { page } = await openSignedIn();
  await getButton(page, 'Check score').waitFor();
  await page.route('**/v1/home', (route) => route.fulfill({ json: {} }), { times: 1 });
  await restartApp(page);
  await waitForText(page, 'This screen could not open');
  await getButton(page, 'Try again').click();
  await getButton(page, 'Check score').waitFor();
});

test('a second browser tab waits for the first to close', async () => {
  const { page } = await openSignedIn();
  await getButton(page, 'Check score').waitFor();
  const secondPage = await page.context().newPage();
  await secondPage.goto('/');
  await waitForText(secondPage, 'open in another tab');
  await page.close();
  await getButton(secondPage, 'Check score').waitFor();
});
