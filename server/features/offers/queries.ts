import type { Offer, OfferSearch, OffersOverview, OfferStatus } from '@app/core/api/offers.ts';
import { findOfferGate } from '@app/core/offers/gates.ts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { getToday, type Context } from '../../context.ts';
import {
  prepareRead,
  requireRow,
  type BorrowerPlaceholders,
  type RecordPlaceholders,
} from '../../db/batched-read.ts';
import { selectToday, type Operand, type QueryContext } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables/index.ts';
import { JsonText, serializeFields } from '../../http/json-text.ts';
import { selectGateFacts } from './gates.ts';

function selectStatus(context: QueryContext): RawBuilder<OfferStatus> {
  return sql`case
    when offers."appliedAt" is not null then 'applied'
    when offers."validUntil" < ${selectToday(context)} then 'expired'
    when offers."profileVersion" <> profiles.version then 'void'
    when not lenders."isActive" then 'unavailable'
    else 'open'
  end`;
}

function selectDaysLeft(context: QueryContext): RawBuilder<number> {
  return sql`greatest(offers."validUntil" - ${selectToday(context)}::date, 0)`;
}

function selectOffers(
  context: QueryContext,
  userId: Operand<string>,
): SelectQueryBuilder<Tables, 'offers' | 'lenders' | 'profiles', Offer> {
  return context.db
    .selectFrom('offers')
    .innerJoin('lenders', 'lenders.id', 'offers.lenderId')
    .innerJoin('profiles', 'profiles.userId', 'offers.userId')
    .where('offers.userId', '=', userId)
    .select(['offers.id', 'lenderId', 'lender', 'platformOfficer', 'terms', 'price'])
    .select(['issuedOn', 'originalOfferId'])
    .select([selectStatus(context).as('status'), selectDaysLeft(context).as('daysLeft')]);
}

const queryOffer = prepareRead((context, { id, userId }: RecordPlaceholders) =>
  selectOffers(context, userId).where('offers.id', '=', id),
);

export async function getOffer(context: Context, userId: string, offerId: string): Promise<Offer> {
  return requireRow(await queryOffer(context, { id: offerId, userId }));
}

function selectSearch(
  context: QueryContext,
  userId: Operand<string>,
): RawBuilder<OfferSearch | null> {
  const offerIds = sql.ref<string[]>('search.offerIds');
  const offersQuery = selectOffers(context, userId)
    .where((eb) => eb('offers.id', '=', eb.fn.any(offerIds)))
    .orderBy((eb) => eb.fn('array_position', [offerIds, 'offers.id']));
  return jsonObjectFrom(
    context.db
      .selectFrom('offer_searches as search')
      .innerJoin('profiles', 'profiles.userId', 'search.userId')
      .where('search.userId', '=', userId)
      .select(['amount', 'tenureMonths', 'search.monthlyIncome', 'existingEmis'])
      .select(['searchedOn', 'declines', 'alternatives'])
      .select((eb) => [
        eb('search.profileVersion', '=', eb.ref('profiles.version'))
          .$castTo<boolean>()
          .as('isProfileCurrent'),
        jsonArrayFrom(offersQuery).as('offers'),
      ]),
  );
}

const queryOverview = prepareRead((context, { userId }: BorrowerPlaceholders) =>
  selectGateFacts(context, userId).select((eb) =>
    eb.cast<string | null>(selectSearch(context, userId), 'text').as('search'),
  ),
);

/** The search is sent as PostgreSQL wrote it: parsing it would cost more than reading it. */
export async function serializeOffersOverview(
  context: Context,
  userId: string,
): Promise<JsonText<OffersOverview>> {
  const [row] = await queryOverview(context, { userId });
  return serializeFields({
    gate: findOfferGate(row, getToday(context)),
    search: row?.search ? new JsonText<OfferSearch>(row.search) : null,
  });
}
