import type { AuditAction, StaffRole } from '@app/core/api/staff.ts';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns.ts';

export interface StaffTables {
  /** A member is disabled and never deleted, because the audit log refers to them. */
  staff_members: {
    id: Generated<string>;
    /** In lower case. */
    email: string;
    role: StaffRole;
    isActive: Generated<boolean>;
    version: Generated<number>;
  };
  staff_sessions: {
    tokenHash: string;
    staffId: string;
    /** Real time. */
    expiresAt: Timestamp;
  };
  /** Append-only. It holds ids, and never personal details or free text. */
  audit_log: {
    id: Generated<number>;
    staffId: string;
    action: AuditAction;
    /** The id of the record that `action` names, unless that is the borrower. */
    recordId: string | null;
    /** Cleared when the borrower is purged. */
    userId: string | null;
    recordedAt: Timestamp;
  };
}
