import type { ConsentPurpose, DisclosedField, Disclosure } from '@app/core/api/consents.ts';
import type { Day } from '@app/core/calendar.ts';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns.ts';

/** consent_events and disclosures are append-only. A row can be deleted only after the purge. */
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
  /** Mirrors the latest bureau event until the reports are deleted, so sweeps read only due rows. */
  bureau_consent_deadlines: {
    userId: string;
    lapsesOn: Day;
    needsReminder: boolean;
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
