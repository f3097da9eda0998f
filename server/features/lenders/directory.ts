import type { Partner } from '@app/core/api/lenders.ts';
import type { LenderPolicy } from '@app/core/offers/matching.ts';
import type { RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import { DETAIL_COLUMNS } from './rows.ts';

export interface NamedPolicy extends LenderPolicy {
  id: string;
  name: string;
}

export function listPartners({ db }: Context): Promise<Partner[]> {
  return db
    .selectFrom('lenders')
    .select(['id', 'isActive', ...DETAIL_COLUMNS])
    .orderBy('name')
    .execute();
}

/** An expression for the rules and tiers of each active lender, as `matchLender` takes them. */
export function selectActivePolicies({ db }: Context): RawBuilder<NamedPolicy[]> {
  return jsonArrayFrom(
    db
      .selectFrom('lenders')
      .select(['id', 'name', 'rules', 'tiers'])
      .where('isActive', 'is', true)
      .orderBy('name'),
  );
}
