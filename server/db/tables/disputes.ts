import type { Dispute } from '@app/core/api/disputes.ts';
import type { Day } from '@app/core/calendar.ts';
import type { Correction } from '@app/core/credit/monitoring/correction.ts';
import type { DisputeStatus } from '@app/core/credit/monitoring/dispute-clock.ts';
import type { DisputeReason } from '@app/core/credit/monitoring/dispute-reasons.ts';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns.ts';

export interface DisputesTables {
  disputes: {
    id: string;
    userId: string;
    /** The id of an account or enquiry, or a keyed hash of a name, birth date, address or phone. */
    itemId: string;
    reason: DisputeReason;
    /** DisputeDetails as JSON. */
    detailsEncrypted: Buffer;
    status: Generated<DisputeStatus>;
    raisedAt: Timestamp;
    /** The day on which the bureau received it, which starts the clock. */
    receivedOn: Day | null;
    filedBy: Dispute['filedBy'];
    bureauReference: string | null;
    /** Null while the dispute is open. */
    closedOn: Day | null;
    closedBy: Dispute['closedBy'];
    rejectReason: string | null;
    /** What reports have shown since the dispute closed. */
    correction: Correction | null;
    /** The pull that first gave the present `correction`. */
    correctionCheckedOn: Day | null;
    isOverdueNotified: Generated<boolean>;
    /** The dispute outlived the reports in which `itemId` has a meaning. */
    isReportDeleted: Generated<boolean>;
    version: Generated<number>;
  };
  dispute_proofs: { fileId: string; disputeId: string; uploadedAt: Timestamp };
}
