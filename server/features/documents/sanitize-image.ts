import { MAX_UPLOAD_BYTES } from '@app/core/api/documents.ts';
import { ApiError } from '@app/core/api/errors.ts';
import sharp from 'sharp';

const MAX_PIXELS = 110_000_000;
/** A progressive JPEG or interlaced PNG is decoded whole, at 3 to 8 bytes a pixel. */
const MAX_PROGRESSIVE_PIXELS = 13_000_000;
/** Any other image is decoded in strips, whose size grows with the width. */
const MAX_WIDTH = 16_384;
/** A4 at 300 dots per inch. */
const MAX_STORED_EDGE = 3508;
const SHRINK_FACTOR = 0.7;

// Each image is processed once, so libvips' cache would only hold memory.
sharp.cache(false);

function rejectAsDamaged(): never {
  throw new ApiError('file-damaged');
}

/** Re-encoding drops EXIF and location. It can also grow a file, which is then scaled down. */
async function reencodeImage(bytes: Buffer, maxEdge: number): Promise<Buffer> {
  const reencoded = await sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    // Optimised Huffman tables would need the whole image in memory.
    .jpeg({ optimiseCoding: false, force: false })
    .toBuffer()
    .catch(rejectAsDamaged);
  if (reencoded.length <= MAX_UPLOAD_BYTES) return reencoded;
  return reencodeImage(bytes, Math.floor(maxEdge * SHRINK_FACTOR));
}

export async function sanitizeImage(bytes: Buffer): Promise<Buffer> {
  const { width, height, isProgressive } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectAsDamaged);
  const maxPixels = isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PIXELS;
  if (width * height > maxPixels || width > MAX_WIDTH) throw new ApiError('image-too-many-pixels');
  return reencodeImage(bytes, Math.min(MAX_STORED_EDGE, Math.max(width, height)));
}
