import { ApiError, type ErrorCode } from '@app/core/api/errors.ts';

/** No reply came from the API: there is no network, the request timed out or a proxy answered. */
export class ServerUnreachableError extends Error {
  constructor(cause?: unknown) {
    super('The API did not reply', { cause });
    this.name = 'ServerUnreachableError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
