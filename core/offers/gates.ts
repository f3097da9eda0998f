import { findMissingDocumentKinds, type BorrowerDocument } from '../api/documents.ts';
import type { OfferGate } from '../api/offers.ts';
import { countMonthsBetween, type Day } from '../calendar.ts';
import { findEligibilityGaps, type EligibilityFacts } from '../eligibility.ts';

/** A result from this calendar month or the last. */
const MAX_RESULT_AGE_MONTHS = 1;

export interface GateFacts extends EligibilityFacts {
  hasDataUseConsent: boolean;
  documents: Pick<BorrowerDocument, 'kind' | 'status'>[];
  /** The day of the latest bureau result. "No history" is a result. */
  pulledOn: Day | null;
}

/** Returns the first gate that is not passed. `facts` is undefined without a profile. */
export function findOfferGate(facts: GateFacts | undefined, today: Day): OfferGate | null {
  if (!facts) return { kind: 'profile' };
  if (!facts.hasDataUseConsent) return { kind: 'consent' };
  const { documents, pulledOn } = facts;
  const gaps = findEligibilityGaps(facts, today);
  if (gaps.length > 0) return { kind: 'eligibility', gaps };
  const missingKinds = findMissingDocumentKinds(documents);
  if (missingKinds.length > 0) return { kind: 'documents', missingKinds };
  if (pulledOn === null || countMonthsBetween(pulledOn, today) > MAX_RESULT_AGE_MONTHS) {
    return { kind: 'bureau-result', isOutdated: pulledOn !== null };
  }
  return null;
}
