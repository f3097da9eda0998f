import { alertsApi } from '@app/core/api/alerts.ts';
import { closedLoansApi } from '@app/core/api/closed-loans.ts';
import { disputesApi } from '@app/core/api/disputes.ts';
import { homeApi } from '@app/core/api/home.ts';
import { planApi } from '@app/core/api/plan.ts';
import { profileApi } from '@app/core/api/profile.ts';
import type { StepStatus } from '@app/core/credit/plan/step.ts';
import type { LendingRules } from '@app/core/offers/catalogue.ts';
import { uploadDocuments } from '@app/dev/borrowers/steps/documents.ts';
import { searchOffers } from '@app/dev/borrowers/steps/offers.ts';
import { checkScore } from '@app/dev/borrowers/steps/report.ts';
import { registerBorrower, type Borrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { buildCard } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { editLender, listLenderSettings } from '@app/server/features/lenders/service.ts';
import { deleteBureauData } from '@app/server/features/report/service.ts';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { TODAY } from '../../core/credit/model/records.ts';
import { setUpEnvironment, TEST_START_TIME } from '../../support/environment.ts';
import { getPlan, registerPersona } from './personas.ts';

const environment = setUpEnvironment();

beforeEach(async () => {
  environment.clock.setTime(TEST_START_TIME);
  await environment.resetRateLimits();
});

function pullCardReport(borrower: Borrower, balance: number) {
  environment.bureau.setReport(borrower.profile.pan, {
    score: 718,
    accounts: [buildCard(TODAY, { balance })],
    enquiries: [],
  });
  return checkScore(environment, borrower);
}

/** Registers a borrower whose one step is to pay ₹21,000 off a card. */
async function registerCardHolder() {
  const borrower = await registerBorrower(environment);
  const { report } = await pullCardReport(borrower, 36_000);
  const accountId = report.accounts[0]?.id ?? '';
  const params = { stepId: `pay-down-card_${accountId}` };
  const markStep = (status: StepStatus, caller = borrower) =>
    caller.call(planApi.updateStep, { params, body: { status } });
  return { borrower, accountId, markStep };
}

test('there is no plan before the first report', async () => {
  const borrower = await registerBorrower(environment);
  expect(await borrower.call(planApi.getPlan)).toEqual({ plan: null });
});

test('there is no plan once the reports are deleted', async () => {
  const { borrower } = await registerCardHolder();
  await deleteBureauData(environment.context, borrower.userId);
  expect(await borrower.call(planApi.getPlan)).toEqual({ plan: null });
});

describe('a marked step', () => {
  test.each([
    ['done', 14_000, 'confirmed'],
    ['done', 36_000, 'not-shown-yet'],
    ['dismissed', 36_000, null],
  ] as const)(
    'stays %s after a report with a balance of %i, as %s',
    async (status, balance, verification) => {
      const { borrower, markStep } = await registerCardHolder();
      await markStep(status);
      environment.clock.advanceMonths(1);
      await pullCardReport(borrower, balance);
      expect((await getPlan(borrower)).steps).toMatchObject([{ status, verification }]);
    },
  );

  test('still awaits a report after a profile change', async () => {
    const { borrower, markStep } = await registerCardHolder();
    await markStep('done');
    await borrower.call(profileApi.saveProfile, {
      body: { ...borrower.profile, monthlyIncome: 50_000 },
    });
    expect((await getPlan(borrower)).steps).toMatchObject([{ verification: 'awaiting-report' }]);
  });

  test('leaves Home', async () => {
    const { borrower, markStep } = await registerCardHolder();
    expect((await borrower.call(homeApi.getHome)).plan?.nextStep?.amount).toBe(21_000);
    await markStep('done');
    expect((await borrower.call(homeApi.getHome)).plan?.nextStep).toBeNull();
  });

  test('is not found by another borrower', async () => {
    const { markStep } = await registerCardHolder();
    const { borrower: otherBorrower } = await registerCardHolder();
    await expect(markStep('done', otherBorrower)).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('the plan is rebuilt', () => {
  test('when the income changes', async () => {
    const { borrower } = await registerCardHolder();
    await borrower.call(profileApi.saveProfile, {
      body: { ...borrower.profile, monthlyIncome: 20_000 },
    });
    expect((await getPlan(borrower)).assessment.affordability).toMatchObject({
      emiPercent: 9,
      affordableEmi: 6200,
    });
  });

  test('when the account is disputed', async () => {
    const { borrower, accountId } = await registerCardHolder();
    const dispute = await borrower.call(disputesApi.raiseDispute, {
      body: { item: { kind: 'account', id: accountId }, reason: 'not-mine' },
    });
    expect((await getPlan(borrower)).steps).toMatchObject([
      { kind: 'follow-dispute', disputeId: dispute.id, amount: null },
    ]);
  });

  test('when the account is claimed closed', async () => {
    const { borrower, accountId } = await registerCardHolder();
    await borrower.call(closedLoansApi.addClaim, {
      body: { source: 'report', accountId, closedOn: '2026-10-01' },
    });
    expect((await getPlan(borrower)).steps).toMatchObject([
      { kind: 'dispute-closure', amount: null },
    ]);
  });

  test('when a new account is marked as the borrower’s own', async () => {
    const borrower = await registerPersona(environment, 'fraud-victim', 2);
    const itemId = (await getPlan(borrower)).steps[0]?.account?.id ?? '';
    await borrower.call(alertsApi.markItem, { params: { itemId }, body: { isMine: true } });
    expect((await getPlan(borrower)).steps).toMatchObject([{ kind: 'review-alerts' }]);
  });
});

describe('lender matching', () => {
  const loan = { amount: 120_000, tenureMonths: 24 };

  async function searchWithScore(score: number) {
    const borrower = await registerBorrower(environment);
    environment.bureau.setReport(borrower.profile.pan, { score, accounts: [buildCard(TODAY)] });
    await checkScore(environment, borrower);
    await uploadDocuments(borrower);
    const { offers } = await searchOffers(borrower, loan);
    const lowestCost = Math.min(...offers.map(({ price }) => price.totalCost));
    return { offers, lowestCost, lenders: (await getPlan(borrower)).lenders };
  }

  test('agrees with the borrower’s latest search for offers', async () => {
    const { offers, lenders } = await searchWithScore(718);
    expect(lenders).toMatchObject({ loan, matchedCount: offers.length });
  });

  test('promises the saving that a borrower in the next band is offered', async () => {
    const current = await searchWithScore(718);
    const improved = await searchWithScore(750);
    expect(current.lenders?.nextBand).toMatchObject({
      score: 750,
      saving: current.lowestCost - improved.lowestCost,
    });
  });

  test('leaves out a paused lender at once', async () => {
    const { borrower } = await registerCardHolder();
    const setLendersActive = async (isActive: boolean) => {
      await environment.context.db.updateTable('lenders').set({ isActive }).execute();
    };
    onTestFinished(() => setLendersActive(true));
    await setLendersActive(false);
    expect((await getPlan(borrower)).lenders).toMatchObject({
      lenderCount: 0,
      matchedCount: 0,
      nextBand: null,
    });
  });

  test('follows an edit of a lender’s rules at once', async () => {
    const { context } = environment;
    const { borrower } = await registerCardHolder();
    const lenders = await listLenderSettings(context);
    async function editRules(changes: LendingRules, editCount: number) {
      for (const { id, version, isActive, ...settings } of lenders) {
        const target = { lenderId: id, expectedVersion: version + editCount };
        await editLender(context, target, {
          ...settings,
          rules: { ...settings.rules, ...changes },
        });
      }
    }
    expect((await getPlan(borrower)).lenders?.matchedCount).toBeGreaterThan(0);
    await editRules({ pincodePrefixes: ['999999'] }, 0);
    onTestFinished(() => editRules({}, 1));
    expect((await getPlan(borrower)).lenders?.matchedCount).toBe(0);
  });

  test('is left out for an ineligible borrower', async () => {
    const borrower = await registerBorrower(environment, { hasBankAccount: false });
    await pullCardReport(borrower, 36_000);
    expect(await getPlan(borrower)).toMatchObject({ lenders: null, steps: [{ amount: 21_000 }] });
  });
});
