import { randomUUID } from 'node:crypto';
import { MAX_UPLOAD_BYTES } from '@app/core/api/documents.ts';
import type { DeliveryRequest } from '@app/core/api/lender-protocol.ts';
import { toDay } from '@app/core/calendar.ts';
import { findBrokenLimit } from '@app/core/offers/limits.ts';
import { createLenderGateway } from '../../adapters/lender-gateway.ts';
import type { LenderConnection, QuoteResult } from '../../ports/lender-gateway.ts';
import { describeFailure, type ProtocolCheck } from './protocol-check.ts';
import { listSignatureChecks } from './signature-checks.ts';
import {
  buildMessage,
  buildQuoteRequest,
  buildSubmission,
  buildWithdrawal,
} from './test-requests.ts';

function describeMissingTerms(result: Exclude<QuoteResult, { outcome: 'quoted' }>): string {
  return result.outcome === 'failed' ? describeFailure(result) : 'expected terms, got null';
}

export function listProtocolChecks(connection: LenderConnection): ProtocolCheck[] {
  const gateway = createLenderGateway();

  async function checkQuote(): Promise<string | null> {
    const request = buildQuoteRequest();
    const result = await gateway.requestQuote(connection, request);
    if (result.outcome !== 'quoted') return describeMissingTerms(result);
    const { amount, tenureMonths } = result.terms;
    if (amount !== request.amount || tenureMonths !== request.tenureMonths) {
      return `expected amount ${request.amount} and tenureMonths ${request.tenureMonths}, got ${amount} and ${tenureMonths}`;
    }
    const brokenLimit = findBrokenLimit(result.terms, toDay(new Date()));
    return brokenLimit && `the terms break the "${brokenLimit}" limit`;
  }

  async function checkProposalNumbers(): Promise<string | null> {
    const first = await gateway.requestQuote(connection, buildQuoteRequest());
    const second = await gateway.requestQuote(connection, buildQuoteRequest());
    if (first.outcome !== 'quoted') return describeMissingTerms(first);
    if (second.outcome !== 'quoted') return describeMissingTerms(second);
    return first.terms.proposalNumber === second.terms.proposalNumber
      ? 'two quotes have the same proposalNumber'
      : null;
  }

  async function checkDecline(): Promise<string | null> {
    const result = await gateway.requestQuote(connection, buildQuoteRequest('unknown-tier'));
    if (result.outcome === 'failed') return describeFailure(result);
    return result.outcome === 'declined' ? null : 'expected {"terms": null}, got terms';
  }

  async function checkDeliveries(requests: DeliveryRequest[]): Promise<string | null> {
    // A repeated request keeps its id.
    const requestIds = new Map<DeliveryRequest, string>();
    for (const request of requests) {
      const requestId = requestIds.get(request) ?? randomUUID();
      requestIds.set(request, requestId);
      const result = await gateway.deliverRequest(connection, requestId, request);
      if (result.outcome === 'failed') return `${request.type}: ${describeFailure(result)}`;
    }
    return null;
  }

  /** Applies for a fresh quote, sends what `listFollowUps` returns, and withdraws. */
  async function checkApplication(
    listFollowUps: (submission: DeliveryRequest) => DeliveryRequest[],
    documentSizeBytes?: number,
  ): Promise<string | null> {
    const request = buildQuoteRequest();
    const result = await gateway.requestQuote(connection, request);
    if (result.outcome !== 'quoted')
      return `no quote to apply for: ${describeMissingTerms(result)}`;
    const { proposalNumber, amount, tenureMonths, ratePa } = result.terms;
    const { reference: quoteReference, tierCode } = request;
    const offer = { quoteReference, tierCode, proposalNumber, amount, tenureMonths, ratePa };
    const submission = await buildSubmission(offer, documentSizeBytes);
    const withdrawal = buildWithdrawal(submission.data.applicationId);
    return checkDeliveries([submission, ...listFollowUps(submission), withdrawal]);
  }

  return [
    { name: 'quotes valid terms in time', findProblem: checkQuote },
    { name: 'gives each quote its own proposal number', findProblem: checkProposalNumbers },
    { name: 'declines an unknown tier', findProblem: checkDecline },
    ...listSignatureChecks(connection),
    {
      name: 'acknowledges an application and its withdrawal',
      findProblem: () => checkApplication(() => []),
    },
    {
      name: 'acknowledges a repeated application',
      findProblem: () => checkApplication((submission) => [submission]),
    },
    {
      name: 'acknowledges a message',
      findProblem: () => checkApplication(({ data }) => [buildMessage(data.applicationId)]),
    },
    {
      name: 'acknowledges three documents of the maximum size',
      findProblem: () => checkApplication(() => [], MAX_UPLOAD_BYTES),
    },
    {
      name: 'acknowledges the withdrawal of an unknown application',
      findProblem: () => checkDeliveries([buildWithdrawal(randomUUID())]),
    },
  ];
}
