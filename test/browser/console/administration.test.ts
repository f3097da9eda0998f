import { staffLendersApi } from '@app/core/api/staff-lenders.ts';
import { staffApi } from '@app/core/api/staff.ts';
import { startLender } from '@app/dev/stand-ins/lenders/lender.ts';
import { SAMPLE_LENDERS } from '@app/dev/stand-ins/lenders/sample-lenders.ts';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, onTestFinished, test } from 'vitest';
import { setUpBrowser, waitForText } from '../../support/browser.ts';
import {
  clickButton,
  clickLink,
  fillFields,
  openConsole,
  openSection,
  submitAction,
} from '../../support/console.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';
import { setUpAdmin } from '../../support/staff.ts';

const environment = setUpBrowser();
const admin = setUpAdmin(environment);

async function openLenderForm(lenderId: string) {
  const page = await openConsole(environment);
  await page.goto(`lenders/${lenderId}`);
  await clickLink(page, 'Edit');
  await waitForText(page, 'Edit lender');
  return page;
}

test('staff add a lender, and the borrower gets its offer in the app', async () => {
  const tiers = [
    { code: 'GOLD', score: { min: 700, max: 900 }, ratePa: 11.25, feePct: 0.5, rules: {} },
  ];
  const lender = await startLender(
    { ...SAMPLE_LENDERS[0], id: 'neem', name: 'Neem Sample Finance', tiers },
    environment,
  );
  onTestFinished(() => lender.stop());

  const page = await openConsole(environment);
  await openSection(page, 'Lenders');
  await clickLink(page, 'Add lender');
  await fillFields(page, {
    'Lender name': lender.name,
    'RBI registration number': 'SAMPLE-0007',
    'Lender ID': lender.id,
    'Website host': 'neem.example',
    'API endpoint': lender.endpointUrl,
    'Cooling-off period (days)': '3',
    'Approval to payout (hours)': '24',
    'Officer name': 'Meera Nair',
    'Officer phone': '1800 000 0007',
    'Officer e-mail': 'grievance@neem.example',
    'Largest loan (₹)': '3,00,000',
    'Tier code': 'GOLD',
    'Rate (% a year)': '11.25',
    'Processing fee (%)': '0.50',
    'Lowest score': '700',
  });
  await clickButton(page, 'Save lender');
  lender.setSecret(await page.getByLabel('Signing secret').inputValue());
  await clickLink(page, 'activate it on its page');
  await submitAction(page, 'Activate');
  await waitForText(page, 'Lender activated.');

  const app = await environment.openApp({
    borrower: await createReadyBorrower(environment),
    path: '/offers',
  });
  await clickButton(app, 'See offers');
  await expect
    .poll(() => app.getByTestId('offer').getByRole('heading').allInnerTexts())
    .toContain(lender.name);
});

test('saving each lender unedited changes only its version', async () => {
  const { lenders } = await admin.call(staffLendersApi.listLenders);
  const page = await openConsole(environment);
  for (const { id } of lenders) {
    await page.goto(`lenders/${id}/edit`);
    await clickButton(page, 'Save lender');
    await page.waitForURL(`lenders/${id}`);
  }
  expect(await admin.call(staffLendersApi.listLenders)).toEqual({
    lenders: lenders.map((lender) => ({ ...lender, version: lender.version + 1 })),
  });
});

test('staff paste a column of 20,000 PIN codes into a rule', async () => {
  const pincodes = Array.from({ length: 20_000 }, (_, index) => String(550_001 + index));
  const page = await openLenderForm('lantern');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), pincodes.join('\n'));
  await page.getByLabel('PIN code prefixes').first().press('ControlOrMeta+a');
  await page.keyboard.press('ControlOrMeta+v');
  await clickButton(page, 'Save lender');
  await waitForText(page, '550020 and 19,980 more');

  const { lenders } = await admin.call(staffLendersApi.listLenders);
  expect(lenders.find(({ id }) => id === 'lantern').rules.pincodePrefixes).toEqual(pincodes);
});

