import { ApiError } from '@app/core/api/errors.ts';
import type { Offer } from '@app/core/api/offers.ts';
import { findBrokenLimit } from '@app/core/offers/limits.ts';
import type { LenderTerms } from '@app/core/offers/terms.ts';
import { getNow, getToday, runInTransaction, type Context } from '../../context.ts';
import { selectLenderDetails } from '../lenders/service.ts';
import { lockBorrower } from '../profile/service.ts';
import { requireGatesPassed } from './gates.ts';
import { getOffer } from './queries.ts';
import { insertOffers } from './store.ts';

export { renderAgreementFile, renderKfsFile } from './files.ts';
export { deleteOfferSearch } from './store.ts';

/**
 * Marks an open offer as applied for, once the borrower passes today's gates. It joins the
 * transaction that creates the application, and holds the borrower's lock until that ends.
 */
export function claimOffer(context: Context, userId: string, offerId: string): Promise<Offer> {
  return runInTransaction(context, async (context) => {
    await lockBorrower(context, userId);
    const offer = await getOffer(context, userId, offerId);
    if (offer.status !== 'open') throw new ApiError(`offer-${offer.status}`);
    await requireGatesPassed(context, userId);
    await context.db
      .updateTable('offers')
      .set({ appliedAt: getNow(context) })
      .where('id', '=', offerId)
      .execute();
    return { ...offer, status: 'applied' };
  });
}

/**
 * Returns the new offer's id, or null if the terms break a limit. The lender priced the profile
 * that it was sent, so the counter-offer keeps the original's profile version.
 */
export async function createCounterOffer(
  context: Context,
  originalOfferId: string,
  terms: LenderTerms,
): Promise<string | null> {
  const issuedOn = getToday(context);
  if (findBrokenLimit(terms, issuedOn)) return null;
  const { userId, profileVersion, ...source } = await context.db
    .selectFrom('offers')
    .select(['userId', 'profileVersion', 'lenderId', 'quoteReference', 'tierCode'])
    .select((eb) => selectLenderDetails(context, eb.ref('offers.lenderId')).as('lender'))
    .where('id', '=', originalOfferId)
    .executeTakeFirstOrThrow();
  const quote = { ...source, terms, issuedOn, originalOfferId };
  const [offerId = null] = await insertOffers(context, { userId, profileVersion }, [quote]);
  return offerId;
}
