import { COMPLAINT_LIST_SIZE, type Complaint } from '@app/core/api/complaints.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { getComplaintProgress, type ComplaintProgress } from '@app/core/complaints.ts';
import type { SelectQueryBuilder } from 'kysely';
import { getToday, type Context } from '../../context.ts';
import type { Tables } from '../../db/tables/index.ts';

type ComplaintRow = Omit<Complaint, keyof ComplaintProgress>;

function selectComplaints({ db }: Context): SelectQueryBuilder<Tables, 'complaints', ComplaintRow> {
  return db
    .selectFrom('complaints')
    .select(['id', 'referenceNumber', 'lenderId', 'description', 'filedOn', 'reply', 'repliedOn'])
    .select((eb) =>
      eb
        .selectFrom('lenders')
        .select('name')
        .whereRef('lenders.id', '=', 'complaints.lenderId')
        .as('lenderName'),
    );
}

function addProgress<Row extends ComplaintRow>(
  context: Context,
  row: Row,
): Row & ComplaintProgress {
  return { ...row, ...getComplaintProgress(row, getToday(context)) };
}

export async function getComplaint(
  context: Context,
  userId: string,
  complaintId: string,
): Promise<Complaint> {
  const row = await selectComplaints(context)
    .where('id', '=', complaintId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
  return addProgress(context, row);
}

export async function listComplaints(context: Context, userId: string): Promise<Complaint[]> {
  const rows = await selectComplaints(context)
    .where('userId', '=', userId)
    .orderBy('referenceNumber', 'desc')
    .limit(COMPLAINT_LIST_SIZE)
    .execute();
  return rows.map((row) => addProgress(context, row));
}
