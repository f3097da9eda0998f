import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { deflateSync } from 'node:zlib';
import { documentsApi, MAX_UPLOAD_BYTES } from '@app/core/api/documents.ts';
import {
  createPdfOfSize,
  createSamplePdf,
  drawSampleCard,
} from '@app/dev/borrowers/sample-files.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { readFile } from '@app/server/features/documents/service.ts';
import { FileStoreUnavailableError } from '@app/server/ports.ts';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();
let borrower;
beforeEach(async () => {
  borrower = await registerBorrower(environment);
});

async function getFileId(document) {
  const { fileId } = await environment.context.db
    .selectFrom('documents')
    .select('fileId')
    .where('id', '=', document.id)
    .executeTakeFirstOrThrow();
  return fileId;
}

async function uploadAndReadBack(bytes) {
  const fileId = await getFileId(await uploadDocument(borrower, 'address', bytes));
  return (await readFile(environment.context, fileId)).bytes;
}

const truncateBytes = (bytes) => bytes.subarray(0, bytes.length / 2);
const createFlatImage = (width, height = width) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

/** A one-page PDF whose objects are compressed, behind `paddingBytes` of white space. */
function createCompressedPdf(paddingBytes) {
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 9 9]>>',
  ].map((object) => object.padEnd(50));
  const index = objects.map((_, index) => `${index + 1} ${paddingBytes + index * 50} `).join('');
  const content = Buffer.alloc(index.length + paddingBytes + 150, ' ');
  content.write(index);
  content.write(objects.join(''), index.length + paddingBytes);

  const formatStream = (id, entries, bytes) =>
    `${id} 0 obj\n<<${entries}/Length ${bytes.length}>>\nstream\n${bytes.toString('latin1')}\nendstream\nendobj\n`;
  const header = '%PDF-1.5\n';
  const objectEntries = `/Type/ObjStm/N 3/First ${index.length}/Filter/FlateDecode`;
  const body = header + formatStream(4, objectEntries, deflateSync(content, { level: 1 }));
  const locations = Buffer.from([2, 4, 0, 2, 4, 1, 2, 4, 2, 1, header.length, 0]);
  const xref = formatStream(5, '/Type/XRef/Size 6/Index[1 4]/W[1 1 1]/Root 1 0 R', locations);
  return Buffer.from(`${body}${xref}startxref\n${body.length}\n%%EOF`, 'latin1');
}

describe('accepted files', () => {
  test.each([
    ['application/pdf', () => createSamplePdf('Electricity bill')],
    ['image/jpeg', () => drawSampleCard().jpeg().toBuffer()],
    ['image/png', () => drawSampleCard().png().toBuffer()],
  ])('%s is recognised by its content', async (contentType, createBytes) => {
    expect(await uploadDocument(borrower, 'address', await createBytes())).toMatchObject({
      contentType,
      status: 'uploaded',
    });
  });

  test('a file of exactly 5,242,880 bytes is accepted', async () => {
    const document = await uploadDocument(borrower, 'address', await createPdfOfSize(5_242_880));
    expect(document.sizeBytes).toBe(5_242_880);
  });

  test('a PDF with blank lines before its header is accepted', async () => {
    const bytes = Buffer.concat([Buffer.from('\r\n\r\n'), await createSamplePdf('Salary slip')]);
    expect(await uploadAndReadBack(bytes)).toEqual(bytes);
  });

  test("a PDF of 100,000 objects fits in the parser's memory", async () => {
    const pdf = new PDFDocument();
    for (let index = 0; index < 100_000; index += 1) pdf.ref({}).end();
    pdf.end();
    expect((await uploadDocument(borrower, 'address', await buffer(pdf))).status).toBe('uploaded');
  });

  test.each([
    ['a PDF that expands to 10 MB', () => createCompressedPdf(10_000_000)],
    [
      'a progressive 12-megapixel JPG',
      () => createFlatImage(4032, 3024).jpeg({ progressive: true }).toBuffer(),
    ],
  ])('%s is accepted', async (_description, createBytes) => {
    expect((await uploadDocument(borrower, 'address', await createBytes())).status).toBe(
      'uploaded',
    );
  });

  test('a photo loses its EXIF and location', async () => {
    const photo = await drawSampleCard()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    expect((await sharp(await uploadAndReadBack(photo)).metadata()).exif).toBeUndefined();
  });

  test('a photo keeps the rotation that its EXIF gave it', async () => {
    const photo = await drawSampleCard().withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await sharp(await uploadAndReadBack(photo)).metadata()).toMatchObject({
      width: 400,
      height: 640,
    });
  });

  test('an image that grows when re-encoded is stored within the size limit', async () => {
    const raw = { width: 3500, height: 3500, channels: 3 };
    const photo = await sharp(randomBytes(3500 * 3500 * 3), { raw })
      .jpeg({ quality: 45 })
      .toBuffer();
    expect((await sharp(photo).toBuffer()).length).toBeGreaterThan(MAX_UPLOAD_BYTES);
    expect((await uploadAndReadBack(photo)).length).toBeLessThanOrEqual(MAX_UPLOAD_BYTES);
  });

  test('the file store holds ciphertext', async () => {
    const pdf = await createSamplePdf('Marker text');
    const stored = await environment.context.ports.fileStore.get(
      await getFileId(await uploadDocument(borrower, 'pan', pdf)),
    );
    expect(pdf.includes('Marker text')).toBe(true);
    expect(stored.includes('Marker text')).toBe(false);
  });

  test('parallel uploads to one slot leave one current document', async () => {
    await Promise.all([1, 2, 3, 4].map(() => uploadDocument(borrower, 'pan')));
    expect((await borrower.call(documentsApi.listDocuments)).documents).toHaveLength(1);
  });
});

