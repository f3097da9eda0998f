import { setTimeout as sleep } from 'node:timers/promises';
import { waitUntil } from '../wait-until.ts';

const MAX_EXTENSION_MS = 3000;

/**
 * Assigns `changes` to each of `targets` for `durationMs`, and a little longer if `getCallCount` has
 * not risen by then. Returns how far it rose.
 */
export async function applyTemporarily<Target extends object>(
  targets: Target[],
  changes: Partial<Target>,
  durationMs: number,
  getCallCount: () => number,
): Promise<number> {
  using restorations = new DisposableStack();
  const initialCount = getCallCount();
  for (const target of targets) {
    const originalEntries = Object.entries(target).filter(([key]) => key in changes);
    restorations.defer(() => Object.assign(target, Object.fromEntries(originalEntries)));
    Object.assign(target, changes);
  }
  await sleep(durationMs);
  await waitUntil(() => getCallCount() > initialCount, {
    intervalMs: 100,
    signal: AbortSignal.timeout(MAX_EXTENSION_MS),
  });
  return getCallCount() - initialCount;
}
