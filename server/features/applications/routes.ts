import { applicationsApi } from '@app/core/api/applications.ts';
import { lenderProtocolApi } from '@app/core/api/lender-protocol.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { withdrawApplication } from './closure.ts';
import { getApplication } from './details.ts';
import { getThread, markMessagesRead, sendMessage } from './messages.ts';
import { requeueAfterFailure } from './outbox.ts';
import { previewApplication } from './preview.ts';
import { runOnApplication, type BorrowerApplicationKey } from './store.ts';
import { submitApplication } from './submission.ts';
import { listApplications } from './summaries.ts';
import { receiveWebhook } from './webhooks.ts';

function getKey(request: {
  userId: string;
  params: { applicationId: string };
}): BorrowerApplicationKey {
  return { id: request.params.applicationId, userId: request.userId };
}

export const applicationsRoutes: Route[] = [
  implementEndpoint(applicationsApi.previewApplication, (context, { userId, params }) =>
    previewApplication(context, userId, params.offerId),
  ),
  implementEndpoint(applicationsApi.submitApplication, async (context, { userId, body }) => {
    const id = await submitApplication(context, userId, body.offerId);
    return getApplication(context, { id, userId });
  }),
  implementEndpoint(applicationsApi.listApplications, (context, { userId, query }) =>
    listApplications(context, userId, query.pageIndex),
  ),
  implementEndpoint(applicationsApi.getApplication, (context, request) =>
    getApplication(context, getKey(request)),
  ),
  implementEndpoint(applicationsApi.withdrawApplication, async (context, request) => {
    await withdrawApplication(context, getKey(request));
    return getApplication(context, getKey(request));
  }),
  implementEndpoint(applicationsApi.retryDeliveries, async (context, request) => {
    await runOnApplication(context, getKey(request), (context, { id }) =>
      requeueAfterFailure(context, id),
    );
    return {};
  }),
  implementEndpoint(applicationsApi.getThread, (context, request) =>
    getThread(context, getKey(request)),
  ),
  implementEndpoint(applicationsApi.sendMessage, async (context, request) => {
    await sendMessage(context, getKey(request), request.body);
    return getThread(context, getKey(request));
  }),
  implementEndpoint(applicationsApi.markMessagesRead, async (context, request) => {
    await markMessagesRead(context, getKey(request), request.body.toId);
    return {};
  }),
  implementEndpoint(lenderProtocolApi.receiveLenderEvent, async (context, { params, http }) => {
    const webhook = {
      headers: http.req.header(),
      body: new Uint8Array(await http.req.arrayBuffer()),
    };
    return { outcome: await receiveWebhook(context, params.lenderId, webhook) };
  }),
];
