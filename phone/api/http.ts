import { ApiError, errorResponseSchema, hasErrorCode, toApiError } from '@app/core/api/errors.ts';
import { signInApi, type Account, type Tokens } from '@app/core/api/sign-in.ts';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { ServerUnreachableError } from './errors.ts';
import type { Session } from './session.ts';

export const READ_TIMEOUT_MS = 10_000;

/** An access token lasts 15 minutes. Refreshing first saves a request that would be refused. */
const TOKEN_REFRESH_AGE_MS = 14 * 60_000;

function reportUnreachable(cause: unknown): never {
  onlineManager.setOnline(false);
  throw new ServerUnreachableError(cause);
}

function readErrorBody({ data, headers }: AxiosResponse<unknown>): unknown {
  const isJson = String(headers['content-type']).includes('json');
  return data instanceof ArrayBuffer && isJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

function checkResponse(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  if (response.status < 300) {
    onlineManager.setOnline(true);
    return response;
  }
  const refusal = errorResponseSchema.safeParse(readErrorBody(response));
  if (!refusal.success) reportUnreachable(`HTTP ${response.status} without an API error body`);
  const { code } = refusal.data.error;
  if (code === 'service-unavailable') reportUnreachable(code);
  onlineManager.setOnline(true);
  throw toApiError(refusal.data);
}

function createAxios(apiUrl: string): AxiosInstance {
  return axios.create({ baseURL: apiUrl, timeout: READ_TIMEOUT_MS, validateStatus: null });
}

/** Rejects with an ApiError or a ServerUnreachableError. */
export function createPublicHttp(apiUrl: string): AxiosInstance {
  const http = createAxios(apiUrl);
  http.interceptors.response.use(checkResponse, reportUnreachable);
  return http;
}

/** Like `createPublicHttp`, and also sends the session's access token and keeps it fresh. */
export function createAuthorizedHttp(apiUrl: string, session: Session): AxiosInstance {
  const publicHttp = createPublicHttp(apiUrl);
  const http = createAxios(apiUrl);
  let pendingRefresh: Promise<void> | null = null;

  async function rotateTokens(refreshToken: string): Promise<void> {
    const isSameSession = (): boolean => session.getTokens()?.refreshToken === refreshToken;
    try {
      const reply = await publicHttp.post<Tokens>(signInApi.refreshTokens.path, { refreshToken });
      if (!isSameSession()) throw new ApiError('unauthenticated');
      await session.saveTokens(reply.data);
    } catch (error) {
      // Only the server's refusal ends a session. An outage never does.
      if (hasErrorCode(error, 'unauthenticated') && isSameSession()) await session.end();
      throw error;
    }
  }

  /** Concurrent callers share one refresh, because reusing a refresh token signs the device out. */
  async function getAuthorization(refusedAuthorization?: unknown): Promise<string> {
    const tokens = session.getTokens();
    if (tokens === null) throw new ApiError('unauthenticated');
    const authorization = `Bearer ${tokens.accessToken}`;
    const isExpiring = Date.now() - tokens.receivedAt > TOKEN_REFRESH_AGE_MS;
    if (!isExpiring && authorization !== refusedAuthorization) return authorization;

    pendingRefresh ??= rotateTokens(tokens.refreshToken).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
    return getAuthorization();
  }

  async function retryIfUnauthenticated(response: AxiosResponse): Promise<AxiosResponse> {
    if (response.status !== 401) return checkResponse(response);
    const { config } = response;
    config.headers.Authorization = await getAuthorization(config.headers.Authorization);
    return publicHttp.request(config);
  }

  /** Another device can request deletion, which this one learns from a refusal. */
  async function reloadAccountIfRestricted(error: unknown): Promise<never> {
    if (hasErrorCode(error, 'pan-check-required', 'deletion-pending')) {
      const reply = await http.get<Account>(signInApi.getAccount.path);
      await session.updateAccount(reply.data);
    }
    throw error;
  }

  http.interceptors.request.use(async (config) => {
    config.headers.Authorization = await getAuthorization();
    return config;
  });
  http.interceptors.response.use(retryIfUnauthenticated, (error: unknown) => {
    if (axios.isAxiosError(error)) reportUnreachable(error);
    throw error;
  });
  http.interceptors.response.use(null, reloadAccountIfRestricted);
  return http;
}
