import { ApiError } from '@app/core/api/errors.ts';
import type { Context } from '../../context.ts';
import { prepareRead } from '../../db/batched-read.ts';
import type { Placeholders } from '../../db/prepared-query.ts';
import type { Authenticators, BorrowerCaller, HttpContext } from '../../http/route.ts';
import { getRestriction } from './accounts.ts';
import { markGenerationReceived } from './sessions.ts';
import { createAccessTokenVerifier } from './tokens.ts';

const querySession = prepareRead(({ db }, { id }: Placeholders<{ id: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['needsPanCheck', 'isGenerationReceived', 'purgeOn'])
    .where('sessions.id', '=', id),
);

/** Reads the session on every request, so that sign-out and deletion take effect at once. */
export function createBorrowerAuthenticators(
  context: Context,
): Pick<Authenticators, 'borrower' | 'restricted-borrower'> {
  const verifyAccessToken = createAccessTokenVerifier(context.settings.TOKEN_SECRET);

  async function authenticateSession(
    http: HttpContext,
    allowsRestriction: boolean,
  ): Promise<BorrowerCaller> {
    const accessToken = /^Bearer (.+)$/i.exec(http.req.header('authorization') ?? '')?.[1] ?? '';
    const claims = verifyAccessToken(accessToken);
    const [session] = await querySession(context, { id: claims.sessionId });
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
