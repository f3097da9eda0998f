import { MAX_LENDER_BODY_BYTES } from '@app/core/api/lender-protocol.ts';
import { Agent, errors, request } from 'undici';
import type { LenderFailure } from '../../ports/lender-gateway.ts';

/** Below the 60 s after which common load balancers drop an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 50_000;

interface PostOptions {
  headers: Record<string, string>;
  body: string | Buffer;
  /** Covers the connection, the request and the whole reply. */
  timeoutMs: number;
}

export type PostResult = { outcome: 'replied'; statusCode: number; text: string } | LenderFailure;

export interface Transport {
  post(url: string, options: PostOptions): Promise<PostResult>;
}

export function createFailure(failure: LenderFailure['failure'], detail: string): LenderFailure {
  return { outcome: 'failed', failure, detail };
}

/** Keeps connections alive, bounds each reply in size and time, and follows no redirect. */
export function createTransport(): Transport {
  const dispatcher = new Agent({
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    maxResponseSize: MAX_LENDER_BODY_BYTES,
  });

  async function sendRequest(
    url: string,
    { headers, body }: PostOptions,
    signal: AbortSignal,
  ): Promise<PostResult> {
    try {
      const reply = await request(url, { method: 'POST', headers, body, dispatcher, signal });
      return { outcome: 'replied', statusCode: reply.statusCode, text: await reply.body.text() };
    } catch (error) {
      return error instanceof errors.ResponseExceededMaxSizeError
        ? createFailure('invalid-reply', `reply exceeds ${MAX_LENDER_BODY_BYTES} bytes`)
        : createFailure('unreachable', `request failed: ${(error as NodeJS.ErrnoException).code}`);
    }
  }

  return {
    post(url, options) {
      const controller = new AbortController();
      // undici notices an abort only once connected, so the timer settles the result itself.
      return new Promise((resolve) => {
        const timer = setTimeout(() => {
          resolve(createFailure('timeout', `no complete reply within ${options.timeoutMs} ms`));
          controller.abort();
        }, options.timeoutMs);
        void sendRequest(url, options, controller.signal).then((result) => {
          clearTimeout(timer);
          resolve(result);
        });
      });
    },
  };
}
