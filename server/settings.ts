import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const BUNDLED_CATALOGUE_FILE = fileURLToPath(new URL('lender-catalogue.json', import.meta.url));

const createCountSetting = (defaultValue: number): z.ZodType<number> =>
  z.coerce.number().int().positive().default(defaultValue);

const portSetting = z.coerce.number().int().min(0).max(65_535);

export const fileSetting = z.string().refine(existsSync, 'must name a file that exists');

/** Clear text is allowed only to this machine, where it crosses no network. */
export function isLoopbackUrl(url: URL): boolean {
  return url.hostname === '127.0.0.1';
}

export const partnerUrlSetting = z.url({ protocol: /^https?$/, abort: true }).refine((text) => {
  const url = new URL(text);
  return url.protocol === 'https:' || isLoopbackUrl(url);
}, 'must be an https address');

const addressRangeSetting = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);

const secretSetting = z.string().min(32, 'must have at least 32 characters');

const listSetting = z.string().transform((text) => text.split(',').map((entry) => entry.trim()));

const encryptionKeySetting = z
  .string()
  .regex(/^[1-9]\d{0,3}:[A-Za-z0-9+/]{43}=$/, {
    error: 'must be VERSION:KEY, with 32 bytes in base64 as KEY',
    abort: true,
  })
  .transform((entry) => ({
    version: parseInt(entry),
    key: Buffer.from(entry.replace(/^\d+:/, ''), 'base64'),
  }));

/** What `start` needs. Each adapter declares its own settings beside its code. */
export const settingsSchema = z.object({
  ROLE: z.enum(['api', 'worker', 'both']).default('both'),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSetting.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSetting.default(9464),
  TLS_CERT_FILE: fileSetting.optional(),
  TLS_KEY_FILE: fileSetting.optional(),
  TRUSTED_PROXIES: listSetting.pipe(z.array(addressRangeSetting)).default([]),
  PUBLIC_URL: z.url(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_URL: z.url(),
  DATABASE_POOL_SIZE: createCountSetting(10),
  WORKER_CONCURRENCY: createCountSetting(10),
  DELIVERY_CONCURRENCY: createCountSetting(60),

  TOKEN_SECRET: secretSetting,
  HASH_SECRET: secretSetting,
  ENCRYPTION_KEYS: listSetting
    .pipe(z.array(encryptionKeySetting))
    .refine(
      (keys) => new Set(keys.map(({ version }) => version)).size === keys.length,
      'must not repeat a version',
    ),

  SMS_CODE_TEMPLATE_ID_EN: z.string(),
  SMS_CODE_TEMPLATE_ID_HI: z.string(),
  CODES_PER_ADDRESS_PER_HOUR: createCountSetting(100),
  CODES_PER_HOUR: createCountSetting(20_000),
  WRITES_PER_MINUTE: createCountSetting(120),
  READS_PER_MINUTE: createCountSetting(600),
  ANONYMOUS_REQUESTS_PER_MINUTE: createCountSetting(3000),

  LENDER_CATALOGUE_FILE: fileSetting.default(BUNDLED_CATALOGUE_FILE),
  REFRESHES_PER_MINUTE: createCountSetting(120),

  GRIEVANCE_OFFICER_NAME: z.string(),
  GRIEVANCE_OFFICER_PHONE: z.string(),
  GRIEVANCE_OFFICER_EMAIL: z.email(),
  FIRST_ADMIN_EMAIL: z.email(),

  BUREAU_CONSENT_DAYS: createCountSetting(180),
  REPORT_RETENTION_DAYS: createCountSetting(30),
  DOCUMENT_RETENTION_DAYS: createCountSetting(90),
  DELETION_DELAY_DAYS: createCountSetting(7),
  CONSENT_PROOF_RETENTION_DAYS: createCountSetting(365),
});
export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Treats an empty variable as unset, and reports every missing or invalid one in a single error. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new SettingsError(['Invalid settings:', ...lines].join('\n'));
}

/** For an entry point: prints the problems without a stack trace. */
export function readSettingsOrExit<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  try {
    return parseSettings(schema, process.env);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
