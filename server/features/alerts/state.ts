import type { AlertCause, AlertStatus } from '@app/core/credit/monitoring/findings.ts';
import type { KnownItems } from '@app/core/credit/monitoring/known-items.ts';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import { prepareRead, requireRow, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import { ITEM_BASE64, type EncryptedItem } from './queries.ts';

const KNOWN_ITEMS_COLUMN = 'known_report_items.itemsEncrypted';

export interface StoredAlert extends EncryptedItem {
  cause: AlertCause;
  itemId: string;
  occurrence: string;
  status: AlertStatus;
  isCleared: boolean;
}

interface MonitoringState {
  mobile: string | null;
  /** Null before the first snapshot. */
  knownItems: KnownItems | null;
  alerts: StoredAlert[];
  hasClaims: boolean;
  hasDisputes: boolean;
}

const queryMonitoringState = prepareRead(({ db }, { userId }: BorrowerPlaceholders) => {
  const alertsQuery = db
    .selectFrom('alerts')
    .select(['id', 'cause', 'itemId', 'occurrence', 'status', 'isCleared', ITEM_BASE64])
    .where('alerts.userId', '=', userId);
  const claimsQuery = db.selectFrom('closed_loan_claims').select('id').where('userId', '=', userId);
  const disputesQuery = db.selectFrom('disputes').select('id').where('userId', '=', userId);
  return db
    .selectFrom('users')
    .leftJoin('known_report_items', 'known_report_items.userId', 'users.id')
    .select((eb) => [
      'mobile',
      'itemsEncrypted',
      jsonArrayFrom(alertsQuery).as('alerts'),
      eb.exists(claimsQuery).$castTo<boolean>().as('hasClaims'),
      eb.exists(disputesQuery).$castTo<boolean>().as('hasDisputes'),
    ])
    .where('users.id', '=', userId);
});

export async function loadMonitoringState(
  context: Context,
  userId: string,
): Promise<MonitoringState> {
  const { itemsEncrypted, ...state } = requireRow(await queryMonitoringState(context, { userId }));
  if (itemsEncrypted === null) return { ...state, knownItems: null };
  const json = context.keyring.decrypt(KNOWN_ITEMS_COLUMN, userId, itemsEncrypted).toString();
  return { ...state, knownItems: JSON.parse(json) as KnownItems };
}

export async function saveKnownItems(
  { db, keyring }: Context,
  userId: string,
  knownItems: KnownItems,
): Promise<void> {
  const itemsEncrypted = keyring.encrypt(KNOWN_ITEMS_COLUMN, userId, JSON.stringify(knownItems));
  await db
    .insertInto('known_report_items')
    .values({ userId, itemsEncrypted })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ itemsEncrypted }))
    .execute();
}
