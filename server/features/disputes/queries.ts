import { MAX_LISTED_DISPUTES, type Dispute, type DisputeDetails } from '@app/core/api/disputes.ts';
import { ApiError } from '@app/core/api/errors.ts';
import {
  computeDisputeClock,
  findOmbudsmanDeadline,
} from '@app/core/credit/monitoring/dispute-clock.ts';
import type { DisputedItem } from '@app/core/credit/monitoring/dispute-reasons.ts';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { getToday, type Context } from '../../context.ts';
import { prepareRead } from '../../db/batched-read.ts';
import type { Placeholders } from '../../db/prepared-query.ts';

export interface OpenDispute extends DisputedItem {
  id: string;
  itemId: string;
}

export function decryptDetails(
  { keyring }: Context,
  { id, detailsEncrypted }: { id: string; detailsEncrypted: Buffer },
): DisputeDetails {
  const json = keyring.decrypt('disputes.detailsEncrypted', id, detailsEncrypted);
  return JSON.parse(json.toString()) as DisputeDetails;
}

const queryDisputes = prepareRead(
  ({ db }, { userId, id }: Placeholders<{ userId: string; id: string | null }>) =>
    db
      .selectFrom('disputes')
      .select((eb) => [
        'id',
        'reason',
        'detailsEncrypted',
        'status',
        'raisedAt',
        'receivedOn',
        'filedBy',
        'bureauReference',
        'closedOn',
        'closedBy',
        'rejectReason',
        'correction',
        'correctionCheckedOn',
        'version',
        jsonArrayFrom(
          eb
            .selectFrom('dispute_proofs')
            .innerJoin('files', 'files.id', 'fileId')
            .select(['files.id', 'contentType', 'sizeBytes', 'uploadedAt'])
            .whereRef('disputeId', '=', 'disputes.id')
            .orderBy('uploadedAt'),
        ).as('proofs'),
      ])
      .where('userId', '=', userId)
      .where((eb) => eb('id', '=', id).or(id, 'is', null))
      .orderBy((eb) => eb('closedOn', 'is not', null))
      .orderBy('raisedAt', 'desc')
      .limit(
        db
          .selectFrom('disputes')
          .select((eb) => eb(eb.fn.countAll<number>(), '+', MAX_LISTED_DISPUTES).as('maxCount'))
          .where('userId', '=', userId)
          .where('closedOn', 'is', null),
      ),
);

/** Open disputes come first. With `disputeId`, the list holds that dispute or nothing. */
export async function listDisputes(
  context: Context,
  userId: string,
  disputeId: string | null = null,
): Promise<Dispute[]> {
  const rows = await queryDisputes(context, { userId, id: disputeId });

  const today = getToday(context);
  return rows.map((row) => {
    const { detailsEncrypted, ...dispute } = row;
    const { receivedOn, closedOn } = dispute;
    const deadlineOn = findOmbudsmanDeadline(dispute, today);
    return {
      ...dispute,
      ...decryptDetails(context, row),
      clock: receivedOn === null ? null : computeDisputeClock(receivedOn, closedOn ?? today),
      ombudsman: deadlineOn === null ? null : { deadlineOn, isExpired: deadlineOn < today },
    };
  });
}

export async function getDispute(
  context: Context,
  userId: string,
  disputeId: string,
): Promise<Dispute> {
  const [dispute] = await listDisputes(context, userId, disputeId);
  if (!dispute) throw new ApiError('not-found');
  return dispute;
}

export async function listOpenDisputes(context: Context, userId: string): Promise<OpenDispute[]> {
  const rows = await context.db
    .selectFrom('disputes')
    .select(['id', 'itemId', 'reason', 'detailsEncrypted'])
    .where('userId', '=', userId)
    .where('closedOn', 'is', null)
    .execute();
  return rows.map((row) => ({ ...row, item: decryptDetails(context, row).item }));
}

export async function getDisputeOwnerId({ db }: Context, disputeId: string): Promise<string> {
  const { userId } = await db
    .selectFrom('disputes')
    .select('userId')
    .where('id', '=', disputeId)
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
  return userId;
}
