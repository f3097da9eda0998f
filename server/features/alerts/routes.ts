import { alertsApi } from '@app/core/api/alerts.ts';
import { runInTransaction } from '../../context.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { rebuildPlan } from '../plan/service.ts';
import { answerAlert, markItem } from './answers.ts';
import { getItemStates, listAlerts } from './queries.ts';

export const alertsRoutes: Route[] = [
  implementEndpoint(alertsApi.listAlerts, (context, { userId }) => listAlerts(context, userId)),
  implementEndpoint(alertsApi.answerAlert, (context, { userId, params, body }) =>
    runInTransaction(context, async (context) => {
      const alert = await answerAlert(context, userId, params.alertId, body.status);
      await rebuildPlan(context, userId);
      return alert;
    }),
  ),
  implementEndpoint(alertsApi.getItemStates, (context, { userId }) =>
    getItemStates(context, userId),
  ),
  implementEndpoint(alertsApi.markItem, (context, { userId, params, body }) =>
    runInTransaction(context, async (context) => {
      await markItem(context, userId, params.itemId, body.isMine);
      await rebuildPlan(context, userId);
      return {};
    }),
  ),
];
