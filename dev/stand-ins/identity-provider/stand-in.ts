import { randomUUID } from 'node:crypto';
import { SIGN_IN_CALLBACK_PATH } from '@app/core/api/staff.ts';
import type { OidcSettings } from '@app/server/adapters/oidc-identity-provider.ts';
import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono } from 'hono';
import type Provider from 'oidc-provider';
import { FIRST_ADMIN_EMAIL } from '../../settings.ts';
import { serveOnLoopback } from '../loopback.ts';
import { renderSignInPage } from './sign-in-page.ts';

export interface IdentityProviderStandIn {
  /** As environment variables. */
  settings: OidcSettings;
  stop(): Promise<void>;
}

export async function startIdentityProviderStandIn(
  apiUrl: string,
): Promise<IdentityProviderStandIn> {
  const app = new Hono<{ Bindings: HttpBindings }>();
  const listener = await serveOnLoopback(app.fetch);
  const settings: OidcSettings = {
    OIDC_ISSUER_URL: listener.url,
    OIDC_CLIENT_ID: 'operations-console',
    OIDC_CLIENT_SECRET: randomUUID(),
  };
  // A production process has an https PUBLIC_URL even when it listens in clear text behind a proxy.
  const redirectUrls = ['http', 'https'].map(
    (scheme) => `${scheme}://${new URL(apiUrl).host}${SIGN_IN_CALLBACK_PATH}`,
  );
  const knownEmails = new Set([FIRST_ADMIN_EMAIL]);

  // Loaded on the first request, because most tests never sign in as staff.
  let loadedProvider: Promise<Provider> | undefined;
  function getProvider(): Promise<Provider> {
    loadedProvider ??= import('./provider.ts').then(({ createProvider }) =>
      createProvider(settings, redirectUrls),
    );
    return loadedProvider;
  }

  app.get('/interaction/:uid', (http) => http.html(renderSignInPage([...knownEmails])));
  app.post('/interaction/:uid', async (http) => {
    const provider = await getProvider();
    const { email } = await http.req.parseBody<{ email: string }>();
    knownEmails.add(email);
    const grant = new provider.Grant({ accountId: email, clientId: settings.OIDC_CLIENT_ID });
    grant.addOIDCScope('openid email');
    const resumeUrl = await provider.interactionResult(http.env.incoming, http.env.outgoing, {
      login: { accountId: email },
      consent: { grantId: await grant.save() },
    });
    return http.redirect(resumeUrl, 303);
  });
  app.all('*', async ({ env }) => {
    await (await getProvider()).callback()(env.incoming, env.outgoing);
    return RESPONSE_ALREADY_SENT;
  });
  return { settings, stop: () => listener.stop() };
}
