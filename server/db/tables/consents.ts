import type { ConsentPurpose, DisclosedField, Disclosure } from '@app/core/api/consents.ts';
import type { Day } from '@app/core/calendar.ts';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns.ts';

/** Both tables are append-only. A row can be deleted only after its user has been purged. */
export interface ConsentsTables {
  consent_events: {
    id: Generated<number>;
    userId: string;
    purpose: ConsentPurpose;
    applicationId: string | null;
    recipientName: string | null;
    isGranted: boolean;
    noticeVersion: string;
    /** For the bureau purpose: the first day without consent, by expiry or by withdrawal. */
    lapsesOn: Day | null;
    recordedAt: Timestamp;
  };
  disclosures: {
    id: Generated<number>;
    userId: string;
    recipientKind: Disclosure['recipientKind'];
    recipientName: string;
    fields: DisclosedField[];
    idempotencyKey: string | null;
    recordedAt: Timestamp;
  };
}
