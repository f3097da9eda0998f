import { randomUUID } from 'node:crypto';
import { applicationsApi, type Application, type Thread } from '@app/core/api/applications.ts';
import type { ApiClient } from '../api-client.ts';
import { requestOffer } from './offers.ts';

export function applyForOffer(borrower: ApiClient, offerId: string): Promise<Application> {
  return borrower.call(applicationsApi.submitApplication, { body: { offerId, consent: true } });
}

/** Searches and applies. The lender receives the application once the jobs have run. */
export async function applyForLoan(
  borrower: ApiClient,
  request?: Parameters<typeof requestOffer>[1],
): Promise<Application> {
  const offer = await requestOffer(borrower, request);
  return applyForOffer(borrower, offer.id);
}

export function getApplication(borrower: ApiClient, applicationId: string): Promise<Application> {
  return borrower.call(applicationsApi.getApplication, { params: { applicationId } });
}

export function withdrawApplication(
  borrower: ApiClient,
  applicationId: string,
): Promise<Application> {
  return borrower.call(applicationsApi.withdrawApplication, { params: { applicationId } });
}

export function getThread(borrower: ApiClient, applicationId: string): Promise<Thread> {
  return borrower.call(applicationsApi.getThread, { params: { applicationId } });
}

export function sendMessage(
  borrower: ApiClient,
  applicationId: string,
  body: string,
  requestId: string = randomUUID(),
): Promise<Thread> {
  return borrower.call(applicationsApi.sendMessage, {
    params: { applicationId },
    body: { requestId, body },
  });
}
