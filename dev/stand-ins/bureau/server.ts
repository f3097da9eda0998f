import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Listener } from '@app/server/http/listen.ts';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { LOOPBACK_HOST } from '../loopback.ts';
import type { CertificateFiles } from './certificates.ts';
import {
  CREDENTIALS,
  OperationFailure,
  OPERATIONS,
  type Bureau,
  type Operation,
} from './operations.ts';

async function runOperation(bureau: Bureau, operation: Operation, body: unknown): Promise<object> {
  try {
    const success = await operation.handle(bureau, body);
    return { ResponseStatus: 'Success', [`${operation.name}Success`]: success };
  } catch (error) {
    if (!(error instanceof OperationFailure)) throw error;
    const failure = { FailureEnum: error.code, Message: error.message };
    return { ResponseStatus: 'Failure', [`${operation.name}Error`]: { Failure: failure } };
  }
}

export function createBureauApp(bureau: Bureau, onStateChange: () => void): Hono {
  const app = new Hono();
  for (const operation of OPERATIONS) {
    app.post(`/consumer/dtc/v4/${operation.path}`, async (http) => {
      bureau.requestCount += 1;
      const { mode, delayMs } = bureau.behaviour;
      if (mode === 'down') return http.html('<h1>Service Unavailable</h1>', 503);
      const isAuthorised =
        http.req.header('apikey') === CREDENTIALS.CIBIL_API_KEY &&
        http.req.header('member-ref-id') === CREDENTIALS.CIBIL_MEMBER_REF_ID;
      if (!isAuthorised) return http.json({ message: 'Invalid apikey or member-ref-id' }, 401);

      const body = await http.req.json<Record<string, unknown>>();
      const result = await runOperation(bureau, operation, body[`${operation.name}Request`]);
      onStateChange();
      const reply = JSON.stringify({
        [`${operation.name}Response`]: { ResponseKey: randomUUID(), ...result },
      });

      if (mode === 'slow') await sleep(delayMs, undefined, { ref: false });
      if (mode === 'hanging') await once(http.req.raw.signal, 'abort');
      const sentReply = mode === 'malformed' ? reply.slice(0, reply.length / 2) : reply;
      return http.body(sentReply, 200, { 'content-type': 'application/json' });
    });
  }
  return app;
}

/** Serves `app` on loopback to the one client that holds the key of `clientFiles`. */
export async function serveWithMutualTls(
  app: Hono,
  serverFiles: CertificateFiles,
  clientFiles: CertificateFiles,
): Promise<Listener> {
  const listener = getRequestListener(app.fetch);
  const server = createServer(
    {
      cert: readFileSync(serverFiles.certificateFile),
      key: readFileSync(serverFiles.keyFile),
      ca: readFileSync(clientFiles.certificateFile),
      requestCert: true,
      rejectUnauthorized: true,
    },
    (request, response) => void listener(request, response),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `https://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
