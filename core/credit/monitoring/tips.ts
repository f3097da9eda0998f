import { OWNERSHIP_CAUSES, type AlertCause, type AlertStatus } from './findings.ts';

/** In the order shown to a borrower without alerts. */
export const TIPS = [
  'never-share-codes',
  'mark-copies',
  'lock-aadhaar',
  'check-sims',
  'keep-no-dues',
  'use-auto-pay',
  'update-kyc',
  'ask-lender',
  'report-fraud',
] as const;
export type Tip = (typeof TIPS)[number];

/** The most useful tip first. */
const TIPS_BY_CAUSE: Record<AlertCause, Tip[]> = {
  'new-account': ['ask-lender', 'lock-aadhaar', 'mark-copies'],
  'new-phone': ['check-sims', 'never-share-codes'],
  'new-address': ['lock-aadhaar', 'update-kyc'],
  'new-enquiry': ['ask-lender', 'mark-copies'],
  'name-mismatch': ['update-kyc'],
  'birth-date-mismatch': ['update-kyc'],
  'newly-late': ['use-auto-pay'],
  'closure-mismatch': ['keep-no-dues'],
  'closed-with-balance': ['keep-no-dues'],
  'duplicate-account': [],
  'late-before-opening': [],
};

interface AlertState {
  cause: AlertCause;
  status: AlertStatus;
  isCleared: boolean;
}

/** Denied activity comes first, then the causes of unsettled alerts in TIPS_BY_CAUSE's order. */
export function orderTips(alerts: AlertState[]): Tip[] {
  const unsettledAlerts = alerts.filter(
    ({ status, isCleared }) => !isCleared && (status === 'open' || status === 'disputed'),
  );
  const hasFraud = unsettledAlerts.some(
    ({ cause, status }) => status === 'disputed' && OWNERSHIP_CAUSES.includes(cause),
  );
  const fraudTips: Tip[] = hasFraud ? ['report-fraud'] : [];
  const causeTips = Object.entries(TIPS_BY_CAUSE)
    .filter(([cause]) => unsettledAlerts.some((alert) => alert.cause === cause))
    .flatMap(([, tips]) => tips);
  return [...new Set([...fraudTips, ...causeTips, ...TIPS])];
}
