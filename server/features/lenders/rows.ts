import type { CatalogueLender, LenderSettings } from '@app/core/offers/catalogue.ts';
import type { Insertable } from 'kysely';
import type { Context } from '../../context.ts';
import type { LendersTables } from '../../db/tables/lenders.ts';

type LenderRow = Insertable<LendersTables['lenders']>;

export const DETAIL_COLUMNS = [
  'name',
  'type',
  'registrationNumber',
  'websiteHost',
  'grievanceOfficer',
  'coolingOffDays',
  'payoutHours',
] as const;

export function toSettingsColumns(settings: LenderSettings): Pick<LenderRow, keyof LenderSettings> {
  return {
    ...settings,
    grievanceOfficer: JSON.stringify(settings.grievanceOfficer),
    rules: JSON.stringify(settings.rules),
    tiers: JSON.stringify(settings.tiers),
  };
}

/** Skips each lender whose id is taken, and returns how many were inserted. */
export async function insertMissingLenders(
  { db, keyring }: Context,
  lenders: CatalogueLender[],
): Promise<number> {
  if (lenders.length === 0) return 0;
  // Sorted, so that processes that start together lock the rows in the same order.
  const rows = lenders
    .toSorted((first, second) => first.id.localeCompare(second.id))
    .map(({ id, secret, isActive, ...settings }) => ({
      ...toSettingsColumns(settings),
      id,
      isActive,
      secretEncrypted: keyring.encrypt('lenders.secretEncrypted', id, secret),
    }));
  const insertedRows = await db
    .insertInto('lenders')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .execute();
  return insertedRows.length;
}
