import { prepareDatabase, requireFreePort } from '@app/dev/preflight.ts';
import { findFreePort } from '@app/dev/stand-ins/loopback.ts';
import { afterEach, expect, test, vi } from 'vitest';
import { setUpEnvironment } from '../support/environment.ts';

const environment = setUpEnvironment();
afterEach(() => vi.unstubAllEnvs());

test('a busy port is named with the variable that changes it', async () => {
  const { port } = new URL(environment.apiUrl);
  vi.stubEnv('PORT', port);
  await expect(requireFreePort('PORT', 3000)).rejects.toThrow(
    `Port ${port} is in use: stop the program that uses it, or set PORT to a free port.`,
  );
});

test('an unreachable database is named without its password', async () => {
  const host = `127.0.0.1:${await findFreePort()}`;
  vi.stubEnv('DATABASE_URL', `postgres://user:hunter2@${host}/app`);
  await expect(prepareDatabase()).rejects.toMatchObject({
    message: `Cannot use PostgreSQL at ${host} (connect ECONNREFUSED ${host}): start it, or set DATABASE_URL to a server where you can create databases.`,
  });
});

test('a database whose keys are not in this checkout is refused', async () => {
  vi.stubEnv('DATABASE_URL', environment.context.settings.DATABASE_URL);
  await expect(prepareDatabase()).rejects.toThrow('keys that this checkout lacks');
});
