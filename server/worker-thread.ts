import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 10_000;

/**
 * Runs a module's default export on one thread, which starts on first use and ends when idle. A low
 * `maxHeapMb` also makes V8 free the thread's dead buffers sooner.
 */
export function createWorkerThread<Task, Result>(
  moduleUrl: URL,
  maxHeapMb: number,
): Piscina<Task, Result> {
  return new Piscina<Task, Result>({
    filename: moduleUrl.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    // By default the thread blocks between tasks, which also stops its garbage collection.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMb },
  });
}
