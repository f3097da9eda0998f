import { RENEWAL_WINDOW_DAYS, type Consent } from '@app/core/api/consents.ts';
import { ApiError } from '@app/core/api/errors.ts';
import type { ConsentOverview } from '@app/core/api/privacy.ts';
import { addDays } from '@app/core/calendar.ts';
import { canGrantAgain } from '@app/core/consents.ts';
import { getToday, runInTransaction, type Context } from '../../context.ts';
import { withdrawAllApplications, withdrawSharingConsent } from '../applications/service.ts';
import {
  grantConsent,
  hasConsent,
  listConsents,
  requireConsent,
  withdrawConsent,
  type AccountPurpose,
} from '../consents/service.ts';
import { deleteOfferSearch } from '../offers/service.ts';
import { lockBorrower } from '../profile/service.ts';

/** Only old consents for lenders fall beyond it, and the export holds those. */
const MAX_LISTED_CONSENT_COUNT = 200;

function getDisplayRank({ purpose, status }: Consent): number {
  if (purpose === 'bureau') return 0;
  if (purpose === 'data-use') return 1;
  return status === 'granted' ? 2 : 3;
}

function compareConsents(first: Consent, second: Consent): number {
  return (
    getDisplayRank(first) - getDisplayRank(second) ||
    second.recordedAt.localeCompare(first.recordedAt)
  );
}

export async function getConsentOverview(
  context: Context,
  userId: string,
): Promise<ConsentOverview> {
  const allConsents = await listConsents(context, userId);
  const consents = allConsents.toSorted(compareConsents).slice(0, MAX_LISTED_CONSENT_COUNT);
  const lapsesOn = consents.find(({ purpose }) => purpose === 'bureau')?.lapsesOn;
  if (!lapsesOn) return { consents, isRenewalDue: false, reportsDeletedOn: null };

  const today = getToday(context);
  const hasEnded = lapsesOn <= today;
  const reportsDeletedOn = addDays(lapsesOn, context.settings.REPORT_RETENTION_DAYS);
  return {
    consents,
    isRenewalDue: !hasEnded && lapsesOn <= addDays(today, RENEWAL_WINDOW_DAYS),
    reportsDeletedOn: hasEnded && today < reportsDeletedOn ? reportsDeletedOn : null,
  };
}

/** Does nothing to a consent that has ended, so that a repeat cannot postpone the reports' deletion. */
export function withdrawAccountConsent(
  context: Context,
  userId: string,
  purpose: AccountPurpose,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockBorrower(context, userId);
    if (!(await hasConsent(context, userId, { purpose }))) return;
    await withdrawConsent(context, userId, { purpose });
    if (purpose === 'data-use') {
      await withdrawAllApplications(context, userId);
      await deleteOfferSearch(context, userId);
    }
  });
}

function restoreSharingConsent(
  context: Context,
  userId: string,
  applicationId: string,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockBorrower(context, userId);
    const consents = await listConsents(context, userId);
    const consent = consents.find((candidate) => candidate.applicationId === applicationId);
    if (!consent?.recipientName) throw new ApiError('not-found');
    if (!canGrantAgain(consent)) throw new ApiError('sharing-ended');
    await requireConsent(context, userId, 'data-use');
    if (consent.status === 'granted') return;
    const { recipientName } = consent;
    await grantConsent(context, userId, {
      purpose: 'lender-sharing',
      applicationId,
      recipientName,
    });
  });
}

export function setSharingConsent(
  context: Context,
  userId: string,
  { applicationId, isGranted }: { applicationId: string; isGranted: boolean },
): Promise<void> {
  return isGranted
    ? restoreSharingConsent(context, userId, applicationId)
    : withdrawSharingConsent(context, { id: applicationId, userId });
}
