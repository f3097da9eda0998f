import type { Day } from '../../calendar.ts';
import type { DisputedItem, DisputeReason } from './dispute-reasons.ts';
import { getLateMonths, type ReportItem } from './items.ts';

export const ALERT_KINDS = [
  'new-enquiry',
  'new-account',
  'new-contact',
  'closure-mismatch',
  'report-error',
] as const;
type AlertKind = (typeof ALERT_KINDS)[number];

export const ALERT_STATUSES = ['open', 'confirmed', 'disputed', 'dismissed'] as const;
export type AlertStatus = (typeof ALERT_STATUSES)[number];

interface CauseRule {
  kind: AlertKind;
  /** The reason of the dispute that "Not me" raises. */
  disputeReason: DisputeReason;
  /** A change is found once, when it happens. Any other cause is found for as long as it lasts. */
  isChange: boolean;
}

export const CAUSE_RULES = {
  'new-enquiry': { kind: 'new-enquiry', disputeReason: 'not-mine', isChange: true },
  'new-account': { kind: 'new-account', disputeReason: 'not-mine', isChange: true },
  'new-address': { kind: 'new-contact', disputeReason: 'not-mine', isChange: true },
  'new-phone': { kind: 'new-contact', disputeReason: 'not-mine', isChange: true },
  'newly-late': { kind: 'report-error', disputeReason: 'paid-on-time', isChange: true },
  'closure-mismatch': {
    kind: 'closure-mismatch',
    disputeReason: 'already-closed',
    isChange: false,
  },
  'duplicate-account': { kind: 'report-error', disputeReason: 'duplicate', isChange: false },
  'closed-with-balance': { kind: 'report-error', disputeReason: 'wrong-balance', isChange: false },
  'late-before-opening': { kind: 'report-error', disputeReason: 'wrong-dates', isChange: false },
  'name-mismatch': { kind: 'report-error', disputeReason: 'wrong-identity', isChange: false },
  'birth-date-mismatch': { kind: 'report-error', disputeReason: 'wrong-identity', isChange: false },
} as const satisfies Record<string, CauseRule>;

export type AlertCause = keyof typeof CAUSE_RULES;
export const ALERT_CAUSES = Object.keys(CAUSE_RULES) as AlertCause[];

/** The causes that ask "was this you?", and so can mean fraud. */
export const OWNERSHIP_CAUSES = ALERT_CAUSES.filter(
  (cause) => CAUSE_RULES[cause].disputeReason === 'not-mine',
);

/** Something in a report that deserves one alert. */
export interface Finding {
  cause: AlertCause;
  item: ReportItem;
  /** Distinguishes findings with the same cause and item, such as two runs of late payments. */
  occurrence?: string;
}

/** The date of a new enquiry or the opening date of a new account. Null for other causes. */
export function getOccurrenceDay({ cause, item }: Finding): Day | null {
  if (item.kind === 'enquiry') return item.date;
  return item.kind === 'account' && cause === 'new-account' ? item.openedOn : null;
}

/** Whether a dispute of the finding's item answers it. Denying the item answers every finding. */
export function isCoveredByDispute({ cause, item }: Finding, dispute: DisputedItem): boolean {
  if (dispute.reason === 'not-mine') return true;
  if (dispute.reason !== CAUSE_RULES[cause].disputeReason) return false;
  if (cause !== 'newly-late') return true;
  return getLateMonths(item).some((month) => getLateMonths(dispute.item).includes(month));
}
