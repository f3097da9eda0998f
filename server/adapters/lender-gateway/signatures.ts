import { createHmac } from 'node:crypto';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import type { SignedWebhook } from '../../ports/lender-gateway.ts';

const SECRET_PREFIX = 'whsec_';

/** `Webhook.sign` hashes in JavaScript, which takes 15 times as long for a 21 MiB application. */
function computeSignature(secret: string, signedPrefix: string, body: string | Buffer): string {
  const key = Buffer.from(secret.slice(SECRET_PREFIX.length), 'base64');
  return `v1,${createHmac('sha256', key).update(signedPrefix).update(body).digest('base64')}`;
}

/** Signs with every secret, so that the receiver can switch at any time during a rotation. */
export function createSignedHeaders(
  secrets: string[],
  requestId: string,
  body: string | Buffer,
  signedAt = new Date(),
): Record<string, string> {
  const timestamp = String(Math.floor(signedAt.getTime() / 1000));
  const signatures = secrets.map((secret) =>
    computeSignature(secret, `${requestId}.${timestamp}.`, body),
  );
  return {
    'content-type': 'application/json',
    'webhook-id': requestId,
    'webhook-timestamp': timestamp,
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
