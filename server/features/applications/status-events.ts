import type { EventProblem } from '@app/core/api/applications.ts';
import type {
  DisbursalEvent,
  EventOutcome,
  ProgressEvent,
  RejectionEvent,
  StatusEvent,
} from '@app/core/api/lender-protocol.ts';
import {
  getCoolingOffEnd,
  isAgreedDisbursal,
  readDisbursal,
} from '@app/core/applications/disbursal.ts';
import { hasSameTerms, isLinkOnSite } from '@app/core/applications/events.ts';
import {
  isActiveStatus,
  resolveReportedStatus,
  type LenderStatus,
} from '@app/core/applications/status.ts';
import { toDay } from '@app/core/calendar.ts';
import { getNow, getToday, type Context } from '../../context.ts';
import { createCounterOffer } from '../offers/service.ts';
import { moveApplication, notifyBorrower, type LockedApplication } from './store.ts';

export interface EventResult {
  outcome: EventOutcome;
  /** Keeps the event for operations, even if its status was applied. */
  problem?: EventProblem;
}

/** `moves` is empty when the event's status is not new. */
interface StatusChange<Event extends StatusEvent> {
  application: LockedApplication;
  event: Event;
  moves: LenderStatus[];
}

function isNewerNextStep({ application, event, moves }: StatusChange<ProgressEvent>): boolean {
  if (event.nextStep === undefined) return false;
  if (moves.length > 0) return true;
  const { status, nextStepSequence } = application;
  return (
    status === event.status && (nextStepSequence === null || event.sequence > nextStepSequence)
  );
}

async function applyProgress(
  context: Context,
  change: StatusChange<ProgressEvent>,
): Promise<EventResult> {
  const { application, event, moves } = change;
  const { terms, nextStep } = event;
  if (terms && !hasSameTerms(terms, application.terms)) {
    return { outcome: 'contradictory', problem: 'terms-differ' };
  }
  const isForeignLink = !!nextStep && !isLinkOnSite(nextStep.url, application.websiteHost);
  const isStepChanged = !isForeignLink && isNewerNextStep(change);

  if (moves.length > 0) {
    await moveApplication(context, application, moves);
    await notifyBorrower(context, application, event.status);
  } else if (isStepChanged && nextStep && nextStep.kind !== application.nextStep?.kind) {
    await notifyBorrower(context, application, 'next-step');
  }
  if (isStepChanged) {
    await context.db
      .updateTable('applications')
      .set({
        nextStep: nextStep ? JSON.stringify(nextStep) : null,
        nextStepSequence: event.sequence,
        updatedAt: getNow(context),
      })
      .where('id', '=', application.id)
      .execute();
  }
  return {
    outcome: moves.length > 0 || isStepChanged ? 'applied' : 'stale',
    problem: isForeignLink ? 'foreign-link' : undefined,
  };
}

async function applyRejection(
  context: Context,
  { application, event, moves }: StatusChange<RejectionEvent>,
): Promise<EventResult> {
  const { reason: rejectionReason, counterOffer } = event;
  let { counterOfferId } = application;
  if (moves.length > 0) {
    if (counterOffer) {
      counterOfferId = await createCounterOffer(context, application.offerId, counterOffer);
    }
    await moveApplication(context, application, moves, { rejectionReason, counterOfferId });
    await notifyBorrower(context, application, counterOfferId ? 'counter-offer' : 'rejected');
  }
  return {
    outcome: moves.length > 0 ? 'applied' : 'stale',
    problem: counterOffer && !counterOfferId ? 'counter-offer-refused' : undefined,
  };
}

async function applyDisbursal(
  context: Context,
  { application, event, moves }: StatusChange<DisbursalEvent>,
): Promise<EventResult> {
  const { amount, terms, price, lender } = application;
  const disbursal = readDisbursal(event, {
    submittedOn: toDay(application.submittedAt),
    today: getToday(context),
    firstInstalmentAfterDays: terms.firstInstalmentAfterDays,
  });
  const { disbursedAmount, disbursedOn } = disbursal;
  const isAgreed = isAgreedDisbursal(disbursedAmount, { amount, ...price });
  const problem = isAgreed ? undefined : 'amount-differs';
  if (moves.length === 0) {
    return disbursedAmount === application.disbursedAmount
      ? { outcome: 'stale', problem }
      : { outcome: 'contradictory', problem: 'amount-differs' };
  }
  await moveApplication(context, application, moves, disbursal);
  await notifyBorrower(
    context,
    application,
    isActiveStatus(application.status) ? 'disbursed' : 'disbursed-after-close',
    { disbursedAmount, coolingOffEndsOn: getCoolingOffEnd(disbursedOn, lender.coolingOffDays) },
  );
  return { outcome: 'applied', problem };
}

export async function applyStatusEvent(
  context: Context,
  application: LockedApplication,
  event: StatusEvent,
): Promise<EventResult> {
  const historyRows = await context.db
    .selectFrom('application_history')
    .select('status')
    .where('applicationId', '=', application.id)
    .execute();
  const history = historyRows.map(({ status }) => status);
  const resolution = resolveReportedStatus(application.status, history, event.status);
  if (resolution.outcome === 'contradictory') return { ...resolution, problem: 'illegal-move' };
  const moves = resolution.outcome === 'applied' ? resolution.moves : [];
  switch (event.status) {
    case 'under-review':
    case 'approved':
      return applyProgress(context, { application, event, moves });
    case 'rejected':
      return applyRejection(context, { application, event, moves });
    case 'disbursed':
      return applyDisbursal(context, { application, event, moves });
  }
}
