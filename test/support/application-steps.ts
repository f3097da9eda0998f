// The browser steps that take a borrower from the list of offers to the tracker.
import type { Page } from 'playwright';
import { expect } from 'vitest';
import { createApplication } from './applications.ts';
import type { BrowserEnvironment } from './browser.ts';
import { getButton } from './onboarding-steps.ts';

export async function consentAndApply(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'I have read the key facts' }).check();
  await getButton(page, 'Apply').click();
}

export async function applyToLender(page: Page, lenderName: string): Promise<void> {
  await page.getByRole('button', { name: `Key facts and apply: ${lenderName}` }).click();
  await consentAndApply(page);
}

/** Opens the tracker, or a screen below it, of an application that its lender has received. */
export async function openApplication(environment: BrowserEnvironment, subpath = '') {
  const application = await createApplication(environment);
  const { id, borrower, fetchApplication } = application;
  await expect.poll(fetchApplication).toMatchObject({ isDelivered: true });
  const page = await environment.openApp({ borrower, path: `/applications/${id}${subpath}` });
  return { ...application, page };
}
