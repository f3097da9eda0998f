import { signInApi } from '@app/core/api/sign-in.ts';
import type { Listener } from '@app/server/http/listen.ts';
import { serveStatic } from '@hono/node-server/serve-static';
import type { Session } from '../borrowers/steps/sign-in.ts';
import { createBrowserGateway, type BrowserGateway } from '../stand-ins/browser-gateway.ts';
import { serveOnLoopback } from '../stand-ins/loopback.ts';
import { EXPORT_DIRECTORY } from './export.ts';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Serves the exported app and the API from one origin. */
export async function serveBrowserApp(
  apiUrl: string,
): Promise<Listener & { gateway: BrowserGateway }> {
  const gateway = createBrowserGateway(apiUrl);
  gateway.app.use(
    serveStatic({ root: EXPORT_DIRECTORY }),
    serveStatic({ root: EXPORT_DIRECTORY, path: 'index.html' }),
  );
  return { ...(await serveOnLoopback(gateway.app.fetch)), gateway };
}

/** dev/phone/main.tsx starts a session from this entry of localStorage. */
export async function createSignInSeed(session: Session): Promise<{ name: string; value: string }> {
  const { accessToken, refreshToken } = session;
  const account = await session.call(signInApi.getAccount);
  return { name: 'seededSignIn', value: JSON.stringify({ accessToken, refreshToken, account }) };
}
