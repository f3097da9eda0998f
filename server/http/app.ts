import { randomUUID } from 'node:crypto';
import { fileDownloadSchema, type FileDownload } from '@app/core/api/endpoint.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { getClientAddress } from './client-address.ts';
import { createValidationError, sendError } from './errors.ts';
import { limitBodySize, selectRateLimit } from './limits.ts';
import { describeEndpoint, serveOpenApiDocument } from './openapi.ts';
import type { Authenticators, Caller, HttpContext, HttpEnvironment, Route } from './route.ts';

export type App = OpenAPIHono<HttpEnvironment>;
type Middleware = MiddlewareHandler<HttpEnvironment>;

/** Logs the route's pattern and not the URL, whose query can hold a mobile number. */
function logRequests({ logger }: Context): Middleware {
  return async (http, next) => {
    const startedAt = performance.now();
    const requestId = randomUUID();
    http.set('requestId', requestId);
    http.header('X-Request-Id', requestId);
    http.header('Cache-Control', 'no-store');
    await next();
    const durationMs = Math.round(performance.now() - startedAt);
    logger.info(
      {
        requestId,
        method: http.req.method,
        route: routePath(http),
        status: http.res.status,
        durationMs,
      },
      'request',
    );
  };
}

function authorizeCaller(
  context: Context,
  authenticators: Authenticators,
  { endpoint }: Route,
): Middleware {
  const rateLimit = selectRateLimit(context.settings, endpoint);
  return async (http, next) => {
    const caller: Caller = await authenticators[endpoint.access](http);
    await context.rateLimiter.consume(
      rateLimit,
      caller.userId ?? caller.staffId ?? getClientAddress(http),
    );
    http.set('caller', caller);
    await next();
  };
}

function sendFile(http: HttpContext, { bytes, contentType, fileName }: FileDownload): Response {
  return http.body(bytes as Uint8Array<ArrayBuffer>, 200, {
    'Content-Type': contentType,
    'Content-Disposition': `attachment; filename="${fileName.replace(/[^\w.-]/g, '_')}"`,
  });
}

function mountRoute(
  app: App,
  context: Context,
  authenticators: Authenticators,
  route: Route,
): void {
  const { endpoint } = route;
  const middleware = [authorizeCaller(context, authenticators, route)];
  if (endpoint.body ?? endpoint.rawBody) middleware.push(limitBodySize(endpoint));

  app.openapi({ ...describeEndpoint(endpoint), middleware }, async (http: HttpContext) => {
    // The route is built at run time, so hono cannot infer which parts it validated.
    const getValidated = (part: 'param' | 'query' | 'json'): unknown =>
      http.req.valid(part as never);
    const result = await route.handle(context, {
      ...http.get('caller'),
      params: getValidated('param'),
      query: getValidated('query'),
      body: getValidated('json'),
      http,
    });
    return endpoint.response === fileDownloadSchema
      ? sendFile(http, result as FileDownload)
      : http.json(result);
  });
}

export function createApp(context: Context, authenticators: Authenticators, routes: Route[]): App {
  const app = new OpenAPIHono<HttpEnvironment>({
    defaultHook(result) {
      if (!result.success) throw createValidationError(result.error);
    },
  });
  app.use(logRequests(context), secureHeaders());
  app.onError((error, http) => sendError(context.logger, error, http));
  app.notFound((http) => sendError(context.logger, new ApiError('not-found'), http));

  app.get('/health/live', (http) => http.json({ status: 'live' }));
  app.get('/health/ready', async (http) => {
    await sql`select 1`.execute(context.db);
    return http.json({ status: 'ready' });
  });
  for (const route of routes) mountRoute(app, context, authenticators, route);
  serveOpenApiDocument(app);
  return app;
}
