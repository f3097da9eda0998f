import { profileApi } from '@app/core/api/profile.ts';
import { reportApi } from '@app/core/api/report.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { generatePan, registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { unlockIdentity } from '@app/server/features/profile/service.ts';
import { describe, expect, test } from 'vitest';
import {
  editProfile,
  enterLatestCode,
  getScoreSummary,
  getSnapshot,
  setUpBureauEnvironment,
  startCheck,
} from './support.ts';

const environment = setUpBureauEnvironment();

async function isVerified(borrower) {
  return (await borrower.call(profileApi.getProfile)).profile.isIdentityVerified;
}

async function registerVerified(overrides?) {
  const borrower = await registerBorrower(environment, overrides);
  return { ...borrower, snapshot: await checkScore(environment, borrower) };
}

describe('PAN ownership', () => {
  test("typing a stranger's PAN does not block its owner", async () => {
    const stranger = await registerBorrower(environment);
    await startCheck(stranger);
    const owner = await registerVerified({ pan: stranger.profile.pan });
    expect(await isVerified(owner)).toBe(true);
    expect(await startCheck(stranger)).toMatchObject({ status: 'challenge' });
    expect(await getSnapshot(stranger)).toBeNull();
  });

  test.each([{ pan: 'ABCPE1234F' }, { fullName: 'Usha Verma' }, { birthDate: '1992-04-16' }])(
    'editing %o voids the challenge under way',
    async (changes) => {
      const borrower = await registerBorrower(environment);
      const check = await startCheck(borrower);
      await editProfile(borrower, changes);
      await expect(enterLatestCode(environment, borrower, check)).rejects.toThrow(
        'score-check-outdated',
      );
      expect(await isVerified(borrower)).toBe(false);
    },
  );

  test('a challenge passed for one PAN does not open the report of the next PAN', async () => {
    const borrower = await registerBorrower(environment);
    const check = await startCheck(borrower);
    environment.bureau.behaviour.mode = 'malformed';
    await expect(enterLatestCode(environment, borrower, check)).rejects.toThrow(
      'bureau-reply-unreadable',
    );
    await editProfile(borrower, { pan: generatePan() });
    environment.bureau.behaviour.mode = 'down';
    await expect(startCheck(borrower)).rejects.toThrow('bureau-unavailable');
    environment.bureau.reset();
    expect(await startCheck(borrower)).toMatchObject({ status: 'challenge' });
  });

  test('a report that arrives after the PAN was edited is discarded', async () => {
    const borrower = await registerBorrower(environment);
    Object.assign(environment.bureau.behaviour, {
      challengeKind: null,
      mode: 'slow',
      delayMs: 1500,
    });
    const check = startCheck(borrower);
    await expect
      .poll(() => environment.bureau.countOrders(borrower.profile.pan), { timeout: 10_000 })
      .toBe(1);
    await editProfile(borrower, { pan: generatePan() });
    await expect(check).rejects.toThrow('score-check-outdated');
    expect(await isVerified(borrower)).toBe(false);
  });

  test('a report that carries another PAN is discarded', async () => {
    const borrower = await registerBorrower(environment);
    environment.bureau.setReport(borrower.profile.pan, { pan: generatePan() });
    await expect(checkScore(environment, borrower)).rejects.toThrow('bureau-report-mismatch');
    expect(await getSnapshot(borrower)).toBeNull();
    expect(await isVerified(borrower)).toBe(false);
  });

  test('passing the challenge on a second account moves the PAN but not the data', async () => {
    const first = await registerVerified();
    const second = await registerVerified({ pan: first.profile.pan });
    expect(second.snapshot.isBaseline).toBe(true);
    expect(await getSnapshot(first)).toEqual(first.snapshot);
    expect(await getScoreSummary(environment, first)).toMatchObject({
      requiredAction: 'verify-identity',
    });
  });

  test('the first account can take the PAN back in the same month, and keeps its account ids', async () => {
    const first = await registerVerified();
    const second = await registerVerified({ pan: first.profile.pan });
    const snapshot = await checkScore(environment, first);
    expect(snapshot.report.accounts).toEqual(first.snapshot.report.accounts);
    expect([await isVerified(first), await isVerified(second)]).toEqual([true, false]);
  });

  test('reports of an earlier PAN are neither shown nor compared with', async () => {
    const borrower = await registerVerified();
    await unlockIdentity(environment.context, borrower.userId);
    await editProfile(borrower, { pan: generatePan() });
    expect(await getSnapshot(borrower)).toBeNull();
    environment.clock.advanceMonths(1);
    expect(await checkScore(environment, borrower)).toMatchObject({
      isBaseline: true,
      scoreChange: null,
    });
  });
});

