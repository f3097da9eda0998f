import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import { getToday } from '../../context.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { rebuildPlan } from '../plan/service.ts';
import {
  CONTACT_FIELDS,
  getBorrowerContact,
  recordOpening,
  runAuditedChange,
} from '../staff/service.ts';
import { renderLetter } from './letters.ts';
import { readProof } from './proofs.ts';
import { getDispute, getDisputeOwnerId } from './queries.ts';
import { recordStaffFiling, rejectDispute, resolveDispute } from './staff-actions.ts';

/** The borrower's plan depends on the state of their disputes. */
const runDisputeChange: typeof runAuditedChange = (context, entry, changeDispute) =>
  runAuditedChange(context, entry, async (context) => {
    const userId = await changeDispute(context);
    await rebuildPlan(context, userId);
    return userId;
  });

export const disputesStaffRoutes: Route[] = [
  implementEndpoint(staffRecordsApi.openDispute, async (context, { staffId, params }) => {
    const userId = await getDisputeOwnerId(context, params.recordId);
    await recordOpening(context, { ...params, staffId, userId, action: 'dispute-opened' }, [
      ...CONTACT_FIELDS,
      'dispute',
    ]);
    return {
      ...(await getDispute(context, userId, params.recordId)),
      borrower: await getBorrowerContact(context, userId),
      today: getToday(context),
    };
  }),
  implementEndpoint(staffRecordsApi.viewDisputeProof, async (context, { staffId, params }) => {
    const { recordId, proofId } = params;
    const userId = await getDisputeOwnerId(context, recordId);
    const proof = await readProof(context, userId, { disputeId: recordId, proofId });
    await recordOpening(context, { recordId, staffId, userId, action: 'dispute-proof-viewed' }, [
      'dispute',
      'documents',
    ]);
    return proof;
  }),
  implementEndpoint(staffRecordsApi.viewDisputeLetter, async (context, { staffId, params }) => {
    const disputeId = params.recordId;
    const userId = await getDisputeOwnerId(context, disputeId);
    const letter = await renderLetter(context, userId, {
      disputeId,
      recipient: 'bureau',
      language: 'en',
    });
    await recordOpening(context, { ...params, staffId, userId, action: 'dispute-letter-viewed' }, [
      ...CONTACT_FIELDS,
      'birth-date',
      'dispute',
    ]);
    return letter;
  }),
  implementEndpoint(staffRecordsApi.recordDisputeFiling, (context, { staffId, params, body }) =>
    runDisputeChange(context, { ...params, staffId, action: 'dispute-filed' }, (context) =>
      recordStaffFiling(context, { ...body, disputeId: params.recordId }),
    ),
  ),
  implementEndpoint(staffRecordsApi.resolveDispute, (context, { staffId, params, body }) =>
    runDisputeChange(context, { ...params, staffId, action: 'dispute-resolved' }, (context) =>
      resolveDispute(context, { ...body, disputeId: params.recordId }),
    ),
  ),
  implementEndpoint(staffRecordsApi.rejectDispute, (context, { staffId, params, body }) =>
    runDisputeChange(context, { ...params, staffId, action: 'dispute-rejected' }, (context) =>
      rejectDispute(context, { ...body, disputeId: params.recordId }),
    ),
  ),
];
