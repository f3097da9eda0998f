import type { DocumentBlock } from '@app/core/document.ts';
import { renderPdf } from '@app/server/pdf/render-pdf.ts';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';

const ROWS = Array.from({ length: 80 }, (_value, index) => [`row${index}`, '₹1,000']);
const LONG_TABLE: DocumentBlock = { kind: 'table', header: ['Name', 'Amount'], rows: ROWS };

async function renderPages(...blocks: DocumentBlock[]) {
  const bytes = await renderPdf({ title: 'Title', blocks }, 'en');
  return (await extractText(new Uint8Array(bytes))).text;
}

test('keeps every row of a long table, in order', async () => {
  const pages = await renderPages(LONG_TABLE);
  expect(pages.join('\n').match(/row\d+/g)).toEqual(ROWS.map(([name]) => name));
});

test('repeats the header of a table on each page', async () => {
  const pages = await renderPages(LONG_TABLE);
  expect(pages.map((page) => page.includes('Name Amount'))).toEqual([true, true, true]);
});

test('numbers the pages', async () => {
  const pages = await renderPages(LONG_TABLE);
  expect(pages.map((page) => page.split('\n').at(-1))).toEqual(['1 / 3', '2 / 3', '3 / 3']);
});

test('continues a value that is taller than a page', async () => {
  const pages = await renderPages({
    kind: 'facts',
    rows: [{ label: 'Reason', value: 'word '.repeat(1500) }],
  });
  expect(pages.join(' ').match(/word/g)).toHaveLength(1500);
});

test("a Hindi table of 600 rows fits in the layout thread's memory", async () => {
  const rows = Array.from({ length: 600 }, (_value, index) => [`किस्त ${index}`, `₹${index},000`]);
  const pages = await renderPages({ kind: 'table', header: ['किस्त', 'राशि'], rows });
  expect(pages.at(-1)).toContain('₹599,000');
});
