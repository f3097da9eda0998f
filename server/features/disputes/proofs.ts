import { MAX_PROOF_COUNT, type Dispute } from '@app/core/api/disputes.ts';
import type { FileDownload } from '@app/core/api/endpoint.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { getNow, runInTransaction, type Context } from '../../context.ts';
import { readNamedFile, retainFile, storeFile } from '../documents/service.ts';
import { getDispute } from './queries.ts';
import { deleteProofs, lockOpenDispute } from './store.ts';

interface ProofReference {
  disputeId: string;
  proofId: string;
}

function assertHasProof({ proofs }: Dispute, proofId: string): void {
  if (!proofs.some(({ id }) => id === proofId)) throw new ApiError('not-found');
}

export async function addProof(
  context: Context,
  userId: string,
  disputeId: string,
  bytes: Buffer,
): Promise<void> {
  const { id: fileId } = await storeFile(context, userId, bytes);
  await runInTransaction(context, async (context) => {
    const { proofs } = await lockOpenDispute(context, userId, disputeId);
    if (proofs.length >= MAX_PROOF_COUNT) {
      throw new ApiError('too-many-proofs', { maxCount: MAX_PROOF_COUNT });
    }
    await retainFile(context, fileId);
    await context.db
      .insertInto('dispute_proofs')
      .values({ fileId, disputeId, uploadedAt: getNow(context) })
      .execute();
  });
}

export async function readProof(
  context: Context,
  userId: string,
  { disputeId, proofId }: ProofReference,
): Promise<FileDownload> {
  assertHasProof(await getDispute(context, userId, disputeId), proofId);
  return readNamedFile(context, proofId, 'dispute-proof');
}

export function removeProof(
  context: Context,
  userId: string,
  { disputeId, proofId }: ProofReference,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    assertHasProof(await lockOpenDispute(context, userId, disputeId), proofId);
    await deleteProofs(context, { disputeId, fileId: proofId });
  });
}
