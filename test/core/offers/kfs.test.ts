import type { TextDocument } from '@app/core/document.ts';
import { buildKfs } from '@app/core/offers/kfs.ts';
import { priceOffer } from '@app/core/offers/pricing.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { getTranslator } from '@app/server/translator.ts';
import { describe, expect, test } from 'vitest';
import { buildCharge, buildTerms, getSampleLender } from '../../support/offers.ts';

function buildStatement(
  overrides: Parameters<typeof buildTerms>[0] = {},
  language: Language = 'en',
) {
  const terms = buildTerms(overrides);
  return buildKfs({
    lender: getSampleLender(),
    platformOfficer: { name: 'Our Officer', phone: '1800 111', email: 'officer@platform.example' },
    terms,
    price: priceOffer(terms),
    issuedOn: '2027-01-12',
    language,
    t: getTranslator(language, 'kfs'),
  });
}

function listFacts({ blocks }: TextDocument) {
  return blocks.flatMap((block) => (block.kind === 'facts' ? block.rows : []));
}

function findValue(document: TextDocument, labelPrefix: string) {
  return listFacts(document).find(({ label }) => label.startsWith(labelPrefix))?.value;
}

describe("RBI's worked example", () => {
  const statement = buildStatement({
    amount: 20_000,
    tenureMonths: 24,
    ratePa: 15,
    charges: [
      buildCharge(240, { isGstExtra: false }),
      buildCharge(160, { kind: 'insurance', payee: 'third-party', isGstExtra: false }),
    ],
  });

  test.each([
    ['Charges to the lender', '₹240'],
    ['Charges to third parties', '₹160'],
    ['Net amount', '₹19,600'],
    ['Monthly EMIs', '24 × ₹970'],
    ['Total interest', '₹3,274'],
    ['Total you repay', '₹23,274'],
    ['9. Annual percentage rate', '17.07%'],
  ])('%s is %s', (label, expected) => {
    expect(findValue(statement, label)).toBe(expected);
  });

  test('has its schedule', () => {
    const rows = statement.blocks.flatMap((block) => (block.kind === 'table' ? block.rows : []));
    expect([rows[0], rows.at(-1)]).toEqual([
      ['1', '₹20,000', '₹720', '₹250', '₹970'],
      ['24', '₹958', '₹958', '₹12', '₹970'],
    ]);
  });
});

test.each(['en', 'hi'] as const)(
  'has the ten items of Part 1 and the six of Part 2 in %s',
  (language) => {
    const itemNumbers = listFacts(buildStatement({}, language)).flatMap(
      ({ label }) => parseInt(label) || [],
    );
    expect(itemNumbers.join(' ')).toBe('1 2 3 4 5 6 7 8 8 8 8 9 10 10 10 10 10 1 2 3 4 5 6 6');
  },
);

test('shows both APRs when they differ', () => {
  expect(findValue(buildStatement({ quotedApr: 15.85 }), '9.')).toMatch(/15\.85%.*\n16\.56%/);
});

test('derives the spread of a floating rate and the effect of a change', () => {
  const floatingRate = { benchmark: 'Repo', benchmarkRatePa: 5.5, resetMonths: 3 };
  expect(findValue(buildStatement({ floatingRate }), '7.')).toMatch(/spread of 6\.5%.*about ₹12\./);
});

test('gives both shares of a co-lent loan', () => {
  const coLending = { partnerName: 'Partner Bank', partnerSharePct: 80 };
  expect(findValue(buildStatement({ coLending }), '5. Co-lending')).toBe(
    'Teal River Sample Bank 20%, Partner Bank 80%. Blended rate 12%.',
  );
});

test("uses the lender's Hindi where it sent some, and otherwise its English", () => {
  const charges = [
    buildCharge(100, { kind: 'other', label: { en: 'Stamp duty', hi: 'स्टांप शुल्क' } }),
    buildCharge(50, { kind: 'other', label: { en: 'Mandate' } }),
  ];
  expect(findValue(buildStatement({ charges }, 'hi'), '8 (iv)')).toMatch(
    /^स्टांप शुल्क: .*\nMandate: /,
  );
});

test.each(['$t(title)', '{{number}}', '<b>&</b>'])(
  "keeps the lender's text %s as text",
  (proposalNumber) => {
    expect(findValue(buildStatement({ proposalNumber }), '1. Proposal')).toBe(
      `${proposalNumber}, unsecured personal loan`,
    );
  },
);
