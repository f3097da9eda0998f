import { randomUUID } from 'node:crypto';
import type { ReportComparison } from '@app/core/api/report.ts';
import { toMonth, type Day } from '@app/core/calendar.ts';
import { getNextRefreshDay } from '@app/core/credit/refresh-date.ts';
import { listReportChanges } from '@app/core/credit/report-changes.ts';
import { assignReportIds } from '@app/core/credit/report-ids.ts';
import type { BureauReport, ReportEnquiry, ReportIdentity } from '@app/core/credit/report.ts';
import type { Insertable } from 'kysely';
import { getToday, runInTransaction, type Context } from '../../context.ts';
import { prepareRead, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import { prepareQuery, type Placeholders } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables/index.ts';
import type { FullProfile } from '../profile/service.ts';
import {
  decryptIdentity,
  selectSnapshots,
  SNAPSHOT_COLUMNS,
  type SnapshotWithIdentity,
} from './snapshot-queries.ts';

export interface SnapshotInput {
  userId: string;
  profile: Pick<FullProfile, 'fullName' | 'birthDate' | 'pan' | 'identityVersion'>;
  hasBureauRecord: boolean;
  report: BureauReport;
  identity: ReportIdentity;
}

/** What a new snapshot passes to the features that react to it, inside its transaction. */
export interface SnapshotEvent {
  userId: string;
  profile: Pick<FullProfile, 'fullName' | 'birthDate'>;
  current: SnapshotWithIdentity;
  /** Null for the baseline. */
  previous: SnapshotWithIdentity | null;
  /** Those that no earlier snapshot held, so not one that returns. Empty for the baseline. */
  newEnquiries: ReportEnquiry[];
}

type SnapshotRow = Required<Insertable<Tables['snapshots']>> & { refreshDueOn: Day | null };

const queryPreviousSnapshot = prepareRead((context, { userId }: BorrowerPlaceholders) =>
  selectSnapshots(context, userId)
    .select([...SNAPSHOT_COLUMNS, 'identityEncrypted', 'absentItems'])
    .limit(1),
);

const upsertSnapshot = prepareQuery(({ db }, { refreshDueOn, ...row }: Placeholders<SnapshotRow>) =>
  db
    .with('rescheduled', (db) =>
      db.updateTable('bureau_customers').set({ refreshDueOn }).where('userId', '=', row.userId),
    )
    .insertInto('snapshots')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'month']).doUpdateSet(row)),
);

function compareSnapshots(
  previous: SnapshotWithIdentity,
  current: SnapshotWithIdentity,
): ReportComparison {
  return {
    previousPulledOn: previous.pulledOn,
    pulledOn: current.pulledOn,
    previousScore: previous.report.score,
    score: current.report.score,
    changes: listReportChanges(previous, current),
  };
}

/** The caller holds the borrower's lock. Replaces this month's snapshot of an earlier identity. */
export async function insertSnapshot(
  context: Context,
  input: SnapshotInput,
): Promise<SnapshotEvent> {
  const { keyring } = context;
  const { userId, profile, hasBureauRecord, identity } = input;
  const [previousRow] = await queryPreviousSnapshot(context, { userId });
  const previous = previousRow ? decryptIdentity(context, previousRow) : null;
  const { report, newItems, absentItems } = assignReportIds(input.report, previous, randomUUID);

  const previousScore = previous?.report.score ?? null;
  const facts = {
    id: randomUUID(),
    pulledOn: getToday(context),
    hasBureauRecord,
    isBaseline: previous === null,
    scoreChange:
      report.score === null || previousScore === null ? null : report.score - previousScore,
  };
  const current = { ...facts, report, identity };
  await upsertSnapshot(context, {
    ...facts,
    userId,
    month: toMonth(facts.pulledOn),
    panHash: keyring.hash('pan', profile.pan),
    identityVersion: profile.identityVersion,
    score: report.score,
    noScoreReason: report.noScoreReason,
    report: JSON.stringify(report),
    absentItems: JSON.stringify(absentItems),
    identityEncrypted: keyring.encrypt(
      'snapshots.identityEncrypted',
      facts.id,
      JSON.stringify(identity),
    ),
    comparisonEncrypted:
      previous &&
      keyring.encrypt(
        'snapshots.comparisonEncrypted',
        facts.id,
        JSON.stringify(compareSnapshots(previous, current)),
      ),
    refreshDueOn: hasBureauRecord ? getNextRefreshDay(facts.pulledOn) : null,
  });

  return {
    userId,
    profile: { fullName: profile.fullName, birthDate: profile.birthDate },
    current,
    previous,
    newEnquiries: previous ? newItems.enquiries : [],
  };
}

/** Deletes the reports, the score history, the orders and the details kept for the bureau. */
export function deleteBureauData(context: Context, userId: string): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    for (const table of ['snapshots', 'bureau_orders', 'bureau_customers'] as const) {
      await db.deleteFrom(table).where('userId', '=', userId).execute();
    }
  });
}
