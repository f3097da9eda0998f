import { ApiError, ERROR_STATUSES, type ErrorResponse } from '@app/core/api/errors.ts';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { isUnavailableError } from '../db/errors.ts';
import { FileStoreUnavailableError } from '../ports.ts';
import { discardBody } from './request-body.ts';
import type { HttpContext } from './route.ts';

const MAX_REPORTED_FIELDS = 50;

/** Keeps the first problem of each field. */
export function createValidationError({ issues }: Pick<z.ZodError, 'issues'>): ApiError {
  const problems = issues
    .slice(0, MAX_REPORTED_FIELDS)
    .map(({ path, message }) => [path.join('.'), message] as const);
  return new ApiError('invalid-request', {}, Object.fromEntries(problems.toReversed()));
}

function toApiError(logger: Logger, error: Error, http: HttpContext): ApiError {
  if (error instanceof ApiError) return error;
  // hono throws these for malformed JSON and for a wrong content type.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid-request', {}, { body: error.message });
  }
  const { incoming } = http.env;
  if (incoming.destroyed && !incoming.complete) {
    return new ApiError('invalid-request', {}, { body: 'Connection closed before the body ended' });
  }
  const details = { err: error, requestId: http.get('requestId') };
  if (isUnavailableError(error) || error instanceof FileStoreUnavailableError) {
    logger.warn(details, 'storage unavailable');
    return new ApiError('service-unavailable');
  }
  logger.error(details, 'request failed');
  return new ApiError('internal-error');
}

export async function sendError(
  logger: Logger,
  error: Error,
  http: HttpContext,
): Promise<Response> {
  const { code, params, fields } = toApiError(logger, error, http);
  await discardBody(http.env.incoming);
  if (params.retryAfterSeconds) http.header('Retry-After', String(params.retryAfterSeconds));
  const response: ErrorResponse = { error: { code, params, fields } };
  return http.json(response, ERROR_STATUSES[code]);
}
