import { z } from 'zod';
import { fileSetting } from '../../settings.ts';

const MAX_TIMEOUT_MS = 20_000;

export const cibilSettingsSchema = z.object({
  CIBIL_BASE_URL: z.url({ protocol: /^https$/ }),
  CIBIL_CLIENT_CERTIFICATE_FILE: fileSetting,
  CIBIL_CLIENT_KEY_FILE: fileSetting,
  /** Replaces the system's trusted authorities, for a bureau host with a private one. */
  CIBIL_CA_FILE: fileSetting.optional(),
  CIBIL_API_KEY: z.string(),
  CIBIL_MEMBER_REF_ID: z.string(),
  CIBIL_CLIENT_SECRET: z.string().optional(),
  CIBIL_SITE_NAME: z.string(),
  CIBIL_ACCOUNT_NAME: z.string(),
  CIBIL_ACCOUNT_CODE: z.string(),
  CIBIL_PRODUCT_ID: z.string(),
  CIBIL_REFRESH_PRODUCT_ID: z.string(),
  CIBIL_TIMEOUT_MS: z.coerce.number().int().positive().max(MAX_TIMEOUT_MS).default(MAX_TIMEOUT_MS),
});
export type CibilSettings = z.infer<typeof cibilSettingsSchema>;
