import { fileURLToPath } from 'node:url';

function resolveFontFile(weight: string): string {
  return fileURLToPath(
    import.meta.resolve(`@expo-google-fonts/mukta/${weight}/Mukta_${weight}.ttf`),
  );
}

/** Mukta covers Latin, Devanagari and the rupee sign. */
export const REGULAR_FONT = resolveFontFile('400Regular');
const BOLD_FONT = resolveFontFile('600SemiBold');

export const LINE_COLOR = '#DDE4E1';

export interface TextStyle {
  font: string;
  size: number;
  color: string;
}

export const TEXT_STYLES = {
  title: { font: BOLD_FONT, size: 20, color: '#12211F' },
  heading: { font: BOLD_FONT, size: 13, color: '#0B6B5D' },
  body: { font: REGULAR_FONT, size: 10, color: '#12211F' },
  strong: { font: BOLD_FONT, size: 10, color: '#12211F' },
  label: { font: REGULAR_FONT, size: 10, color: '#55635F' },
  note: { font: REGULAR_FONT, size: 9, color: '#55635F' },
} satisfies Record<string, TextStyle>;

export function applyStyle(pdf: PDFKit.PDFDocument, style: TextStyle): PDFKit.PDFDocument {
  return pdf.font(style.font).fontSize(style.size).fillColor(style.color);
}
