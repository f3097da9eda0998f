import { countDaysBetween, type Day } from '../../calendar.ts';
import { isCard } from '../codes.ts';
import { getOccurrenceDay, type Finding } from './findings.ts';
import { isSameLender } from './lender-names.ts';

/** An application can wait 30 days in each of its three active statuses. */
const MAX_DAYS_AFTER_APPLYING = 90;

export interface OwnApplication {
  id: string;
  /** The lender's name and its short names at the bureau. */
  lenderNames: string[];
  appliedOn: Day;
  /** Approved or disbursed: only then can an account follow. */
  isApproved: boolean;
}

function canFollow(finding: Finding, application: OwnApplication): boolean {
  const { item } = finding;
  const day = getOccurrenceDay(finding);
  if (day === null || !('lender' in item)) return false;
  if (item.kind === 'account' && !application.isApproved) return false;
  if (isCard({ typeCode: item.kind === 'account' ? item.typeCode : item.purposeCode }))
    return false;
  const dayCount = countDaysBetween(application.appliedOn, day);
  return (
    dayCount >= 0 &&
    dayCount <= MAX_DAYS_AFTER_APPLYING &&
    application.lenderNames.some((name) => isSameLender(name, item.lender))
  );
}

/** Returns the first of `applications` that probably caused a new enquiry or account. */
export function findProbableApplication(
  finding: Finding,
  applications: OwnApplication[],
): OwnApplication | null {
  return applications.find((application) => canFollow(finding, application)) ?? null;
}
