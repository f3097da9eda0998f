import { reportApi } from '@app/core/api/report.ts';
import { checkScore, SAMPLE_BUREAU_DETAILS } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower, signIn } from '@app/dev/borrowers/steps/sign-in.ts';
import { ACCOUNT_NUMBER_PREFIX } from '@app/dev/stand-ins/bureau/write-report.ts';
import { withdrawConsent } from '@app/server/features/consents/service.ts';
import { deleteBureauData } from '@app/server/features/report/service.ts';
import { describe, expect, test } from 'vitest';
import { getScoreSummary, getSnapshot, setUpBureauEnvironment, startCheck } from './support.ts';

const environment = setUpBureauEnvironment();
const REPORT_TABLES = ['snapshots', 'bureau_orders', 'bureau_customers'];

const countOrders = ({ profile }) => environment.bureau.countOrders(profile.pan);
const requestRefresh = (borrower) => borrower.call(reportApi.startScoreCheck, { body: {} });
const withdrawBureauConsent = ({ userId }) =>
  withdrawConsent(environment.context, userId, { purpose: 'bureau' });

function listRows(table, { userId }) {
  return environment.context.db
    .selectFrom(table)
    .selectAll()
    .where('userId', '=', userId)
    .execute();
}

async function registerWithSnapshot({ monthsAgo }) {
  const borrower = await registerBorrower(environment);
  const snapshot = await checkScore(environment, borrower);
  environment.clock.advanceMonths(monthsAgo);
  return { borrower, snapshot };
}

describe('one order a month', () => {
  test('a refresh in the month of the last pull returns that snapshot', async () => {
    const { borrower, snapshot } = await registerWithSnapshot({ monthsAgo: 0 });
    environment.clock.setTime(new Date('2027-01-31T23:50:00+05:30'));
    expect(await requestRefresh(borrower)).toMatchObject({
      snapshotId: snapshot.id,
      pulledOn: '2027-01-12',
      isCached: true,
    });
    expect(countOrders(borrower)).toBe(1);
  });

  test('a refresh pulls as soon as the month has changed in India', async () => {
    const { borrower } = await registerWithSnapshot({ monthsAgo: 0 });
    environment.clock.setTime(new Date('2027-02-01T00:10:00+05:30'));
    expect(await requestRefresh(borrower)).toMatchObject({
      pulledOn: '2027-02-01',
      nextRefreshOn: '2027-03-01',
      isCached: false,
    });
  });

  test('twenty simultaneous refreshes make one order', async () => {
    const { borrower } = await registerWithSnapshot({ monthsAgo: 1 });
    Object.assign(environment.bureau.behaviour, { mode: 'slow', delayMs: 50 });
    const checks = await Promise.all(Array.from({ length: 20 }, () => requestRefresh(borrower)));
    expect(checks.filter((check) => check.isCached === false)).toHaveLength(1);
    expect(countOrders(borrower)).toBe(2);
  });

  test('a timeout keeps the earlier snapshot, and the retry finds the ordered report', async () => {
    const { borrower, snapshot } = await registerWithSnapshot({ monthsAgo: 1 });
    environment.bureau.behaviour.mode = 'hanging';
    environment.bureau.setClientTimeout(1000);
    await expect(requestRefresh(borrower)).rejects.toThrow('bureau-unavailable');
    expect(await getSnapshot(borrower)).toEqual(snapshot);

    environment.bureau.reset();
    expect(await requestRefresh(borrower)).toMatchObject({ pulledOn: '2027-02-12' });
    expect(countOrders(borrower)).toBe(2);
  });

  test("a retry after an outage orders anew and does not reuse last month's report", async () => {
    const { borrower, snapshot } = await registerWithSnapshot({ monthsAgo: 1 });
    environment.bureau.behaviour.mode = 'down';
    await expect(requestRefresh(borrower)).rejects.toThrow('bureau-unavailable');

    environment.bureau.reset();
    await Promise.all(Array.from({ length: 20 }, () => requestRefresh(borrower)));
    expect((await getSnapshot(borrower)).report.controlNumber).not.toBe(
      snapshot.report.controlNumber,
    );
    expect(countOrders(borrower)).toBe(2);
  });

  test('an order leased by a crashed process is resumed once the lease has expired', async () => {
    const { borrower } = await registerWithSnapshot({ monthsAgo: 1 });
    environment.bureau.behaviour.mode = 'malformed';
    await expect(requestRefresh(borrower)).rejects.toThrow('bureau-reply-unreadable');
    environment.bureau.reset();
    const setLease = (offsetMs) =>
      environment.context.db
        .updateTable('bureau_orders')
        .set({ leaseExpiresAt: new Date(Date.now() + offsetMs).toISOString() })
        .where('userId', '=', borrower.userId)
        .execute();

    await setLease(600_000);
    expect(await requestRefresh(borrower)).toEqual({ status: 'in-progress' });
    await setLease(-1);
    expect(await requestRefresh(borrower)).toMatchObject({ status: 'completed' });
    expect(countOrders(borrower)).toBe(2);
  });
});

