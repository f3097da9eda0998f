import type { TextDocument } from '@app/core/document.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { Piscina } from 'piscina';
import type { LayoutTask } from './layout-worker.ts';

// Shaping a few pages of text takes over 100 ms, which would stall every other request.
const layoutWorkers = new Piscina<LayoutTask, Uint8Array>({
  filename: new URL('layout-worker.ts', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
});

/** Lays a document out on numbered A4 pages. */
export function renderPdf(document: TextDocument, language: Language): Promise<Uint8Array> {
  return layoutWorkers.run({ ...document, language });
}
