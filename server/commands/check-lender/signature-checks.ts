import { randomUUID } from 'node:crypto';
import { QUOTE_TIMEOUT_MS, type LenderRequest } from '@app/core/api/lender-protocol.ts';
import { createSignedHeaders } from '../../adapters/lender-gateway/signatures.ts';
import { createTransport } from '../../adapters/lender-gateway/transport.ts';
import { generateLenderSecret } from '../../features/lenders/service.ts';
import type { LenderConnection } from '../../ports/lender-gateway.ts';
import { describeFailure, type ProtocolCheck } from './protocol-check.ts';
import {
  buildMessage,
  buildQuoteRequest,
  buildSubmission,
  buildWithdrawal,
} from './test-requests.ts';

const MINUTE_MS = 60_000;

interface SignatureCase {
  name: string;
  isValid?: boolean;
  /** The default is a quote request. */
  buildRequest?: () => LenderRequest | Promise<LenderRequest>;
  jsonIndent?: number;
  createHeaders: (body: string) => Record<string, string>;
}

function createSigner(secrets: string[], skewMinutes = 0): SignatureCase['createHeaders'] {
  return (body) =>
    createSignedHeaders(
      secrets,
      randomUUID(),
      body,
      new Date(Date.now() + skewMinutes * MINUTE_MS),
    );
}

function buildUnquotedSubmission(): Promise<LenderRequest> {
  const { reference, ...loan } = buildQuoteRequest();
  return buildSubmission({
    ...loan,
    quoteReference: reference,
    proposalNumber: 'CHECK',
    ratePa: 12,
  });
}

/** The timestamp cases are a minute on either side of the protocol's tolerance. */
function listSignatureCases(secrets: string[]): SignatureCase[] {
  const otherSecret = generateLenderSecret();
  const signBody = createSigner(secrets);
  const signWithOtherSecret = createSigner([otherSecret]);
  return [
    {
      name: 'accepts the first of two signatures',
      isValid: true,
      createHeaders: createSigner([...secrets, otherSecret]),
    },
    {
      name: 'accepts the second of two signatures',
      isValid: true,
      createHeaders: createSigner([otherSecret, ...secrets]),
    },
    {
      name: 'verifies the exact bytes of an indented body',
      isValid: true,
      jsonIndent: 2,
      createHeaders: signBody,
    },
    {
      name: 'accepts a timestamp 4 minutes old',
      isValid: true,
      createHeaders: createSigner(secrets, -4),
    },
    { name: 'refuses a timestamp 6 minutes old', createHeaders: createSigner(secrets, -6) },
    { name: 'refuses a timestamp 6 minutes ahead', createHeaders: createSigner(secrets, 6) },
    {
      name: 'refuses an unsigned request',
      createHeaders: () => ({ 'content-type': 'application/json' }),
    },
    {
      name: 'refuses an empty signature',
      createHeaders: (body) => ({ ...signBody(body), 'webhook-signature': 'v1,' }),
    },
    { name: 'refuses a body changed after signing', createHeaders: (body) => signBody(`${body} `) },
    { name: 'refuses a quote signed with another secret', createHeaders: signWithOtherSecret },
    {
      name: 'refuses an application signed with another secret',
      buildRequest: buildUnquotedSubmission,
      createHeaders: signWithOtherSecret,
    },
    {
      name: 'refuses a message signed with another secret',
      buildRequest: () => buildMessage(randomUUID()),
      createHeaders: signWithOtherSecret,
    },
    {
      name: 'refuses a withdrawal signed with another secret',
      buildRequest: () => buildWithdrawal(randomUUID()),
      createHeaders: signWithOtherSecret,
    },
  ];
}

export function listSignatureChecks({ endpointUrl, secrets }: LenderConnection): ProtocolCheck[] {
  const transport = createTransport();
  return listSignatureCases(secrets).map(
    ({ name, isValid, buildRequest, jsonIndent, createHeaders }) => ({
      name,
      async findProblem() {
        const request = (await buildRequest?.()) ?? {
          type: 'quote.requested',
          data: buildQuoteRequest(),
        };
        const body = JSON.stringify(request, null, jsonIndent);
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
    }),
  );
}
