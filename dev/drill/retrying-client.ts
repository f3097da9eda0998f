import { hasErrorCode, type ErrorCode } from '@app/core/api/errors.ts';
import pRetry from 'p-retry';
import { createApiClient, type ApiClient } from '../borrowers/api-client.ts';

export const RETRY_INTERVAL_MS = 2000;

/** The refusals after which the app tells the borrower to try again. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'service-unavailable',
  'bureau-unavailable',
  'bureau-reply-unreadable',
  'code-not-sent',
  'code-resend-too-soon',
  'code-send-limit',
  'rate-limited',
];

export function retryStep<Result>(
  runStep: () => Promise<Result>,
  isRetryable: (error: Error) => boolean,
  signal: AbortSignal,
): Promise<Result> {
  return pRetry(runStep, {
    retries: Infinity,
    factor: 1,
    minTimeout: RETRY_INTERVAL_MS,
    shouldRetry: ({ error }) => isRetryable(error),
    signal,
  });
}

class ServerUnreachableError extends Error {}

/** fetch reports a failed connection as a TypeError with a cause. */
function rethrowAsUnreachable(error: unknown): never {
  const isNetworkError = error instanceof TypeError && error.cause !== undefined;
  throw isNetworkError ? new ServerUnreachableError(error.message) : error;
}

/** Repeats a request, unchanged, until the server gives a final answer or `signal` aborts. */
export function createRetryingClient(apiUrl: string, signal: AbortSignal): ApiClient {
  const client = createApiClient(apiUrl);
  const isTransient = (error: Error): boolean =>
    error instanceof ServerUnreachableError || hasErrorCode(error, ...TRANSIENT_ERROR_CODES);
  return {
    headers: client.headers,
    call: (endpoint, input) =>
      retryStep(
        () => client.call(endpoint, input).catch(rethrowAsUnreachable),
        isTransient,
        signal,
      ),
  };
}
