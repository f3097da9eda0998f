import { isDeepStrictEqual } from 'node:util';
import { findClosureMismatches } from '@app/core/credit/monitoring/claims.ts';
import { checkCorrection } from '@app/core/credit/monitoring/correction.ts';
import { detectFindings } from '@app/core/credit/monitoring/detect.ts';
import { CAUSE_RULES, type Finding } from '@app/core/credit/monitoring/findings.ts';
import { extendKnownItems, NO_KNOWN_ITEMS } from '@app/core/credit/monitoring/known-items.ts';
import { runInTransaction, type Context } from '../../context.ts';
import { deleteMatchedClaims, recheckClaims } from '../closed-loans/service.ts';
import { checkDisputedItems, deleteClosedDisputes, getItemId } from '../disputes/service.ts';
import { sendNotification } from '../notifications/service.ts';
import type { SnapshotEvent } from '../report/service.ts';
import { decryptItem } from './queries.ts';
import { insertAlerts, notifyOfAlerts } from './raise.ts';
import { loadMonitoringState, saveKnownItems, type StoredAlert } from './state.ts';

/** Deletes what monitoring derived from the borrower's reports, except their open disputes. */
export function deleteMonitoringData(context: Context, userId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    for (const table of ['alerts', 'own_report_items', 'known_report_items'] as const) {
      await context.db.deleteFrom(table).where('userId', '=', userId).execute();
    }
    await deleteMatchedClaims(context, userId);
    await deleteClosedDisputes(context, userId);
  });
}

function getAlertKey(itemId: string, { cause, occurrence = '' }: Omit<Finding, 'item'>): string {
  return `${itemId}:${cause}:${occurrence}`;
}

/**
 * Raises an alert for each new finding, and clears or restores the stored alerts as their causes
 * leave the report or return to it. Returns the number of alerts that newly need an answer.
 */
async function reconcileAlerts(
  context: Context,
  { userId, profile, current }: SnapshotEvent,
  findings: Finding[],
  storedAlerts: StoredAlert[],
): Promise<number> {
  const findingsByKey = new Map(
    findings.map((finding) => [getAlertKey(getItemId(context, finding.item), finding), finding]),
  );
  const isStillReported = (alert: StoredAlert): boolean => {
    const { isChange, disputeReason: reason } = CAUSE_RULES[alert.cause];
    if (!isChange) return findingsByKey.has(getAlertKey(alert.itemId, alert));
    const item = decryptItem(context, alert);
    return checkCorrection({ reason, item }, current, profile) !== 'corrected';
  };

  const toggledAlerts = storedAlerts.filter((alert) => alert.isCleared === isStillReported(alert));
  if (toggledAlerts.length > 0) {
    await context.db
      .updateTable('alerts')
      .set((eb) => ({ isCleared: eb.not(eb.ref('isCleared')) }))
      .where(
        'id',
        'in',
        toggledAlerts.map(({ id }) => id),
      )
      .execute();
  }
  const restoredAlerts = toggledAlerts.filter(
    (alert) => alert.isCleared && alert.status === 'open',
  );

  const storedKeys = new Set(storedAlerts.map((alert) => getAlertKey(alert.itemId, alert)));
  const newFindings = [...findingsByKey]
    .filter(([key]) => !storedKeys.has(key))
    .map(([, finding]) => finding);
  return restoredAlerts.length + (await insertAlerts(context, userId, newFindings));
}

async function inviteBaselineReview(
  context: Context,
  { userId, current: { report } }: SnapshotEvent,
): Promise<void> {
  if (report.accounts.length + report.enquiries.length === 0) return;
  await sendNotification(context, userId, {
    template: 'alerts:notifications.baseline',
    subject: { kind: 'report' },
  });
}

/**
 * Checks a new snapshot's alerts, claims and disputes, inside the snapshot's transaction. With no
 * claim, no dispute and no change, it runs one statement.
 */
export async function monitorSnapshot(context: Context, event: SnapshotEvent): Promise<void> {
  const { userId, profile, current: snapshot, previous } = event;
  let state = await loadMonitoringState(context, userId);
  if (snapshot.isBaseline && state.knownItems !== null) {
    // A second baseline follows a change of PAN, so the stored rows describe another report.
    await deleteMonitoringData(context, userId);
    state = await loadMonitoringState(context, userId);
  }
  const claims = state.hasClaims ? await recheckClaims(context, userId, snapshot) : [];
  // The empty report of "no record found" is not evidence that anything was corrected.
  if (!snapshot.hasBureauRecord) return;

  if (state.hasDisputes) await checkDisputedItems(context, event);
  // A PAN that was changed and then restored has its earlier snapshot back, but no known items.
  const knownItems =
    state.knownItems ?? (previous ? extendKnownItems(NO_KNOWN_ITEMS, previous) : NO_KNOWN_ITEMS);
  const findings = [
    ...detectFindings({
      snapshot,
      borrower: { ...profile, mobile: state.mobile },
      isBaseline: snapshot.isBaseline,
      knownItems,
      newEnquiries: event.newEnquiries,
    }),
    ...findClosureMismatches(claims, snapshot.report.accounts),
  ];
  if (snapshot.isBaseline) await inviteBaselineReview(context, event);
  const alertCount = await reconcileAlerts(context, event, findings, state.alerts);
  await notifyOfAlerts(context, userId, alertCount);

  const extendedItems = extendKnownItems(knownItems, snapshot);
  if (!isDeepStrictEqual(extendedItems, state.knownItems)) {
    await saveKnownItems(context, userId, extendedItems);
  }
}
