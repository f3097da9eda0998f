import { z } from 'zod';
import { defineEndpoint } from './endpoint.ts';
import { idSchema, timestampSchema } from './fields.ts';

/** A file over MAX_UPLOAD_BYTES is refused with the general `body-too-large`. */
export const documentsErrors = {
  'file-empty': 422,
  'file-damaged': 422,
  'file-type-unsupported': 422,
  'file-is-heic': 422,
  'file-password-protected': 422,
  'image-too-many-pixels': 422,
} as const;

export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;

export const UPLOAD_CONTENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type UploadContentType = (typeof UPLOAD_CONTENT_TYPES)[number];

export const DOCUMENT_KINDS = ['pan', 'address', 'professional'] as const;
export const documentKindSchema = z.enum(DOCUMENT_KINDS);
export type DocumentKind = z.infer<typeof documentKindSchema>;

/** Offers stay closed until these are uploaded. */
export const REQUIRED_DOCUMENT_KINDS: DocumentKind[] = ['pan', 'address'];

export const documentSchema = z.object({
  id: idSchema,
  kind: documentKindSchema,
  contentType: z.enum(UPLOAD_CONTENT_TYPES),
  sizeBytes: z.number(),
  status: z.enum(['uploaded', 'verified', 'rejected']),
  rejectReason: z.string().nullable(),
  uploadedAt: timestampSchema,
});
export type BorrowerDocument = z.infer<typeof documentSchema>;

/** A rejected document does not count. */
export function findMissingDocumentKinds(
  documents: Pick<BorrowerDocument, 'kind' | 'status'>[],
): DocumentKind[] {
  return REQUIRED_DOCUMENT_KINDS.filter(
    (requiredKind) =>
      !documents.some(({ kind, status }) => kind === requiredKind && status !== 'rejected'),
  );
}

export const documentsApi = {
  listDocuments: defineEndpoint({
    method: 'get',
    path: '/v1/documents',
    summary: 'List the current document of each kind',
    access: 'borrower',
    response: z.object({ documents: z.array(documentSchema) }),
  }),
  uploadDocument: defineEndpoint({
    method: 'put',
    path: '/v1/documents/{kind}',
    summary: 'Upload or replace a document: a PDF, JPG or PNG, judged by its content',
    access: 'borrower',
    params: z.object({ kind: documentKindSchema }),
    rawBody: { maxBytes: MAX_UPLOAD_BYTES },
    response: documentSchema,
  }),
};
