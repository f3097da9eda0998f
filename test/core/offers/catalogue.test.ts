import { parseCatalogue } from '@app/core/offers/parse-catalogue.ts';
import { SAMPLE_LENDERS } from '@app/dev/stand-ins/lenders/sample-lenders.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCatalogueEntry } from '../../support/offers.ts';

const TIER = { code: 'A', score: { min: 700, max: 900 }, ratePa: 12, feePct: 1 };

function listProblems(...lenders: unknown[]) {
  const reading = parseCatalogue(JSON.stringify({ lenders }));
  return reading.ok ? [] : reading.problems;
}

test('accepts the sample lenders', () => {
  expect(listProblems(...SAMPLE_LENDERS.map(buildCatalogueEntry))).toEqual([]);
});

test.each([
  ['name', { name: undefined }],
  ['coolingOffDays', { coolingOffDays: 0 }],
  ['endpoint', { endpoint: 'http://api.teal-river.example' }],
  ['endpoint', { endpoint: 'http://127.0.0.1.teal-river.example' }],
  ['endpoint', { endpoint: 'https://user:password@teal-river.example' }],
  ['websiteHost', { websiteHost: 'https://teal-river.example' }],
  ['secret', { secret: 'whsec_c2hvcnQ=' }],
  ['grievanceOfficer.email', { grievanceOfficer: { name: 'A', phone: '1800 000', email: 'none' } }],
  ['rules.maxAmount', { rules: { minAmount: 50_000, maxAmount: 10_000 } }],
  ['rules.pincodePrefixes[0]', { rules: { pincodePrefixes: [56] } }],
  ['tiers', { tiers: [] }],
  ['tiers[0].ratePa', { tiers: [{ ...TIER, ratePa: 30 }] }],
  ['tiers[0].score', { tiers: [{ ...TIER, score: 'new' }] }],
  ['tiers[0].score.max', { tiers: [{ ...TIER, score: { min: 800, max: 700 } }] }],
  ['tiers[1].code', { tiers: [TIER, TIER] }],
])('names the lender and the field %s (case %#)', (field, overrides) => {
  expect(listProblems(buildCatalogueEntry(overrides))).toEqual([
    expect.stringContaining(`lender "teal-river", field ${field}: `),
  ]);
});

test('refuses a misspelt rule, which would otherwise admit everyone', () => {
  expect(listProblems(buildCatalogueEntry({ rules: { minIncome: 1 } }))).toEqual([
    expect.stringContaining('"minIncome"'),
  ]);
});

test('refuses a repeated id', () => {
  expect(listProblems(buildCatalogueEntry(), buildCatalogueEntry())).toEqual([
    'lender "teal-river", field id: must be unique',
  ]);
});

test('names a lender without an id by its index', () => {
  expect(listProblems(buildCatalogueEntry(), null)).toEqual([
    expect.stringContaining('lender at index 1: '),
  ]);
});

test('gives the position of a syntax error and quotes none of the file', () => {
  expect(parseCatalogue('{\n"secret": "whsec_abc",\n}')).toEqual({
    ok: false,
    problems: ['not valid JSON (line 3 column 1)'],
  });
});

test('reports any JSON value in any field without throwing', async () => {
  const fieldArbitrary = fc.constantFrom(...Object.keys(buildCatalogueEntry()));
  const property = fc.property(fieldArbitrary, fc.jsonValue(), (field, value) =>
    listProblems(buildCatalogueEntry({ [field]: value })).every((problem) =>
      problem.startsWith('lender '),
    ),
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
