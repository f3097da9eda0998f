// The endings that are ours and not the lender's: withdrawal and expiry.
import { ApiError } from '@app/core/api/errors.ts';
import { APPLICATION_EXPIRY_DAYS, isLegalMove } from '@app/core/applications/status.ts';
import { DAY_MS } from '@app/core/calendar.ts';
import { runInTransaction, type Context } from '../../context.ts';
import { hasConsent, withdrawConsent } from '../consents/service.ts';
import { lockBorrower } from '../profile/service.ts';
import { enqueueDelivery, setDeliveryStatus, wasApplicationAttempted } from './outbox.ts';
import {
  getConsentScope,
  HAS_ACTIVE_STATUS,
  lockApplication,
  moveApplication,
  notifyBorrower,
  runOnApplication,
  type ApplicationKey,
  type LockedApplication,
} from './store.ts';

const EXPIRY_BATCH_SIZE = 500;

/** Cancels all that is unsent, and tells the lender unless it never heard of the application. */
async function closeApplication(
  context: Context,
  application: LockedApplication,
  status: 'withdrawn' | 'expired',
): Promise<void> {
  const applicationId = application.id;
  await moveApplication(context, application, [status], { applicantEncrypted: null });
  await setDeliveryStatus(context, { applicationId }, 'cancelled');
  if (await wasApplicationAttempted(context, applicationId)) {
    const kind = status === 'withdrawn' ? 'withdrawal' : 'expiry';
    await enqueueDelivery(context, { applicationId, kind });
  }
}

async function endConsent(context: Context, application: LockedApplication): Promise<void> {
  const scope = getConsentScope(application);
  if (await hasConsent(context, application.userId, scope)) {
    await withdrawConsent(context, application.userId, scope);
  }
}

/** Withdraws the application if its status allows that, and otherwise cancels its unsent messages. */
export async function stopSharing(context: Context, application: LockedApplication): Promise<void> {
  if (isLegalMove(application.status, 'withdrawn')) {
    await closeApplication(context, application, 'withdrawn');
    await endConsent(context, application);
  } else {
    await setDeliveryStatus(
      context,
      { applicationId: application.id, kind: 'message' },
      'cancelled',
    );
  }
}

/** Succeeds for an application that is already withdrawn, so that a retry is safe. */
export function withdrawApplication(context: Context, key: ApplicationKey): Promise<void> {
  return runOnApplication(context, key, async (context, application) => {
    const { status } = application;
    if (status === 'withdrawn') return;
    if (!isLegalMove(status, 'withdrawn')) throw new ApiError('application-not-withdrawable');
    await stopSharing(context, application);
  });
}

/** Withdraws the consent to share with one application's lender, whatever its status. */
export function withdrawSharingConsent(context: Context, key: ApplicationKey): Promise<void> {
  return runOnApplication(context, key, async (context, application) => {
    await stopSharing(context, application);
    await endConsent(context, application);
  });
}

/** For deletion and the end of data-use consent: withdraws all that can be, and cancels the unsent. */
export function withdrawAllApplications(context: Context, userId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockBorrower(context, userId);
    const keys = await context.db
      .selectFrom('applications')
      .select('id')
      .where('userId', '=', userId)
      .where('status', 'not in', ['withdrawn', 'expired'])
      .execute();
    for (const key of keys) await runOnApplication(context, key, stopSharing);
  });
}

function expireApplication(context: Context, key: ApplicationKey, cutoff: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    // A webhook, a withdrawal or a purge may have come first.
    const application = await lockApplication(context, key);
    if (!application || application.updatedAt > cutoff) return;
    if (!isLegalMove(application.status, 'expired')) return;
    await closeApplication(context, application, 'expired');
    await notifyBorrower(context, application, 'expired');
  });
}

export async function expireApplications(context: Context): Promise<void> {
  const cutoffMs = context.ports.clock.now().getTime() - APPLICATION_EXPIRY_DAYS * DAY_MS;
  const cutoff = new Date(cutoffMs).toISOString();
  let keys: ApplicationKey[];
  do {
    keys = await context.db
      .selectFrom('applications')
      .select('id')
      .where(HAS_ACTIVE_STATUS)
      .where('updatedAt', '<=', cutoff)
      .limit(EXPIRY_BATCH_SIZE)
      .execute();
    for (const key of keys) await expireApplication(context, key, cutoff);
  } while (keys.length === EXPIRY_BATCH_SIZE);
}
