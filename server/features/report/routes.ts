import { reportApi } from '@app/core/api/report.ts';
import { serializeFields } from '../../http/json-text.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { requirePullState, toScoreCheck } from './pull-state.ts';
import { serializeLatestComparison, serializeLatestSnapshot } from './report-replies.ts';
import { confirmNoRecord, respondToChallenge, startScoreCheck } from './score-check-workflow.ts';

export const reportRoutes: Route[] = [
  implementEndpoint(reportApi.getReport, async (context, { userId }) =>
    serializeFields({ snapshot: await serializeLatestSnapshot(context, userId) }),
  ),
  implementEndpoint(reportApi.getReportChanges, async (context, { userId }) =>
    serializeFields({ comparison: await serializeLatestComparison(context, userId) }),
  ),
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
