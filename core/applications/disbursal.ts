import type { Disbursal } from '../api/applications.ts';
import type { DisbursalEvent } from '../api/lender-protocol.ts';
import { addDays, countDaysBetween, type Day } from '../calendar.ts';
import { roundRupees } from '../money.ts';

/** In rupees. A lender may round its charges differently. */
const ROUNDING_TOLERANCE = 2;
const MAX_DAYS_TO_FIRST_DUE = 120;

/** A lender may report the amount before or after its upfront charges. */
export function isAgreedDisbursal(
  disbursedAmount: number,
  offer: { amount: number; netDisbursed: number },
): boolean {
  return (
    disbursedAmount >= offer.netDisbursed - ROUNDING_TOLERANCE && disbursedAmount <= offer.amount
  );
}

interface DisbursalFacts {
  submittedOn: Day;
  today: Day;
  firstInstalmentAfterDays: number;
}

type RecordedDisbursal = Pick<Disbursal, 'disbursedAmount' | 'disbursedOn' | 'firstDueOn'>;

/** Replaces a missing or impossible date, because a disbursal is never refused. */
export function readDisbursal(
  { disbursedAmount, disbursedOn: reportedOn, firstDueOn }: DisbursalEvent,
  { submittedOn, today, firstInstalmentAfterDays }: DisbursalFacts,
): RecordedDisbursal {
  const disbursedOn =
    reportedOn && reportedOn >= submittedOn && reportedOn <= today ? reportedOn : today;
  const isPlausibleDueDay =
    firstDueOn &&
    firstDueOn > disbursedOn &&
    firstDueOn <= addDays(disbursedOn, MAX_DAYS_TO_FIRST_DUE);
  return {
    disbursedAmount: roundRupees(disbursedAmount),
    disbursedOn,
    firstDueOn: isPlausibleDueDay ? firstDueOn : addDays(disbursedOn, firstInstalmentAfterDays),
  };
}

/** Returns the last day of the period. The day of disbursal does not count toward it. */
export function getCoolingOffEnd(disbursedOn: Day, coolingOffDays: number): Day {
  return addDays(disbursedOn, coolingOffDays);
}

export function describeDisbursal(
  disbursal: RecordedDisbursal,
  coolingOffDays: number,
  today: Day,
): Disbursal {
  const coolingOffEndsOn = getCoolingOffEnd(disbursal.disbursedOn, coolingOffDays);
  return {
    ...disbursal,
    coolingOffEndsOn,
    coolingOffDaysLeft: countDaysBetween(today, coolingOffEndsOn),
  };
}
