import { quoteLoan } from '@app/core/loan/quote.ts';
import {
  computeCheapestMargin,
  createScenario,
  EXAMPLE_SCENARIO,
  findLowestIndexes,
  isSameScenario,
  quoteScenario,
  scenarioSchema,
} from '@app/core/loan/scenario.ts';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PROPERTY_OPTIONS, termsArbitrary } from './arbitraries.ts';

const parseScenario = (overrides) =>
  scenarioSchema.safeParse({ ...EXAMPLE_SCENARIO, ...overrides });
const quoteVariant = (overrides) => quoteScenario({ ...EXAMPLE_SCENARIO, ...overrides });

describe('quoteScenario', () => {
  test('computes the worked example', () => {
    expect(quoteScenario(EXAMPLE_SCENARIO)).toEqual({
      emi: 8_885,
      totalInterest: 6_619,
      totalRepayment: 106_619,
      processingCharge: { fee: 2_000, gst: 360, total: 2_360 },
      upfrontCharges: 2_360,
      netDisbursed: 97_640,
      totalCost: 8_979,
      apr: 16.56,
    });
  });

  test('omits GST when hasGst is false', () => {
    expect(quoteVariant({ hasGst: false }).processingCharge).toEqual({
      fee: 2_000,
      gst: 0,
      total: 2_000,
    });
  });

  test('rounds an exact half of the fee and of its GST up', () => {
    expect(quoteVariant({ amount: 7_450, feePct: 1 }).processingCharge).toEqual({
      fee: 75,
      gst: 14,
      total: 89,
    });
  });

  test('includes otherCharges in the APR and the total cost', () => {
    expect(quoteVariant({ feePct: 0, otherCharges: 2_360 })).toMatchObject({
      apr: 16.56,
      totalCost: 8_979,
    });
  });
});

describe('scenarioSchema', () => {
  test('parses typed text to the same scenario as numbers', () => {
    const typedValues = {
      amount: '1 lakh',
      tenureMonths: '1 year',
      ratePa: '१२%',
      feePct: '2,0',
      otherCharges: '',
    };
    expect(parseScenario(typedValues).data).toEqual(EXAMPLE_SCENARIO);
  });

  test.each([
    { amount: 5_000, tenureMonths: 6, ratePa: 0, feePct: 0 },
    { amount: 500_000, tenureMonths: 60, ratePa: 36, feePct: 10 },
  ])('accepts the boundary values %o', (values) => {
    expect(parseScenario(values).data).toMatchObject(values);
  });

  test.each([
    ['amount', '0', 'loan-amount-range'],
    ['amount', '4999', 'loan-amount-range'],
    ['amount', '500001', 'loan-amount-range'],
    ['amount', '', 'required'],
    ['tenureMonths', '5', 'loan-tenure-range'],
    ['tenureMonths', '61', 'loan-tenure-range'],
    ['tenureMonths', '12.5', 'whole-months'],
    ['ratePa', '36.01', 'loan-rate-range'],
    ['feePct', '10.01', 'loan-fee-range'],
    ['feePct', 'two', 'not-a-number'],
    ['otherCharges', '97640', 'charges-exceed-amount'],
  ])('rejects %s %j with only the problem %s', (field, text, problem) => {
    expect(parseScenario({ [field]: text }).error.issues).toMatchObject([
      { path: [field], message: problem },
    ]);
  });
});

describe('isSameScenario', () => {
  test('ignores properties that are not inputs', () => {
    expect(isSameScenario(EXAMPLE_SCENARIO, { ...EXAMPLE_SCENARIO, id: 1 })).toBe(true);
  });

  test('detects one changed input', () => {
    expect(isSameScenario(EXAMPLE_SCENARIO, { ...EXAMPLE_SCENARIO, hasGst: false })).toBe(false);
  });
});

describe('findLowestIndexes', () => {
  test.each([
    { rates: [14, 12, 13], expected: [1] },
    { rates: [12, 14, 12], expected: [0, 2] },
    { rates: [12, 12], expected: [] },
    { rates: [12], expected: [] },
  ])('returns $expected for the rates $rates', ({ rates, expected }) => {
    const quotes = rates.map((ratePa) => quoteVariant({ ratePa }));
    expect(findLowestIndexes(quotes, 'totalCost')).toEqual(expected);
  });
});

describe('computeCheapestMargin', () => {
  test.each([
    { charges: [900, 100, 350], expected: 250 },
    { charges: [100, 900, 100], expected: 0 },
    { charges: [100], expected: 0 },
  ])('returns $expected for the charges $charges', ({ charges, expected }) => {
    const quotes = charges.map((otherCharges) => quoteVariant({ otherCharges }));
    expect(computeCheapestMargin(quotes)).toBe(expected);
  });
});

describe('createScenario', () => {
  test('separates a percentage fee and its GST from the other charges', () => {
    expect(createScenario(EXAMPLE_SCENARIO, 2_000, 3_110)).toMatchObject({
      feePct: 2,
      otherCharges: 750,
    });
  });

  test('yields a valid scenario with the figures of the offer', async () => {
    const property = fc.property(
      termsArbitrary,
      fc.nat(2_000),
      fc.nat(2_000),
      (terms, processingFee, remainingCharges) => {
        const upfrontCharges = processingFee + remainingCharges;
        const scenario = scenarioSchema.parse(createScenario(terms, processingFee, upfrontCharges));
        expect(quoteScenario(scenario)).toMatchObject(quoteLoan({ ...terms, upfrontCharges }));
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
