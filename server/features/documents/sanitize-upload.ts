import type { UploadContentType } from '@app/core/api/documents.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { fileTypeFromBuffer } from 'file-type';
import { sanitizeImage } from './sanitize-image.ts';
import { validatePdf } from './validate-pdf.ts';

/** PDF readers accept a header anywhere in this prefix, and some payroll systems rely on that. */
const PDF_HEADER_SEARCH_BYTES = 1024;

export interface FileContent {
  contentType: UploadContentType;
  bytes: Buffer;
}

/** Judges an upload by its content, and returns what is safe to store and send to a lender. */
export async function sanitizeUpload(bytes: Buffer): Promise<FileContent> {
  if (bytes.length === 0) throw new ApiError('file-empty');
  const contentType = (await fileTypeFromBuffer(bytes))?.mime;
  if (contentType === 'image/jpeg' || contentType === 'image/png') {
    return { contentType, bytes: await sanitizeImage(bytes) };
  }
  const hasPdfHeader = bytes.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-');
  if (contentType === 'application/pdf' || (contentType === undefined && hasPdfHeader)) {
    await validatePdf(bytes);
    return { contentType: 'application/pdf', bytes };
  }
  throw new ApiError(
    contentType?.startsWith('image/hei') ? 'file-is-heic' : 'file-type-unsupported',
  );
}
