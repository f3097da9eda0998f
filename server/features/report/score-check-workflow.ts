import { ApiError } from '@app/core/api/errors.ts';
import type { BureauDetails, ChallengeResponse, ScoreCheck } from '@app/core/api/report.ts';
import { runInTransaction, type Context } from '../../context.ts';
import type { RateLimit } from '../../db/rate-limiter.ts';
import type { BureauOutcome } from '../../ports/bureau-client.ts';
import { grantConsent, requireConsent } from '../consents/service.ts';
import { lockBorrower } from '../profile/service.ts';
import { placeOrder, type Pull } from './bureau-calls.ts';
import { hasSameQuestions, validateResponse } from './challenge-response.ts';
import { releaseOrder, saveBureauDetails } from './orders.ts';
import {
  findCachedCheck,
  getValidOrder,
  requirePullState,
  toCompletedCheck,
  toScoreCheck,
} from './pull-state.ts';
import { completePull, runPull } from './pull-workflow.ts';
import { saveSnapshot } from './snapshot-workflow.ts';

/** Bounds the retries, answers and resent codes that one borrower can send to the bureau. */
const FOLLOW_UP_LIMIT: RateLimit = {
  name: 'bureau-follow-ups',
  maxCount: 30,
  windowSeconds: 3600,
  errorCode: 'rate-limited',
};

/** Saves the report, or fetches the questions that the bureau asks before it delivers one. */
async function handleOutcome(
  context: Context,
  pull: Pull,
  outcome: BureauOutcome,
): Promise<ScoreCheck> {
  const result = outcome.kind === 'report' ? outcome : await pull.session.requestChallenge();
  if (result.kind === 'report') return completePull(context, pull, result);
  await releaseOrder(context, pull.lease, 'challenge', result.challenge);
  return { status: 'challenge', questions: result.challenge.questions, wasAnswerRejected: false };
}

export async function startScoreCheck(
  context: Context,
  userId: string,
  { details, bureauConsent }: { details?: BureauDetails; bureauConsent?: true },
): Promise<ScoreCheck> {
  if (bureauConsent) await grantConsent(context, userId, { purpose: 'bureau' });
  if (details) {
    await requireConsent(context, userId, 'bureau');
    await saveBureauDetails(context, userId, details);
  }
  const state = await requirePullState(context, userId);
  const check = findCachedCheck(state) ?? toScoreCheck(state);
  if (check.status !== 'not-started') return check;
  return runPull(context, state, async (pull) => {
    if (!pull.lease.isNewAttempt) await context.rateLimiter.consume(FOLLOW_UP_LIMIT, userId);
    return handleOutcome(context, pull, await placeOrder(context, pull));
  });
}

export async function respondToChallenge(
  context: Context,
  userId: string,
  typedResponse: ChallengeResponse,
): Promise<ScoreCheck> {
  const state = await requirePullState(context, userId);
  const { challenge } = state;
  if (!getValidOrder(state)) throw new ApiError('score-check-outdated');
  // A repeated request finds the challenge already answered, and gets the present state.
  if (!challenge) return toScoreCheck(state);
  const response = validateResponse(challenge, typedResponse);
  await context.rateLimiter.consume(FOLLOW_UP_LIMIT, userId);

  const check = await runPull(context, state, async (pull) =>
    handleOutcome(context, pull, await pull.session.respondToChallenge(challenge, response)),
  );
  if (check.status !== 'challenge' || response.action !== 'answer') return check;
  return { ...check, wasAnswerRejected: hasSameQuestions(challenge, check) };
}

export function confirmNoRecord(context: Context, userId: string): Promise<ScoreCheck> {
  return runInTransaction(context, async (context) => {
    await lockBorrower(context, userId);
    const state = await requirePullState(context, userId);
    const cachedCheck = findCachedCheck(state);
    if (cachedCheck) return cachedCheck;
    const order = getValidOrder(state);
    if (order?.status !== 'no-record') throw new ApiError('score-check-outdated');
    await requireConsent(context, userId, 'bureau');
    // An earlier report proves that this PAN has a record, so the name or birth date is wrong.
    if (state.latestSnapshot?.hasBureauRecord) throw new ApiError('bureau-name-mismatch');

    const { current } = await saveSnapshot(context, {
      userId,
      profile: state.profile,
      hasBureauRecord: false,
      report: {
        score: null,
        noScoreReason: 'no-history',
        controlNumber: null,
        accounts: [],
        enquiries: [],
      },
      identity: { name: null, birthDate: null, addresses: [], phones: [], emails: [] },
    });
    await context.db
      .updateTable('bureau_orders')
      .set({ status: 'completed' })
      .where('id', '=', order.id)
      .execute();
    return toCompletedCheck(current, false);
  });
}
