import type { Day } from '@app/core/calendar.ts';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns.ts';

export interface PrivacyTables {
  deletion_requests: {
    userId: string;
    referenceNumber: Generated<number>;
    /** A keyed hash of the number that confirmed the request. */
    mobileHash: string;
    requestedAt: Timestamp;
    /** Null while the request can be cancelled. */
    purgedOn: Day | null;
  };
}
