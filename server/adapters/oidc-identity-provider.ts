import * as oidc from 'openid-client';
import { z } from 'zod';
import type { IdentityProvider, SignInAttempt } from '../ports/identity-provider.ts';
import { isLoopbackUrl, partnerUrlSetting } from '../settings.ts';

const TIMEOUT_SECONDS = 10;

/** The provider said no, or its response failed validation. */
const REFUSAL_ERRORS = [oidc.AuthorizationResponseError, oidc.ResponseBodyError, oidc.ClientError];

export const oidcSettingsSchema = z.object({
  OIDC_ISSUER_URL: partnerUrlSetting,
  OIDC_CLIENT_ID: z.string(),
  OIDC_CLIENT_SECRET: z.string(),
});
export type OidcSettings = z.infer<typeof oidcSettingsSchema>;

/** Runs for each sign-in, so that the server starts, and serves borrowers, without the provider. */
function discoverProvider(settings: OidcSettings): Promise<oidc.Configuration> {
  const issuerUrl = new URL(settings.OIDC_ISSUER_URL);
  return oidc.discovery(
    issuerUrl,
    settings.OIDC_CLIENT_ID,
    settings.OIDC_CLIENT_SECRET,
    undefined,
    {
      timeout: TIMEOUT_SECONDS,
      execute: isLoopbackUrl(issuerUrl) ? [oidc.allowInsecureRequests] : [],
    },
  );
}

async function fetchClaims(
  configuration: oidc.Configuration,
  callbackUrl: URL,
  attempt: SignInAttempt,
): Promise<oidc.UserInfoResponse> {
  const tokens = await oidc.authorizationCodeGrant(configuration, callbackUrl, {
    pkceCodeVerifier: attempt.codeVerifier,
    expectedState: attempt.state,
    expectedNonce: attempt.nonce,
  });
  return oidc.fetchUserInfo(configuration, tokens.access_token, tokens.claims()?.sub ?? '');
}

function isRefusal(error: unknown): error is Error {
  return REFUSAL_ERRORS.some((errorClass) => error instanceof errorClass);
}

export function createOidcIdentityProvider(settings: OidcSettings): IdentityProvider {
  return {
    async buildAuthorizationUrl(redirectUrl, { state, nonce, codeVerifier }) {
      return oidc.buildAuthorizationUrl(await discoverProvider(settings), {
        redirect_uri: redirectUrl.href,
        scope: 'openid email',
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      });
    },
    async verifyCallback(callbackUrl, attempt) {
      const configuration = await discoverProvider(settings);
      try {
        const claims = await fetchClaims(configuration, callbackUrl, attempt);
        return claims.email !== undefined && claims.email_verified === true
          ? { outcome: 'verified', email: claims.email }
          : { outcome: 'email-unverified' };
      } catch (error) {
        if (!isRefusal(error)) throw error;
        return { outcome: 'refused', cause: error };
      }
    },
  };
}
