import { randomUUID } from 'node:crypto';
import type { Claim } from '@app/core/api/closed-loans.ts';
import { toDay } from '@app/core/calendar.ts';
import { findClosureMismatches } from '@app/core/credit/monitoring/claims.ts';
import {
  getOccurrenceDay,
  isCoveredByDispute,
  type Finding,
} from '@app/core/credit/monitoring/findings.ts';
import {
  findProbableApplication,
  type OwnApplication,
} from '@app/core/credit/monitoring/own-application.ts';
import type { CreditReport } from '@app/core/credit/report.ts';
import { getNow, type Context } from '../../context.ts';
import { insertRows } from '../../db/insert-rows.ts';
import { getItemId, listOpenDisputes } from '../disputes/service.ts';
import { sendNotification } from '../notifications/service.ts';

const ALERTS_PER_STATEMENT = 200;

/** Only the applications that reached their lender, newest first. */
async function listOwnApplications({ db }: Context, userId: string): Promise<OwnApplication[]> {
  const rows = await db
    .selectFrom('applications')
    .innerJoin('lenders', 'lenders.id', 'lenderId')
    .select(['applications.id', 'status', 'submittedAt', 'name', 'bureauNames'])
    .where('userId', '=', userId)
    .where('deliveredAt', 'is not', null)
    .orderBy('submittedAt', 'desc')
    .execute();
  return rows.map(({ id, status, submittedAt, name, bureauNames }) => ({
    id,
    lenderNames: [name, ...bureauNames],
    appliedOn: toDay(submittedAt),
    isApproved: status === 'approved' || status === 'disbursed',
  }));
}

/** A finding that an open dispute covers needs no answer. Returns the number of those that do. */
export async function insertAlerts(
  context: Context,
  userId: string,
  findings: Finding[],
): Promise<number> {
  if (findings.length === 0) return 0;
  const applications = await listOwnApplications(context, userId);
  const openDisputes = await listOpenDisputes(context, userId);
  const createdAt = getNow(context);

  const rows = findings.map((finding, findingIndex) => {
    const { cause, item, occurrence = '' } = finding;
    const id = randomUUID();
    const itemId = getItemId(context, item);
    const dispute = openDisputes.find(
      (dispute) => dispute.itemId === itemId && isCoveredByDispute(finding, dispute),
    );
    return {
      id,
      userId,
      cause,
      itemId,
      occurrence,
      itemEncrypted: context.keyring.encrypt('alerts.itemEncrypted', id, JSON.stringify(item)),
      occurredOn: getOccurrenceDay(finding),
      applicationId: findProbableApplication(finding, applications)?.id ?? null,
      status: dispute ? ('disputed' as const) : ('open' as const),
      disputeId: dispute?.id ?? null,
      createdAt,
      findingIndex,
    };
  });
  await insertRows(context.db, 'alerts', rows, ALERTS_PER_STATEMENT);
  return rows.filter(({ status }) => status === 'open').length;
}

export async function notifyOfAlerts(
  context: Context,
  userId: string,
  alertCount: number,
): Promise<void> {
  if (alertCount === 0) return;
  await sendNotification(context, userId, {
    template: `alerts:notifications.${alertCount === 1 ? 'raised' : 'raisedSeveral'}`,
    params: { alertCount },
    subject: { kind: 'alerts' },
  });
}

/** Does nothing unless the new `claim` is a mismatch. */
export async function raiseClosureAlert(
  context: Context,
  userId: string,
  claim: Claim,
  report: CreditReport,
): Promise<void> {
  const findings = findClosureMismatches([claim], report.accounts);
  await notifyOfAlerts(context, userId, await insertAlerts(context, userId, findings));
}

export async function deleteClosureAlert(
  { db }: Context,
  userId: string,
  accountId: string,
): Promise<void> {
  await db
    .deleteFrom('alerts')
    .where((eb) => eb.and({ userId, itemId: accountId, cause: 'closure-mismatch' }))
    .execute();
}
