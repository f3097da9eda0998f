import { notificationsApi } from '@app/core/api/notifications.ts';
import { applyForLoan, getApplication } from '@app/dev/borrowers/steps/applications.ts';
import { RETRY_DELAYS_SECONDS } from '@app/server/features/applications/delivery.ts';
import type { TestEnvironment } from './environment.ts';
import { createReadyBorrower } from './offer-borrower.ts';

export const LENDER_ID = 'teal-river';
export const LENDER_NAME = 'Teal River Sample Bank';

/** An application for ₹2,00,000 over 36 months that is still in the outbox. */
export async function createApplication(environment: TestEnvironment) {
  const borrower = await createReadyBorrower(environment);
  const { id, offer } = await applyForLoan(borrower, { lenderId: LENDER_ID });
  const lender = environment.lenders.getLender(LENDER_ID);
  return {
    id,
    offer,
    borrower,
    lender,
    fetchApplication: () => getApplication(borrower, id),
    /** The requests about this application that the lender accepted, repeats included. */
    listLenderRequests: () =>
      lender.requests.filter(({ data }) => 'applicationId' in data && data.applicationId === id),
    /** Oldest first. */
    async listNotifications() {
      const { notifications } = await borrower.call(notificationsApi.listNotifications, {
        query: {},
      });
      return notifications
        .filter(({ subject }) => subject.kind === 'application' && subject.id === id)
        .map(({ template, params }) => ({ name: template.split('.').at(-1), params }))
        .reverse();
    },
  };
}

/** For an environment without a worker. */
export async function createDeliveredApplication(environment: TestEnvironment) {
  const application = await createApplication(environment);
  await environment.drainJobs();
  return application;
}

export async function exhaustDeliveryAttempts(environment: TestEnvironment): Promise<void> {
  for (let attempt = 0; attempt <= RETRY_DELAYS_SECONDS.length; attempt++) {
    await environment.drainJobs();
  }
}
