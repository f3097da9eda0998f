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
import { CSRF_HEADER } from '@app/core/api/staff.ts';

const REQUEST_TIMEOUT_MS = 60_000;

async function readFile(response: Response): Promise<FileDownload> {
  const blob = await response.blob();
  const fileName = parseFileName(response.headers.get('content-disposition'));
  return { fileName, contentType: blob.type, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

/** Rejects with an ApiError when the server refuses the request. */
export async function callApi<Definition extends Endpoint>(
  endpoint: Definition,
  input?: EndpointInput<Definition>,
): Promise<EndpointResponse<Definition>> {
  const parts = (input ?? {}) as RequestParts;
  const response = await fetch(buildRelativeUrl(endpoint, parts), {
    method: endpoint.method.toUpperCase(),
    headers: { 'content-type': 'application/json', [CSRF_HEADER]: '1' },
    body: JSON.stringify(parts.body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) {
    const result = endpoint.response === fileDownloadSchema ? readFile(response) : response.json();
    return result as Promise<EndpointResponse<Definition>>;
  }
  throw toApiError(errorResponseSchema.parse(await response.json()));
}
