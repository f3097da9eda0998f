import type { Partner } from '@app/core/api/lenders.ts';
import type { GrievanceOfficer, LenderDetails } from '@app/core/offers/catalogue.ts';
import type { LenderPolicy } from '@app/core/offers/matching.ts';
import type { Expression, RawBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import { prepareRead } from '../../db/batched-read.ts';
import type { QueryContext } from '../../db/prepared-query.ts';
import { DETAIL_COLUMNS } from './rows.ts';

export interface NamedPolicy extends LenderPolicy {
  id: string;
  name: string;
}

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

/** An expression for the rules and tiers of each active lender, as `matchLender` takes them. */
export function selectActivePolicies({ db }: QueryContext): RawBuilder<NamedPolicy[]> {
  return jsonArrayFrom(
    db
      .selectFrom('lenders')
      .select(['id', 'name', 'rules', 'tiers'])
      .where('isActive', 'is', true)
      .orderBy('name'),
  );
}

/** An expression for what a borrower may see of the lender that an outer column refers to. */
export function selectLenderDetails(
  { db }: Context,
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
