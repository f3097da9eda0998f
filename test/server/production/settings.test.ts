import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import { buildProductionSettings, SERVER_ENTRY_FILE } from '@app/dev/production/server-process.ts';
import { loadDevSettings } from '@app/dev/settings.ts';
import { productionSettingsSchema } from '@app/server/production-settings.ts';
import { parseSettings } from '@app/server/settings.ts';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';

const environment = setUpEnvironment();

function parseWith(overrides) {
  const settings = buildProductionSettings(environment, 'postgres://localhost/unused');
  return parseSettings(productionSettingsSchema, {
    ...settings,
    TRUSTED_PROXIES: '127.0.0.0/8',
    ...overrides,
  });
}

test('with no settings, the entry names every missing one and exits with 1', () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_ENTRY_FILE], {
    env: {},
    encoding: 'utf8',
  });
  const requiredNames = Object.entries(productionSettingsSchema.shape)
    .filter(([, schema]) => !schema.safeParse(undefined).success)
    .map(([name]) => name);
  expect(stderr.match(/\w+(?=: is not set)/g)).toEqual([...requiredNames, 'TLS_CERT_FILE']);
  expect(status).toBe(1);
});

test.each(['hex', 'base64'])('a random %s secret is accepted', (encoding) => {
  const secret = randomBytes(32).toString(encoding);
  expect(parseWith({ TOKEN_SECRET: secret }).TOKEN_SECRET).toBe(secret);
});

test.each(['TOKEN_SECRET', 'HASH_SECRET', 'ENCRYPTION_KEYS'])(
  'the dev value of %s is refused',
  (name) => {
    const devValue = loadDevSettings(environment.stateDirectory)[name];
    expect(() => parseWith({ [name]: devValue })).toThrow(`${name}: is weak or a dev secret`);
  },
);

test.each([
  [{ TOKEN_SECRET: 'short' }, 'TOKEN_SECRET: must have at least 32 characters'],
  [{ TOKEN_SECRET: 'x'.repeat(40) }, 'TOKEN_SECRET: is weak'],
  [{ HASH_SECRET: 'please-change-me-before-going-live' }, 'HASH_SECRET: is weak'],
  [{ ENCRYPTION_KEYS: `1:${Buffer.alloc(32).toString('base64')}` }, 'ENCRYPTION_KEYS: is weak'],
  [{ ENCRYPTION_KEYS: 'abc' }, 'ENCRYPTION_KEYS: must be VERSION:KEY'],
  [{ TRUSTED_PROXIES: '' }, 'TLS_CERT_FILE: is not set'],
  [{ TRUSTED_PROXIES: 'everyone' }, 'TRUSTED_PROXIES: must list IP addresses'],
  [{ TLS_CERT_FILE: SERVER_ENTRY_FILE }, 'TLS_KEY_FILE: must be set together'],
  [{ PUBLIC_URL: 'http://api.example' }, 'PUBLIC_URL: must be an https address'],
  [{ CIBIL_BASE_URL: 'http://bureau.example' }, 'CIBIL_BASE_URL: must be an https address'],
  [{ S3_ENDPOINT: 'http://files.example' }, 'S3_ENDPOINT: must be an https address'],
  [{ SMS_SENDER_MODULE: 'missing.ts' }, 'SMS_SENDER_MODULE: must name a file that exists'],
])('%o is refused', (overrides, expectedMessage) => {
  expect(() => parseWith(overrides)).toThrow(expectedMessage);
});

test('every setting is in the manual', () => {
  const manual = globSync('docs/*.md')
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  expect(
    Object.keys(productionSettingsSchema.shape).filter((name) => !manual.includes(`\`${name}\``)),
  ).toEqual([]);
});
