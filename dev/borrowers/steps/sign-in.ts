import { randomInt } from 'node:crypto';
import { profileApi, type ProfileInput } from '@app/core/api/profile.ts';
import { signInApi, type Account, type SignedIn } from '@app/core/api/sign-in.ts';
import type { StandInOptions } from '../../stand-ins/options.ts';
import { createApiClient, type ApiClient } from '../api-client.ts';

/** All that a step may use, so that it also works against a server in another process. */
export type StepEnvironment = Pick<StandInOptions, 'apiUrl' | 'inbox'>;

export interface Session extends ApiClient, SignedIn {
  userId: string;
  mobile: string;
}

export interface Borrower extends Session {
  profile: Required<ProfileInput>;
}

export const SAMPLE_PROFILE: Omit<ProfileInput, 'pan'> = {
  fullName: 'Asha Verma',
  birthDate: '1992-04-15',
  employmentType: 'salaried',
  employerName: 'Sample Textiles',
  monthlyIncome: 85_000,
  pincode: '560001',
  hasBankAccount: true,
  isResident: true,
};

export function generateMobile(): string {
  return `+91${randomInt(7_000_000_000, 9_000_000_000)}`;
}

export function generatePan(): string {
  const generateLetters = (count: number): string =>
    String.fromCharCode(...Array.from({ length: count }, () => randomInt(65, 91)));
  return `${generateLetters(3)}P${generateLetters(1)}${randomInt(1000, 10_000)}${generateLetters(1)}`;
}

export async function signIn(
  { apiUrl, inbox }: StepEnvironment,
  mobile = generateMobile(),
  client = createApiClient(apiUrl),
): Promise<Session> {
  const { requestId } = await client.call(signInApi.requestSignInCode, {
    body: { mobile, language: 'en' },
  });
  const signedIn = await client.call(signInApi.signIn, {
    body: {
      requestId,
      code: inbox.getLatestCode(mobile),
      bureauConsent: true,
      dataUseConsent: true,
      language: 'en',
      deviceName: 'Sample phone',
    },
  });
  client.headers.authorization = `Bearer ${signedIn.accessToken}`;
  return { ...client, ...signedIn, userId: signedIn.account.id, mobile };
}

/** Signs in and saves a profile that is eligible unless `overrides` say otherwise. */
export async function registerBorrower(
  environment: StepEnvironment,
  { mobile, ...overrides }: Partial<ProfileInput> & { mobile?: string } = {},
): Promise<Borrower> {
  const session = await signIn(environment, mobile);
  const profile: Required<ProfileInput> = { ...SAMPLE_PROFILE, pan: generatePan(), ...overrides };
  await session.call(profileApi.saveProfile, { body: profile });
  return { ...session, profile };
}

export async function verifyEmail(
  { inbox }: StepEnvironment,
  borrower: ApiClient,
  email: string,
): Promise<void> {
  const { requestId } = await borrower.call(signInApi.requestEmailCode, { body: { email } });
  await borrower.call(signInApi.verifyEmail, {
    body: { requestId, code: inbox.getLatestCode(email) },
  });
}

export async function changeMobile(
  { inbox }: StepEnvironment,
  borrower: Borrower,
  mobile: string,
): Promise<Account> {
  const { requestId } = await borrower.call(signInApi.requestMobileChangeCode, {
    body: { mobile, pan: borrower.profile.pan },
  });
  return borrower.call(signInApi.changeMobile, {
    body: { requestId, code: inbox.getLatestCode(mobile) },
  });
}
