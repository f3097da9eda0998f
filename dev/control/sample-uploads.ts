import { createPdfOfSize, createSamplePdf, drawSampleCard } from '../borrowers/sample-files.ts';

export const SAMPLE_UPLOADS = new Map<string, () => Promise<Buffer>>([
  ['pan-card.jpg', () => drawSampleCard().jpeg().toBuffer()],
  ['address-proof.pdf', () => createSamplePdf('Electricity bill')],
  ['salary-slip.pdf', () => createSamplePdf('Salary slip')],
  ['too-large-6-mb.pdf', () => createPdfOfSize(6 * 1024 * 1024)],
  ['password-protected.pdf', () => createSamplePdf('Salary slip', { userPassword: 'sample' })],
]);
