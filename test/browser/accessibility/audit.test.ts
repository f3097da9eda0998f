import { launchChromium } from '@app/dev/browser/launch.ts';
import type { Page } from 'playwright';
import { beforeAll, expect, test } from 'vitest';
import { auditScreen } from './audit.ts';

let page: Page;

beforeAll(async () => {
  const browser = await launchChromium();
  const context = await browser.newContext({ viewport: { width: 320, height: 640 } });
  page = await context.newPage();
  return () => browser.close();
});

async function auditHtml(body: string): Promise<string[]> {
  await page.setContent(`<!doctype html><html lang="en"><title>Fixture</title>${body}</html>`);
  return auditScreen(page);
}

/** react-native-web marks each `Text` with `dir="auto"`. */
function renderText(text: string, style = ''): string {
  return `<div dir="auto" style="${style}">${text}</div>`;
}

function renderButton(label: string, style = ''): string {
  return `<button style="display: block; width: 96px; height: 48px; ${style}">${label}</button>`;
}

test('an accessible screen has no violation', async () => {
  expect(await auditHtml(renderText('Loan amount') + renderButton('Apply'))).toEqual([]);
});

test.each([
  { fault: 'a control without a name', body: renderButton(''), expected: 'axe button-name' },
  {
    fault: 'low contrast in the dark theme',
    body: `<style>@media (prefers-color-scheme: dark) { body { background: #222 } }</style>${renderText('Loan amount')}`,
    expected: 'axe color-contrast (dark)',
  },
  {
    fault: 'text wider than the screen',
    body: renderText('Loan amount '.repeat(10), 'width: max-content'),
    expected: 'clipped text',
  },
  {
    fault: 'text with its last lines cut off',
    body: renderText('Loan amount '.repeat(10), 'height: 20px; overflow: hidden'),
    expected: 'clipped text',
  },
  {
    fault: 'a control 43 points high',
    body: renderButton('Apply', 'height: 43px'),
    expected: 'small control (96x43)',
  },
  {
    fault: 'overlapping controls',
    body: `<div tabindex="0">${renderButton('EMI')}${renderButton('APR', 'margin-top: -20px')}</div>`,
    expected: 'small control (96x28)',
  },
  { fault: 'a text key', body: renderText('detail.latePayment'), expected: 'raw text' },
  { fault: 'a placeholder', body: renderText('Pay {{amount, rupees}}'), expected: 'raw text' },
  { fault: 'an unformatted value', body: renderText('Pay ₹NaN'), expected: 'raw text' },
])('reports $fault', async ({ body, expected }) => {
  expect(await auditHtml(body)).toContainEqual(expect.stringContaining(expected));
});
