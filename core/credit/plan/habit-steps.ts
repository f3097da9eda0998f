// Steps that change what the borrower does from now on.
import { addMonths, countMonthsBetween, toMonth } from '../../calendar.ts';
import { computeSafeEmis, SAFE_EMI_PERCENT } from '../model/affordability.ts';
import { MAX_COMFORTABLE_ENQUIRIES } from '../model/assessment.ts';
import {
  listOwnOpenAccounts,
  listRecentApplicationDays,
  measureEnquiries,
  measureHistoryMonths,
  RECENT_MONTHS,
} from '../model/borrowing.ts';
import { getDebt, getLastPayment, listOpenCards } from '../model/cards.ts';
import { listLateMonths, measureLateMonths, measureWorstLateness } from '../model/lateness.ts';
import { sumBy } from '../model/numbers.ts';
import { measureRecord, sumRisk, type Measurements } from '../model/scorecard.ts';
import { isOwnAccount } from '../obligations.ts';
import { isCarryingBalance } from './payment-steps.ts';
import type { PlanFacts } from './plan-facts.ts';
import { STEP_RULES, type StepDraft } from './step.ts';

const LATE_PAYMENT_WINDOW_MONTHS = 24;
const MONTHS_TO_FIRST_SCORE = 6;

/** Changes only the given measurements, so that no two steps claim the same gain from time. */
function computeRiskWith({ report, pulledOn }: PlanFacts, changes: Partial<Measurements>): number {
  return sumRisk({ ...measureRecord(report, pulledOn), ...changes });
}

function draftOnTimeStep(facts: PlanFacts): StepDraft[] {
  const { report, pulledOn, uncontestedAccounts: accounts } = facts;
  const count = listLateMonths(accounts.filter(isOwnAccount), pulledOn).filter(
    ({ ageMonths }) => ageMonths <= LATE_PAYMENT_WINDOW_MONTHS,
  ).length;
  if (count === 0 || listOwnOpenAccounts(accounts).length === 0) return [];
  const computeRiskAfter = (): number => {
    const endDay = addMonths(pulledOn, STEP_RULES['pay-on-time'].monthsToShow.min);
    const months = listLateMonths(report.accounts, endDay);
    return computeRiskWith(facts, {
      worstLateness: measureWorstLateness(months),
      lateMonths: measureLateMonths(months),
    });
  };
  return [{ kind: 'pay-on-time', params: { count }, computeRiskAfter }];
}

function draftFullBillsStep(facts: PlanFacts): StepDraft[] {
  const cards = listOpenCards(facts.uncontestedAccounts).filter(isCarryingBalance);
  if (cards.length === 0) return [];
  const params = { paid: sumBy(cards, getLastPayment), balance: sumBy(cards, getDebt) };
  const computeRiskAfter = (): number => computeRiskWith(facts, { billSharePaid: 1 });
  return [{ kind: 'pay-full-bills', params, computeRiskAfter }];
}

function draftEmiLoadStep({ affordability }: PlanFacts): StepDraft[] {
  const { monthlyEmis, monthlyIncome } = affordability;
  if (monthlyEmis <= computeSafeEmis(monthlyIncome)) return [];
  const params = { monthlyEmis, monthlyIncome, safePercent: SAFE_EMI_PERCENT };
  return [{ kind: 'avoid-new-emis', params }];
}

function draftPauseStep(facts: PlanFacts): StepDraft[] {
  const { report, pulledOn, concerns } = facts;
  const ownEnquiries = report.enquiries.filter(({ id }) => !concerns.has(id));
  const days = listRecentApplicationDays(ownEnquiries, pulledOn);
  const newestExcessDay = days[MAX_COMFORTABLE_ENQUIRIES];
  if (newestExcessDay === undefined) return [];
  const endDay = addMonths(newestExcessDay, RECENT_MONTHS);
  const monthCount = countMonthsBetween(pulledOn, endDay);
  return [
    {
      kind: 'pause-applications',
      params: { enquiryCount: days.length, untilMonth: toMonth(endDay) },
      monthsToShow: { min: monthCount, max: monthCount + 1 },
      computeRiskAfter: () =>
        computeRiskWith(facts, { enquiries: measureEnquiries(report.enquiries, endDay) }),
    },
  ];
}

function draftFirstScoreSteps(facts: PlanFacts): StepDraft[] {
  const { report, pulledOn, uncontestedAccounts } = facts;
  if (report.score !== null || facts.affordability.isInArrears) return [];
  if (listOwnOpenAccounts(report.accounts).length === 0) {
    return [{ kind: 'start-history' }, { kind: 'apply-sparingly' }];
  }
  const [account] = listOwnOpenAccounts(uncontestedAccounts);
  if (!account) return [{ kind: 'apply-sparingly' }];
  const historyMonths = measureHistoryMonths(uncontestedAccounts, pulledOn);
  const monthCount = Math.max(1, MONTHS_TO_FIRST_SCORE - historyMonths);
  return [
    { kind: 'build-history', account, monthsToShow: { min: monthCount, max: monthCount + 1 } },
    { kind: 'apply-sparingly' },
  ];
}

export function draftHabitSteps(facts: PlanFacts): StepDraft[] {
  return [
    ...draftOnTimeStep(facts),
    ...draftFullBillsStep(facts),
    ...draftEmiLoadStep(facts),
    ...draftPauseStep(facts),
    ...draftFirstScoreSteps(facts),
  ];
}
