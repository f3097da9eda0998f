import { staffBorrowersApi } from '@app/core/api/staff-borrowers.ts';
import { staffQueuesApi } from '@app/core/api/staff-queues.ts';
import { staffApi } from '@app/core/api/staff.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { appendAuditEntry, listAuditEntries } from './audit-log.ts';
import { getBorrowerContact } from './borrower-contact.ts';
import { findBorrowerId } from './borrower-search.ts';
import { maskBorrower } from './masking.ts';
import { addMember, editMember, getMember, listMembers } from './members.ts';
import { getOverview, readQueuePage } from './queue-queries.ts';
import { QUEUES } from './queues.ts';
import { endSession } from './sessions.ts';
import { finishSignIn, startSignIn } from './sign-in.ts';

export const staffRoutes: Route[] = [
  implementEndpoint(staffApi.startSignIn, async (context, { http }) => ({
    authorizationUrl: await startSignIn(context, http),
  })),
  implementEndpoint(staffApi.finishSignIn, (context, { http, body }) =>
    finishSignIn(context, http, body.callbackQuery),
  ),
  implementEndpoint(staffApi.getSession, (context, { staffId }) => getMember(context, staffId)),
  implementEndpoint(staffApi.signOut, async (context, { http }) => {
    await endSession(context, http);
    return {};
  }),

  implementEndpoint(staffApi.listMembers, async (context) => ({
    members: await listMembers(context),
  })),
  implementEndpoint(staffApi.addMember, (context, { staffId, body }) =>
    addMember(context, staffId, body),
  ),
  implementEndpoint(staffApi.editMember, (context, { staffId, params, body }) =>
    editMember(context, staffId, { ...params, ...body }),
  ),
  implementEndpoint(staffApi.listAuditEntries, (context, { query }) =>
    listAuditEntries(context, query),
  ),

  implementEndpoint(staffQueuesApi.getOverview, getOverview),
  implementEndpoint(staffQueuesApi.listDocuments, (context, { query }) =>
    readQueuePage(context, QUEUES.documents, query),
  ),
  implementEndpoint(staffQueuesApi.listDisputesToFile, (context, { query }) =>
    readQueuePage(context, QUEUES['disputes-to-file'], query),
  ),
  implementEndpoint(staffQueuesApi.listDisputesWithBureau, (context, { query }) =>
    readQueuePage(context, QUEUES['disputes-with-bureau'], query),
  ),
  implementEndpoint(staffQueuesApi.listComplaints, (context, { query }) =>
    readQueuePage(context, QUEUES.complaints, query),
  ),
  implementEndpoint(staffQueuesApi.listDeliveries, (context, { query }) =>
    readQueuePage(context, QUEUES.deliveries, query),
  ),
  implementEndpoint(staffQueuesApi.listLenderEvents, (context, { query }) =>
    readQueuePage(context, QUEUES['lender-events'], query),
  ),

  implementEndpoint(staffBorrowersApi.findBorrower, async (context, { staffId, body }) => {
    const borrowerId = await findBorrowerId(context, body.searchTerm);
    if (borrowerId !== null) {
      await appendAuditEntry(context, { staffId, action: 'borrower-found', userId: borrowerId });
    }
    return { borrowerId };
  }),
  implementEndpoint(staffBorrowersApi.getMaskedBorrower, async (context, { params }) =>
    maskBorrower(await getBorrowerContact(context, params.borrowerId)),
  ),
];
