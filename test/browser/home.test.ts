import { signInApi } from '@app/core/api/sign-in.ts';
import { applyForLoan, withdrawApplication } from '@app/dev/borrowers/steps/applications.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower, signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { test } from 'vitest';
import { restartApp, setUpBrowser, waitForText } from '../support/browser.ts';
import { createReadyBorrower } from '../support/offer-borrower.ts';
import { getButton } from '../support/onboarding-steps.ts';
import { getGauge } from '../support/report-steps.ts';

const environment = setUpBrowser({ lenderStepDelayMs: 600_000 });

test('Home shows the score, the alert count and the active application', async () => {
  const borrower = await createReadyBorrower(environment, { score: 780 });
  environment.bureau.plantEnquiry(borrower.profile.pan);
  environment.clock.advanceMonths(1);
  await checkScore(environment, borrower);
  await applyForLoan(borrower, { lenderId: 'teal-river' });

  const page = await environment.openApp({ borrower });

  await getGauge(page, 780).waitFor();
  await waitForText(page, '1 alert needs you');
  await waitForText(page, 'Teal River');
});

test('each shortcut opens its screen', async () => {
  const page = await environment.openApp({ borrower: await registerBorrower(environment) });

  for (const label of ['Report', 'Plan', 'Offers', 'Calculator']) {
    await getButton(page, label).click();
    await page.waitForURL(`/${label.toLowerCase()}`);
    await page.goBack();
  }
});

test('an application that ends leaves Home without a manual refresh', async () => {
  const borrower = await createReadyBorrower(environment);
  const application = await applyForLoan(borrower, { lenderId: 'teal-river' });
  const page = await environment.openApp({ borrower });
  const applicationCard = page.getByRole('button', { name: 'Teal River' });
  await applicationCard.waitFor();

  await withdrawApplication(borrower, application.id);

  await applicationCard.waitFor({ state: 'detached' });
});

test('a preference changed on another device reaches Settings through Home', async () => {
  const borrower = await registerBorrower(environment);
  const page = await environment.openApp({ borrower });
  await getButton(page, 'Check score').waitFor();
  await borrower.call(signInApi.updatePreferences, { body: { emailCreditAlerts: false } });

  await restartApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('switch', { name: 'E-mail me credit alerts', checked: false }).waitFor();
});

test('a borrower whose number has a new owner is asked to add one', async () => {
  const borrower = await registerBorrower(environment);
  environment.clock.advanceDays(91);
  await environment.resetRateLimits();
  const newOwner = await signIn(environment, borrower.mobile);
  await newOwner.call(signInApi.startFreshAccount, { body: { language: 'en' } });
  const page = await environment.openApp({ borrower });

  await getButton(page, 'Add a number').click();

  await page.waitForURL('/change-mobile');
});
