import type { ReportSnapshot, ScoreHistoryEntry } from '@app/core/api/report.ts';
import type { Month } from '@app/core/calendar.ts';
import type { ReportIdentity } from '@app/core/credit/report.ts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import { selectToday, type Operand, type QueryContext } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables/index.ts';

const SCORE_HISTORY_MONTHS = 36;

export const SNAPSHOT_FACT_COLUMNS = [
  'id',
  'pulledOn',
  'scoreChange',
  'hasBureauRecord',
  'isBaseline',
] as const;
export const SNAPSHOT_COLUMNS = [...SNAPSHOT_FACT_COLUMNS, 'report'] as const;

export type SnapshotWithIdentity = Omit<ReportSnapshot, 'nextRefreshOn'>;
export type Snapshot = Omit<SnapshotWithIdentity, 'identity'>;

export function selectCurrentMonth(context: QueryContext): RawBuilder<Month> {
  return sql<Month>`to_char(${selectToday(context)}::date, 'YYYY-MM')`;
}

/**
 * The snapshots that describe the borrower's present identity, newest first. A report counts while
 * the PAN is unchanged, and a "no record" while name and birth date are too. `userId` can be an
 * outer column.
 */
export function selectSnapshots(
  { db }: QueryContext,
  userId: Operand<string>,
): SelectQueryBuilder<Tables, 'snapshots', object> {
  return db
    .selectFrom('snapshots')
    .where('snapshots.userId', '=', userId)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('profiles')
          .select('profiles.userId')
          .whereRef('profiles.userId', '=', 'snapshots.userId')
          .whereRef('profiles.panHash', '=', 'snapshots.panHash')
          .where((eb) =>
            eb.or([
              eb.ref('snapshots.hasBureauRecord'),
              eb('profiles.identityVersion', '=', eb.ref('snapshots.identityVersion')),
            ]),
          ),
      ),
    )
    .orderBy('snapshots.month', 'desc');
}

export function decryptIdentity<Row extends { id: string; identityEncrypted: Buffer }>(
  { keyring }: Context,
  row: Row,
): Omit<Row, 'identityEncrypted'> & { identity: ReportIdentity } {
  const { identityEncrypted, ...snapshot } = row;
  const json = keyring.decrypt('snapshots.identityEncrypted', row.id, identityEncrypted);
  return { ...snapshot, identity: JSON.parse(json.toString()) as ReportIdentity };
}

export async function findLatestSnapshot(
  context: Context,
  userId: string,
): Promise<Snapshot | null> {
  const query = selectSnapshots(context, userId).select(SNAPSHOT_COLUMNS).limit(1);
  return (await query.executeTakeFirst()) ?? null;
}

export async function findLatestSnapshotWithIdentity(
  context: Context,
  userId: string,
): Promise<SnapshotWithIdentity | null> {
  const row = await selectSnapshots(context, userId)
    .select([...SNAPSHOT_COLUMNS, 'identityEncrypted'])
    .limit(1)
    .executeTakeFirst();
  return row ? decryptIdentity(context, row) : null;
}

/** An SQL expression for the latest 36 pulls, oldest first. */
export function selectScoreHistory(
  context: QueryContext,
  userId: Operand<string>,
): RawBuilder<ScoreHistoryEntry[]> {
  const latestPulls = selectSnapshots(context, userId)
    .select(['month', 'pulledOn', 'score'])
    .limit(SCORE_HISTORY_MONTHS);
  return jsonArrayFrom(context.db.selectFrom(latestPulls.as('pulls')).selectAll().orderBy('month'));
}
