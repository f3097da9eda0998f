import { deepStrictEqual } from 'node:assert';
import {
  buildRelativeUrl,
  fileDownloadSchema,
  parseFileName,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type FileDownload,
  type RequestParts,
} from '@app/core/api/endpoint.ts';
import { errorResponseSchema, toApiError } from '@app/core/api/errors.ts';

interface RawBody {
  /** For an endpoint with `rawBody`. */
  bytes?: Uint8Array;
}

export interface ApiClient {
  /** Sent with every request. */
  headers: Record<string, string>;
  /** Rejects with an ApiError when the server refuses the request. */
  call<Definition extends Endpoint>(
    endpoint: Definition,
    input?: EndpointInput<Definition> & RawBody,
  ): Promise<EndpointResponse<Definition>>;
}

function sendRequest(
  apiUrl: string,
  headers: Record<string, string>,
  endpoint: Endpoint,
  { params, query, body, bytes }: RequestParts & RawBody,
): Promise<Response> {
  return fetch(new URL(buildRelativeUrl(endpoint, { params, query }), apiUrl), {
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
    fileName: parseFileName(response.headers.get('content-disposition')),
    contentType: response.headers.get('content-type') ?? '',
    bytes: await response.bytes(),
  };
}

async function readResponse(endpoint: Endpoint, response: Response): Promise<unknown> {
  if (!response.ok) throw toApiError(errorResponseSchema.parse(await response.json()));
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
