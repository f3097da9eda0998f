import { closedLoansApi } from '@app/core/api/closed-loans.ts';
import type { ApiClient } from '@app/dev/borrowers/api-client.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { LOAN_LAST4, resetBeforeEach, startMonitoring } from '../../support/monitoring.ts';

const environment = setUpEnvironment();
resetBeforeEach(environment);

/** The baseline's loan was last reported on 31 December. */
const BEFORE_LAST_REPORT = '2026-12-20';
const AFTER_LAST_REPORT = '2027-01-05';
const CLOSED_LOAN = buildLoan('2027-01-12', {
  status: 'closed',
  closedOn: AFTER_LAST_REPORT,
  balance: 0,
});

function addTypedClaim(client: ApiClient, lender: string, last4: string) {
  return client.call(closedLoansApi.addClaim, {
    body: { source: 'typed', lender, last4, closedOn: '5 Jan 2027' },
  });
}

async function claimLoan(closedOn: string) {
  const borrower = await startMonitoring(environment);
  const accountId = borrower.getAccountId(LOAN_LAST4);
  const claim = await borrower.call(closedLoansApi.addClaim, {
    body: { source: 'report', accountId, closedOn },
  });
  return { borrower, claim };
}

test('a claim that the lender has not reported on is pending, with the next check date', async () => {
  const { borrower } = await claimLoan(AFTER_LAST_REPORT);

  expect(await borrower.call(closedLoansApi.listClaims)).toMatchObject({
    claims: [{ verdict: 'pending', pendingReason: 'awaiting-lender' }],
    nextCheckOn: '2027-02-12',
  });
  expect(await borrower.listAlerts()).toEqual([]);
});

test('an overdue refresh gives no next check date', async () => {
  const { borrower } = await claimLoan(AFTER_LAST_REPORT);

  environment.clock.advanceDays(32);

  expect((await borrower.call(closedLoansApi.listClaims)).nextCheckOn).toBeNull();
});

test('a claim that the report already contradicts alerts at once', async () => {
  const { borrower, claim } = await claimLoan(BEFORE_LAST_REPORT);

  expect(claim).toMatchObject({ verdict: 'mismatch', reportedStatus: 'active' });
  expect(await borrower.listAlerts()).toMatchObject([
    { kind: 'closure-mismatch', status: 'open', claimedClosedOn: BEFORE_LAST_REPORT },
  ]);
});

test('a pending claim alerts once when later reports still show the loan active', async () => {
  const { borrower } = await claimLoan(AFTER_LAST_REPORT);

  await borrower.pullNextMonth();
  await borrower.pullNextMonth();

  expect(await borrower.listAlerts()).toMatchObject([
    { kind: 'closure-mismatch', isCleared: false },
  ]);
});

test('a report that shows the closure verifies the claim and clears its alert', async () => {
  const { borrower } = await claimLoan(BEFORE_LAST_REPORT);

  await borrower.pullNextMonth({ accounts: [CLOSED_LOAN] });
  await borrower.pullNextMonth({ accounts: [CLOSED_LOAN] });

  expect(await borrower.listAlerts()).toMatchObject([{ isCleared: true }]);
  expect(await borrower.listNotificationNames('closedLoans')).toEqual(['verified']);
});

test('a pending claim can be disputed at once, and its later mismatch joins that dispute', async () => {
  const { borrower } = await claimLoan(AFTER_LAST_REPORT);
  const { id } = await borrower.disputeLoan('already-closed');

  await borrower.pullNextMonth();

  expect(await borrower.call(closedLoansApi.listClaims)).toMatchObject({
    claims: [{ openDisputeId: id }],
  });
  expect(await borrower.listAlerts()).toMatchObject([{ status: 'disputed', dispute: { id } }]);
});

test('a claim typed loosely finds its account', async () => {
  const borrower = await startMonitoring(environment);

  const claim = await addTypedClaim(borrower, ' koel finance ltd. ', 'XXXX-०९३२');

  expect(claim).toMatchObject({
    accountId: borrower.getAccountId(LOAN_LAST4),
    closedOn: '2027-01-05',
  });
});

test('a claim that matches no account says so', async () => {
  const borrower = await startMonitoring(environment);

  expect(await addTypedClaim(borrower, 'Deodar Bank', LOAN_LAST4)).toMatchObject({
    accountId: null,
    pendingReason: 'no-matching-account',
  });
});

test('a claim made before the first report is checked against it', async () => {
  const borrower = await registerBorrower(environment);
  expect(await addTypedClaim(borrower, 'Koel', LOAN_LAST4)).toMatchObject({
    pendingReason: 'no-report',
  });
  environment.bureau.setReport(borrower.profile.pan, { accounts: [CLOSED_LOAN] });

  await checkScore(environment, borrower);

  expect(await borrower.call(closedLoansApi.listClaims)).toMatchObject({
    claims: [{ verdict: 'ok' }],
  });
});

test('two typed claims that turn out to be one account do not fail the pull', async () => {
  const borrower = await registerBorrower(environment);
  await addTypedClaim(borrower, 'Koel', LOAN_LAST4);
  await addTypedClaim(borrower, 'Koel Finance', LOAN_LAST4);
  environment.bureau.setReport(borrower.profile.pan, { accounts: [CLOSED_LOAN] });

  await checkScore(environment, borrower);

  const { claims } = await borrower.call(closedLoansApi.listClaims);
  expect(claims.map(({ verdict }) => verdict).sort()).toEqual(['ok', 'pending']);
});

test('an account takes one claim', async () => {
  const { borrower } = await claimLoan(AFTER_LAST_REPORT);

  await expect(addTypedClaim(borrower, 'Koel', LOAN_LAST4)).rejects.toThrow('claim-exists');
});

test.each([
  ['2027-01-13', 'closed-in-future'],
  ['2025-03-04', 'closed-before-opening'],
  ['1927-01-05', 'closed-too-long-ago'],
])('closing date %s is refused as %s', async (closedOn, problem) => {
  await expect(claimLoan(closedOn)).rejects.toMatchObject({ fields: { closedOn: problem } });
});

test('removing a claim removes its alert and keeps its dispute', async () => {
  const { borrower, claim } = await claimLoan(BEFORE_LAST_REPORT);
  await borrower.answerAlert(await borrower.getOnlyAlert(), 'disputed');

  await borrower.call(closedLoansApi.removeClaim, { params: { claimId: claim.id } });

  expect(await borrower.listAlerts()).toEqual([]);
  expect(await borrower.listDisputes()).toMatchObject([{ reason: 'already-closed' }]);
});

test("another borrower's claim is not found", async () => {
  const { claim } = await claimLoan(AFTER_LAST_REPORT);
  const otherBorrower = await registerBorrower(environment);

  await expect(
    otherBorrower.call(closedLoansApi.removeClaim, { params: { claimId: claim.id } }),
  ).rejects.toThrow('not-found');
});
