import {
  MAX_UNANSWERED_COMPLAINTS,
  type ComplaintInput,
  type ComplaintReply,
} from '@app/core/api/complaints.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { addDays } from '@app/core/calendar.ts';
import { COMPLAINT_REPLY_DAYS } from '@app/core/complaints.ts';
import { getToday, runInTransaction, type Context } from '../../context.ts';
import { runInBatches } from '../../jobs/batches.ts';
import { isKnownLender } from '../lenders/service.ts';
import { sendNotification } from '../notifications/service.ts';
import { lockBorrower } from '../profile/service.ts';

export { getComplaint, listComplaints } from './queries.ts';

/** Returns the complaint's id. A double tap or a retry gets the id of the first. */
export function fileComplaint(
  context: Context,
  userId: string,
  { lenderId, description }: ComplaintInput,
): Promise<string> {
  return runInTransaction(context, async (context) => {
    if (lenderId !== null && !(await isKnownLender(context, lenderId)))
      throw new ApiError('not-found');
    await lockBorrower(context, userId);
    const unansweredComplaints = await context.db
      .selectFrom('complaints')
      .select(['id', 'lenderId', 'description'])
      .where('userId', '=', userId)
      .where('reply', 'is', null)
      .execute();
    const duplicate = unansweredComplaints.find(
      (complaint) => complaint.lenderId === lenderId && complaint.description === description,
    );
    if (duplicate) return duplicate.id;
    if (unansweredComplaints.length >= MAX_UNANSWERED_COMPLAINTS) {
      throw new ApiError('too-many-complaints', { maxCount: MAX_UNANSWERED_COMPLAINTS });
    }
    const complaint = await context.db
      .insertInto('complaints')
      .values({ userId, lenderId, description, filedOn: getToday(context) })
      .returning('id')
      .executeTakeFirstOrThrow();
    return complaint.id;
  });
}

function notifyBorrower(
  context: Context,
  { id, userId, referenceNumber }: { id: string; userId: string; referenceNumber: number },
  event: 'answered' | 'overdue',
): Promise<void> {
  return sendNotification(context, userId, {
    template: `complaints:notifications.${event}`,
    params: { referenceNumber },
    subject: { kind: 'complaint', id },
  });
}

/** For staff. A reply is final, because the borrower may take it to the ombudsman. */
export function replyToComplaint(
  context: Context,
  complaintId: string,
  { expectedVersion, reply }: ComplaintReply,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const complaint = await context.db
      .updateTable('complaints')
      .set({ reply, repliedOn: getToday(context), version: expectedVersion + 1 })
      .where('id', '=', complaintId)
      .where('version', '=', expectedVersion)
      .where('reply', 'is', null)
      .returning(['id', 'userId', 'referenceNumber'])
      .executeTakeFirstOrThrow(() => new ApiError('edit-conflict'));
    await notifyBorrower(context, complaint, 'answered');
  });
}

/** Tells each borrower, once, that their complaint can now go to the ombudsman. */
export function notifyOverdueComplaints(context: Context): Promise<void> {
  return runInBatches(context, async (context, batchSize) => {
    const overdueIds = context.db
      .selectFrom('complaints')
      .select('id')
      .where('reply', 'is', null)
      .where('isOverdueNotified', 'is', false)
      .where('filedOn', '<', addDays(getToday(context), -COMPLAINT_REPLY_DAYS))
      .limit(batchSize)
      .forNoKeyUpdate()
      .skipLocked();
    const complaints = await context.db
      .updateTable('complaints')
      .set({ isOverdueNotified: true })
      .where('id', 'in', overdueIds)
      .returning(['id', 'userId', 'referenceNumber'])
      .execute();
    for (const complaint of complaints) await notifyBorrower(context, complaint, 'overdue');
    return complaints.length;
  });
}