test('a rule that contradicts another is explained beside its field', async () => {
  const page = await openLenderForm('banyan');
  await fillFields(page, { 'Largest loan (₹)': '10000' });
  await clickButton(page, 'Save lender');
  await waitForText(page, 'Must not be below the smallest loan.');
});

test("a lender's form cannot overwrite a colleague's change, even after a refetch", async () => {
  const page = await openLenderForm('kite');
  const { lenders } = await admin.call(staffLendersApi.listLenders);
  await admin.call(staffLendersApi.setLenderActive, {
    params: { lenderId: 'kite' },
    body: { isActive: false, expectedVersion: lenders.find(({ id }) => id === 'kite').version },
  });
  const refetch = page.waitForResponse(staffLendersApi.listLenders.path);
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await refetch;
  await clickButton(page, 'Save lender');
  await waitForText(page, 'Someone changed this record');
});

test('leaving an edited form asks first', async () => {
  const page = await openLenderForm('banyan');
  await fillFields(page, { 'Lender name': 'Banyan' });
  await clickLink(page, 'Overview');
  await waitForText(page, 'Discard what you typed?');
});

test('rotating a secret shows the new one', async () => {
  const page = await openConsole(environment);
  await page.goto('lenders/lantern');
  await submitAction(page, 'Rotate secret');
  expect(await page.getByLabel('Signing secret').inputValue()).toMatch(/^whsec_/);
});

test('a made-up profile shows why a lender would refuse it', async () => {
  const page = await openConsole(environment);
  await openSection(page, 'Try the rules');
  await fillFields(page, { 'Score (blank for no history)': '720' });
  await clickButton(page, 'Try this profile');
  expect(await page.getByRole('row', { name: 'Banyan' }).innerText()).toContain(
    'Needs a score of 750 or more.',
  );
});

test('the first page says so when no lender is active', async () => {
  const setAllActive = (isActive) =>
    environment.context.db.updateTable('lenders').set({ isActive }).execute();
  await setAllActive(false);
  onTestFinished(() => setAllActive(true));
  await waitForText(await openConsole(environment), 'No lender is active');
});

test('a reviewer whom an admin adds can sign in, and sees no admin page', async () => {
  const email = 'ravi@saaf-credit.example';
  const adminPage = await openConsole(environment);
  await openSection(adminPage, 'Staff');
  await submitAction(adminPage, 'Add staff member', { 'Work e-mail': email });
  await waitForText(adminPage, email);

  const reviewerPage = await openConsole(environment, email);
  await waitForText(reviewerPage, 'Nothing is overdue');
  expect(await reviewerPage.getByRole('link', { name: 'Lenders' }).count()).toBe(0);
});

test('someone who is not staff is told whom to ask', async () => {
  await waitForText(await openConsole(environment, 'stranger@mail.example'), 'Ask an admin to add');
});

test('signing out returns to the sign-in page', async () => {
  const page = await openConsole(environment);
  await clickButton(page, 'Sign out');
  await waitForText(page, 'For staff only');
});

test('the pages have no accessibility violation', async () => {
  const page = await openConsole(environment);
  for (const path of [
    './',
    'documents',
    'lenders/banyan',
    'lenders/banyan/edit',
    'rule-trial',
    'staff',
    'audit-log',
  ]) {
    await page.goto(path);
    // Not `networkidle`, which also occurs while the script is parsed, before any API request.
    await page.getByRole('main').getByRole('heading', { level: 1 }).waitFor();
    await page.getByRole('status', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      path,
    ).toEqual([]);
  }
});

test('the page has a title and a main landmark before the session has loaded', async () => {
  const page = await openConsole(environment);
  await page.route(staffApi.getSession.path, () => undefined);
  await page.goto('./');

  await page.getByRole('main').getByRole('status', { name: 'Loading' }).waitFor();
  expect(await page.title()).toBe('Operations console');
});

test('a loaded page has its own title', async () => {
  const page = await openConsole(environment);
  await expect.poll(() => page.title()).toBe('Overview · Operations console');
});
