import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@app/core/api/errors.ts';
import type { Tokens } from '@app/core/api/sign-in.ts';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const AUDIENCE = 'borrower';
const VERIFIED_TOKEN_CACHE_SIZE = 10_000;

export interface SessionGeneration {
  sessionId: string;
  generation: number;
}

interface AccessClaims extends SessionGeneration {
  sub: string;
}

interface VerifiedClaims extends AccessClaims {
  /** In seconds since the epoch. */
  exp: number;
}

/** Derived and not random, so that a retry gets the same token and no token is stored. */
function deriveRefreshToken(secret: string, { sessionId, generation }: SessionGeneration): string {
  const content = `${sessionId}.${generation}`;
  const signature = createHmac('sha256', secret).update(`refresh:${content}`).digest('base64url');
  return `${content}.${signature}`;
}

export function issueTokens(
  secret: string,
  userId: string,
  { sessionId, generation }: SessionGeneration,
): Tokens {
  const signToken = createSigner({
    key: secret,
    algorithm: 'HS256',
    aud: AUDIENCE,
    expiresIn: ACCESS_TOKEN_LIFETIME_MS,
  });
  const claims: AccessClaims = { sub: userId, sessionId, generation };
  return { accessToken: signToken(claims), refreshToken: deriveRefreshToken(secret, claims) };
}

export function verifyRefreshToken(secret: string, refreshToken: string): SessionGeneration {
  const [sessionId = '', generationText] = refreshToken.split('.');
  const claims = { sessionId, generation: Number(generationText) };
  const expected = Buffer.from(deriveRefreshToken(secret, claims));
  const actual = Buffer.from(refreshToken);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new ApiError('unauthenticated');
  }
  return claims;
}

export function createAccessTokenVerifier(secret: string): (accessToken: string) => AccessClaims {
  const verifyToken = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    allowedAud: AUDIENCE,
    requiredClaims: ['aud', 'exp'],
  });
  // fast-jwt's own cache hashes each token, which is most of the cost of verifying it.
  const claimsByToken = new LRUCache<string, VerifiedClaims>({
    max: VERIFIED_TOKEN_CACHE_SIZE,
    memoMethod(accessToken) {
      try {
        return verifyToken(accessToken) as VerifiedClaims;
      } catch {
        throw new ApiError('unauthenticated');
      }
    },
  });
  return (accessToken) => {
    const claims = claimsByToken.memo(accessToken);
    if (claims.exp * 1000 <= Date.now()) throw new ApiError('unauthenticated');
    return claims;
  };
}
