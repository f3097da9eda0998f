import type { TextDocument } from '@app/core/document.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { createWorkerThread } from '../worker-thread.ts';
import type { LayoutTask } from './layout-worker.ts';

const MAX_HEAP_MB = 48;

// Shaping a few pages of text takes over 100 ms, which would stall every other request.
const layoutThread = createWorkerThread<LayoutTask, Uint8Array>(
  new URL('layout-worker.ts', import.meta.url),
  MAX_HEAP_MB,
);

/** Lays a document out on numbered A4 pages. */
export function renderPdf(document: TextDocument, language: Language): Promise<Uint8Array> {
  return layoutThread.run({ ...document, language });
}
