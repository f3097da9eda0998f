// The queue of what each lender has yet to receive. Call these under the borrower's lock.
import type { DeliveryKind, DeliveryStatus } from '@app/core/api/applications.ts';
import { z } from 'zod';
import { getNow, type Context } from '../../context.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';

/** Its attempts cover our own faults. A lender's failures are counted on the outbox row. */
export const deliverToLenderJob = defineJobType({
  name: 'deliver-to-lender',
  payloadSchema: z.object({ applicationId: z.string() }),
  maxAttempts: 25,
});

/** Bounds the delivery slots that a hanging lender can occupy, across all workers. */
export const QUEUES_PER_LENDER = 2;

export const UNDELIVERED_STATUSES: DeliveryStatus[] = ['pending', 'failed'];

/** What a borrower sees of an item. */
export const DELIVERY_COLUMNS = ['status', 'failureCount'] as const;

export interface OutboxItem {
  id: string;
  applicationId: string;
  kind: DeliveryKind;
}

interface DeliveryFilter {
  applicationId: string;
  id?: string;
  kind?: DeliveryKind;
}

/** An application always maps to the same queue, which serialises its jobs. */
async function getQueueName({ db }: Context, applicationId: string): Promise<string> {
  const { lenderId } = await db
    .selectFrom('applications')
    .select('lenderId')
    .where('id', '=', applicationId)
    .executeTakeFirstOrThrow();
  const queueIndex = parseInt(applicationId.slice(0, 8), 16) % QUEUES_PER_LENDER;
  return `${deliverToLenderJob.name}:${lenderId}:${queueIndex}`;
}

export async function scheduleDelivery(
  context: Context,
  applicationId: string,
  delaySeconds = 0,
): Promise<void> {
  return enqueueJob(
    context,
    deliverToLenderJob,
    { applicationId },
    {
      runAt: delaySeconds > 0 ? new Date(Date.now() + delaySeconds * 1000) : undefined,
      jobKey: `${deliverToLenderJob.name}:${applicationId}`,
      queueName: await getQueueName(context, applicationId),
    },
  );
}

async function hasItemWithStatus(
  { db }: Context,
  applicationId: string,
  status: DeliveryStatus,
): Promise<boolean> {
  const item = await db
    .selectFrom('lender_deliveries')
    .select('id')
    .where((eb) => eb.and({ applicationId, status }))
    .limit(1)
    .executeTakeFirst();
  return item !== undefined;
}

export async function enqueueDelivery(
  context: Context,
  item: { applicationId: string; kind: DeliveryKind; messageId?: number },
): Promise<void> {
  // A pending item already has a job, and replacing that job would cut its backoff short.
  const hasJob = await hasItemWithStatus(context, item.applicationId, 'pending');
  await context.db
    .insertInto('lender_deliveries')
    .values({ ...item, createdAt: getNow(context) })
    .execute();
  if (!hasJob) await scheduleDelivery(context, item.applicationId);
}

/** Gives `status` to the rows that match `filter` and have one of `fromStatuses`. */
export async function setDeliveryStatus(
  { db }: Context,
  filter: DeliveryFilter,
  status: DeliveryStatus,
  fromStatuses = UNDELIVERED_STATUSES,
): Promise<void> {
  await db
    .updateTable('lender_deliveries')
    .set((eb) => ({ status, version: eb('version', '+', 1) }))
    .$if(status === 'pending', (query) => query.set({ failureCount: 0 }))
    .where((eb) => eb.and(filter))
    .where('status', 'in', fromStatuses)
    .execute();
}

/** Starts a fresh series of attempts at once. */
export async function requeueDeliveries(context: Context, filter: DeliveryFilter): Promise<void> {
  await setDeliveryStatus(context, filter, 'pending');
  await scheduleDelivery(context, filter.applicationId);
}

/** For the borrower, who can restart the attempts only once they have run out. */
export async function requeueAfterFailure(context: Context, applicationId: string): Promise<void> {
  if (await hasItemWithStatus(context, applicationId, 'failed')) {
    await requeueDeliveries(context, { applicationId });
  }
}

/** Covers an item that was cancelled while in flight, since the lender has it all the same. */
export async function markDelivered(
  context: Context,
  filter: DeliveryFilter & { kind: DeliveryKind },
): Promise<void> {
  await setDeliveryStatus(context, filter, 'delivered', [...UNDELIVERED_STATUSES, 'cancelled']);
  if (filter.kind === 'application') {
    await context.db
      .updateTable('applications')
      .set({ deliveredAt: getNow(context), applicantEncrypted: null })
      .where('id', '=', filter.applicationId)
      .where('deliveredAt', 'is', null)
      .execute();
  }
}

/** True once the application may have reached the lender, even if no attempt was acknowledged. */
export async function wasApplicationAttempted(
  { db }: Context,
  applicationId: string,
): Promise<boolean> {
  const { wasAttempted } = await db
    .selectFrom('lender_deliveries')
    .select('wasAttempted')
    .where('applicationId', '=', applicationId)
    .where('kind', '=', 'application')
    .executeTakeFirstOrThrow();
  return wasAttempted;
}
