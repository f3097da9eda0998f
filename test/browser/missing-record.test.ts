import { randomUUID } from 'node:crypto';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { test } from 'vitest';
import { setUpBrowser } from '../support/browser.ts';
import { getButton } from '../support/onboarding-steps.ts';

const environment = setUpBrowser();

test('a deep link to a missing record leads back to Home', async () => {
  const borrower = await registerBorrower(environment);
  const page = await environment.openApp({ borrower, path: `/disputes/${randomUUID()}` });

  await getButton(page, 'Go back').click();

  await page.getByRole('heading', { name: 'Your credit', exact: true }).waitFor();
});
