import type { Day } from '@app/core/calendar.ts';
import type { Generated } from 'kysely';

export interface ComplaintsTables {
  complaints: {
    id: Generated<string>;
    referenceNumber: Generated<number>;
    userId: string;
    /** Null for a complaint about us. */
    lenderId: string | null;
    description: string;
    filedOn: Day;
    reply: string | null;
    repliedOn: Day | null;
    isOverdueNotified: Generated<boolean>;
    version: Generated<number>;
  };
}
