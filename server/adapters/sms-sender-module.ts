import { pathToFileURL } from 'node:url';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import type { SmsSender } from '../ports.ts';
import { fileSetting, SettingsError } from '../settings.ts';

/** Shorter than the app's timeout, so that the borrower learns that no code was sent. */
export const SMS_TIMEOUT_MS = 8000;

export const smsSettingsSchema = z.object({ SMS_SENDER_MODULE: fileSetting });

/** Loads the operator's own module, since each SMS gateway has its own API and contract. */
export async function loadSmsSender({
  SMS_SENDER_MODULE,
}: z.infer<typeof smsSettingsSchema>): Promise<SmsSender> {
  const { send } = (await import(pathToFileURL(SMS_SENDER_MODULE).href)) as Partial<SmsSender>;
  if (typeof send !== 'function') {
    throw new SettingsError(
      `SMS_SENDER_MODULE (${SMS_SENDER_MODULE}) must export a function named send`,
    );
  }
  return { send: (sms) => pTimeout(Promise.resolve(send(sms)), { milliseconds: SMS_TIMEOUT_MS }) };
}
