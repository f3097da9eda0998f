import { randomUUID } from 'node:crypto';
import { routePath } from 'hono/route';
import type { Context } from '../context.ts';
import type { Middleware } from './route.ts';

/** Logs and measures by the route's pattern and not the URL, which can hold a mobile number. */
export function observeRequests({ logger, metrics }: Context): Middleware {
  return async (http, next) => {
    const startedAt = performance.now();
    const requestId = randomUUID();
    http.set('requestId', requestId);
    http.env.outgoing.setHeader('X-Request-Id', requestId);
    await next();

    const durationMs = performance.now() - startedAt;
    const labels = { method: http.req.method, route: routePath(http, -1), status: http.res.status };
    metrics.requestSeconds.observe(labels, durationMs / 1000);
    logger.info({ requestId, ...labels, durationMs: Math.round(durationMs) }, 'request');
  };
}
