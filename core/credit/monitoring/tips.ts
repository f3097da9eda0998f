import type { AlertCause, AlertStatus } from './findings.ts';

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

const FRAUD_CAUSES: AlertCause[] = ['new-account', 'new-phone', 'new-address', 'new-enquiry'];

/** Denied activity comes first, then the causes of unsettled alerts in TIPS_BY_CAUSE's order. */
export function orderTips(alerts: { cause: AlertCause; status: AlertStatus }[]): Tip[] {
  const hasFraud = alerts.some(
    ({ cause, status }) => status === 'disputed' && FRAUD_CAUSES.includes(cause),
  );
  const activeCauses = new Set<string>(
    alerts
      .filter(({ status }) => status === 'open' || status === 'disputed')
      .map(({ cause }) => cause),
  );
  const relevantTips = Object.entries(TIPS_BY_CAUSE)
    .filter(([cause]) => activeCauses.has(cause))
    .flatMap(([, tips]) => tips);
  return [
    ...new Set<Tip>([...(hasFraud ? ['report-fraud' as const] : []), ...relevantTips, ...TIPS]),
  ];
}
