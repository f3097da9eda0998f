import { randomUUID } from 'node:crypto';
import type { OfferSearch } from '@app/core/api/offers.ts';
import { addDays, type Day } from '@app/core/calendar.ts';
import type { LenderDetails } from '@app/core/offers/catalogue.ts';
import { priceOffer } from '@app/core/offers/pricing.ts';
import { rankOffers } from '@app/core/offers/ranking.ts';
import type { LenderTerms } from '@app/core/offers/terms.ts';
import { getToday, runInTransaction, type Context } from '../../context.ts';
import { insertRows } from '../../db/insert-rows.ts';
import { getPlatformOfficer } from '../lenders/service.ts';
import { lockBorrower } from '../profile/service.ts';
import { requireGatesPassed } from './gates.ts';

/** How long an offer that was not applied for is still shown as expired. */
const EXPIRED_RETENTION_DAYS = 30;
const DELETION_BATCH_SIZE = 1000;
/** An offer's agreements can take 400 KB. */
const OFFERS_PER_STATEMENT = 30;

export interface OfferOwner {
  userId: string;
  profileVersion: number;
}

/** Terms that are within the limits, and where they came from. */
export interface Quote {
  lenderId: string;
  lender: LenderDetails;
  quoteReference: string;
  tierCode: string;
  terms: LenderTerms;
  issuedOn: Day;
  originalOfferId?: string;
}

type SearchResult = Omit<OfferSearch, 'offers' | 'isProfileCurrent'> & { quotes: Quote[] };

/** Returns the ids of the new offers, lowest all-in APR first. */
export async function insertOffers(
  context: Context,
  owner: OfferOwner,
  quotes: Quote[],
): Promise<string[]> {
  if (quotes.length === 0) return [];
  const offers = rankOffers(
    quotes.map((quote) => ({ ...quote, price: priceOffer(quote.terms) })),
    'allInApr',
  );
  const rows = offers.map(({ lender, price, terms: { agreementHtml, ...terms }, ...source }) => ({
    ...owner,
    ...source,
    id: randomUUID(),
    lender: JSON.stringify(lender),
    platformOfficer: JSON.stringify(getPlatformOfficer(context)),
    terms: JSON.stringify(terms),
    price: JSON.stringify(price),
    agreementHtml: JSON.stringify(agreementHtml),
    validUntil: terms.validUntil,
  }));
  await insertRows(context.db, 'offers', rows, OFFERS_PER_STATEMENT);
  return rows.map(({ id }) => id);
}

/** Keeps counter-offers and the offers that were applied for. */
async function deleteSearchedOffers({ db }: Context, userId: string): Promise<void> {
  await db
    .deleteFrom('offers')
    .where('userId', '=', userId)
    .where('appliedAt', 'is', null)
    .where('originalOfferId', 'is', null)
    .execute();
}

/** Deletes the last search and its offers. The caller holds the borrower's lock. */
export async function deleteOfferSearch(context: Context, userId: string): Promise<void> {
  await deleteSearchedOffers(context, userId);
  await context.db.deleteFrom('offer_searches').where('userId', '=', userId).execute();
}

export function replaceSearch(
  context: Context,
  owner: OfferOwner,
  { quotes, declines, alternatives, ...search }: SearchResult,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockBorrower(context, owner.userId);
    // A consent can be withdrawn while the lenders are called.
    await requireGatesPassed(context, owner.userId);
    await deleteSearchedOffers(context, owner.userId);
    const row = {
      ...owner,
      ...search,
      offerIds: await insertOffers(context, owner, quotes),
      declines: JSON.stringify(declines),
      alternatives: JSON.stringify(alternatives),
      validUntil:
        quotes
          .map(({ terms }) => terms.validUntil)
          .sort()
          .at(-1) ?? search.searchedOn,
    };
    await context.db
      .insertInto('offer_searches')
      .values(row)
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
      .execute();
  });
}

export async function deleteExpiredOffers(context: Context): Promise<void> {
  const { db } = context;
  const cutoffDay = addDays(getToday(context), -EXPIRED_RETENTION_DAYS);
  await db.deleteFrom('offer_searches').where('validUntil', '<', cutoffDay).execute();
  // A whole day's offers fall due together, which could outlast the statement timeout.
  const batchQuery = db
    .selectFrom('offers')
    .select('id')
    .where('appliedAt', 'is', null)
    .where('validUntil', '<', cutoffDay)
    .limit(DELETION_BATCH_SIZE);
  const deletion = db.deleteFrom('offers').where('id', 'in', batchQuery);
  let deletedCount: bigint;
  do {
    deletedCount = (await deletion.executeTakeFirst()).numDeletedRows;
  } while (deletedCount > 0n);
}
