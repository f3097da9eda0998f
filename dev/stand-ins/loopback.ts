import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { startListener, type Listener } from '@app/server/http/listen.ts';
import getPort, { portNumbers } from 'get-port';

export const LOOPBACK_HOST = '127.0.0.1';

export function serveOnLoopback(
  handleRequest: Parameters<typeof startListener>[0],
  port = 0,
): Promise<Listener> {
  return startListener(handleRequest, { host: LOOPBACK_HOST, port, drainTimeoutMs: 0 });
}

/** Returns the port. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

export function isServing(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/**
 * Below the ephemeral range, where no outgoing connection can take the port before it is used, and
 * above 10080, the last port that `fetch` refuses.
 */
export function findFreePort(): Promise<number> {
  return getPort({ host: LOOPBACK_HOST, port: portNumbers(randomInt(11_000, 32_000), 32_767) });
}
