import {
  buildPath,
  fileDownloadSchema,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type FileDownload,
} from '@app/core/api/endpoint.ts';
import { ApiError, errorResponseSchema, type ErrorCode } from '@app/core/api/errors.ts';
import { CSRF_HEADER } from '@app/core/api/staff.ts';

const REQUEST_TIMEOUT_MS = 60_000;

interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

async function readFile(response: Response): Promise<FileDownload> {
  const blob = await response.blob();
  const [, fileName = ''] = response.headers.get('content-disposition')?.split('"') ?? [];
  return { fileName, contentType: blob.type, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

/** Rejects with an ApiError when the server refuses the request. */
export async function callApi<Definition extends Endpoint>(
  endpoint: Definition,
  input?: EndpointInput<Definition>,
): Promise<EndpointResponse<Definition>> {
  const { params, query = {}, body } = (input ?? {}) as RequestParts;
  const url = new URL(buildPath(endpoint, params), location.origin);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, value);
  }
  const response = await fetch(url, {
    method: endpoint.method.toUpperCase(),
    headers: { 'content-type': 'application/json', [CSRF_HEADER]: '1' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) {
    const result = endpoint.response === fileDownloadSchema ? readFile(response) : response.json();
    return result as Promise<EndpointResponse<Definition>>;
  }
  const { error } = errorResponseSchema.parse(await response.json());
  throw new ApiError(error.code as ErrorCode, error.params, error.fields);
}
