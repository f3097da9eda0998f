import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright';

/** A theme changes only colours, so the second one needs only the rules about colour. */
const AXE_RULES_BY_THEME = {
  light: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  dark: ['color-contrast', 'link-in-text-block'],
};
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  'a[href], button, input, textarea',
  ...['button', 'link', 'checkbox', 'radio', 'switch', 'slider', 'tab'].map(
    (role) => `[role=${role}]`,
  ),
].join(',');

/** A placeholder, a value that failed to format, or a whole line such as `detail.title`. */
const RAW_TEXT_PATTERN =
  /\{\{|\$t\(|\b(undefined|null|NaN|Invalid Date)\b|\[object |^[a-z]\w*([.:][\w-]+)+$/;

/** React commits an update by the second animation frame after the event that caused it. */
export async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function findAxeViolations(page: Page, colorScheme: 'light' | 'dark'): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  await waitForRender(page);
  // Legacy mode runs in this page; the default opens a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({
      runOnly: AXE_RULES_BY_THEME[colorScheme],
      resultTypes: ['violations'],
      iframes: false,
      preload: false,
      selectors: false,
    })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `axe ${id} (${colorScheme}): ${html}`),
  );
}

/** Finds text that leaves the viewport or a box around it. A sideways scroller may overflow. */
function findClippedText(page: Page): Promise<string[]> {
  return page.locator('[dir=auto]:visible').evaluateAll((elements) => {
    const tolerance = 1;

    function isClipped(element: Element): boolean {
      const range = document.createRange();
      range.selectNodeContents(element);
      const textBox = range.getBoundingClientRect();
      const isTruncated =
        getComputedStyle(element).overflowY !== 'visible' &&
        element.scrollHeight > element.clientHeight * 1.25;
      if (isTruncated || element.scrollWidth > element.clientWidth + tolerance) return true;

      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflowX === 'auto') return false;
        const { left, right } = parent.getBoundingClientRect();
        const textRight = Math.min(textBox.right, element.getBoundingClientRect().right);
        if (right > left && (textBox.left < left - tolerance || textRight > right + tolerance))
          return true;
      }
      return false;
    }

    return elements
      .filter((element) => element.textContent && isClipped(element))
      .map((element) => `clipped text: ${element.textContent}`);
  });
}

/** Where two controls of one scroll view overlap, the shared height counts for neither. */
function findSmallControls(page: Page): Promise<string[]> {
  return page
    .locator(`:is(${CONTROL_SELECTOR}):not([aria-hidden=true] *):visible`)
    .evaluateAll((controls, minSize) => {
      const targets = controls.map((control) => ({
        label: control.ariaLabel ?? control.textContent,
        box: control.getBoundingClientRect(),
        scrollView: control.parentElement?.closest('div[tabindex="0"]'),
      }));
      return targets.flatMap(({ label, box, scrollView }) => {
        const overlapHeights = targets
          .filter((other) => scrollView && other.scrollView === scrollView && other.box !== box)
          .filter((other) => other.box.left < box.right - 1 && other.box.right > box.left + 1)
          .map(
            (other) => Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top),
          );
        const width = Math.round(box.width);
        const height = Math.round(box.height - Math.max(0, ...overlapHeights));
        return Math.min(width, height) < minSize
          ? `small control (${width}x${height}): ${label}`
          : [];
      });
    }, MIN_TARGET_SIZE);
}

async function findRawText(page: Page): Promise<string[]> {
  const lines = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...Array.from(document.querySelectorAll('[aria-label]'), ({ ariaLabel }) => ariaLabel ?? ''),
  ]);
  return lines.filter((line) => RAW_TEXT_PATTERN.test(line)).map((line) => `raw text: ${line}`);
}

/** Returns one line for each violation on the open screen, in either theme. */
export async function auditScreen(page: Page): Promise<string[]> {
  return [
    ...(await findAxeViolations(page, 'light')),
    ...(await findAxeViolations(page, 'dark')),
    ...(await findClippedText(page)),
    ...(await findSmallControls(page)),
    ...(await findRawText(page)),
  ];
}
