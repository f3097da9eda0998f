import { NOTICE_VERSION } from '@app/core/api/consents.ts';
import { ApiError } from '@app/core/api/errors.ts';
import { privacyApi, type PrivacyNotice } from '@app/core/api/privacy.ts';
import type { Context } from '../../context.ts';
import { serializeFields } from '../../http/json-text.ts';
import { implementEndpoint, type BorrowerCaller, type Route } from '../../http/route.ts';
import { grantConsent, serializeDisclosures } from '../consents/service.ts';
import { getPlatformOfficer } from '../lenders/service.ts';
import { getAccount } from '../sign-in/service.ts';
import {
  getConsentOverview,
  setSharingConsent,
  withdrawAccountConsent,
} from './consent-choices.ts';
import { cancelDeletion, getDeletion, requestDeletion, sendDeletionCode } from './deletion.ts';
import { exportData } from './export.ts';
import { renderDeletionReceipt } from './receipt.ts';

function getPrivacyNotice(context: Context): PrivacyNotice {
  const { settings } = context;
  return {
    version: NOTICE_VERSION,
    grievanceOfficer: getPlatformOfficer(context),
    dayCounts: {
      bureauConsent: settings.BUREAU_CONSENT_DAYS,
      reportRetention: settings.REPORT_RETENTION_DAYS,
      documentRetention: settings.DOCUMENT_RETENTION_DAYS,
      deletionDelay: settings.DELETION_DELAY_DAYS,
      proofRetention: settings.CONSENT_PROOF_RETENTION_DAYS,
    },
  };
}

/** A route that stays open while deletion is pending must still refuse the number's new owner. */
async function requireAccountOwner(context: Context, caller: BorrowerCaller): Promise<void> {
  const { restriction } = await getAccount(context, caller);
  if (restriction === 'pan-check-required') throw new ApiError(restriction);
}

export const privacyRoutes: Route[] = [
  implementEndpoint(privacyApi.getPrivacyNotice, (context) =>
    Promise.resolve(getPrivacyNotice(context)),
  ),

  implementEndpoint(privacyApi.listConsents, (context, { userId }) =>
    getConsentOverview(context, userId),
  ),
  implementEndpoint(privacyApi.setAccountConsent, async (context, { userId, params, body }) => {
    if (body.isGranted) await grantConsent(context, userId, params);
    else await withdrawAccountConsent(context, userId, params.purpose);
    return getConsentOverview(context, userId);
  }),
  implementEndpoint(privacyApi.setSharingConsent, async (context, { userId, params, body }) => {
    await setSharingConsent(context, userId, { ...params, ...body });
    return getConsentOverview(context, userId);
  }),
  implementEndpoint(privacyApi.listDisclosures, async (context, { userId, query }) =>
    serializeFields({ disclosures: await serializeDisclosures(context, userId, query.beforeId) }),
  ),
  implementEndpoint(privacyApi.exportData, async (context, request) => {
    await requireAccountOwner(context, request);
    return exportData(context, request.userId, request.body.language);
  }),

  implementEndpoint(privacyApi.getDeletion, async (context, request) => {
    await requireAccountOwner(context, request);
    return getDeletion(context, request.userId);
  }),
  implementEndpoint(privacyApi.requestDeletionCode, (context, request) =>
    sendDeletionCode(context, request, request.http.get('clientAddress')),
  ),
  implementEndpoint(privacyApi.requestDeletion, async (context, request) => {
    await requestDeletion(context, request, request.body);
    return getAccount(context, request);
  }),
  implementEndpoint(privacyApi.cancelDeletion, async (context, request) => {
    await requireAccountOwner(context, request);
    await cancelDeletion(context, request.userId);
    return getAccount(context, request);
  }),
  implementEndpoint(privacyApi.downloadDeletionReceipt, async (context, request) => {
    await requireAccountOwner(context, request);
    return renderDeletionReceipt(context, request.userId, request.query.language);
  }),
];
