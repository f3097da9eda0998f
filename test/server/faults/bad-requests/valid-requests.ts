// A sample is a pair of an endpoint and the values in which its request differs from the defaults.
import { randomUUID } from 'node:crypto';
import { alertsApi } from '@app/core/api/alerts.ts';
import { closedLoansApi } from '@app/core/api/closed-loans.ts';
import { disputesApi } from '@app/core/api/disputes.ts';
import { documentsApi } from '@app/core/api/documents.ts';
import { planApi } from '@app/core/api/plan.ts';
import { runFullJourney } from '@app/dev/borrowers/full-journey.ts';
import { createSamplePdf } from '@app/dev/borrowers/sample-files.ts';
import { generateMobile } from '@app/dev/borrowers/steps/sign-in.ts';
import { ROUTES } from '@app/server/route-table.ts';
import { LENDER_ID } from '../../../support/applications.ts';
import { startMonitoring } from '../../../support/monitoring.ts';
import { createAccountSamples } from './account-samples.ts';
import { createLenderSamples } from './lender-samples.ts';
import { buildRequest } from './schemas.ts';
import { createStaffSamples } from './staff-samples.ts';

function assignToNames(value, names) {
  return Object.fromEntries(names.map((name) => [name, value]));
}

function buildDefaultValues({ clock }, { borrower, recordIds }) {
  return {
    ...recordIds,
    ...borrower.profile,
    ...assignToNames('Sample text', [
      'body',
      'description',
      'deviceName',
      'note',
      'reason',
      'rejectReason',
      'reply',
    ]),
    ...assignToNames(true, ['bureauConsent', 'consent', 'dataUseConsent', 'isActive', 'isMine']),
    ...assignToNames(false, ['isCompromised', 'isGranted']),
    ...assignToNames(1, ['expectedVersion', 'fromId', 'toId']),
    ...assignToNames(clock.getToday(), ['closedOn', 'receivedOn']),
    amount: 200_000,
    borrowerId: borrower.userId,
    email: 'other@borrower.example',
    itemId: recordIds.accountId,
    language: 'en',
    lenderId: LENDER_ID,
    mobile: generateMobile(),
    purpose: 'bureau',
    recipient: 'bureau',
    refreshToken: borrower.refreshToken,
    requestId: randomUUID(),
    role: 'reviewer',
    searchTerm: borrower.mobile,
    tenureMonths: 36,
  };
}

async function createOwnFilingSample(environment) {
  const borrower = await startMonitoring(environment);
  const { id: disputeId } = await borrower.disputeLoan('not-mine');
  await borrower.call(disputesApi.recordOwnFiling, {
    params: { disputeId },
    body: { receivedOn: environment.clock.getToday() },
  });
  return { headers: borrower.headers, disputeId };
}

async function createBorrowerSamples(environment, { accountId }) {
  const bytes = await createSamplePdf('Sample upload');
  return [
    [documentsApi.uploadDocument, { kind: 'pan', bytes }],
    [disputesApi.uploadProof, { bytes }],
    [
      disputesApi.raiseDispute,
      { reason: 'other', item: { kind: 'account', id: accountId }, lateMonths: ['2026-12'] },
    ],
    [
      disputesApi.raiseDispute,
      { reason: 'wrong-identity', item: { kind: 'name', value: 'ASHA VERMA' } },
    ],
    [disputesApi.removeOwnFiling, await createOwnFilingSample(environment)],
    [closedLoansApi.addClaim, { source: 'report' }],
    [closedLoansApi.addClaim, { source: 'typed', lender: 'Other Sample Bank', last4: '1234' }],
    [alertsApi.answerAlert, { status: 'open' }],
    [planApi.updateStep, { status: 'todo' }],
  ];
}

/** Returns at least one request for each route, with the ids of real records. */
export async function createValidRequests(environment, admin) {
  const journey = await runFullJourney(environment, admin);
  const { borrower, recordIds } = journey;
  const samples = [
    ...(await createAccountSamples(environment, borrower)),
    ...(await createBorrowerSamples(environment, recordIds)),
    ...(await createLenderSamples(environment, admin, recordIds.applicationId)),
    ...(await createStaffSamples(environment, admin, journey)),
  ];
  const samplesByEndpoint = Map.groupBy(samples, ([endpoint]) => endpoint);
  const defaultValues = buildDefaultValues(environment, journey);

  return ROUTES.flatMap(({ endpoint }) => {
    const { headers } = endpoint.path.startsWith('/v1/staff/') ? admin : borrower;
    return (samplesByEndpoint.get(endpoint) ?? [[endpoint, {}]]).map(([, values]) =>
      buildRequest(endpoint, { headers, ...defaultValues, ...values }),
    );
  });
}
