import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import type { SmsSender } from '../ports.ts';
import { fileSetting, SettingsError } from '../settings.ts';

export const smsSettingsSchema = z.object({ SMS_SENDER_MODULE: fileSetting });

/** Loads the operator's own module, since each SMS gateway has its own API and contract. */
export async function loadSmsSender({
  SMS_SENDER_MODULE,
}: z.infer<typeof smsSettingsSchema>): Promise<SmsSender> {
  const senderModule = (await import(pathToFileURL(SMS_SENDER_MODULE).href)) as Partial<SmsSender>;
  if (typeof senderModule.send !== 'function') {
    throw new SettingsError(
      `SMS_SENDER_MODULE (${SMS_SENDER_MODULE}) must export a function named send`,
    );
  }
  return senderModule as SmsSender;
}
