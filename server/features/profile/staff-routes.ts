import { staffBorrowersApi } from '@app/core/api/staff-borrowers.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { CONTACT_FIELDS, recordOpening, runAuditedChange } from '../staff/service.ts';
import { lockBorrower, unlockIdentity } from './service.ts';
import { getOpenedBorrower, requireVerifiedProfile } from './staff-queries.ts';

export const profileStaffRoutes: Route[] = [
  implementEndpoint(staffBorrowersApi.openBorrower, async (context, { staffId, params }) => {
    const userId = params.borrowerId;
    const borrower = await getOpenedBorrower(context, userId);
    await recordOpening(context, { staffId, userId, action: 'borrower-opened' }, [
      ...CONTACT_FIELDS,
      'email',
      'birth-date',
      'pan',
      'applications',
      'dispute',
    ]);
    return borrower;
  }),
  implementEndpoint(staffBorrowersApi.unlockIdentity, (context, { staffId, params, body }) =>
    runAuditedChange(context, { staffId, action: 'identity-unlocked' }, async (context) => {
      const userId = params.borrowerId;
      await lockBorrower(context, userId);
      await requireVerifiedProfile(context, userId, body.expectedVersion);
      await unlockIdentity(context, userId);
      return userId;
    }),
  ),
];
