import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from './endpoint.ts';
import {
  createLineField,
  daySchema,
  emailField,
  idSchema,
  languageSchema,
  mobileField,
  oneTimeCodeField,
  panField,
  timestampSchema,
} from './fields.ts';

export const signInErrors = {
  'code-incorrect': 400,
  'code-expired': 400,
  'code-resend-too-soon': 429,
  'code-send-limit': 429,
  'code-attempt-limit': 429,
  'code-not-sent': 503,
  'pan-incorrect': 400,
  'pan-attempt-limit': 429,
  'pan-check-required': 403,
  'pan-check-not-required': 409,
  'deletion-pending': 403,
  'mobile-in-use': 409,
} as const;

const preferencesSchema = z.object({
  language: languageSchema,
  emailCreditAlerts: z.boolean(),
  emailApplicationUpdates: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const accountSchema = preferencesSchema.extend({
  id: idSchema,
  /** Null once the number has passed to a new owner. */
  mobile: z.string().nullable(),
  /** Only ever a verified address. */
  email: z.string().nullable(),
  hasProfile: z.boolean(),
  /** While set, only `restricted-borrower` endpoints answer. */
  restriction: z.enum(['pan-check-required', 'deletion-pending']).nullable(),
  purgeOn: daySchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

const signedInSchema = tokensSchema.extend({ account: accountSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const codeRequestSchema = z.object({
  requestId: idSchema,
  expiresInSeconds: z.number(),
  resendAfterSeconds: z.number(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeAnswerSchema = z.object({ requestId: idSchema, code: oneTimeCodeField });
export type CodeAnswer = z.infer<typeof codeAnswerSchema>;

const consentField = z.boolean('consent-required').refine((isGiven) => isGiven, 'consent-required');
export const signInConsentsSchema = z.object({
  bureauConsent: consentField,
  dataUseConsent: consentField,
});

const deviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  signedInAt: timestampSchema,
  lastActiveAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const signInApi = {
  requestSignInCode: defineEndpoint({
    method: 'post',
    path: '/v1/sign-in/codes',
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: z.object({ mobile: mobileField, language: languageSchema }),
    response: codeRequestSchema,
  }),
  signIn: defineEndpoint({
    method: 'post',
    path: '/v1/sign-in',
    summary: 'Exchange a code and both consents for tokens',
    access: 'public',
    body: z.object({
      ...codeAnswerSchema.shape,
      ...signInConsentsSchema.shape,
      language: languageSchema,
      deviceName: createLineField(80),
    }),
    response: signedInSchema,
  }),
  refreshTokens: defineEndpoint({
    method: 'post',
    path: '/v1/sign-in/refresh',
    summary: 'Rotate the refresh token. Store the new one before using the new access token',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: tokensSchema,
  }),
  passPanCheck: defineEndpoint({
    method: 'post',
    path: '/v1/sign-in/pan-check',
    summary: 'Prove ownership of an account whose number has been idle',
    access: 'restricted-borrower',
    body: z.object({ pan: panField }),
    response: accountSchema,
  }),
  startFreshAccount: defineEndpoint({
    method: 'post',
    path: '/v1/sign-in/fresh-account',
    summary: 'Detach the number from its idle account and start a new account',
    access: 'restricted-borrower',
    body: z.object({ language: languageSchema }),
    response: signedInSchema,
  }),
  signOut: defineEndpoint({
    method: 'post',
    path: '/v1/sign-out',
    summary: 'Sign this device out',
    access: 'restricted-borrower',
    response: emptyResponseSchema,
  }),
  getAccount: defineEndpoint({
    method: 'get',
    path: '/v1/account',
    summary: 'Get the account and any restriction on this session',
    access: 'restricted-borrower',
    response: accountSchema,
  }),
  updatePreferences: defineEndpoint({
    method: 'patch',
    path: '/v1/account/preferences',
    summary: 'Change the language or the e-mail toggles',
    access: 'borrower',
    body: preferencesSchema.partial(),
    response: accountSchema,
  }),
  requestEmailCode: defineEndpoint({
    method: 'post',
    path: '/v1/account/email/codes',
    summary: 'Send a verification code to an e-mail address',
    access: 'borrower',
    body: z.object({ email: emailField }),
    response: codeRequestSchema,
  }),
  verifyEmail: defineEndpoint({
    method: 'put',
    path: '/v1/account/email',
    summary: 'Save the e-mail address that received the code',
    access: 'borrower',
    body: codeAnswerSchema,
    response: accountSchema,
  }),
  removeEmail: defineEndpoint({
    method: 'delete',
    path: '/v1/account/email',
    summary: 'Remove the e-mail address',
    access: 'borrower',
    response: accountSchema,
  }),
  requestMobileChangeCode: defineEndpoint({
    method: 'post',
    path: '/v1/account/mobile/codes',
    summary: 'Check the PAN and send a code to a new number',
    access: 'borrower',
    body: z.object({ mobile: mobileField, pan: panField }),
    response: codeRequestSchema,
  }),
  changeMobile: defineEndpoint({
    method: 'put',
    path: '/v1/account/mobile',
    summary: 'Move the account to the number that received the code',
    access: 'borrower',
    body: codeAnswerSchema,
    response: accountSchema,
  }),
  listDevices: defineEndpoint({
    method: 'get',
    path: '/v1/devices',
    summary: 'List the signed-in devices',
    access: 'borrower',
    response: z.object({ devices: z.array(deviceSchema) }),
  }),
  signOutDevice: defineEndpoint({
    method: 'delete',
    path: '/v1/devices/{deviceId}',
    summary: 'Sign a device out',
    access: 'borrower',
    params: z.object({ deviceId: idSchema }),
    response: emptyResponseSchema,
  }),
};
