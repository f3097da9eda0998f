import {
  documentsApi,
  REQUIRED_DOCUMENT_KINDS,
  type BorrowerDocument,
  type DocumentKind,
} from '@app/core/api/documents.ts';
import type { ApiClient } from '../api-client.ts';
import { createSamplePdf } from '../sample-files.ts';

export async function uploadDocument(
  borrower: ApiClient,
  kind: DocumentKind,
  bytes?: Uint8Array,
): Promise<BorrowerDocument> {
  return borrower.call(documentsApi.uploadDocument, {
    params: { kind },
    bytes: bytes ?? (await createSamplePdf(`Sample ${kind} document`)),
  });
}

export function uploadDocuments(
  borrower: ApiClient,
  kinds: readonly DocumentKind[] = REQUIRED_DOCUMENT_KINDS,
): Promise<BorrowerDocument[]> {
  return Promise.all(kinds.map((kind) => uploadDocument(borrower, kind)));
}
