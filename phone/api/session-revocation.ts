import { hasErrorCode } from '@app/core/api/errors.ts';
import { signInApi, type Tokens } from '@app/core/api/sign-in.ts';
import type { Ports } from '../ports.ts';
import { createPublicHttp } from './http.ts';
import { UNREVOKED_TOKEN_KEY } from './session.ts';

/** Ends on the server the session that `Session.signOut` left. Rejects if it needs a retry. */
export async function revokeSignedOutSession({ apiUrl, secureStorage }: Ports): Promise<void> {
  const refreshToken = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  if (refreshToken === null) return;

  const http = createPublicHttp(apiUrl);
  try {
    const reply = await http.post<Tokens>(signInApi.refreshTokens.path, { refreshToken });
    const headers = { Authorization: `Bearer ${reply.data.accessToken}` };
    await http.post(signInApi.signOut.path, undefined, { headers });
  } catch (error) {
    // A refused token means that the session has already ended.
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
  }
  await secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
}
