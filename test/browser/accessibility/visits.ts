// Each generator yields once per screen, when that screen has loaded.
import { randomUUID } from 'node:crypto';
import { commonText } from '@app/core/text/common.ts';
import { consentsText } from '@app/core/text/consents.ts';
import { LANGUAGES, type Language } from '@app/core/text/define-text.ts';
import { signInText } from '@app/core/text/sign-in.ts';
import { generateMobile, registerBorrower, signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import type { Page } from 'playwright';
import { expect } from 'vitest';
import {
  waitForText,
  type BrowserEnvironment,
  type OpenAppOptions,
} from '../../support/browser.ts';
import { getButton } from '../../support/onboarding-steps.ts';
import { waitForRender } from './audit.ts';
import type { Tour } from './tours.ts';

export type Visits = AsyncGenerator<{ page: Page; name: string }>;
export type VisitOptions = OpenAppOptions & { language: Language };

const LOADING_LABEL = new RegExp(
  LANGUAGES.map((language) => commonText[language].loading).join('|'),
);

export async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar', { name: LOADING_LABEL }).first().waitFor({ state: 'hidden' });
}

/** The router follows `popstate`, which saves a reload of the app. */
async function navigateInPage(page: Page, path: string): Promise<void> {
  await waitUntilLoaded(page);
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await waitForRender(page);
  await waitUntilLoaded(page);
  const { pathname, search } = new URL(page.url());
  expect(pathname + search, 'path after navigation').toBe(path);
}

export async function* visitRoutes(
  environment: BrowserEnvironment,
  options: VisitOptions,
  tours: Tour[],
): Visits {
  for (const { name, mobile, paths } of tours) {
    await environment.resetRateLimits();
    const borrower = await signIn(environment, mobile);
    const page = await environment.openApp({ ...options, borrower });
    for (const path of paths) {
      await navigateInPage(page, path);
      yield { page, name: `${name} ${path}` };
    }
    await page.close();
  }
}

export async function* visitSignIn(environment: BrowserEnvironment, options: VisitOptions): Visits {
  const { welcome, code } = signInText[options.language];
  const page = await environment.openApp(options);
  await getButton(page, welcome.sendCode).click();
  await page.getByRole('alert').first().waitFor();
  yield { page, name: '/welcome with field errors' };

  await page.getByRole('button', { name: consentsText[options.language].bureau.title }).click();
  await page.getByRole('dialog').waitFor();
  yield { page, name: 'consent notice sheet' };

  await getButton(page, commonText[options.language].close).click();
  await page.getByRole('textbox').fill(generateMobile());
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.check();
  await getButton(page, welcome.sendCode).click();
  await page.getByRole('heading', { name: code.title }).waitFor();
  yield { page, name: '/code' };
}

/** The states that phone/ui renders in the same way for every feature. */
export async function* visitSharedStates(
  environment: BrowserEnvironment,
  options: VisitOptions,
): Visits {
  const { close, errors, offline } = commonText[options.language];
  const borrower = await registerBorrower(environment);
  const page = await environment.openApp({ ...options, borrower, path: '/settings' });
  await getButton(page, signInText[options.language].signOut.action).click();
  await page.getByRole('dialog').waitFor();
  yield { page, name: 'confirmation dialog' };

  await getButton(page, close).click();
  await navigateInPage(page, `/disputes/${randomUUID()}`);
  await waitForText(page, errors['not-found']);
  yield { page, name: 'failed query' };

  environment.gateway.mode = 'down';
  await navigateInPage(page, '/help');
  await waitForText(page, offline.nothingSaved);
  yield { page, name: 'offline without saved data' };

  await navigateInPage(page, '/settings');
  await waitForText(page, offline.title);
  yield { page, name: 'offline banner' };
}
