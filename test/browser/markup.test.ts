import type { FullJourney } from '@app/dev/borrowers/full-journey.ts';
import type { Page } from 'playwright';
import { beforeAll, expect, test } from 'vitest';
import { downloadFile, setUpBrowser } from '../support/browser.ts';
import { clickButton, openConsole } from '../support/console.ts';
import { downloadExport, MARKUP_TEXT, runMarkupJourney } from '../support/privacy.ts';

/** The bureau returns a name in capitals. */
const MARKUP_PATTERN = new RegExp(RegExp.escape(MARKUP_TEXT), 'i');

// Without a worker, the journey knows that a delivery has ended once it has drained the jobs.
const environment = setUpBrowser({ settings: { ROLE: 'api' } });
let journey: FullJourney;

beforeAll(async () => {
  journey = await runMarkupJourney(environment);
});

function fillPath(path: string) {
  return path.replace(/:(\w+)/, (_placeholder, name) => journey.recordIds[name]);
}

/** The text appears at least `minCount` times, and never altered or as an element. */
async function expectLiteralMarkup(page: Page, minCount: number) {
  const splitPageText = async () => (await page.locator('body').innerText()).split(MARKUP_PATTERN);
  await expect
    .poll(async () => (await splitPageText()).length - 1)
    .toBeGreaterThanOrEqual(minCount);
  expect((await splitPageText()).join()).not.toContain('=1+1');
  expect(await page.locator('img[src="x"]').count()).toBe(0);
}

test.each([
  ['/', 1],
  ['/settings', 1],
  ['/notifications', 5],
  ['/offers', 2],
  ['/offers/:offerId', 2],
  ['/offers/:offerId/kfs', 1],
  ['/applications/:rejectedApplicationId', 2],
  ['/applications/:applicationId/messages', 2],
  ['/disputes/:rejectedDisputeId', 2],
  ['/complaints/:complaintId', 2],
  ['/privacy', 4],
  ['/privacy/disclosures', 4],
  ['/privacy/delete', 1],
])('markup stays text in the app at %s', async (path, minCount) => {
  const page = await environment.openApp({ borrower: journey.borrower, path: fillPath(path) });
  await expectLiteralMarkup(page, minCount);
});

test.each([
  ['documents/:documentId', 2],
  ['disputes/:rejectedDisputeId', 3],
  ['complaints/:complaintId', 3],
  ['lender-events', 1],
  ['lenders', 6],
])('markup stays text in the console at %s', async (path, minCount) => {
  const page = await openConsole(environment);
  await page.goto(fillPath(path));
  await expectLiteralMarkup(page, minCount);
});

test("markup stays text in the console's details of a borrower", async () => {
  const page = await openConsole(environment);
  await page.goto(`borrowers/${journey.borrower.userId}`);
  await clickButton(page, 'Open details');
  await expectLiteralMarkup(page, 5);
});

async function downloadSchedule(buttonName: string) {
  const path = fillPath('/applications/:disbursedApplicationId/schedule');
  const page = await environment.openApp({ borrower: journey.borrower, path });
  return new TextDecoder().decode(await downloadFile(page, buttonName));
}

test("a loan's CSV schedule holds only numbers and dates under its header", async () => {
  const [, ...records] = (await downloadSchedule('Share as CSV')).trimEnd().split('\r\n');
  expect(records).toEqual(Array(36).fill(expect.stringMatching(/^\d+,[\d-]{10}(,\d+){5}$/)));
});

test("markup stays text in a loan's calendar file", async () => {
  const unfoldedText = (await downloadSchedule('Add to calendar')).replace(/\r\n[\t ]/g, '');
  // iCalendar escapes a semicolon in text.
  expect(unfoldedText).toContain(MARKUP_TEXT.replace(';', '\\;'));
});

test("markup stays text in the export's page", async () => {
  const page = await environment.browser.newPage();
  await page.setContent((await downloadExport(journey.borrower)).html);
  await page
    .locator('details')
    .evaluateAll((sections) => sections.map((section) => section.toggleAttribute('open', true)));
  await expectLiteralMarkup(page, 20);
});
