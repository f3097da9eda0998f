import { COMPLAINT_LIST_SIZE, type Complaint } from '@app/core/api/complaints.ts';
import { getComplaintProgress, type ComplaintProgress } from '@app/core/complaints.ts';
import type { SelectQueryBuilder } from 'kysely';
import { getToday, type Context } from '../../context.ts';
import {
  prepareRead,
  requireRow,
  type BorrowerPlaceholders,
  type RecordPlaceholders,
} from '../../db/batched-read.ts';
import type { QueryContext } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables/index.ts';

type ComplaintRow = Omit<Complaint, keyof ComplaintProgress>;

function selectComplaints({
  db,
}: QueryContext): SelectQueryBuilder<Tables, 'complaints', ComplaintRow> {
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

const queryComplaint = prepareRead((context, { id, userId }: RecordPlaceholders) =>
  selectComplaints(context).where('id', '=', id).where('userId', '=', userId),
);

export async function getComplaint(
  context: Context,
  userId: string,
  complaintId: string,
): Promise<Complaint> {
  const row = requireRow(await queryComplaint(context, { id: complaintId, userId }));
  return addProgress(context, row);
}

const queryComplaints = prepareRead((context, { userId }: BorrowerPlaceholders) =>
  selectComplaints(context)
    .where('userId', '=', userId)
    .orderBy('referenceNumber', 'desc')
    .limit(COMPLAINT_LIST_SIZE),
);

export async function listComplaints(context: Context, userId: string): Promise<Complaint[]> {
  const rows = await queryComplaints(context, { userId });
  return rows.map((row) => addProgress(context, row));
}
