import { randomUUID } from 'node:crypto';
import { serveOnLoopback } from '@app/dev/stand-ins/loopback.ts';
import { createSignedHeaders } from '@app/server/adapters/lender-gateway/signatures.ts';
import { createApi } from '@app/server/api.ts';
import { sql } from 'kysely';
import { LENDER_ID } from '../../../support/applications.ts';
import { listUrlEntries } from './mutations.ts';

const allowUse = () => Promise.resolve();
const UNLIMITED_RATE_LIMITER = { consume: allowUse, refund: allowUse, assertAvailable: allowUse };

/** encodeURIComponent throws on a lone surrogate, so its invalid UTF-8 form is put in afterwards. */
function encodeUrlText(text) {
  return encodeURIComponent(text.toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

function buildTarget({ endpoint, params, query }) {
  const paramsByName = new Map(listUrlEntries(params));
  const path = endpoint.path.replace(/\{(\w+)\}/g, (_placeholder, name) =>
    encodeUrlText(paramsByName.get(name) ?? ''),
  );
  const queryPairs = listUrlEntries(query).map(([name, text]) => `${name}=${encodeUrlText(text)}`);
  return `${path}?${queryPairs.join('&')}`;
}

/**
 * Serves the real API inside one transaction and without rate limits, so that each request finds
 * the same records, unused codes and versions, and reaches its handler.
 */
export async function startRollbackServer({ context, lenders }) {
  const db = await context.db.startTransaction().execute();
  await sql`savepoint initial_state`.execute(db);
  const api = createApi({ ...context, db, rateLimiter: UNLIMITED_RATE_LIMITER });
  const listener = await serveOnLoopback(api.fetch);
  const secrets = [lenders.getLender(LENDER_ID).getSecret()];

  return {
    async sendRequest(request) {
      const { method, access } = request.endpoint;
      const body = request.bytes ?? JSON.stringify(request.body);
      const headers =
        access === 'lender'
          ? createSignedHeaders(secrets, randomUUID(), String(body ?? ''))
          : { 'content-type': 'application/json', ...request.headers };
      const response = await fetch(listener.url + buildTarget(request), {
        method: method.toUpperCase(),
        headers,
        body,
      });
      return { status: response.status, text: await response.text() };
    },
    restoreState: () => sql`rollback to initial_state`.execute(db),
    async stop() {
      await listener.stop();
      await db.rollback().execute();
    },
  };
}
