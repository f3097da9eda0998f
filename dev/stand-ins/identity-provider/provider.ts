import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { OidcSettings } from '@app/server/adapters/oidc-identity-provider.ts';
import Provider, { type Adapter, type AdapterPayload } from 'oidc-provider';
import { UNVERIFIED_EMAIL_PREFIX } from './sign-in-page.ts';

const LIFETIME_SECONDS = 600;

/** The library's own in-memory adapter prints a warning. */
function createMemoryAdapter(): Adapter {
  const payloadsById = new Map<string, AdapterPayload>();
  return {
    upsert: (id, payload) => Promise.resolve(void payloadsById.set(id, payload)),
    find: (id) => Promise.resolve(payloadsById.get(id)),
    findByUid: (uid) =>
      Promise.resolve(payloadsById.values().find((payload) => payload.uid === uid)),
    findByUserCode: () => Promise.resolve(undefined),
    consume: (id) => Promise.resolve(void payloadsById.delete(id)),
    destroy: (id) => Promise.resolve(void payloadsById.delete(id)),
    revokeByGrantId: () => Promise.resolve(),
  };
}

/** An account's id is its e-mail address. */
export function createProvider(settings: OidcSettings, redirectUrls: string[]): Provider {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(settings.OIDC_ISSUER_URL, {
    adapter: (_modelName: string) => createMemoryAdapter(),
    clients: [
      {
        client_id: settings.OIDC_CLIENT_ID,
        client_secret: settings.OIDC_CLIENT_SECRET,
        redirect_uris: redirectUrls,
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    cookies: { keys: [randomUUID()] },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({
        sub: email,
        email,
        email_verified: !email.startsWith(UNVERIFIED_EMAIL_PREFIX),
      }),
    }),
    // The session ends at once, so that each sign-in can pick another address.
    expiresWithSession: () => false,
    ttl: {
      Session: 1,
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
    },
  });
}
