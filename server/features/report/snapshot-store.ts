import { randomUUID } from 'node:crypto';
import { toMonth } from '@app/core/calendar.ts';
import { getNextRefreshDay } from '@app/core/credit/refresh-date.ts';
import { assignReportIds } from '@app/core/credit/report-ids.ts';
import type { BureauReport, ReportIdentity, ReportItems } from '@app/core/credit/report.ts';
import { getToday, runInTransaction, type Context } from '../../context.ts';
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
  /** The items that no earlier snapshot held, so not one that returns. Empty for the baseline. */
  newItems: ReportItems;
}

/** The caller holds the borrower's lock. Replaces this month's snapshot of an earlier identity. */
export async function insertSnapshot(
  context: Context,
  input: SnapshotInput,
): Promise<SnapshotEvent> {
  const { db, keyring } = context;
  const { userId, profile, hasBureauRecord, identity } = input;
  const previousRow = await selectSnapshots(context, userId)
    .select([...SNAPSHOT_COLUMNS, 'identityEncrypted', 'absentItems'])
    .limit(1)
    .executeTakeFirst();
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
  const row = {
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
  };
  const columns = Object.keys(row) as (keyof typeof row)[];
  await db
    .with('rescheduled', (db) =>
      db
        .updateTable('bureau_customers')
        .set({ refreshDueOn: hasBureauRecord ? getNextRefreshDay(facts.pulledOn) : null })
        .where('userId', '=', userId),
    )
    .insertInto('snapshots')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'month'])
        .doUpdateSet((eb) =>
          Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)])),
        ),
    )
    .execute();

  return {
    userId,
    profile: { fullName: profile.fullName, birthDate: profile.birthDate },
    current: { ...facts, report, identity },
    previous,
    newItems: previous ? newItems : { accounts: [], enquiries: [] },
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
