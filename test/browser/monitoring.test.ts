import { disputesApi, MAX_NOTE_LENGTH } from '@app/core/api/disputes.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import { buildEnquiry, buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { expect, test } from 'vitest';
import { getVisibleText, restartApp, setUpBrowser, waitForText } from '../support/browser.ts';
import { openConsole } from '../support/console.ts';
import { LOAN_LAST4, resetBeforeEach, startMonitoring } from '../support/monitoring.ts';
import { chooseOption, getButton, getTextbox } from '../support/onboarding-steps.ts';

// Without a worker, no scheduled refresh competes with a test for the month's one pull.
const environment = setUpBrowser({ settings: { ROLE: 'api' } });
resetBeforeEach(environment);

async function openWithUnknownEnquiry(path: string) {
  const borrower = await startMonitoring(environment);
  await borrower.pullNextMonth({ enquiries: [buildEnquiry('2027-01-18')] });
  return { borrower, page: await environment.openApp({ borrower, path }) };
}

async function openLoan() {
  const borrower = await startMonitoring(environment, {
    accounts: [buildLoan('2027-01-12', { statusByMonth: { '2026-05': 30, '2026-09': 12 } })],
  });
  const path = `/report/accounts/${borrower.getAccountId(LOAN_LAST4)}`;
  return { borrower, page: await environment.openApp({ borrower, path }) };
}

async function openRaisedDispute({ ageDays = 0 } = {}) {
  const borrower = await startMonitoring(environment);
  const { id } = await borrower.disputeLoan('not-mine');
  environment.clock.advanceDays(ageDays);
  return environment.openApp({ borrower, path: `/disputes/${id}` });
}

test('acceptance check 11: an unknown enquiry opens an alert, and "Not me" raises a dispute', async () => {
  const { borrower, page } = await openWithUnknownEnquiry('/');

  await page.getByRole('button', { name: /1 alert needs you/ }).click();
  await waitForText(page, 'MYNA SAMPLE CREDIT');
  await getButton(page, 'Not me').click();

  await waitForText(page, 'This has not reached CIBIL yet');
  await waitForText(page, /^Raised$/);
  expect(await borrower.listDisputes()).toMatchObject([
    { status: 'raised', item: { kind: 'enquiry' } },
  ]);
});

test('a mistaken "Not me" is undone by cancelling the dispute', async () => {
  const { borrower, page } = await openWithUnknownEnquiry('/alerts');
  await getButton(page, 'Not me').click();

  await getButton(page, 'Cancel dispute').click();
  await getButton(page.getByRole('dialog'), 'Cancel dispute').click();

  await getButton(page, 'This was me').waitFor();
  expect(await borrower.listDisputes()).toEqual([]);
});

test('a dismissed alert can be reopened', async () => {
  const { page } = await openWithUnknownEnquiry('/alerts');
  await getButton(page, 'Dismiss').click();
  await waitForText(page, 'Nothing needs you');

  await getButton(page.getByTestId('alert-new-enquiry'), 'Undo').click();

  await waitForText(page, '1 alert needs you');
});

test('alerts stay readable offline, and cannot be answered', async () => {
  const { page } = await openWithUnknownEnquiry('/alerts');
  await waitForText(page, 'MYNA SAMPLE CREDIT');

  environment.gateway.mode = 'down';
  await restartApp(page, '/alerts');

  await waitForText(page, 'MYNA SAMPLE CREDIT');
  await expect.poll(() => getButton(page, 'Not me').isDisabled()).toBe(true);
});

test("the report's flagged error leads to its alert", async () => {
  const loan = buildLoan('2027-01-12');
  const borrower = await startMonitoring(environment, { accounts: [loan, loan] });
  const page = await environment.openApp({ borrower });
  await getButton(page, 'Report').click();

  await page.getByRole('button', { name: /^An account is listed twice/ }).click();

  await getButton(page, 'I have only one').waitFor();
});

test('the report does not call itself error-free while an alert is open', async () => {
  const { page } = await openWithUnknownEnquiry('/report');

  await waitForText(page, '1 alert needs you');

  expect(await getVisibleText(page, 'found no errors').count()).toBe(0);
});

test('an account can be marked as mine', async () => {
  const { page } = await openLoan();

  await getButton(page, 'Mark as mine').click();

  await waitForText(page, 'Marked as yours');
});

test('a late month is disputed from its account, which then shows the dispute', async () => {
  const { borrower, page } = await openLoan();
  await getButton(page, 'Dispute').click();
  await chooseOption(page, 'What is wrong?', 'I paid on time');
  await getButton(page, 'Raise dispute').click();
  await waitForText(page, 'Choose at least one month.');

  await page.getByRole('checkbox', { name: 'May 2026' }).check();
  await getButton(page, 'Raise dispute').click();
  await waitForText(page, 'This has not reached CIBIL yet');
  await getButton(page, 'Back').click();

  await waitForText(page, 'Dispute: Raised');
  expect(await borrower.listDisputes()).toMatchObject([{ item: { lateMonths: ['2026-05'] } }]);
});

test('"I closed this" adds a claim that says when it is next checked', async () => {
  const { page } = await openLoan();

  await getButton(page, 'I closed this').click();
  await getTextbox(page, 'Date you closed it').fill('5/1/2027');
  await getButton(page, 'Save and check').click();

  await waitForText(page, 'Next check: 12 Feb 2027');
});

