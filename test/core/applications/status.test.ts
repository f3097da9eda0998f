import {
  APPLICATION_STATUSES,
  isLegalMove,
  LENDER_STATUSES,
  resolveReportedStatus,
} from '@app/core/applications/status.ts';
import { buildTimeline } from '@app/core/applications/timeline.ts';
import { describe, expect, test } from 'vitest';

test('of all 49 pairs of statuses, only these are legal moves', () => {
  const legalMoves = APPLICATION_STATUSES.flatMap((from) =>
    APPLICATION_STATUSES.filter((to) => isLegalMove(from, to)).map((to) => `${from} > ${to}`),
  );
  expect(legalMoves).toEqual([
    'submitted > under-review',
    'submitted > withdrawn',
    'submitted > expired',
    'under-review > approved',
    'under-review > rejected',
    'under-review > withdrawn',
    'under-review > expired',
    'approved > disbursed',
    'approved > expired',
    'withdrawn > disbursed',
    'expired > disbursed',
  ]);
});

// prettier-ignore
test.each([
  // history                                    under-review    approved                 rejected                 disbursed
  ['submitted',                                 'under-review', 'under-review approved', 'under-review rejected', 'under-review approved disbursed'],
  ['submitted under-review',                    'stale',        'approved',              'rejected',              'approved disbursed'],
  ['submitted under-review approved',           'stale',        'stale',                 'contradictory',         'disbursed'],
  ['submitted under-review rejected',           'stale',        'contradictory',         'stale',                 'contradictory'],
  ['submitted under-review approved disbursed', 'stale',        'stale',                 'contradictory',         'stale'],
  ['submitted withdrawn',                       'stale',        'contradictory',         'contradictory',         'disbursed'],
  ['submitted expired',                         'stale',        'contradictory',         'contradictory',         'disbursed'],
  ['submitted under-review approved expired',   'stale',        'stale',                 'contradictory',         'disbursed'],
  ['submitted withdrawn disbursed',             'stale',        'stale',                 'contradictory',         'stale'],
])('resolves each reported status after: %s', (historyText, ...expected) => {
  const history = historyText.split(' ');
  const actual = LENDER_STATUSES.map((reported) => {
    const { outcome, moves } = resolveReportedStatus(history.at(-1), history, reported);
    return moves?.join(' ') ?? outcome;
  });
  expect(actual).toEqual(expected);
});

describe('buildTimeline', () => {
  test.each([
    ['submitted under-review', 'done current upcoming upcoming'],
    ['submitted under-review approved disbursed', 'done done done done'],
    ['submitted under-review rejected', 'done done stopped'],
    ['submitted withdrawn disbursed', 'done stopped done'],
  ])('shows %s as %s', (historyText, expected) => {
    const history = historyText.split(' ').map((status) => ({ status, recordedAt: '2027-01-12' }));
    const timeline = buildTimeline(history.at(-1).status, history);
    expect(timeline.map(({ state }) => state).join(' ')).toBe(expected);
  });
});
