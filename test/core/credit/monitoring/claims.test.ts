import {
  checkClaim,
  findClaimedAccount,
  type CheckedClaim,
} from '@app/core/credit/monitoring/claims.ts';
import { buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { expect, test } from 'vitest';

const ACCOUNT = { ...buildLoan('2027-01-12'), id: 'loan' };
const CLAIM: CheckedClaim = {
  accountId: 'loan',
  lender: 'Koel',
  last4: '0932',
  typeCode: null,
  closedOn: '2027-01-01',
  verdict: 'pending',
  pendingReason: 'no-report',
  reportedStatus: null,
};

test.each([
  ['closed', '2026-12-31', '2027-01-02', 'ok'],
  ['active', '2026-12-31', '2027-01-30', 'pending'],
  ['active', '2027-01-01', '2027-01-30', 'pending'],
  ['active', null, '2027-01-30', 'pending'],
  ['active', '2026-12-31', '2027-01-31', 'mismatch'],
  ['active', '2027-01-02', '2027-01-03', 'mismatch'],
  ['settled', '2027-01-09', '2027-01-12', 'mismatch'],
  ['written-off', '2027-01-09', '2027-01-12', 'mismatch'],
] as const)(
  'closed on 1 January, shown %s as of %s in a pull of %s: %s',
  (status, reportedOn, pulledOn, verdict) => {
    expect(checkClaim(CLAIM, [{ ...ACCOUNT, status, reportedOn }], pulledOn).verdict).toBe(verdict);
  },
);

test('a restructured loan with a closing date verifies its claim', () => {
  const account = { ...ACCOUNT, status: 'restructured', closedOn: '2027-01-01' } as const;
  expect(checkClaim(CLAIM, [account], '2027-03-01').verdict).toBe('ok');
});

test('a verified claim stays verified when its account leaves the report', () => {
  expect(
    checkClaim({ ...CLAIM, verdict: 'ok', pendingReason: null }, [], '2034-01-01').verdict,
  ).toBe('ok');
});

test.each([
  ['hdfc', ['HDB', 'HDFC BANK'], 'HDFC BANK'],
  ['Bajaj Finserv', ['BAJAJ FIN LTD'], 'BAJAJ FIN LTD'],
  ['Tata Capital', ['TCFSL'], 'TCFSL'],
  ['State Bank of India', ['SBI'], 'SBI'],
  ['SBI', ['SBI CARD', 'SBI'], 'SBI'],
  ['Axis Bank Ltd.', ['AXISFIN', 'AXIS BANK'], 'AXIS BANK'],
  ['HDFC Bank', ['AXIS BANK', 'HDB'], undefined],
])('%s among %j is %s', (lender, reportedLenders, expectedLender) => {
  const accounts = reportedLenders.map((name) => ({ ...ACCOUNT, lender: name }));

  expect(findClaimedAccount({ ...CLAIM, accountId: null, lender }, accounts)?.lender).toBe(
    expectedLender,
  );
});
