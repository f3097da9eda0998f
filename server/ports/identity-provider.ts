/** The random values that tie the provider's redirect to the browser that started the sign-in. */
export interface SignInAttempt {
  state: string;
  nonce: string;
  codeVerifier: string;
}

type IdentityResult =
  | { outcome: 'verified'; email: string }
  | { outcome: 'email-unverified' }
  | { outcome: 'refused'; cause: Error };

/** Identifies staff. Both methods reject when the provider is unavailable. */
export interface IdentityProvider {
  buildAuthorizationUrl(redirectUrl: URL, attempt: SignInAttempt): Promise<URL>;
  /** `callbackUrl` is `redirectUrl` with the query that the provider added. */
  verifyCallback(callbackUrl: URL, attempt: SignInAttempt): Promise<IdentityResult>;
}
