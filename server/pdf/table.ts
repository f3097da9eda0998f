// pdfkit's own table has no option to repeat a header on each page.
import { applyStyle, LINE_COLOR, TEXT_STYLES, type TextStyle } from './style.ts';

const ROW_PADDING = 2.5;
const COLUMN_GAP = 12;

export interface Table {
  header?: string[];
  rows: string[][];
  /** One for each column. The columns are equally wide. */
  columnStyles: TextStyle[];
  align: 'left' | 'right';
}

interface MeasuredCell {
  text: string;
  style: TextStyle;
  x: number;
  height: number;
}

function getContentWidth({ page }: PDFKit.PDFDocument): number {
  return page.width - page.margins.left - page.margins.right;
}

export function hasRoomFor(pdf: PDFKit.PDFDocument, height: number): boolean {
  return pdf.y + height <= pdf.page.maxY();
}

export function writeTable(pdf: PDFKit.PDFDocument, table: Table): void {
  const { header, rows, columnStyles, align } = table;
  const { left } = pdf.page.margins;
  const columnStep = (getContentWidth(pdf) + COLUMN_GAP) / columnStyles.length;
  const cellOptions = { width: columnStep - COLUMN_GAP, align };
  const headerStyles = columnStyles.map(() => TEXT_STYLES.strong);

  /** Returns the cells shortest first: only the last one written can continue on the next page. */
  function measureCells(row: string[], styles: TextStyle[]): MeasuredCell[] {
    return styles
      .map((style, index) => {
        const text = row[index] ?? '';
        const height = applyStyle(pdf, style).heightOfString(text, cellOptions);
        return { text, style, x: left + index * columnStep, height };
      })
      .sort((first, second) => first.height - second.height);
  }

  function writeCells(cells: MeasuredCell[]): void {
    const top = pdf.y + ROW_PADDING;
    for (const { text, style, x } of cells) applyStyle(pdf, style).text(text, x, top, cellOptions);
    pdf.x = left;
    pdf.y += ROW_PADDING;
    pdf
      .moveTo(left, pdf.y)
      .lineTo(left + getContentWidth(pdf), pdf.y)
      .lineWidth(0.5)
      .stroke(LINE_COLOR);
  }

  const headerCells = header ? measureCells(header, headerStyles) : [];
  const headerHeight = headerCells.at(-1)?.height ?? 0;
  rows.forEach((row, rowIndex) => {
    const cells = measureCells(row, columnStyles);
    const needsNewPage = !hasRoomFor(
      pdf,
      headerHeight + (cells.at(-1)?.height ?? 0) + 4 * ROW_PADDING,
    );
    if (needsNewPage) pdf.addPage();
    if (header && (needsNewPage || rowIndex === 0)) writeCells(headerCells);
    writeCells(cells);
  });
  pdf.moveDown(0.5);
}
