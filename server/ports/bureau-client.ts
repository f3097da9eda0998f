import type { BureauDetails, ChallengeQuestion, ChallengeResponse } from '@app/core/api/report.ts';
import type { Day } from '@app/core/calendar.ts';
import type { BureauReport, ReportIdentity } from '@app/core/credit/report.ts';

export interface BureauCustomer extends BureauDetails {
  fullName: string;
  birthDate: Day;
  pan: string;
  pincode: string;
  /** In E.164 form. */
  mobile: string;
}

export interface BureauChallenge {
  id: string;
  questions: ChallengeQuestion[];
}

export interface BureauDelivery {
  kind: 'report';
  report: BureauReport;
  identity: ReportIdentity;
  /** Each PAN that the report carries. */
  pans: string[];
  createdOn: Day | null;
}

export type BureauOutcome = BureauDelivery | { kind: 'authentication-required' };

export type BureauFailure =
  | 'unavailable'
  | 'unreadable-reply'
  | 'no-record'
  | 'record-locked'
  | 'multiple-records'
  | 'pan-in-use'
  | 'name-mismatch'
  | 'challenge-failed'
  | 'order-refused';

/** Its message is logged, so it never quotes a value from a request or a report. */
export class BureauError extends Error {
  readonly failure: BureauFailure;

  constructor(failure: BureauFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BureauError';
    this.failure = failure;
  }
}

/** All calls of a session share one timeout. Each rejects with a BureauError. */
export interface BureauSession {
  orderReport(customer: BureauCustomer, product: 'first' | 'refresh'): Promise<BureauOutcome>;
  /** Returns the outcome of the latest order without placing one, or null if there is none. */
  findOrder(): Promise<BureauOutcome | null>;
  /** May make the bureau send a code. Returns the report if no question is left to answer. */
  requestChallenge(): Promise<BureauDelivery | { kind: 'challenge'; challenge: BureauChallenge }>;
  respondToChallenge(
    challenge: BureauChallenge,
    response: ChallengeResponse,
  ): Promise<BureauOutcome>;
}

export interface BureauClient {
  /** `clientKey` is the id by which the bureau knows the borrower. */
  openSession(clientKey: string): BureauSession;
  close(): Promise<void>;
}
