import { randomUUID } from 'node:crypto';
import type { NextStep } from '@app/core/api/lender-protocol.ts';
import type { LenderStatus } from '@app/core/applications/status.ts';
import type { LoanRequest } from '@app/core/offers/matching.ts';
import { priceOffer } from '@app/core/offers/pricing.ts';
import type { LenderTerms } from '@app/core/offers/terms.ts';
import type { MovableClock } from '../clock.ts';
import type { SampleLender } from './sample-lenders.ts';
import { buildSampleTerms } from './sample-terms.ts';
import type { EventPayload, LenderState, ReceivedApplication } from './state.ts';
import type { WebhookOutcome, WebhookSender } from './webhook-sender.ts';

const DEFAULT_REJECTION_REASON = 'Your existing EMIs are too high for this amount.';
const DEFAULT_REPLY = 'Thank you for your message. We have noted it on your application.';

interface Rejection {
  reason?: string;
  /** What differs from the terms that the borrower applied for. */
  counterOffer?: Partial<LoanRequest>;
}

/** Each sends one signed webhook about an application that the lender has received. */
export interface Decisions {
  reviewApplication(applicationId: string): Promise<WebhookOutcome>;
  approveApplication(applicationId: string, nextStep?: NextStep['kind']): Promise<WebhookOutcome>;
  rejectApplication(applicationId: string, rejection?: Rejection): Promise<WebhookOutcome>;
  disburseLoan(applicationId: string): Promise<WebhookOutcome>;
  sendReply(applicationId: string, message?: string): Promise<WebhookOutcome>;
}

interface DecisionOptions {
  lender: SampleLender;
  state: LenderState;
  clock: MovableClock;
  sender: WebhookSender;
}

export function createDecisions({ lender, state, clock, sender }: DecisionOptions): Decisions {
  function getApplication(applicationId: string): ReceivedApplication {
    const application = state.applications[applicationId];
    if (!application) throw new Error(`${lender.id} has not received application ${applicationId}`);
    return application;
  }

  function quoteTerms(applicationId: string, changes: Partial<LoanRequest> = {}): LenderTerms {
    const request = { ...getApplication(applicationId).offer, ...changes, reference: randomUUID() };
    const terms = buildSampleTerms(lender, request, clock.getToday());
    if (!terms) throw new Error(`${lender.id} has no tier with the code ${request.tierCode}`);
    return terms;
  }

  function reportStatus(event: EventPayload & { status: LenderStatus }): Promise<WebhookOutcome> {
    const application = getApplication(event.applicationId);
    application.status = event.status;
    application.changedAtMs = Date.now();
    application.eventCount += 1;
    return sender.sendEvent(event);
  }

  return {
    reviewApplication: (applicationId) => reportStatus({ applicationId, status: 'under-review' }),

    approveApplication(applicationId, kind) {
      const { reference, offer, eventCount } = getApplication(applicationId);
      return reportStatus({
        applicationId,
        status: 'approved',
        sequence: eventCount,
        terms: { amount: offer.amount, tenureMonths: offer.tenureMonths, ratePa: offer.ratePa },
        nextStep: kind && { kind, url: `https://${lender.websiteHost}/${kind}/${reference}` },
      });
    },

    rejectApplication(applicationId, { reason = DEFAULT_REJECTION_REASON, counterOffer } = {}) {
      return reportStatus({
        applicationId,
        status: 'rejected',
        reason,
        counterOffer: counterOffer && quoteTerms(applicationId, counterOffer),
      });
    },

    disburseLoan(applicationId) {
      return reportStatus({
        applicationId,
        status: 'disbursed',
        disbursedAmount: priceOffer(quoteTerms(applicationId)).netDisbursed,
        disbursedOn: clock.getToday(),
      });
    },

    sendReply(applicationId, message = DEFAULT_REPLY) {
      const application = getApplication(applicationId);
      application.isReplyDue = false;
      application.replyCount += 1;
      return sender.sendEvent({ applicationId, message });
    },
  };
}

/** What a lender that is left alone does once an application has waited for its step delay. */
export async function advanceApplication(
  decisions: Decisions,
  { applicationId, status }: ReceivedApplication,
): Promise<void> {
  if (status === 'submitted') await decisions.reviewApplication(applicationId);
  if (status === 'under-review') await decisions.approveApplication(applicationId);
  if (status === 'approved') await decisions.disburseLoan(applicationId);
}
