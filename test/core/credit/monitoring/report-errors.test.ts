import { randomUUID } from 'node:crypto';
import { findAccountErrors } from '@app/core/credit/monitoring/report-errors.ts';
import type { BureauAccount } from '@app/core/credit/report.ts';
import { buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { expect, test } from 'vitest';

const PULLED_ON = '2027-01-12';

test.each<[string, Partial<BureauAccount>[], string[]]>([
  ['an entry listed three times', [{}, {}, {}], ['duplicate-account', 'duplicate-account']],
  ['a stale copy', [{}, { balance: 190_000, reportedOn: '2025-08-31' }], ['duplicate-account']],
  ["a copy under the lender's earlier name", [{}, { lender: 'KSF LTD' }], ['duplicate-account']],
  ['identical entries with no number', [{ last4: null }, { last4: null }], ['duplicate-account']],
  ['two equal loans taken on one day', [{}, { last4: '0933' }], []],
  ['two loans whose numbers end alike', [{}, { openedOn: '2026-02-01' }], []],
  ['two loans with no number', [{ last4: null }, { last4: null, balance: 5000 }], []],
  [
    'a loan sold to another lender',
    [{ status: 'closed', balance: 0 }, { lender: 'BUYER ARC' }],
    [],
  ],
  ['a closed loan that owes ₹1', [{ status: 'closed', balance: 1 }], ['closed-with-balance']],
  ['a closed loan in credit', [{ status: 'closed', balance: -120 }], []],
  ['a closed loan with no reported balance', [{ status: 'closed', balance: null }], []],
  ['a written-off loan with a balance', [{ status: 'written-off' }], []],
  [
    'a late loan that opens after the pull',
    [{ openedOn: '2027-01-13', dpd: 30 }],
    ['late-before-opening'],
  ],
  ['a late loan that opened on the day of the pull', [{ openedOn: PULLED_ON, dpd: 30 }], []],
])('errors of %s', (_name, entries, expectedCauses) => {
  const accounts = entries.map((fields) => ({
    ...buildLoan(PULLED_ON),
    id: randomUUID(),
    ...fields,
  }));

  expect(findAccountErrors(accounts, PULLED_ON).map(({ cause }) => cause)).toEqual(expectedCauses);
});

test('the last of 300 copies names only the first 10 entries', () => {
  const accounts = Array.from({ length: 300 }, () => ({
    ...buildLoan(PULLED_ON),
    id: randomUUID(),
  }));

  expect(findAccountErrors(accounts, PULLED_ON).at(-1).item.duplicateIds).toEqual(
    accounts.slice(0, 10).map(({ id }) => id),
  );
});
