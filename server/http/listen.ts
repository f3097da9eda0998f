import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';

export interface Listener {
  url: string;
  stop(): Promise<void>;
}

interface ListenOptions {
  host: string;
  /** 0 takes any free port. */
  port: number;
  /** How long `stop` lets requests in flight finish. */
  drainTimeoutMs: number;
}

export async function startListener(
  handleRequest: Parameters<typeof getRequestListener>[0],
  { host, port, drainTimeoutMs }: ListenOptions,
): Promise<Listener> {
  const listener = getRequestListener(handleRequest);
  const server = createServer((request, response) => void listener(request, response));
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      const timeout = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
      await once(server.close(), 'close');
      clearTimeout(timeout);
    },
  };
}
