export interface Prediction {
  risk: number;
  hasDefaulted: boolean;
}

/**
 * Returns the area under the ROC curve, to four places: the probability that a defaulter has a
 * higher risk than a non-defaulter, with a tie counted as half.
 */
export function computeAuc(predictions: Prediction[]): number {
  const groupsByRisk = [...Map.groupBy(predictions, ({ risk }) => risk)].sort(([a], [b]) => a - b);
  let negativeCount = 0;
  let concordantPairCount = 0;
  for (const [, group] of groupsByRisk) {
    const tiedPositiveCount = group.filter(({ hasDefaulted }) => hasDefaulted).length;
    const tiedNegativeCount = group.length - tiedPositiveCount;
    concordantPairCount += tiedPositiveCount * (negativeCount + tiedNegativeCount / 2);
    negativeCount += tiedNegativeCount;
  }
  const pairCount = negativeCount * (predictions.length - negativeCount);
  return Number((concordantPairCount / pairCount).toFixed(4));
}
