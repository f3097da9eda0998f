export const MIN_SCORE = 300;
export const MAX_SCORE = 900;

/** In ascending order. Both bounds are inclusive. */
export const SCORE_BANDS = [
  { name: 'poor', minScore: MIN_SCORE, maxScore: 649 },
  { name: 'fair', minScore: 650, maxScore: 699 },
  { name: 'good', minScore: 700, maxScore: 749 },
  { name: 'excellent', minScore: 750, maxScore: MAX_SCORE },
] as const;
export type ScoreBand = (typeof SCORE_BANDS)[number];
export type ScoreBandName = ScoreBand['name'];

export function getScoreBand(score: number): ScoreBand {
  return SCORE_BANDS.findLast((band) => score >= band.minScore) ?? SCORE_BANDS[0];
}
