import type { Day } from '@app/core/calendar.ts';
import type {
  GrievanceOfficer,
  LenderDetails,
  LendingRules,
  Tier,
} from '@app/core/offers/catalogue.ts';
import type { Generated } from 'kysely';
import type { Json, Timestamp } from '../columns.ts';

export interface LendersTables {
  lenders: {
    id: string;
    name: string;
    type: LenderDetails['type'];
    registrationNumber: string;
    websiteHost: string;
    bureauNames: string[];
    grievanceOfficer: Json<GrievanceOfficer>;
    coolingOffDays: number;
    payoutHours: number;
    rules: Json<LendingRules>;
    tiers: Json<Tier[]>;
    endpoint: string;
    secretEncrypted: Buffer;
    /** Several, separated by spaces, when rotations overlap. */
    previousSecretEncrypted: Buffer | null;
    /** Real time, like the signatures that the secret verifies. */
    previousSecretExpiresAt: Timestamp | null;
    /** A paused lender makes no offers and takes no new applications. Those under way continue. */
    isActive: boolean;
    version: Generated<number>;
  };
  /** One row for each lender and day, however many quotes were requested. */
  lender_quote_stats: {
    lenderId: string;
    day: Day;
    requestCount: number;
    /** Requests with no valid reply. */
    failureCount: number;
    /** Valid replies whose terms broke a limit. */
    discardCount: number;
    totalDurationMs: number;
    maxDurationMs: number;
    lastProblem: string | null;
  };
}
