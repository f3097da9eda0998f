import { REQUIRED_DOCUMENT_KINDS } from '@app/core/api/documents.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import { expect, test } from 'vitest';
import { applyToLender } from '../support/application-steps.ts';
import { LENDER_ID, LENDER_NAME } from '../support/applications.ts';
import { setUpBrowser, waitForText } from '../support/browser.ts';
import {
  enterCode,
  fillProfileForm,
  getButton,
  getTextbox,
  pickDocument,
  submitWelcomeForm,
} from '../support/onboarding-steps.ts';
import { getGauge, submitBureauCode, submitBureauDetails } from '../support/report-steps.ts';

const MOBILE = '+919812345670';

// The lender reviews, approves and disburses by itself.
const environment = setUpBrowser({ lenderStepDelayMs: 1000 });

test('a new borrower goes from an empty database to a disbursed loan', async () => {
  expect(await environment.context.db.selectFrom('users').select('id').execute()).toEqual([]);
  const getLatestCode = () => environment.inbox.getLatestCode(MOBILE);
  const page = await environment.openApp();

  await submitWelcomeForm(page, '98123 45670');
  await enterCode(page, getLatestCode);
  await fillProfileForm(page, { 'Full name': 'Asha Verma', PAN: 'bqxpv4821k' });
  await getButton(page, 'Save and continue').click();

  await submitBureauDetails(page);
  await submitBureauCode(page, getLatestCode);
  await getGauge(page).waitFor();

  await getButton(page, 'Offers').click();
  await getButton(page, 'Upload documents').click();
  for (const kind of REQUIRED_DOCUMENT_KINDS) {
    await pickDocument(page, kind, await createSamplePdf(`Sample ${kind} document`));
  }
  await getButton(page, 'See offers').click();

  await getTextbox(page, 'Loan amount').fill('1,50,000');
  await getTextbox(page, 'Tenure (months)').fill('24');
  await getButton(page, 'See offers').click();
  await applyToLender(page, LENDER_NAME);

  await waitForText(page, 'Paid out on 12 Jan 2027');
  // ₹1,50,000 less a 1% fee and its GST.
  await waitForText(page, '₹1,48,230');
  await waitForText(page, /^24 EMIs of ₹[\d,]+, starting 11 Feb 2027/);
  expect(environment.lenders.getLender(LENDER_ID).listApplications()).toMatchObject([
    { applicantName: 'Asha Verma', status: 'disbursed', offer: { amount: 150_000 } },
  ]);
});