test('a typed claim that matches no account says so, and can be removed', async () => {
  const borrower = await startMonitoring(environment);
  const page = await environment.openApp({ borrower, path: '/closed-loans' });
  await getButton(page, 'Add a closed loan').click();
  await page.getByRole('radio', { name: 'Type it in' }).click();
  await getTextbox(page, 'Lender').fill('Deodar Bank');
  await getTextbox(page, 'Last 4 characters of the account number').fill('7781');
  await getTextbox(page, 'Date you closed it').fill('5/1/2027');
  await getButton(page, 'Save and check').click();
  await waitForText(page, 'Not found on your report');

  await getButton(page, 'Remove Deodar Bank').click();
  await getButton(page.getByRole('dialog'), 'Remove').click();

  await waitForText(page, 'Repaid a loan or closed a card?');
});

test('a filing recorded 32 days on shows the compensation and the ombudsman route', async () => {
  const page = await openRaisedDispute({ ageDays: 32 });

  await getButton(page, 'I filed it myself').click();
  await getTextbox(page, 'Date CIBIL received it').fill('12/01/2027');
  await getButton(page, 'Save').click();

  await waitForText(page, 'If CIBIL has not answered you, you are owed ₹200');
  await waitForText(page, 'You can go to the RBI Ombudsman');
});

test('the console shows the compensation of a self-filed dispute as a maximum', async () => {
  const borrower = await startMonitoring(environment);
  const { id: disputeId } = await borrower.disputeLoan('not-mine');
  await borrower.call(disputesApi.recordOwnFiling, {
    params: { disputeId },
    body: { receivedOn: environment.clock.getToday() },
  });
  environment.clock.advanceDays(32);
  const page = await openConsole(environment);

  await page.goto(`disputes/${disputeId}`);

  await waitForText(page, 'Up to ₹200');
});

test('the letter to CIBIL opens as a PDF', async () => {
  const page = await openRaisedDispute();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Letter to CIBIL (PDF)').click(),
  ]);

  expect(download.suggestedFilename()).toBe('letter-to-bureau.pdf');
});

test('a proof appears on the dispute once it is uploaded', async () => {
  const page = await openRaisedDispute();

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Add proof').click(),
  ]);
  await fileChooser.setFiles({
    name: 'no-dues.pdf',
    mimeType: 'application/pdf',
    buffer: await createSamplePdf('No-dues letter'),
  });

  await waitForText(page, 'Proof 1');
});

test('a proof is removed once the borrower confirms', async () => {
  const borrower = await startMonitoring(environment);
  const { id: disputeId } = await borrower.disputeLoan('not-mine');
  const bytes = await createSamplePdf('No-dues letter');
  await borrower.call(disputesApi.uploadProof, { params: { disputeId }, bytes });
  const page = await environment.openApp({ borrower, path: `/disputes/${disputeId}` });

  await getButton(page, 'Remove proof 1').click();
  await getButton(page.getByRole('dialog'), 'Remove').click();

  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  expect((await borrower.getDispute(disputeId)).proofs).toEqual([]);
});

test('a dispute that was opened online opens offline after a cold start', async () => {
  const page = await openRaisedDispute();
  await waitForText(page, 'This has not reached CIBIL yet');

  environment.gateway.mode = 'down';
  await restartApp(page, page.url());

  await waitForText(page, 'This has not reached CIBIL yet');
});

test('a dispute cancelled on another device is no longer shown from the cache', async () => {
  const borrower = await startMonitoring(environment);
  const { id: disputeId } = await borrower.disputeLoan('not-mine');
  const page = await environment.openApp({ borrower, path: `/disputes/${disputeId}` });
  await waitForText(page, 'This has not reached CIBIL yet');

  await page.context().setOffline(true);
  await waitForText(page, 'You are offline');
  await borrower.call(disputesApi.cancelDispute, { params: { disputeId } });
  await page.context().setOffline(false);

  await waitForText(page, 'We could not find this');
});

test('a pasted note over the limit is refused, not truncated', async () => {
  const { page } = await openLoan();
  await page.getByRole('button', { name: /^Dispute/ }).click();

  await getTextbox(page, 'What should the report say?').fill('a'.repeat(MAX_NOTE_LENGTH + 1));
  await getButton(page, 'Raise dispute').click();

  await waitForText(page, 'This is too long');
});

test.each([
  ['name', /^Dispute: Asha Verma/i],
  ['date of birth', /^Dispute: \d+ \w{3} \d{4}$/],
])('the %s on file can be disputed from the report', async (_field, buttonName) => {
  const borrower = await startMonitoring(environment);
  const page = await environment.openApp({ borrower, path: '/report' });
  await page.getByRole('radio', { name: 'Personal' }).click();

  await page.getByRole('button', { name: buttonName }).click();
  await getButton(page, 'Raise dispute').click();

  await waitForText(page, 'This has not reached CIBIL yet');
});

test('a personal detail that is already disputed leads to its dispute', async () => {
  const borrower = await startMonitoring(environment);
  await borrower.call(disputesApi.raiseDispute, {
    body: { item: { kind: 'name', value: 'ASHA VERMA' }, reason: 'wrong-identity' },
  });
  const page = await environment.openApp({ borrower, path: '/report' });
  await page.getByRole('radio', { name: 'Personal' }).click();

  await page.getByRole('button', { name: /^View dispute/ }).click();

  await waitForText(page, 'This has not reached CIBIL yet');
});
