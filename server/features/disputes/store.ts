import type { Dispute } from '@app/core/api/disputes.ts';
import { ApiError } from '@app/core/api/errors.ts';
import type { ExpressionOrFactory, SqlBool, Updateable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Tables } from '../../db/tables/index.ts';
import { releaseFiles } from '../documents/service.ts';
import { deleteSubjectNotifications } from '../notifications/service.ts';
import { lockBorrower } from '../profile/service.ts';
import { getDispute } from './queries.ts';

/** Call it in a transaction. Throws unless the dispute is still open. */
export async function lockOpenDispute(
  context: Context,
  userId: string,
  disputeId: string,
): Promise<Dispute> {
  await lockBorrower(context, userId);
  const dispute = await getDispute(context, userId, disputeId);
  if (dispute.closedOn !== null) throw new ApiError('dispute-closed');
  return dispute;
}

export async function deleteProofs(
  context: Context,
  filter: { disputeId: string; fileId?: string },
): Promise<void> {
  const proofs = await context.db
    .deleteFrom('dispute_proofs')
    .where((eb) => eb.and(filter))
    .returning('fileId')
    .execute();
  await releaseFiles(
    context,
    proofs.map(({ fileId }) => fileId),
  );
}

/** A change that closes the dispute also deletes its proofs. */
export async function updateDispute(
  context: Context,
  disputeId: string,
  changes: Updateable<Tables['disputes']>,
): Promise<void> {
  await context.db
    .updateTable('disputes')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('id', '=', disputeId)
    .execute();
  if (changes.closedOn) await deleteProofs(context, { disputeId });
}

/**
 * Call it in a transaction. It also deletes the notifications, which can quote a dispute. Returns
 * the number of disputes.
 */
export async function deleteDisputes(
  context: Context,
  condition: ExpressionOrFactory<Tables, 'disputes', SqlBool>,
): Promise<number> {
  const disputes = await context.db
    .deleteFrom('disputes')
    .where(condition)
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of disputes) {
    await deleteSubjectNotifications(context, userId, { kind: 'dispute', id });
  }
  return disputes.length;
}
