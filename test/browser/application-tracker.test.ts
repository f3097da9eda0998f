import { applyForLoan } from '@app/dev/borrowers/steps/applications.ts';
import { beforeEach, expect, test } from 'vitest';
import { consentAndApply, openApplication } from '../support/application-steps.ts';
import { createApplication, LENDER_NAME } from '../support/applications.ts';
import { setUpBrowser, waitForText } from '../support/browser.ts';
import { TEST_START_TIME } from '../support/environment.ts';
import { getButton } from '../support/onboarding-steps.ts';

const environment = setUpBrowser();
beforeEach(() => environment.clock.setTime(TEST_START_TIME));

test("a next step opens the lender's own site", async () => {
  const { id, lender, page } = await openApplication(environment);
  await page
    .context()
    .route('https://teal-river.example/**', (route) => route.fulfill({ body: 'KYC' }));
  await lender.approveApplication(id, 'kyc');
  const [lenderPage] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, 'Continue on teal-river.example').click(),
  ]);
  await lenderPage.waitForURL('https://teal-river.example/kyc/*');
});

test("a rejection shows the lender's reason as text and links to the plan", async () => {
  const { id, lender, page } = await openApplication(environment);
  await lender.rejectApplication(id, { reason: 'Income is <b>too low</b> for {{amount}}' });
  await waitForText(page, 'Income is <b>too low</b> for {{amount}}');
  await getButton(page, 'See your improvement plan').click();
  await page.waitForURL('/plan');
});

test('a counter-offer shows how it differs and needs a new consent', async () => {
  const { id, lender, page } = await openApplication(environment);
  await lender.rejectApplication(id, { counterOffer: { amount: 120_000 } });
  await waitForText(page, /₹1,20,000\s*was ₹2,00,000/);
  await waitForText(page, /₹4,000\s*was ₹6,667/);
  await getButton(page, 'See the new offer').click();
  await consentAndApply(page);
  await waitForText(page, 'The lender has your application');
  await waitForText(page, '₹1,20,000 over 36 months');
});

test('an application with no update for 30 days shows as expired and cannot be withdrawn', async () => {
  const { page } = await openApplication(environment);
  await waitForText(page, 'With no update by 11 Feb 2027, the application expires.');
  environment.clock.advanceDays(30);
  await environment.runDueWork();
  await waitForText(page, 'This application has expired');
  expect(await getButton(page, 'Withdraw').count()).toBe(0);
});

test('a disbursal shows the amount, the cooling-off deadline and the schedule', async () => {
  const { id, lender, page } = await openApplication(environment);
  await lender.disburseLoan(id);
  await waitForText(page, 'Paid out on 12 Jan 2027');
  await waitForText(page, 'You can change your mind until 15 Jan');
  await getButton(page, 'Repayment schedule').click();
  await waitForText(page, '36 EMIs of ₹6,667, starting 11 Feb 2027');
  await waitForText(page, /^2030$/);
});

test('the last cooling-off day is shown with its date, which stays true in a cached reply', async () => {
  const { id, lender, page } = await openApplication(environment);
  await lender.disburseLoan(id);
  await waitForText(page, 'Paid out on 12 Jan 2027');
  environment.clock.advanceDays(3);
  await waitForText(page, '15 Jan is the last day to change your mind');
});

test('the list shows past and active applications', async () => {
  const { id, borrower, lender } = await createApplication(environment);
  await lender.sendEvent({ applicationId: id, status: 'rejected' });
  await applyForLoan(borrower, { lenderId: 'kite' });
  const page = await environment.openApp({ borrower, path: '/applications' });
  await page.getByRole('button', { name: /Kite Sample Credit.*Submitted/ }).waitFor();
  await page.getByRole('button', { name: LENDER_NAME }).filter({ hasText: 'Rejected' }).click();
  await page.waitForURL(`/applications/${id}`);
});
