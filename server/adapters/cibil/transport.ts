import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { Agent, request } from 'undici';
import { BureauError } from '../../ports/bureau-client.ts';
import type { Operation } from './envelope.ts';
import type { CibilSettings } from './settings.ts';

/** A report of 300 accounts, with the base64 copy that CIBIL adds, is under 3 MB. */
const MAX_REPLY_BYTES = 16 * 1024 * 1024;

interface CibilRequest {
  operation: Operation;
  clientKey: string;
  fields: object;
  signal: AbortSignal;
}

export interface Transport {
  /** Returns the parsed JSON reply whatever the HTTP status, because the body holds the outcome. */
  post(cibilRequest: CibilRequest): Promise<unknown>;
  close(): Promise<void>;
}

function parseBody(operation: Operation, statusCode: number, body: string): unknown {
  const isGatewayError = statusCode >= 300 && !body.includes(`${operation}Response`);
  if (isGatewayError) {
    throw new BureauError('unavailable', `CIBIL ${operation} returned HTTP ${statusCode}`);
  }
  try {
    return JSON.parse(body);
  } catch {
    // The SyntaxError quotes the body, so it is not kept as the cause.
    throw new BureauError('unreadable-reply', `CIBIL ${operation} reply is not JSON`);
  }
}

export function createTransport(settings: CibilSettings): Transport {
  // Created here so that a wrong certificate or key fails at start-up, not at the first order.
  const secureContext = createSecureContext({
    cert: readFileSync(settings.CIBIL_CLIENT_CERTIFICATE_FILE),
    key: readFileSync(settings.CIBIL_CLIENT_KEY_FILE),
    ca: settings.CIBIL_CA_FILE && readFileSync(settings.CIBIL_CA_FILE),
  });
  const dispatcher = new Agent({ connect: { secureContext }, maxResponseSize: MAX_REPLY_BYTES });
  const baseUrl = `${settings.CIBIL_BASE_URL.replace(/\/$/, '')}/consumer/dtc/v4`;
  const headers = {
    'content-type': 'application/json',
    apikey: settings.CIBIL_API_KEY,
    'member-ref-id': settings.CIBIL_MEMBER_REF_ID,
    'client-secret': settings.CIBIL_CLIENT_SECRET,
  };

  async function sendRequest({
    operation,
    clientKey,
    fields,
    signal,
  }: CibilRequest): Promise<{ statusCode: number; body: string }> {
    const path = operation === 'FulfillOffer' ? 'fulfilloffer' : operation;
    const body = JSON.stringify({
      [`${operation}Request`]: {
        SiteName: settings.CIBIL_SITE_NAME,
        AccountName: settings.CIBIL_ACCOUNT_NAME,
        AccountCode: settings.CIBIL_ACCOUNT_CODE,
        ClientKey: clientKey,
        PartnerCustomerId: clientKey,
        RequestKey: randomUUID(),
        ...fields,
      },
    });
    try {
      const response = await request(`${baseUrl}/${path}`, {
        method: 'POST',
        dispatcher,
        headers,
        body,
        signal,
      });
      return { statusCode: response.statusCode, body: await response.body.text() };
    } catch (error) {
      throw new BureauError('unavailable', `CIBIL ${operation} request failed`, { cause: error });
    }
  }

  return {
    async post(cibilRequest) {
      const { statusCode, body } = await sendRequest(cibilRequest);
      return parseBody(cibilRequest.operation, statusCode, body);
    },
    close: () => dispatcher.destroy(),
  };
}
