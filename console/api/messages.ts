import { ApiError, type ErrorCode } from '@app/core/api/errors.ts';
import { calculatorText } from '@app/core/text/calculator.ts';
import { commonText } from '@app/core/text/common.ts';
import { disputesText } from '@app/core/text/disputes.ts';

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  'invalid-request': 'Something here is not valid. Check it and try again.',
  unauthenticated: 'Your session has ended. Sign in again in a new tab, then carry on here.',
  forbidden: 'Only an admin can do this.',
  'not-found': 'This record does not exist, or has been deleted.',
  'edit-conflict':
    'Someone changed this record after you opened it, so nothing was saved. Copy anything you typed, then reload to see their change.',
  'rate-limited': 'Too many requests. Wait a minute and try again.',
  'staff-sign-in-failed': 'The sign-in was cancelled or took too long. Try again.',
  'staff-email-unverified': 'Your work account has not verified your e-mail address.',
  'not-staff': 'This account has no access. Ask an admin to add your e-mail address.',
  'identity-provider-unavailable': 'The sign-in service is not answering. Try again shortly.',
  'staff-exists': 'This address is already on the staff list.',
  'last-admin': 'There must always be an active admin. Make someone else an admin first.',
  'lender-exists': 'Another lender already has this ID.',
  'dispute-closed': 'This dispute is already closed.',
  'dispute-not-filed': 'Record the filing with the bureau first.',
};

const PROBLEM_MESSAGES: Record<string, string> = {
  ...commonText.en.problems,
  ...calculatorText.en.problems,
  ...disputesText.en.problems,
  'must not be below min': 'Must not be below the lowest score.',
  'must not be below minAmount': 'Must not be below the smallest loan.',
  'must not be below minTenureMonths': 'Must not be below the shortest tenure.',
};

export function getErrorMessage(error: Error): string {
  if (!(error instanceof ApiError))
    return 'The server cannot be reached. Check your connection and try again.';
  return ERROR_MESSAGES[error.code] ?? 'Something went wrong on the server. Try again.';
}

/** `problem` is a code, or for the lender catalogue's rules an English phrase. */
export function getProblemMessage(problem: string): string {
  return PROBLEM_MESSAGES[problem] ?? `${problem.charAt(0).toUpperCase()}${problem.slice(1)}.`;
}
