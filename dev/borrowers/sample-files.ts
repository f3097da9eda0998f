import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp, { type Sharp } from 'sharp';

/** Uncompressed, and with `title` in the metadata, so that a search of the bytes finds it. */
export function createSamplePdf(
  title: string,
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A5', compress: false, info: { Title: title }, ...options });
  pdf.fontSize(20).text(title).moveDown().fontSize(12).text('A sample, not a real document.').end();
  return buffer(pdf);
}

/** Pads with trailing white space, which PDF readers ignore. */
export async function createPdfOfSize(sizeBytes: number): Promise<Buffer> {
  const pdf = await createSamplePdf('Padded sample');
  return Buffer.concat([pdf, Buffer.alloc(sizeBytes - pdf.length, ' ')]);
}

/** A drawing of an identity card. The caller picks the format. */
export function drawSampleCard(): Sharp {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="640" height="400">
      <rect width="640" height="400" fill="#dcecf7"/>
      <rect x="40" y="120" width="160" height="200" fill="#9db8cc"/>
      <path d="M240 150h320M240 210h240M240 270h280" stroke="#55708a" stroke-width="18"/>
      <text x="40" y="76" font-family="sans-serif" font-size="40">SAMPLE CARD</text>
    </svg>`),
  );
}

/** A 12-megapixel JPEG, as a phone's camera takes. Noise gives it a photograph's size. */
export function createSamplePhoto(): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 12 } as const;
  return sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'grey', noise } })
    .jpeg()
    .toBuffer();
}
