import { documentsApi } from '@app/core/api/documents.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { receiveUpload } from '../../http/upload.ts';
import { requireConsent } from '../consents/service.ts';
import { listDocuments, uploadDocument } from './service.ts';

export const documentsRoutes: Route[] = [
  implementEndpoint(documentsApi.listDocuments, async (context, { userId }) => ({
    documents: await listDocuments(context, userId),
  })),
  implementEndpoint(documentsApi.uploadDocument, async (context, { userId, params, http }) => {
    await requireConsent(context, userId, 'data-use');
    return receiveUpload(http, (bytes) => uploadDocument(context, userId, params.kind, bytes));
  }),
];