describe('failures', () => {
  test.each([
    ['CUSTOMER_LOCKED', 'bureau-record-locked'],
    ['MULTIPLE_HITS', 'bureau-multiple-records'],
    ['SSN_EXISTS', 'bureau-pan-in-use'],
    ['NAME_MISMATCH', 'bureau-name-mismatch'],
    ['EXCEED_ATTEMPTS_ALLOWED', 'challenge-failed'],
    ['NO_QUESTIONS_REMAINING', 'challenge-failed'],
    ['SUBSEQUENT_ORDER_NOT_ALLOWED', 'bureau-order-refused'],
    ['ASSET_EXPIRED', 'bureau-unavailable'],
    ['ASSET_NOT_FOUND', 'bureau-unavailable'],
    ['FATAL', 'bureau-unavailable'],
  ])('%s is reported as %s, and a later try can succeed', async (failureCode, expectedCode) => {
    const borrower = await registerBorrower(environment);
    environment.bureau.behaviour.failureCode = failureCode;
    await expect(startCheck(borrower)).rejects.toThrow(expectedCode);
    environment.bureau.reset();
    expect(await checkScore(environment, borrower)).toMatchObject({ hasBureauRecord: true });
  });

  test('a check needs a profile', async () => {
    await expect(startCheck(await signIn(environment))).rejects.toThrow('profile-required');
  });

  test('the first check needs the extra details', async () => {
    await expect(requestRefresh(await registerBorrower(environment))).rejects.toThrow(
      'bureau-details-required',
    );
  });
});

describe('consent', () => {
  test('nothing is ordered after consent is withdrawn', async () => {
    const { borrower } = await registerWithSnapshot({ monthsAgo: 1 });
    await withdrawBureauConsent(borrower);
    await expect(requestRefresh(borrower)).rejects.toThrow('bureau-consent-required');
    expect(countOrders(borrower)).toBe(1);
  });

  test('a lapsed consent is asked for on Home and renewed by the check', async () => {
    const { borrower } = await registerWithSnapshot({ monthsAgo: 7 });
    expect(await getScoreSummary(environment, borrower)).toMatchObject({
      requiredAction: 'renew-consent',
      isRefreshOverdue: true,
    });
    await borrower.call(reportApi.startScoreCheck, { body: { bureauConsent: true } });
    expect(await getScoreSummary(environment, borrower)).toMatchObject({
      requiredAction: null,
      latest: { pulledOn: '2027-08-12' },
    });
  });

  test('a report that arrives after consent was withdrawn is not stored', async () => {
    const { borrower, snapshot } = await registerWithSnapshot({ monthsAgo: 1 });
    Object.assign(environment.bureau.behaviour, { mode: 'slow', delayMs: 1500 });
    const refresh = requestRefresh(borrower);
    await expect.poll(() => countOrders(borrower), { timeout: 10_000 }).toBe(2);
    await withdrawBureauConsent(borrower);
    await expect(refresh).rejects.toThrow('bureau-consent-required');
    expect(await getSnapshot(borrower)).toEqual(snapshot);
  });
});

describe('stored data', () => {
  test('each order is logged as one disclosure, however often it is retried', async () => {
    const borrower = await registerBorrower(environment);
    environment.bureau.behaviour.mode = 'down';
    await expect(startCheck(borrower)).rejects.toThrow('bureau-unavailable');
    environment.bureau.reset();
    await checkScore(environment, borrower);
    expect(await listRows('disclosures', borrower)).toMatchObject([
      { recipientKind: 'bureau', fields: expect.arrayContaining(['pan', 'address']) },
    ]);
  });

  test('no table or log line holds the PAN, the address or a full account number in the clear', async () => {
    const { borrower, snapshot } = await registerWithSnapshot({ monthsAgo: 0 });
    expect(snapshot.identity.addresses).toEqual(['12 SAMPLE ROAD, BENGALURU, 560001']);
    const rows = (
      await Promise.all(REPORT_TABLES.map((table) => listRows(table, borrower)))
    ).flat();
    const values = rows
      .flatMap(Object.values)
      .map((value) => (Buffer.isBuffer(value) ? value.toString() : value));
    const storedText = JSON.stringify([values, environment.logLines]).toUpperCase();
    for (const secret of [
      borrower.profile.pan,
      SAMPLE_BUREAU_DETAILS.street,
      ACCOUNT_NUMBER_PREFIX,
    ]) {
      expect(storedText).not.toContain(secret.toUpperCase());
    }
  });

  test("deleteBureauData removes one borrower's rows and nobody else's", async () => {
    const { borrower } = await registerWithSnapshot({ monthsAgo: 0 });
    const other = await registerWithSnapshot({ monthsAgo: 0 });
    await deleteBureauData(environment.context, borrower.userId);
    for (const table of REPORT_TABLES) {
      expect(await listRows(table, borrower)).toEqual([]);
      expect(await listRows(table, other.borrower)).toHaveLength(1);
    }
  });
});
