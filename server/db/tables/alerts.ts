import type { Day } from '@app/core/calendar.ts';
import type { AlertCause, AlertStatus } from '@app/core/credit/monitoring/findings.ts';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns.ts';

export interface AlertsTables {
  alerts: {
    id: string;
    userId: string;
    cause: AlertCause;
    /** As in `disputes.itemId`. */
    itemId: string;
    /** Empty unless one item can have several alerts of this cause. */
    occurrence: string;
    /** ReportItem as JSON. */
    itemEncrypted: Buffer;
    /** The date of a new enquiry, or the opening date of a new account. */
    occurredOn: Day | null;
    /** The borrower's own application that probably explains the alert. */
    applicationId: string | null;
    status: AlertStatus;
    disputeId: string | null;
    /** The latest report no longer shows the cause, so the alert needs no answer. */
    isCleared: Generated<boolean>;
    createdAt: Timestamp;
    /** Orders the alerts of one snapshot, the most serious first. */
    findingIndex: number;
  };
  known_report_items: {
    userId: string;
    /** KnownItems as JSON. */
    itemsEncrypted: Buffer;
  };
  /** The items that the borrower marked as theirs. */
  own_report_items: { userId: string; itemId: string };
}
