import { randomBytes } from 'node:crypto';
import { openStateFile } from './state-file.ts';

export const FIRST_ADMIN_EMAIL = 'admin@saaf-credit.example';
export const MAIL_FROM = 'mail@saaf-credit.example';

/** The `dev-` prefix makes the production entry refuse a secret that was copied from here. */
function generateSecrets(): Record<string, string> {
  const generateSecret = (): string => `dev-${randomBytes(21).toString('base64url')}`;
  return {
    TOKEN_SECRET: generateSecret(),
    HASH_SECRET: generateSecret(),
    ENCRYPTION_KEYS: `1:${Buffer.from(generateSecret()).toString('base64')}`,
  };
}

/** Returns settings as environment variables, so that they pass the server's own validation. */
export function loadDevSettings(stateDirectory: string): Record<string, string> {
  return {
    ...openStateFile(stateDirectory, 'secrets', generateSecrets).state,
    HOST: '127.0.0.1',
    METRICS_PORT: '0',
    SMS_CODE_TEMPLATE_ID_EN: 'sample-code-en',
    SMS_CODE_TEMPLATE_ID_HI: 'sample-code-hi',
    // Every dev borrower has the loopback address.
    CODES_PER_ADDRESS_PER_HOUR: '20000',
    GRIEVANCE_OFFICER_NAME: 'Sample Grievance Officer',
    GRIEVANCE_OFFICER_PHONE: '1800 000 0000',
    GRIEVANCE_OFFICER_EMAIL: 'grievance@saaf-credit.example',
    FIRST_ADMIN_EMAIL,
  };
}
