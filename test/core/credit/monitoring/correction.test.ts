import { randomUUID } from 'node:crypto';
import { checkCorrection } from '@app/core/credit/monitoring/correction.ts';
import type { DisputeReason } from '@app/core/credit/monitoring/dispute-reasons.ts';
import { toAccountItem, type MonitoredSnapshot } from '@app/core/credit/monitoring/items.ts';
import type { ReportAccount } from '@app/core/credit/report.ts';
import { buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { expect, test } from 'vitest';

const BORROWER = { fullName: 'Asha Verma', birthDate: '1992-04-15' };
const LOAN = { ...buildLoan('2027-01-12'), id: randomUUID() };
const LATE_IN_MAY = { history: [{ month: '2026-05', status: 30 }] };
const CLOSED_WITH_BALANCE = { status: 'closed', balance: 4200 } as const;

function buildSnapshot(accounts: ReportAccount[], identity = {}): MonitoredSnapshot {
  return {
    pulledOn: '2027-02-12',
    report: { score: 740, noScoreReason: null, controlNumber: null, accounts, enquiries: [] },
    identity: { name: null, birthDate: null, addresses: [], phones: [], emails: [], ...identity },
  };
}

test.each<[DisputeReason, Partial<ReportAccount>, Partial<ReportAccount>, string]>([
  ['not-mine', {}, { status: 'closed' }, 'not-corrected'],
  ['already-closed', {}, { status: 'closed' }, 'corrected'],
  ['already-closed', {}, { status: 'settled' }, 'not-corrected'],
  ['paid-on-time', LATE_IN_MAY, {}, 'corrected'],
  ['paid-on-time', LATE_IN_MAY, LATE_IN_MAY, 'not-corrected'],
  ['wrong-balance', CLOSED_WITH_BALANCE, { status: 'closed', balance: 0 }, 'corrected'],
  ['wrong-balance', CLOSED_WITH_BALANCE, { status: 'closed', balance: 200 }, 'not-corrected'],
  ['wrong-balance', {}, {}, 'not-corrected'],
  ['wrong-balance', {}, { balance: 90_000 }, 'unclear'],
  ['wrong-dates', {}, { openedOn: '2025-05-03' }, 'unclear'],
  ['duplicate', {}, {}, 'unclear'],
  ['other', {}, {}, 'unclear'],
])('%s of %j, later %j, is %s', (reason, disputedFields, laterFields, expectedCorrection) => {
  const item = toAccountItem({ ...LOAN, ...disputedFields });

  expect(
    checkCorrection({ reason, item }, buildSnapshot([{ ...LOAN, ...laterFields }]), BORROWER),
  ).toBe(expectedCorrection);
});

test.each([
  ['VERMA ASHA', 'corrected'],
  ['NISHA VERMA', 'not-corrected'],
])('a wrong name that becomes %s is %s', (name, expectedCorrection) => {
  const dispute = {
    reason: 'wrong-identity',
    item: { kind: 'name', value: 'USHA VERMA' },
  } as const;

  expect(checkCorrection(dispute, buildSnapshot([], { name }), BORROWER)).toBe(expectedCorrection);
});

test.each([
  [{ kind: 'name', value: 'AASHA VARMA' }],
  [{ kind: 'birth-date', value: BORROWER.birthDate }],
] as const)('%j is not corrected while it is unchanged, though it matches the profile', (item) => {
  const snapshot = buildSnapshot([], { name: 'AASHA VARMA', birthDate: BORROWER.birthDate });

  expect(checkCorrection({ reason: 'wrong-identity', item }, snapshot, BORROWER)).toBe(
    'not-corrected',
  );
});

test('a duplicate is not corrected while a copy that the dispute does not name remains', () => {
  const item = toAccountItem(LOAN, { duplicateIds: [randomUUID()] });
  const snapshot = buildSnapshot([LOAN, { ...LOAN, id: randomUUID() }]);

  expect(checkCorrection({ reason: 'duplicate', item }, snapshot, BORROWER)).toBe('not-corrected');
});
