import {
  upfrontChargeSchema,
  type LenderTerms,
  type UpfrontCharge,
} from '@app/core/offers/terms.ts';
import { SAMPLE_LENDERS } from '@app/dev/stand-ins/lenders/sample-lenders.ts';
import { buildSampleTerms } from '@app/dev/stand-ins/lenders/sample-terms.ts';
import { assert } from 'vitest';

export function getSampleLender(lenderId = 'teal-river') {
  const lender = SAMPLE_LENDERS.find(({ id }) => id === lenderId);
  assert(lender, `No sample lender has the id ${lenderId}`);
  return lender;
}

/** A valid entry of a catalogue file. Nothing calls its endpoint. */
export function buildCatalogueEntry<Overrides extends object>(overrides?: Overrides) {
  return {
    ...getSampleLender(),
    endpoint: 'https://api.teal-river.example/saaf',
    secret: `whsec_${'A'.repeat(32)}`,
    ...overrides,
  };
}

export function buildCharge(amount: number, overrides: Partial<UpfrontCharge> = {}) {
  return upfrontChargeSchema.parse({
    kind: 'processing',
    payee: 'lender',
    isGstExtra: true,
    amount,
    ...overrides,
  });
}

/** ₹1,00,000 over 12 months at 12% with a 2% fee, issued on 12 January 2027. */
export function buildTerms(overrides: Partial<LenderTerms> = {}): LenderTerms {
  const request = { reference: 'proposal', tierCode: 'A', amount: 100_000, tenureMonths: 12 };
  const terms = buildSampleTerms(getSampleLender(), request, '2027-01-12');
  assert(terms);
  return { ...terms, ratePa: 12, charges: [buildCharge(2000)], quotedApr: null, ...overrides };
}
