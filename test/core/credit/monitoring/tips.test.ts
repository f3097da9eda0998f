import { orderTips, TIPS } from '@app/core/credit/monitoring/tips.ts';
import { expect, test } from 'vitest';

test.each([
  ['new-phone', 'open', 'check-sims'],
  ['new-phone', 'disputed', 'report-fraud'],
  ['new-phone', 'confirmed', 'never-share-codes'],
  ['closure-mismatch', 'disputed', 'keep-no-dues'],
  ['name-mismatch', 'open', 'update-kyc'],
] as const)(
  'a %s alert that is %s puts %s first, and drops no tip',
  (cause, status, expectedTip) => {
    const tips = orderTips([{ cause, status, isCleared: false }]);

    expect(tips[0]).toBe(expectedTip);
    expect(tips.toSorted()).toEqual(TIPS.toSorted());
  },
);
