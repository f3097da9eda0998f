import type { Endpoint } from '@app/core/api/endpoint.ts';
import type { RateLimit } from '../db/rate-limiter.ts';
import type { Settings } from '../settings.ts';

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
