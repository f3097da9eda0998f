import type { Partner } from '@app/core/api/lenders.ts';
import type { GrievanceOfficer, LenderDetails } from '@app/core/offers/catalogue.ts';
import type { Expression, RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import { prepareRead } from '../../db/batched-read.ts';
import type { QueryContext } from '../../db/prepared-query.ts';
import { DETAIL_COLUMNS } from './rows.ts';

export function getPlatformOfficer({ settings }: Context): GrievanceOfficer {
  return {
    name: settings.GRIEVANCE_OFFICER_NAME,
    phone: settings.GRIEVANCE_OFFICER_PHONE,
    email: settings.GRIEVANCE_OFFICER_EMAIL,
  };
}

const queryPartners = prepareRead<object, Partner>(({ db }) =>
  db
    .selectFrom('lenders')
    .select(['id', 'isActive', ...DETAIL_COLUMNS])
    .orderBy('name'),
);

export function listPartners(context: Context): Promise<Partner[]> {
  return queryPartners(context, {});
}

/** An expression for what a borrower may see of the lender that an outer column refers to. */
export function selectLenderDetails(
  { db }: QueryContext,
  lenderId: Expression<string>,
): RawBuilder<LenderDetails> {
  return jsonObjectFrom(
    db.selectFrom('lenders as details').select(DETAIL_COLUMNS).where('details.id', '=', lenderId),
  ).$notNull();
}

export async function isKnownLender({ db }: Context, lenderId: string): Promise<boolean> {
  const lender = await db
    .selectFrom('lenders')
    .select('id')
    .where('id', '=', lenderId)
    .executeTakeFirst();
  return lender !== undefined;
}
