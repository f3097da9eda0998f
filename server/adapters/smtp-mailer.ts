import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Mailer } from '../ports.ts';
import { isLoopbackUrl } from '../settings.ts';

const TIMEOUT_MS = 15_000;

export const smtpSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
});

export function createSmtpMailer(settings: z.infer<typeof smtpSettingsSchema>): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    // Without this, smtp:// falls back to clear text when a server does not offer STARTTLS.
    requireTLS: !isLoopbackUrl(new URL(settings.SMTP_URL)),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from: settings.MAIL_FROM, ...mail });
    },
  };
}
