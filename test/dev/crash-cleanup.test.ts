import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { queryDatabase } from '@app/dev/database.ts';
import { isServing } from '@app/dev/stand-ins/loopback.ts';
import { beforeAll, expect, test } from 'vitest';

const POLL_OPTIONS = { timeout: 30_000 };

const PARENT_SCRIPT = `
  import { buildProductionSettings, startServerProcess } from '@app/dev/production/server-process.ts';
  import { createScratchStorage } from '@app/dev/scratch.ts';
  import { startStandIns } from '@app/dev/stand-ins/stand-ins.ts';

  const { databaseUrl, stateDirectory } = await createScratchStorage();
  const standIns = await startStandIns({ apiUrl: 'http://127.0.0.1', stateDirectory });
  const { metricsUrl } = await startServerProcess(
    { ...buildProductionSettings(standIns, databaseUrl), ROLE: 'api', PORT: '0', TRUSTED_PROXIES: '127.0.0.1' },
    stateDirectory + '/server.log',
  );
  console.log(JSON.stringify({ databaseUrl, stateDirectory, metricsUrl }));
`;

let resources;

beforeAll(async () => {
  const parent = spawn(process.execPath, ['--input-type=module', '--eval', PARENT_SCRIPT], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [output] = await once(parent.stdout, 'data');
  parent.kill('SIGKILL');
  resources = JSON.parse(output);
});

test("a killed process's server stops", async () => {
  await expect
    .poll(() => isServing(`${resources.metricsUrl}/health/live`), POLL_OPTIONS)
    .toBe(false);
});

test("a killed process's scratch storage is deleted", async () => {
  await expect.poll(() => existsSync(resources.stateDirectory), POLL_OPTIONS).toBe(false);
  await expect(queryDatabase(resources.databaseUrl, 'select')).rejects.toThrow('does not exist');
});
