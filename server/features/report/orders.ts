import { ApiError } from '@app/core/api/errors.ts';
import type { BureauDetails } from '@app/core/api/report.ts';
import { addMonths } from '@app/core/calendar.ts';
import type { Context } from '../../context.ts';
import { prepareQuery, type Placeholders } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables/index.ts';
import type { OrderStatus } from '../../db/tables/report.ts';
import type { BureauChallenge } from '../../ports/bureau-client.ts';
import { getValidOrder, MAX_ORDER_ATTEMPTS, type PullState } from './pull-state.ts';

/** Longer than the bureau's timeout. After a crash the order is free again this much later. */
const LEASE_MS = 40_000;

/** The sole right to call the bureau about one order. */
export interface OrderLease {
  orderId: string;
  expiresAt: string;
  attemptCount: number;
  status: OrderStatus;
  /** False if an earlier request may already have placed this attempt at the bureau. */
  isNewAttempt: boolean;
}

export async function saveBureauDetails(
  { db, keyring }: Context,
  userId: string,
  details: BureauDetails,
): Promise<void> {
  const detailsEncrypted = keyring.encrypt(
    'bureau_customers.detailsEncrypted',
    userId,
    JSON.stringify(details),
  );
  await db
    .insertInto('bureau_customers')
    .values({ userId, detailsEncrypted })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ detailsEncrypted }))
    .execute();
}

const insertOrder = prepareQuery(({ db }, row: Placeholders<Omit<Tables['bureau_orders'], 'id'>>) =>
  db
    .insertInto('bureau_orders')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'month']).doNothing())
    .returning('id'),
);

/**
 * Records this month's order, or takes over the one in `state`. Returns null if another request
 * holds it or has changed it since `state` was read.
 */
export async function leaseOrder(context: Context, state: PullState): Promise<OrderLease | null> {
  const { userId, month, order } = state;
  const validOrder = getValidOrder(state);
  const isNewAttempt = !validOrder || validOrder.status === 'challenge-failed';
  const attemptCount = (order?.attemptCount ?? 0) + (isNewAttempt ? 1 : 0);
  if (attemptCount > MAX_ORDER_ATTEMPTS) {
    throw new ApiError('bureau-attempts-exhausted', { retryOn: addMonths(`${month}-01`, 1) });
  }

  const status = isNewAttempt ? 'open' : validOrder.status;
  const expiresAt = new Date(Date.now() + LEASE_MS).toISOString();
  const row = {
    identityVersion: state.profile.identityVersion,
    attemptCount,
    status,
    challengeEncrypted: null,
    leaseExpiresAt: expiresAt,
  };
  const [leased] = order
    ? await context.db
        .updateTable('bureau_orders')
        .set(row)
        .where((eb) =>
          eb.and({ id: order.id, status: order.status, attemptCount: order.attemptCount }),
        )
        .where((eb) =>
          eb('leaseExpiresAt', 'is', null).or('leaseExpiresAt', '<=', new Date().toISOString()),
        )
        .returning('id')
        .execute()
    : await insertOrder(context, { userId, month, ...row });
  return leased ? { orderId: leased.id, expiresAt, attemptCount, status, isNewAttempt } : null;
}

interface OrderRelease extends Pick<OrderLease, 'orderId' | 'expiresAt' | 'status'> {
  challengeEncrypted: Buffer | null;
}

const updateLeasedOrder = prepareQuery(
  ({ db }, { orderId, expiresAt, ...changes }: Placeholders<OrderRelease>) =>
    db
      .updateTable('bureau_orders')
      .set({ ...changes, leaseExpiresAt: null })
      .where('id', '=', orderId)
      .where('leaseExpiresAt', '=', expiresAt),
);

export async function releaseOrder(
  context: Context,
  { orderId, expiresAt }: OrderLease,
  status: OrderStatus,
  challenge?: BureauChallenge,
): Promise<void> {
  const challengeEncrypted = challenge
    ? context.keyring.encrypt(
        'bureau_orders.challengeEncrypted',
        orderId,
        JSON.stringify(challenge),
      )
    : null;
  await updateLeasedOrder(context, { orderId, expiresAt, status, challengeEncrypted });
}
