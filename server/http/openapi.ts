import { fileDownloadSchema, type Access, type Endpoint } from '@app/core/api/endpoint.ts';
import { errorResponseSchema } from '@app/core/api/errors.ts';
import { CSRF_HEADER } from '@app/core/api/staff.ts';
import type { OpenAPIHono, RouteConfig } from '@hono/zod-openapi';
import type { HttpEnvironment } from './route.ts';

const SECURITY_SCHEMES = {
  borrowerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
  staffSession: { type: 'apiKey', in: 'cookie', name: '__Host-staff_session' },
  csrfHeader: { type: 'apiKey', in: 'header', name: CSRF_HEADER },
  lenderSignature: { type: 'apiKey', in: 'header', name: 'webhook-signature' },
} as const;

const SECURITY_BY_ACCESS: Record<Access, RouteConfig['security']> = {
  public: undefined,
  borrower: [{ borrowerToken: [] }],
  'restricted-borrower': [{ borrowerToken: [] }],
  reviewer: [{ staffSession: [], csrfHeader: [] }],
  admin: [{ staffSession: [], csrfHeader: [] }],
  lender: [{ lenderSignature: [] }],
};

const BINARY_CONTENT = {
  'application/octet-stream': { schema: { type: 'string', format: 'binary' } },
} as const;

function describeRequest({ params, query, body, rawBody }: Endpoint): RouteConfig['request'] {
  if (!body && !rawBody) return { params, query };
  const content = body ? { 'application/json': { schema: body } } : BINARY_CONTENT;
  return { params, query, body: { required: true, content } };
}

export function describeEndpoint(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, response } = endpoint;
  const content =
    response === fileDownloadSchema ? BINARY_CONTENT : { 'application/json': { schema: response } };
  return {
    method,
    path,
    summary,
    security: SECURITY_BY_ACCESS[access],
    request: describeRequest(endpoint),
    responses: {
      200: { description: 'Success', content },
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

export function serveOpenApiDocument(app: OpenAPIHono<HttpEnvironment>): void {
  for (const [name, scheme] of Object.entries(SECURITY_SCHEMES)) {
    app.openAPIRegistry.registerComponent('securitySchemes', name, scheme);
  }
  // Cached, because generating it blocks the event loop and the route is public.
  let document: object | undefined;
  app.get('/openapi.json', (http) => {
    document ??= app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Personal Loan Aggregator', version: '1' },
    });
    return http.json(document);
  });
}
