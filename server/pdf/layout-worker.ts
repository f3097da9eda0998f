import { buffer } from 'node:stream/consumers';
import type { DocumentBlock, TextDocument } from '@app/core/document.ts';
import type { Language } from '@app/core/text/define-text.ts';
import PDFDocument from 'pdfkit';
import { applyStyle, REGULAR_FONT, TEXT_STYLES } from './style.ts';
import { hasRoomFor, writeTable } from './table.ts';

const PAGE_MARGIN = 48;

/** The height of a heading plus the first lines under it, which stay on one page. */
const MIN_SECTION_HEIGHT = 100;

export interface LayoutTask extends TextDocument {
  language: Language;
}

function writeBlock(pdf: PDFKit.PDFDocument, block: DocumentBlock): void {
  switch (block.kind) {
    case 'heading':
      if (hasRoomFor(pdf, MIN_SECTION_HEIGHT)) pdf.moveDown(0.5);
      else pdf.addPage();
      applyStyle(pdf, TEXT_STYLES.heading).text(block.text);
      return;
    case 'paragraph':
      applyStyle(pdf, TEXT_STYLES.body).text(block.text).moveDown(0.5);
      return;
    case 'note':
      applyStyle(pdf, TEXT_STYLES.note).text(block.text).moveDown(0.5);
      return;
    case 'facts':
      writeTable(pdf, {
        rows: block.rows.map(({ label, value }) => [label, value]),
        columnStyles: [TEXT_STYLES.label, TEXT_STYLES.body],
        align: 'left',
      });
      return;
    case 'table':
      writeTable(pdf, {
        ...block,
        columnStyles: block.header.map(() => TEXT_STYLES.body),
        align: block.align ?? 'left',
      });
  }
}

function writePageNumbers(pdf: PDFKit.PDFDocument): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    const top = pdf.page.maxY() + PAGE_MARGIN / 4;
    // Without `lineBreak: false`, text in the bottom margin starts a new page.
    applyStyle(pdf, TEXT_STYLES.note).text(`${pageIndex + 1} / ${pageCount}`, PAGE_MARGIN, top, {
      lineBreak: false,
    });
  }
}

export default function layOutDocument({ title, blocks, language }: LayoutTask): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: PAGE_MARGIN,
    font: REGULAR_FONT,
    lang: language,
    info: { Title: title },
    bufferPages: true,
  });
  applyStyle(pdf, TEXT_STYLES.title).text(title);
  for (const block of blocks) writeBlock(pdf, block);
  writePageNumbers(pdf);
  pdf.end();
  return buffer(pdf);
}
