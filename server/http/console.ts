import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CONSOLE_PATH, NONCE_PLACEHOLDER } from '@app/core/api/staff.ts';
import { serveStatic } from '@hono/node-server/serve-static';
import type { App } from './app.ts';

const BUILD_DIRECTORY = join(import.meta.dirname, '../../console/dist');
export const CONSOLE_PAGE_FILE = join(BUILD_DIRECTORY, 'index.html');

/** The component library writes its theme to a style element, and files are shown from blobs. */
function buildContentSecurityPolicy(nonce: string): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' 'nonce-${nonce}'`,
    "connect-src 'self'",
    "font-src 'self'",
    "img-src 'self' blob:",
    'frame-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function serveConsole(app: App): void {
  app.get(
    `${CONSOLE_PATH}/assets/*`,
    serveStatic({
      root: BUILD_DIRECTORY,
      rewriteRequestPath: (path) => path.slice(CONSOLE_PATH.length),
      // An asset's name holds a hash of its content.
      onFound: (_path, http) => http.header('Cache-Control', 'public, max-age=31536000, immutable'),
    }),
    (http) => http.notFound(),
  );
  app.get(`${CONSOLE_PATH}/*`, async (http) => {
    const page = await readFile(CONSOLE_PAGE_FILE, 'utf8');
    const nonce = randomBytes(16).toString('base64');
    http.header('Content-Security-Policy', buildContentSecurityPolicy(nonce));
    return http.html(page.replaceAll(NONCE_PLACEHOLDER, nonce));
  });
}
