// Both replies are stored as JSON and sent as they are: parsing a report costs more than reading it.
import type { ReportComparison, ReportSnapshot } from '@app/core/api/report.ts';
import { getNextRefreshDay } from '@app/core/credit/refresh-date.ts';
import type { CreditReport } from '@app/core/credit/report.ts';
import type { Context } from '../../context.ts';
import { prepareRead, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import { JsonText, serializeFields } from '../../http/json-text.ts';
import { decryptIdentity, selectSnapshots, SNAPSHOT_FACT_COLUMNS } from './snapshot-queries.ts';

const queryLatestReport = prepareRead((context, { userId }: BorrowerPlaceholders) =>
  selectSnapshots(context, userId)
    .select([...SNAPSHOT_FACT_COLUMNS, 'identityEncrypted'])
    .select((eb) => eb.cast<string>('report', 'text').as('report'))
    .limit(1),
);

export async function serializeLatestSnapshot(
  context: Context,
  userId: string,
): Promise<JsonText<ReportSnapshot> | null> {
  const [row] = await queryLatestReport(context, { userId });
  if (!row) return null;
  return serializeFields({
    ...decryptIdentity(context, row),
    report: new JsonText<CreditReport>(row.report),
    nextRefreshOn: getNextRefreshDay(row.pulledOn),
  });
}

const queryLatestComparison = prepareRead((context, { userId }: BorrowerPlaceholders) =>
  selectSnapshots(context, userId).select(['id', 'comparisonEncrypted']).limit(1),
);

/** Returns null until there are two snapshots. */
export async function serializeLatestComparison(
  context: Context,
  userId: string,
): Promise<JsonText<ReportComparison> | null> {
  const [row] = await queryLatestComparison(context, { userId });
  if (!row?.comparisonEncrypted) return null;
  const json = context.keyring.decrypt(
    'snapshots.comparisonEncrypted',
    row.id,
    row.comparisonEncrypted,
  );
  return new JsonText(json.toString());
}
