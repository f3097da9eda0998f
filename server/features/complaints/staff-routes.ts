import { ApiError } from '@app/core/api/errors.ts';
import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import type { Context } from '../../context.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import {
  CONTACT_FIELDS,
  getBorrowerContact,
  recordOpening,
  runAuditedChange,
} from '../staff/service.ts';
import { getComplaint, replyToComplaint } from './service.ts';

function getOwnerAndVersion(
  { db }: Context,
  complaintId: string,
): Promise<{ userId: string; version: number }> {
  return db
    .selectFrom('complaints')
    .select(['userId', 'version'])
    .where('id', '=', complaintId)
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
}

export const complaintsStaffRoutes: Route[] = [
  implementEndpoint(staffRecordsApi.openComplaint, async (context, { staffId, params }) => {
    const { userId, version } = await getOwnerAndVersion(context, params.recordId);
    await recordOpening(context, { ...params, staffId, userId, action: 'complaint-opened' }, [
      ...CONTACT_FIELDS,
      'complaint',
    ]);
    return {
      ...(await getComplaint(context, userId, params.recordId)),
      borrower: await getBorrowerContact(context, userId),
      version,
    };
  }),
  implementEndpoint(staffRecordsApi.replyToComplaint, (context, { staffId, params, body }) =>
    runAuditedChange(
      context,
      { ...params, staffId, action: 'complaint-answered' },
      async (context) => {
        const { userId } = await getOwnerAndVersion(context, params.recordId);
        await replyToComplaint(context, params.recordId, body);
        return userId;
      },
    ),
  ),
];
