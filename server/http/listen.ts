import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';

/** Longer than the 60 s for which common load balancers reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface Listener {
  url: string;
  stop(): Promise<void>;
}

export interface ListenOptions {
  host: string;
  /** 0 takes any free port. */
  port: number;
  /** How long `stop` lets requests in flight finish. */
  drainTimeoutMs: number;
  tls?: { cert: Buffer; key: Buffer };
}

export async function startListener(
  handleRequest: Parameters<typeof getRequestListener>[0],
  { host, port, drainTimeoutMs, tls }: ListenOptions,
): Promise<Listener> {
  const listener = getRequestListener(handleRequest);
  const options = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  const server = tls ? createTlsServer({ ...options, ...tls }) : createServer(options);
  server.on('request', (request, response) => void listener(request, response));
  await once(server.listen(port, host), 'listening');
  return {
    url: `${tls ? 'https' : 'http'}://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      const timeout = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
      // A connection whose request ends after `close` would otherwise idle until its timeout.
      const interval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(interval);
      clearTimeout(timeout);
    },
  };
}
