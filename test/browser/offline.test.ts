import { alertsApi } from '@app/core/api/alerts.ts';
import { planApi } from '@app/core/api/plan.ts';
import { reportApi } from '@app/core/api/report.ts';
import { searchOffers } from '@app/dev/borrowers/steps/offers.ts';
import { expect, test } from 'vitest';
import { createApplication, LENDER_NAME } from '../support/applications.ts';
import { getVisibleText, restartApp, setUpBrowser, waitForText } from '../support/browser.ts';
import { createReadyBorrower } from '../support/offer-borrower.ts';
import { getButton } from '../support/onboarding-steps.ts';
import { getGauge } from '../support/report-steps.ts';

const OFFLINE_BANNER = 'You are offline';
const PREFETCH_REQUESTS = [
  reportApi.getReport,
  planApi.getPlan,
  alertsApi.listAlerts,
  alertsApi.getItemStates,
].map(({ path }) => `GET ${path}`);

const environment = setUpBrowser();
const waitForOnline = (page) =>
  getVisibleText(page, OFFLINE_BANNER).first().waitFor({ state: 'hidden' });

async function openHome() {
  const borrower = await createReadyBorrower(environment, { score: 780 });
  const page = await environment.openApp({ borrower });
  await getGauge(page, 780).waitFor();
  await expect
    .poll(() => environment.gateway.requests)
    .toEqual(expect.arrayContaining(PREFETCH_REQUESTS));
  return { borrower, page };
}

test('acceptance check 5: started offline, the calculator and the cached score display, and Apply shows the offline banner', async () => {
  const { borrower, page } = await openHome();
  await searchOffers(borrower);
  await getButton(page, 'Offers').click();
  await waitForText(page, LENDER_NAME);

  await page.route(/\/(v1|health)\//, (route) => route.abort('internetdisconnected'));
  await restartApp(page);
  await getGauge(page, 780).waitFor();
  await waitForText(page, /Updated (just now|\d+ minutes? ago)/);

  await page.getByRole('tab', { name: 'Calculator' }).click();
  await waitForText(page, '₹8,885');

  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'Offers').click();
  await page
    .getByRole('button', { name: /Key facts and apply/ })
    .first()
    .click();
  expect(await getButton(page, 'Apply').isDisabled()).toBe(true);
  await waitForText(page, OFFLINE_BANNER);
});

test.each([
  ['/report', '780'],
  ['/plan', '780'],
  ['/alerts', 'Nothing needs you'],
])('%s opens offline without having been opened online', async (path, expectedText) => {
  const { page } = await openHome();
  environment.gateway.mode = 'down';
  await restartApp(page, path);
  await waitForText(page, expectedText);
});

test('an application that was opened online opens offline after a cold start', async () => {
  const { id, borrower } = await createApplication(environment);
  const path = `/applications/${id}`;
  const page = await environment.openApp({ borrower, path });
  await waitForText(page, '₹2,00,000');
  environment.gateway.mode = 'down';
  await restartApp(page, path);
  await waitForText(page, '₹2,00,000');
});

test('a returning borrower’s Home makes exactly one request', async () => {
  const { page } = await openHome();
  environment.gateway.requests = [];
  await Promise.all([page.waitForResponse('**/v1/home'), restartApp(page)]);
  await page.getByRole('tab', { name: 'Calculator' }).click();
  await waitForText(page, '₹8,885');
  expect(environment.gateway.requests).toEqual(['GET /v1/home']);
});

test('a hanging server does not delay Home, and counts as offline', async () => {
  const { page } = await openHome();
  environment.gateway.mode = 'hanging';
  await restartApp(page);
  await getGauge(page, 780).waitFor();
  await waitForText(page, OFFLINE_BANNER);
});

test('a screen opened during an outage loads by itself afterwards', async () => {
  const { page } = await openHome();
  environment.gateway.mode = 'down';
  await restartApp(page, '/documents');
  await waitForText(page, 'This is not saved on your phone yet');
  environment.gateway.mode = 'normal';
  await waitForText(page, 'Address proof');
  await waitForOnline(page);
});

test('the banner follows the device’s network', async () => {
  const { page } = await openHome();
  await page.context().setOffline(true);
  await waitForText(page, OFFLINE_BANNER);
  await page.context().setOffline(false);
  await waitForOnline(page);
});

test('an access token that runs out offline is refreshed on reconnect', async () => {
  const { page } = await openHome();
  await page.clock.setSystemTime(Date.now() + 2.5 * 3_600_000);
  environment.gateway.mode = 'down';
  await restartApp(page);
  await waitForText(page, 'Updated 2 hours ago');

  const homeResponse = page.waitForResponse('**/v1/home');
  environment.gateway.mode = 'normal';
  expect((await homeResponse).status()).toBe(200);
  expect(environment.gateway.requests).toContain('POST /v1/sign-in/refresh');
});
