import { z } from 'zod';
import { BureauError, type BureauFailure } from '../../ports/bureau-client.ts';
import { allowAbsent, codeValue, createListSchema, parseReply } from './values.ts';

export type Operation =
  | 'FulfillOffer'
  | 'GetAuthenticationQuestions'
  | 'VerifyAuthenticationAnswers'
  | 'GetCustomerAssets';

/** Any other FailureEnum counts as `unavailable`. */
const FAILURE_BY_CODE: Record<string, BureauFailure> = {
  NO_HIT: 'no-record',
  THIN_FILE: 'no-record',
  CUSTOMER_NOT_FOUND: 'no-record',
  CUSTOMER_LOCKED: 'record-locked',
  MULTIPLE_HITS: 'multiple-records',
  SSN_EXISTS: 'pan-in-use',
  NAME_MISMATCH: 'name-mismatch',
  EXCEED_ATTEMPTS_ALLOWED: 'challenge-failed',
  NO_QUESTIONS_REMAINING: 'challenge-failed',
  SUBSEQUENT_ORDER_NOT_ALLOWED: 'order-refused',
};

/** CIBIL holds no order for the client key, or no longer does. */
export const NO_ORDER_CODES = ['CUSTOMER_NOT_FOUND', 'ASSET_NOT_FOUND', 'ASSET_EXPIRED'];

function toFailure(operation: Operation, code: string): BureauFailure {
  // An order that expired while its challenge waited must be placed again, as after wrong answers.
  const hasChallengeExpired =
    operation === 'GetAuthenticationQuestions' && NO_ORDER_CODES.includes(code);
  return hasChallengeExpired ? 'challenge-failed' : (FAILURE_BY_CODE[code] ?? 'unavailable');
}

/** A failure that CIBIL reported. `code` is its FailureEnum. */
class CibilFailure extends BureauError {
  readonly code: string;

  constructor(operation: Operation, code: string) {
    super(toFailure(operation, code), `CIBIL ${operation} failed with ${code}`);
    this.code = code;
  }
}

export function hasFailureCode(error: unknown, codes: string[]): boolean {
  return error instanceof CibilFailure && codes.includes(error.code);
}

const objectSchema = z.record(z.string(), z.unknown());

const errorSchema = allowAbsent(
  z.object({ Failure: createListSchema(z.object({ FailureEnum: codeValue })) }),
);

function requireObject(parent: unknown, key: string): Record<string, unknown> {
  const { data } = objectSchema.safeParse(parseReply(objectSchema, parent)[key]);
  if (!data) throw new BureauError('unreadable-reply', `CIBIL reply has no ${key} object`);
  return data;
}

/** Returns the `<operation>Success` object of a reply, or throws the failure that it reports. */
export function readSuccess(operation: Operation, reply: unknown): Record<string, unknown> {
  const response = requireObject(reply, `${operation}Response`);
  const failure = parseReply(errorSchema, response[`${operation}Error`])?.Failure[0];
  if (failure || response.ResponseStatus === 'Failure') {
    throw new CibilFailure(operation, failure?.FailureEnum ?? 'FAILURE');
  }
  return requireObject(response, `${operation}Success`);
}
