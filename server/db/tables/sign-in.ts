import type { Day } from '@app/core/calendar.ts';
import type { Language } from '@app/core/text/define-text.ts';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns.ts';

export type CodePurpose = 'sign-in' | 'change-mobile' | 'verify-email' | 'delete-account';

export interface SignInTables {
  users: {
    id: Generated<string>;
    /** Null once the number has passed to a new owner, which pauses bureau pulls. */
    mobile: string | null;
    /** Only ever a verified address. */
    email: string | null;
    language: Language;
    emailCreditAlerts: Generated<boolean>;
    emailApplicationUpdates: Generated<boolean>;
    mobileVerifiedAt: Timestamp;
    /** Set while a deletion request stands, which stops pulls, sharing and mail. */
    purgeOn: Day | null;
    createdAt: Timestamp;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    deviceName: string;
    needsPanCheck: boolean;
    /** Increases with each rotation of the refresh token. */
    generation: Generated<number>;
    /** False until a token of this generation is used, which proves that the reply arrived. */
    isGenerationReceived: Generated<boolean>;
    createdAt: Timestamp;
    refreshedAt: Timestamp;
  };
  one_time_codes: {
    id: string;
    purpose: CodePurpose;
    /** A mobile number or an e-mail address. */
    recipient: string;
    userId: string | null;
    codeHash: string;
    attemptCount: Generated<number>;
    expiresAt: Timestamp;
  };
}
