import { ApiError } from '@app/core/api/errors.ts';
import type { Device, Tokens } from '@app/core/api/sign-in.ts';
import { DAY_MS } from '@app/core/calendar.ts';
import type { Context } from '../../context.ts';
import { prepareRead, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import type { BorrowerCaller } from '../../http/route.ts';
import { issueTokens, verifyRefreshToken, type SessionGeneration } from './tokens.ts';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const MAX_SESSIONS_PER_USER = 20;

export async function createSession(
  { db, settings }: Context,
  session: { userId: string; deviceName: string; needsPanCheck: boolean },
): Promise<{ sessionId: string; tokens: Tokens }> {
  const now = new Date().toISOString();
  const created = await db
    .insertInto('sessions')
    .values({ ...session, createdAt: now, refreshedAt: now })
    .returning(['id as sessionId', 'generation'])
    .executeTakeFirstOrThrow();
  return {
    sessionId: created.sessionId,
    tokens: issueTokens(settings.TOKEN_SECRET, session.userId, created),
  };
}

/** Signs out the least recently used devices beyond the limit, those that owe a PAN check first. */
export async function deleteExcessSessions({ db }: Context, userId: string): Promise<void> {
  const excessQuery = db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('needsPanCheck')
    .orderBy('refreshedAt', 'desc')
    .offset(MAX_SESSIONS_PER_USER);
  await db.deleteFrom('sessions').where('id', 'in', excessQuery).execute();
}

/**
 * Accepts the current refresh token, or the previous one while its successor is unused, which is
 * the retry of a lost reply. Any other token of the session is a reuse and ends the session.
 */
export async function rotateTokens(
  { db, settings }: Context,
  refreshToken: string,
): Promise<Tokens> {
  const { sessionId, generation } = verifyRefreshToken(settings.TOKEN_SECRET, refreshToken);
  const nextGeneration = generation + 1;
  const session = await db
    .updateTable('sessions')
    .set({
      generation: nextGeneration,
      isGenerationReceived: false,
      refreshedAt: new Date().toISOString(),
    })
    .where('id', '=', sessionId)
    .where((eb) =>
      eb('generation', '=', generation).or(
        eb.and({ generation: nextGeneration, isGenerationReceived: false }),
      ),
    )
    .returning('userId')
    .executeTakeFirst();
  if (!session) {
    await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    throw new ApiError('unauthenticated');
  }
  return issueTokens(settings.TOKEN_SECRET, session.userId, {
    sessionId,
    generation: nextGeneration,
  });
}

export async function markGenerationReceived(
  { db }: Context,
  { sessionId, generation }: SessionGeneration,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ isGenerationReceived: true })
    .where('id', '=', sessionId)
    .where('generation', '=', generation)
    .execute();
}

const queryDevices = prepareRead(({ db }, { userId }: BorrowerPlaceholders) =>
  db
    .selectFrom('sessions')
    .select(['id', 'deviceName as name', 'createdAt as signedInAt', 'refreshedAt as lastActiveAt'])
    .where('userId', '=', userId)
    .where('needsPanCheck', 'is', false)
    .orderBy('refreshedAt', 'desc'),
);

export async function listDevices(
  context: Context,
  { userId, sessionId }: BorrowerCaller,
): Promise<Device[]> {
  const sessions = await queryDevices(context, { userId });
  return sessions.map((session) => ({ ...session, isCurrent: session.id === sessionId }));
}

export async function deleteSession(
  { db }: Context,
  { userId, sessionId }: BorrowerCaller,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
}

export async function deleteOtherSessions(
  { db }: Context,
  { userId, sessionId }: BorrowerCaller,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '<>', sessionId)
    .execute();
}

/** Deletes the sessions that have not passed their PAN check. */
export async function deletePanCheckSessions({ db }: Context, userId: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('needsPanCheck', 'is', true)
    .execute();
}

export async function deleteIdleSessions({ db }: Context): Promise<void> {
  const cutoff = new Date(Date.now() - SESSION_IDLE_TIMEOUT_MS).toISOString();
  await db.deleteFrom('sessions').where('refreshedAt', '<', cutoff).execute();
}
