import { z } from 'zod';

/**
 * Who may call an endpoint. `restricted-borrower` also admits a session that still owes the PAN
 * check, or whose account awaits deletion. `reviewer` also admits an admin.
 */
export type Access =
  'public' | 'borrower' | 'restricted-borrower' | 'reviewer' | 'admin' | 'lender';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form, such as `/v1/offers/{offerId}`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A JSON request body. */
  body?: z.ZodType;
  /** Replaces the default size limit of `body`. */
  maxBodyBytes?: number;
  /** A request body that the handler reads as bytes: an upload or a signed webhook. */
  rawBody?: { maxBytes: number };
  response: z.ZodType;
}

export function defineEndpoint<const Definition extends Endpoint>(
  endpoint: Definition,
): Definition {
  return endpoint;
}

/** The input of any endpoint, as a client sends it. */
export interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

type RequestPart = keyof RequestParts;

/** What a client passes to call an endpoint. */
export type EndpointInput<Definition extends Endpoint> = {
  -readonly [Part in RequestPart & keyof Definition]: z.input<Definition[Part]>;
};

/** What a handler receives after validation. */
export type ValidatedInput<Definition extends Endpoint> = {
  [Part in RequestPart & keyof Definition]: z.output<Definition[Part]>;
};

export type EndpointResponse<Definition extends Endpoint> = z.output<Definition['response']>;

export interface FileDownload {
  fileName: string;
  contentType: string;
  bytes: Uint8Array;
}

/** The `response` of an endpoint that replies with a file and not with JSON. */
export const fileDownloadSchema = z.custom<FileDownload>();

/** Reads a download's name from its Content-Disposition header. */
export function parseFileName(contentDisposition: string | null): string {
  return contentDisposition?.match(/filename="(.+)"/)?.[1] ?? 'download';
}

/** The `response` of an endpoint that has nothing to return. */
export const emptyResponseSchema = z.object({});

/** Substitutes `params` into the endpoint's path. */
export function buildPath(endpoint: Endpoint, params: Record<string, unknown> = {}): string {
  return endpoint.path.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}

/** Returns the path and the query string, which leaves out undefined values. */
export function buildRelativeUrl(endpoint: Endpoint, { params, query = {} }: RequestParts): string {
  const path = buildPath(endpoint, params);
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length === 0 ? path : `${path}?${pairs.join('&')}`;
}
