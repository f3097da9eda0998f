import type { IncomingMessage } from 'node:http';
import type { Endpoint } from '@app/core/api/endpoint.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { bodyLimit } from 'hono/body-limit';
import type { Middleware } from './route.ts';

const MAX_JSON_BODY_BYTES = 64 * 1024;
const MAX_DISCARDED_BYTES = 64 * 1024 * 1024;

/** Throws once more than `maxBytes` have arrived, and leaves the connection open for the reply. */
async function* readChunks(incoming: IncomingMessage, maxBytes: number): AsyncGenerator<Buffer> {
  let byteCount = 0;
  const chunks: AsyncIterable<Buffer> = incoming.iterator({ destroyOnReturn: false });
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new ApiError('body-too-large', { maxBytes });
    yield chunk;
  }
}

/** Counts the bytes as the handler reads them. `bodyLimit` would buffer a chunked body whole. */
function limitRawBody(maxBytes: number): Middleware {
  return (http, next) => {
    const body = ReadableStream.from(readChunks(http.env.incoming, maxBytes));
    // Built from parts, because copying the request would start a second reader of its body.
    const { url, method, headers } = http.req.raw;
    http.req.raw = new Request(url, { method, headers, body, duplex: 'half' });
    return next();
  };
}

function limitJsonBody(maxBytes: number): Middleware {
  return bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new ApiError('body-too-large', { maxBytes });
    },
  });
}

export function limitBodySize({ rawBody, maxBodyBytes }: Endpoint): Middleware {
  return rawBody
    ? limitRawBody(rawBody.maxBytes)
    : limitJsonBody(maxBodyBytes ?? MAX_JSON_BODY_BYTES);
}

/**
 * Holds a refusal until the rest of the body has arrived. The connection is closed soon after an
 * earlier reply, and a client that is still sending then sees a reset in place of the error.
 */
export async function discardBody(incoming: IncomingMessage): Promise<void> {
  if (incoming.complete) return;
  // The stream that `bodyLimit` abandons would otherwise queue every chunk.
  incoming.removeAllListeners('data');
  await ReadableStream.from(readChunks(incoming, MAX_DISCARDED_BYTES))
    .pipeTo(new WritableStream())
    // The client has gone, or has exceeded MAX_DISCARDED_BYTES.
    .catch(() => undefined);
}
