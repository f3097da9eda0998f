import { ApiError } from '@app/core/api/errors.ts';
import type { Account } from '@app/core/api/sign-in.ts';
import DataLoader from 'dataloader';
import type { Context } from '../../context.ts';
import { prepareQuery, type Placeholders } from '../../db/prepared-query.ts';
import type { Authenticators, BorrowerCaller, HttpContext } from '../../http/route.ts';
import { getRestriction } from './accounts.ts';
import { markGenerationReceived } from './sessions.ts';
import { createAccessTokenVerifier } from './tokens.ts';

interface SessionState extends Pick<Account, 'purgeOn'> {
  needsPanCheck: boolean;
  isGenerationReceived: boolean;
}

const querySessions = prepareQuery(
  ({ db }, { sessionIds }: Placeholders<{ sessionIds: readonly string[] }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id', 'needsPanCheck', 'isGenerationReceived', 'purgeOn'])
      .where((eb) => eb('sessions.id', '=', eb.fn.any(sessionIds))),
);

async function findSessions(
  context: Context,
  sessionIds: readonly string[],
): Promise<(SessionState | undefined)[]> {
  const sessions = await querySessions(context, { sessionIds });
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  return sessionIds.map((sessionId) => sessionsById.get(sessionId));
}

/** Reads the session on every request, so that sign-out and deletion take effect at once. */
export function createBorrowerAuthenticators(
  context: Context,
): Pick<Authenticators, 'borrower' | 'restricted-borrower'> {
  const verifyAccessToken = createAccessTokenVerifier(context.settings.TOKEN_SECRET);
  // Requests that arrive in the same turn of the event loop share one query. Nothing is cached.
  const sessionLoader = new DataLoader(
    (sessionIds: readonly string[]) => findSessions(context, sessionIds),
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );

  async function authenticateSession(
    http: HttpContext,
    allowsRestriction: boolean,
  ): Promise<BorrowerCaller> {
    const accessToken = /^Bearer (.+)$/i.exec(http.req.header('authorization') ?? '')?.[1] ?? '';
    const claims = verifyAccessToken(accessToken);
    const session = await sessionLoader.load(claims.sessionId);
    if (!session) throw new ApiError('unauthenticated');
    if (!session.isGenerationReceived) await markGenerationReceived(context, claims);

    const restriction = getRestriction(session);
    if (restriction !== null && !allowsRestriction) throw new ApiError(restriction);
    return { userId: claims.sub, sessionId: claims.sessionId };
  }

  return {
    borrower: (http) => authenticateSession(http, false),
    'restricted-borrower': (http) => authenticateSession(http, true),
  };
}
