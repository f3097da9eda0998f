import type { Day, Month } from '@app/core/calendar.ts';
import type { CreditReport, ReportItems } from '@app/core/credit/report.ts';
import type { Generated } from 'kysely';
import type { Json, Timestamp } from '../columns.ts';

/** `open` means that the order is recorded here and its outcome at the bureau is unknown. */
export type OrderStatus = 'open' | 'challenge' | 'challenge-failed' | 'no-record' | 'completed';

export interface ReportTables {
  bureau_customers: {
    userId: string;
    /** BureauDetails as JSON. */
    detailsEncrypted: Buffer;
    /** When the sweep next queues a refresh. Null until the bureau has delivered a report. */
    refreshDueOn: Day | null;
  };
  bureau_orders: {
    id: Generated<string>;
    userId: string;
    month: Month;
    /** The order is void once the profile has a later `identityVersion`. */
    identityVersion: number;
    /** Increases when the order is placed again after a corrected identity or a failed challenge. */
    attemptCount: number;
    status: OrderStatus;
    /** BureauChallenge as JSON, once its questions have been fetched. */
    challengeEncrypted: Buffer | null;
    /** Real time. Until then one request or job has the sole right to call the bureau. */
    leaseExpiresAt: Timestamp | null;
  };
  /** Read it through `selectSnapshots`, which leaves out those of an earlier identity. */
  snapshots: {
    id: string;
    userId: string;
    month: Month;
    pulledOn: Day;
    panHash: string;
    identityVersion: number;
    /** False for a confirmed "no record found", whose report is empty. */
    hasBureauRecord: boolean;
    isBaseline: boolean;
    score: number | null;
    noScoreReason: CreditReport['noScoreReason'];
    /** Null unless both this snapshot and the previous one have a score. */
    scoreChange: number | null;
    report: Json<CreditReport>;
    /** Items of earlier reports that this one lacks. They get their id back if they return. */
    absentItems: Json<ReportItems>;
    /** ReportIdentity as JSON. */
    identityEncrypted: Buffer;
    /** ReportComparison with the previous snapshot, as JSON. Null for the baseline. */
    comparisonEncrypted: Buffer | null;
  };
}
