import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 30_000;
const YOUNG_GENERATION_MB = 3;

/**
 * Runs a module's default export on one thread, which starts on first use and ends when idle. V8
 * frees the thread's dead buffers once they reach half of `maxHeapMb`.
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
    resourceLimits: {
      maxOldGenerationSizeMb: maxHeapMb,
      maxYoungGenerationSizeMb: YOUNG_GENERATION_MB,
    },
  });
}
