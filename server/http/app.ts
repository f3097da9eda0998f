import { fileDownloadSchema, type FileDownload } from '@app/core/api/endpoint.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { Context } from '../context.ts';
import { createValidationError, sendError } from './errors.ts';
import { serveHealthChecks } from './health.ts';
import { identifyClient } from './identify-client.ts';
import { JsonText } from './json-text.ts';
import { observeRequests } from './observe-requests.ts';
import { describeEndpoint, serveOpenApiDocument } from './openapi.ts';
import { selectRateLimit } from './rate-limits.ts';
import { limitBodySize } from './request-body.ts';
import type {
  Authenticators,
  Caller,
  FileStream,
  HttpContext,
  HttpEnvironment,
  Middleware,
  Route,
} from './route.ts';
import { setSecurityHeaders } from './security-headers.ts';

export type App = OpenAPIHono<HttpEnvironment>;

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
      caller.userId ?? caller.staffId ?? http.get('clientAddress'),
    );
    http.set('caller', caller);
    await next();
  };
}

function sendFile(
  http: HttpContext,
  { bytes, contentType, fileName }: FileDownload | FileStream,
): Response {
  return http.body(bytes as Uint8Array<ArrayBuffer> | ReadableStream, 200, {
    'Content-Type': contentType,
    'Content-Disposition': `attachment; filename="${fileName.replace(/[^\w.-]/g, '_')}"`,
  });
}

function sendJson(http: HttpContext, result: unknown): Response {
  const text = result instanceof JsonText ? result.text : JSON.stringify(result);
  return http.body(text, 200, { 'Content-Type': 'application/json' });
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
      ? sendFile(http, result as FileDownload | FileStream)
      : sendJson(http, result);
  });
}

export function createApp(context: Context, authenticators: Authenticators, routes: Route[]): App {
  const app = new OpenAPIHono<HttpEnvironment>({
    defaultHook(result) {
      if (!result.success) throw createValidationError(result.error);
    },
  });
  app.use(observeRequests(context), setSecurityHeaders);
  app.onError((error, http) => sendError(context.logger, error, http));
  app.notFound((http) => sendError(context.logger, new ApiError('not-found'), http));

  serveHealthChecks(app, context);
  app.use(identifyClient(context.settings));
  for (const route of routes) mountRoute(app, context, authenticators, route);
  serveOpenApiDocument(app);
  return app;
}
