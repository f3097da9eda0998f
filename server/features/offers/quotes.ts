import { randomUUID } from 'node:crypto';
import type { Decline, DeclineReason } from '@app/core/api/offers.ts';
import { findBrokenLimit } from '@app/core/offers/limits.ts';
import { matchLender, type BorrowerFacts, type LoanRequest } from '@app/core/offers/matching.ts';
import { getToday, type Context } from '../../context.ts';
import type { QuoteAttempt, QuotingLender } from '../lenders/service.ts';
import type { Quote } from './store.ts';

/** Either `quote` or `decline` is set. `attempt` is set if the lender was called. */
export interface LenderOutcome {
  quote?: Quote;
  decline?: Decline;
  attempt?: QuoteAttempt;
}

function createDecline({ id, name }: QuotingLender, reasons: DeclineReason[]): Decline {
  return { lenderId: id, lenderName: name, reasons };
}

/** Takes no fact about the borrower, so none can reach the lender. */
async function requestTerms(
  context: Context,
  lender: QuotingLender,
  tierCode: string,
  { amount, tenureMonths }: LoanRequest,
): Promise<LenderOutcome> {
  const lenderId = lender.id;
  const issuedOn = getToday(context);
  // Each lender gets its own reference, so that two cannot join their requests on it.
  const reference = randomUUID();
  const startedAt = performance.now();
  const result = await context.ports.lenderGateway.requestQuote(lender.connection, {
    reference,
    tierCode,
    amount,
    tenureMonths,
  });
  const attempt = {
    lenderId,
    durationMs: Math.round(performance.now() - startedAt),
    problem: null,
  };

  function declineWith(
    code: DeclineReason['code'],
    problem: QuoteAttempt['problem'],
  ): LenderOutcome {
    return { decline: createDecline(lender, [{ code }]), attempt: { ...attempt, problem } };
  }

  if (result.outcome === 'declined') return declineWith('declined', null);
  if (result.outcome === 'failed') {
    context.logger.warn(
      { lenderId, failure: result.failure, reason: result.detail },
      'quote failed',
    );
    return declineWith('no-answer', { kind: 'failure', code: result.failure });
  }
  const { terms } = result;
  const brokenLimit = findBrokenLimit(terms, issuedOn);
  if (brokenLimit) return declineWith('outside-limits', { kind: 'discard', code: brokenLimit });
  // Terms for another amount or tenure cannot be ranked against the rest.
  if (terms.amount !== amount || terms.tenureMonths !== tenureMonths) {
    return declineWith('declined', { kind: 'discard', code: 'different-loan' });
  }
  return {
    attempt,
    quote: {
      lenderId,
      lender: lender.details,
      quoteReference: reference,
      tierCode,
      terms,
      issuedOn,
    },
  };
}

/** Calls the lender only if its rules admit the borrower. */
export async function resolveLenderOutcome(
  context: Context,
  lender: QuotingLender,
  facts: BorrowerFacts,
  request: LoanRequest,
): Promise<LenderOutcome> {
  const match = matchLender(lender, facts, request);
  if (!match.isMatch) return { decline: createDecline(lender, match.reasons) };
  return requestTerms(context, lender, match.tier.code, request);
}
