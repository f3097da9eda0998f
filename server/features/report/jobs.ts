import { ApiError } from '@app/core/api/errors.ts';
import { runInTransaction, type Context } from '../../context.ts';
import { implementJob, implementSweep, type Job } from '../../jobs/job.ts';
import { sendNotification } from '../notifications/service.ts';
import { placeOrder, type Pull } from './bureau-calls.ts';
import { releaseOrder } from './orders.ts';
import {
  findCachedCheck,
  findPullRefusal,
  findPullState,
  getValidOrder,
  type PullState,
} from './pull-state.ts';
import { completePull, runPull } from './pull-workflow.ts';
import { queueDueRefreshes, refreshReportJob } from './refresh-queue.ts';

/** Checked again in the job, because any of it can change while the job waits. */
function canRefreshUnattended(state: PullState): boolean {
  const order = getValidOrder(state);
  return (
    state.profile.isIdentityVerified &&
    findPullRefusal(state) === null &&
    findCachedCheck(state) === null &&
    (order === null || order.status === 'open')
  );
}

async function pullUnattended(context: Context, pull: Pull): Promise<void> {
  const { userId } = pull.state;
  const outcome = await placeOrder(context, pull);
  await runInTransaction(context, async (context) => {
    if (outcome.kind === 'report') {
      await completePull(context, pull, outcome);
      await sendNotification(context, userId, {
        template: 'report:notifications.refreshed',
        subject: { kind: 'report' },
      });
    } else {
      // The questions are fetched when the borrower comes, so that no code expires unseen.
      await releaseOrder(context, pull.lease, 'challenge');
      await sendNotification(context, userId, {
        template: 'report:notifications.challengeWaiting',
        subject: { kind: 'check-score' },
      });
    }
  });
}

async function refreshReport(context: Context, { userId }: { userId: string }): Promise<void> {
  const state = await findPullState(context, userId);
  if (!state || !canRefreshUnattended(state)) return;
  try {
    await runPull(context, state, (pull) => pullUnattended(context, pull));
  } catch (error) {
    const isRefusal = error instanceof ApiError && error.code !== 'bureau-unavailable';
    // A retry within seconds would be refused too. The sweep queues the borrower again tomorrow.
    if (!isRefusal) throw error;
    context.logger.warn({ err: error }, 'monthly refresh refused');
  }
}

export const reportJobs: Job[] = [
  implementSweep('queue-report-refreshes', queueDueRefreshes),
  implementJob(refreshReportJob, refreshReport),
];
