import { buildPaymentGrid } from '@app/core/credit/payment-grid.ts';
import { expect, test } from 'vitest';

test.each([
  [0, 'on-time'],
  ['STD', 'on-time'],
  [1, 'late'],
  [89, 'late'],
  ['SMA', 'late'],
  [90, 'very-late'],
  ['SUB', 'very-late'],
  ['LSS', 'very-late'],
  ['XXX', 'unreported'],
  ['ZZZ', 'unknown'],
])('status %s is %s', (status, outcome) => {
  expect(buildPaymentGrid([{ month: '2026-12', status }])).toEqual([
    { month: '2026-12', status, outcome },
  ]);
});

test('a skipped month is unreported, not on time', () => {
  const grid = buildPaymentGrid([
    { month: '2027-01', status: 0 },
    { month: '2026-11', status: 0 },
  ]);
  expect(grid.map(({ month, outcome }) => `${month} ${outcome}`)).toEqual([
    '2026-11 on-time',
    '2026-12 unreported',
    '2027-01 on-time',
  ]);
});

test('the grid covers the newest 36 months at most', () => {
  const grid = buildPaymentGrid([
    { month: '2026-12', status: 0 },
    { month: '2019-01', status: 0 },
  ]);
  expect([grid.length, grid[0].month, grid.at(-1).month]).toEqual([36, '2024-01', '2026-12']);
});
