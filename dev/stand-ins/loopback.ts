import { randomInt } from 'node:crypto';
import { startListener, type Listener } from '@app/server/http/listen.ts';
import getPort, { portNumbers } from 'get-port';

export const LOOPBACK_HOST = '127.0.0.1';

export function serveOnLoopback(
  handleRequest: Parameters<typeof startListener>[0],
  port = 0,
): Promise<Listener> {
  return startListener(handleRequest, { host: LOOPBACK_HOST, port, drainTimeoutMs: 0 });
}

/**
 * Below the ephemeral range, where no outgoing connection can take the port before it is used, and
 * above 10080, the last port that `fetch` refuses.
 */
export function findFreePort(): Promise<number> {
  return getPort({ host: LOOPBACK_HOST, port: portNumbers(randomInt(11_000, 32_000), 32_767) });
}
