import type { Consent } from './api/consents.ts';
import { isLegalMove } from './applications/status.ts';

/** Whether ending this consent also withdraws its application, which cannot be undone. */
export function hasWithdrawableApplication({ application }: Pick<Consent, 'application'>): boolean {
  return application !== null && isLegalMove(application.status, 'withdrawn');
}

/** A withdrawn or expired application has nothing left to share, so it takes a new application. */
export function canGrantAgain({ application }: Pick<Consent, 'application'>): boolean {
  return application?.status !== 'withdrawn' && application?.status !== 'expired';
}