describe('no record found', () => {
  async function reachNoRecord(failureCode = 'NO_HIT') {
    environment.bureau.behaviour.failureCode = failureCode;
    const borrower = await registerBorrower(environment);
    expect(await startCheck(borrower)).toEqual({ status: 'no-record', remainingAttemptCount: 2 });
    return borrower;
  }

  test.each(['NO_HIT', 'THIN_FILE', 'CUSTOMER_NOT_FOUND'])(
    '%s is no result until the borrower confirms their details',
    async (failureCode) => {
      const borrower = await reachNoRecord(failureCode);
      expect(await getScoreSummary(environment, borrower)).toMatchObject({
        latest: null,
        requiredAction: 'confirm-details',
      });
    },
  );

  test('confirming counts as no history and leaves the identity unverified', async () => {
    const borrower = await reachNoRecord();
    await borrower.call(reportApi.confirmNoRecord);
    expect(await getSnapshot(borrower)).toMatchObject({
      hasBureauRecord: false,
      report: { score: null, noScoreReason: 'no-history', accounts: [] },
    });
    expect(await isVerified(borrower)).toBe(false);
  });

  test('it cannot be confirmed unless the bureau said so', async () => {
    const borrower = await registerBorrower(environment);
    await startCheck(borrower);
    await expect(borrower.call(reportApi.confirmNoRecord)).rejects.toThrow('score-check-outdated');
  });

  test('a confirmation does not carry over to edited details', async () => {
    const borrower = await reachNoRecord();
    await borrower.call(reportApi.confirmNoRecord);
    await editProfile(borrower, { birthDate: '1992-05-14' });
    expect(await getSnapshot(borrower)).toBeNull();
    environment.bureau.reset();
    expect(await checkScore(environment, borrower)).toMatchObject({
      hasBureauRecord: true,
      isBaseline: true,
    });
  });

  test('corrected details get three tries a month', async () => {
    const borrower = await reachNoRecord();
    await editProfile(borrower, { fullName: 'Asha K Verma' });
    expect(await startCheck(borrower)).toMatchObject({ remainingAttemptCount: 1 });
    await editProfile(borrower, { fullName: 'Asha Kumari Verma' });
    expect(await startCheck(borrower)).toMatchObject({ remainingAttemptCount: 0 });
    await editProfile(borrower, { fullName: 'Asha Kumari' });
    await expect(startCheck(borrower)).rejects.toThrow('bureau-attempts-exhausted');
  });

  test('it cannot replace an earlier report of the same PAN', async () => {
    const borrower = await registerVerified();
    await unlockIdentity(environment.context, borrower.userId);
    environment.bureau.behaviour.failureCode = 'NO_HIT';
    await startCheck(borrower);
    await expect(borrower.call(reportApi.confirmNoRecord)).rejects.toThrow('bureau-name-mismatch');
  });

  test('for a verified borrower it is an outage, never an empty report', async () => {
    const borrower = await registerVerified();
    environment.clock.advanceMonths(1);
    environment.bureau.behaviour.failureCode = 'NO_HIT';
    await expect(startCheck(borrower)).rejects.toThrow('bureau-unavailable');
    expect(await getSnapshot(borrower)).toEqual(borrower.snapshot);
  });
});
