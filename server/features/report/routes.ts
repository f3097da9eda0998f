import { reportApi } from '@app/core/api/report.ts';
import { getNextRefreshDay } from '@app/core/credit/refresh-date.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { requirePullState, toScoreCheck } from './pull-state.ts';
import { confirmNoRecord, respondToChallenge, startScoreCheck } from './score-check-workflow.ts';
import { compareLatestSnapshots, findLatestSnapshotWithIdentity } from './snapshot-queries.ts';

export const reportRoutes: Route[] = [
  implementEndpoint(reportApi.getReport, async (context, { userId }) => {
    const snapshot = await findLatestSnapshotWithIdentity(context, userId);
    return {
      snapshot: snapshot && { ...snapshot, nextRefreshOn: getNextRefreshDay(snapshot.pulledOn) },
    };
  }),
  implementEndpoint(reportApi.getReportChanges, async (context, { userId }) => ({
    comparison: await compareLatestSnapshots(context, userId),
  })),
  implementEndpoint(reportApi.getScoreCheck, async (context, { userId }) =>
    toScoreCheck(await requirePullState(context, userId)),
  ),
  implementEndpoint(reportApi.startScoreCheck, (context, { userId, body }) =>
    startScoreCheck(context, userId, body),
  ),
  implementEndpoint(reportApi.respondToChallenge, (context, { userId, body }) =>
    respondToChallenge(context, userId, body),
  ),
  implementEndpoint(reportApi.confirmNoRecord, (context, { userId }) =>
    confirmNoRecord(context, userId),
  ),
];
