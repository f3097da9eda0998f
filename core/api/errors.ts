import { z } from 'zod';
import { alertsErrors } from './alerts.ts';
import { applicationsErrors } from './applications.ts';
import { closedLoansErrors } from './closed-loans.ts';
import { complaintsErrors } from './complaints.ts';
import { consentsErrors } from './consents.ts';
import { disputesErrors } from './disputes.ts';
import { documentsErrors } from './documents.ts';
import { lendersErrors } from './lenders.ts';
import { offersErrors } from './offers.ts';
import { planErrors } from './plan.ts';
import { privacyErrors } from './privacy.ts';
import { profileErrors } from './profile.ts';
import { reportErrors } from './report.ts';
import { signInErrors } from './sign-in.ts';
import { staffErrors } from './staff.ts';

/** Maps each error code to its HTTP status. A code's text is under `errors` in core/text. */
export const ERROR_STATUSES = {
  'invalid-request': 400,
  unauthenticated: 401,
  forbidden: 403,
  'not-found': 404,
  'edit-conflict': 409,
  'body-too-large': 413,
  'rate-limited': 429,
  'internal-error': 500,
  'service-unavailable': 503,
  ...consentsErrors,
  ...signInErrors,
  ...profileErrors,
  ...lendersErrors,
  ...documentsErrors,
  ...reportErrors,
  ...offersErrors,
  ...applicationsErrors,
  ...complaintsErrors,
  ...disputesErrors,
  ...closedLoansErrors,
  ...alertsErrors,
  ...planErrors,
  ...privacyErrors,
  ...staffErrors,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    /** Values for the placeholders in the code's text. */
    params: z.record(z.string(), z.union([z.string(), z.number()])),
    /** With `invalid-request`: the problem with each field, by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorParams = ErrorResponse['error']['params'];

/** A refusal that the API reports by code. The server throws it and clients rebuild it. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;
  readonly fields: Record<string, string> | undefined;

  constructor(code: ErrorCode, params: ErrorParams = {}, fields?: Record<string, string>) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.params = params;
    this.fields = fields;
  }
}

/** Rebuilds the error that the server threw. A newer server can send a code that is not listed. */
export function toApiError({ error }: ErrorResponse): ApiError {
  return new ApiError(error.code as ErrorCode, error.params, error.fields);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
