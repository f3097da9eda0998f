import type { Endpoint } from '@app/core/api/endpoint.ts';
import { ApiError } from '@app/core/api/errors.ts';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { RateLimit } from '../db/rate-limiter.ts';
import type { Settings } from '../settings.ts';

const MAX_JSON_BODY_BYTES = 64 * 1024;

export function limitBodySize(endpoint: Endpoint): MiddlewareHandler {
  const maxBytes = endpoint.rawBody?.maxBytes ?? endpoint.maxBodyBytes ?? MAX_JSON_BODY_BYTES;
  return bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new ApiError('body-too-large', { maxBytes });
    },
  });
}

/** Anonymous callers get a higher limit, because a mobile carrier puts many behind one address. */
export function selectRateLimit(settings: Settings, { method, access }: Endpoint): RateLimit {
  const isRead = method === 'get';
  const name = isRead ? 'reads' : 'writes';
  const window = { windowSeconds: 60, errorCode: 'rate-limited', isPerProcess: isRead } as const;
  if (access === 'public' || access === 'lender') {
    return {
      ...window,
      name: `anonymous-${name}`,
      maxCount: settings.ANONYMOUS_REQUESTS_PER_MINUTE,
    };
  }
  return {
    ...window,
    name,
    maxCount: isRead ? settings.READS_PER_MINUTE : settings.WRITES_PER_MINUTE,
  };
}
