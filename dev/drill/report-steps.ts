import { setTimeout as sleep } from 'node:timers/promises';
import { reportApi, type ScoreCheck } from '@app/core/api/report.ts';
import { addMonths, toMonth } from '@app/core/calendar.ts';
import { refreshReportJob } from '@app/server/features/report/refresh-queue.ts';
import { enqueueJob } from '@app/server/jobs/job.ts';
import { answerChallenge, SAMPLE_BUREAU_DETAILS } from '../borrowers/steps/report.ts';
import type { JourneyContext } from './journey-context.ts';
import { RETRY_INTERVAL_MS } from './retrying-client.ts';

const MAX_REFRESH_DELAY_MS = 100;

/** Starts with two concurrent requests, as from a double tap, which reach both API processes. */
export async function pullReport(journey: JourneyContext): Promise<void> {
  const { cluster, client, record, signal } = journey;
  const startCheck = (): Promise<ScoreCheck> =>
    client.call(reportApi.startScoreCheck, { body: { details: SAMPLE_BUREAU_DETAILS } });

  await Promise.all([startCheck(), startCheck()]);
  let check = await client.call(reportApi.getScoreCheck);
  while (check.status !== 'completed') {
    if (check.status === 'challenge') {
      const code = cluster.standIns.inbox.getLatestCode(record.mobile);
      check = await answerChallenge(client, check.questions, [code]);
    } else {
      await sleep(RETRY_INTERVAL_MS, undefined, { signal });
      check = await startCheck();
    }
  }
}

/** The production clock cannot be moved, so the first pull is dated a month earlier instead. */
async function backdatePull({ cluster, record }: JourneyContext, userId: string): Promise<void> {
  const { db, standIns } = cluster;
  const pulledOn = addMonths(standIns.clock.getToday(), -1);
  const month = toMonth(pulledOn);
  await db.updateTable('snapshots').set({ month, pulledOn }).where('userId', '=', userId).execute();
  await db.updateTable('bureau_orders').set({ month }).where('userId', '=', userId).execute();
  standIns.bureau.backdateOrder(record.pan);
  record.firstMonthOrderCount = standIns.bureau.countOrders(record.pan);
}

/** Races the monthly job against the borrower's own refresh. */
export async function refreshReport(journey: JourneyContext, userId: string): Promise<void> {
  await backdatePull(journey, userId);
  await enqueueJob(journey.cluster, refreshReportJob, { userId });
  await sleep(journey.random.pickInteger(0, MAX_REFRESH_DELAY_MS));
  await pullReport(journey);
}
