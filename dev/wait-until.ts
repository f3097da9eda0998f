import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `isMet` holds or `signal` aborts, and returns whether it held. */
export async function waitUntil(
  isMet: () => boolean | Promise<boolean>,
  { intervalMs, signal }: { intervalMs: number; signal: AbortSignal },
): Promise<boolean> {
  while (!signal.aborted) {
    if (await isMet()) return true;
    await sleep(intervalMs);
  }
  return false;
}
