// Converts a change in risk to a range of score points. CIBIL's formula is secret, so the model
// never states a score of its own.
import { z } from 'zod';
import { MAX_SCORE, MIN_SCORE } from '../score-bands.ts';

const POINTS_TO_DOUBLE_ODDS = 40;
const UNCERTAINTY = 0.35;
const ROUNDING_POINTS = 5;

/** A change in score. Both bounds are negative or 0 for a fall. */
export const pointRangeSchema = z.object({ min: z.number(), max: z.number() });
export type PointRange = z.infer<typeof pointRangeSchema>;

/** Rounded, so that float error in a sum of weights is never read as a change. */
export function toPoints(riskReduction: number): number {
  return Number(((riskReduction * POINTS_TO_DOUBLE_ODDS) / Math.LN2).toFixed(6));
}

/** Returns the range for a move of `points` toward a bound that is `headroom` points away. */
function estimateMagnitude(points: number, headroom: number): PointRange {
  if (points === 0 || headroom <= 0) return { min: 0, max: 0 };
  const countRoundingUnits = (factor: number): number =>
    (headroom * (1 - Math.exp((-points * factor) / headroom))) / ROUNDING_POINTS;
  return {
    min: Math.floor(countRoundingUnits(1 - UNCERTAINTY)) * ROUNDING_POINTS,
    max: Math.min(headroom, Math.ceil(countRoundingUnits(1 + UNCERTAINTY)) * ROUNDING_POINTS),
  };
}

/** The change shrinks as `score` nears 300 or 900, and never takes it past either. */
export function estimateScoreChange(score: number, riskReduction: number): PointRange {
  const points = toPoints(riskReduction);
  if (points >= 0) return estimateMagnitude(points, MAX_SCORE - score);
  const fall = estimateMagnitude(-points, score - MIN_SCORE);
  // Subtraction, because negating 0 gives -0.
  return { min: 0 - fall.max, max: 0 - fall.min };
}
