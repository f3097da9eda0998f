import { listReportChanges } from '@app/core/credit/report-changes.ts';
import { buildCard, buildEnquiry } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { expect, test } from 'vitest';

const card = { ...buildCard('2027-01-12'), id: 'card' };
const enquiry = { ...buildEnquiry('2026-12-18'), id: 'enquiry' };
const lateHistory = [{ month: '2026-12', status: 30 }];

function buildSnapshot({
  account = {},
  accounts = [{ ...card, ...account }],
  enquiries = [],
  ...identity
} = {}) {
  return {
    report: { accounts, enquiries },
    identity: {
      addresses: ['12 SAMPLE ROAD, BENGALURU, 560001'],
      phones: ['9876543210'],
      emails: [],
      ...identity,
    },
  };
}

test.each([
  ['a renamed lender', { account: { lender: 'PEEPALCARD' } }],
  ['a reissued card', { account: { last4: '9001' } }],
  ['another month paid on time', { account: { history: buildCard('2027-02-12').history } }],
  ['a balance that is no longer reported', { account: { balance: null } }],
  ['a respelt address', { addresses: ['No. 12, Sample Rd, Bangalore 560001'] }],
  ['a phone with its country code', { phones: ['+91 98765 43210'] }],
])('%s is not a change', (_description, changes) => {
  expect(listReportChanges(buildSnapshot(), buildSnapshot(changes))).toEqual([]);
});

test.each([
  [{ kind: 'account', isAdded: false }, { accounts: [] }],
  [{ kind: 'account', isAdded: true }, { accounts: [card, { ...card, id: 'second' }] }],
  [{ kind: 'enquiry', isAdded: true }, { enquiries: [enquiry] }],
  [{ kind: 'status', from: 'active', to: 'closed' }, { account: { status: 'closed' } }],
  [{ kind: 'suit', to: 'suit-filed' }, { account: { suit: 'suit-filed' } }],
  [{ kind: 'amount', field: 'balance', from: 12_000, to: 0 }, { account: { balance: 0 } }],
  [{ kind: 'amount', field: 'creditLimit', to: 80_000 }, { account: { creditLimit: 80_000 } }],
  [{ kind: 'amount', field: 'overdueAmount', to: 600 }, { account: { overdueAmount: 600 } }],
  [
    { kind: 'late-payment', isAdded: true, month: '2026-12' },
    { account: { history: lateHistory } },
  ],
  [{ kind: 'contact', field: 'phones', isAdded: true }, { phones: ['9876543210', '9000000099'] }],
])('lists %o', (expectedChange, changes) => {
  expect(listReportChanges(buildSnapshot(), buildSnapshot(changes))).toMatchObject([
    expectedChange,
  ]);
});

test('a late mark that was corrected is listed as removed', () => {
  expect(
    listReportChanges(buildSnapshot({ account: { history: lateHistory } }), buildSnapshot()),
  ).toMatchObject([{ kind: 'late-payment', isAdded: false, month: '2026-12' }]);
});

test('a new phone is listed before a routine change of balance', () => {
  const current = buildSnapshot({ account: { balance: 0 }, phones: ['9876543210', '9000000099'] });
  expect(listReportChanges(buildSnapshot(), current)).toMatchObject([
    { kind: 'contact' },
    { kind: 'amount' },
  ]);
});
