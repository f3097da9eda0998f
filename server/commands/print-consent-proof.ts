import { readMobile } from '@app/core/typed-input.ts';
import { createDatabase, createPool } from '../db/database.ts';
import { createKeyring } from '../db/keyring.ts';
import { findConsentProofs } from '../features/privacy/consent-proofs.ts';
import { readSettingsOrExit, settingsSchema } from '../settings.ts';

const mobile = readMobile(process.argv.slice(2).join(' '));
if (!mobile.ok) {
  console.error('Usage: npm run consent:proof -- MOBILE');
  process.exit(2);
}
const settings = readSettingsOrExit(
  settingsSchema.pick({ DATABASE_URL: true, ENCRYPTION_KEYS: true, HASH_SECRET: true }),
);
await using db = createDatabase(createPool(settings.DATABASE_URL, 1));

const proofs = await findConsentProofs({ db, keyring: createKeyring(settings) }, mobile.value);
console.log(JSON.stringify(proofs, null, 2));
