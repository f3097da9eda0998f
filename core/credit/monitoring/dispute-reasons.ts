import { isClosedAccount } from '../obligations.ts';
import type { ReportItem } from './items.ts';

export const DISPUTE_REASONS = [
  'not-mine',
  'already-closed',
  'wrong-balance',
  'paid-on-time',
  'duplicate',
  'wrong-dates',
  'wrong-identity',
  'other',
] as const;
export type DisputeReason = (typeof DISPUTE_REASONS)[number];

export interface DisputedItem {
  reason: DisputeReason;
  item: ReportItem;
}

/** Leaves out a reason that the report already agrees with. */
export function listDisputeReasons(item: ReportItem): DisputeReason[] {
  switch (item.kind) {
    case 'account':
      return [
        'not-mine',
        ...(isClosedAccount(item) ? [] : ['already-closed' as const]),
        'wrong-balance',
        ...(item.lateMonths.length === 0 ? [] : ['paid-on-time' as const]),
        'duplicate',
        'wrong-dates',
        'other',
      ];
    case 'enquiry':
      return ['not-mine', 'duplicate', 'other'];
    case 'address':
    case 'phone':
      return ['not-mine'];
    case 'name':
    case 'birth-date':
      return ['wrong-identity'];
  }
}

/** The lender to write to about fraud. An address or phone on file names none. */
export function findDefraudedLender(reason: DisputeReason, item: ReportItem): string | null {
  return reason === 'not-mine' && 'lender' in item ? item.lender : null;
}
