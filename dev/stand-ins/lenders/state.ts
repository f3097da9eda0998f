import type { ApplicationSubmission, lenderEventSchema } from '@app/core/api/lender-protocol.ts';
import type { ApplicationStatus } from '@app/core/applications/status.ts';
import type { TranslatedText } from '@app/core/offers/terms.ts';
import { generateLenderSecret } from '@app/server/features/lenders/service.ts';
import type { z } from 'zod';

export interface LenderBehaviour {
  /** `down` answers 503. `hanging` handles each request and never answers. */
  availability: 'up' | 'down' | 'hanging';
  /** The wait before each reply. */
  delayMs: number;
  /** Sends each webhook twice. */
  isRepeating: boolean;
  isQuotingExcessiveApr: boolean;
  /** Replaces the short sample agreement in each quote. */
  agreementHtml: TranslatedText | null;
  /** Takes no unprompted step on any application. */
  isHolding: boolean;
}

export const NORMAL_BEHAVIOUR: LenderBehaviour = {
  availability: 'up',
  delayMs: 0,
  isRepeating: false,
  isQuotingExcessiveApr: false,
  agreementHtml: null,
  isHolding: false,
};

/** An application as the lender sees it. */
export interface ReceivedApplication extends Pick<
  ApplicationSubmission,
  'applicationId' | 'reference' | 'offer'
> {
  applicantName: string;
  status: ApplicationStatus;
  /** The borrower's messages, in order of arrival. */
  messages: string[];
  isReplyDue: boolean;
  replyCount: number;
  /** More than 1 if it arrived under several request ids, which a real lender would book twice. */
  submissionCount: number;
  eventCount: number;
  /** Real time, in milliseconds. */
  changedAtMs: number;
}

export type EventPayload = z.input<typeof lenderEventSchema>;

export interface LenderState {
  /** The server stores the endpoint and the secret, so both must survive a restart. */
  port: number;
  secret: string;
  applications: Record<string, ReceivedApplication>;
  handledRequestIds: Record<string, true>;
  /** By application id. A withdrawal can arrive for an application that has not. */
  withdrawals: Record<string, 'withdrawn' | 'expired'>;
  /** By webhook id. */
  unacknowledgedEvents: Record<string, EventPayload>;
}

export function createLenderState(port: number): LenderState {
  return {
    port,
    secret: generateLenderSecret(),
    applications: {},
    handledRequestIds: {},
    withdrawals: {},
    unacknowledgedEvents: {},
  };
}
