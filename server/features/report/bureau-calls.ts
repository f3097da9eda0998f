import { toMonth } from '@app/core/calendar.ts';
import type { Context } from '../../context.ts';
import type { BureauOutcome, BureauSession } from '../../ports/bureau-client.ts';
import { recordDisclosure } from '../consents/service.ts';
import { leaseOrder, type OrderLease } from './orders.ts';
import { requireCustomer, type PullState } from './pull-state.ts';
import { findLatestSnapshot } from './snapshot-queries.ts';

/** One request's or job's turn at the bureau. */
export interface Pull {
  state: PullState;
  lease: OrderLease;
  session: BureauSession;
}

/** Returns null if another request or job has the order. The caller must release the lease. */
export async function beginPull(context: Context, state: PullState): Promise<Pull | null> {
  requireCustomer(state);
  const lease = await leaseOrder(context, state);
  // An edited identity gets a new key, so it inherits no challenge that the old one passed.
  const clientKey = `${state.userId}-${state.profile.identityVersion}`;
  return lease && { state, lease, session: context.ports.bureauClient.openSession(clientKey) };
}

/** The bureau keeps serving the report of an earlier order until it has accepted a new one. */
async function isFromEarlierOrder(
  context: Context,
  { userId, month }: PullState,
  outcome: BureauOutcome,
): Promise<boolean> {
  if (outcome.kind !== 'report') return false;
  if (outcome.createdOn !== null) return toMonth(outcome.createdOn) < month;
  const latestSnapshot = await findLatestSnapshot(context, userId);
  return outcome.report.controlNumber === latestSnapshot?.report.controlNumber;
}

/** Places the order, unless an earlier request whose reply was lost has already placed it. */
export async function placeOrder(
  context: Context,
  { state, lease, session }: Pull,
): Promise<BureauOutcome> {
  if (lease.status === 'challenge') return { kind: 'authentication-required' };
  const outcome = lease.isNewAttempt ? null : await session.findOrder();
  if (outcome && !(await isFromEarlierOrder(context, state, outcome))) return outcome;

  await recordDisclosure(context, state.userId, {
    recipientKind: 'bureau',
    recipientName: 'TransUnion CIBIL',
    fields: ['name', 'birth-date', 'gender', 'pan', 'mobile', 'email', 'address', 'pincode'],
    idempotencyKey: `bureau-order:${lease.orderId}:${lease.attemptCount}`,
  });
  return session.orderReport(
    requireCustomer(state),
    state.profile.isIdentityVerified ? 'refresh' : 'first',
  );
}
