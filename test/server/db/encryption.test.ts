import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { uploadDocument } from '@app/dev/borrowers/steps/documents.ts';
import { registerBorrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { createKeyring } from '@app/server/db/keyring.ts';
import { readFile } from '@app/server/features/documents/service.ts';
import { requireFullProfile } from '@app/server/features/profile/service.ts';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const HASH_SECRET = randomBytes(32).toString('hex');
const oldKey = { version: 1, key: randomBytes(32) };
const newKey = { version: 300, key: randomBytes(32) };
const buildKeyring = (...keys) => createKeyring({ ENCRYPTION_KEYS: keys, HASH_SECRET });
const formatKeys = (...keys) =>
  keys.map(({ version, key }) => `${version}:${key.toString('base64')}`).join(',');

describe('the keyring', () => {
  const ciphertext = buildKeyring(oldKey).encrypt('profiles.panEncrypted', 'row-1', 'ABCPD1234E');

  test('decrypts a value written under an older key', () => {
    expect(
      String(buildKeyring(newKey, oldKey).decrypt('profiles.panEncrypted', 'row-1', ciphertext)),
    ).toBe('ABCPD1234E');
  });

  test.each([
    ['row', 'profiles.panEncrypted', 'row-2'],
    ['column', 'files.keyEncrypted', 'row-1'],
  ])('refuses a value copied to another %s', (_target, column, rowId) => {
    expect(() => buildKeyring(oldKey).decrypt(column, rowId, ciphertext)).toThrow(
      'unable to authenticate',
    );
  });

  test('names the version of a missing key', () => {
    expect(() =>
      buildKeyring(newKey).decrypt('profiles.panEncrypted', 'row-1', ciphertext),
    ).toThrow('no key with version 1');
  });
});

describe('the rotation command, run beside a live server', () => {
  const environment = setUpEnvironment({
    settings: { ENCRYPTION_KEYS: formatKeys(oldKey), HASH_SECRET },
  });
  let borrower;
  let contextWithoutOldKey;

  function runRotation() {
    const env = {
      DATABASE_URL: environment.context.settings.DATABASE_URL,
      ENCRYPTION_KEYS: formatKeys(newKey, oldKey),
      HASH_SECRET,
    };
    return promisify(execFile)(process.execPath, ['server/commands/rotate-keys.ts'], { env });
  }

  beforeAll(async () => {
    borrower = await registerBorrower(environment);
    await uploadDocument(borrower, 'pan');
    await runRotation();
    contextWithoutOldKey = { ...environment.context, keyring: buildKeyring(newKey) };
  });

  test('a PAN opens without the old key', async () => {
    expect((await requireFullProfile(contextWithoutOldKey, borrower.userId)).pan).toBe(
      borrower.profile.pan,
    );
  });

  test('a document opens without the old key', async () => {
    const { id } = await environment.context.db
      .selectFrom('files')
      .select('id')
      .executeTakeFirstOrThrow();
    expect(String((await readFile(contextWithoutOldKey, id)).bytes)).toContain(
      'Sample pan document',
    );
  });

  test('a second run finds nothing left', async () => {
    const { stdout } = await runRotation();
    expect(new Set(stdout.match(/\d+(?= re-encrypted)/g))).toEqual(new Set(['0']));
  });

  test('its statements have no timeout', async () => {
    await uploadDocument(borrower, 'address');
    await sql`
      alter table files add check (current_setting('statement_timeout') = '0') not valid
    `.execute(environment.context.db);
    expect((await runRotation()).stdout).toContain('files.keyEncrypted: 1 re-encrypted');
  });
});
