import { randomUUID } from 'node:crypto';
import { createAccessTokenVerifier, issueTokens } from '@app/server/features/sign-in/tokens.ts';
import { expect, onTestFinished, test, vi } from 'vitest';

test('an access token that was verified before is refused once it expires', () => {
  const secret = randomUUID();
  const verifyAccessToken = createAccessTokenVerifier(secret);
  const { accessToken } = issueTokens(secret, 'user', { sessionId: randomUUID(), generation: 1 });
  expect(verifyAccessToken(accessToken).sub).toBe('user');

  vi.setSystemTime(Date.now() + 15 * 60_000);
  onTestFinished(() => void vi.useRealTimers());
  expect(() => verifyAccessToken(accessToken)).toThrow('unauthenticated');
});
