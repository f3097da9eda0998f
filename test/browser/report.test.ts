import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { buildCard, buildEnquiry, buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { beforeEach, expect, test } from 'vitest';
import { getVisibleText, restartApp, setUpBrowser, waitForText } from '../support/browser.ts';
import { TEST_START_TIME } from '../support/environment.ts';
import { getButton } from '../support/onboarding-steps.ts';

const environment = setUpBrowser({ settings: { ROLE: 'api' } });
beforeEach(() => environment.clock.setTime(TEST_START_TIME));

const TODAY = '2027-01-12';

async function registerWithReport(report) {
  const borrower = await registerBorrower(environment);
  environment.bureau.setReport(borrower.profile.pan, report);
  await checkScore(environment, borrower);
  return borrower;
}

async function openReport(report) {
  return environment.openApp({ borrower: await registerWithReport(report), path: '/report' });
}

test('an account opens to 36 months of payments in plain words', async () => {
  const statusByMonth = { '2026-10': 27, '2026-09': 'XXX' };
  const page = await openReport({ accounts: [buildCard(TODAY, { statusByMonth })] });

  await page.getByRole('button', { name: 'Credit card ending 4417' }).click();

  await waitForText(page, 'On time in 34 of 35 reported months');
  await page.getByRole('img', { name: 'Oct 2026: 27 days late' }).waitFor();
  await page.getByRole('img', { name: 'Sep 2026: Not reported' }).waitFor();
  expect(await page.getByRole('img', { name: /^\w{3} \d{4}: / }).count()).toBe(36);
});

test('codes that the app does not know are shown as they are', async () => {
  const loan = buildLoan(TODAY, {
    typeCode: '83',
    facilityCode: '77',
    statusByMonth: { '2026-12': 'ZZZ' },
  });
  const page = await openReport({ accounts: [loan] });
  await page.getByRole('button', { name: 'Credit of type 83 ending 0932' }).click();
  await waitForText(page, 'status code 77');
  await waitForText(page, 'Code ZZZ');
});

test('an enquiry can be marked as mine, and the list shows it', async () => {
  const page = await openReport({ enquiries: [buildEnquiry('2026-12-18')] });
  await page.getByRole('radio', { name: 'Enquiries' }).click();
  const enquiryCard = page.getByRole('button', { name: 'MYNA SAMPLE CREDIT' });
  await enquiryCard.click();
  await getButton(page, 'Mark as mine').click();
  await getButton(page, 'Back').click();
  await enquiryCard.getByText(/mine|yours/i).waitFor();
});

test('the addresses and phones on file are listed', async () => {
  const page = await openReport({
    identity: { addresses: ['88 SAMPLE MARKET'], phones: ['9000000099'] },
  });
  await page.getByRole('radio', { name: 'Personal' }).click();
  await getButton(page, 'Dispute: 88 SAMPLE MARKET').waitFor();
  await getButton(page, 'Dispute: 9000000099').waitFor();
});

test('"What changed" lists a lower balance but not a reissued card', async () => {
  const borrower = await registerWithReport({ score: 706, accounts: [buildCard(TODAY)] });
  environment.clock.advanceMonths(1);
  const reissuedCard = buildCard(environment.clock.getToday(), { last4: '9001', balance: 5000 });
  environment.bureau.setReport(borrower.profile.pan, { score: 718, accounts: [reissuedCard] });
  await checkScore(environment, borrower);
  const page = await environment.openApp({ borrower, path: '/report' });

  await getButton(page, 'What changed since last month').click();

  await waitForText(page, 'Balance fell by ₹7,000 to ₹5,000');
  await waitForText(page, 'up 12');
  expect(await getVisibleText(page, 'Account added').count()).toBe(0);
});

test('the report opens from the cache while the server is unreachable', async () => {
  const page = await openReport({ accounts: [buildCard(TODAY)] });
  await waitForText(page, 'Credit card ending 4417');
  environment.gateway.mode = 'down';
  await restartApp(page, '/report');
  await page.getByRole('button', { name: 'Credit card ending 4417' }).click();
  await waitForText(page, 'Payment history');
});

test('a report of 300 accounts scrolls to its end with under half of its rows mounted', async () => {
  const accounts = Array.from({ length: 300 }, (_, index) =>
    buildCard(TODAY, { last4: String(1001 + index) }),
  );
  const page = await openReport({ accounts });
  await waitForText(page, 'Open accounts (300)');

  const mountedRowCounts = [];
  await page.mouse.move(200, 400);
  async function scrollAndFindLastRow() {
    await page.mouse.wheel(0, 3000);
    mountedRowCounts.push(await page.getByText(/^Credit card ending/).count());
    return page.getByText('Credit card ending 1300', { exact: true }).isVisible();
  }
  await expect.poll(scrollAndFindLastRow, { timeout: 120_000 }).toBe(true);
  expect(Math.max(...mountedRowCounts)).toBeLessThan(150);
});
