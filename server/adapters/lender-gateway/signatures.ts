import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import type { SignedWebhook } from '../../ports/lender-gateway.ts';

/** Signs with every secret, so that the receiver can switch at any time during a rotation. */
export function createSignedHeaders(
  secrets: string[],
  requestId: string,
  body: string,
  signedAt = new Date(),
): Record<string, string> {
  const signatures = secrets.map((secret) => new Webhook(secret).sign(requestId, signedAt, body));
  return {
    'content-type': 'application/json',
    'webhook-id': requestId,
    'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
    'webhook-signature': signatures.join(' '),
  };
}

export function verifySignature(secrets: string[], { headers, body }: SignedWebhook): boolean {
  return secrets.some((secret) => {
    try {
      new Webhook(secret).verify(body, headers, { jsonParse: false });
      return true;
    } catch (error) {
      if (error instanceof WebhookVerificationError) return false;
      throw error;
    }
  });
}
