import { CONSOLE_PATH } from '@app/core/api/staff.ts';
import { FIRST_ADMIN_EMAIL } from '@app/dev/settings.ts';
import type { Locator, Page } from 'playwright';
import { expect, onTestFinished } from 'vitest';
import type { BrowserEnvironment } from './browser.ts';

const LAPTOP_VIEWPORT = { width: 1366, height: 768 };

/** Signs in through the identity provider. A page error or a CSP violation fails the test. */
export async function openConsole(environment: BrowserEnvironment, email = FIRST_ADMIN_EMAIL) {
  const context = await environment.browser.newContext({
    baseURL: `${environment.apiUrl}${CONSOLE_PATH}/`,
    viewport: LAPTOP_VIEWPORT,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) problems.push(message.text());
  });
  onTestFinished(() => expect(problems, 'problems in the console').toEqual([]));

  await page.goto(CONSOLE_PATH);
  await clickButton(page, 'Sign in with your work account');
  await page.getByLabel('Another e-mail address').fill(email);
  await clickButton(page, 'Continue');
  await page.getByText('Operations console').waitFor();
  return page;
}

export function clickButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function clickLink(scope: Page | Locator, name: string) {
  return scope.getByRole('link', { name, exact: true }).click();
}

export async function openSection(page: Page, name: string) {
  await page.getByRole('navigation').getByRole('link', { name }).click();
  await page.getByRole('heading', { name, exact: true }).waitFor();
}

export async function fillFields(scope: Page | Locator, valuesByLabel: Record<string, string>) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await scope.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

/** Opens the dialog of the button `label`, fills it in and submits it. */
export async function submitAction(
  page: Page,
  label: string,
  valuesByLabel: Record<string, string> = {},
) {
  await clickButton(page, label);
  await fillFields(page.getByRole('dialog'), valuesByLabel);
  await clickButton(page.getByRole('dialog'), label);
}

export async function searchBorrower(page: Page, searchTerm: string) {
  await fillFields(page, { 'Mobile number or reference': searchTerm });
  await clickButton(page, 'Search');
}

export async function filterQueue(page: Page, queueTitle: string, mobile: string) {
  await openSection(page, queueTitle);
  await searchBorrower(page, mobile);
  await page.getByText('Showing one borrower').waitFor();
}

/** Opens the borrower's only record in the queue. */
export async function openQueuedRecord(page: Page, queueTitle: string, mobile: string) {
  await filterQueue(page, queueTitle, mobile);
  await clickLink(page, 'Open');
}
