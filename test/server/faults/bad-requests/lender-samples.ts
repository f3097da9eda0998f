import { randomUUID } from 'node:crypto';
import { lenderProtocolApi } from '@app/core/api/lender-protocol.ts';
import { staffLendersApi } from '@app/core/api/staff-lenders.ts';
import { SAMPLE_LENDERS } from '@app/dev/stand-ins/lenders/sample-lenders.ts';
import { buildSampleTerms } from '@app/dev/stand-ins/lenders/sample-terms.ts';
import { LENDER_ID } from '../../../support/applications.ts';

const SAMPLE_LENDER = SAMPLE_LENDERS.find(({ id }) => id === LENDER_ID);

function listEvents({ clock, lenders }, applicationId) {
  const today = clock.getToday();
  const { offer } = lenders.getLender(LENDER_ID).findApplication(applicationId);
  const quoteRequest = { ...offer, amount: 100_000, reference: randomUUID() };
  const counterOffer = {
    ...buildSampleTerms(SAMPLE_LENDER, quoteRequest, today),
    floatingRate: { benchmark: 'Repo rate', benchmarkRatePa: 6, resetMonths: 3 },
    coLending: { partnerName: 'Sample Partner', partnerSharePct: 20 },
  };
  const nextStep = { kind: 'kyc', url: `https://${SAMPLE_LENDER.websiteHost}/kyc` };
  return [
    { status: 'approved', terms: offer, sequence: 5, nextStep },
    { status: 'rejected', counterOffer },
    { status: 'disbursed', disbursedAmount: offer.amount, disbursedOn: today },
    { status: undefined, message: 'Hello' },
  ];
}

/** Each kind of webhook, and the console's edits of the catalogue. */
export async function createLenderSamples(environment, admin, applicationId) {
  const { lenders } = await admin.call(staffLendersApi.listLenders);
  const { id, isActive, version, ...settings } = lenders.find(({ id }) => id === LENDER_ID);
  return [
    ...listEvents(environment, applicationId).map((event) => [
      lenderProtocolApi.receiveLenderEvent,
      event,
    ]),
    [
      staffLendersApi.addLender,
      { ...settings, id: `${id}-copy`, name: 'Copy Sample Bank', isActive },
    ],
    [staffLendersApi.editLender, { settings, expectedVersion: version }],
    [staffLendersApi.matchTrialProfile, { score: 750, worstRecentDpd: 0, existingEmis: 0 }],
  ];
}
