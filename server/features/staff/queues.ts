// Each queue's condition is written with literals, so that it matches its partial index.
import type { QueueName } from '@app/core/api/staff-queues.ts';
import { COMPLAINT_REPLY_DAYS } from '@app/core/complaints.ts';
import { RESOLUTION_DAYS } from '@app/core/credit/monitoring/dispute-clock.ts';
import { sql, type AliasableExpression } from 'kysely';
import type { Database } from '../../db/database.ts';

export interface QueueRow {
  id: string;
  userId: string;
  /** A timestamp or a day, from which the deadline counts. */
  queuedAt: string;
}

export interface Queue<Row extends QueueRow = QueueRow> {
  /** A row is overdue once this many days have passed since the day of `queuedAt`. */
  deadlineDays: number;
  selectRows(db: Database): AliasableExpression<Row>;
}

export const QUEUES = {
  documents: {
    deadlineDays: 2,
    selectRows: (db) =>
      db
        .selectFrom('documents')
        .select(['id', 'userId', 'uploadedAt as queuedAt', 'kind'])
        .where(sql<boolean>`status = 'uploaded' and "isCurrent"`),
  },
  'disputes-to-file': {
    deadlineDays: 2,
    selectRows: (db) =>
      db
        .selectFrom('disputes')
        .select(['id', 'userId', 'raisedAt as queuedAt', 'reason'])
        .where(sql<boolean>`status = 'raised' and "closedOn" is null`),
  },
  'disputes-with-bureau': {
    deadlineDays: RESOLUTION_DAYS,
    selectRows: (db) =>
      db
        .selectFrom('disputes')
        .select(['id', 'userId', 'receivedOn as queuedAt', 'reason'])
        .where(sql<boolean>`status = 'with-bureau'`)
        .$narrowType<{ queuedAt: string }>(),
  },
  complaints: {
    deadlineDays: COMPLAINT_REPLY_DAYS,
    selectRows: (db) =>
      db
        .selectFrom('complaints')
        .leftJoin('lenders', 'lenders.id', 'lenderId')
        .select([
          'complaints.id',
          'userId',
          'filedOn as queuedAt',
          'referenceNumber',
          'name as lenderName',
        ])
        .where('reply', 'is', null),
  },
  deliveries: {
    deadlineDays: 1,
    selectRows: (db) =>
      db
        .selectFrom('lender_deliveries as delivery')
        .innerJoin('applications', 'applications.id', 'applicationId')
        .innerJoin('lenders', 'lenders.id', 'lenderId')
        .select([
          'delivery.id',
          'userId',
          'createdAt as queuedAt',
          'reference',
          'name as lenderName',
        ])
        .select(['kind', 'delivery.status', 'failureCount', 'lastFailure', 'delivery.version'])
        .where(sql<boolean>`delivery.status in ('pending', 'failed') and "failureCount" > 0`),
  },
  'lender-events': {
    deadlineDays: 1,
    selectRows: (db) =>
      db
        .selectFrom('lender_events as event')
        .innerJoin('applications', 'applications.id', 'applicationId')
        .innerJoin('lenders', 'lenders.id', 'lenderId')
        .select(['event.id', 'userId', 'receivedAt as queuedAt', 'reference', 'name as lenderName'])
        .select((eb) => eb.ref('problem').$notNull().as('problem'))
        .where(sql<boolean>`problem is not null and "closedAt" is null`),
  },
} satisfies Record<QueueName, Queue>;
