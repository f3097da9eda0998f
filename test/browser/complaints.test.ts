import { complaintsApi } from '@app/core/api/complaints.ts';
import { getStartOfDay } from '@app/core/calendar.ts';
import { registerBorrower, type Borrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { replyToComplaint } from '@app/server/features/complaints/service.ts';
import { beforeEach, expect, test } from 'vitest';
import { setUpBrowser, waitForText } from '../support/browser.ts';
import { TEST_START_TIME } from '../support/environment.ts';

const DESCRIPTION = 'An agent called me at midnight.';

const environment = setUpBrowser();
let borrower: Borrower;

beforeEach(async () => {
  environment.clock.setTime(TEST_START_TIME);
  borrower = await registerBorrower(environment);
});

function fileComplaint() {
  return borrower.call(complaintsApi.fileComplaint, {
    body: { lenderId: 'kite', description: DESCRIPTION },
  });
}

test("Help names our grievance officer and each lender's", async () => {
  const page = await environment.openApp({ borrower, path: '/help' });
  await waitForText(page, 'grievance@saaf-credit.example');
  for (const { id, name } of environment.lenders.all) {
    await page.getByRole('button', { name }).click();
    await waitForText(page, `grievance@${id}.example`);
  }
});

test('a new complaint shows its deadline and appears in Help', async () => {
  const page = await environment.openApp({ borrower, path: '/help' });
  await page.getByRole('button', { name: 'Make a complaint' }).click();
  await page.getByRole('button', { name: 'Who is it about?' }).click();
  await page.getByRole('radio', { name: 'Saaf Credit' }).click();
  await page.getByLabel('What happened?').fill(DESCRIPTION);
  await page.getByRole('button', { name: 'Send complaint' }).click();
  await waitForText(page, 'A reply is due by 11 Feb 2027');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: DESCRIPTION }).waitFor();
});

test('a failed send is shown and keeps the text', async () => {
  const page = await environment.openApp({ borrower, path: '/complaints/new?lenderId=kite' });
  await page.getByLabel('What happened?').fill(DESCRIPTION);
  await page.route('**/v1/complaints', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal-error', params: {} } } }),
  );
  await page.getByRole('button', { name: 'Send complaint' }).click();
  await waitForText(page, 'Something went wrong on our side');
  expect(await page.getByLabel('What happened?').inputValue()).toBe(DESCRIPTION);
});

test('offline, the due date is shown without a count of days that may be stale', async () => {
  const { id } = await fileComplaint();
  const page = await environment.openApp({ borrower, path: `/complaints/${id}` });
  await waitForText(page, '30 days left');
  await page.context().setOffline(true);
  await page.getByRole('heading', { name: 'A reply is due by 11 Feb 2027' }).waitFor();
  expect(await page.getByText('days left').count()).toBe(0);
});

test('after 30 days without a reply, the RBI route is shown', async () => {
  const { id } = await fileComplaint();
  environment.clock.setTime(getStartOfDay('2027-02-12'));
  const page = await environment.openApp({ borrower, path: `/complaints/${id}` });
  await waitForText(page, 'Complain by 12 May 2027');
  await waitForText(page, 'cms.rbi.org.in');
  await waitForText(page, '14448');
});

test('a reply is shown with what to do if it does not satisfy', async () => {
  const { id } = await fileComplaint();
  await replyToComplaint(environment.context, id, {
    expectedVersion: 1,
    reply: 'The calls have stopped.',
  });
  const page = await environment.openApp({ borrower, path: `/complaints/${id}` });
  await waitForText(page, 'The calls have stopped.');
  await waitForText(page, 'Not satisfied?');
});
