import type { Offer, OffersOverview } from '@app/core/api/offers.ts';
import { countDaysBetween, type Day } from '@app/core/calendar.ts';
import { findOfferGate } from '@app/core/offers/gates.ts';
import { rankOffers } from '@app/core/offers/ranking.ts';
import { getOfferStatus, type OfferState } from '@app/core/offers/status.ts';
import type { SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { getToday, type Context } from '../../context.ts';
import {
  prepareRead,
  requireRow,
  type BorrowerPlaceholders,
  type RecordPlaceholders,
} from '../../db/batched-read.ts';
import type { Operand, QueryContext } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables/index.ts';
import { selectGateFacts } from './gates.ts';

type OfferRow = Omit<Offer, 'status' | 'daysLeft'> & OfferState;

function selectOffers(
  { db }: QueryContext,
  userId: Operand<string>,
): SelectQueryBuilder<Tables, 'offers' | 'lenders' | 'profiles', OfferRow> {
  return db
    .selectFrom('offers')
    .innerJoin('lenders', 'lenders.id', 'offers.lenderId')
    .innerJoin('profiles', 'profiles.userId', 'offers.userId')
    .where('offers.userId', '=', userId)
    .select(['offers.id', 'lenderId', 'lender', 'platformOfficer', 'terms', 'price'])
    .select(['issuedOn', 'offers.validUntil', 'originalOfferId', 'isActive as isLenderActive'])
    .select((eb) => [
      eb('appliedAt', 'is not', null).$castTo<boolean>().as('isApplied'),
      eb('offers.profileVersion', '=', eb.ref('profiles.version'))
        .$castTo<boolean>()
        .as('isProfileCurrent'),
    ]);
}

function toOffer(row: OfferRow, today: Day): Offer {
  const { validUntil, isApplied, isProfileCurrent, isLenderActive, ...offer } = row;
  return {
    ...offer,
    status: getOfferStatus(row, today),
    daysLeft: Math.max(0, countDaysBetween(today, validUntil)),
  };
}

const queryOffer = prepareRead((context, { id, userId }: RecordPlaceholders) =>
  selectOffers(context, userId).where('offers.id', '=', id),
);

export async function getOffer(context: Context, userId: string, offerId: string): Promise<Offer> {
  const row = requireRow(await queryOffer(context, { id: offerId, userId }));
  return toOffer(row, getToday(context));
}

const queryOverview = prepareRead((context, { userId }: BorrowerPlaceholders) => {
  const searchQuery = context.db
    .selectFrom('offer_searches as search')
    .innerJoin('profiles', 'profiles.userId', 'search.userId')
    .where('search.userId', '=', userId)
    .select(['amount', 'tenureMonths', 'search.monthlyIncome', 'existingEmis'])
    .select(['searchedOn', 'declines', 'alternatives'])
    .select((eb) => [
      eb('search.profileVersion', '=', eb.ref('profiles.version'))
        .$castTo<boolean>()
        .as('isProfileCurrent'),
      jsonArrayFrom(
        selectOffers(context, userId).where('offers.id', '=', eb.fn.any('search.offerIds')),
      ).as('offers'),
    ]);
  return selectGateFacts(context, userId).select(jsonObjectFrom(searchQuery).as('search'));
});

export async function getOffersOverview(context: Context, userId: string): Promise<OffersOverview> {
  const [row] = await queryOverview(context, { userId });

  const today = getToday(context);
  const gate = findOfferGate(row, today);
  if (!row?.search) return { gate, search: null };
  const offers = row.search.offers.map((offer) => toOffer(offer, today));
  return { gate, search: { ...row.search, offers: rankOffers(offers, 'allInApr') } };
}
