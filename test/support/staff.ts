import { randomUUID } from 'node:crypto';
import { complaintsApi } from '@app/core/api/complaints.ts';
import { staffQueuesApi } from '@app/core/api/staff-queues.ts';
import { staffApi, type StaffRole } from '@app/core/api/staff.ts';
import type { ApiClient } from '@app/dev/borrowers/api-client.ts';
import { signInStaff, type StaffSession } from '@app/dev/borrowers/steps/staff.ts';
import { beforeAll } from 'vitest';
import {
  createApplication,
  createDeliveredApplication,
  exhaustDeliveryAttempts,
} from './applications.ts';
import type { TestEnvironment } from './environment.ts';

/** The first admin's session. The result is filled in `beforeAll`. */
export function setUpAdmin(environment: TestEnvironment) {
  const admin = {} as StaffSession;
  beforeAll(async () => {
    Object.assign(admin, await signInStaff(environment));
  });
  return admin;
}

export async function signInNewMember(
  environment: TestEnvironment,
  admin: ApiClient,
  role: StaffRole,
) {
  const email = `${role}-${randomUUID().slice(0, 8)}@saaf-credit.example`;
  await admin.call(staffApi.addMember, { body: { email, role } });
  return signInStaff(environment, email);
}

export function fileComplaint(borrower: ApiClient, description = 'Nobody called me back.') {
  return borrower.call(complaintsApi.fileComplaint, { body: { lenderId: null, description } });
}

/** Oldest first. */
export async function listAuditActions(
  admin: ApiClient,
  query: { borrowerId?: string; staffId?: string },
) {
  const { items } = await admin.call(staffApi.listAuditEntries, { query });
  return items.map(({ action }) => action).reverse();
}

export async function createFailedDelivery(environment: TestEnvironment, staff: ApiClient) {
  const application = await createApplication(environment);
  application.lender.setBehaviour({ availability: 'down' });
  await exhaustDeliveryAttempts(environment);
  environment.lenders.resetBehaviour();
  const query = { borrowerId: application.borrower.userId };
  const { items } = await staff.call(staffQueuesApi.listDeliveries, { query });
  return { ...application, delivery: items[0] };
}

/** The lender approves an application that it has already rejected. */
export async function createContradictoryEvent(environment: TestEnvironment, staff: ApiClient) {
  const application = await createDeliveredApplication(environment);
  await application.lender.sendEvent({ applicationId: application.id, status: 'rejected' });
  await application.lender.sendEvent({ applicationId: application.id, status: 'approved' });
  const query = { borrowerId: application.borrower.userId };
  const { items } = await staff.call(staffQueuesApi.listLenderEvents, { query });
  return { ...application, event: items[0] };
}
