// Runs on a worker thread: parsing a large PDF would block requests for a quarter of a second.
import { getDocumentProxy } from 'unpdf';

export type PdfProblem = 'file-damaged' | 'file-password-protected';

export default async function findPdfProblem(bytes: Uint8Array): Promise<PdfProblem | null> {
  try {
    const pdf = await getDocumentProxy(bytes, { verbosity: 0 });
    try {
      await pdf.getPage(1);
      await pdf.getPage(pdf.numPages);
    } finally {
      await pdf.loadingTask.destroy();
    }
    return null;
  } catch (error) {
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    return needsPassword ? 'file-password-protected' : 'file-damaged';
  }
}
