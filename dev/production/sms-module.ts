// What an operator supplies as SMS_SENDER_MODULE, here for the stand-in gateway.
import type { Sms } from '@app/server/ports.ts';

export async function send(sms: Sms): Promise<void> {
  const response = await fetch(process.env.SMS_GATEWAY_URL ?? '', {
    method: 'POST',
    body: JSON.stringify(sms),
  });
  if (!response.ok) throw new Error(`SMS gateway answered with status ${response.status}`);
}
