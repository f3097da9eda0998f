import { z } from 'zod';
import { roundPercent } from '../money.ts';
import type { LoanTerms } from './annuity.ts';
import { computeCharge, type Charge } from './charges.ts';
import {
  chargesField,
  feePctField,
  loanAmountField,
  ratePaField,
  tenureMonthsField,
} from './fields.ts';
import { isInRange, LOAN_LIMITS } from './limits.ts';
import { quoteLoan, type LoanQuote } from './quote.ts';

export const MAX_SAVED_SCENARIOS = 3;

/** The calculator's inputs. Accepts typed text, route parameters and stored numbers. */
export const scenarioSchema = z
  .object({
    amount: loanAmountField,
    tenureMonths: tenureMonthsField,
    ratePa: ratePaField,
    feePct: feePctField,
    hasGst: z.boolean(),
    /** Insurance and every other upfront charge, in rupees, tax included. */
    otherCharges: chargesField,
  })
  .refine(
    ({ amount, feePct, hasGst, otherCharges }) =>
      computeCharge(amount, feePct, hasGst).total + otherCharges < amount,
    { path: ['otherCharges'], message: 'charges-exceed-amount' },
  );

export type ScenarioInput = z.input<typeof scenarioSchema>;
export type Scenario = z.output<typeof scenarioSchema>;

export interface ScenarioQuote extends LoanQuote {
  processingCharge: Charge;
  upfrontCharges: number;
}

export const EXAMPLE_SCENARIO: Scenario = {
  amount: 100_000,
  tenureMonths: 12,
  ratePa: 12,
  feePct: 2,
  hasGst: true,
  otherCharges: 0,
};

export function quoteScenario(scenario: Scenario): ScenarioQuote {
  const processingCharge = computeCharge(scenario.amount, scenario.feePct, scenario.hasGst);
  const upfrontCharges = processingCharge.total + scenario.otherCharges;
  return { ...quoteLoan({ ...scenario, upfrontCharges }), processingCharge, upfrontCharges };
}

/**
 * Converts an offer to a scenario whose charges sum to exactly `upfrontCharges`. A `processingFee`
 * that the fee field cannot express, such as a flat fee, goes into `otherCharges`.
 */
export function createScenario(
  terms: LoanTerms,
  processingFee: number,
  upfrontCharges: number,
): Scenario {
  const { amount, tenureMonths, ratePa } = terms;
  const feePct = roundPercent((processingFee / amount) * 100);
  const charge = computeCharge(amount, feePct);
  const isPercentageFee =
    charge.fee === processingFee &&
    charge.total <= upfrontCharges &&
    isInRange(feePct, LOAN_LIMITS.feePct);
  const charges = isPercentageFee
    ? { feePct, otherCharges: upfrontCharges - charge.total }
    : { feePct: 0, otherCharges: upfrontCharges };
  return { amount, tenureMonths, ratePa, hasGst: true, ...charges };
}

const SCENARIO_KEYS = scenarioSchema.keyof().options;

export function isSameScenario(first: Scenario, second: Scenario): boolean {
  return SCENARIO_KEYS.every((key) => first[key] === second[key]);
}

/** Returns the indexes of the lowest `measure`, or none when all quotes are equal in it. */
export function findLowestIndexes(quotes: LoanQuote[], measure: keyof LoanQuote): number[] {
  const lowestValue = Math.min(...quotes.map((quote) => quote[measure]));
  const indexes = quotes.flatMap((quote, index) => (quote[measure] === lowestValue ? [index] : []));
  return indexes.length === quotes.length ? [] : indexes;
}

/** Returns the gap between the two lowest total costs, or 0 for fewer than two quotes. */
export function computeCheapestMargin(quotes: LoanQuote[]): number {
  const costs = quotes.map(({ totalCost }) => totalCost).sort((first, second) => first - second);
  const [lowestCost = 0, secondLowestCost = lowestCost] = costs;
  return secondLowestCost - lowestCost;
}

/** When false, total cost favours the smaller or shorter loan regardless of its price. */
export function haveSameAmountAndTenure(scenarios: Scenario[]): boolean {
  const [first] = scenarios;
  return scenarios.every(
    ({ amount, tenureMonths }) => amount === first?.amount && tenureMonths === first.tenureMonths,
  );
}
