import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { withdrawConsent } from '@app/server/features/consents/service.ts';
import { beforeEach, expect, test } from 'vitest';
import { setUpBrowser, waitForText } from '../support/browser.ts';
import { TEST_START_TIME } from '../support/environment.ts';
import { chooseOption, getButton, getTextbox } from '../support/onboarding-steps.ts';
import { getGauge, submitBureauCode, submitBureauDetails } from '../support/report-steps.ts';

// No worker runs, so that its sweep cannot pull a report ahead of a test.
const environment = setUpBrowser({ settings: { ROLE: 'api' } });

beforeEach(() => {
  environment.bureau.reset();
  environment.clock.setTime(TEST_START_TIME);
});

async function registerWithScore(score) {
  const borrower = await registerBorrower(environment);
  environment.bureau.setReport(borrower.profile.pan, { score });
  return borrower;
}

/** The borrower's snapshot has a score of 706, and the bureau's next report will have 718. */
async function registerWithSnapshot() {
  const borrower = await registerWithScore(706);
  await checkScore(environment, borrower);
  environment.bureau.setReport(borrower.profile.pan, { score: 718 });
  return borrower;
}

async function startFirstCheck() {
  const borrower = await registerWithScore(742);
  const page = await environment.openApp({ borrower });
  await submitBureauDetails(page);
  return { borrower, page };
}

function submitCodeSentTo(page, mobile) {
  return submitBureauCode(page, () => environment.inbox.getLatestCode(mobile));
}

test('acceptance check 12: Refresh in the month of a pull shows the same snapshot and the next refresh date', async () => {
  const borrower = await registerWithSnapshot();
  environment.clock.advanceDays(9);
  const page = await environment.openApp({ borrower });

  await getButton(page, 'Refresh').click();

  await waitForText(page, 'The next refresh is on 12 Feb 2027');
  await waitForText(page, 'Updated 12 Jan · next 12 Feb');
  await getGauge(page, 706).waitFor();
  expect(environment.bureau.countOrders(borrower.profile.pan)).toBe(1);
});

test('after a wrong code and a resend, the right code leads to the gauge', async () => {
  const { borrower, page } = await startFirstCheck();
  await submitBureauCode(page, () => '000000');
  await waitForText(page, 'CIBIL did not accept that answer');
  await getButton(page, 'Send the code again').click();
  await waitForText(page, 'CIBIL sent a new code');
  await submitCodeSentTo(page, borrower.mobile);
  await getGauge(page, 742).waitFor();
});

test('the code can be sent to another mobile number', async () => {
  const { page } = await startFirstCheck();
  await getButton(page, 'Try another way').click();
  await getTextbox(page, 'Mobile number').fill('98765 43210');
  await getButton(page, 'Confirm').click();
  await submitCodeSentTo(page, '+919876543210');
  await getGauge(page, 742).waitFor();
});

test("the bureau's multiple-choice questions can be answered", async () => {
  environment.bureau.behaviour.challengeKind = 'choice';
  const { page } = await startFirstCheck();
  await chooseOption(page, 'oldest credit card', 'Peepal Sample Bank');
  await chooseOption(page, 'which city', 'Pune');
  await getButton(page, 'Confirm').click();
  await getGauge(page, 742).waitFor();
});

test('three wrong answers lead back to the details, which are kept', async () => {
  environment.bureau.behaviour.challengeKind = 'text';
  const { page } = await startFirstCheck();
  await getTextbox(page, 'Your answer').fill('0000');
  for (const expectedText of ['did not accept', 'last try', 'could not confirm that it is you']) {
    await getButton(page, 'Confirm').click();
    await waitForText(page, expectedText);
  }
  expect(await getTextbox(page, 'House and street').inputValue()).toBe('12 Sample Road');
});

test.each(['NAME_MISMATCH', 'NO_HIT'])(
  'after %s the borrower corrects their name and gets the score',
  async (failureCode) => {
    environment.bureau.behaviour.failureCode = failureCode;
    const { borrower, page } = await startFirstCheck();
    await getButton(page, 'Correct my details').click();
    environment.bureau.reset();
    await getTextbox(page, 'Full name').fill('Asha Kumari Verma');
    await getButton(page, 'Save').click();
    await getButton(page, 'Get my score').click();
    await submitCodeSentTo(page, borrower.mobile);
    await getGauge(page, 742).waitFor();
  },
);

test('confirming the details after "no record found" welcomes the borrower as new to credit', async () => {
  environment.bureau.behaviour.failureCode = 'NO_HIT';
  const { page } = await startFirstCheck();
  await getButton(page, 'These details are right').click();
  await waitForText(page, 'You are new to credit');
});

test('a bureau timeout says "Try again later" and keeps the earlier score until a retry works', async () => {
  const borrower = await registerWithSnapshot();
  environment.clock.advanceMonths(1);
  environment.bureau.behaviour.mode = 'hanging';
  environment.bureau.setClientTimeout(1000);
  const page = await environment.openApp({ borrower });

  await getButton(page, 'Refresh').click();
  await waitForText(page, 'Try again later');
  await getGauge(page, 706).waitFor();

  environment.bureau.reset();
  await getButton(page, 'Refresh').click();
  await getGauge(page, 718).getByText('up 12').waitFor();
});

test('a challenge during the monthly refresh is answered from Home', async () => {
  const borrower = await registerWithSnapshot();
  environment.bureau.behaviour.challengesOnRefresh = true;
  environment.clock.advanceMonths(1);
  await environment.runDueWork();
  const page = await environment.openApp({ borrower });

  await getButton(page, 'Answer CIBIL’s question').click();
  await getButton(page, 'Get my score').click();
  await submitCodeSentTo(page, borrower.mobile);
  await getGauge(page, 718).waitFor();
});

test('a withdrawn consent is renewed only by ticking its box', async () => {
  const borrower = await registerWithSnapshot();
  await withdrawConsent(environment.context, borrower.userId, { purpose: 'bureau' });
  const page = await environment.openApp({ borrower });

  await getButton(page, 'Review consent').click();
  await getButton(page, 'Get my score').click();
  await waitForText(page, 'Tick this box if you agree');
  await page.getByRole('checkbox', { name: 'Get my CIBIL score' }).check();
  await getButton(page, 'Get my score').click();
  await waitForText(page, 'Updated 12 Jan · next 12 Feb');
});
