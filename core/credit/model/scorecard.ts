// An additive scorecard. Each characteristic adds risk, in log-odds of default, along a piecewise
// linear curve: `weights[i]` is the risk added from `knots[i]` to `knots[i + 1]`. No weight is
// negative, so every curve is monotone. See docs/credit-model.md.
import type { Day } from '../../calendar.ts';
import type { CreditReport } from '../report.ts';
import {
  countNewAccounts,
  countUnsecuredLoans,
  measureEnquiries,
  measureHistoryMonths,
} from './borrowing.ts';
import {
  computeBillSharePaid,
  listOpenCards,
  measureCardInactivity,
  measureCardUse,
} from './cards.ts';
import { measureDefaults } from './defaults.ts';
import { FITTED_WEIGHTS } from './fitted-weights.ts';
import {
  listLateMonths,
  measureCurrentLateness,
  measureLateMonths,
  measureWorstLateness,
} from './lateness.ts';
import { clampNumber, sumBy } from './numbers.ts';

/** All that the model reads. It holds no name, gender, birth date or address. */
export type CreditRecord = Pick<CreditReport, 'accounts' | 'enquiries'>;

/** Each list runs from the lowest risk to the highest. */
const KNOTS = {
  currentLateness: [0, 30, 60, 180],
  worstLateness: [0, 30, 60, 90, 180],
  lateMonths: [0, 1, 2, 4, 12],
  cardUse: [0.1, 0.3, 0.5, 0.75, 1, 1.25],
  billSharePaid: [1, 0.05, 0],
  cardInactivity: [0.9, 0.99, 1],
  defaults: [0, 1, 3],
  historyMonths: [84, 36, 12, 0],
  newAccounts: [0, 3],
  unsecuredLoans: [1, 5],
  enquiries: [0, 2, 8],
};
export type Characteristic = keyof typeof KNOTS;
export type Measurements = Record<Characteristic, number>;

/** The training data has no column for these characteristics. */
const JUDGED_WEIGHTS = {
  defaults: [1.2, 1],
  historyMonths: [0.15, 0.25, 0.3],
  newAccounts: [0.3],
  unsecuredLoans: [0.3],
  enquiries: [0.2, 0.6],
};
export type FittedCharacteristic = Exclude<Characteristic, keyof typeof JUDGED_WEIGHTS>;

const WEIGHTS: Record<Characteristic, number[]> = { ...FITTED_WEIGHTS, ...JUDGED_WEIGHTS };
const CHARACTERISTICS = Object.keys(KNOTS) as Characteristic[];

export function measureRecord({ accounts, enquiries }: CreditRecord, today: Day): Measurements {
  const lateMonths = listLateMonths(accounts, today);
  const cards = listOpenCards(accounts);
  return {
    currentLateness: measureCurrentLateness(accounts),
    worstLateness: measureWorstLateness(lateMonths),
    lateMonths: measureLateMonths(lateMonths),
    cardUse: measureCardUse(cards),
    billSharePaid: computeBillSharePaid(cards),
    cardInactivity: measureCardInactivity(accounts),
    defaults: measureDefaults(accounts, today),
    historyMonths: measureHistoryMonths(accounts, today),
    newAccounts: countNewAccounts(accounts, today),
    unsecuredLoans: countUnsecuredLoans(accounts),
    enquiries: measureEnquiries(enquiries, today),
  };
}

/** Returns how far `value` has passed through each segment of the curve, from 0 to 1. */
export function computeSegmentShares(characteristic: Characteristic, value: number): number[] {
  const knots = KNOTS[characteristic];
  return knots.slice(1).map((end, index) => {
    const start = knots[index] ?? end;
    return clampNumber((value - start) / (end - start), 0, 1);
  });
}

/** Returns the log-odds of default above those of a flawless record. */
export function sumRisk(measurements: Measurements): number {
  return sumBy(CHARACTERISTICS, (characteristic) =>
    computeSegmentShares(characteristic, measurements[characteristic]).reduce(
      (risk, share, index) => risk + share * (WEIGHTS[characteristic][index] ?? 0),
      0,
    ),
  );
}

export function computeRisk(record: CreditRecord, today: Day): number {
  return sumRisk(measureRecord(record, today));
}
