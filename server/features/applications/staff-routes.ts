import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import { runInTransaction } from '../../context.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import {
  appendAuditEntry,
  CONTACT_FIELDS,
  getBorrowerContact,
  recordOpening,
  runAuditedChange,
} from '../staff/service.ts';
import { closeDelivery, retryDelivery } from './staff-deliveries.ts';
import { closeLenderEvent, getKeptLenderEvent, retryLenderEvent } from './staff-events.ts';

export const applicationsStaffRoutes: Route[] = [
  implementEndpoint(staffRecordsApi.retryDelivery, (context, { staffId, params, body }) =>
    runAuditedChange(context, { ...params, staffId, action: 'delivery-retried' }, (context) =>
      retryDelivery(context, { ...body, id: params.recordId }),
    ),
  ),
  implementEndpoint(staffRecordsApi.closeDelivery, (context, { staffId, params, body }) =>
    runAuditedChange(context, { ...params, staffId, action: 'delivery-closed' }, (context) =>
      closeDelivery(context, { ...body, id: params.recordId }),
    ),
  ),
  implementEndpoint(staffRecordsApi.openLenderEvent, async (context, { staffId, params }) => {
    const { userId, ...event } = await getKeptLenderEvent(context, params.recordId);
    await recordOpening(context, { ...params, staffId, userId, action: 'lender-event-opened' }, [
      ...CONTACT_FIELDS,
      'applications',
    ]);
    return { ...event, borrower: await getBorrowerContact(context, userId) };
  }),
  implementEndpoint(staffRecordsApi.retryLenderEvent, (context, { staffId, params, body }) =>
    runInTransaction(context, async (context) => {
      const { userId, problem } = await retryLenderEvent(context, { ...body, id: params.recordId });
      await appendAuditEntry(context, {
        ...params,
        staffId,
        userId,
        action: 'lender-event-retried',
      });
      return { problem: problem ?? null };
    }),
  ),
  implementEndpoint(staffRecordsApi.closeLenderEvent, (context, { staffId, params, body }) =>
    runAuditedChange(context, { ...params, staffId, action: 'lender-event-closed' }, (context) =>
      closeLenderEvent(context, { ...body, id: params.recordId }),
    ),
  ),
];
