import { clampNumber } from '@app/core/credit/model/numbers.ts';

const L2_PENALTY = 1;
const TOLERANCE = 1e-5;
const MAX_ITERATIONS = 1000;
const MAX_STEP = 1;

export interface Sample {
  features: number[];
  label: boolean;
}

interface Row {
  label: number;
  logOdds: number;
}

interface Coefficient {
  weight: number;
  minWeight: number;
  /** The rows in which this feature is not 0. */
  entries: { row: Row; value: number }[];
}

/** Takes one bounded Newton step on one coefficient, and returns the size of the step. */
function updateCoefficient(coefficient: Coefficient): number {
  let gradient = L2_PENALTY * coefficient.weight;
  let curvature = L2_PENALTY;
  for (const { row, value } of coefficient.entries) {
    const probability = 1 / (1 + Math.exp(-row.logOdds));
    gradient += (probability - row.label) * value;
    curvature += probability * (1 - probability) * value * value;
  }
  const newtonStep = clampNumber(-gradient / curvature, -MAX_STEP, MAX_STEP);
  const step = Math.max(newtonStep, coefficient.minWeight - coefficient.weight);
  coefficient.weight += step;
  for (const { row, value } of coefficient.entries) row.logOdds += step * value;
  return Math.abs(step);
}

/**
 * Fits a logistic regression by coordinate descent, with `minWeights[i]` as the lower bound of
 * feature i. Returns the weights without the intercept, which no difference in risk depends on.
 */
export function fitLogisticRegression(samples: Sample[], minWeights: number[]): number[] {
  const rows = samples.map(({ features, label }) => ({ features, label: +label, logOdds: 0 }));
  const intercept = {
    weight: 0,
    minWeight: -Infinity,
    entries: rows.map((row) => ({ row, value: 1 })),
  };
  const coefficients = minWeights.map((minWeight, index) => ({
    weight: 0,
    minWeight,
    entries: rows
      .map((row) => ({ row, value: row.features[index] ?? 0 }))
      .filter(({ value }) => value !== 0),
  }));
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const steps = [intercept, ...coefficients].map(updateCoefficient);
    if (Math.max(...steps) < TOLERANCE) return coefficients.map(({ weight }) => weight);
  }
  throw new Error(`The fit did not converge in ${MAX_ITERATIONS} iterations`);
}
