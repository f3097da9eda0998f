import type { BorrowerDocument, DocumentKind, UploadContentType } from '@app/core/api/documents.ts';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns.ts';

export interface DocumentsTables {
  /** The PostgreSQL implementation of FileStore. */
  file_contents: { key: string; bytes: Buffer };
  files: {
    /** Also the key in the file store. */
    id: string;
    userId: string | null;
    /** The file's own key, so that rotating keys does not rewrite the file store. */
    keyEncrypted: Buffer;
    contentType: UploadContentType;
    sizeBytes: number;
    /** Real time. Null while a record refers to the file. */
    deleteAt: Timestamp | null;
  };
  /** Replacing a document adds a row, so that an application can keep the earlier one. */
  documents: {
    id: Generated<string>;
    userId: string;
    kind: DocumentKind;
    fileId: string;
    status: Generated<BorrowerDocument['status']>;
    rejectReason: string | null;
    isCurrent: Generated<boolean>;
    version: Generated<number>;
    uploadedAt: Timestamp;
    /** The upload, or the end of the last application that held it. Retention counts from here. */
    lastUsedAt: Timestamp;
  };
  document_holds: { applicationId: string; documentId: string };
}
