// The browser steps that take a borrower from Home's "Check score" to the gauge.
import type { Locator, Page } from 'playwright';
import { chooseOption, getButton, getTextbox } from './onboarding-steps.ts';

export function getGauge(page: Page, score: number | '' = ''): Locator {
  return page.getByRole('img', { name: `CIBIL score ${score}` });
}

export async function submitBureauDetails(page: Page): Promise<void> {
  await getButton(page, 'Check score').click();
  await chooseOption(page, 'Gender', 'Female');
  await getTextbox(page, 'House and street').fill('12 Sample Road');
  await getTextbox(page, 'City or village').fill('Bengaluru');
  await getButton(page, 'State: Choose').click();
  await chooseOption(page, 'State', 'Karnataka');
  await getTextbox(page, 'E-mail').fill('asha@borrower.example');
  await getButton(page, 'Get my score').click();
}

/** `getCode` runs once the code field is shown, which is after the code has been sent. */
export async function submitBureauCode(page: Page, getCode: () => string): Promise<void> {
  const codeField = getTextbox(page, 'Code from CIBIL');
  await codeField.waitFor();
  await codeField.fill(getCode());
  await getButton(page, 'Confirm').click();
}
