import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import {
  CONTACT_FIELDS,
  getBorrowerContact,
  recordOpening,
  runAuditedChange,
} from '../staff/service.ts';
import { readNamedFile, reviewDocument } from './service.ts';
import { getDocumentForReview } from './staff-queries.ts';

export const documentsStaffRoutes: Route[] = [
  implementEndpoint(staffRecordsApi.openDocument, async (context, { staffId, params }) => {
    const { userId, fileId, ...document } = await getDocumentForReview(context, params.recordId);
    await recordOpening(context, { ...params, staffId, userId, action: 'document-opened' }, [
      ...CONTACT_FIELDS,
      'birth-date',
      'pan',
      'pincode',
      'employment',
    ]);
    return { ...document, borrower: await getBorrowerContact(context, userId) };
  }),
  implementEndpoint(staffRecordsApi.viewDocumentFile, async (context, { staffId, params }) => {
    const { userId, fileId, kind } = await getDocumentForReview(context, params.recordId);
    const file = await readNamedFile(context, fileId, kind);
    await recordOpening(context, { ...params, staffId, userId, action: 'document-file-viewed' }, [
      'documents',
    ]);
    return file;
  }),
  implementEndpoint(staffRecordsApi.verifyDocument, (context, { staffId, params, body }) =>
    runAuditedChange(context, { ...params, staffId, action: 'document-verified' }, (context) =>
      reviewDocument(context, params.recordId, { ...body, status: 'verified' }),
    ),
  ),
  implementEndpoint(staffRecordsApi.rejectDocument, (context, { staffId, params, body }) =>
    runAuditedChange(context, { ...params, staffId, action: 'document-rejected' }, (context) =>
      reviewDocument(context, params.recordId, { ...body, status: 'rejected' }),
    ),
  ),
];
