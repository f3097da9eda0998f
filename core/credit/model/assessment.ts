// Grades each factor of a report and gives the borrower's own figures behind the grade.
import { z } from 'zod';
import type { Day } from '../../calendar.ts';
import { isLiableFor, isOwnAccount } from '../obligations.ts';
import type { ReportAccount } from '../report.ts';
import { listOwnOpenAccounts, listRecentApplicationDays } from './borrowing.ts';
import {
  computeCardUse,
  computeHighestCardUse,
  FULL_BILL_SHARE,
  getDebt,
  getLastPayment,
  getLimit,
  hasLimit,
  hasReportedPayment,
  listOpenCards,
  TARGET_CARD_USE,
} from './cards.ts';
import { getScoredStatus } from './defaults.ts';
import { listReportedMonths } from './lateness.ts';
import { findMax, sumBy, toWholePercent } from './numbers.ts';
import { measureRecord, sumRisk, type CreditRecord, type Measurements } from './scorecard.ts';

/** More applications than this in six months make lenders wary. */
export const MAX_COMFORTABLE_ENQUIRIES = 2;
const UNUSED_CARD_INACTIVITY = 0.99;

export const factorSchema = z.object({
  name: z.enum([
    'payment-history',
    'card-use',
    'card-bills',
    'defaults',
    'age',
    'mix',
    'enquiries',
  ]),
  grade: z.enum(['good', 'fair', 'poor', 'unrated']),
  /** Names the sentence that explains the grade. */
  finding: z.enum([
    'no-payments',
    'always-on-time',
    'overdue-now',
    'late-payments',
    'no-cards',
    'no-limits',
    'one-card-use',
    'overall-card-use',
    'no-card-payments',
    'unused-cards',
    'no-card-debt',
    'card-payments',
    'no-defaults',
    'defaults',
    'no-accounts',
    'history-in-months',
    'history-in-years',
    'no-open-accounts',
    'mix',
    'enquiries',
  ]),
  /** Values for the placeholders in that sentence. */
  figures: z.record(z.string(), z.number()),
});
export type Factor = z.infer<typeof factorSchema>;
type Grading = Omit<Factor, 'name'>;

interface GradingInput extends CreditRecord {
  measurements: Measurements;
  today: Day;
}

function gradeValue(value: number, maxGood: number, maxFair: number): Factor['grade'] {
  if (value <= maxGood) return 'good';
  return value <= maxFair ? 'fair' : 'poor';
}

function createGrading(
  grade: Factor['grade'],
  finding: Factor['finding'],
  figures: Factor['figures'] = {},
): Grading {
  return { grade, finding, figures };
}

function gradePaymentHistory({ accounts, measurements, today }: GradingInput): Grading {
  const months = listReportedMonths(accounts, today);
  const lateCount = months.filter(({ dpd }) => dpd > 0).length;
  const isOverdueNow = measurements.currentLateness > 0;
  if (lateCount === 0) {
    if (isOverdueNow) return createGrading('poor', 'overdue-now');
    if (months.length === 0) return createGrading('unrated', 'no-payments');
    return createGrading('good', 'always-on-time', { reportedCount: months.length });
  }
  const isPoor = isOverdueNow || measurements.worstLateness >= 60 || measurements.lateMonths >= 2;
  return createGrading(isPoor ? 'poor' : 'fair', 'late-payments', {
    lateCount,
    reportedCount: months.length,
    worstDpd: findMax(months, ({ dpd }) => dpd),
  });
}

function gradeCardUse({ accounts, measurements }: GradingInput): Grading {
  const openCards = listOpenCards(accounts);
  const cards = openCards.filter(hasLimit);
  const use = computeCardUse(cards);
  if (use === null) return createGrading('unrated', openCards.length ? 'no-limits' : 'no-cards');
  const grade = gradeValue(measurements.cardUse, TARGET_CARD_USE, 0.6);
  return createGrading(grade, cards.length === 1 ? 'one-card-use' : 'overall-card-use', {
    balance: sumBy(cards, getDebt),
    limit: sumBy(cards, getLimit),
    usePercent: toWholePercent(use),
    highestPercent: toWholePercent(computeHighestCardUse(cards)),
  });
}

