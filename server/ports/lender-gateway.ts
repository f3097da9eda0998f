import type { DeliveryRequest, QuoteRequest } from '@app/core/api/lender-protocol.ts';
import type { LenderTerms } from '@app/core/offers/terms.ts';

export interface LenderConnection {
  endpointUrl: string;
  /** The current secret, and during a rotation the previous one. */
  secrets: string[];
}

export interface LenderFailure {
  outcome: 'failed';
  failure: 'timeout' | 'unreachable' | 'error-status' | 'invalid-reply';
  /** For operations. It never quotes the reply, which may hold personal data. */
  detail: string;
}

export type QuoteResult =
  { outcome: 'quoted'; terms: LenderTerms } | { outcome: 'declined' } | LenderFailure;

export type DeliveryResult = { outcome: 'delivered' } | LenderFailure;

export interface SignedWebhook {
  headers: Record<string, string>;
  body: Uint8Array;
}

/** A lender's fault is a result, never a rejection. */
export interface LenderGateway {
  requestQuote(connection: LenderConnection, request: QuoteRequest): Promise<QuoteResult>;
  /** A retry must pass the same `requestId`, by which the lender drops duplicates. */
  deliverRequest(
    connection: LenderConnection,
    requestId: string,
    request: DeliveryRequest,
  ): Promise<DeliveryResult>;
  /** True when the webhook is recent and was signed with one of the lender's secrets. */
  verifyWebhook(connection: LenderConnection, webhook: SignedWebhook): boolean;
}
