import { ApiError } from '@app/core/api/errors.ts';
import { SIGN_IN_CALLBACK_PATH, type StaffMember } from '@app/core/api/staff.ts';
import type { Context } from '../../context.ts';
import type { HttpContext } from '../../http/route.ts';
import { clearCookie, readCookie, SIGN_IN_COOKIE, writeCookie } from './cookies.ts';
import { admitMember } from './members.ts';
import { generateToken, startSession } from './sessions.ts';

function buildCallbackUrl({ settings }: Context, query = ''): URL {
  const url = new URL(SIGN_IN_CALLBACK_PATH, settings.PUBLIC_URL);
  url.search = query;
  return url;
}

function throwProviderUnavailable({ logger }: Context, error: unknown): never {
  logger.error({ err: error }, 'identity provider unavailable');
  throw new ApiError('identity-provider-unavailable');
}

/** Returns the address at the identity provider to which the browser must go. */
export async function startSignIn(context: Context, http: HttpContext): Promise<string> {
  const [state, nonce, codeVerifier] = [generateToken(), generateToken(), generateToken()];
  const authorizationUrl = await context.ports.identityProvider
    .buildAuthorizationUrl(buildCallbackUrl(context), { state, nonce, codeVerifier })
    .catch((error: unknown) => throwProviderUnavailable(context, error));
  writeCookie(context, http, SIGN_IN_COOKIE, [state, nonce, codeVerifier].join('.'));
  return authorizationUrl.href;
}

export async function finishSignIn(
  context: Context,
  http: HttpContext,
  callbackQuery: string,
): Promise<StaffMember> {
  const [state, nonce, codeVerifier] = readCookie(context, http, SIGN_IN_COOKIE).split('.');
  if (!state || !nonce || !codeVerifier) throw new ApiError('staff-sign-in-failed');
  clearCookie(context, http, SIGN_IN_COOKIE);

  const identity = await context.ports.identityProvider
    .verifyCallback(buildCallbackUrl(context, callbackQuery), { state, nonce, codeVerifier })
    .catch((error: unknown) => throwProviderUnavailable(context, error));
  if (identity.outcome === 'refused') {
    context.logger.warn({ err: identity.cause }, 'staff sign-in refused');
    throw new ApiError('staff-sign-in-failed');
  }
  if (identity.outcome === 'email-unverified') throw new ApiError('staff-email-unverified');

  const member = await admitMember(context, identity.email);
  await startSession(context, http, member.id);
  return member;
}
