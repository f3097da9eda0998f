import { documentsApi, MAX_UPLOAD_BYTES } from '@app/core/api/documents.ts';
import {
  createPdfOfSize,
  createSamplePdf,
  drawSampleCard,
} from '@app/dev/borrowers/sample-files.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { registerBorrower, type Session } from '@app/dev/borrowers/steps/sign-in.ts';
import { reviewDocument } from '@app/server/features/documents/service.ts';
import { expect, test } from 'vitest';
import { restartApp, setUpBrowser, waitForText } from '../support/browser.ts';
import { getButton, pickDocument } from '../support/onboarding-steps.ts';

const environment = setUpBrowser();

function openDocuments(borrower: Session) {
  return environment.openApp({ borrower, path: '/documents' });
}

test('acceptance check 7: a 6 MB PDF as address proof is rejected with a size message', async () => {
  const borrower = await registerBorrower(environment);
  const page = await openDocuments(borrower);

  await pickDocument(page, 'address', await createPdfOfSize(6 * 1024 * 1024));

  await waitForText(page, 'This file is 6 MB. A file can be at most 5 MB.');
  expect(await borrower.call(documentsApi.listDocuments)).toEqual({ documents: [] });
});

test('a file of exactly 5 MB is accepted', async () => {
  const page = await openDocuments(await registerBorrower(environment));

  await pickDocument(page, 'address', await createPdfOfSize(MAX_UPLOAD_BYTES));

  await waitForText(page, 'PDF · 5 MB · 12 Jan 2027');
});

test('the PAN card and address proof lead on to Offers', async () => {
  const page = await openDocuments(await registerBorrower(environment));

  await pickDocument(page, 'pan', await createSamplePdf('PAN card'));
  await waitForText(page, '1 more document to see offers');
  await pickDocument(page, 'address', await createSamplePdf('Utility bill'));
  await getButton(page, 'See offers').click();

  await page.waitForURL('/offers');
});

test('an upload in progress shows a progress bar', async () => {
  const page = await openDocuments(await registerBorrower(environment));
  await waitForText(page, 'PAN card');
  environment.gateway.mode = 'hanging';

  await pickDocument(page, 'pan', await createSamplePdf('PAN card'));

  await page.getByTestId('document-pan').getByRole('progressbar').waitFor();
});

test('a refusal by the server says what to do', async () => {
  const page = await openDocuments(await registerBorrower(environment));

  await pickDocument(page, 'pan', await createSamplePdf('e-PAN', { userPassword: '15041992' }));

  await waitForText(page, 'This PDF has a password. Open it, take a screenshot and upload that.');
});

test('a rejected document shows the reason and can be replaced', async () => {
  const borrower = await registerBorrower(environment);
  const { id } = await uploadDocument(borrower, 'pan');
  await reviewDocument(environment.context, id, {
    status: 'rejected',
    reason: 'The photo is blurred',
    expectedVersion: 1,
  });
  const page = await openDocuments(borrower);
  await waitForText(page, 'The photo is blurred');

  await pickDocument(page, 'pan', await drawSampleCard().png().toBuffer());

  await expect.poll(() => page.getByTestId('document-pan').innerText()).toMatch(/Uploaded.*PNG/s);
});

test('the self-employed are asked for business proof', async () => {
  const page = await openDocuments(
    await registerBorrower(environment, { employmentType: 'self-employed' }),
  );

  await getButton(page, 'Upload Business proof').waitFor();
});

test('uploading is disabled only while offline', async () => {
  const page = await openDocuments(await registerBorrower(environment));
  const uploadButton = getButton(page, 'Upload PAN card');
  await uploadButton.waitFor();

  environment.gateway.mode = 'down';
  await restartApp(page, '/documents');
  await waitForText(page, 'You are offline');
  expect(await uploadButton.isDisabled()).toBe(true);

  environment.gateway.mode = 'normal';
  await expect.poll(() => uploadButton.isEnabled()).toBe(true);
});
