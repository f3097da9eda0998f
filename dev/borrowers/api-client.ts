import { deepStrictEqual } from 'node:assert';
import {
  buildPath,
  fileDownloadSchema,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type FileDownload,
} from '@app/core/api/endpoint.ts';
import { ApiError, errorResponseSchema, type ErrorCode } from '@app/core/api/errors.ts';

interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  /** For an endpoint with `rawBody`. */
  bytes?: Uint8Array;
}

export interface ApiClient {
  /** Sent with every request. */
  headers: Record<string, string>;
  /** Rejects with an ApiError when the server refuses the request. */
  call<Definition extends Endpoint>(
    endpoint: Definition,
    input?: EndpointInput<Definition> & Pick<RequestParts, 'bytes'>,
  ): Promise<EndpointResponse<Definition>>;
}

function sendRequest(
  apiUrl: string,
  headers: Record<string, string>,
  endpoint: Endpoint,
  { params, query = {}, body, bytes }: RequestParts,
): Promise<Response> {
  const url = new URL(buildPath(endpoint, params), apiUrl);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return fetch(url, {
    method: endpoint.method.toUpperCase(),
    headers: {
      'content-type': bytes ? 'application/octet-stream' : 'application/json',
      ...headers,
    },
    body: bytes ?? JSON.stringify(body),
  });
}

async function readFileDownload(response: Response): Promise<FileDownload> {
  return {
    fileName: /filename="(.*)"/.exec(response.headers.get('content-disposition') ?? '')?.[1] ?? '',
    contentType: response.headers.get('content-type') ?? '',
    bytes: await response.bytes(),
  };
}

async function readResponse(endpoint: Endpoint, response: Response): Promise<unknown> {
  if (!response.ok) {
    const { error } = errorResponseSchema.parse(await response.json());
    throw new ApiError(error.code as ErrorCode, error.params, error.fields);
  }
  if (endpoint.response === fileDownloadSchema) return readFileDownload(response);
  const reply = await response.json();
  // Parsing strips undeclared fields, so a difference means that the server leaked one.
  deepStrictEqual(reply, endpoint.response.parse(reply));
  return reply;
}

/** Calls the API over HTTP and checks each reply against its declared shape. */
export function createApiClient(apiUrl: string, headers: Record<string, string> = {}): ApiClient {
  return {
    headers,
    async call(endpoint, input) {
      const response = await sendRequest(apiUrl, headers, endpoint, (input ?? {}) as RequestParts);
      return (await readResponse(endpoint, response)) as EndpointResponse<typeof endpoint>;
    },
  };
}
