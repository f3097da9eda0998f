export interface OffersTables {}
