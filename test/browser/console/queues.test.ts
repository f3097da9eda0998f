import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import { drawSampleCard } from '@app/dev/borrowers/sample-files.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { expect, test } from 'vitest';
import { createApplication } from '../../support/applications.ts';
import { restartApp, setUpBrowser, waitForText } from '../../support/browser.ts';
import {
  clickButton,
  fillFields,
  filterQueue,
  openConsole,
  openQueuedRecord,
  searchBorrower,
  submitAction,
} from '../../support/console.ts';
import { startMonitoring } from '../../support/monitoring.ts';
import {
  createContradictoryEvent,
  createFailedDelivery,
  fileComplaint,
  listAuditActions,
  setUpAdmin,
} from '../../support/staff.ts';

const environment = setUpBrowser({ settings: { ROLE: 'api' } });
const admin = setUpAdmin(environment);

async function openUploadedDocument(bytes?: Buffer) {
  const borrower = await registerBorrower(environment);
  const document = await uploadDocument(borrower, 'pan', bytes);
  const page = await openConsole(environment);
  await openQueuedRecord(page, 'Documents', borrower.mobile);
  await waitForText(page, borrower.profile.fullName);
  return { borrower, document, page };
}

test('staff reject a document, and the borrower sees the reason in the app', async () => {
  const { borrower, page } = await openUploadedDocument();
  await submitAction(page, 'Reject document', { Reason: 'The photo is blurred' });
  await waitForText(page, 'Document rejected.');

  const app = await environment.openApp({ borrower, path: '/notifications' });
  await app.getByText('Please upload your PAN card again').click();
  await app.waitForURL('/documents');
  await waitForText(app, 'The photo is blurred');
});

test('staff file and resolve a dispute, and the borrower sees each move in the app', async () => {
  const borrower = await startMonitoring(environment);
  const disputePath = `/disputes/${(await borrower.disputeLoan('wrong-balance')).id}`;
  const page = await openConsole(environment);

  await openQueuedRecord(page, 'Disputes to file', borrower.mobile);
  await submitAction(page, 'Record filing', { "Bureau's dispute ID (optional)": 'CDS-4471' });
  await page.waitForURL('disputes-to-file');
  const app = await environment.openApp({ borrower, path: disputePath });
  await waitForText(app, 'CIBIL has 30 days left');

  await openQueuedRecord(page, 'Disputes with bureau', borrower.mobile);
  await submitAction(page, 'Resolve');
  await waitForText(page, 'Dispute resolved.');
  await restartApp(app, disputePath);
  await waitForText(app, 'CIBIL says this is resolved');
});

test('an opened document shows its image', async () => {
  const { page } = await openUploadedDocument(await drawSampleCard().png().toBuffer());
  const image = page.getByRole('img', { name: 'PAN card' });
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
});

test('reviewing a document logs one opening, however often the page refetches', async () => {
  const { borrower, page } = await openUploadedDocument();
  await page.getByTitle('PAN card').waitFor();
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await submitAction(page, 'Verify document');
  await page.waitForURL('documents');
  expect(await listAuditActions(admin, { borrowerId: borrower.userId })).toEqual([
    'borrower-found',
    'document-opened',
    'document-file-viewed',
    'document-verified',
  ]);
});

test("a decision that follows a colleague's is refused, and keeps what was typed", async () => {
  const { document, page } = await openUploadedDocument();
  await admin.call(staffRecordsApi.verifyDocument, {
    params: { recordId: document.id },
    body: { expectedVersion: 1 },
  });
  await submitAction(page, 'Reject document', { Reason: 'Too dark' });
  await waitForText(page, 'Someone changed this record');
  expect(await page.getByLabel('Reason').inputValue()).toBe('Too dark');
});

test('markup in a name, a complaint and its reply stays text', async () => {
  const markup = '<b id="typed">Asha</b>';
  const borrower = await registerBorrower(environment, { fullName: markup });
  const { id } = await fileComplaint(borrower, markup);
  const page = await openConsole(environment);
  await openQueuedRecord(page, 'Complaints', borrower.mobile);
  await fillFields(page, { Reply: markup });
  await clickButton(page, 'Send final reply');
  await page.waitForURL('complaints');

  await page.goto(`complaints/${id}`);
  await expect.poll(() => page.getByText(markup).count()).toBe(3);
  expect(await page.locator('#typed').count()).toBe(0);
});

test('a long queue is paged', async () => {
  const { userId, mobile } = await registerBorrower(environment);
  const complaint = { userId, description: 'No reply', filedOn: '2027-01-10' };
  await environment.context.db.insertInto('complaints').values(Array(27).fill(complaint)).execute();
  const page = await openConsole(environment);
  await filterQueue(page, 'Complaints', mobile);
  await clickButton(page, 'Next');
  await waitForText(page, 'Page 2');
  expect(await page.getByText('28 days left').count()).toBe(2);
});

test('the first page shows what is overdue', async () => {
  const { userId } = await registerBorrower(environment);
  await environment.context.db
    .insertInto('complaints')
    .values({ userId, description: 'No reply', filedOn: '2026-12-01' })
    .execute();
  const page = await openConsole(environment);
  await waitForText(page, '1 item is overdue');
  expect(await page.getByRole('row', { name: 'Complaints' }).innerText()).toContain('1 overdue');
});

test('a borrower found by an application reference is masked until opened', async () => {
  const { borrower, fetchApplication } = await createApplication(environment);
  const { reference } = await fetchApplication();
  const page = await openConsole(environment);
  await searchBorrower(page, reference);
  await waitForText(page, `••••••${borrower.mobile.slice(-4)}`);
  expect(await page.getByText(borrower.profile.fullName).count()).toBe(0);
  await clickButton(page, 'Open details');
  await waitForText(page, borrower.profile.fullName);
  await waitForText(page, reference);
});

test("staff unlock a borrower's verified identity", async () => {
  const borrower = await startMonitoring(environment);
  const page = await openConsole(environment);
  await searchBorrower(page, borrower.mobile);
  await clickButton(page, 'Open details');
  await submitAction(page, 'Unlock identity');
  await waitForText(page, 'Not verified');
});

test('staff retry an undelivered application, and the lender gets it', async () => {
  const { borrower, fetchApplication } = await createFailedDelivery(environment, admin);
  const page = await openConsole(environment);
  await filterQueue(page, 'Undelivered', borrower.mobile);
  await submitAction(page, 'Retry');
  await waitForText(page, 'Nothing is waiting here.');
  await environment.drainJobs();
  expect(await fetchApplication()).toMatchObject({ isDelivered: true });
});

test("staff close a lender's contradictory event", async () => {
  const { borrower } = await createContradictoryEvent(environment, admin);
  const page = await openConsole(environment);
  await openQueuedRecord(page, 'Lender events', borrower.mobile);
  await waitForText(page, '"status": "approved"');
  await submitAction(page, 'Close event');
  await waitForText(page, 'Nothing is waiting here.');
});