describe('refused files', () => {
  test.each([
    ['an empty file', 'file-empty', () => Buffer.alloc(0)],
    ['one byte over the limit', 'body-too-large', () => createPdfOfSize(MAX_UPLOAD_BYTES + 1)],
    ['a renamed text file', 'file-type-unsupported', () => Buffer.from('My address is 12 MG Road')],
    ['a WebP image', 'file-type-unsupported', () => drawSampleCard().webp().toBuffer()],
    ['a truncated ZIP file', 'file-type-unsupported', () => Buffer.from('PK\x03\x04\x14\0\0\0')],
    ['a HEIC photo', 'file-is-heic', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['junk after a PDF header', 'file-damaged', () => Buffer.from('%PDF-1.7 junk')],
    ['a truncated PDF', 'file-damaged', async () => truncateBytes(await createSamplePdf('Bill'))],
    [
      'a truncated JPG',
      'file-damaged',
      async () => truncateBytes(await drawSampleCard().jpeg().toBuffer()),
    ],
    [
      'a truncated PNG',
      'file-damaged',
      async () => truncateBytes(await drawSampleCard().png().toBuffer()),
    ],
    [
      'a PDF with a password',
      'file-password-protected',
      () => createSamplePdf('Slip', { userPassword: 'ASHA1992' }),
    ],
    [
      'an AES-256 PDF with a password',
      'file-password-protected',
      () => createSamplePdf('Slip', { userPassword: 'ASHA1992', pdfVersion: '1.7ext3' }),
    ],
    [
      'a 121-megapixel image',
      'image-too-many-pixels',
      () => createFlatImage(11_000).jpeg().toBuffer(),
    ],
    [
      'a progressive 16-megapixel JPG',
      'image-too-many-pixels',
      () => createFlatImage(4000).jpeg({ progressive: true }).toBuffer(),
    ],
    [
      'an interlaced 16-megapixel PNG',
      'image-too-many-pixels',
      () => createFlatImage(4000).png({ progressive: true }).toBuffer(),
    ],
    [
      'an image 16,385 pixels wide',
      'image-too-many-pixels',
      () => createFlatImage(16_385, 10).png().toBuffer(),
    ],
    ['a PDF that expands to 300 MB', 'file-damaged', () => createCompressedPdf(300_000_000)],
  ])('%s is refused as %s', async (_description, errorCode, createBytes) => {
    await expect(uploadDocument(borrower, 'address', await createBytes())).rejects.toThrow(
      errorCode,
    );
  });

  test('a refused replacement keeps the earlier document', async () => {
    const earlier = await uploadDocument(borrower, 'address');
    await expect(uploadDocument(borrower, 'address', Buffer.from('junk'))).rejects.toThrow(
      'file-type-unsupported',
    );
    expect(await borrower.call(documentsApi.listDocuments)).toEqual({ documents: [earlier] });
  });
});

test('an upload answers 503 while the file store is unavailable', async () => {
  const { fileStore } = environment.context.ports;
  vi.spyOn(fileStore, 'put').mockRejectedValueOnce(new FileStoreUnavailableError());
  await expect(uploadDocument(borrower, 'address')).rejects.toThrow('service-unavailable');
});

describe('a slow client that reads the reply only after it has sent the whole file', () => {
  /** Longer than the 500 ms for which @hono/node-server reads a body after its reply. */
  const STALL_MS = 800;
  const TRAILING_BYTES = 1024 * 1024;
  const MAX_DISCARDED_BYTES = 64 * 1024 * 1024;
  const OVERSIZED_BYTES = MAX_UPLOAD_BYTES + 2 * TRAILING_BYTES;

  function startUpload(headers) {
    const upload = request(`${environment.apiUrl}/v1/documents/address`, {
      method: 'PUT',
      headers: { ...borrower.headers, ...headers },
    });
    onTestFinished(() => void upload.destroy());
    return upload;
  }

  async function uploadSlowly(sizeBytes, headers) {
    const bytes = await createPdfOfSize(sizeBytes);
    async function* generateChunks() {
      yield bytes.subarray(0, -TRAILING_BYTES);
      await sleep(STALL_MS);
      yield bytes.subarray(-TRAILING_BYTES);
    }
    const upload = startUpload(headers);
    const [[response]] = await Promise.all([
      once(upload, 'response'),
      pipeline(generateChunks, upload),
    ]);
    return json(response);
  }

  test.each([
    ['a declared length', { 'content-length': OVERSIZED_BYTES }],
    ['no declared length', {}],
    ['Connection: close', { 'content-length': OVERSIZED_BYTES, connection: 'close' }],
  ])('learns that a file sent with %s is too large', async (_description, headers) => {
    expect((await uploadSlowly(OVERSIZED_BYTES, headers)).error).toMatchObject({
      code: 'body-too-large',
      params: { maxBytes: MAX_UPLOAD_BYTES },
    });
  });

  test('learns that its token was refused', async () => {
    const headers = { 'content-length': MAX_UPLOAD_BYTES, authorization: 'Bearer expired' };
    expect((await uploadSlowly(MAX_UPLOAD_BYTES, headers)).error.code).toBe('unauthenticated');
  });

  test('can send a file of the maximum size with no declared length', async () => {
    expect((await uploadSlowly(MAX_UPLOAD_BYTES, {})).sizeBytes).toBe(MAX_UPLOAD_BYTES);
  });

  test('is answered before the end of a file that is too large to discard', async () => {
    const upload = startUpload({ 'content-length': 2 * MAX_DISCARDED_BYTES });
    upload.on('error', () => undefined).write(Buffer.alloc(OVERSIZED_BYTES + MAX_DISCARDED_BYTES));
    const [response] = await once(upload, 'response');
    expect(response.statusCode).toBe(413);
  });
});
