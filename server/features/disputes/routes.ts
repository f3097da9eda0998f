import { disputesApi } from '@app/core/api/disputes.ts';
import { getToday, runInTransaction } from '../../context.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { receiveUpload } from '../../http/upload.ts';
import { cancelItemDispute, disputeItem } from '../alerts/service.ts';
import { requireConsent } from '../consents/service.ts';
import { rebuildPlan } from '../plan/service.ts';
import { setOwnFiling } from './filing.ts';
import { renderLetter } from './letters.ts';
import { addProof, readProof, removeProof } from './proofs.ts';
import { getDispute, listDisputes } from './queries.ts';

export const disputesRoutes: Route[] = [
  implementEndpoint(disputesApi.listDisputes, async (context, { userId }) => ({
    disputes: await listDisputes(context, userId),
  })),
  implementEndpoint(disputesApi.getDispute, async (context, { userId, params }) => ({
    dispute: await getDispute(context, userId, params.disputeId),
    today: getToday(context),
  })),
  implementEndpoint(disputesApi.raiseDispute, (context, { userId, body }) =>
    runInTransaction(context, async (context) => {
      const disputeId = await disputeItem(context, userId, body);
      await rebuildPlan(context, userId);
      return getDispute(context, userId, disputeId);
    }),
  ),
  implementEndpoint(disputesApi.cancelDispute, (context, { userId, params }) =>
    runInTransaction(context, async (context) => {
      await cancelItemDispute(context, userId, params.disputeId);
      await rebuildPlan(context, userId);
      return {};
    }),
  ),
  implementEndpoint(disputesApi.recordOwnFiling, (context, { userId, params, body }) =>
    runInTransaction(context, async (context) => {
      await setOwnFiling(context, userId, params.disputeId, body);
      await rebuildPlan(context, userId);
      return {};
    }),
  ),
  implementEndpoint(disputesApi.removeOwnFiling, (context, { userId, params }) =>
    runInTransaction(context, async (context) => {
      await setOwnFiling(context, userId, params.disputeId, null);
      await rebuildPlan(context, userId);
      return {};
    }),
  ),
  implementEndpoint(disputesApi.downloadDisputeLetter, (context, { userId, params, query }) =>
    renderLetter(context, userId, { ...params, ...query }),
  ),
  implementEndpoint(disputesApi.uploadProof, async (context, { userId, params, http }) => {
    const { id } = await getDispute(context, userId, params.disputeId);
    await requireConsent(context, userId, 'data-use');
    await receiveUpload(http, (bytes) => addProof(context, userId, id, bytes));
    return {};
  }),
  implementEndpoint(disputesApi.downloadProof, (context, { userId, params }) =>
    readProof(context, userId, params),
  ),
  implementEndpoint(disputesApi.removeProof, async (context, { userId, params }) => {
    await removeProof(context, userId, params);
    return {};
  }),
];
