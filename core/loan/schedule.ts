import { addMonths, type Day } from '../calendar.ts';
import { roundRupees } from '../money.ts';
import { computeExactEmi, toMonthlyRate, type LoanTerms } from './annuity.ts';

/** Each amount is rounded to whole rupees on its own, so a row's parts can differ by ₹1. */
export interface ScheduleRow {
  opening: number;
  principal: number;
  interest: number;
  instalment: number;
  closing: number;
}

export interface DatedScheduleRow extends ScheduleRow {
  /** Starts at 1. */
  instalmentNumber: number;
  dueOn: Day;
}

export function repaymentSchedule(terms: LoanTerms): ScheduleRow[] {
  const monthlyRate = toMonthlyRate(terms.ratePa);
  const exactEmi = computeExactEmi(terms);
  const instalment = roundRupees(exactEmi);
  const rows = new Array<ScheduleRow>(terms.tenureMonths);
  // Iterating backwards from a zero balance shrinks float error; iterating forwards compounds it.
  let closing = 0;
  for (let index = rows.length - 1; index >= 0; index -= 1) {
    const opening = (closing + exactEmi) / (1 + monthlyRate);
    rows[index] = {
      opening: roundRupees(opening),
      principal: roundRupees(opening - closing),
      interest: roundRupees(opening * monthlyRate),
      instalment,
      closing: roundRupees(closing),
    };
    closing = opening;
  }
  return rows;
}

/** Counts from `firstDueOn`, so a short month does not shift later dates: 31 Jan, 28 Feb, 31 Mar. */
function getDueDate(firstDueOn: Day, instalmentNumber: number): Day {
  return addMonths(firstDueOn, instalmentNumber - 1);
}

export function buildDatedSchedule(terms: LoanTerms, firstDueOn: Day): DatedScheduleRow[] {
  return repaymentSchedule(terms).map((row, index) => ({
    ...row,
    instalmentNumber: index + 1,
    dueOn: getDueDate(firstDueOn, index + 1),
  }));
}
