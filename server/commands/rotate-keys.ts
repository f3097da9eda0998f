import { createDatabase, createMaintenancePool } from '../db/database.ts';
import { rotateKeys } from '../db/key-rotation.ts';
import { createKeyring } from '../db/keyring.ts';
import { readSettingsOrExit, settingsSchema } from '../settings.ts';

const settings = readSettingsOrExit(
  settingsSchema.pick({ DATABASE_URL: true, ENCRYPTION_KEYS: true, HASH_SECRET: true }),
);
const keyring = createKeyring(settings);
await using db = createDatabase(createMaintenancePool(settings.DATABASE_URL));

for (const [column, rowCount] of Object.entries(await rotateKeys(db, keyring))) {
  console.log(`${column}: ${rowCount} re-encrypted under key version ${keyring.currentVersion}`);
}
