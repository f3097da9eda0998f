import { z } from 'zod';
import { cibilSettingsSchema } from './adapters/cibil/settings.ts';
import { oidcSettingsSchema } from './adapters/oidc-identity-provider.ts';
import { s3SettingsSchema } from './adapters/s3-file-store.ts';
import { smsSettingsSchema } from './adapters/sms-sender-module.ts';
import { smtpSettingsSchema } from './adapters/smtp-mailer.ts';
import { settingsSchema } from './settings.ts';

const DEV_SECRET_PREFIX = 'dev-';
/** 32 random hexadecimal digits have fewer about once in 30 million. */
const MIN_DISTINCT_BYTES = 8;
const PLACEHOLDER_PATTERN = /change.?me|secret|password|example|01234567|abcdefgh|(.{8}).*\1/is;
const WEAK_SECRET_MESSAGE = 'is weak or a dev secret: generate one with openssl rand -base64 32';

function isStrongSecret(secret: Buffer): boolean {
  const text = secret.toString('latin1');
  return (
    !text.startsWith(DEV_SECRET_PREFIX) &&
    !PLACEHOLDER_PATTERN.test(text) &&
    new Set(secret).size >= MIN_DISTINCT_BYTES
  );
}

const { TOKEN_SECRET, HASH_SECRET, ENCRYPTION_KEYS } = settingsSchema.shape;
const isStrongText = (secret: string): boolean => isStrongSecret(Buffer.from(secret));

const httpsUrlSetting = z.url().startsWith('https://', 'must be an https address');

/** `when` makes a check run even if other settings are missing, so that all are named at once. */
const ALWAYS = { when: () => true };

export const productionSettingsSchema = z
  .object({
    ...settingsSchema.shape,
    ...cibilSettingsSchema.shape,
    ...oidcSettingsSchema.shape,
    ...s3SettingsSchema.shape,
    ...smsSettingsSchema.shape,
    ...smtpSettingsSchema.shape,
    PUBLIC_URL: httpsUrlSetting,
    CIBIL_BASE_URL: httpsUrlSetting,
    TOKEN_SECRET: TOKEN_SECRET.refine(isStrongText, WEAK_SECRET_MESSAGE),
    HASH_SECRET: HASH_SECRET.refine(isStrongText, WEAK_SECRET_MESSAGE),
    ENCRYPTION_KEYS: ENCRYPTION_KEYS.refine(
      (keys) => keys.every(({ key }) => isStrongSecret(key)),
      WEAK_SECRET_MESSAGE,
    ),
  })
  .refine(
    ({ TLS_CERT_FILE, TRUSTED_PROXIES }) =>
      TLS_CERT_FILE !== undefined || TRUSTED_PROXIES.length > 0,
    {
      ...ALWAYS,
      path: ['TLS_CERT_FILE'],
      message: 'is not set: TLS needs it and TLS_KEY_FILE, or a proxy named in TRUSTED_PROXIES',
    },
  )
  .refine(
    ({ TLS_CERT_FILE, TLS_KEY_FILE }) =>
      (TLS_CERT_FILE === undefined) === (TLS_KEY_FILE === undefined),
    {
      ...ALWAYS,
      path: ['TLS_KEY_FILE'],
      message: 'must be set together with TLS_CERT_FILE',
    },
  );
export type ProductionSettings = z.infer<typeof productionSettingsSchema>;
