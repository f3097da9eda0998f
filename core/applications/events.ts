// Checks of a lender's progress event.
import type { AgreedTerms } from '../api/lender-protocol.ts';

export function hasSameTerms(first: AgreedTerms, second: AgreedTerms): boolean {
  return (
    first.amount === second.amount &&
    first.tenureMonths === second.tenureMonths &&
    first.ratePa === second.ratePa
  );
}

/** `url` must be normalised. Returns null unless it is https, with no credentials and no port. */
export function getLinkHost(url: string): string | null {
  return /^https:\/\/([a-z0-9.-]+)\//.exec(url)?.[1] ?? null;
}

export function isLinkOnSite(url: string, websiteHost: string): boolean {
  const host = getLinkHost(url);
  return host !== null && `.${host}`.endsWith(`.${websiteHost}`);
}
