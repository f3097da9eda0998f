import {
  MAX_LISTED_ALERTS,
  type Alert,
  type AlertList,
  type AlertSummary,
  type ItemStates,
} from '@app/core/api/alerts.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { CAUSE_RULES } from '@app/core/credit/monitoring/findings.ts';
import type { ReportItem } from '@app/core/credit/monitoring/items.ts';
import { orderTips } from '@app/core/credit/monitoring/tips.ts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import { prepareRead, requireRow, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import type { Operand, QueryContext } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables/index.ts';
import { selectSnapshots } from '../report/service.ts';

/** JSON, in which subqueries return their rows, has no binary type. */
export const ITEM_BASE64 = sql<string>`encode("itemEncrypted", 'base64')`.as('itemBase64');

const NEEDS_ANSWER = sql<boolean>`(alerts.status = 'open' and not alerts."isCleared")`;

export interface EncryptedItem {
  id: string;
  itemBase64: string;
}

type AlertRow = Omit<Alert, 'kind' | 'item'> & EncryptedItem;

export function decryptItem({ keyring }: Context, { id, itemBase64 }: EncryptedItem): ReportItem {
  const json = keyring.decrypt('alerts.itemEncrypted', id, Buffer.from(itemBase64, 'base64'));
  return JSON.parse(json.toString()) as ReportItem;
}

function toAlert(context: Context, row: AlertRow): Alert {
  const { itemBase64, ...alert } = row;
  return { ...alert, kind: CAUSE_RULES[alert.cause].kind, item: decryptItem(context, row) };
}

function selectAlertRows(
  { db }: QueryContext,
  userId: Operand<string>,
): SelectQueryBuilder<Tables, 'alerts', AlertRow> {
  return db
    .selectFrom('alerts')
    .select((eb) => [
      'id',
      'cause',
      'status',
      'isCleared',
      'applicationId',
      'createdAt',
      ITEM_BASE64,
      jsonObjectFrom(
        eb
          .selectFrom('disputes')
          .select(['disputes.id', 'disputes.status'])
          .whereRef('disputes.id', '=', 'alerts.disputeId'),
      ).as('dispute'),
      eb
        .selectFrom('closed_loan_claims as claims')
        .select('closedOn')
        .where('claims.userId', '=', userId)
        .where((eb) => eb('alerts.itemId', '=', eb.cast<string>('accountId', 'text')))
        .as('claimedClosedOn'),
    ])
    .where('alerts.userId', '=', userId);
}

function selectOpenCount({ db }: QueryContext, userId: Operand<string>): RawBuilder<number> {
  const countQuery = db
    .selectFrom('alerts')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('alerts.userId', '=', userId)
    .where(NEEDS_ANSWER);
  return sql<number>`${countQuery}`;
}

/** An SQL expression for Home. */
export function selectAlertSummary(
  context: QueryContext,
  userId: Operand<string>,
): RawBuilder<AlertSummary> {
  const newestQuery = context.db
    .selectFrom('alerts')
    .select(['id', 'cause', 'occurredOn'])
    .where('alerts.userId', '=', userId)
    .where(NEEDS_ANSWER)
    .orderBy('createdAt', 'desc')
    .orderBy('findingIndex')
    .limit(1);
  return jsonBuildObject({
    openCount: selectOpenCount(context, userId),
    newest: jsonObjectFrom(newestQuery),
  });
}

const queryAlerts = prepareRead((context, { userId }: BorrowerPlaceholders) => {
  const alertsQuery = selectAlertRows(context, userId)
    .orderBy(NEEDS_ANSWER, 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('findingIndex')
    .limit((eb) => eb(selectOpenCount(context, userId), '+', MAX_LISTED_ALERTS));
  const reportQuery = selectSnapshots(context, userId).select(['pulledOn', 'isBaseline']).limit(1);
  return context.db.selectNoFrom([
    jsonArrayFrom(alertsQuery).as('rows'),
    selectOpenCount(context, userId).as('openCount'),
    jsonObjectFrom(reportQuery).as('latestReport'),
  ]);
});

export async function listAlerts(context: Context, userId: string): Promise<AlertList> {
  const { rows, ...summary } = requireRow(await queryAlerts(context, { userId }));
  return { ...summary, alerts: rows.map((row) => toAlert(context, row)), tips: orderTips(rows) };
}

export async function getAlert(context: Context, userId: string, alertId: string): Promise<Alert> {
  const row = await selectAlertRows(context, userId)
    .where('alerts.id', '=', alertId)
    .executeTakeFirstOrThrow(() => new ApiError('not-found'));
  return toAlert(context, row);
}

const queryItemStates = prepareRead(({ db }, { userId }: BorrowerPlaceholders) => {
  const ownItemsQuery = db
    .selectFrom('own_report_items')
    .select('itemId')
    .where('userId', '=', userId);
  const disputesQuery = db
    .selectFrom('disputes')
    .select(['id', 'itemId', 'status', 'reason'])
    .where('userId', '=', userId)
    .where('closedOn', 'is', null);
  const claimsQuery = db
    .selectFrom('closed_loan_claims')
    .select(['accountId', 'verdict'])
    .where('userId', '=', userId);
  return db.selectNoFrom([
    sql<string[]>`array${ownItemsQuery}`.as('ownItemIds'),
    jsonArrayFrom(disputesQuery).as('openDisputes'),
    jsonArrayFrom(claimsQuery).as('claims'),
  ]);
});

export async function getItemStates(context: Context, userId: string): Promise<ItemStates> {
  return requireRow(await queryItemStates(context, { userId }));
}
