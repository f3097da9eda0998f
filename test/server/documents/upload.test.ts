import { randomBytes } from 'node:crypto';
import { documentsApi, MAX_UPLOAD_BYTES } from '@app/core/api/documents.ts';
import {
  createPdfOfSize,
  createSamplePdf,
  drawSampleCard,
} from '@app/dev/borrowers/sample-files.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { readFile } from '@app/server/features/documents/service.ts';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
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
const createFlatImage = (edge) =>
  sharp({ create: { width: edge, height: edge, channels: 3, background: 'white' } });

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
