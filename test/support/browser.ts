import { readFile } from 'node:fs/promises';
import type { Language } from '@app/core/text/define-text.ts';
import type { Session } from '@app/dev/borrowers/steps/sign-in.ts';
import { createSignInSeed, PHONE_VIEWPORT, serveBrowserApp } from '@app/dev/browser/app.ts';
import { launchChromium } from '@app/dev/browser/launch.ts';
import type { BrowserGateway } from '@app/dev/stand-ins/browser-gateway.ts';
import type { Browser, Locator, Page } from 'playwright';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { startTestEnvironment, type TestEnvironment } from './environment.ts';

const ACTION_TIMEOUT_MS = 30_000;
/** Several times the throttle on the cache's writes. */
const CACHE_WRITE_DELAY_MS = 750;

export interface OpenAppOptions {
  /** Without one, the app opens as a fresh install. */
  borrower?: Session;
  path?: string;
  /** The device's language. */
  language?: Language;
  theme?: 'light' | 'dark';
  width?: number;
  height?: number;
}

export interface BrowserEnvironment extends TestEnvironment {
  appUrl: string;
  browser: Browser;
  /** Sits between the app and the API. Its mode and its log are reset after each test. */
  gateway: BrowserGateway;
  /** Opens the app on a new phone, which is closed after the test. */
  openApp(options?: OpenAppOptions): Promise<Page>;
}

/**
 * Gives a test file its own database, API, worker, stand-ins and Chromium. The result is filled in
 * `beforeAll`. An uncaught error in a page fails the test.
 */
export function setUpBrowser(
  options: Parameters<typeof startTestEnvironment>[0] = {},
): BrowserEnvironment {
  const environment = {} as BrowserEnvironment;
  const resources = new AsyncDisposableStack();
  const pageErrors: Error[] = [];

  async function openApp(appOptions: OpenAppOptions = {}): Promise<Page> {
    const { borrower, path = '/', language = 'en', theme = 'light', ...viewport } = appOptions;
    const localStorage = borrower ? [await createSignInSeed(borrower)] : [];
    const context = await environment.browser.newContext({
      baseURL: environment.appUrl,
      viewport: { ...PHONE_VIEWPORT, ...viewport },
      locale: `${language}-IN`,
      colorScheme: theme,
      reducedMotion: 'reduce',
      storageState: { cookies: [], origins: [{ origin: environment.appUrl, localStorage }] },
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    const page = await context.newPage();
    await page.goto(path);
    return page;
  }

  beforeAll(async () => {
    const server = await startTestEnvironment({
      ...options,
      settings: { ROLE: 'both', ...options.settings },
    });
    resources.defer(() => server.stop());
    const { gateway, ...listener } = await serveBrowserApp(server.apiUrl);
    resources.defer(() => listener.stop());
    const browser = resources.use(await launchChromium());
    Object.assign(environment, server, { appUrl: listener.url, browser, gateway, openApp });
  });

  afterEach(async () => {
    await Promise.all(environment.browser.contexts().map((context) => context.close()));
    Object.assign(environment.gateway, { mode: 'normal', requests: [] });
    expect(pageErrors.splice(0), 'uncaught errors in the page').toEqual([]);
  });

  afterAll(() => resources.disposeAsync());
  return environment;
}

/** Skips the screens under the current one, which stay in the page. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  try {
    await getVisibleText(page, text).first().waitFor();
  } catch (cause) {
    const pageText = await page.locator('body').innerText();
    throw new Error(`Text ${text} did not appear at ${page.url()}, which shows:\n${pageText}`, {
      cause,
    });
  }
}

/** A cold start: only what the app saved on the device survives it. */
export async function restartApp(page: Page, path = '/'): Promise<void> {
  await page.waitForTimeout(CACHE_WRITE_DELAY_MS);
  await page.goto(path);
}

/** Captures a whole screen, by growing the viewport until nothing scrolls. */
export async function saveScreenshot(page: Page, outputFile: string): Promise<void> {
  const viewport = page.viewportSize() ?? PHONE_VIEWPORT;
  const overflowHeights = await page
    .locator('div')
    .evaluateAll((elements) =>
      elements
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    );
  await page.setViewportSize({
    ...viewport,
    height: viewport.height + Math.max(0, ...overflowHeights),
  });
  await page.screenshot({ path: outputFile, animations: 'disabled' });
  await page.setViewportSize(viewport);
}

/** Presses a button and returns the file that the app hands to the share sheet. */
export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName, exact: true }).click(),
  ]);
  return new Uint8Array(await readFile(await download.path()));
}
