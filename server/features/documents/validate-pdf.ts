import { ApiError } from '@app/core/api/errors.ts';
import { createWorkerThread } from '../../worker-thread.ts';
import type { PdfProblem } from './pdf-worker.ts';

const TIMEOUT_MS = 20_000;
const MAX_HEAP_MB = 48;
/** A compressed stream expands into buffers, which the heap limit does not count. */
const MAX_BUFFER_BYTES = 96 * 1024 * 1024;
const BUFFER_CHECK_INTERVAL_MS = 20;

const parser = createWorkerThread<Uint8Array, PdfProblem | null>(
  new URL('pdf-worker.ts', import.meta.url),
  MAX_HEAP_MB,
);

async function abortIfOverBufferLimit(controller: AbortController): Promise<void> {
  // It rejects if the thread has just ended.
  const statistics = await parser.threads[0]?.getHeapStatistics().catch(() => undefined);
  if (statistics && statistics.external_memory > MAX_BUFFER_BYTES) controller.abort();
}

/** A file that exhausts the parser's time or memory counts as damaged. */
export async function validatePdf(bytes: Buffer): Promise<void> {
  const controller = new AbortController();
  const interval = setInterval(
    () => void abortIfOverBufferLimit(controller),
    BUFFER_CHECK_INTERVAL_MS,
  );
  const problem = await parser
    .run(bytes, { signal: AbortSignal.any([controller.signal, AbortSignal.timeout(TIMEOUT_MS)]) })
    .catch((): PdfProblem => 'file-damaged');
  clearInterval(interval);
  if (problem !== null) throw new ApiError(problem);
}
