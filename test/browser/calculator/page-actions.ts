import { expect } from 'vitest';
import { getTextbox } from '../../support/onboarding-steps.ts';

/** `fields` maps a field's label to its new text. */
export async function fillFields(page, fields) {
  for (const [name, text] of Object.entries(fields)) await getTextbox(page, name).fill(text);
}

export async function pressButton(page, name) {
  await page.getByRole('button', { name }).click();
}

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Polls the text of the result card. */
export function expectResult(page) {
  const resultCard = page.getByTestId('live-result').filter({ visible: true });
  return expect.poll(async () => collapseWhitespace(await resultCard.innerText()));
}

/** Polls the texts of all elements with the ARIA `role`. */
export function expectTexts(page, role) {
  return expect.poll(async () =>
    (await page.getByRole(role).allInnerTexts()).map(collapseWhitespace),
  );
}
