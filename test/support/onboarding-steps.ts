// The browser steps that take a new borrower from Welcome to uploaded documents.
import type { DocumentKind } from '@app/core/api/documents.ts';
import { generatePan } from '@app/dev/borrowers/steps/sign-in.ts';
import type { Locator, Page } from 'playwright';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function chooseOption(page: Page, groupName: string, name: string): Promise<void> {
  await page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name }).click();
}

export async function submitWelcomeForm(page: Page, typedMobile: string): Promise<void> {
  await getTextbox(page, 'Mobile number').fill(typedMobile);
  await page.getByRole('checkbox', { name: 'Get my CIBIL score' }).check();
  await page.getByRole('checkbox', { name: 'Use my details' }).check();
  await getButton(page, 'Send code').click();
}

/** `getCode` runs once the code field is shown, which is after the code has been sent. */
export async function enterCode(page: Page, getCode: () => string): Promise<void> {
  const codeField = getTextbox(page, '6-digit code');
  await codeField.waitFor();
  await codeField.fill(getCode());
}

/** The answers are eligible unless `overrides` say otherwise. */
export async function fillProfileForm(
  page: Page,
  overrides: Partial<
    Record<'Full name' | 'Date of birth' | 'PAN' | 'Monthly income' | 'PIN code', string>
  > = {},
): Promise<void> {
  const textByLabel = {
    'Full name': 'Asha Verma',
    'Date of birth': '15/04/1992',
    PAN: generatePan(),
    'Employer name': 'Sample Textiles',
    'Monthly income': '85,000',
    'PIN code': '560001',
    ...overrides,
  };
  for (const [label, text] of Object.entries(textByLabel)) await getTextbox(page, label).fill(text);
  await chooseOption(page, 'Type of work', 'Salaried');
  await chooseOption(page, 'resident of India', 'Yes');
  await chooseOption(page, 'active bank account', 'Yes');
}

export async function pickDocument(page: Page, kind: DocumentKind, buffer: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page
      .getByTestId(`document-${kind}`)
      .getByRole('button', { name: /^(Upload|Replace)/ })
      .click(),
  ]);
  await fileChooser.setFiles({ name: 'scan.pdf', mimeType: 'application/pdf', buffer });
}
