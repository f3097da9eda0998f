import { randomUUID } from 'node:crypto';
import { QUOTE_TIMEOUT_MS, type LenderRequest } from '@app/core/api/lender-protocol.ts';
import { createSignedHeaders } from '../../adapters/lender-gateway/signatures.ts';
import { createTransport } from '../../adapters/lender-gateway/transport.ts';
import { generateLenderSecret } from '../../features/lenders/service.ts';
import type { LenderConnection } from '../../ports/lender-gateway.ts';
import { describeFailure, type ProtocolCheck } from './protocol-check.ts';
import { buildQuoteRequest, buildWithdrawal } from './test-requests.ts';

/** Twice the tolerance of the protocol. */
const CLOCK_SKEW_MS = 10 * 60_000;

interface SignatureCase {
  name: string;
  isValid?: boolean;
  request?: LenderRequest;
  createHeaders: (body: string) => Record<string, string>;
}

function listSignatureCases(secrets: string[]): SignatureCase[] {
  const otherSecret = generateLenderSecret();
  const createSigner =
    (signingSecrets: string[], skewMs = 0): SignatureCase['createHeaders'] =>
    (body) =>
      createSignedHeaders(signingSecrets, randomUUID(), body, new Date(Date.now() + skewMs));
  return [
    {
      name: 'accepts two signatures during a secret rotation',
      isValid: true,
      createHeaders: createSigner([otherSecret, ...secrets]),
    },
    {
      name: 'refuses an unsigned request',
      createHeaders: () => ({ 'content-type': 'application/json' }),
    },
    {
      name: 'refuses a quote signed with another secret',
      createHeaders: createSigner([otherSecret]),
    },
    {
      name: 'refuses a withdrawal signed with another secret',
      request: buildWithdrawal(randomUUID()),
      createHeaders: createSigner([otherSecret]),
    },
    {
      name: 'refuses a body changed after signing',
      createHeaders: (body) => createSigner(secrets)(`${body} `),
    },
    {
      name: 'refuses a timestamp 10 minutes old',
      createHeaders: createSigner(secrets, -CLOCK_SKEW_MS),
    },
    {
      name: 'refuses a timestamp 10 minutes ahead',
      createHeaders: createSigner(secrets, CLOCK_SKEW_MS),
    },
  ];
}

export function listSignatureChecks({ endpointUrl, secrets }: LenderConnection): ProtocolCheck[] {
  const transport = createTransport();
  return listSignatureCases(secrets).map(({ name, isValid = false, request, createHeaders }) => ({
    name,
    async findProblem() {
      const body = JSON.stringify(
        request ?? { type: 'quote.requested', data: buildQuoteRequest() },
      );
      const headers = createHeaders(body);
      const result = await transport.post(endpointUrl, {
        headers,
        body,
        timeoutMs: QUOTE_TIMEOUT_MS,
      });
      if (result.outcome === 'failed') return describeFailure(result);
      const expectedStatus = isValid ? 200 : 401;
      return result.statusCode === expectedStatus
        ? null
        : `expected HTTP ${expectedStatus}, got ${result.statusCode}`;
    },
  }));
}
