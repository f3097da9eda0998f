import { signInApi } from '@app/core/api/sign-in.ts';
import { staffBorrowersApi } from '@app/core/api/staff-borrowers.ts';
import { requestDeletion, setConsent } from '@app/dev/borrowers/steps/privacy.ts';
import { registerBorrower, signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { signInStaff } from '@app/dev/borrowers/steps/staff.ts';
import { privacyApi } from '@app/core/api/privacy.ts';
import { sendRenewalReminders } from '@app/server/features/consents/service.ts';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createApplication, LENDER_NAME } from '../support/applications.ts';
import { downloadFile, restartApp, setUpBrowser, waitForText } from '../support/browser.ts';
import { resetBeforeEach } from '../support/monitoring.ts';
import { createReadyBorrower } from '../support/offer-borrower.ts';
import { enterCode, getButton, submitWelcomeForm } from '../support/onboarding-steps.ts';
import { readPdfText } from '../support/privacy.ts';

const environment = setUpBrowser({ settings: { DOCUMENT_RETENTION_DAYS: '120' } });
resetBeforeEach(environment);

async function openAsNewBorrower(path: string) {
  const borrower = await registerBorrower(environment);
  return { borrower, page: await environment.openApp({ borrower, path }) };
}

async function createReceivedApplication() {
  const application = await createApplication(environment);
  await expect.poll(application.listLenderRequests).toHaveLength(1);
  return application;
}

test("the notice opens before sign-in, with the server's retention periods", async () => {
  const page = await environment.openApp();

  await page.getByRole('button', { name: /privacy notice/i }).click();

  await waitForText(page, '120 days after the upload');
});

test('one tap withdraws bureau consent and shows when the reports go', async () => {
  const { page } = await openAsNewBorrower('/settings');
  await page.getByRole('button', { name: /^Privacy/ }).click();

  await getButton(page, 'Withdraw consent: Getting your credit report').click();

  await waitForText(page, 'will be deleted on 11 Feb 2027');
});

test('a withdrawal that fails says so and leaves the consent as given', async () => {
  const { page } = await openAsNewBorrower('/privacy');
  await page.route('**/v1/privacy/consents/bureau', (route) => route.abort());

  await getButton(page, 'Withdraw consent: Getting your credit report').click();

  await waitForText(page, 'We could not reach our server');
  expect(await page.getByTestId('consent-bureau').innerText()).toContain('Given on 12 Jan 2027');
});

test('the reminder leads to a one-tap renewal', async () => {
  const borrower = await registerBorrower(environment);
  environment.clock.advanceDays(170);
  await sendRenewalReminders(environment.context);
  const page = await environment.openApp({ borrower, path: '/notifications' });

  await page.getByRole('button', { name: 'Renew your consent' }).click();
  await getButton(page, 'Renew consent: Getting your credit report').click();

  await waitForText(page, 'Runs out on 28 Dec 2027');
});

test('withdrawing data-use consent first names the application that it ends', async () => {
  const { borrower, fetchApplication } = await createReceivedApplication();
  const page = await environment.openApp({ borrower, path: '/privacy' });

  await getButton(page, 'Withdraw consent: Using your details').click();
  await waitForText(page, `This also withdraws your application to ${LENDER_NAME}`);
  await getButton(page.getByRole('dialog'), 'Withdraw consent').click();

  await waitForText(page, 'To carry on, give this consent again');
  expect(await fetchApplication()).toMatchObject({ status: 'withdrawn' });
});

test('closed Offers leads to the consent, and opens once it is given', async () => {
  const borrower = await createReadyBorrower(environment);
  await setConsent(borrower, 'data-use', false);
  const page = await environment.openApp({ borrower, path: '/offers' });

  await getButton(page, 'Open Privacy').click();
  await getButton(page, 'Give consent again: Using your details').click();
  await waitForText(page, 'Consent given');
  await getButton(page, 'Back').click();

  await getButton(page, 'See offers').waitFor();
});

test('"Who has my data" lists staff, the lender and the bureau with dates and fields', async () => {
  const { borrower } = await createReceivedApplication();
  const staff = await signInStaff(environment);
  await staff.call(staffBorrowersApi.openBorrower, { params: { borrowerId: borrower.userId } });
  const page = await environment.openApp({ borrower, path: '/privacy' });

  await page.getByRole('button', { name: 'Who has my data' }).click();

  await expect
    .poll(() => page.getByTestId('disclosure').allTextContents())
    .toEqual([
      expect.stringMatching(/Our staff · Opened on 12 Jan 2027.*Mobile number/),
      expect.stringMatching(/Teal River.*Sent on 12 Jan 2027.*Documents/),
      expect.stringMatching(/TransUnion CIBIL.*Sent on 12 Jan 2027.*PAN/),
    ]);
});

test('another device is signed out and leaves the list', async () => {
  const borrower = await registerBorrower(environment);
  await environment.resetRateLimits();
  const otherDevice = await signIn(environment, borrower.mobile);
  const page = await environment.openApp({ borrower, path: '/privacy/devices' });
  const signOutButton = getButton(page, 'Sign out: Sample phone');

  await signOutButton.click();

  await signOutButton.waitFor({ state: 'detached' });
  await expect(otherDevice.call(signInApi.getAccount)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('"Download all my data" hands over the archive', async () => {
  const { borrower, page } = await openAsNewBorrower('/privacy');

  const files = unzipSync(await downloadFile(page, 'Download all my data'));

  expect(strFromU8(files['my-data.json'])).toContain(borrower.profile.pan);
});

test('a deletion confirmed by a code shows its date and gives a receipt', async () => {
  const { borrower } = await createReceivedApplication();
  const page = await environment.openApp({ borrower, path: '/privacy' });
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await getButton(page, 'Send a code to confirm').click();
  await enterCode(page, () => environment.inbox.getLatestCode(borrower.mobile));

  await waitForText(page, 'Deletion requested');
  await waitForText(page, '19 Jan 2027');
  const bytes = await downloadFile(page, 'Save the receipt');
  expect(await readPdfText({ bytes })).toContain(LENDER_NAME);
});

test('an account without a profile can be deleted', async () => {
  const session = await signIn(environment);
  const page = await environment.openApp({ borrower: session });

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Send a code to confirm').click();
  await enterCode(page, () => environment.inbox.getLatestCode(session.mobile));

  await waitForText(page, 'Reference number');
});

test('an account without a profile is not offered a change of number, which needs a PAN', async () => {
  const page = await environment.openApp({ borrower: await signIn(environment) });
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Send a code to confirm').click();
  await waitForText(page, 'We sent a 6-digit code to');

  expect(await getButton(page, 'Change where the code goes').count()).toBe(0);
});

test('signing in before the purge offers to cancel it', async () => {
  const borrower = await registerBorrower(environment);
  await requestDeletion(environment, borrower);
  await environment.resetRateLimits();
  const page = await environment.openApp();
  await submitWelcomeForm(page, borrower.mobile);
  await enterCode(page, () => environment.inbox.getLatestCode(borrower.mobile));

  await getButton(page, 'Cancel deletion and keep my account').click();

  await waitForText(page, /^Your credit$/);
});

test('a device learns that another one cancelled the deletion', async () => {
  const borrower = await registerBorrower(environment);
  await requestDeletion(environment, borrower);
  const page = await environment.openApp({ borrower });
  await waitForText(page, 'Reference number');

  await borrower.call(privacyApi.cancelDeletion);
  await restartApp(page);
  await getButton(page, 'Continue').click();

  await waitForText(page, /^Your credit$/);
});