function gradeCardBills({ accounts, measurements }: GradingInput): Grading {
  const openCards = listOpenCards(accounts);
  if (openCards.length === 0) return createGrading('unrated', 'no-cards');
  if (measurements.cardInactivity > UNUSED_CARD_INACTIVITY) {
    return createGrading('unrated', 'unused-cards');
  }
  if (sumBy(openCards, getDebt) === 0) return createGrading('good', 'no-card-debt');
  const cards = openCards.filter(hasReportedPayment);
  const balance = sumBy(cards, getDebt);
  if (balance === 0) return createGrading('unrated', 'no-card-payments');
  const grade = gradeValue(1 - measurements.billSharePaid, 1 - FULL_BILL_SHARE, 0.85);
  return createGrading(grade, 'card-payments', { paid: sumBy(cards, getLastPayment), balance });
}

function gradeDefaults({ accounts, measurements }: GradingInput): Grading {
  const liableAccounts = accounts.filter(isLiableFor);
  if (liableAccounts.length === 0) return createGrading('unrated', 'no-accounts');
  const countStatus = (status: ReportAccount['status']): number =>
    liableAccounts.filter((account) => getScoredStatus(account) === status).length;
  const figures = {
    writtenOffCount: countStatus('written-off'),
    settledCount: countStatus('settled'),
    restructuredCount: countStatus('restructured'),
    suitCount: liableAccounts.filter(({ suit }) => suit !== null).length,
  };
  if (Object.values(figures).every((count) => count === 0)) {
    return createGrading('good', 'no-defaults');
  }
  return createGrading(gradeValue(measurements.defaults, 0, 0.35), 'defaults', figures);
}

function gradeAge({ accounts, measurements: { historyMonths } }: GradingInput): Grading {
  if (!accounts.some(isOwnAccount)) return createGrading('unrated', 'no-accounts');
  const years = Math.floor(historyMonths / 12);
  // A short history is not a fault, so it is never graded poor.
  const grade = years >= 3 ? 'good' : 'fair';
  return years >= 2
    ? createGrading(grade, 'history-in-years', { years })
    : createGrading(grade, 'history-in-months', { count: historyMonths });
}

function gradeMix({ accounts, measurements: { unsecuredLoans } }: GradingInput): Grading {
  const openCount = listOwnOpenAccounts(accounts).length;
  if (openCount === 0) return createGrading('unrated', 'no-open-accounts');
  const cardCount = listOpenCards(accounts).length;
  return createGrading(gradeValue(unsecuredLoans, 1, 3), 'mix', {
    cardCount,
    unsecuredCount: unsecuredLoans,
    otherCount: openCount - cardCount - unsecuredLoans,
  });
}

function gradeEnquiries({ enquiries, today }: GradingInput): Grading {
  const count = listRecentApplicationDays(enquiries, today).length;
  return createGrading(gradeValue(count, MAX_COMFORTABLE_ENQUIRIES, 4), 'enquiries', { count });
}

export interface RecordAssessment {
  /** The log-odds of default above those of a flawless record. */
  risk: number;
  factors: Factor[];
}

export function assessRecord({ accounts, enquiries }: CreditRecord, today: Day): RecordAssessment {
  const measurements = measureRecord({ accounts, enquiries }, today);
  const input = { accounts, enquiries, measurements, today };
  return {
    risk: sumRisk(measurements),
    factors: [
      { name: 'payment-history', ...gradePaymentHistory(input) },
      { name: 'defaults', ...gradeDefaults(input) },
      { name: 'card-use', ...gradeCardUse(input) },
      { name: 'card-bills', ...gradeCardBills(input) },
      { name: 'enquiries', ...gradeEnquiries(input) },
      { name: 'age', ...gradeAge(input) },
      { name: 'mix', ...gradeMix(input) },
    ],
  };
}
