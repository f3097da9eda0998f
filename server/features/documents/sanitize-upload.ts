import { MAX_UPLOAD_BYTES, type UploadContentType } from '@app/core/api/documents.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { fileTypeFromBuffer } from 'file-type';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import type { PdfProblem } from './pdf-worker.ts';

const MAX_IMAGE_PIXELS = 110_000_000;
/** A4 at 300 dots per inch. */
const MAX_IMAGE_EDGE = 3508;
const SHRINK_FACTOR = 0.7;
const PDF_TIMEOUT_MS = 20_000;
/** PDF readers accept a header anywhere in this prefix, and some payroll systems rely on that. */
const PDF_HEADER_SEARCH_BYTES = 1024;

export interface FileContent {
  contentType: UploadContentType;
  bytes: Buffer;
}

// Each image is processed once, so libvips' cache would only hold memory.
sharp.cache(false);

const pdfWorkers = new Piscina<Uint8Array, PdfProblem | null>({
  filename: new URL('pdf-worker.ts', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30_000,
  resourceLimits: { maxOldGenerationSizeMb: 256 },
});

async function validatePdf(bytes: Buffer): Promise<FileContent> {
  const problem = await pdfWorkers
    .run(bytes, { signal: AbortSignal.timeout(PDF_TIMEOUT_MS) })
    // The worker is terminated when a file exhausts its time or memory.
    .catch((): PdfProblem => 'file-damaged');
  if (problem !== null) throw new ApiError(problem);
  return { contentType: 'application/pdf', bytes };
}

/** Re-encoding drops EXIF and location. It can also grow a file, which is then scaled down. */
async function reencodeImage(bytes: Buffer, maxEdge: number): Promise<Buffer> {
  const reencoded = await sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    // Optimised Huffman tables would need the whole image in memory.
    .jpeg({ optimiseCoding: false, force: false })
    .toBuffer();
  if (reencoded.length <= MAX_UPLOAD_BYTES) return reencoded;
  return reencodeImage(bytes, Math.floor(maxEdge * SHRINK_FACTOR));
}

async function sanitizeImage(bytes: Buffer): Promise<Buffer> {
  const rejectAsDamaged = (): never => {
    throw new ApiError('file-damaged');
  };
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectAsDamaged);
  if (width * height > MAX_IMAGE_PIXELS) throw new ApiError('image-too-many-pixels');
  return reencodeImage(bytes, Math.min(MAX_IMAGE_EDGE, Math.max(width, height))).catch(
    rejectAsDamaged,
  );
}

/** Judges an upload by its content, and returns what is safe to store and send to a lender. */
export async function sanitizeUpload(bytes: Buffer): Promise<FileContent> {
  if (bytes.length === 0) throw new ApiError('file-empty');
  const contentType = (await fileTypeFromBuffer(bytes))?.mime;
  if (contentType === 'image/jpeg' || contentType === 'image/png') {
    return { contentType, bytes: await sanitizeImage(bytes) };
  }
  const hasPdfHeader = bytes.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-');
  if (contentType === 'application/pdf' || (contentType === undefined && hasPdfHeader))
    return validatePdf(bytes);
  throw new ApiError(
    contentType?.startsWith('image/hei') ? 'file-is-heic' : 'file-type-unsupported',
  );
}
