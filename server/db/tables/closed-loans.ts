import type { Day } from '@app/core/calendar.ts';
import type { ClaimVerdict, PendingReason } from '@app/core/credit/monitoring/claims.ts';
import type { ReportAccount } from '@app/core/credit/report.ts';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns.ts';

export interface ClosedLoansTables {
  closed_loan_claims: {
    id: Generated<string>;
    userId: string;
    /** Null until the claim has matched an account. */
    accountId: string | null;
    /** As typed, and as reported once the claim has matched. */
    lender: string;
    last4: string | null;
    typeCode: string | null;
    closedOn: Day;
    verdict: ClaimVerdict;
    pendingReason: PendingReason | null;
    /** Null when the latest report lacks the account. */
    reportedStatus: ReportAccount['status'] | null;
    createdAt: Timestamp;
  };
}
