import type { Endpoint } from '@app/core/api/endpoint.ts';
import { errorResponseSchema, toApiError } from '@app/core/api/errors.ts';
import { CSRF_HEADER, staffApi, type StaffMember } from '@app/core/api/staff.ts';
import { FIRST_ADMIN_EMAIL } from '../../settings.ts';
import { createApiClient, type ApiClient } from '../api-client.ts';
import type { StepEnvironment } from './sign-in.ts';

type StaffEnvironment = Pick<StepEnvironment, 'apiUrl'>;

export interface StaffSession extends ApiClient {
  member: StaffMember;
}

/** What a browser holds when the identity provider redirects it back to the console. */
export interface StaffAuthorization {
  signInCookie: string;
  callbackQuery: string;
}

/** Returns the cookies that `response` sets, other than those it clears, as a Cookie header. */
function readCookies(response: Response): string {
  return response.headers
    .getSetCookie()
    .flatMap((header) => /^[^=]+=[^;]+/.exec(header) ?? [])
    .join('; ');
}

function readRedirectUrl(response: Response): URL {
  const location = response.headers.get('location');
  if (location === null) {
    throw new Error(`${response.url} answered ${response.status} without a redirect`);
  }
  return new URL(location, response.url);
}

/** Unlike ApiClient, it returns the response, whose cookies the next step needs. */
async function postToApi(
  apiUrl: string,
  { path }: Endpoint,
  cookie = '',
  body?: object,
): Promise<Response> {
  const response = await fetch(new URL(path, apiUrl), {
    method: 'POST',
    headers: { cookie, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (response.ok) return response;
  throw toApiError(errorResponseSchema.parse(await response.json()));
}

export async function authorizeStaff(
  { apiUrl }: StaffEnvironment,
  email = FIRST_ADMIN_EMAIL,
): Promise<StaffAuthorization> {
  const startResponse = await postToApi(apiUrl, staffApi.startSignIn);
  const { authorizationUrl } = staffApi.startSignIn.response.parse(await startResponse.json());

  const authorizationResponse = await fetch(authorizationUrl, { redirect: 'manual' });
  const options = {
    redirect: 'manual',
    headers: { cookie: readCookies(authorizationResponse) },
  } as const;
  const formResponse = await fetch(readRedirectUrl(authorizationResponse), {
    ...options,
    method: 'POST',
    body: new URLSearchParams({ email }),
  });
  const callbackUrl = readRedirectUrl(await fetch(readRedirectUrl(formResponse), options));
  return { signInCookie: readCookies(startResponse), callbackQuery: callbackUrl.search };
}

export async function finishStaffSignIn(
  { apiUrl }: StaffEnvironment,
  { signInCookie, callbackQuery }: StaffAuthorization,
): Promise<StaffSession> {
  const response = await postToApi(apiUrl, staffApi.finishSignIn, signInCookie, { callbackQuery });
  return {
    ...createApiClient(apiUrl, { cookie: readCookies(response), [CSRF_HEADER]: '1' }),
    member: staffApi.finishSignIn.response.parse(await response.json()),
  };
}

/** Goes through the OpenID Connect flow. Any `email` but the first admin's must be added first. */
export async function signInStaff(
  environment: StaffEnvironment,
  email?: string,
): Promise<StaffSession> {
  return finishStaffSignIn(environment, await authorizeStaff(environment, email));
}
