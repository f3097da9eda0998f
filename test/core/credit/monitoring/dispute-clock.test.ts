import {
  computeDisputeClock,
  findOmbudsmanDeadline,
} from '@app/core/credit/monitoring/dispute-clock.ts';
import { expect, test } from 'vitest';

test.each([
  ['2027-01-01', 30, 0],
  ['2027-01-31', 0, 0],
  ['2027-02-01', 0, 100],
  ['2027-02-02', 0, 200],
])(
  'received on 1 January, on %s there are %i days left and ₹%i owed',
  (day, daysLeft, compensation) => {
    expect(computeDisputeClock('2027-01-01', day)).toMatchObject({
      deadlineOn: '2027-01-31',
      daysLeft,
      compensation,
    });
  },
);

test.each([
  ['with-bureau', null, null, '2027-01-31', null],
  ['with-bureau', null, null, '2027-02-01', '2027-05-01'],
  ['rejected', '2027-01-10', null, '2027-01-10', '2027-04-10'],
  ['resolved', '2027-01-10', 'corrected', '2027-03-01', null],
  ['resolved', '2027-01-10', 'not-corrected', '2027-03-01', '2027-04-10'],
] as const)(
  '%s, closed on %s and %s: on %s the ombudsman deadline is %s',
  (status, closedOn, correction, today, expectedDeadline) => {
    expect(
      findOmbudsmanDeadline({ receivedOn: '2027-01-01', status, closedOn, correction }, today),
    ).toBe(expectedDeadline);
  },
);
