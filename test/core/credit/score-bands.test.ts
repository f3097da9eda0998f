import { getScoreBand } from '@app/core/credit/score-bands.ts';
import { expect, test } from 'vitest';

test.each([
  [300, 'poor'],
  [649, 'poor'],
  [650, 'fair'],
  [699, 'fair'],
  [700, 'good'],
  [749, 'good'],
  [750, 'excellent'],
  [900, 'excellent'],
])('a score of %i is %s', (score, expected) => {
  expect(getScoreBand(score).name).toBe(expected);
});
