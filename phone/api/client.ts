import {
  buildRelativeUrl,
  parseFileName,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type FileDownload,
  type RequestParts,
} from '@app/core/api/endpoint.ts';
import { ApiError } from '@app/core/api/errors.ts';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { PickedFile, Ports, UploadRequest } from '../ports.ts';
import { createAuthorizedHttp, createPublicHttp, READ_TIMEOUT_MS } from './http.ts';
import type { Session } from './session.ts';
import { createUploadAdapter } from './upload-adapter.ts';

/** For downloads, and for writes, which can wait on several 20-second calls to the bureau. */
const LONG_TIMEOUT_MS = 65_000;

interface UploadInput {
  file: PickedFile;
  onProgress?: UploadRequest['onProgress'];
}

/** May be undefined for an endpoint without params, query or body. */
export type ApiInput<Definition extends Endpoint> = keyof EndpointInput<Definition> extends never
  ? // eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- makes the argument optional
    Record<string, never> | void
  : EndpointInput<Definition>;

/** Each function rejects with an ApiError or a ServerUnreachableError. */
export interface ApiClient {
  call: <Definition extends Endpoint>(
    endpoint: Definition,
    input?: ApiInput<Definition>,
  ) => Promise<EndpointResponse<Definition>>;
  /** For an endpoint with `rawBody`. */
  upload: <Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition> & UploadInput,
  ) => Promise<EndpointResponse<Definition>>;
  /** The result suits the `shareFile` port. */
  download: <Definition extends Endpoint>(
    endpoint: Definition,
    input?: ApiInput<Definition>,
  ) => Promise<FileDownload>;
}

export function createApiClient({ apiUrl, uploadFile }: Ports, session: Session): ApiClient {
  const publicHttp = createPublicHttp(apiUrl);
  const authorizedHttp = createAuthorizedHttp(apiUrl, session);

  async function sendRequest<Data>(
    endpoint: Endpoint,
    input: RequestParts = {},
    overrides?: AxiosRequestConfig,
  ): Promise<AxiosResponse<Data>> {
    const { method, access } = endpoint;
    const config = { method, url: buildRelativeUrl(endpoint, input), data: input.body };
    if (access === 'public') return publicHttp.request<Data>({ ...config, ...overrides });

    const userId = session.getAccount()?.id;
    const timeout = method === 'get' ? READ_TIMEOUT_MS : LONG_TIMEOUT_MS;
    const response = await authorizedHttp.request<Data>({ ...config, timeout, ...overrides });
    // A reply that arrives after sign-out must not reach the cache.
    if (session.getAccount()?.id !== userId) throw new ApiError('unauthenticated');
    return response;
  }

  async function call(endpoint: Endpoint, input?: RequestParts): Promise<unknown> {
    return (await sendRequest(endpoint, input)).data;
  }

  async function upload(endpoint: Endpoint, input: RequestParts & UploadInput): Promise<unknown> {
    const adapter = createUploadAdapter(uploadFile, input.file, input.onProgress);
    return (await sendRequest(endpoint, input, { adapter })).data;
  }

  async function download(endpoint: Endpoint, input?: RequestParts): Promise<FileDownload> {
    const { data, headers } = await sendRequest<ArrayBuffer>(endpoint, input, {
      responseType: 'arraybuffer',
      timeout: LONG_TIMEOUT_MS,
    });
    return {
      fileName: parseFileName(String(headers['content-disposition'])),
      contentType: String(headers['content-type']),
      bytes: new Uint8Array(data),
    };
  }

  return { call, upload, download } as ApiClient;
}
