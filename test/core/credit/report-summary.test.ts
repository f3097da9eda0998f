import { summarizeAccounts } from '@app/core/credit/report-summary.ts';
import { buildCard } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { expect, test } from 'vitest';

const card = buildCard('2027-01-12', { balance: 36_000, creditLimit: 50_000, overdueAmount: 1800 });

test.each([
  ['an active card', {}, [36_000, 1800, 72]],
  ['a written-off card', { status: 'written-off' }, [36_000, 1800, null]],
  [
    'a write-off with no reported balance',
    { status: 'written-off', balance: null, writtenOffAmount: 38_400 },
    [38_400, 1800, null],
  ],
  ['an overpaid card', { balance: -500, overdueAmount: null }, [0, 0, 0]],
  ['a card with no reported limit', { creditLimit: null }, [36_000, 1800, null]],
  ['a closed card that still shows a balance', { status: 'closed' }, [0, 0, null]],
  ['an add-on card', { ownership: 'authorised-user' }, [0, 0, null]],
])('sums %s', (_description, changes, [totalOwed, totalOverdue, cardUsePercent]) => {
  expect(summarizeAccounts([{ ...card, ...changes }])).toEqual({
    totalOwed,
    totalOverdue,
    cardUsePercent,
  });
});
