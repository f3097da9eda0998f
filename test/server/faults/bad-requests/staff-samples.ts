import { staffBorrowersApi } from '@app/core/api/staff-borrowers.ts';
import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import { staffApi } from '@app/core/api/staff.ts';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { authorizeStaff } from '@app/dev/borrowers/steps/staff.ts';
import { startMonitoring } from '../../../support/monitoring.ts';
import {
  createContradictoryEvent,
  createFailedDelivery,
  fileComplaint,
  signInNewMember,
} from '../../../support/staff.ts';

async function createFiledDispute(environment, admin) {
  const { id } = await (await startMonitoring(environment)).disputeLoan('not-mine');
  await admin.call(staffRecordsApi.recordDisputeFiling, {
    params: { recordId: id },
    body: { expectedVersion: 1, receivedOn: environment.clock.getToday() },
  });
  return { recordId: id, expectedVersion: 2 };
}

async function createRecordSamples(environment, admin, { borrower, recordIds }) {
  const { event } = await createContradictoryEvent(environment, admin);
  const { delivery } = await createFailedDelivery(environment, admin);
  const filedDispute = await createFiledDispute(environment, admin);
  const samplesByCollection = {
    documents: { recordId: (await uploadDocument(borrower, 'professional')).id },
    complaints: { recordId: (await fileComplaint(borrower)).id },
    disputes: { recordId: recordIds.disputeId },
    deliveries: { recordId: delivery.id, expectedVersion: delivery.version },
    'lender-events': { recordId: event.id },
  };
  const closingEndpoints = [staffRecordsApi.resolveDispute, staffRecordsApi.rejectDispute];
  return Object.values(staffRecordsApi).map((endpoint) => [
    endpoint,
    closingEndpoints.includes(endpoint)
      ? filedDispute
      : samplesByCollection[endpoint.path.split('/')[3]],
  ]);
}

export async function createStaffSamples(environment, admin, journey) {
  const { member } = await signInNewMember(environment, admin, 'reviewer');
  const { signInCookie, callbackQuery } = await authorizeStaff(environment);
  const { profile } = await admin.call(staffBorrowersApi.openBorrower, {
    params: { borrowerId: journey.borrower.userId },
  });
  return [
    ...(await createRecordSamples(environment, admin, journey)),
    [staffApi.finishSignIn, { headers: { cookie: signInCookie }, callbackQuery }],
    [staffApi.editMember, { memberId: member.id, expectedVersion: member.version }],
    [staffBorrowersApi.unlockIdentity, { expectedVersion: profile.version }],
  ];
}
