import type { EmploymentType } from '@app/core/api/profile.ts';
import type { Day } from '@app/core/calendar.ts';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns.ts';

export interface ProfileTables {
  profiles: {
    userId: string;
    fullName: string;
    birthDate: Day;
    panEncrypted: Buffer;
    panHash: string;
    maskedPan: string;
    employmentType: EmploymentType;
    employerName: string;
    monthlyIncome: number;
    pincode: string;
    hasBankAccount: boolean;
    isResident: boolean;
    /** The bureau's challenge has passed, so the PAN belongs to this account. */
    isIdentityVerified: Generated<boolean>;
    /** Increases with any change. An offer made on an older version is void. */
    version: number;
    /** Increases when name, birth date or PAN change or lose their verification. */
    identityVersion: number;
    updatedAt: Timestamp;
  };
}
