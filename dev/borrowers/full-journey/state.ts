import type { Environment } from '../../environment.ts';
import type { ApiClient } from '../api-client.ts';
import type { Borrower } from '../steps/sign-in.ts';

export type JourneyEnvironment = Pick<
  Environment,
  'apiUrl' | 'inbox' | 'clock' | 'bureau' | 'lenders' | 'drainJobs'
>;

export interface JourneyState {
  environment: JourneyEnvironment;
  borrower: Borrower;
  staff: ApiClient;
  /** What the borrower, the lenders and staff write wherever they can write freely. */
  freeText: string;
  /** The file that is uploaded as each document and as proof. */
  documentBytes: Uint8Array;
}
