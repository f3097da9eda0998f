import type { Decline } from '@app/core/api/offers.ts';
import type { Day } from '@app/core/calendar.ts';
import type { Alternative } from '@app/core/offers/alternatives.ts';
import type { GrievanceOfficer, LenderDetails } from '@app/core/offers/catalogue.ts';
import type { OfferPrice } from '@app/core/offers/pricing.ts';
import type { OfferTerms, TranslatedText } from '@app/core/offers/terms.ts';
import type { Generated } from 'kysely';
import type { Json, Timestamp } from '../columns.ts';

export interface OffersTables {
  /** A borrower's latest search. */
  offer_searches: {
    userId: string;
    profileVersion: number;
    amount: number;
    tenureMonths: number;
    monthlyIncome: number;
    existingEmis: number;
    declines: Json<Decline[]>;
    alternatives: Json<Alternative[]>;
    /** Lowest all-in APR first. */
    offerIds: string[];
    searchedOn: Day;
    /** The last day of its longest-lived offer, or `searchedOn` if it has none. */
    validUntil: Day;
  };
  /** Only `appliedAt` is ever updated. */
  offers: {
    id: Generated<string>;
    userId: string;
    lenderId: string;
    profileVersion: number;
    /** The one-off reference that the lender was sent. A counter-offer keeps the original's. */
    quoteReference: string;
    tierCode: string;
    /** Set on a counter-offer: the offer whose application the lender rejected. */
    originalOfferId: string | null;
    /** The lender's details on the day of the offer, as its Key Facts Statement shows them. */
    lender: Json<LenderDetails>;
    /** Our grievance officer on that day. */
    platformOfficer: Json<GrievanceOfficer>;
    terms: Json<OfferTerms>;
    price: Json<OfferPrice>;
    agreementHtml: Json<TranslatedText>;
    issuedOn: Day;
    validUntil: Day;
    /** An offer that was applied for is never replaced or swept. */
    appliedAt: Timestamp | null;
  };
}
