import { buildPath } from '@app/core/api/endpoint.ts';
import { lenderProtocolApi } from '@app/core/api/lender-protocol.ts';
import { staffLendersApi, type LenderCredentials } from '@app/core/api/staff-lenders.ts';
import { runInTransaction, type Context } from '../../context.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { appendAuditEntry } from '../staff/service.ts';
import {
  addLender,
  editLender,
  listLenderSettings,
  listQuoteStats,
  matchTrialProfile,
  rotateLenderSecret,
  setLenderActive,
} from './service.ts';

function buildCredentials(
  { settings }: Context,
  lenderId: string,
  secret: string,
): LenderCredentials {
  const webhookPath = buildPath(lenderProtocolApi.receiveLenderEvent, { lenderId });
  return { secret, webhookUrl: new URL(webhookPath, settings.PUBLIC_URL).href };
}

export const lendersStaffRoutes: Route[] = [
  implementEndpoint(staffLendersApi.listLenders, async (context) => ({
    lenders: await listLenderSettings(context),
  })),
  implementEndpoint(staffLendersApi.addLender, (context, { staffId, body }) =>
    runInTransaction(context, async (context) => {
      const secret = await addLender(context, body);
      await appendAuditEntry(context, { staffId, action: 'lender-added', recordId: body.id });
      return buildCredentials(context, body.id, secret);
    }),
  ),
  implementEndpoint(staffLendersApi.editLender, (context, { staffId, params, body }) =>
    runInTransaction(context, async (context) => {
      await editLender(context, { ...params, ...body }, body.settings);
      await appendAuditEntry(context, {
        staffId,
        action: 'lender-edited',
        recordId: params.lenderId,
      });
      return {};
    }),
  ),
  implementEndpoint(staffLendersApi.setLenderActive, (context, { staffId, params, body }) =>
    runInTransaction(context, async (context) => {
      await setLenderActive(context, { ...params, ...body }, body.isActive);
      const action = body.isActive ? 'lender-activated' : 'lender-paused';
      await appendAuditEntry(context, { staffId, action, recordId: params.lenderId });
      return {};
    }),
  ),
  implementEndpoint(staffLendersApi.rotateLenderSecret, (context, { staffId, params, body }) =>
    runInTransaction(context, async (context) => {
      const secret = await rotateLenderSecret(context, { ...params, ...body }, body);
      await appendAuditEntry(context, {
        staffId,
        action: 'lender-secret-rotated',
        recordId: params.lenderId,
      });
      return buildCredentials(context, params.lenderId, secret);
    }),
  ),
  implementEndpoint(staffLendersApi.listQuoteStats, async (context, { params }) => ({
    days: await listQuoteStats(context, params.lenderId),
  })),
  implementEndpoint(staffLendersApi.matchTrialProfile, async (context, { body }) => ({
    results: await matchTrialProfile(context, body),
  })),
];
