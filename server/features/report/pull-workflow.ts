// The steps that a borrower's own request and the monthly job share.
import { ApiError, type ErrorCode } from '@app/core/api/errors.ts';
import type { ScoreCheck } from '@app/core/api/report.ts';
import { runInTransaction, type Context } from '../../context.ts';
import type { OrderStatus } from '../../db/tables/report.ts';
import { BureauError, type BureauDelivery, type BureauFailure } from '../../ports/bureau-client.ts';
import { lockBorrower, markIdentityVerified } from '../profile/service.ts';
import { beginPull, type Pull } from './bureau-calls.ts';
import { releaseOrder } from './orders.ts';
import {
  findPullRefusal,
  requirePullState,
  toCompletedCheck,
  toScoreCheck,
  type PullState,
} from './pull-state.ts';
import { saveSnapshot } from './snapshot-workflow.ts';

const ERROR_CODE_BY_FAILURE: Record<BureauFailure, ErrorCode> = {
  unavailable: 'bureau-unavailable',
  'unreadable-reply': 'bureau-reply-unreadable',
  // Reached only for a verified borrower, who is known to have a record.
  'no-record': 'bureau-unavailable',
  'record-locked': 'bureau-record-locked',
  'multiple-records': 'bureau-multiple-records',
  'pan-in-use': 'bureau-pan-in-use',
  'name-mismatch': 'bureau-name-mismatch',
  'challenge-failed': 'challenge-failed',
  'order-refused': 'bureau-order-refused',
};

/** Saves the delivered report, unless consent or identity changed while the bureau was called. */
export function completePull(
  context: Context,
  { state: { userId, profile }, lease }: Pull,
  { report, identity, pans }: BureauDelivery,
): Promise<ScoreCheck> {
  return runInTransaction(context, async (context) => {
    if (pans.length > 0 && !pans.includes(profile.pan))
      throw new ApiError('bureau-report-mismatch');
    await lockBorrower(context, userId);
    const state = await requirePullState(context, userId);
    const refusal = findPullRefusal(state);
    if (refusal) throw new ApiError(refusal);
    if (state.profile.identityVersion !== profile.identityVersion)
      throw new ApiError('score-check-outdated');

    if (!state.profile.isIdentityVerified)
      await markIdentityVerified(context, userId, profile.identityVersion);
    const { current } = await saveSnapshot(context, {
      userId,
      profile,
      hasBureauRecord: true,
      report,
      identity,
    });
    await releaseOrder(context, lease, 'completed');
    return toCompletedCheck(current, false);
  });
}

function getStatusAfterError({ state, lease }: Pull, error: unknown): OrderStatus {
  const failure = error instanceof BureauError ? error.failure : null;
  if (failure === 'challenge-failed') return 'challenge-failed';
  if (failure !== 'no-record') return lease.status;
  // A challenge, passed or pending, proves that a record exists, so the order is placed again.
  return state.profile.isIdentityVerified || lease.status === 'challenge' ? 'open' : 'no-record';
}

/**
 * Runs `callBureau` under the order's lease, which `callBureau` releases unless it throws. Returns
 * a ScoreCheck in place of its result if the lease is taken or the bureau finds no record.
 */
export async function runPull<Result>(
  context: Context,
  state: PullState,
  callBureau: (pull: Pull) => Promise<Result>,
): Promise<Result | ScoreCheck> {
  const pull = await beginPull(context, state);
  if (!pull) return { status: 'in-progress' };
  try {
    return await callBureau(pull);
  } catch (error) {
    const status = getStatusAfterError(pull, error);
    await releaseOrder(context, pull.lease, status);
    if (status === 'no-record') return toScoreCheck(await requirePullState(context, state.userId));
    if (!(error instanceof BureauError)) throw error;
    context.logger.warn({ err: error, orderId: pull.lease.orderId }, 'bureau call failed');
    throw new ApiError(ERROR_CODE_BY_FAILURE[error.failure]);
  }
}
