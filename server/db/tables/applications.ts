import type {
  DeliveryKind,
  DeliveryStatus,
  EventProblem,
  Message,
} from '@app/core/api/applications.ts';
import type { LenderEvent, NextStep } from '@app/core/api/lender-protocol.ts';
import type { ApplicationStatus } from '@app/core/applications/status.ts';
import type { Day } from '@app/core/calendar.ts';
import type { ColumnType, Generated } from 'kysely';
import type { Timestamp } from '../columns.ts';

type NullableJson<Value> = ColumnType<Value | null, string | null, string | null>;

export interface ApplicationsTables {
  applications: {
    id: string;
    /** Short enough to read out to a lender or to staff. */
    reference: string;
    userId: string;
    lenderId: string;
    offerId: string;
    amount: number;
    tenureMonths: number;
    status: ApplicationStatus;
    /** The borrower's details as they were at Apply. Cleared once delivered or cancelled. */
    applicantEncrypted: Buffer | null;
    nextStep: NullableJson<NextStep>;
    /** The lender's `sequence` on the event that last set `nextStep`. */
    nextStepSequence: number | null;
    rejectionReason: string | null;
    counterOfferId: string | null;
    disbursedAmount: number | null;
    disbursedOn: Day | null;
    firstDueOn: Day | null;
    /** Also the time of consent. */
    submittedAt: Timestamp;
    /** Null until the lender is known to have the application. */
    deliveredAt: Timestamp | null;
    /** The last change of status or next step. Expiry counts from here. */
    updatedAt: Timestamp;
  };
  application_history: {
    id: Generated<number>;
    applicationId: string;
    status: ApplicationStatus;
    recordedAt: Timestamp;
  };
  application_messages: {
    id: Generated<number>;
    applicationId: string;
    sender: Message['sender'];
    /** The phone's idempotency key for a borrower's message. */
    requestId: string | null;
    body: string;
    isRead: boolean;
    sentAt: Timestamp;
  };
  /** The outbox. An application's rows are sent one at a time, in order of `sequence`. */
  lender_deliveries: {
    /** Sent as `webhook-id`. */
    id: Generated<string>;
    sequence: Generated<number>;
    applicationId: string;
    kind: DeliveryKind;
    messageId: number | null;
    status: Generated<DeliveryStatus>;
    /** Set before the first request, which the lender may have received even if it failed. */
    wasAttempted: Generated<boolean>;
    failureCount: Generated<number>;
    lastFailure: string | null;
    version: Generated<number>;
    createdAt: Timestamp;
  };
  /** One row for each webhook, so that a repeat is recognised. */
  lender_events: {
    id: Generated<string>;
    applicationId: string;
    webhookId: string;
    /** An event with a problem is kept, with its payload, until operations closes it. */
    problem: EventProblem | null;
    payload: NullableJson<LenderEvent>;
    closedAt: Timestamp | null;
    version: Generated<number>;
    receivedAt: Timestamp;
  };
}
