import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { LenderRequest } from '@app/core/api/lender-protocol.ts';

/** Cannot match inside a string value, where every quotation mark is escaped. */
const CONTENT_START = /(?<="contentBase64":")/;

async function encodeTexts(texts: string[]): Promise<Buffer> {
  const bytes = Buffer.alloc(texts.reduce((total, text) => total + Buffer.byteLength(text), 0));
  let offset = 0;
  for (const text of texts) {
    offset += bytes.write(text, offset);
    await yieldToEventLoop();
  }
  return bytes;
}

/**
 * Returns the UTF-8 bytes of `JSON.stringify(request)`. Base64 needs no escaping, so each document
 * is copied in as it is: stringifying 21 MiB would block the event loop for 100 ms or more.
 */
export async function encodeRequestBody(request: LenderRequest): Promise<Buffer> {
  if (request.type !== 'application.submitted') return Buffer.from(JSON.stringify(request));
  const { documents } = request.data;
  const jsonAroundContents = JSON.stringify(request, (key, value: unknown) =>
    key === 'contentBase64' ? '' : value,
  ).split(CONTENT_START);
  return encodeTexts(
    jsonAroundContents.flatMap((json, index) => [json, documents[index]?.contentBase64 ?? '']),
  );
}
